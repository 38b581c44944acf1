import { LIMITS } from '@rlt/records';

import type { BuildProblem, BuildWarning } from '@/domain/builder/outcome';
import type { DaySession, TrainingDay } from '@/domain/day/types';
import type { WeekTotalsData } from '@/domain/review/weekTotals';
import type { PlanPosition } from '@/domain/schedule/position';
import type { DateSpan } from '@/domain/time/civil';
import type { Units } from '@/domain/units/units';
import { t } from '@/i18n';

import { dateText } from './dates';
import { joinWithDots, logSummary, sessionTitle } from './day';
import { distanceFigure, distanceText } from './measures';
import { extraText } from './review';
import { weekProblemText } from './week';
import { liftingProblemText } from './workouts';

export function buildProblemText(problem: BuildProblem, unit: Units['distance'] = 'km'): string {
  switch (problem.code) {
    case 'raceDate':
      return t(`calendar.problem.${problem.problem}`, LIMITS.raceWeeks);
    case 'lifting':
      return liftingProblemText(problem);
    case 'wrongDistance':
      return t('calendar.problem.wrongDistance', { race: t(`common.race.${problem.distance}`) });
    case 'planTooLong':
      return t('calendar.problem.planTooLong', problem);
    case 'liftsPerWeek':
      return t('calendar.problem.liftsPerWeek', {
        least: Math.min(...problem.options),
        most: Math.max(...problem.options),
      });
    case 'tooFewRuns':
      return t('plans.more.tooFewRuns', {
        ...problem,
        now: distanceText(problem.weeklyKm, unit, 1),
      });
    case 'tooFewRunDays':
    case 'tooFewLiftDays':
    case 'keyRunsTooClose':
    case 'legDaysTooClose':
      return t(`calendar.problem.${problem.code}`, problem);
    default:
      return weekProblemText(problem);
  }
}

export const buildWarningText = ({ date, ...warning }: BuildWarning): string =>
  warning.code === 'longTuneUp'
    ? t('week.tuneUp.long', { date: dateText(date) })
    : t('calendar.forced', {
        count: warning.weeks,
        date: dateText(date),
        weekday: dateText(date, 'weekday'),
      });

/** "4 Jan – 10 Jan". */
export const spanText = ({ from, to }: DateSpan): string =>
  t('calendar.dates', { from: dateText(from, 'dayMonth'), to: dateText(to, 'dayMonth') });

/** "Week 3 · Base", or with `inFull` "Week 3 of 18 · Base". */
export function positionText(position: PlanPosition | null, inFull = false): string {
  if (!position) return t('calendar.noPlan');
  const { week, weeks, phase } = position;
  return joinWithDots(
    week !== null && t(inFull ? 'calendar.weekOf' : 'calendar.week', { week, weeks }),
    t(`common.phase.${phase}`),
  );
}

/** "42 km · 3 lifts" for a week to come, and "18 of 42 km · 1 of 3 lifts" once it has begun. */
export function totalsText(
  { km, lifts }: WeekTotalsData,
  begun: boolean,
  { distance }: Units,
): string {
  const part = (done: string | number, planned: string): string =>
    begun ? t('calendar.partOf', { done, planned }) : planned;
  const planned = distanceText(km.planned, distance, 1);
  return joinWithDots(
    km.planned > 0
      ? part(distanceFigure(km.done, distance, 1), planned)
      : km.done > 0 && distanceText(km.done, distance, 1),
    lifts.planned > 0 && part(lifts.done, t('calendar.lifts', { count: lifts.planned })),
    extraText(lifts),
  );
}

/** A session's badge in the calendar grid; nothing for one that is simply planned. */
export function sessionBadgeOf(
  session: DaySession,
): 'done' | 'started' | 'skipped' | 'eased' | 'pushed' | null {
  if (session.status !== 'planned') return session.status;
  if (session.adjustment !== 'none') return session.adjustment;
  return session.reliefs.length > 0 ? 'eased' : null;
}

/** What a screen reader says of a day in a grid. */
export function dayAccessibilityLabel(day: TrainingDay, units: Units): string {
  const sessions = day.sessions.map((session) => {
    const status = sessionBadgeOf(session);
    return [sessionTitle(session, units), status && t(`calendar.status.${status}`)]
      .filter(Boolean)
      .join(', ');
  });
  const entries = [...sessions, ...day.extraLogs.map((log) => logSummary(log, units))];
  return `${dateText(day.date, 'long')}: ${entries.join('; ') || t('calendar.nothing')}`;
}
