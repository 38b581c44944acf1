import { LIMITS, type Equipment } from '@rlt/records';

import { toKg, type WeightUnit } from '../units/units';

/** The plates on one side, heaviest first, and the load that they make with the bar. */
export interface Loading {
  kg: number;
  plateKg?: number;
  rest?: Loading;
}

const USUAL = {
  kg: { bar: 20, large: 20, small: [15, 10, 5, 2.5, 1.25] },
  lb: { bar: 45, large: 45, small: [25, 10, 10, 5, 2.5] },
};

function usual(unit: WeightUnit, largePairs: number): Equipment {
  const { bar, large, small } = USUAL[unit];
  const plates = [...Array<number>(largePairs).fill(large), ...small];
  return { barKg: toKg(bar, unit), platesKg: plates.map((plate) => toKg(plate, unit)) };
}

/** What a gym is taken to have while the athlete lists nothing. It makes every step of the spec. */
export const USUAL_EQUIPMENT = { kg: usual('kg', 12), lb: usual('lb', 12) };

/** Loads this close together count as one, which also bounds how many there can be. */
const GRAIN_KG = 0.02;

const cache = new WeakMap<Equipment, Loading[]>();

/** Every load that can be made, lightest first, each with the largest plates that make it. */
function loadingsOf(equipment: Equipment): Loading[] {
  const known = cache.get(equipment);
  if (known) return known;
  const byLoad = new Map<number, Loading>();
  const keep = (loading: Loading): unknown =>
    byLoad.set(Math.round((loading.kg - equipment.barKg) / GRAIN_KG), loading);
  keep({ kg: equipment.barKg });
  for (const plateKg of [...equipment.platesKg].sort((a, b) => a - b)) {
    for (const rest of [...byLoad.values()]) {
      const kg = Math.round((rest.kg + 2 * plateKg) * 1e8) / 1e8;
      if (kg <= LIMITS.loadKg.max) keep({ kg, plateKg, rest });
    }
  }
  const loadings = [...byLoad.values()].sort((a, b) => a.kg - b.kg);
  cache.set(equipment, loadings);
  return loadings;
}

/** The heaviest loading at or under a load, and the lightest one over it. */
export function loadingsAround(
  kg: number,
  equipment: Equipment,
): { under?: Loading; over?: Loading } {
  const loadings = loadingsOf(equipment);
  let [low, high] = [0, loadings.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (loadings[middle]!.kg <= kg) low = middle + 1;
    else high = middle;
  }
  return { under: loadings[low - 1], over: loadings[low] };
}

/** Halves go up. */
export function nearestLoading(kg: number, equipment: Equipment): Loading {
  const { under, over } = loadingsAround(kg, equipment);
  if (!under || !over) return (under ?? over)!;
  return over.kg - kg <= kg - under.kg + 1e-6 ? over : under;
}

export const platesOf = ({ plateKg, rest }: Loading): number[] =>
  plateKg && rest ? [plateKg, ...platesOf(rest)] : [];
