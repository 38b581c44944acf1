import type { CivilDate, WeekPreferences } from '@rlt/records';

import { conflictsIn } from '../schedule/conflicts';
import { dayProblem } from '../schedule/dayProblem';
import { datedRace } from '../schedule/raceRest';
import {
  plannedDate,
  plannedSpec,
  roleOf,
  runSpec,
  type DatedSession,
} from '../schedule/sessionSpec';
import { isWithin, weekOf } from '../time/civil';

interface ReplayInput {
  /** The moved and edited sessions of the old calendar, and the whole of that calendar. */
  moved: readonly DatedSession[];
  before: readonly DatedSession[];
  /** Sessions that stay beside the new build. */
  keptSessions: readonly DatedSession[];
  raceDate?: CivilDate;
  preferences: WeekPreferences;
  isClosed: (date: CivilDate) => boolean;
}

/**
 * The new session that matches a changed one: on its original day, or the only one of its role that
 * week.
 */
function matchingSession(
  old: DatedSession,
  built: readonly DatedSession[],
): DatedSession | undefined {
  const [home, role] = [plannedDate(old), roleOf(plannedSpec(old))];
  const week = weekOf(home);
  const alike = built.filter((one) => isWithin(one.date, week) && roleOf(one) === role);
  return alike.find((one) => one.date === home) ?? (alike.length === 1 ? alike[0] : undefined);
}

/** The new session with the old one's move and edit. */
function changedLike(old: DatedSession, match: DatedSession): DatedSession {
  const moves = old.movedFrom && old.date !== match.date;
  const placed = moves ? { ...match, date: old.date, movedFrom: match.date } : match;
  return old.kind === 'run' && old.editedFrom && match.kind === 'run'
    ? { ...placed, ...runSpec(old.detail), editedFrom: match.detail }
    : placed;
}

const slotOf = ({ kind, date }: DatedSession, { oneSessionADay }: WeekPreferences): string =>
  `twice ${oneSessionADay ? '' : kind} ${date}`;

/** The days on which a session breaks the rule or doubles up, each with the kind at fault. */
function problemDays(sessions: readonly DatedSession[], preferences: WeekPreferences): Set<string> {
  const seen = new Set<string>();
  const problems = new Set<string>();
  for (const session of sessions) {
    const slot = slotOf(session, preferences);
    if (seen.has(slot)) problems.add(slot);
    seen.add(slot);
  }
  for (const { run, lift } of conflictsIn(sessions)) {
    problems.add(`conflict run ${run.date}`).add(`conflict lift ${lift.date}`);
  }
  return problems;
}

/**
 * Makes the athlete's moves and edits again on a new build. One is given up when it would now cause
 * trouble that the athlete had not accepted. All are tried together, since two may be a swap.
 */
export function replayMoves(
  built: readonly DatedSession[],
  input: ReplayInput,
): readonly DatedSession[] {
  const { before, keptSessions, raceDate, preferences, isClosed } = input;
  const tuneUps = preferences.tuneUps?.map(datedRace);
  const moves = new Map<DatedSession, DatedSession>();
  for (const old of input.moved) {
    const match = matchingSession(old, built);
    if (!match || moves.has(match)) continue;
    const changed = changedLike(old, match);
    if (changed === match || isClosed(changed.date)) continue;
    if (dayProblem({ ...changed, date: match.date }, changed.date, raceDate, tuneUps)) continue;
    moves.set(match, changed);
  }
  if (moves.size === 0) return built;

  const accepted = problemDays(before, preferences);
  for (;;) {
    const sessions = built.map((session) => moves.get(session) ?? session);
    const problems = problemDays([...keptSessions, ...sessions], preferences);
    const isNew = (name: string): boolean => problems.has(name) && !accepted.has(name);
    const [atFault] =
      [...moves].find(
        ([, one]) => isNew(slotOf(one, preferences)) || isNew(`conflict ${one.kind} ${one.date}`),
      ) ?? [];
    if (!atFault) return sessions;
    moves.delete(atFault);
  }
}
