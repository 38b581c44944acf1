import { baseTrainingEdits } from '@/domain/builder/baseTraining';

import { useClock } from './clock';
import { onDayChange } from './day';
import { saveEdits, useRecordStore } from './records';

/** Out of the way of the tap, or of the start-up, that caused it. */
const DELAY_MS = 200;

/** Plans base training after a race, and keeps it ahead of today. Any real edit beats what this saves. */
export function startBaseTraining(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let last: readonly unknown[] = [];

  function catchUp(): void {
    const { records } = useRecordStore.getState();
    const edits = baseTrainingEdits(records, useClock.getState().today);
    if (edits.length > 0) void saveEdits(edits, { derived: true });
  }

  function schedule(): void {
    const { Enrollment, Race } = useRecordStore.getState().records;
    const inputs = [useClock.getState().today, Enrollment, Race];
    if (inputs.every((input, index) => input === last[index])) return;
    last = inputs;
    clearTimeout(timer);
    timer = setTimeout(catchUp, DELAY_MS);
  }

  schedule();
  const stopListening = onDayChange(schedule);
  return () => {
    clearTimeout(timer);
    stopListening();
  };
}
