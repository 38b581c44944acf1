import { civilDate, type CivilDate, type RaceDistance } from '@rlt/records';
import { z } from 'zod';

import type { FieldRule } from '@/components/forms/fieldRules';
import { FINISH_SEC, readFinishTime } from '@/domain/running/targetTime';
import { isWithin, plusMonths, type DateSpan } from '@/domain/time/civil';
import { t } from '@/i18n';
import { dateText } from '@/i18n/phrases/dates';
import { clockText } from '@/i18n/phrases/measures';
import { raceDistanceText } from '@/i18n/phrases/plans';

const EXAMPLES: Record<RaceDistance, string> = {
  '5K': '27:30',
  '10K': '56:00',
  HM: '2:05:00',
  M: '4:15:00',
};

/** The props of a field for a finish time; its keypad needs a colon. */
export const finishTimeInput = (
  distance: RaceDistance,
): { hint: string; keyboardType: 'numbers-and-punctuation'; autoCorrect: false } => ({
  hint: t('plans.race.timeHint', { example: EXAMPLES[distance] }),
  keyboardType: 'numbers-and-punctuation',
  autoCorrect: false,
});

/** Returns seconds. */
export const finishTimeRule = (distance: RaceDistance): FieldRule =>
  z.string().transform((text, context) => {
    const seconds = readFinishTime(text, distance);
    if (seconds !== null) return seconds;
    const { min, max } = FINISH_SEC[distance];
    const range = { min: clockText(min), max: clockText(max), example: EXAMPLES[distance] };
    const message = t('plans.race.badTime', { race: raceDistanceText(distance), ...range });
    context.addIssue({ code: 'custom', message });
    return z.NEVER;
  });

export const resultSpan = (today: CivilDate): DateSpan => ({
  from: plusMonths(today, -12),
  to: today,
});

export function resultDateRule(today: CivilDate): z.ZodType {
  const span = resultSpan(today);
  const isRecent = (date: string): boolean =>
    civilDate.safeParse(date).success && isWithin(date, span);
  return z
    .string()
    .refine(isRecent, t('plans.result.badDate', { date: dateText(span.from, 'full') }))
    .optional();
}
