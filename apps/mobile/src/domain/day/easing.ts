import type { AbsenceEffect } from './types';

/** One way to make a day lighter. Where several apply, the strongest counts: they never multiply. */
export interface Easing {
  /** Of the planned distance. */
  run: number;
  /** Of the prescribed load. */
  load: number;
  keepsAccessories: boolean;
  /** A workout is shortened, where otherwise it would become an easy run. */
  keepsPace?: boolean;
}

export const RED_DAY: Easing = { run: 0.7, load: 0.8, keepsAccessories: false };
const LIGHTENED: Easing = { run: 0.5, load: 0.7, keepsAccessories: false };
export const LIGHTER_WEEK: Easing = {
  run: 0.7,
  load: 0.9,
  keepsAccessories: false,
  keepsPace: true,
};
export const EARLY_RAMP: Easing = { run: 0.6, load: 0.8, keepsAccessories: false };
const LATE_RAMP: Easing = { run: 0.8, load: 0.9, keepsAccessories: true };

export const strongerOf = (a: Easing | null, b: Easing): Easing => ({
  run: Math.min(a?.run ?? 1, b.run),
  load: Math.min(a?.load ?? 1, b.load),
  keepsAccessories: (a?.keepsAccessories ?? true) && b.keepsAccessories,
});

export function easingOf({ ramp, absence }: AbsenceEffect): Easing {
  if (absence.reason === 'slump') return LIGHTER_WEEK;
  if (!ramp) return LIGHTENED;
  return ramp.day <= Math.ceil(ramp.days / 2) ? EARLY_RAMP : LATE_RAMP;
}
