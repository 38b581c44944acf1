import {
  LIMITS,
  MAIN_LIFTS,
  MAX_SETS,
  type LiftLog,
  type PrescribedSet,
  type StandIn,
} from '@rlt/records';

import { setSessionChoice } from '../day/choices';
import { RED_DAY } from '../day/easing';
import { lookupsFor } from '../day/lookups';
import type { DayContext, DayLift } from '../day/types';
import { remainingSetIndexes } from '../logging/liftLog';
import { findLift, type LogTarget } from '../logging/logTarget';
import { putRecord, type Edit, type RecordSet } from '../records/recordSet';
import { logsOf } from '../schedule/timeline';
import { exerciseOf } from './catalogue';
import { estimateLoad, estimateOneRepMax, type OneRepMaxes } from './estimate';
import { bestSetOf, outingsOf, setsOf, strengthOf } from './history';
import { isUnloadedWarmUp, standInSet, topSetAmong } from './standIn';

/** An unfamiliar exercise starts a little under what its estimate allows. */
const UNFAMILIAR_SHARE = 0.9;

function statedMaxes({ TrainingMax }: RecordSet): OneRepMaxes {
  const oldestFirst = TrainingMax.filter(({ oneRepMaxKg }) => oneRepMaxKg).sort((a, b) =>
    (a.since ?? '') < (b.since ?? '') ? -1 : 1,
  );
  const newestOf = (lift: string): number | undefined =>
    oldestFirst.findLast(({ exercise }) => exercise === lift)?.oneRepMaxKg;
  return Object.fromEntries(MAIN_LIFTS.map((lift) => [lift, newestOf(lift)]));
}

/**
 * The top load of a stand-in. A main lift hands on how heavy its day is, by the two exercises'
 * recent bests or else their estimates. `ease` is the share by which `top` is already lightened.
 */
function standInKg(records: RecordSet, top: PrescribedSet, to: string, ease: number): number {
  const [old, next] = [exerciseOf(records, top.exercise), exerciseOf(records, to)];
  const [oldOutings, nextOutings] = [top.exercise, to].map((id) => outingsOf(logsOf(records), id));
  const [oldBest = 0, nextBest = 0] = [oldOutings, nextOutings].map((outings = []) =>
    strengthOf(bestSetOf(setsOf(outings)) ?? { kg: 0, reps: 0 }),
  );
  const handsOn = top.role === 'work' && old.equipment !== 'bodyweight' && top.kg > 0;
  const last = bestSetOf(nextOutings?.at(-1)?.sets ?? []);
  if (last && handsOn && oldBest > 0) return (top.kg * nextBest) / oldBest;
  if (last) return (ease * strengthOf(last)) / strengthOf({ kg: 1, reps: top.reps });
  const maxes = statedMaxes(records);
  const oldMax = estimateOneRepMax(old, maxes);
  if (!handsOn || !old.estimate || !oldMax) return ease * estimateLoad(next, maxes, top.reps);
  return (UNFAMILIAR_SHARE * top.kg * estimateOneRepMax(next, maxes)) / oldMax;
}

const standInFor = (
  records: RecordSet,
  top: PrescribedSet,
  exercise: string,
  ease = 1,
): StandIn => ({
  exercise,
  kg: Math.min(standInKg(records, top, exercise, ease), LIMITS.loadKg.max),
});

function swapInChoice(context: DayContext, lift: DayLift, from: string, to: string | null): Edit[] {
  const { records } = context;
  const lookups = lookupsFor(context);
  const planned = plannedExerciseOf(lift.sets, from);
  const top = topSetAmong(lookups.lifts().get(lift.id)?.sets ?? [], planned);
  if (!top) return [];
  const { [planned]: _earlier, ...swaps } = lookups.choiceFor(lift.planned)?.swaps ?? {};
  if (to !== planned) swaps[planned] = to === null ? 'leftOut' : standInFor(records, top, to);
  return [setSessionChoice(records, lift, { swaps })];
}

/** Sets are known by their place, so rows are replaced or added, and never taken out. */
function swapInLog<Log extends LiftLog>(
  records: RecordSet,
  log: Log,
  from: string,
  to: string | null,
): Log {
  const { prescribed = [], skipped = [] } = log;
  const open = remainingSetIndexes(log).filter((row) => prescribed[row]?.exercise === from);
  const top = topSetAmong(prescribed, from);
  const leftOut = { ...log, skipped: [...skipped, ...open] };
  if (to === null || !top) return leftOut;

  const standIn = standInFor(records, top, to, log.adjustment === 'eased' ? RED_DAY.load : 1);
  const swapped = prescribed.map((set, row) =>
    open.includes(row) ? standInSet(records, set, top, standIn) : set,
  );
  // Replacing the rest of a begun exercise would make it look complete, and raise its load.
  const isBegun = log.sets.some(
    ({ exercise, index = -1 }) => exercise === from && prescribed[index]?.role === 'work',
  );
  if (isBegun) {
    const added = swapped.filter((set, row) => open.includes(row) && !isUnloadedWarmUp(set));
    return { ...leftOut, prescribed: [...prescribed, ...added].slice(0, MAX_SETS) };
  }
  const pointless = open.filter((row) => isUnloadedWarmUp(swapped[row]!));
  return { ...log, prescribed: swapped, skipped: [...skipped, ...pointless] };
}

/** The exercise of the plan that one of a day's exercises is, or stands in for. */
export const plannedExerciseOf = (sets: readonly PrescribedSet[], exercise: string): string =>
  sets.find((set) => set.exercise === exercise)?.standsInFor ?? exercise;

/** Swaps an exercise's remaining sets in one lift, or with null leaves them out. */
export function swapToday(
  context: DayContext,
  target: LogTarget,
  from: string,
  to: string | null,
): Edit[] {
  const { session, log } = findLift(context, target);
  if (log) return [putRecord('SessionLog', swapInLog(context.records, log, from, to))];
  return session ? swapInChoice(context, session, from, to) : [];
}

export const hasSwaps = (context: DayContext, lift: DayLift): boolean =>
  Object.keys(lookupsFor(context).choiceFor(lift.planned)?.swaps ?? {}).length > 0;

export const withoutSwaps = (records: RecordSet, lift: DayLift): Edit[] => [
  setSessionChoice(records, lift, { swaps: undefined }),
];
