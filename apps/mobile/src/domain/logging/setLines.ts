import type { LoggedSet, PrescribedSet } from '@rlt/records';

import type { LiftSets } from './liftLog';

/** One line of a lift: what was planned, what was done, or both. */
export interface SetLine {
  exercise: string;
  role: PrescribedSet['role'];
  /** Its number among the exercise's sets of that role, and how many those are. */
  n: number;
  of: number;
  planned?: PrescribedSet;
  index?: number;
  done?: LoggedSet;
  /** Where `done` is in the log. */
  place?: number;
  skipped?: boolean;
}

/** The planned sets in order, then those that the athlete added. */
export function setLinesOf({ prescribed = [], sets, skipped = [] }: LiftSets): SetLine[] {
  const planned = prescribed.map((set, index) => {
    const place = sets.findIndex((done) => done.index === index);
    const outcome = place < 0 ? { skipped: skipped.includes(index) } : { done: sets[place], place };
    return { exercise: set.exercise, role: set.role, planned: set, index, ...outcome };
  });
  const added = sets.flatMap((done, place) =>
    prescribed[done.index ?? -1]
      ? []
      : { exercise: done.exercise, role: done.role ?? ('work' as const), done, place },
  );
  const lines = [...planned, ...added];
  return lines.map((line) => {
    const isWarmUp = line.role === 'warmup';
    const peers = lines.filter(
      ({ exercise, role }) => exercise === line.exercise && (role === 'warmup') === isWarmUp,
    );
    return { ...line, n: peers.indexOf(line) + 1, of: peers.length };
  });
}
