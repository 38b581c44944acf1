import { LIMITS, type LoggedSet } from '@rlt/records';

import { readNumber } from '@/domain/units/parseInput';
import { fromKg, LOAD_STEP, roundTo, toKg, type WeightUnit } from '@/domain/units/units';
import { weightFigure } from '@/i18n/phrases/measures';

import {
  numberRule,
  optionalRule,
  weightRule,
  integerRule,
  type FieldRule,
} from '../forms/fieldRules';

export type SetValues = Pick<LoggedSet, 'kg' | 'reps' | 'rpe'>;

/** A set as it is being typed. */
export type SetDraft = Record<keyof SetValues, string>;
export type SetErrors = Partial<SetDraft>;

export const draftOf = ({ kg, reps, rpe }: SetValues, unit: WeightUnit): SetDraft => ({
  kg: weightFigure(kg, unit),
  reps: String(reps),
  rpe: rpe ? String(rpe) : '',
});

/** `filled` is what the draft began as. A load that was left alone keeps its exact value. */
export const loadRule = (filled: SetValues, unit: WeightUnit): FieldRule =>
  weightRule(LIMITS.loadKg, unit, filled.kg);

export function readDraft(
  draft: SetDraft,
  filled: SetValues,
  unit: WeightUnit,
): { values: SetValues } | { errors: SetErrors } {
  const kg = loadRule(filled, unit).safeParse(draft.kg);
  const reps = integerRule(LIMITS.reps).safeParse(draft.reps);
  const rpe = optionalRule(numberRule(LIMITS.rpe)).safeParse(draft.rpe);
  if (kg.success && reps.success && rpe.success) {
    return { values: { kg: kg.data, reps: reps.data, rpe: rpe.data } };
  }
  const [kgError, repsError, rpeError] = [kg, reps, rpe].map(
    (read) => read.error?.issues[0]?.message,
  );
  return { errors: { kg: kgError, reps: repsError, rpe: rpeError } };
}

/** One step up or down, kept from 0 to `max`. Text that is no number is left for its error. */
export function stepValue(text: string, by: number, max: number): string {
  const value = text.trim() === '' ? 0 : readNumber(text);
  if (value === null) return text;
  return String(roundTo(Math.min(Math.floor(max), Math.max(0, value + by)), 0.01));
}

/** The next load up or down from one, in kg. */
export type LoadStepper = (kg: number, direction: 1 | -1) => number;

export function stepLoad(
  text: string,
  direction: 1 | -1,
  unit: WeightUnit,
  next?: LoadStepper,
): string {
  const value = readNumber(text);
  if (next && value !== null) return weightFigure(next(toKg(value, unit), direction), unit);
  return stepValue(text, direction * LOAD_STEP[unit], fromKg(LIMITS.loadKg.max, unit));
}
