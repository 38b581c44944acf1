import type { CivilDate } from '@rlt/records';
import { create } from 'zustand';

import { addReadings } from '@/domain/readings/edits';
import { readingsFromSamples, sampleWindow, spanToRead } from '@/domain/readings/samples';
import { distinctRuns, type HealthWorkout } from '@/domain/readings/workouts';
import type { HealthAccess } from '@/domain/recovery/types';
import { stopAll } from '@/domain/stopAll';
import { localTime, plusDays, type DateSpan } from '@/domain/time/civil';
import { t } from '@/i18n';
import { recordError } from '@/services/crash';
import { healthReader } from '@/services/health';
import type { HealthPlatform, HealthReader } from '@/services/health/types';
import { isForeground, onForeground } from '@/services/lifecycle';

import { useAccount } from './account';
import { useClock } from './clock';
import { saveEdits, useRecordStore } from './records';
import { readLocal, writeLocal } from './local';
import { showToast } from './toast';

export interface HealthState {
  /** Stored on this device, for this account. */
  access: HealthAccess;
  platform: HealthPlatform | null;
  /** What the newest read found; null before the first. */
  found: 'hrv' | 'noHrv' | 'nothing' | 'failed' | null;
}

/** Kept from the first prompt on. Until then an account reads nothing, whatever the system allows. */
interface StoredHealthState {
  access: HealthAccess;
  /** The last day on which a read found HRV. Without it, the next read goes all the way back. */
  caughtUpOn?: CivilDate;
}

const STATE_KEY = 'health';

const readStoredState = (): StoredHealthState | undefined =>
  readLocal<StoredHealthState>(STATE_KEY);

async function writeStoredState(memory: StoredHealthState): Promise<void> {
  useHealth.setState({ access: memory.access });
  const before = readStoredState();
  const same = before?.access === memory.access && before.caughtUpOn === memory.caughtUpOn;
  if (!same) await writeLocal(STATE_KEY, memory);
}

const openAccount = ({ stage, userId } = useAccount.getState()): string | null =>
  stage === 'open' ? userId : null;

function startingState(): HealthState {
  const known = openAccount() ? readStoredState()?.access : undefined;
  return {
    access: healthReader ? (known ?? 'notAsked') : 'unavailable',
    platform: healthReader?.platform ?? null,
    found: null,
  };
}

export const useHealth = create<HealthState>(startingState);

// Set as the account opens, so that a refusal holds from the first frame of Today.
useAccount.subscribe((account, before) => {
  if (openAccount(account) !== openAccount(before)) useHealth.setState(startingState());
});

async function accessNow(reader: HealthReader): Promise<HealthAccess> {
  if (!(await reader.isAvailable())) return 'unavailable';
  if (!readStoredState()) return 'notAsked';
  return (await reader.isAllowed()) ? 'granted' : 'denied';
}

async function readStore(reader: HealthReader, stillOpen: () => boolean): Promise<void> {
  const access = await accessNow(reader);
  if (!stillOpen()) return;
  const memory = readStoredState();
  if (!memory) return useHealth.setState({ access });
  if (access !== 'granted') return writeStoredState({ access });
  await writeStoredState({ ...memory, access });

  const { today } = useClock.getState();
  const span = spanToRead(today, reader.reachDays, memory.caughtUpOn);
  const days = readingsFromSamples(await reader.readSamples(sampleWindow(span)), span);
  if (!stillOpen()) return;
  const edits = addReadings(useRecordStore.getState().records.HealthDaily, days, reader.platform);
  const saved = edits.length === 0 || (await saveEdits(edits));
  if (!stillOpen()) return;
  const hasHrv = days.some((day) => day.hrvMs);
  useHealth.setState({ found: hasHrv ? 'hrv' : days.length ? 'noHrv' : 'nothing' });
  if (saved && hasHrv) await writeStoredState({ access, caughtUpOn: today });
}

let reads = Promise.resolve();

/** Checks the permission and reads what is new. A failure is shown and changes no reading. */
export function refreshHealth(): Promise<void> {
  const reader = healthReader;
  const account = openAccount();
  if (!reader || !account) return reads;
  const stillOpen = (): boolean => openAccount() === account;
  reads = reads
    .then(() => readStore(reader, stillOpen))
    .catch((error: unknown) => {
      recordError(error);
      if (stillOpen()) useHealth.setState({ found: 'failed' });
    });
  return reads;
}

/** Reads only where the athlete has let the app do so while it is not in front. */
export async function refreshHealthInBackground(): Promise<void> {
  if (await healthReader?.isAllowedInBackground()) await refreshHealth();
}

function showFailure(error: unknown): void {
  recordError(error);
  showToast({ message: t('recovery.access.couldNotOpen'), failure: true });
}

/** Shows the system's prompt, then reads back as far as the store allows. */
export async function requestHealthAccess(): Promise<void> {
  try {
    if (await healthReader?.isAvailable()) {
      await healthReader?.prompt();
      await writeStoredState({ access: (await healthReader?.isAllowed()) ? 'granted' : 'denied' });
    }
    await refreshHealth();
  } catch (error) {
    showFailure(error);
  }
}

export async function openHealthSettings(): Promise<void> {
  // The athlete may allow more there, and its past days should then arrive too.
  const memory = readStoredState();
  if (memory) await writeStoredState({ access: memory.access });
  await healthReader?.openSettings().catch(showFailure);
}

/** Runs that started within the days, one copy of each. Empty without access; rejects on failure. */
export async function readWorkouts({ from, to }: DateSpan): Promise<HealthWorkout[]> {
  if (!healthReader || (await accessNow(healthReader)) !== 'granted') return [];
  const window = { start: +localTime(from, 0), end: +localTime(plusDays(to, 1), 0) };
  const runs = distinctRuns(await healthReader.readRuns(window));
  return runs.filter(({ start }) => Date.parse(start) >= window.start);
}

export function startHealthReads(): () => void {
  // Behind another app, or on a locked phone, the store refuses.
  const refresh = (): void => void (isForeground() && refreshHealth());
  refresh();
  return stopAll([onForeground(refresh), useClock.subscribe(refresh)]);
}
