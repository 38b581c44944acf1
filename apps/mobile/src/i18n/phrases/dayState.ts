import type { CivilDate } from '@rlt/records';

import { stretchOf, type DayState } from '@/domain/day/state';
import type { DaySession, TrainingDay } from '@/domain/day/types';
import { daysBetween, mondayOf, plusDays } from '@/domain/time/civil';
import type { Units } from '@/domain/units/units';
import { t } from '@/i18n';

import { dateText } from './dates';
import { sessionTitle } from './day';

/** "Today", "Tomorrow", a weekday within a week either way, and otherwise the date. */
export function dayText(date: CivilDate, today: CivilDate): string {
  const away = daysBetween(today, date);
  if (away === 0 || away === 1) return t(away ? 'common.tomorrow' : 'common.today');
  return dateText(date, Math.abs(away) < 7 ? 'weekday' : 'short');
}

/** "Thursday: Easy run · 8 km + Deadlift"; null when nothing is coming. */
export function comingText(sessions: DaySession[], today: CivilDate, units: Units): string | null {
  const [first] = sessions;
  if (!first) return null;
  const names = sessions.map((session) => sessionTitle(session, units)).join(' + ');
  return t('today.nextUp', { day: dayText(first.date, today), names });
}

const untilText = ({ disruption, date }: TrainingDay, daysOn = 0): string =>
  dateText(plusDays(disruption?.absence.to ?? date, daysOn));

/** The headline of a day that has no ordinary work left in it. */
export function stateWords(
  state: Exclude<DayState, 'training'>,
  day: TrainingDay,
): { title: string; note: string } {
  const racesIll = state === 'raceDay' && !day.disruption?.ramp;
  return {
    title: t(`today.state.${state}.title`),
    note:
      racesIll && day.disruption?.absence.reason === 'ill'
        ? t('today.stretch.raceIll')
        : t(`today.state.${state}.note`, { until: untilText(day, 1) }),
  };
}

/** A line on the stretch of the plan that the day is in, unless its headline has said it. */
export function stretchText(day: TrainingDay, state: DayState, weekOne?: CivilDate): string | null {
  const stretch = stretchOf(day);
  const { disruption } = day;
  if (!stretch || ['ill', 'away', 'afterRace', 'planEnded'].includes(state)) return null;
  if (stretch === 'lightened') {
    return disruption?.absence.mode === 'lighten'
      ? t(`today.stretch.${disruption.absence.reason}`, { until: untilText(day) })
      : null;
  }
  const date = dateText(weekOne ?? mondayOf(day.date));
  return t(`today.stretch.${stretch}`, { ...disruption?.ramp, date });
}
