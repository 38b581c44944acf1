import { stopAll } from '@/domain/stopAll';
import { recordError } from '@/services/crash';
import { push } from '@/services/push';
import { isDeletion } from '@/sync/device';

import { onSignOut, useAccount } from './account';
import { startPermissionChecks } from './reminders';
import { startMorningReminders } from './morningReminders';
import { clearWatch, startWatchUpdates, listenToWatch } from './watch';
import { answerWidgetRequests, clearWidgets, startWidgetUpdates } from './widgets';

function clearAll(deletedAccount?: string): void {
  void push.cancelAll();
  clearWidgets().catch(recordError);
  clearWatch(deletedAccount);
}

/** Called once at launch: the watch and the widgets can call on the app while it shows no screen. */
export function startCompanions(): () => void {
  answerWidgetRequests();
  return stopAll([
    listenToWatch(),
    onSignOut(({ userId, reason }) => clearAll(isDeletion(reason) ? userId : undefined)),
    // A first launch, or the one after a sign-out that a kill cut short.
    useAccount.subscribe(({ stage }, before) => {
      if (stage === 'signedOut' && before.stage === 'starting') clearAll();
    }),
  ]);
}

/** Keeps the watch, the widgets and the reminders in step with the plan. */
export function startUpdatingCompanions(): () => void {
  return stopAll([
    startPermissionChecks(),
    startMorningReminders(),
    startWatchUpdates(),
    startWidgetUpdates(),
  ]);
}
