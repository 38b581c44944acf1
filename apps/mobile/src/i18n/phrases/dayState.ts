import type { CivilDate } from '@rlt/records';

import { dayNoticeOf, type DayState } from '@/domain/day/state';
import type { DaySession, TrainingDay } from '@/domain/day/types';
import { isRace } from '@/domain/schedule/sessionSpec';
import { daysBetween, mondayOf, plusDays } from '@/domain/time/civil';
import type { Units } from '@/domain/units/units';
import { t } from '@/i18n';

import { dateText } from './dates';
import { sessionTitle } from './day';

/** "Today", "Tomorrow", a weekday within a week either way, and otherwise the date. */
export function relativeDayText(date: CivilDate, today: CivilDate): string {
  const away = daysBetween(today, date);
  if (away === 0 || away === 1) return t(away ? 'common.tomorrow' : 'common.today');
  return dateText(date, Math.abs(away) < 7 ? 'weekday' : 'short');
}

/** "Easy run · 8 km + Deadlift". */
export const sessionTitles = (sessions: DaySession[], units: Units): string =>
  sessions.map((session) => sessionTitle(session, units)).join(' + ');

/** "Thursday: Easy run · 8 km + Deadlift"; null when nothing is coming. */
export function upcomingText(
  sessions: DaySession[],
  today: CivilDate,
  units: Units,
): string | null {
  const [first] = sessions;
  if (!first) return null;
  const names = sessionTitles(sessions, units);
  return t('today.nextUp', { day: relativeDayText(first.date, today), names });
}

const untilText = ({ absenceEffect, date }: TrainingDay, daysOn = 0): string =>
  dateText(plusDays(absenceEffect?.absence.to ?? date, daysOn));

/** Nothing clears a race, so an illness or an injury has to speak up. */
function raceWarning({ absenceEffect, sessions }: TrainingDay): string | undefined {
  if (absenceEffect?.absence.reason === 'ill' && !absenceEffect.ramp) {
    return t('today.dayNotice.raceIll');
  }
  const isInjured = sessions.some(({ planned, cause }) => isRace(planned) && cause === 'injured');
  return isInjured ? t('today.why.raceInjured') : undefined;
}

/** The headline of a day that has no ordinary work left in it. */
export function dayStateText(
  state: Exclude<DayState, 'training'>,
  day: TrainingDay,
): { title: string; note: string } {
  const warning = state === 'raceDay' ? raceWarning(day) : undefined;
  const words = state === 'raceDay' && day.position?.daysToRace !== 0 ? 'tuneUpDay' : state;
  return {
    title: t(`today.state.${words}.title`),
    note: warning ?? t(`today.state.${words}.note`, { until: untilText(day, 1) }),
  };
}

/** The text of a day's notice; null if the headline already says it. */
export function dayNoticeText(
  day: TrainingDay,
  state: DayState,
  weekOne?: CivilDate,
): string | null {
  const notice = dayNoticeOf(day);
  const { absenceEffect } = day;
  if (!notice || ['ill', 'away', 'injured', 'afterRace', 'planEnded'].includes(state)) return null;
  if (notice === 'lightened') {
    return absenceEffect?.absence.mode === 'lighten'
      ? t(`today.dayNotice.${absenceEffect.absence.reason}`, { until: untilText(day) })
      : null;
  }
  const date = dateText(weekOne ?? mondayOf(day.date));
  return t(`today.dayNotice.${notice}`, { ...absenceEffect?.ramp, date });
}
