import { LIMITS } from '@rlt/records';

import type { BuildProblem, BuildWarning } from '@/domain/builder/outcome';
import { t } from '@/i18n';

import { dateText, weekdayText } from './dates';

export function buildProblemText(problem: BuildProblem): string {
  switch (problem.code) {
    case 'raceDate':
      return t(`calendar.problem.${problem.problem}`, LIMITS.raceWeeks);
    case 'wrongDistance':
      return t('calendar.problem.wrongDistance', { race: t(`common.race.${problem.distance}`) });
    case 'planTooLong':
      return t('calendar.problem.planTooLong', problem);
    case 'liftsPerWeek':
      return t('calendar.problem.liftsPerWeek', {
        least: Math.min(...problem.options),
        most: Math.max(...problem.options),
      });
    case 'longRunOnDayOff':
      return t('calendar.problem.longRunOnDayOff', { weekday: weekdayText(problem.weekday) });
    default:
      return t(`calendar.problem.${problem.code}`, problem);
  }
}

export const buildWarningText = ({ date, weeks }: BuildWarning): string =>
  t('calendar.forced', { count: weeks, date: dateText(date), weekday: dateText(date, 'weekday') });
