import { RECORD_TYPES, type Summary, type SummaryBody } from '@rlt/records';

import { revisionBefore } from '@/data/storage/manifest';
import { shardsOf } from '@/data/storage/records';
import { monthOfShard, type ShardName } from '@/data/storage/shard';
import type { AccountApi } from '@/services/api/accountApi';
import { failureCauseOf } from '@/services/api/request';

import type { Replica } from './replica';

/** Leaves a summary of the older months on the server, so that a new phone need not wait for them. */
export class SummarySender {
  /** Gives nothing unless the summary is of what is stored at that moment. */
  source: (() => Omit<Summary, 'build'> | undefined) | undefined;
  private sentFor: string | undefined;

  constructor(
    private readonly replica: Replica,
    private readonly api: AccountApi,
    private readonly build: string,
  ) {}

  /** Sends it once a launch, and again after any change that makes the server drop it. */
  async sendIfChanged(): Promise<void> {
    if (!this.due()) return;
    // Asked again under the lock, where no save is half stored.
    const due = await this.replica.transact(async () => this.due());
    if (!due) return;
    try {
      await this.api.sendSummary(due.body);
    } catch (error) {
      // Nothing is lost without it, and an older server has no such route.
      if (failureCauseOf(error) !== 'server') return;
    }
    this.sentFor = due.key;
  }

  private due(): { key: string; body: SummaryBody } | undefined {
    const { manifest } = this.replica.store;
    const { cursor, backlog, deferredChanges, queue } = manifest;
    const summary = cursor && !backlog && deferredChanges.length === 0 && this.source?.();
    if (!summary) return undefined;
    const month = summary.before.slice(0, 7);
    const key = [
      month,
      ...RECORD_TYPES.map((type) => revisionBefore(manifest, type, month)),
    ].join();
    if (key === this.sentFor) return undefined;

    const isSummed = (name: ShardName): boolean => monthOfShard(name) < month;
    // The server must hold exactly what it was worked out from.
    if (Object.keys(queue).some(isSummed)) return undefined;
    const months = RECORD_TYPES.flatMap((type) => shardsOf(manifest, type)).filter(monthOfShard);
    if (!months.some(isSummed)) return undefined;
    return { key, body: { ...summary, build: this.build, cursor } };
  }
}
