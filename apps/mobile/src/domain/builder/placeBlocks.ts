import type { CivilDate, RunDetail } from '@rlt/records';

import { totalKm } from '../running/runs';
import { withWorkInShare } from '../running/workShare';
import { isKeySession } from '../schedule/conflicts';
import { plannedDate, roleOf, runSpec, type DatedSession } from '../schedule/sessionSpec';
import { daysBetween, isWithin, plusDays, weekOf, type DateSpan } from '../time/civil';
import { fillBlock, toEasyRun, constraintsOf, type Block } from './block';
import { chooseLayouts } from './chooseLayouts';
import { partialBlock, type ExistingSessions } from './partialBlock';
import { KEY_EDGE, LEGS_EDGE } from './search';

interface PlaceInput extends ExistingSessions {
  from: CivilDate;
  /** Whether `from` is the athlete's very first day, and still needs its session. */
  isFirstDay: boolean;
}

const DAYS_BETWEEN_LONG_RUNS = 5;

/** A new long-run day can come too soon after the old one, and that week's long run is then easy. */
function easedIfTooSoon(session: DatedSession, counted: readonly DatedSession[]): DatedSession {
  if (session.kind !== 'run' || roleOf(session) !== 'long') return session;
  const isTooSoon = counted.some(
    (done) =>
      roleOf(done) === 'long' &&
      Math.abs(daysBetween(plannedDate(done), session.date)) < DAYS_BETWEEN_LONG_RUNS,
  );
  return isTooSoon ? { ...runSpec(toEasyRun(session.detail)), date: session.date } : session;
}

const runsIn = (sessions: readonly DatedSession[]): RunDetail[] =>
  sessions.filter((one) => one.kind === 'run').map(({ detail }) => detail);

/** Fixed runs, tune-ups and race week all change a week's distance after its workouts were sized. */
function withWorkFitted(
  placed: readonly DatedSession[],
  kept: readonly DatedSession[],
): DatedSession[] {
  const weeks: { span: DateSpan; sessions: DatedSession[] }[] = [];
  for (const session of placed) {
    const week = weeks.at(-1);
    if (week && session.date <= week.span.to) week.sessions.push(session);
    else weeks.push({ span: weekOf(session.date), sessions: [session] });
  }
  let lastWeek: RunDetail[] = [];
  return weeks.flatMap(({ span, sessions }) => {
    const weekKm = totalKm(
      runsIn([...kept.filter(({ date }) => isWithin(date, span)), ...sessions]),
    );
    const fitted = sessions.map((one) =>
      one.kind === 'run' && isKeySession(one)
        ? { ...one, detail: withWorkInShare(one.detail, weekKm, lastWeek) }
        : one,
    );
    lastWeek = runsIn(fitted);
    return fitted;
  });
}

/** Gives a day to every session of the blocks from a day on, around what is already there. */
export function placeBlocks(season: readonly Block[], input: PlaceInput): DatedSession[] {
  const { from, isFirstDay, keptSessions } = input;
  const lastKept = keptSessions.reduce((last, { date }) => (date > last ? date : last), from);

  const blocks = season.flatMap((block) => {
    const last = block.length - 1;
    const span = { from: block.start, to: plusDays(block.start, last) };
    if (span.to < from) return [];
    const counted = input.counted.filter((session) => isWithin(plannedDate(session), span));
    if (span.from > lastKept && counted.length === 0) return block;
    const first = Math.max(0, daysBetween(block.start, from));
    const needsFirstDay = isFirstDay && span.from <= from;
    const part = partialBlock(block, { first, last, needsFirstDay, keptSessions, counted });
    // A plan that starts on a Monday keeps every session of its first week.
    return { ...part, isFullWeek: needsFirstDay && first === 0 && block.isFullWeek };
  });

  const eve = plusDays(blocks[0]?.start ?? from, -1);
  const onEve = keptSessions.filter((session) => session.date === eve);
  const edge =
    (onEve.some(isKeySession) ? KEY_EDGE : 0) |
    (onEve.some((session) => session.lowerBody) ? LEGS_EDGE : 0);
  const layouts = chooseLayouts(blocks.map(constraintsOf), edge);
  const placed = blocks
    .flatMap((block, index) => fillBlock(block, layouts[index]!))
    .map((session) => easedIfTooSoon(session, input.counted));
  return withWorkFitted(placed, keptSessions);
}
