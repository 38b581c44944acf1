import type { CivilDate } from '@rlt/records';

import { applyEdits, type RecordSet } from '@/domain/records/recordSet';
import { addReadings } from '@/domain/readings/edits';
import { calendarOf } from '@/domain/schedule/timeline';
import { mondayOf, plusDays } from '@/domain/time/civil';

import { newAthlete, type AthleteChoices } from './athlete';
import { simulateTraining } from './simulateTraining';

const BAD_NIGHT = { hrvMs: 54, restingHr: 52, sleepMin: 405 };

/** How much of the red-day adjustment a day would show. */
const redDayScore = (records: RecordSet, date: CivilDate): number =>
  calendarOf(records)
    .filter((session) => session.date === date)
    .reduce((sum, { isHard, kind }) => sum + (isHard ? 2 : kind === 'lift' ? 1 : 0), 0);

/** A marathoner whose week is turned so that `today` holds a hard run and a lift, where it can. */
export function withHardDay(today: CivilDate, choices: AthleteChoices): RecordSet {
  return [6, 5, 4, 3, 2, 1, 0]
    .map((longRunDay) =>
      newAthlete({ race: { targetTimeSec: 3.75 * 3600 }, preferences: { longRunDay }, ...choices }),
    )
    .reduce((best, next) => (redDayScore(next, today) > redDayScore(best, today) ? next : best));
}

/** In week 9 of a marathon block, on a red day. */
export function demoAthlete(today: CivilDate, userId: string): RecordSet {
  const startedOn = plusDays(mondayOf(today), -8 * 7);
  const start = withHardDay(today, { startedOn, userId });
  const lived = simulateTraining(start, { from: startedOn, to: plusDays(today, -1) });
  return applyEdits(lived, addReadings([], [{ date: today, ...BAD_NIGHT }], 'file'));
}
