import type { Credentials, PasswordReset, ResetRequestReply } from '@rlt/records';

import { NewerFormatError } from '@/data/storage/manifest';
import {
  wipeKeptAccounts,
  finishWiping,
  readKnownAccounts,
  writeKnownAccounts,
  type Identity,
} from '@/data/storage/knownAccounts';
import { accountApi, type VaultLock } from '@/services/api/accountApi';
import {
  requestResetCode,
  requestTokens,
  revokeTokens,
  storedTokens,
  type SignInKind,
} from '@/services/api/signIns';

import { checkKeptAccounts, mergeLostAccounts } from './keptAccounts';
import { forcedSignOutReason, OpenAccount, type ForcedSignOutReason } from './openAccount';
import type { DevicePorts } from './ports';

/** `signedOut` and `deleted` were asked for here; `accountGone` means deleted on another phone. */
export type SignOutReason =
  'signedOut' | ForcedSignOutReason | 'deleted' | 'storageFailed' | 'newerFormat';

/** The reasons that the welcome screen explains. */
type ExplainedReason = Exclude<SignOutReason, 'signedOut'>;

export const isDeletion = (reason: SignOutReason | undefined): boolean =>
  reason === 'deleted' || reason === 'accountGone';

const normalEmail = ({ email }: Credentials): string => email.trim().toLowerCase();

export interface DeviceState {
  started: boolean;
  account: OpenAccount | undefined;
  /** `email` is that of a sign-in that the server ended. */
  lastSignOut?: { reason: ExplainedReason; email?: string };
}

/**
 * Who is signed in on this device. Sign-in and sign-out run under a lock, shared across browser
 * tabs.
 */
export class Device {
  state: DeviceState = { started: false, account: undefined };
  private readonly listeners = new Set<() => void>();
  private readonly withLock: VaultLock = (work) => this.ports.storage.exclusive('roster', work);

  constructor(private readonly ports: DevicePorts) {}

