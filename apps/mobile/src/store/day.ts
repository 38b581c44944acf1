import { RECORD_TYPES, type RecordType } from '@rlt/records';

import type { DayContext } from '@/domain/day/types';
import { stopAll } from '@/domain/stopAll';

import { useClock } from './clock';
import { useHealth } from './health';
import { useJournalStore } from './journal';
import { useLiftCheckpoint } from './liftCheckpoint';

/** Saving one of these changes no day, so it leaves the context as it is. */
const IGNORED: RecordType[] = ['RecoveryScore', 'NutritionTarget', 'Entitlement'];
const INPUTS = RECORD_TYPES.filter((type) => !IGNORED.includes(type));

const sameInputs = (a: DayContext, b: DayContext): boolean =>
  a.today === b.today &&
  a.healthAccess === b.healthAccess &&
  a.liftCheckpoint === b.liftCheckpoint &&
  INPUTS.every((type) => a.journal[type] === b.journal[type]);

let current: DayContext | undefined;

/** What `dayOf` needs, now. It stays the same object until something that a day reads changes. */
export function dayContext(): DayContext {
  const latest: DayContext = {
    journal: useJournalStore.getState().journal,
    today: useClock.getState().today,
    healthAccess: useHealth.getState().access,
    liftCheckpoint: useLiftCheckpoint.getState().checkpoint,
  };
  if (!current || !sameInputs(current, latest)) current = latest;
  return current;
}

/** Calls back whenever `dayContext()` changes. Returns the way to stop. */
export function onDayChange(listener: () => void): () => void {
  let seen = dayContext();
  function check(): void {
    if (seen === dayContext()) return;
    seen = dayContext();
    listener();
  }
  return stopAll([
    useJournalStore.subscribe(check),
    useClock.subscribe(check),
    useHealth.subscribe(check),
    useLiftCheckpoint.subscribe(check),
  ]);
}
