import { hashOf, isDailyType, RECORD_TYPES, type CivilDate } from '@rlt/records';
import { create } from 'zustand';

import { CHECKPOINT_TYPES, type LiftCheckpoint } from '@/domain/lifting/checkpoint';
import { foldInputsOf } from '@/domain/lifting/fold';
import { stopAll } from '@/domain/stopAll';
import { recordError } from '@/services/crash';

import { thisDevice } from './device';
import { foldHistory } from './foldHistory';
import {
  backlogSummary,
  historyRevision,
  firstLoadedDay,
  onHistoryChange,
  useRecordStore,
} from './records';
import { readLocal, writeLocal } from './local';
import { SOURCE_HASH } from './sourceHash';

interface CheckpointState {
  checkpoint?: LiftCheckpoint;
  /** Until it is true, loads would be worked out from part of the logs, so none may be shown. */
  ready: boolean;
}

interface Cached {
  sourceHash: string;
  key: string;
  checkpoint: LiftCheckpoint;
}

const STORAGE_KEY = 'liftCheckpoint';
const UNDATED_TYPES = RECORD_TYPES.filter((type) => !isDailyType(type));

export const useLiftCheckpoint = create<CheckpointState>(() => ({ ready: false }));

const useHolds = create(() => ({ count: 0 }));

/** For many saves in a row that move no load, such as an import's: old logs are read once, at the end. */
export async function withCheckpointHeld<Result>(work: () => Promise<Result>): Promise<Result> {
  useHolds.setState(({ count }) => ({ count: count + 1 }));
  try {
    return await work();
  } finally {
    useHolds.setState(({ count }) => ({ count: count - 1 }));
  }
}

/** The stored checkpoint, unless other code folded it. */
function readCached(): Cached | undefined {
  const cached = readLocal<Cached>(STORAGE_KEY);
  return cached?.sourceHash === SOURCE_HASH ? cached : undefined;
}

function hashInputs(before: CivilDate): string {
  const inputs = JSON.stringify(foldInputsOf(useRecordStore.getState().records, before));
  return `${inputs.length}:${hashOf(inputs)}`;
}

/** On a new phone, the checkpoint that another phone folded from the months that are still arriving. */
function handedOver(): LiftCheckpoint | undefined {
  const summary = backlogSummary();
  return summary && JSON.parse(summary.value);
}

/**
 * Keeps a checkpoint of the lifts that are older than the loaded records. Old logs are read again
 * only when they, the fold's other inputs or the app's code change.
 */
export function startLiftCheckpoint(): () => void {
  let wanted: string | undefined;
  // Every save checks the key, so the inputs are hashed only when they can have changed.
  let hashed: { before: CivilDate; hash: string } | undefined;

  function keyFor(before: CivilDate): string {
    const arrivingBefore = backlogSummary()?.before ?? '';
    if (arrivingBefore >= before) return arrivingBefore;
    if (hashed?.before !== before) hashed = { before, hash: hashInputs(before) };
    const revisions = CHECKPOINT_TYPES.map((type) => historyRevision(type, before));
    return [arrivingBefore, before, hashed.hash, ...revisions].join('|');
  }

  const { account } = thisDevice.state;
  if (account) {
    account.summary.source = () => {
      const { key, checkpoint } = readCached() ?? {};
      if (!checkpoint || key !== keyFor(firstLoadedDay())) return undefined;
      return { before: checkpoint.before, value: JSON.stringify(checkpoint) };
    };
  }

  async function refresh(): Promise<void> {
    if (wanted && useHolds.getState().count > 0) return;
    const before = firstLoadedDay();
    const key = keyFor(before);
    if (key === wanted) return;
    wanted = key;
    const cached = readCached();
    if (cached?.key === key) {
      return useLiftCheckpoint.setState({ checkpoint: cached.checkpoint, ready: true });
    }
    async function showFoldedFrom(earlier?: LiftCheckpoint): Promise<LiftCheckpoint | undefined> {
      const checkpoint = await foldHistory(before, earlier, () => key === wanted);
      if (key !== wanted) return undefined;
      useLiftCheckpoint.setState({ checkpoint, ready: true });
      return checkpoint;
    }
    try {
      // If only the month has turned, Today opens from the last checkpoint, and the whole fold follows.
      if (
        cached &&
        cached.checkpoint.before < before &&
        cached.key === keyFor(cached.checkpoint.before)
      )
        await showFoldedFrom(cached.checkpoint);
      const checkpoint = await showFoldedFrom(handedOver());
      if (!checkpoint) return;
      await writeLocal(STORAGE_KEY, { sourceHash: SOURCE_HASH, key, checkpoint } satisfies Cached);
    } catch (error) {
      recordError(error);
      if (key !== wanted) return;
      // Storage could not be read. The last checkpoint beats none, and the next change tries again.
      wanted = undefined;
      useLiftCheckpoint.setState({ checkpoint: cached?.checkpoint, ready: true });
    }
  }

  void refresh();
  const stopListening = stopAll([
    onHistoryChange(() => void refresh()),
    useHolds.subscribe(() => void refresh()),
    useRecordStore.subscribe(({ records }, previous) => {
      if (UNDATED_TYPES.every((type) => records[type] === previous.records[type])) return;
      hashed = undefined;
      void refresh();
    }),
  ]);
  return () => {
    stopListening();
    if (account) account.summary.source = undefined;
    wanted = undefined;
    useLiftCheckpoint.setState({ checkpoint: undefined, ready: false });
  };
}
