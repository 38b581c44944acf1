import type { Tap } from '@rlt/watch';

import { civilDateOf } from '@/domain/time/civil';

import { useAccount } from './account';
import { journalStart, loadSpan } from './journal';
import { saveTap } from './liftSession';
import { readLocal, writeLocal } from './local';

const LEDGER_KEY = 'watchTaps';
const LEDGER_LENGTH = 300;

/** The latest taps that were stored. A repeat must not bring back a set that was since deleted. */
const ledger = (): string[] => readLocal<string[]>(LEDGER_KEY) ?? [];

/** Gives the ids of the taps that are now stored. The watch keeps the rest, and sends them again. */
export async function storeTaps(taps: readonly Tap[]): Promise<string[]> {
  const stored: string[] = [];
  for (const tap of taps) {
    const date = civilDateOf(new Date(tap.at));
    if (date < journalStart()) await loadSpan({ from: date, to: date });
    if (tap.account !== useAccount.getState().userId) continue;
    if (!ledger().includes(tap.id)) {
      if (!(await saveTap(tap))) continue;
      await writeLocal(LEDGER_KEY, [...ledger(), tap.id].slice(-LEDGER_LENGTH));
    }
    stored.push(tap.id);
  }
  return stored;
}
