// `Face.swift` follows the same steps on the Apple Watch.
import { LIMITS } from '@rlt/records';
import type { LoadUnit, ShownSet } from '@rlt/watch';

const SAME_KG = 0.01;

const figureOf = (kg: number, unit: LoadUnit): number => Math.round((kg / unit.kg) * 100) / 100;

export const atLoad = (set: ShownSet, kg: number, unit: LoadUnit): ShownSet =>
  kg === set.kg
    ? set
    : { ...set, kg, load: `${figureOf(kg, unit)} ${unit.name}`, plates: undefined };

/** One step lighter or heavier. Returns nothing past the set's own loads, or those that a log can hold. */
export function stepLoad(set: ShownSet, direction: 1 | -1, unit: LoadUnit): ShownSet | undefined {
  if (set.loads) {
    const beyond = set.loads.filter((kg) => (kg - set.kg) * direction > SAME_KG);
    const next = direction > 0 ? beyond[0] : beyond.pop();
    return next === undefined ? undefined : atLoad(set, next, unit);
  }
  const kg = Math.max(0, figureOf(set.kg, unit) + direction * unit.step) * unit.kg;
  return kg === set.kg || kg > LIMITS.loadKg.max ? undefined : atLoad(set, kg, unit);
}