  /** Calls back after any change to the account, its record set or its sync. */
  subscribe(listener: () => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** Opens whoever the storage says is signed in: at launch, and after another tab has written. */
  async resume(): Promise<void> {
    const { storage, vault, report } = this.ports;
    try {
      await this.withLock(async () => {
        const accounts = await readKnownAccounts(storage);
        const { account, started, lastSignOut } = this.state;
        if (account && account.identity.userId === accounts.signedIn?.userId) {
          return account.replica.catchUp().catch(report);
        }
        if (account) this.show({ account: undefined });
        await finishWiping(storage, accounts).catch(report);
        if (accounts.signedIn) return this.open(accounts.signedIn, accounts.kept, false);
        // The keychain outlives an uninstall on iOS.
        if (!started) await vault.clear().catch(report);
        this.show({ account: undefined, lastSignOut: account ? undefined : lastSignOut });
      });
    } catch (error) {
      report(error);
      const reason = error instanceof NewerFormatError ? 'newerFormat' : 'storageFailed';
      if (!this.state.account) this.show({ account: undefined, lastSignOut: { reason } });
    }
  }

  async signInOrUp(
    kind: SignInKind | 'reset',
    credentials: Credentials | PasswordReset,
  ): Promise<void> {
    const { storage, vault } = this.ports;
    const email = normalEmail(credentials);
    // This comes first, so that a deleted account's records are not merged into the new account.
    const existing = await this.forgetDeleted(email);
    const tokens = await requestTokens(this.ports, kind, credentials);
    const identity = { userId: tokens.userId, email, signInId: tokens.signInId };
    await this.withLock(async () => {
      const { kept, signedIn } = await finishWiping(storage, await readKnownAccounts(storage));
      const others = [...kept, signedIn ?? identity]
        .filter((it) => it.userId !== identity.userId)
        // It has changed its email, so it is not a lost account that this one should take over.
        .map((it) => (existing.includes(it.userId) ? { ...it, email: '' } : it));
      await vault.write(JSON.stringify(tokens));
      await writeKnownAccounts(storage, { signedIn: identity, kept: others, wiping: [] });
      await this.open(identity, others, kind === 'signup');
    });
  }

  /** Wipes the kept accounts that the server says have been deleted. Returns those that it still has. */
  async forgetDeleted(email?: string): Promise<string[]> {
    const { deleted, existing } = await checkKeptAccounts(this.ports, email);
    if (deleted.length > 0)
      await this.withLock(() => wipeKeptAccounts(this.ports.storage, deleted));
    return existing;
  }

  askForResetCode(email: string): Promise<ResetRequestReply> {
    return requestResetCode(this.ports, email);
  }

  async changeEmail(credentials: Credentials): Promise<void> {
    const { storage } = this.ports;
    const { account } = this.state;
    if (!account) return;
    await account.api.changeEmail(credentials);
    account.identity = { ...account.identity, email: normalEmail(credentials) };
    this.notify();
    await this.withLock(async () => {
      if (this.state.account !== account) return;
      const accounts = await readKnownAccounts(storage);
      await writeKnownAccounts(storage, { ...accounts, signedIn: account.identity });
    });
  }

  /** Needs no connection. */
  async signOut(): Promise<void> {
    if (this.state.account) await this.leave(this.state.account);
  }

  /** The device is wiped only once the server has confirmed. */
  async deleteAccount(): Promise<void> {
    const { account } = this.state;
    if (!account) return;
    try {
      await account.api.deleteAccount();
    } catch (error) {
      const reason = forcedSignOutReason(error);
      if (reason === 'unauthorized') await this.leave(account, reason);
      // Already gone means that the reply to an earlier try was lost.
      if (reason !== 'accountGone') throw error;
    }
    await this.leave(account, 'deleted');
  }

  private async open(identity: Identity, kept: Identity[], brandNew: boolean): Promise<void> {
    const { ports } = this;
    const api = accountApi(ports, identity.userId, {
      vault: this.withLock,
      refresh: (work) => ports.storage.exclusive('refresh', work),
    });
    const account: OpenAccount = new OpenAccount(identity, api, ports, {
      onChange: () => this.notify(),
      onForcedSignOut: (reason) => void this.leave(account, reason).catch(ports.report),
    });
    await account.load(brandNew);
    await mergeLostAccounts(ports, account, kept).catch(ports.report);
    this.show({ account });
    void account.loop.now();
  }

  /** The account's records stay on the device only while some of them may exist nowhere else. */
  private leave(account: OpenAccount, reason?: ExplainedReason): Promise<void> {
    const { storage, vault, report } = this.ports;
    const { identity } = account;
    return this.withLock(async () => {
      if (this.state.account !== account) return;
      const accounts = await readKnownAccounts(storage);
      // Another tab has already signed this account out.
      if (accounts.signedIn?.userId !== identity.userId) return this.show({ account: undefined });

      // Closed first, so that no save can slip in between the count and the wipe.
      const email = reason === 'unauthorized' ? identity.email : undefined;
      this.show({ account: undefined, lastSignOut: reason && { reason, email } });
      const counted = await account.replica.catchUp().then(
        () => true,
        () => false,
      );
      const unsent = account.progress.unsent + account.progress.rejected;
      // A server that has forgotten the sign-in may have lost records that it once acknowledged.
      const keep = !isDeletion(reason) && (reason === 'unauthorized' || unsent > 0 || !counted);
      const next = {
        signedIn: null,
        kept: keep ? [...accounts.kept, identity] : accounts.kept,
        wiping: keep ? accounts.wiping : [...accounts.wiping, identity.userId],
      };
      // On a full disk this fails, and the wipe below makes room to write it again.
      await writeKnownAccounts(storage, next).catch(report);

      const tokens = await storedTokens(vault, identity.userId).catch(report);
      await vault.clear().catch(report);
      if (tokens && !reason) revokeTokens(this.ports, tokens).catch(() => {});
      await finishWiping(storage, next);
    });
  }

  private show(state: Omit<DeviceState, 'started'>): void {
    if (this.state.account !== state.account) this.state.account?.loop.stop();
    this.state = { started: true, ...state };
    this.notify();
  }

  private notify(): void {
    for (const listener of this.listeners) {
      try {
        listener();
      } catch (error) {
        // A listener's fault must not pass for a failed save.
        this.ports.report(error);
      }
    }
  }
}
