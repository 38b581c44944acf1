import type { LiftLog } from '@rlt/records';
import type { Tap } from '@rlt/watch';

import { finishLift, withSkipped } from '@/domain/logging/liftLog';
import { findLift } from '@/domain/logging/target';
import { civilDateOf } from '@/domain/time/civil';

import { useAccount } from './account';
import { dayContext } from './day';
import { journalStart, loadSpan } from './journal';
import { changeLift, completeSet } from './liftSession';
import { readLocal, writeLocal } from './local';
import { skipRest, useRestTimer } from './restTimer';

const LEDGER_KEY = 'watchTaps';
const LEDGER_LENGTH = 300;

/** The latest taps that were stored. A repeat must not bring back a set that was since deleted. */
const ledger = (): string[] => readLocal<string[]>(LEDGER_KEY) ?? [];

/** A late tap must not end a rest that began after it. */
function endRestBegunBy(at: number): void {
  const { endsAt, totalSec } = useRestTimer.getState();
  if (endsAt !== null && endsAt - totalSec * 1000 <= at) skipRest();
}

/** A lift that begins with a skipped warm-up still began on the watch, and at that time. */
function startOf({ at }: Tap): Pick<LiftLog, 'source' | 'date' | 'startedAt'> {
  const moment = new Date(at);
  return { source: 'watch', date: civilDateOf(moment), startedAt: moment.toISOString() };
}

async function carryOut(tap: Tap): Promise<boolean> {
  const target = { sessionId: tap.session };
  const { log, session } = findLift(dayContext(), target);
  switch (tap.kind) {
    case 'set':
      return completeSet(tap.session, { ...tap.set, id: tap.id, at: tap.at, source: 'watch' });
    case 'skipSet': {
      const planned = (log?.prescribed ?? session?.sets)?.[tap.set.index];
      if (planned?.exercise !== tap.set.exercise) return true;
      const start = log ? {} : startOf(tap);
      return changeLift(target, (begun) => withSkipped({ ...begun, ...start }, tap.set.index));
    }
    case 'skipRest':
      endRestBegunBy(tap.at);
      return true;
    case 'finish':
      endRestBegunBy(tap.at);
      return !log || changeLift(target, finishLift);
  }
}

/** Gives the ids of the taps that are now stored. The watch keeps the rest, and sends them again. */
export async function storeTaps(taps: readonly Tap[]): Promise<string[]> {
  const stored: string[] = [];
  for (const tap of taps) {
    const date = civilDateOf(new Date(tap.at));
    if (date < journalStart()) await loadSpan({ from: date, to: date });
    if (tap.account !== useAccount.getState().userId) continue;
    if (!ledger().includes(tap.id)) {
      if (!(await carryOut(tap))) continue;
      await writeLocal(LEDGER_KEY, [...ledger(), tap.id].slice(-LEDGER_LENGTH));
    }
    stored.push(tap.id);
  }
  return stored;
}
