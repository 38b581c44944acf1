import type { CivilDate } from '@rlt/records';

import { isKeySession } from '../schedule/conflicts';
import {
  isFixedRun,
  isRace,
  plannedDate,
  plannedSpec,
  roleOf,
  runSpec,
  type DatedSession,
  type SessionSpec,
} from '../schedule/sessionSpec';
import { daysBetween, plusDays } from '../time/civil';
import { perKind, fillBlock, kindOf, constraintsOf, pinsOf, toEasyRun, type Block } from './block';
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
    const alike = remaining.filter((session) => roleOf(session) === roleOf(plannedSpec(done)));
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

/** An easy run for `date`, out of the days that have passed. A fixed run gives one only if no other can. */
function spareRunOf(passed: readonly DatedSession[], date: CivilDate): DatedSession | undefined {
  const free = passed.findLast((session) => kindOf(session) === 'easy' && !isFixedRun(session));
  const fixed = passed.findLast(isFixedRun);
  if (free || fixed?.kind !== 'run') return free;
  return { ...runSpec(toEasyRun(fixed.detail)), date };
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
  const allowedDays = perKind((kind) => block.allowedDays[kind] & dayRange(first, last));
  const requiredDay: DaySet = needsFirstDay
    ? singleDay(first) & allowedDays.easy & ~fixed.key & ~fixed.easy
    : 0;
  if (requiredDay && !sessions.some((session) => dayIndexOf(session) === first)) {
    const passed = remaining.filter((session) => dayIndexOf(session) < first);
    const spare = spareRunOf(passed, plusDays(block.start, first));
    if (spare) sessions.unshift(spare);
  }

  // A run gives up its day when a kept run is on it, and a key run also when another is next to it.
  const isCrowded = (run: DatedSession): boolean =>
    keptSessions.some(
      (kept) =>
        kept.kind === 'run' &&
        Math.abs(daysBetween(kept.date, run.date)) <=
          (isKeySession(kept) && isKeySession(run) ? 1 : 0),
    );
  const settled = new Map<number, DatedSession>();
  for (const { day } of pinsOf(block)) {
    const run = sessions.find((session) => session.kind === 'run' && dayIndexOf(session) === day);
    if (run && (isRace(run) || !isCrowded(run))) settled.set(day, run);
  }
  const free = sessions.filter((session) => settled.get(dayIndexOf(session)) !== session);

  const usualDays = daysByKind(sessions);
  return {
    start: block.start,
    length: last + 1,
    isFullWeek: false,
    isTraining: block.isTraining,
    oneSessionADay: block.oneSessionADay,
    anchor: block.anchor && settled.has(block.anchor.day) ? block.anchor : undefined,
    pinned: block.pinned?.filter(({ day }) => settled.has(day)),
    specs: free.map(withoutDate),
    allowedDays,
    preferredDays: { ...usualDays, easy: usualDays.easy | requiredDay },
    fixed,
    requiredDay,
  };
}
