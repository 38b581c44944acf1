import { create } from 'zustand';

import { checkpointOf, type LiftCheckpoint } from '@/domain/lifting/checkpoint';
import { stopAll } from '@/domain/stopAll';
import { plusDays } from '@/domain/time/civil';
import { recordError } from '@/services/crash';

import {
  historyRevision,
  firstLoadedDay,
  onHistoryChange,
  readHistory,
  useRecordStore,
} from './records';
import { readLocal, writeLocal } from './local';

interface CheckpointState {
  checkpoint?: LiftCheckpoint;
  /** Until it is true, loads would be worked out from part of the logs, so none may be shown. */
  ready: boolean;
}

interface Cached {
  mark: string;
  checkpoint: LiftCheckpoint;
}

const KEY = 'liftCheckpoint';
/** Raise it when the fold's rules or its shape change. */
const VERSION = 3;

export const useLiftCheckpoint = create<CheckpointState>(() => ({ ready: false }));

/** Changes when anything that the checkpoint was folded from does. */
function cacheKeyOf(before: string): string {
  const maxes = useRecordStore
    .getState()
    .records.TrainingMax.filter(({ since = '' }) => since < before)
    .map(({ id, kg, hold = '' }) => `${id.slice(0, 8)}${kg}${hold}`);
  return [VERSION, before, historyRevision('SessionLog', before), ...maxes.sort()].join('|');
}

/**
 * Keeps the fold of the logs that are older than the record set. It reads them only when they
 * change.
 */
export function startLiftCheckpoint(): () => void {
  let wanted: string | undefined;

  async function refresh(): Promise<void> {
    const before = firstLoadedDay();
    const mark = cacheKeyOf(before);
    if (mark === wanted) return;
    wanted = mark;
    const cached = readLocal<Cached>(KEY);
    if (cached?.mark === mark) {
      return useLiftCheckpoint.setState({ checkpoint: cached.checkpoint, ready: true });
    }
    try {
      const span = { from: '0001-01-01', to: plusDays(before, -1) };
      const [logs, PlannedSession] = await Promise.all([
        readHistory('SessionLog', span),
        readHistory('PlannedSession', span),
      ]);
      if (mark !== wanted) return;
      const records = { ...useRecordStore.getState().records, PlannedSession };
      const checkpoint = checkpointOf(records, logs, before);
      useLiftCheckpoint.setState({ checkpoint, ready: true });
      await writeLocal(KEY, { mark, checkpoint } satisfies Cached);
    } catch (error) {
      recordError(error);
      if (mark !== wanted) return;
      // A stale fold is nearer the truth than none, and the next change tries again.
      wanted = undefined;
      useLiftCheckpoint.setState({ checkpoint: cached?.checkpoint, ready: true });
    }
  }

  void refresh();
  const stopListening = stopAll([
    onHistoryChange(() => void refresh()),
    useRecordStore.subscribe(({ records }, previous) => {
      if (records.TrainingMax !== previous.records.TrainingMax) void refresh();
    }),
  ]);
  return () => {
    stopListening();
    wanted = undefined;
    useLiftCheckpoint.setState({ checkpoint: undefined, ready: false });
  };
}
