import type { CivilDate, FixedRun, RaceDistance, WeekPreferences } from '@rlt/records';

import type { WeekProblem } from '@/domain/builder/outcome';
import type { Units } from '@/domain/units/units';
import { t } from '@/i18n';

import { dateText, weekdayText } from './dates';
import { joinWithDots } from './day';
import { distanceText } from './measures';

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

/** "Half marathon tune-up". */
export const tuneUpName = (distance: RaceDistance): string =>
  t('week.tuneUp.name', { race: t(`common.race.${distance}`) });

export const fixedRunText = ({ type, km }: FixedRun, units: Units): string =>
  joinWithDots(t(`common.runType.${type}`), distanceText(km, units.distance));

/** "Thu intervals · Gym Tue, Fri · 10K on 4 Apr"; empty when nothing is chosen. */
export function ownWeekText(preferences: WeekPreferences, today: CivilDate): string {
  const { fixedRuns = [], liftDays = [], tuneUps = [], oneSessionADay } = preferences;
  const dayName = (day: number): string => weekdayText(day, 'weekdayShort');
  return joinWithDots(
    ...fixedRuns.map(
      ({ weekday, type }) => `${dayName(weekday)} ${t(`common.runType.${type}`).toLowerCase()}`,
    ),
    liftDays.length > 0 && t('week.summary.gym', { days: liftDays.map(dayName).join(', ') }),
    !!oneSessionADay && t('week.single.title'),
    ...tuneUps.map(
      ({ distance, date }) =>
        date >= today &&
        t('week.summary.tuneUp', {
          race: t(`week.tuneUp.short.${distance}`),
          date: dateText(date, 'dayMonth'),
        }),
    ),
  );
}
