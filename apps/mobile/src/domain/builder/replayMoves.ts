import type { CivilDate } from '@rlt/records';

import { conflictsIn } from '../schedule/conflicts';
import { dayProblem } from '../schedule/dayProblem';
import { plannedDate, roleOf, type DatedSession } from '../schedule/sessionSpec';
import { isWithin, weekOf } from '../time/civil';

interface ReplayInput {
  /** The moved sessions of the old calendar, and the whole of that calendar. */
  moved: readonly DatedSession[];
  before: readonly DatedSession[];
  /** Sessions that stay beside the new build. */
  keptSessions: readonly DatedSession[];
  raceDate: CivilDate;
  isClosed: (date: CivilDate) => boolean;
}

/**
 * The new session that matches a moved one: on its original day, or the only one of its role that
 * week.
 */
function matchingSession(
  old: DatedSession,
  built: readonly DatedSession[],
): DatedSession | undefined {
  const week = weekOf(plannedDate(old));
  const alike = built.filter((one) => isWithin(one.date, week) && roleOf(one) === roleOf(old));
  return (
    alike.find((one) => one.date === old.movedFrom) ?? (alike.length === 1 ? alike[0] : undefined)
  );
}

/** The days on which a session breaks the rule or doubles up, each with the kind at fault. */
function problemDays(sessions: readonly DatedSession[]): Set<string> {
  const seen = new Set<string>();
  const problems = new Set<string>();
  for (const { kind, date } of sessions) {
    const slot = `${kind} ${date}`;
    if (seen.has(slot)) problems.add(`twice ${slot}`);
    seen.add(slot);
  }
  for (const { run, lift } of conflictsIn(sessions)) {
    problems.add(`conflict run ${run.date}`).add(`conflict lift ${lift.date}`);
  }
  return problems;
}

/**
 * Makes the athlete's moves again on a new build. A move is given up when it would now cause
 * trouble that the athlete had not accepted. All are tried together, since two may be a swap.
 */
export function replayMoves(
  built: readonly DatedSession[],
  input: ReplayInput,
): readonly DatedSession[] {
  const { before, keptSessions, raceDate, isClosed } = input;
  const moves = new Map<DatedSession, DatedSession>();
  for (const old of input.moved) {
    const match = matchingSession(old, built);
    if (!match || moves.has(match) || match.date === old.date) continue;
    if (isClosed(old.date) || dayProblem(match, old.date, raceDate)) continue;
    moves.set(match, { ...match, date: old.date, movedFrom: match.date });
  }
  if (moves.size === 0) return built;

  const accepted = problemDays(before);
  for (;;) {
    const sessions = built.map((session) => moves.get(session) ?? session);
    const problems = problemDays([...keptSessions, ...sessions]);
    const isNew = (name: string): boolean => problems.has(name) && !accepted.has(name);
    const [atFault] =
      [...moves].find(
        ([, { kind, date }]) => isNew(`twice ${kind} ${date}`) || isNew(`conflict ${kind} ${date}`),
      ) ?? [];
    if (!atFault) return sessions;
    moves.delete(atFault);
  }
}
