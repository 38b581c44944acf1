import type { CivilDate } from '@rlt/records';

import { trainingDayOn } from '@/domain/day/day';
import type { DaySession } from '@/domain/day/types';
import { applyEdits, type RecordSet } from '@/domain/records/recordSet';
import { addReadings } from '@/domain/readings/edits';
import { typedResultEdit } from '@/domain/running/results';
import { RACE_KM } from '@/domain/running/runs';
import { calendarOf } from '@/domain/schedule/timeline';
import { mondayOf, plusDays } from '@/domain/time/civil';

import { newAthlete, type AthleteChoices } from './athlete';
import { simulateTraining } from './simulateTraining';

const GOOD_NIGHT = { hrvMs: 72, restingHr: 48, sleepMin: 475 };
const HALF_MARATHON = { km: RACE_KM.HM, timeSec: 6090 };
const WEEKS_TO_TRY = [9, 10, 11, 7, 6, 13, 5];

const workOn = (records: RecordSet, date: CivilDate): number =>
  calendarOf(records)
    .filter((session) => session.date === date)
    .reduce((sum, { isHard, kind }) => sum + (isHard ? 2 : kind === 'lift' ? 1 : 0), 0);

/** A marathoner whose week is turned so that `today` holds a hard run and a lift, where it can. */
export function withHardDay(today: CivilDate, choices: AthleteChoices): RecordSet {
  return [6, 5, 4, 3, 2, 1, 0]
    .map((longRunDay) =>
      newAthlete({ race: { targetTimeSec: 3.75 * 3600 }, preferences: { longRunDay }, ...choices }),
    )
    .reduce((best, next) => (workOn(next, today) > workOn(best, today) ? next : best));
}

/** Repeats at a pace, or a lift that builds to an all-out set, as no deload does. */
const isFullWork = (session: DaySession): boolean =>
  session.kind === 'run'
    ? !!session.run.steps?.some((step) => step.kind === 'repeats' && !step.drill)
    : session.sets.some((set) => set.allOut);

/** In the middle of a marathon block, on a green day with a workout and a heavy lift. */
export function demoAthlete(today: CivilDate, userId: string): RecordSet {
  const startOf = (week: number): CivilDate => plusDays(mondayOf(today), -7 * (week - 1));
  const enrolledIn = (week: number): RecordSet =>
    withHardDay(today, { startedOn: startOf(week), userId });
  const showsBoth = (week: number): boolean => {
    const context = { records: enrolledIn(week), today, healthAccess: 'unavailable' as const };
    return trainingDayOn(context, today).sessions.filter(isFullWork).length === 2;
  };
  const week = WEEKS_TO_TRY.find(showsBoth) ?? 9;
  const span = { from: startOf(week), to: plusDays(today, -1) };
  const half = typedResultEdit({ date: plusDays(span.from, -15), ...HALF_MARATHON });
  const lived = simulateTraining(applyEdits(enrolledIn(week), [half]), span);
  return applyEdits(lived, addReadings([], [{ date: today, ...GOOD_NIGHT }], 'file'));
}
