import type { CivilDate } from '@rlt/records';

import { isKeySession } from '../schedule/conflicts';
import { plannedDate, roleOf, runWork, type Placed } from '../schedule/placed';
import { daysBetween, isWithin, plusDays } from '../time/civil';
import { fill, runEasy, shapeOf, type Block } from './block';
import { chainLayouts } from './chain';
import { partOf, type Surroundings } from './remainder';
import { KEY_EDGE, LEGS_EDGE } from './search';

interface PlaceInput extends Surroundings {
  from: CivilDate;
  /** Whether `from` is the athlete's very first day, which always holds a session. */
  isFirstDay: boolean;
}

const DAYS_BETWEEN_LONG_RUNS = 5;

/** A new long-run day can come too soon after the old one, and that week's long run is then easy. */
function easedIfTooSoon(session: Placed, counted: readonly Placed[]): Placed {
  if (session.kind !== 'run' || roleOf(session) !== 'long') return session;
  const isTooSoon = counted.some(
    (done) =>
      roleOf(done) === 'long' &&
      Math.abs(daysBetween(plannedDate(done), session.date)) < DAYS_BETWEEN_LONG_RUNS,
  );
  return isTooSoon ? { ...runWork(runEasy(session.detail)), date: session.date } : session;
}

/** Gives a day to every session of the blocks from a day on, around what is already there. */
export function placeBlocks(season: readonly Block[], input: PlaceInput): Placed[] {
  const { from, isFirstDay, standing } = input;
  const lastStanding = standing.reduce((last, { date }) => (date > last ? date : last), from);

  const blocks = season.flatMap((block) => {
    const last = block.length - 1;
    const span = { from: block.start, to: plusDays(block.start, last) };
    if (span.to < from) return [];
    const counted = input.counted.filter((session) => isWithin(plannedDate(session), span));
    if (span.from > lastStanding && counted.length === 0) return block;
    const first = Math.max(0, daysBetween(block.start, from));
    const opens = isFirstDay && span.from <= from;
    const part = partOf(block, { first, last, opens, standing, counted });
    // A plan that starts on a Monday owes its first week in full.
    return { ...part, whole: opens && first === 0 && block.whole };
  });

  const eve = plusDays(blocks[0]?.start ?? from, -1);
  const onEve = standing.filter((session) => session.date === eve);
  const edge =
    (onEve.some(isKeySession) ? KEY_EDGE : 0) |
    (onEve.some((session) => session.lowerBody) ? LEGS_EDGE : 0);
  const layouts = chainLayouts(blocks.map(shapeOf), edge);
  return blocks
    .flatMap((block, index) => fill(block, layouts[index]!))
    .map((session) => easedIfTooSoon(session, input.counted));
}
