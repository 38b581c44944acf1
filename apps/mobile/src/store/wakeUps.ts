// What the app does when Android starts it with no screen.
import { stopAll } from '@/domain/stopAll';
import { recordError } from '@/services/crash';
import { wakeUps } from '@/services/wakeUps';

import { resumeAccount, useAccount } from './account';
import { turnDay } from './clock';
import { refreshHealthInBackground, useHealth } from './health';
import { useLiftCheckpoint } from './liftCheckpoint';
import { allPublished } from './publishOnChange';
import { useRecordStore } from './records';
import { readNotificationPermission } from './reminders';
import { holdCompanions, holdLiftCheckpoint, holdRestTimer } from './sharedWork';
import { syncNow } from './sync';
import { receiveMessage } from './watch';

/** Earlier, the night is not over. From noon, no sample counts for the day. */
const MORNING = { fromHour: 5, toHour: 12 };

let isHolding = false;
let opening = Promise.resolve();

const isOpen = (): boolean => useAccount.getState().stage === 'open';

/** Starts what the screens would have started, and leaves it running until the account closes. */
async function openPlan(): Promise<void> {
  turnDay();
  if (useAccount.getState().stage === 'starting') await resumeAccount();
  if (isHolding || !isOpen()) return;
  // Until this is known, the reminders count as off, and would be withdrawn.
  await readNotificationPermission();
  if (!isOpen() || useRecordStore.getState().records.Enrollment.length === 0) return;

  isHolding = true;
  const holds = [holdLiftCheckpoint()];
  await new Promise<void>((resolve) => {
    function startRest(): void {
      stopWaiting();
      holds.push(holdRestTimer(), holdCompanions());
      resolve();
    }
    const stopWaiting = useLiftCheckpoint.subscribe(({ ready }) => ready && startRest());
    const stopWatching = useAccount.subscribe(() => {
      if (isOpen()) return;
      stopAll([stopWatching, stopWaiting, ...holds])();
      isHolding = false;
      resolve();
    });
    if (useLiftCheckpoint.getState().ready) startRest();
  });
}

async function withPlanOpen(work: () => Promise<unknown>): Promise<void> {
  opening = opening.then(openPlan).catch(recordError);
  await opening;
  await work().catch(recordError);
  await allPublished();
}

async function readThisMorning(): Promise<void> {
  const hour = new Date().getHours();
  if (hour < MORNING.fromHour || hour >= MORNING.toHour) return;
  await withPlanOpen(async () => {
    await refreshHealthInBackground();
    await syncNow();
  });
}

/** Called once at launch, before any screen. */
export function answerWakeUps(): void {
  const system = wakeUps;
  if (!system) return;
  system.onWatchMessage((message) => withPlanOpen(() => receiveMessage(message)));
  system.onInterval(readThisMorning);
  useHealth.subscribe(({ access }, before) => {
    if (access !== before.access) system.setIntervalOn(access === 'granted').catch(recordError);
  });
}
