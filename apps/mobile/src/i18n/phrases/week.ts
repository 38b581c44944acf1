import type { WeekPreferences } from '@rlt/records';

import type { WeekProblem } from '@/domain/builder/outcome';
import { t } from '@/i18n';

import { dateText, weekdayText } from './dates';
import { joinWithDots } from './day';

export const weekProblemText = (problem: WeekProblem): string =>
  t(`week.problem.${problem.code}`, {
    ...problem,
    ...('weekday' in problem && { weekday: weekdayText(problem.weekday) }),
    ...('other' in problem && { other: weekdayText(problem.other) }),
    ...('date' in problem && { date: dateText(problem.date, 'full') }),
    ...('tuneUp' in problem && {
      race: t(`week.tuneUp.inText.${problem.tuneUp.distance}`),
      day: dateText(problem.tuneUp.date, 'dayMonth'),
    }),
  });

/** "1 fixed run · Gym Mon, Thu · 2 tune-ups"; empty when nothing is chosen. */
export function ownWeekText(preferences: WeekPreferences): string {
  const { fixedRuns = [], liftDays = [], tuneUps = [], oneSessionADay } = preferences;
  const days = liftDays.map((day) => weekdayText(day, 'weekdayShort')).join(', ');
  return joinWithDots(
    fixedRuns.length > 0 && t('week.summary.fixed', { count: fixedRuns.length }),
    liftDays.length > 0 && t('week.summary.gym', { days }),
    !!oneSessionADay && t('week.summary.single'),
    tuneUps.length > 0 && t('week.summary.tuneUps', { count: tuneUps.length }),
  );
}
