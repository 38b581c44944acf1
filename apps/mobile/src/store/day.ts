import { RECORD_TYPES, type RecordType } from '@rlt/records';

import type { DayContext } from '@/domain/day/types';
import { stopAll } from '@/domain/stopAll';

import { useClock } from './clock';
import { useHealth } from './health';
import { useRecordStore } from './records';
import { useLiftCheckpoint } from './liftCheckpoint';

/** Saving one of these changes no day, so it leaves the context as it is. */
const IGNORED: RecordType[] = ['RecoveryScore', 'NutritionTarget', 'Entitlement', 'Import'];
const INPUTS = RECORD_TYPES.filter((type) => !IGNORED.includes(type));

const sameInputs = (a: DayContext, b: DayContext): boolean =>
  a.today === b.today &&
  a.healthAccess === b.healthAccess &&
  a.liftCheckpoint === b.liftCheckpoint &&
  INPUTS.every((type) => a.records[type] === b.records[type]);

let current: DayContext | undefined;

/**
 * What `trainingDayOn` needs, now. It stays the same object until something that a day reads
 * changes.
 */
export function dayContext(): DayContext {
  const latest: DayContext = {
    records: useRecordStore.getState().records,
    today: useClock.getState().today,
    healthAccess: useHealth.getState().access,
    liftCheckpoint: useLiftCheckpoint.getState().checkpoint,
  };
  if (!current || !sameInputs(current, latest)) current = latest;
  return current;
}

/** Calls back whenever `dayContext()` changes. Returns a function that stops it. */
export function onDayChange(listener: () => void): () => void {
  let seen = dayContext();
  function check(): void {
    if (seen === dayContext()) return;
    seen = dayContext();
    listener();
  }
  return stopAll([
    useRecordStore.subscribe(check),
    useClock.subscribe(check),
    useHealth.subscribe(check),
    useLiftCheckpoint.subscribe(check),
  ]);
}
