import { derivedRecordsOf, type DerivedRecord } from '@/domain/day/derivedRecords';

import { dayContext, onDayChange } from './day';
import { saveEdits, useRecordStore } from './records';

/** Long enough to stay out of the way of the tap that caused it, and of the next one. */
const DEBOUNCE_MS = 1000;

/**
 * Two phones can work out different values, say on different days or versions. Each rewrites a
 * value only this many times, so they cannot overwrite each other for ever.
 */
const MAX_WRITES_PER_VALUE = 2;

/** Keeps the stored scores, targets and session states in step with what `trainingDayOn` returns. */
export function startSavingDerivedRecords(): () => void {
  let written = new Map<string, { value: string; times: number }>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function tally({ id, value, edit }: DerivedRecord): { value: string; times: number } {
    const earlier = written.get(id);
    return { value, times: (earlier?.value === value ? earlier.times : 0) + (edit ? 1 : 0) };
  }

  function catchUp(): void {
    const derivedRecords = derivedRecordsOf(dayContext(), useRecordStore.getState().records);
    written = new Map([
      ...written,
      ...derivedRecords.map((each) => [each.id, tally(each)] as const),
    ]);
    const edits = derivedRecords
      .filter(({ id }) => (written.get(id)?.times ?? 0) <= MAX_WRITES_PER_VALUE)
      .flatMap(({ edit }) => edit ?? []);
    void saveEdits(edits, { derived: true });
  }

  function schedule(): void {
    clearTimeout(timer);
    timer = setTimeout(catchUp, DEBOUNCE_MS);
  }

  schedule();
  const stopListening = onDayChange(schedule);
  return () => {
    clearTimeout(timer);
    stopListening();
  };
}
