import type { Credentials } from '@rlt/records';
import { create, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';

import { deviceStorage } from '@/data/storage/deviceStorage';
import { NewerFormatError } from '@/data/storage/manifest';
import { EMPTY_RECORDS } from '@/domain/records/recordSet';
import { stopAll } from '@/domain/stopAll';
import { t } from '@/i18n';
import { failureOf, failureCauseOf, type ServerFailure } from '@/services/api/request';
import type { SignInKind } from '@/services/api/signIns';
import { recordError, setCrashUser } from '@/services/crash';
import { onForeground } from '@/services/lifecycle';
import { onConnection } from '@/services/network';
import type { DeviceState, SignOutReason } from '@/sync/device';

import { thisDevice } from './device';
import { useRecordStore } from './records';
import { NOTHING_TO_SYNC, syncNow, useConnection, useSyncState } from './sync';
import { hideToast, showToast } from './toast';

export type { SignInKind };
export type SignInProblem = ServerFailure | 'storageFailed' | 'newerFormat';

export interface AccountState {
  /**
   * `open` once the account's records are in the record set; `outdated` if only a newer app can
   * open it.
   */
  stage: 'starting' | 'signedOut' | 'restoring' | 'outdated' | 'open';
  userId: string | null;
  email: string | null;
  lastSignOut?: DeviceState['lastSignOut'];
}

export const useAccount = create<AccountState>(() => ({
  stage: 'starting',
  userId: null,
  email: null,
}));

export interface SignOutEvent {
  userId: string;
  reason: SignOutReason;
}

const signOutListeners = new Set<(event: SignOutEvent) => void>();

/** Calls back on sign-out, forced or not, and on deletion: the time to clear what was shown. */
export function onSignOut(listener: (event: SignOutEvent) => void): () => void {
  signOutListeners.add(listener);
  return () => signOutListeners.delete(listener);
}

function setIfChanged<State>(store: StoreApi<State>, state: State): void {
  if (!shallow(store.getState(), state)) store.setState(state, true);
}

/** Without one of these the app would show the wrong plan, or offer to make a new one. */
const MUST_BE_READ = ['User', 'Enrollment', 'Race'] as const;

function stageOf(account: DeviceState['account']): AccountState['stage'] {
  if (!account) return 'signedOut';
  const { unreadable } = account.replica;
  if (MUST_BE_READ.some((type) => unreadable.has(type))) return 'outdated';
  return account.isUsable ? 'open' : 'restoring';
}

function showDeviceState(): void {
  const { started, account, lastSignOut } = thisDevice.state;
  if (!started) return;
  const before = useAccount.getState().userId;
  const { userId = null, email = null } = account?.identity ?? {};
  const stage = stageOf(account);

  // The record set is full before the screens that read it open, and until they have closed.
  if (stage !== 'open') setIfChanged(useAccount, { stage, userId, email, lastSignOut });
  setIfChanged(useSyncState, account?.progress ?? NOTHING_TO_SYNC);
  setIfChanged(useRecordStore, { records: account?.replica.records ?? EMPTY_RECORDS });
  if (stage === 'open') setIfChanged(useAccount, { stage, userId, email, lastSignOut });

  if (before === userId) return;
  setCrashUser(userId);
  if (!before) return;
  hideToast();
  const reason = lastSignOut?.reason ?? 'signedOut';
  signOutListeners.forEach((listener) => listener({ userId: before, reason }));
}

thisDevice.subscribe(showDeviceState);

/** Opens the account that is signed in on this device, without waiting for the network. */
export const resumeAccount = (): Promise<void> => thisDevice.resume();

/** Another tab writes several times for one save; one reload covers them all. */
function followOtherTabs(): (() => void) | undefined {
  let looks = 0;
  return deviceStorage.onOtherTabWrite?.(() => {
    if (looks >= 2) return;
    looks++;
    void resumeAccount().finally(() => looks--);
  });
}

function catchUpWithServer(): void {
  void syncNow();
  // Offline it fails, and is tried again on reconnecting.
  thisDevice.forgetDeleted().catch(() => {});
}

export function startAccount(): () => void {
  void resumeAccount();
  return stopAll([
    followOtherTabs(),
    onForeground(catchUpWithServer),
    onConnection((online) => {
      useConnection.setState({ online });
      catchUpWithServer();
    }),
  ]);
}

export function problemOf(error: unknown): SignInProblem {
  if (error instanceof NewerFormatError) return 'newerFormat';
  const failure = failureOf(error);
  if (!failure || failure === 'server') recordError(error);
  return failure ?? 'storageFailed';
}

/** Signs in or up. Returns what went wrong, if anything did. */
export const signInOrUp = (
  kind: SignInKind,
  credentials: Credentials,
): Promise<SignInProblem | undefined> =>
  thisDevice.signInOrUp(kind, credentials).then(() => undefined, problemOf);

/** Works offline. Unsent changes stay on the device, for that account's next sign-in. */
export const signOut = (): Promise<void> => thisDevice.signOut().catch(recordError);

/** Needs a connection. On a failure it shows why and returns false. */
export async function deleteAccount(): Promise<boolean> {
  try {
    await thisDevice.deleteAccount();
    return true;
  } catch (error) {
    recordError(error);
    const failure = failureOf(error);
    // The server has deleted it; the wipe that failed here is finished at the next start.
    if (!failure && !thisDevice.state.account) return true;
    const reason = failure === 'unauthorized' ? 'signIn' : failureCauseOf(error);
    showToast({ message: t(`account.notDeleted.${reason}`), failure: true });
    return false;
  }
}
