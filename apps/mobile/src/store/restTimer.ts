import { create } from 'zustand';

import { allowedRestSec } from '@/domain/logging/rest';
import { recordError } from '@/services/crash';
import { isForeground, onForeground } from '@/services/lifecycle';
import { soundRestOver } from '@/services/workout';

import { readLocal, writeLocal } from './local';
import { scheduleRestAlert } from './reminders';

export interface RestState {
  /** In ms. The clock decides when a rest ends, since timers stop in the background. */
  endsAt: number | null;
  totalSec: number;
  /** The last rest ran to its end, and no set has been done since. */
  over: boolean;
}

const KEY = 'rest';
const IDLE: RestState = { endsAt: null, totalSec: 0, over: false };
/** A timer that fires later than this was asleep, and the notification has done its job. */
const ON_TIME_MS = 2000;

export const useRestTimer = create<RestState>(() => IDLE);

let timer: ReturnType<typeof setTimeout> | undefined;

function finishRest(): void {
  useRestTimer.setState({ ...IDLE, over: true });
  void writeLocal(KEY, undefined);
  // Android may deliver it minutes late, in the middle of the next set.
  if (isForeground()) scheduleRestAlert(null).catch(recordError);
}

function scheduleRestEnd(): void {
  clearTimeout(timer);
  const { endsAt } = useRestTimer.getState();
  if (endsAt === null) return;
  if (endsAt <= Date.now()) return finishRest();
  timer = setTimeout(() => {
    if (isForeground() || Date.now() - endsAt < ON_TIME_MS) soundRestOver().catch(recordError);
    finishRest();
  }, endsAt - Date.now());
}

/** Makes the rest outlast the app: it is stored, and the system is given its alert. */
function persistRest(): Promise<void> {
  const rest = useRestTimer.getState();
  void writeLocal(KEY, rest.endsAt === null ? undefined : rest);
  return scheduleRestAlert(rest.endsAt);
}

function setRest(rest: RestState): void {
  useRestTimer.setState(rest);
  persistRest().catch(recordError);
  scheduleRestEnd();
}

export function skipRest(): void {
  if (useRestTimer.getState().endsAt === null) useRestTimer.setState(IDLE);
  else setRest(IDLE);
}

/** A late tap must not end a rest that began after it. */
export function endRestBegunBy(at: number): void {
  const { endsAt, totalSec } = useRestTimer.getState();
  if (endsAt !== null && endsAt - totalSec * 1000 <= at) skipRest();
}

/** A rest that would be over already, after a set that reached the phone late, starts nothing. */
export function startRest(totalSec: number, from: number): void {
  const endsAt = Math.min(from, Date.now()) + totalSec * 1000;
  if (endsAt > Date.now()) setRest({ endsAt, totalSec, over: false });
}

/** Gives the rest that is under way another length. */
export function setRestLength(seconds: number): void {
  const { endsAt, totalSec } = useRestTimer.getState();
  if (endsAt === null) return;
  const length = allowedRestSec(seconds);
  const moved = endsAt + (length - totalSec) * 1000;
  setRest(moved > Date.now() ? { endsAt: moved, totalSec: length, over: false } : IDLE);
}

/** Picks up a rest that a restart or the background interrupted. */
export function resumeRestTimer(): () => void {
  const saved = readLocal<RestState>(KEY);
  useRestTimer.setState(saved?.endsAt && saved.endsAt > Date.now() ? saved : IDLE);
  scheduleRestEnd();
  const stopListening = onForeground(scheduleRestEnd);
  return () => {
    stopListening();
    clearTimeout(timer);
    useRestTimer.setState(IDLE);
  };
}
