import type { CivilDate } from '@rlt/records';

import type { RecordSet } from '../records/recordSet';
import { finishSecAt, pacesFor } from '../running/paces';
import { resultsOf, type Result } from '../running/results';
import { RACE_KM } from '../running/runs';
import { weekDistances, type WeekDistance } from '../running/weeklyDistance';
import { enrollmentOn, raceOf } from '../schedule/timeline';
import { mondayOf, plusDays } from '../time/civil';

export const PROGRESS_WEEKS = 12;

export interface RunningProgress {
  /** The distance that is predicted: the goal race's, else 10K. */
  km: number;
  targetSec?: number;
  /** Each week's prediction as it stood at its end, oldest first, from the first week that has one. */
  predictions: { monday: CivilDate; timeSec: number }[];
  /** From the first week with a plan or a run. */
  weeks: WeekDistance[];
  /** The fastest result at each distance, shortest first. */
  bests: Result[];
}

function bestsOf(results: readonly Result[]): Result[] {
  const fastestLast = [...results].sort((a, b) => b.timeSec - a.timeSec);
  return [...new Map(fastestLast.map((one) => [one.km, one])).values()].sort((a, b) => a.km - b.km);
}

/** The twelve weeks up to `date`. */
export function runningProgress(records: RecordSet, date: CivilDate): RunningProgress {
  const race = raceOf(records, enrollmentOn(records.Enrollment, date));
  const km = RACE_KM[race?.distance ?? '10K'];
  const weeks = weekDistances(records, mondayOf(date), PROGRESS_WEEKS);
  const predictions = weeks.flatMap(({ monday }, index) => {
    const paces = pacesFor(records, race, index === weeks.length - 1 ? date : plusDays(monday, 6));
    return paces && paces.source !== 'target' ? { monday, timeSec: finishSecAt(km, paces) } : [];
  });
  const first = weeks.findIndex(({ plannedKm, loggedKm }) => plannedKm || loggedKm);
  return {
    km,
    targetSec: race?.targetTimeSec ?? undefined,
    predictions,
    weeks: first < 0 ? [] : weeks.slice(first),
    bests: bestsOf(resultsOf(records).filter((result) => result.date <= date)),
  };
}
