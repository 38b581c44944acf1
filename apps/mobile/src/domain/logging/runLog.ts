import {
  derivedId,
  type CivilDate,
  type LoggedRun,
  type RunDetail,
  type RunLog,
} from '@rlt/records';

import { askedOf } from '../day/asLogged';
import type { DayRun } from '../day/types';
import type { RecordSet, Saved } from '../records/recordSet';
import { distinctRuns, type HealthWorkout } from '../readings/workouts';
import { mainSetKm } from '../running/mainSet';
import { courseKmOf, coversCourse } from '../running/results';
import { civilDateOf } from '../time/civil';

/** Seconds a km: quicker than a 5K world record, and slower than a stroll. */
const PLAUSIBLE_PACE = { min: 150, max: 900 };

export function paceWarning(km: number, durationSec: number): 'fast' | 'slow' | null {
  const pace = durationSec / km;
  return pace < PLAUSIBLE_PACE.min ? 'fast' : pace > PLAUSIBLE_PACE.max ? 'slow' : null;
}

export const workoutDate = (workout: HealthWorkout): CivilDate =>
  civilDateOf(new Date(workout.start));
const isClose = (a: number, b: number): boolean => Math.abs(a - b) <= 0.03 * Math.max(a, b);

/** Also true for another app's copy of an imported run, and for a run that was typed in. */
function logMatchesWorkout(log: RunLog, workout: HealthWorkout): boolean {
  if (log.workout) {
    const imported = { ...log.run, ...log.workout, avgHr: undefined };
    return imported.id === workout.id || distinctRuns([imported, workout]).length === 1;
  }
  return (
    log.date === workoutDate(workout) &&
    isClose(log.run.km, workout.km) &&
    isClose(log.run.durationSec, workout.durationSec)
  );
}

const isLogged = (logs: RecordSet['SessionLog'], workout: HealthWorkout): boolean =>
  logs.some((log) => log.kind === 'run' && logMatchesWorkout(log, workout));

/** The day's runs that no log holds yet, with the one nearest to the planned distance first. */
export function workoutsToOffer(
  workouts: readonly HealthWorkout[],
  logs: RecordSet['SessionLog'],
  date: CivilDate,
  plannedKm?: number,
): HealthWorkout[] {
  const gap = ({ km }: HealthWorkout): number => Math.abs(km - (plannedKm ?? km));
  return distinctRuns(workouts)
    .filter((workout) => workoutDate(workout) === date && !isLogged(logs, workout))
    .sort((a, b) => gap(a) - gap(b));
}

/** The fields that link a log to its planned run, or unlink it if there is none. */
export const plannedRunLink = (
  session?: DayRun,
): Pick<RunLog, 'plannedSessionId' | 'adjustment' | 'reliefs' | 'asked'> => ({
  plannedSessionId: session?.id,
  adjustment: session?.adjustment,
  ...(session ? askedOf(session) : { reliefs: undefined, asked: undefined }),
});

export interface RunEntry {
  date: CivilDate;
  run: LoggedRun;
  session?: DayRun;
  workout?: HealthWorkout;
}

/** An imported run is named by its workout, so that two phones that both import it make one log. */
export function newRunLog(randomId: string, entry: RunEntry): Saved<RunLog> {
  const { date, run, session, workout } = entry;
  const log = { ...plannedRunLink(session), kind: 'run', date, run } as const;
  if (!workout) return { ...log, id: randomId, source: 'manual' };
  const { id, start, end } = workout;
  return {
    ...log,
    id: derivedId('SessionLog', id),
    source: 'health',
    startedAt: start,
    workout: { id, start, end },
  };
}

/**
 * The course that a run's form can count it as a result for: that of a planned race or time trial,
 * or any other if the log is a result already. A run that stopped short has none.
 */
export function courseToCount(
  km: number,
  asked?: RunDetail,
  countedKm?: number,
): number | undefined {
  const planned = asked?.timeTrial
    ? mainSetKm(asked)
    : asked?.type === 'race'
      ? asked.km
      : undefined;
  const course = [countedKm, planned].find((each) => each && coversCourse(km, each));
  return course ?? (countedKm ? courseKmOf(km) : undefined);
}
