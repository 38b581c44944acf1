import { derivedId, type CivilDate, type PaceChange } from '@rlt/records';
import memoizeOne from 'memoize-one';

import { putRecord, type Edit, type RecordSet, type Saved } from '../records/recordSet';
import { byDate, daysBetween, plusDays } from '../time/civil';
import type { WeightedPerformance } from './prediction';
import { resultsOf, type Performance, type Result } from './results';
import { predictedSec, vdotOf } from './vdot';

/** What is known of how fast the athlete is. */
export interface Fitness {
  vdot: number;
  /** The results that count, moved by any change of paces since. */
  evidence: WeightedPerformance[];
  /** Whichever came last. */
  source: 'result' | 'workouts';
}

/** A result counts half as much as one that is three weeks newer. */
const HALF_LIFE_DAYS = 21;
/** Further behind the newest than this, a result would count for under a thousandth. */
const FORGOTTEN_DAYS = 210;
/** With no result, workouts stand in for one at this distance, and count for less. */
const STAND_IN = { km: 10, weight: 0.25 };

type Dated = Required<WeightedPerformance> & { date: CivilDate };

export const LAST_DAY = '9999-12-31';

function weighted(evidence: readonly Dated[]): Dated[] {
  const newest = evidence.at(-1)?.date ?? '';
  return evidence.flatMap((one) => {
    const age = daysBetween(one.date, newest);
    return age > FORGOTTEN_DAYS ? [] : { ...one, weight: one.weight / 2 ** (age / HALF_LIFE_DAYS) };
  });
}

function meanVdot(evidence: readonly Dated[]): number {
  const total = evidence.reduce((sum, { weight }) => sum + weight, 0);
  return evidence.reduce((sum, one) => sum + vdotOf(one.km, one.timeSec) * one.weight, 0) / total;
}

/** Speeds up or slows down every earlier result alike, so that together they give the new paces. */
function movedBy({ date, vdot }: PaceChange, evidence: readonly Dated[]): Dated[] {
  const counted = weighted(evidence).length;
  if (!counted) return [{ ...STAND_IN, date, timeSec: predictedSec(vdot, STAND_IN.km) }];
  const ratio = vdot / meanVdot(weighted(evidence));
  return evidence.slice(-counted).map((one) => ({
    ...one,
    timeSec: predictedSec(vdotOf(one.km, one.timeSec) * ratio, one.km),
  }));
}

type FitnessEvent = Result | Saved<PaceChange>;

const inOrder = memoizeOne((changes: RecordSet['PaceChange'], results: readonly Result[]) => ({
  events: [...changes, ...results].sort(byDate) as readonly FitnessEvent[],
  /** By the number of events that had happened. */
  fitness: new Map<number, Fitness>(),
}));

/** Results and changes of pace, oldest first. A change comes before a result of its day. */
export const fitnessEvents = (records: RecordSet): readonly FitnessEvent[] =>
  inOrder(records.PaceChange, resultsOf(records)).events;

function fitnessAfter(events: readonly FitnessEvent[], last: FitnessEvent): Fitness {
  const since = plusDays(last.date, -2 * FORGOTTEN_DAYS);
  const evidence = weighted(
    events
      .filter(({ date }) => date >= since)
      .reduce<Dated[]>(
        (sofar, event) =>
          'vdot' in event ? movedBy(event, sofar) : [...sofar, { ...event, weight: 1 }],
        [],
      ),
  );
  return { vdot: meanVdot(evidence), evidence, source: 'vdot' in last ? 'workouts' : 'result' };
}

/** As it stood at the end of a day; null with no result and no change of paces by then. */
export function fitnessOn(records: RecordSet, date: CivilDate = LAST_DAY): Fitness | null {
  const { events, fitness } = inOrder(records.PaceChange, resultsOf(records));
  const count = events.findLastIndex((event) => event.date <= date) + 1;
  if (count === 0) return null;
  if (!fitness.has(count))
    fitness.set(count, fitnessAfter(events.slice(0, count), events[count - 1]!));
  return fitness.get(count)!;
}

export const fitnessFrom = (result: Performance): Fitness => ({
  vdot: vdotOf(result.km, result.timeSec),
  evidence: [result],
  source: 'result',
});

export const changePaces = (change: PaceChange): Edit =>
  putRecord('PaceChange', { ...change, id: derivedId('PaceChange', change.date) });
