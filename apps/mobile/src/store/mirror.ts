import { mirrorsOf, type Mirror } from '@/domain/day/mirrors';

import { dayContext, onDayChange } from './day';
import { saveEdits, useJournalStore } from './journal';

/** Long enough to stay out of the way of the tap that caused it, and of the next one. */
const QUIET_MS = 1000;

/**
 * Two phones can work out different values, say on different days or versions. Each stands up for
 * a value only so often, so they cannot overwrite each other for ever.
 */
const WRITES_PER_VALUE = 2;

/** Keeps the stored scores, targets and session states in step with what `dayOf` gives. */
export function mirrorDerivedRecords(): () => void {
  let written = new Map<string, { value: string; times: number }>();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function tally({ id, value, edit }: Mirror): { value: string; times: number } {
    const earlier = written.get(id);
    return { value, times: (earlier?.value === value ? earlier.times : 0) + (edit ? 1 : 0) };
  }

  function catchUp(): void {
    const mirrors = mirrorsOf(dayContext(), useJournalStore.getState().journal);
    written = new Map([...written, ...mirrors.map((each) => [each.id, tally(each)] as const)]);
    const edits = mirrors
      .filter(({ id }) => (written.get(id)?.times ?? 0) <= WRITES_PER_VALUE)
      .flatMap(({ edit }) => edit ?? []);
    void saveEdits(edits, { derived: true });
  }

  function schedule(): void {
    clearTimeout(timer);
    timer = setTimeout(catchUp, QUIET_MS);
  }

  schedule();
  const stopListening = onDayChange(schedule);
  return () => {
    clearTimeout(timer);
    stopListening();
  };
}
