import type { Absence, CivilDate } from '@rlt/records';
import memoizeOne from 'memoize-one';

import type { RecordSet } from '../records/recordSet';
import { daysBetween, isWithin, plusDays } from '../time/civil';
import type { AbsenceEffect } from './types';

const LONGEST_RAMP = { ill: 10, away: 6 };
const SHORTEST_ILLNESS_RAMP = 2;
/** Fitness does not fade over a weekend away. */
const AWAY_DAYS_WITHOUT_RAMP = 2;

/** The ramp's length: a day for each day ill, and one for every two away. */
export function rampDays({ reason, from, to }: Pick<Absence, 'reason' | 'from' | 'to'>): number {
  const days = daysBetween(from, to) + 1;
  if (reason === 'ill') return Math.min(Math.max(days, SHORTEST_ILLNESS_RAMP), LONGEST_RAMP.ill);
  return days <= AWAY_DAYS_WITHOUT_RAMP ? 0 : Math.min(Math.ceil(days / 2), LONGEST_RAMP.away);
}

/** The last day that an absence changes. */
export function lastRampDay(absence: Absence): CivilDate {
  const full = plusDays(absence.to, rampDays(absence));
  return absence.rampEnd && absence.rampEnd < full ? absence.rampEnd : full;
}

const severity = ({ mode, reason }: Absence): number =>
  (mode === 'clear' ? 2 : 0) + (reason === 'ill' ? 1 : 0);

// The order is total, so that two phones pick the same one of two that overlap.
const mostSevereFirst = memoizeOne((absences: RecordSet['Absence']) =>
  [...absences]
    .sort((a, b) => severity(b) - severity(a) || (a.to + a.id < b.to + b.id ? 1 : -1))
    .map((absence) => ({ absence, rampEnd: lastRampDay(absence) })),
);

export function absenceEffectOn(
  absences: RecordSet['Absence'],
  date: CivilDate,
): AbsenceEffect | null {
  const near = mostSevereFirst(absences).filter(
    ({ absence, rampEnd }) => absence.from <= date && date <= rampEnd,
  );
  const absence = (near.find((each) => isWithin(date, each.absence)) ?? near[0])?.absence;
  if (!absence) return null;
  const ramp =
    date > absence.to ? { day: daysBetween(absence.to, date), days: rampDays(absence) } : null;
  return { absence, ramp };
}
