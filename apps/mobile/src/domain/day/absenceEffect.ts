import { TRAINING_PARTS, type Absence, type CivilDate, type TrainingPart } from '@rlt/records';
import memoizeOne from 'memoize-one';

import type { RecordSet } from '../records/recordSet';
import { daysBetween, isWithin, plusDays } from '../time/civil';
import type { AbsenceEffect } from './types';

const RAMP = { ill: { least: 2, most: 10 }, injured: { least: 3, most: 14 } };
const LONGEST_AWAY_RAMP = 6;
/** Fitness does not fade over a weekend away. */
const AWAY_DAYS_WITHOUT_RAMP = 2;

/** The ramp's length: a day for each day ill or injured, and one for every two away. */
export function rampDays({ reason, from, to }: Pick<Absence, 'reason' | 'from' | 'to'>): number {
  const days = daysBetween(from, to) + 1;
  if (reason === 'slump') return 0;
  if (reason !== 'away') return Math.min(Math.max(days, RAMP[reason].least), RAMP[reason].most);
  return days <= AWAY_DAYS_WITHOUT_RAMP ? 0 : Math.min(Math.ceil(days / 2), LONGEST_AWAY_RAMP);
}

/** The last day that an absence changes. */
export function lastRampDay(absence: Absence): CivilDate {
  const full = plusDays(absence.to, rampDays(absence));
  return absence.rampEnd && absence.rampEnd < full ? absence.rampEnd : full;
}

/** Whether it stops the training that it bears on, rather than lightening it. */
export const stopsTraining = ({ mode, reason }: Absence): boolean =>
  mode === 'clear' || reason === 'injured';

const WEIGHT = { slump: 0, away: 1, injured: 2, ill: 3 };
const severity = (absence: Absence): number =>
  (stopsTraining(absence) ? 4 : 0) + WEIGHT[absence.reason];

// The order is total, so that two phones pick the same one of two that overlap.
const mostSevereFirst = memoizeOne((absences: RecordSet['Absence']) =>
  [...absences]
    .sort((a, b) => severity(b) - severity(a) || (a.to + a.id < b.to + b.id ? 1 : -1))
    .map((absence) => ({ absence, rampEnd: lastRampDay(absence) })),
);

export const PARTS_OF = { run: ['running'], lift: ['legs', 'upper'] } as const;

/** The absence that bears most on a day. An injury counts only if it stops all of `parts`. */
export function absenceEffectOn(
  absences: RecordSet['Absence'],
  date: CivilDate,
  parts: readonly TrainingPart[] = TRAINING_PARTS,
): AbsenceEffect | null {
  const near = mostSevereFirst(absences)
    .filter(({ absence, rampEnd }) => absence.from <= date && date <= rampEnd)
    .map(({ absence }) => absence)
    .filter(({ reason, stops }) => reason !== 'injured' || parts.every((p) => stops?.includes(p)));
  // A ramp asks for less than a lighter week does, and for more than any other absence.
  const absence = near.find((each) => each.reason !== 'slump' && isWithin(date, each)) ?? near[0];
  if (!absence) return null;
  const ramp =
    date > absence.to ? { day: daysBetween(absence.to, date), days: rampDays(absence) } : null;
  return { absence, ramp };
}
