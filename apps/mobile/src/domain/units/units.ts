import type { User } from '@rlt/records';

export type WeightUnit = 'kg' | 'lb';
export type DistanceUnit = 'km' | 'mi';

export interface Units {
  weight: WeightUnit;
  distance: DistanceUnit;
}

export const METRIC: Units = { weight: 'kg', distance: 'km' };

const KG_PER: Record<WeightUnit, number> = { kg: 1, lb: 0.45359237 };
const KM_PER: Record<DistanceUnit, number> = { km: 1, mi: 1.609344 };

export const LOAD_STEP: Record<WeightUnit, number> = { kg: 2.5, lb: 5 };

export function unitsOf(user: Pick<User, 'units' | 'weightUnit'> | undefined): Units {
  const imperial = user?.units === 'imperial';
  return { distance: imperial ? 'mi' : 'km', weight: user?.weightUnit ?? (imperial ? 'lb' : 'kg') };
}

export const unitFields = (units: Units): Pick<User, 'units' | 'weightUnit'> => ({
  units: units.distance === 'mi' ? 'imperial' : 'metric',
  weightUnit: units.weight,
});

export const toKg = (weight: number, unit: WeightUnit): number => weight * KG_PER[unit];
export const fromKg = (kg: number, unit: WeightUnit): number => kg / KG_PER[unit];
export const toKm = (distance: number, unit: DistanceUnit): number => distance * KM_PER[unit];
export const fromKm = (km: number, unit: DistanceUnit): number => km / KM_PER[unit];

/** Halves go up, also when floating point leaves one slightly short. */
export const roundTo = (value: number, step: number): number =>
  Number((Math.floor(value / step + 0.5 + 1e-9) * step).toFixed(6));

/** The nearest load that plates can make in the athlete's unit, still expressed in kg. */
export const roundLoad = (kg: number, unit: WeightUnit): number =>
  toKg(roundTo(fromKg(kg, unit), LOAD_STEP[unit]), unit);
