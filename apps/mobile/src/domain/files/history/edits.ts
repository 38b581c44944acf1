import { derivedId, idsUnder, type LiftLog, type SessionLog } from '@rlt/records';

import {
  deleteRecord,
  putRecord,
  type Edit,
  type RecordSet,
  type Saved,
} from '../../records/recordSet';
import { groupByDate } from '../../schedule/sessionSpec';
import { byDate, plusDays } from '../../time/civil';
import { asPart, eachOf, type Steps } from '../steps';
import type { FileContents, Workout } from '../types';
import { isOtherLift, isRecordedTwice, likeness } from './sameWorkout';

type Log = Saved<SessionLog>;

export interface LogsPlan {
  /** The logs to store, oldest first. */
  logs: Log[];
  /** Workouts that are here already. */
  same: number;
}

function logOf(
  workout: Workout,
  idOf: (key: string) => string,
  exerciseIds: ReadonlyMap<string, string>,
  importId: string,
): Log {
  const { key, original, date, startedAt } = workout;
  const imported = {
    date,
    startedAt,
    importId,
    source: 'manual',
    plannedSessionId: undefined,
  } as const;
  if (original?.kind === 'lift') return { ...original, ...imported, inProgress: undefined };
  if (original) return { ...original, ...imported };
  if (workout.kind === 'run') return { ...imported, id: idOf(key), kind: 'run', run: workout.run };
  const sets = workout.sets.map((set) => ({ ...set, exercise: exerciseIds.get(set.exercise)! }));
  return { ...imported, id: idOf(key), kind: 'lift', sets };
}

/** An export that was made part-way through a lift lacks its last sets. They are marked as this import's. */
function withLaterSets(stored: Log, log: Log, importId: string): Log | undefined {
  if (stored.kind !== 'lift' || log.kind !== 'lift' || !stored.importId) return undefined;
  const count = stored.sets.length;
  const begins = stored.sets.every(({ reps }, index) => reps === log.sets[index]?.reps);
  if (!begins || log.sets.length === count) return undefined;
  const later = log.sets.slice(count).map((set, index) => ({ ...set, id: `${importId} ${index}` }));
  return { ...stored, sets: [...stored.sets, ...later] };
}

/** A workout is new unless a stored log, or an earlier file's, records it. Each log stands for one row of a file. */
export function* planLogs(
  stored: RecordSet['SessionLog'],
  files: readonly FileContents[],
  exerciseIds: ReadonlyMap<string, string>,
  importId: string,
): Steps<LogsPlan> {
  const idOf = idsUnder(derivedId('SessionLog', 'imported'));
  const known = new Map(stored.map((log) => [log.id, log]));
  const toStore = new Map<string, Log>();
  let same = 0;
  for (const { workouts } of files) {
    const logs: Log[] = [];
    function add(workout: Workout): void {
      const log = logOf(workout, idOf, exerciseIds, importId);
      // With no start time, two files name their lifts of one day alike.
      const isTaken =
        log.kind === 'lift' && !workout.original && isOtherLift(log, known.get(log.id));
      logs.push(isTaken ? { ...log, id: idOf(`${workout.key} ${log.sets[0]?.exercise}`) } : log);
    }
    yield* asPart(0, 0.7, eachOf(workouts, add, 50));
    const byDay = groupByDate([...known.values()]);
    const matched = new Set(logs.map(({ id }) => id));
    const ofFile = new Map<string, Log[]>();

    function isHere(log: Log): boolean {
      const today = ofFile.get(log.date) ?? [];
      ofFile.set(log.date, today);
      // Sorted by start, a run's other copy is among the last few.
      const isCopy = today.slice(-5).some((other) => isRecordedTwice(log, other));
      today.push(log);
      if (isCopy || known.has(log.id)) return true;
      const days = byDay.size ? [-1, 0, 1].map((offset) => plusDays(log.date, offset)) : [];
      const [twin] = days
        .flatMap((date) => byDay.get(date) ?? [])
        .filter(
          (other) =>
            (!matched.has(other.id) && likeness(log, other)) || isRecordedTwice(log, other),
        )
        .sort((a, b) => likeness(log, b) - likeness(log, a));
      if (twin) matched.add(twin.id);
      return !!twin;
    }
    logs.sort((a, b) => byDate(a, b) || Date.parse(a.startedAt!) - Date.parse(b.startedAt!) || 0);
    yield* asPart(
      0.7,
      1,
      eachOf(logs, (log) => {
        const before = known.get(log.id);
        const next = isHere(log) ? before && withLaterSets(before, log, importId) : log;
        if (!next) return void same++;
        known.set(next.id, next);
        toStore.set(next.id, next);
      }),
    );
  }
  return { logs: [...toStore.values()].sort(byDate), same };
}

export const takeBackLogs = (stored: RecordSet['SessionLog'], importId: string): Edit[] =>
  stored.flatMap((log) => {
    const isKept = ({ id }: LiftLog['sets'][number]): boolean => !id?.startsWith(importId);
    if (log.importId === importId) return deleteRecord('SessionLog', log.id);
    if (log.kind !== 'lift' || log.sets.every(isKept)) return [];
    return putRecord('SessionLog', { ...log, sets: log.sets.filter(isKept) });
  });
