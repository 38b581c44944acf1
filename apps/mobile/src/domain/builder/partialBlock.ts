import { isKeySession } from '../schedule/conflicts';
import {
  isRace,
  plannedDate,
  roleOf,
  type DatedSession,
  type SessionSpec,
} from '../schedule/sessionSpec';
import { daysBetween } from '../time/civil';
import { perKind, fillBlock, kindOf, constraintsOf, type Block } from './block';
import { usualLayout } from './chooseLayouts';
import { singleDay, daySetOf, dayRange, type DaySet } from './daySets';
import type { ByKind } from './search';

/** The sessions that a rebuild keeps and must plan around. */
export interface ExistingSessions {
  /** Sessions that stay where they are, done or not. */
  keptSessions: readonly DatedSession[];
  /** Those of them that are done or kept, and so take the place of one of the week's. */
  counted: readonly DatedSession[];
}

/** The sessions of a block that remain after subtracting `counted`. */
function remainingSessions(
  usual: readonly DatedSession[],
  counted: readonly DatedSession[],
): DatedSession[] {
  let remaining = [...usual];
  for (const done of counted) {
    const alike = remaining.filter((session) => roleOf(session) === roleOf(done));
    const taken =
      alike.find((session) => session.date === plannedDate(done)) ??
      alike[0] ??
      remaining.find(
        (session) => kindOf(session) === (done.kind === 'run' ? 'easy' : kindOf(done)),
      );
    remaining = remaining.filter((session) => session !== taken);
  }
  return remaining;
}

function withoutDate({ date, ...spec }: DatedSession): SessionSpec {
  return spec;
}

interface BlockPart extends Partial<ExistingSessions> {
  /** The block's first and last day that can still be planned. */
  first: number;
  last: number;
  /** Whether the first day must hold a session. */
  needsFirstDay?: boolean;
}

/**
 * A part of a block: the sessions that would usually fall in it, less those already done. Nothing
 * from the other days is squeezed in, except one easy run so that a plan's first day is not empty.
 */
export function partialBlock(block: Block, part: BlockPart): Block {
  const { first, last, needsFirstDay, keptSessions = [], counted = [] } = part;
  const dayIndexOf = (session: DatedSession): number => daysBetween(block.start, session.date);
  const daysByKind = (sessions: readonly DatedSession[]): ByKind =>
    perKind((kind) =>
      daySetOf(sessions.filter((session) => kindOf(session) === kind).map(dayIndexOf)),
    );

  const usual = fillBlock(block, usualLayout(constraintsOf(block)));
  const remaining = remainingSessions(usual, counted);
  const sessions = remaining.filter(
    (session) => dayIndexOf(session) >= first && dayIndexOf(session) <= last,
  );

  const fixed = daysByKind(keptSessions);
  const runDays = dayRange(first, last) & ~fixed.key & ~fixed.easy;
  const liftDays = dayRange(first, last) & ~fixed.legs & ~fixed.upper;
  const allowedDays = perKind(
    (kind) => block.allowedDays[kind] & (kind === 'key' || kind === 'easy' ? runDays : liftDays),
  );
  const requiredDay: DaySet = needsFirstDay ? singleDay(first) & allowedDays.easy : 0;
  if (requiredDay && !sessions.some((session) => dayIndexOf(session) === first)) {
    const spare = remaining.findLast(
      (session) => dayIndexOf(session) < first && kindOf(session) === 'easy',
    );
    if (spare) sessions.unshift(spare);
  }

  // The long run gives up its day when a kept run is on it, or a key run is next to it.
  const anchorDay = block.anchor?.day ?? -1;
  const anchored = sessions.find(
    (session) => isKeySession(session) && dayIndexOf(session) === anchorDay,
  );
  const isCrowded = keptSessions.some(
    (session) =>
      session.kind === 'run' &&
      Math.abs(dayIndexOf(session) - anchorDay) <= (isKeySession(session) ? 1 : 0),
  );
  const keepsDay = anchored && (isRace(anchored) || !isCrowded);

  const usualDays = daysByKind(sessions);
  return {
    start: block.start,
    length: last + 1,
    isFullWeek: false,
    anchor: keepsDay ? block.anchor : undefined,
    specs: sessions.filter((session) => !keepsDay || session !== anchored).map(withoutDate),
    allowedDays,
    preferredDays: { ...usualDays, easy: usualDays.easy | requiredDay },
    fixed,
    requiredDay,
  };
}
