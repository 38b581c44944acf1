import { isRecordType, RECORD_TYPES, type Change, type PullReply } from '@rlt/records';

import { unknownTypesAfter } from '@/data/storage/manifest';
import type { AccountApi } from '@/services/api/accountApi';

import { clockCorrection, writesForPulled } from './incoming';
import type { DevicePorts } from './ports';
import type { Replica } from './replica';
import { requeueAll } from './requeue';

interface Page extends PullReply {
  since: string;
  arrivedAt: number;
}

/** A plan is held back until the last page, so that it never shows before its sessions. */
const isDeferred = (change: Change): boolean => change.type === 'Enrollment';

/** Stores a page together with its cursor. False if the cursor is no longer the one it follows. */
async function storePage(replica: Replica, page: Page): Promise<boolean> {
  const { store } = replica;
  const clockOffsetMs = clockCorrection(store.manifest, page.serverTime, page.arrivedAt);
  const { cursor, restored, deferredChanges: deferredBefore } = store.manifest;
  if (cursor !== page.since) return false;
  const nothingNew = page.cursor === cursor && restored && deferredBefore.length === 0;
  if (nothingNew && clockOffsetMs === store.manifest.clockOffsetMs) return true;

  // A type from a newer app stays on the server, and is pulled once the app knows it.
  const known = [...deferredBefore, ...page.changes].filter((change) => isRecordType(change.type));
  const changes = [...new Map(known.map((it) => [`${it.type}/${it.id}`, it])).values()];
  const deferredChanges = page.more ? changes.filter(isDeferred) : [];
  const incoming = changes.filter((change) => !(page.more && isDeferred(change)));
  const stamper = { ...replica.stamper, now: page.arrivedAt + clockOffsetMs };
  const writes = await writesForPulled(replica, incoming, stamper);
  const unknownTypes = unknownTypesAfter(store.manifest, page.changes);
  // Meeting a damaged shard on the way sends the cursor back to the start.
  await store.commit(writes, (manifest) =>
    manifest.cursor === page.since
      ? {
          cursor: page.cursor,
          deferredChanges,
          unknownTypes,
          clockOffsetMs,
          restored: manifest.restored || !page.more,
          ...(page.summary && { backlog: { ...page.summary, cursor: '' } }),
        }
      : {},
  );
  if (!page.more && page.changes.length > 100) store.shardIndex.forget();
  return store.manifest.cursor === page.cursor;
}

/**
 * Earlier pulls passed over the types that the app has only now learnt, so it pulls from the start
 * again. That waits for a pull from the old cursor, which alone can show a restored server.
 */
async function rewindForNewTypes(replica: Replica): Promise<boolean> {
  const { store } = replica;
  if (RECORD_TYPES.every((type) => store.manifest.types.includes(type))) return false;
  await replica.transact(() => store.commit([], () => ({ cursor: '', types: RECORD_TYPES })));
  return true;
}

/** Pulls until the server has no more. The next page is fetched while this one is stored. */
export async function pullChanges(
  replica: Replica,
  api: AccountApi,
  { now, build }: Pick<DevicePorts, 'now' | 'build'>,
  onPage: (records: number) => void,
): Promise<void> {
  function fetchPage(since: string): Promise<Page> {
    const { restored, shards } = replica.store.manifest;
    const isNewPhone = !since && !restored && Object.keys(shards).length === 0;
    const query = isNewPhone ? { since, from: replica.loadedFrom, build } : { since };
    const page = api.pull(query).then((reply) => ({ ...reply, since, arrivedAt: now() }));
    // A page fetched ahead may never be waited for.
    page.catch(() => {});
    return page;
  }

  let next: Promise<Page> | undefined = fetchPage(replica.store.manifest.cursor);
  while (next) {
    const page: Page = await next;
    if (page.restarted) await requeueAll(replica);
    next = page.more ? fetchPage(page.cursor) : undefined;
    if (await replica.transact(() => storePage(replica, page))) onPage(page.changes.length);
    else next = fetchPage(replica.store.manifest.cursor);
    if (!next && (await rewindForNewTypes(replica))) next = fetchPage('');
  }
}
