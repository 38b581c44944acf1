import type { Tap } from '@rlt/watch';

import { civilDateOf } from '@/domain/time/civil';

import { useAccount } from './account';
import { firstLoadedDay, loadSpan } from './records';
import { saveTap } from './liftSession';
import { readLocal, writeLocal } from './local';

const STORED_TAPS_KEY = 'watchTaps';
const STORED_TAPS_KEPT = 300;

/** The latest taps that were stored. A repeat must not bring back a set that was since deleted. */
const storedTapIds = (): string[] => readLocal<string[]>(STORED_TAPS_KEY) ?? [];

/**
 * Returns the ids of the taps that are now stored. The watch keeps the rest, and sends them again.
 */
export async function storeTaps(taps: readonly Tap[]): Promise<string[]> {
  const stored: string[] = [];
  for (const tap of taps) {
    const date = civilDateOf(new Date(tap.at));
    if (date < firstLoadedDay()) await loadSpan({ from: date, to: date });
    if (tap.account !== useAccount.getState().userId) continue;
    if (!storedTapIds().includes(tap.id)) {
      if (!(await saveTap(tap))) continue;
      await writeLocal(STORED_TAPS_KEY, [...storedTapIds(), tap.id].slice(-STORED_TAPS_KEPT));
    }
    stored.push(tap.id);
  }
  return stored;
}
