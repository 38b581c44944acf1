import { LIMITS, type CivilDate, type Sex, type User } from '@rlt/records';
import { z } from 'zod';

import { convertedRule, weightRule, integerRule } from '@/components/forms/fieldRules';
import { readNumber } from '@/domain/units/parseInput';
import { roundTo, type Units } from '@/domain/units/units';
import { t } from '@/i18n';
import { weightFigure } from '@/i18n/phrases/measures';

export type Profile = Pick<User, 'sex' | 'birthYear' | 'heightCm' | 'weightKg'>;

/** The profile as it was typed. Height is in feet and inches for those who run in miles. */
export interface ProfileAnswers {
  units: Units;
  sex: Sex;
  birthYear: string;
  heightCm: string;
  feet: string;
  inches: string;
  weight: string;
}

const CM_PER_INCH = 2.54;
const AGES = { min: 13, max: 100 };

export const cmText = (cm: number): string => String(roundTo(cm, 0.1));

export function feetAndInches(cm: number): Pick<ProfileAnswers, 'feet' | 'inches'> {
  const inches = roundTo(cm / CM_PER_INCH, 0.5);
  return { feet: String(Math.floor(inches / 12)), inches: String(inches % 12) };
}

/** Null unless they are less than a foot; blank inches are none. */
function readInches(text: string): number | null {
  const inches = readNumber(text.trim() || '0');
  return inches !== null && inches >= 0 && inches < 12 ? inches : null;
}

/** Null unless the feet are whole and the inches can be read. */
export function cmFromFeet(typed: Pick<ProfileAnswers, 'feet' | 'inches'>): number | null {
  const [feet, inches] = [readNumber(typed.feet), readInches(typed.inches)];
  if (feet === null || !Number.isInteger(feet) || inches === null) return null;
  return (feet * 12 + inches) * CM_PER_INCH;
}

export function profileAnswersOf(units: Units, stored?: Profile): ProfileAnswers {
  const blank = { birthYear: '', heightCm: '', feet: '', inches: '', weight: '' };
  if (!stored) return { units, sex: 'unspecified', ...blank };
  return {
    units,
    sex: stored.sex,
    birthYear: String(stored.birthYear),
    heightCm: cmText(stored.heightCm),
    ...feetAndInches(stored.heightCm),
    weight: weightFigure(stored.weightKg, units.weight),
  };
}

function feetRule(answers: ProfileAnswers, storedCm?: number): z.ZodType<number> {
  const { min, max } = LIMITS.heightCm;
  // Whole inches, rounded inwards, so that the heights which the message names are accepted.
  const named = (inches: number): string =>
    t('onboarding.profile.feetAndInches', feetAndInches(inches * CM_PER_INCH));
  const message = t('onboarding.profile.badHeight', {
    min: named(Math.ceil(min / CM_PER_INCH)),
    max: named(Math.floor(max / CM_PER_INCH)),
  });
  const filled = storedCm === undefined ? undefined : feetAndInches(storedCm);
  const isUnedited = filled?.feet === answers.feet && filled.inches === answers.inches;
  // Bad inches have their own message, so the feet are then judged alone.
  const inches = readInches(answers.inches) === null ? '' : answers.inches;
  return z
    .string()
    .transform((feet) => (isUnedited ? storedCm : cmFromFeet({ feet, inches })))
    .pipe(z.number(message).min(min, message).max(max, message));
}

const inchesRule = (): z.ZodType<number> =>
  z
    .string()
    .transform(readInches)
    .pipe(z.number(t('onboarding.profile.badInches')));

/** Pass the `stored` profile when editing one: a value that is left unedited then stays exact. */
export function profileRules(
  answers: ProfileAnswers,
  today: CivilDate,
  stored?: Profile,
): Record<string, z.ZodType<number>> {
  const year = Number(today.slice(0, 4));
  const heightCm = convertedRule(LIMITS.heightCm, {
    unit: t('onboarding.profile.unit.cm'),
    toStored: Number,
    toShown: Number,
    filled: stored && { text: cmText(stored.heightCm), stored: stored.heightCm },
  });
  return {
    birthYear: integerRule({ min: year - AGES.max, max: year - AGES.min }),
    ...(answers.units.distance === 'mi'
      ? { feet: feetRule(answers, stored?.heightCm), inches: inchesRule() }
      : { heightCm }),
    weight: weightRule(LIMITS.weightKg, answers.units.weight, stored?.weightKg),
  };
}

/** For answers that have passed `profileRules`. */
export function profileFrom(answers: ProfileAnswers, today: CivilDate, stored?: Profile): Profile {
  const read = z.object(profileRules(answers, today, stored)).parse(answers);
  const { birthYear = 0, feet = 0, heightCm = feet, weight: weightKg = 0 } = read;
  return { sex: answers.sex, birthYear, heightCm, weightKg };
}
