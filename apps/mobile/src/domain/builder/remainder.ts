import { isKeySession } from '../schedule/conflicts';
import { isRace, plannedDate, roleOf, type Placed, type Work } from '../schedule/placed';
import { daysBetween } from '../time/civil';
import { byKind, fill, kindOf, shapeOf, type Block } from './block';
import { usualLayout } from './chain';
import { only, setOf, stretch, type DaySet } from './daySets';
import type { ByKind } from './search';

/** What a new build has to work around. */
export interface Surroundings {
  /** Sessions that stay where they are, done or not. */
  standing: readonly Placed[];
  /** Those of them that are done or kept, and so take the place of one of the week's. */
  counted: readonly Placed[];
}

/** The sessions of a block that are left once `counted` has taken its share. */
function stillOwed(usual: readonly Placed[], counted: readonly Placed[]): Placed[] {
  let owed = [...usual];
  for (const done of counted) {
    const alike = owed.filter((session) => roleOf(session) === roleOf(done));
    const taken =
      alike.find((session) => session.date === plannedDate(done)) ??
      alike[0] ??
      owed.find((session) => kindOf(session) === (done.kind === 'run' ? 'easy' : kindOf(done)));
    owed = owed.filter((session) => session !== taken);
  }
  return owed;
}

function withoutDate({ date, ...work }: Placed): Work {
  return work;
}

interface Part extends Partial<Surroundings> {
  /** The block's first and last day that can still be planned. */
  first: number;
  last: number;
  /** Whether the first day must hold a session. */
  opens?: boolean;
}

/**
 * A part of a block: the sessions that would usually fall in it, less those already done. Nothing
 * from the other days is squeezed in, except one easy run so that a plan's first day is not empty.
 */
export function partOf(block: Block, part: Part): Block {
  const { first, last, opens, standing = [], counted = [] } = part;
  const dayOf = (session: Placed): number => daysBetween(block.start, session.date);
  const daysByKind = (sessions: readonly Placed[]): ByKind =>
    byKind((kind) => setOf(sessions.filter((session) => kindOf(session) === kind).map(dayOf)));

  const usual = fill(block, usualLayout(shapeOf(block)));
  const owed = stillOwed(usual, counted);
  const sessions = owed.filter((session) => dayOf(session) >= first && dayOf(session) <= last);

  const fixed = daysByKind(standing);
  const runDays = stretch(first, last) & ~fixed.key & ~fixed.easy;
  const liftDays = stretch(first, last) & ~fixed.legs & ~fixed.upper;
  const open = byKind(
    (kind) => block.open[kind] & (kind === 'key' || kind === 'easy' ? runDays : liftDays),
  );
  const needed: DaySet = opens ? only(first) & open.easy : 0;
  if (needed && !sessions.some((session) => dayOf(session) === first)) {
    const spare = owed.findLast((session) => dayOf(session) < first && kindOf(session) === 'easy');
    if (spare) sessions.unshift(spare);
  }

  // The long run gives up its day when a run that stands is on it, or a key run is next to it.
  const anchorDay = block.anchor?.day ?? -1;
  const anchored = sessions.find(
    (session) => isKeySession(session) && dayOf(session) === anchorDay,
  );
  const isCrowded = standing.some(
    (session) =>
      session.kind === 'run' &&
      Math.abs(dayOf(session) - anchorDay) <= (isKeySession(session) ? 1 : 0),
  );
  const keepsDay = anchored && (isRace(anchored) || !isCrowded);

  const usualDays = daysByKind(sessions);
  return {
    start: block.start,
    length: last + 1,
    whole: false,
    anchor: keepsDay ? block.anchor : undefined,
    works: sessions.filter((session) => !keepsDay || session !== anchored).map(withoutDate),
    open,
    liked: { ...usualDays, easy: usualDays.easy | needed },
    fixed,
    needed,
  };
}
