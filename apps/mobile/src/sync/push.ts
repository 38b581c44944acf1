import {
  CLOCK_AHEAD,
  OVER_QUOTA,
  type Change,
  type PushReply,
  type PushResult,
  type RecordType,
} from '@rlt/records';

import { writesFor } from '@/data/storage/records';
import {
  isSameVersion,
  timeOf,
  typeOfShard,
  type Entry,
  type ShardName,
} from '@/data/storage/shard';
import type { ShardStore } from '@/data/storage/shardStore';
import type { AccountApi } from '@/services/api/accountApi';

import { clockCorrection, entryFromChange } from './incoming';
import type { Replica } from './replica';
import { acknowledged, mergeRemote, restamped, type Stamper } from './versions';

/** Well under the server's limits, and under the 1 MB that proxies allow by default. */
const BATCH = { changes: 1000, length: 500_000 };
/** A version is sent again after a restamp, but a server that keeps refusing must not cause a loop. */
const MAX_STALLED_PUSHES = 4;

interface Outgoing {
  type: RecordType;
  shard: ShardName;
  entry: Entry;
}

const changeOf = ({
  type,
  entry: { id, updatedAt, deviceId, data, lastEditByDevice },
}: Outgoing): Change => ({
  type,
  id,
  updatedAt,
  deviceId,
  deleted: !data,
  data,
  lastEditByDevice,
});

/** Enrollments go last, so that the server never has a plan without its sessions. */
async function nextBatch(store: ShardStore): Promise<Outgoing[]> {
  const shards = Object.keys(store.manifest.queue)
    .filter((name) => store.manifest.queue[name]!.unsent > 0)
    .sort((a, b) => Number(a === 'Enrollment') - Number(b === 'Enrollment'));
  const batch: Outgoing[] = [];
  let length = 0;
  for (const shard of shards) {
    for (const entry of (await store.load([shard]))[0]!.values()) {
      if (!entry.unsent || entry.unsent.rejected) continue;
      batch.push({ type: typeOfShard(shard), shard, entry });
      length += JSON.stringify(entry).length;
      if (batch.length >= BATCH.changes || length >= BATCH.length) return batch;
    }
  }
  return batch;
}

function entryAfterPush(
  { type, entry: sent }: Outgoing,
  entry: Entry,
  result: PushResult,
  stamper: Stamper,
): Entry | undefined {
  const winner = result.current && entryFromChange(result.current);
  // An edit made while the push was out is a new version, and stays in the queue.
  if (!isSameVersion(entry, sent)) return winner && mergeRemote(type, entry, winner, stamper);
  if (result.status === 'applied') return acknowledged(entry);
  if (result.status === 'stale') {
    // The answer had no room for the winner, so the change is sent again.
    if (!winner) return entry;
    // Our own stamp on other data: the version was sent before, and has been edited since.
    if (isSameVersion(winner, entry)) return restamped(entry, stamper, timeOf(winner));
    return mergeRemote(type, entry, winner, stamper) ?? acknowledged(entry);
  }
  if (result.reason?.startsWith(CLOCK_AHEAD)) return restamped(entry, stamper);
  return { ...entry, unsent: { ...entry.unsent!, rejected: result.reason ?? 'No reason given' } };
}

/** Stores the server's answers. Returns how many changes it has finished with. */
async function storePushResults(
  replica: Replica,
  batch: Outgoing[],
  reply: PushReply,
  correction: number,
) {
  const { store } = replica;
  const stamper = { ...replica.stamper, now: Date.parse(reply.serverTime) };
  const results = new Map(reply.results.map((result) => [`${result.type}/${result.id}`, result]));
  const shards = await store.load(batch.map(({ shard }) => shard));
  let finished = 0;
  const writes = batch.flatMap((outgoing, index) => {
    const { type, shard, entry: sent } = outgoing;
    const entry = shards[index]!.get(sent.id);
    const result = results.get(`${type}/${sent.id}`);
    if (!result) return [];
    const next = entry?.unsent && entryAfterPush(outgoing, entry, result, stamper);
    if (!next || !next.unsent || next.unsent.rejected) finished++;
    return next ? writesFor(type, next, { shard, entry }) : [];
  });
  await store.commit(writes, () => ({ clockOffsetMs: correction }));
  return finished;
}

/** Sends the queue until it is empty. `overQuota` if the account had no room for some of it. */
export async function pushQueue(
  replica: Replica,
  api: AccountApi,
  now: () => number,
): Promise<{ sent: boolean; overQuota: boolean }> {
  const outcome = { sent: false, overQuota: false };
  for (let stalled = 0; stalled < MAX_STALLED_PUSHES;) {
    const batch = await replica.transact(() => nextBatch(replica.store));
    if (batch.length === 0) return outcome;
    const reply = await api.push(batch.map(changeOf));
    outcome.sent = true;
    outcome.overQuota ||= reply.results.some(({ reason }) => reason?.startsWith(OVER_QUOTA));
    const correction = clockCorrection(replica.store.manifest, reply.serverTime, now());
    const finished = await replica.transact(() =>
      storePushResults(replica, batch, reply, correction),
    );
    stalled = finished > 0 ? 0 : stalled + 1;
  }
  throw new Error('The server neither takes nor rejects the queued changes');
}
