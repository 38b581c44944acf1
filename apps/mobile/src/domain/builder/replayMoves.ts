import type { CivilDate } from '@rlt/records';

import { conflictsIn } from '../schedule/conflicts';
import { dayProblem } from '../schedule/dayProblem';
import { plannedDate, roleOf, type Placed } from '../schedule/placed';
import { isWithin, weekOf } from '../time/civil';

interface ReplayInput {
  /** The moved sessions of the old calendar, and the whole of that calendar. */
  moved: readonly Placed[];
  before: readonly Placed[];
  /** Sessions that stay beside the new build. */
  standing: readonly Placed[];
  raceDate: CivilDate;
  isClosed: (date: CivilDate) => boolean;
}

/** The new session that a moved one stood for: on the same day, or its week's only one like it. */
function twinOf(old: Placed, built: readonly Placed[]): Placed | undefined {
  const week = weekOf(plannedDate(old));
  const alike = built.filter((one) => isWithin(one.date, week) && roleOf(one) === roleOf(old));
  return (
    alike.find((one) => one.date === old.movedFrom) ?? (alike.length === 1 ? alike[0] : undefined)
  );
}

/** The days on which a session breaks the rule or doubles up, each with the kind at fault. */
function troubleIn(sessions: readonly Placed[]): Set<string> {
  const seen = new Set<string>();
  const trouble = new Set<string>();
  for (const { kind, date } of sessions) {
    const slot = `${kind} ${date}`;
    if (seen.has(slot)) trouble.add(`twice ${slot}`);
    seen.add(slot);
  }
  for (const { run, lift } of conflictsIn(sessions)) {
    trouble.add(`conflict run ${run.date}`).add(`conflict lift ${lift.date}`);
  }
  return trouble;
}

/**
 * Makes the athlete's moves again on a new build. A move is given up when it would now cause
 * trouble that the athlete had not accepted. All are tried together, since two may be a swap.
 */
export function replayMoves(built: readonly Placed[], input: ReplayInput): readonly Placed[] {
  const { before, standing, raceDate, isClosed } = input;
  const moves = new Map<Placed, Placed>();
  for (const old of input.moved) {
    const twin = twinOf(old, built);
    if (!twin || moves.has(twin) || twin.date === old.date) continue;
    if (isClosed(old.date) || dayProblem(twin, old.date, raceDate)) continue;
    moves.set(twin, { ...twin, date: old.date, movedFrom: twin.date });
  }
  if (moves.size === 0) return built;

  const accepted = troubleIn(before);
  for (;;) {
    const sessions = built.map((session) => moves.get(session) ?? session);
    const trouble = troubleIn([...standing, ...sessions]);
    const isNew = (name: string): boolean => trouble.has(name) && !accepted.has(name);
    const [atFault] =
      [...moves].find(
        ([, { kind, date }]) => isNew(`twice ${kind} ${date}`) || isNew(`conflict ${kind} ${date}`),
      ) ?? [];
    if (!atFault) return sessions;
    moves.delete(atFault);
  }
}
