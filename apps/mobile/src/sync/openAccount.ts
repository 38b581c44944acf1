import { SCHEMA_EDITION, type CivilDate } from '@rlt/records';

import { queueTotals } from '@/data/storage/manifest';
import { accountFolder } from '@/data/storage/keyValue';
import { LocalValues } from '@/data/storage/localValues';
import type { Identity } from '@/data/storage/knownAccounts';
import { typeOfShard } from '@/data/storage/shard';
import { ShardStore } from '@/data/storage/shardStore';
import { rewriteShards } from '@/data/storage/upgrade';
import type { Edit } from '@/domain/records/recordSet';
import { civilDateOf, firstOfMonth, plusMonths } from '@/domain/time/civil';
import type { AccountApi } from '@/services/api/accountApi';
import { DroppedError, failureOf, failureCauseOf, type FailureCause } from '@/services/api/request';

import { pullBacklog } from './backlog';
import { SyncLoop } from './loop';
import type { DevicePorts } from './ports';
import { pullChanges } from './pull';
import { pushQueue } from './push';
import { markedAsChecked } from './parsedRecords';
import { Replica } from './replica';
import { requeueRejected } from './requeue';
import { SummarySender } from './summarySender';

export interface SyncProgress {
  /** `waiting` after a failure, until a later try succeeds. */
  state: 'synced' | 'syncing' | 'waiting';
  /** Why it is waiting. */
  failureCause: FailureCause | undefined;
  unsent: number;
  /** Refused by the server, and kept on this device. */
  rejected: number;
  /** Some were refused because the account has used up its space on the server. */
  isFull: boolean;
  /** Null until the first sync since the app started. */
  lastSyncedAt: string | null;
  /** Records pulled since the app started. */
  pulled: number;
  /** On a new phone, until the older months have arrived. */
  hasBacklog: boolean;
  /** The kinds of record of which the account has some that only a newer app can read. */
  unreadable: readonly string[];
  /** The server's clock minus this device's, at the last sync. */
  clockOffsetMs: number;
}

export type ForcedSignOutReason = 'unauthorized' | 'accountGone';

interface Listeners {
  onChange(): void;
  onForcedSignOut(reason: ForcedSignOutReason): void;
}

export function forcedSignOutReason(error: unknown): ForcedSignOutReason | undefined {
  const failure = failureOf(error);
  return failure === 'unauthorized' || failure === 'accountGone' ? failure : undefined;
}

export const firstLoadedDayOn = (today: CivilDate): CivilDate =>
  plusMonths(firstOfMonth(today), -3);

/** One signed-in account on this device, kept in step with the server. */
export class OpenAccount {
  readonly replica: Replica;
  readonly local: LocalValues;
  readonly loop: SyncLoop;
  readonly summary: SummarySender;
  private lastFailure: string | undefined;
  private failureCause: FailureCause | undefined;
  private unreadable: readonly string[] = [];
  private lastSyncedAt: string | null = null;
  private pulled = 0;
  private isFull = false;
  private retriesRejected = true;

  constructor(
    public identity: Identity,
    readonly api: AccountApi,
    private readonly ports: DevicePorts,
    private readonly listeners: Listeners,
  ) {
    const folder = accountFolder(ports.storage, identity.userId);
    const store = new ShardStore(folder, ports);
    const loadedFrom = firstLoadedDayOn(civilDateOf(new Date(ports.now())));
    this.replica = new Replica(store, ports, loadedFrom, listeners.onChange);
    this.local = new LocalValues(folder, store);
    this.loop = new SyncLoop(
      ports,
      () => this.round(),
      () => !!store.manifest.backlog,
    );
    this.summary = new SummarySender(this.replica, api, ports.build);
  }

  /** The app has what it needs to open. After an update, the backlog's summary may be of no use. */
  get isUsable(): boolean {
    const { restored, backlog } = this.replica.store.manifest;
    const { build, canReadSummary } = this.ports;
    return restored && (!backlog || backlog.build === build || canReadSummary(backlog.value));
  }

  get progress(): SyncProgress {
    const { failureCause, lastSyncedAt, pulled } = this;
    const { manifest } = this.replica.store;
    const queue = queueTotals(manifest);
    const hasBacklog = !!manifest.backlog;
    const busy = queue.unsent > 0 || !lastSyncedAt || hasBacklog;
    const state = failureCause ? 'waiting' : busy ? 'syncing' : 'synced';
    const kinds = [...this.replica.unreadable, ...manifest.unknownTypes].sort();
    // Kept while it is the same, so that nothing is drawn again for it.
    if (kinds.join() !== this.unreadable.join()) this.unreadable = kinds;
    const { unreadable } = this;
    const { clockOffsetMs } = manifest;
    const isFull = this.isFull && queue.rejected > 0;
    return {
      state,
      failureCause,
      ...queue,
      isFull,
      lastSyncedAt,
      pulled,
      hasBacklog,
      unreadable,
      clockOffsetMs,
    };
  }

  /** A brand-new account has nothing to restore. */
  async load(brandNew: boolean): Promise<void> {
    await this.replica.transact(async () => {
      await this.local.load();
      await this.markOpenMonths().catch(this.ports.report);
      if (brandNew) await this.replica.store.commit([], () => ({ restored: true }));
    });
  }

  async save(edits: readonly Edit[], derived?: boolean): Promise<Edit[]> {
    const undo = await this.replica.save(edits, derived);
    this.loop.afterSave();
    return undo;
  }

  /** Syncs without waiting for a request that may be stuck. */
  syncAfresh(): Promise<boolean> {
    this.api.dropSyncRequests();
    this.loop.noteActivity();
    this.retriesRejected ||= this.isFull;
    return this.loop.now();
  }

  /** After an update has changed the schemas, only its first start checks the records again. */
  private markOpenMonths(): Promise<void> {
    const { store } = this.replica;
    return rewriteShards(store, [...store.cache.keys()], (entry, name) =>
      entry.checked === SCHEMA_EDITION || entry.unsent
        ? entry
        : markedAsChecked(typeOfShard(name), entry),
    );
  }

  private pull(): Promise<void> {
    return pullChanges(this.replica, this.api, this.ports, (records) => {
      this.pulled += records;
      if (records > 0) this.loop.noteActivity();
      this.listeners.onChange();
    });
  }

  private async round(): Promise<boolean> {
    const { replica, api, ports } = this;
    // The round that opens a new phone leaves the backlog until its first screen is drawn.
    const { backlog } = replica.store.manifest;
    try {
      if (this.retriesRejected && this.progress.rejected > 0) await requeueRejected(replica);
      this.retriesRejected = false;
      // Pull first, so that our changes are merged with the other phones' before they are sent.
      await this.pull();
      const { sent, overQuota } = await pushQueue(replica, api, ports.now);
      this.isFull ||= overQuota;
      // The cursor must cover what was pushed, or a server that loses it could not tell.
      if (sent) await this.pull();
      if (backlog) await pullBacklog(replica, api);
      await this.summary.sendIfChanged();
      this.lastFailure = this.failureCause = undefined;
      this.lastSyncedAt = new Date(ports.now()).toISOString();
    } catch (error) {
      if (this.loop.stopped) return false;
      if (error instanceof DroppedError) return this.round();
      // A long outage is reported once, not at every retry.
      const failure = failureOf(error) ?? String(error);
      if (failure !== this.lastFailure) ports.report(error);
      this.lastFailure = failure;
      this.failureCause = failureCauseOf(error);
      const reason = forcedSignOutReason(error);
      if (reason) this.listeners.onForcedSignOut(reason);
    }
    this.listeners.onChange();
    return !this.lastFailure;
  }
}
