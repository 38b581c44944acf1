// A new phone opens on the recent months. The older ones, its backlog, follow on a cursor of their own.
import { isDailyType, isRecordType, type PullReply } from '@rlt/records';

import { unknownTypesAfter } from '@/data/storage/manifest';
import type { AccountApi } from '@/services/api/accountApi';

import { writesForPulled } from './incoming';
import type { Replica } from './replica';

/** A tap or a save waits for at most one page of this many records to be stored. */
const PAGE_LIMIT = 250;
/** After these, the round ends, so that today's changes go out and come in meanwhile. */
const PAGES_A_ROUND = 20;

function storePage(replica: Replica, since: string, page: PullReply): Promise<void> {
  const { store } = replica;
  // The undated records came first, and the main cursor keeps them up to date.
  const changes = page.changes.filter(({ type }) => isRecordType(type) && isDailyType(type));
  return replica.transact(async () => {
    const { backlog } = store.manifest;
    // Another tab has stored this page.
    if (backlog?.cursor !== since) return;
    await store.commit(await writesForPulled(replica, changes, replica.stamper), (manifest) => ({
      unknownTypes: unknownTypesAfter(manifest, page.changes),
      backlog: page.more ? { ...backlog, cursor: page.cursor } : undefined,
    }));
    if (!page.more) store.shardIndex.forget();
  });
}

/** Pulls one round's share of the backlog, if there is one. */
export async function pullBacklog(replica: Replica, api: AccountApi): Promise<void> {
  for (let pages = 0; pages < PAGES_A_ROUND; pages++) {
    const since = replica.store.manifest.backlog?.cursor;
    if (since === undefined) return;
    await storePage(replica, since, await api.pull({ since, limit: PAGE_LIMIT }));
  }
}
