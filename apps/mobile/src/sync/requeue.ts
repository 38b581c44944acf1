import { RECORD_TYPES } from '@rlt/records';

import { shardsOf } from '@/data/storage/records';
import type { Entry, ShardName } from '@/data/storage/shard';

import type { Replica } from './replica';
import { requeued } from './versions';

const SHARDS_AT_ONCE = 12;

async function requeue(replica: Replica, names: ShardName[], wanted: (entry: Entry) => boolean) {
  for (let at = 0; at < names.length; at += SHARDS_AT_ONCE) {
    const some = names.slice(at, at + SHARDS_AT_ONCE);
    await replica.transact(async () => {
      const writes = (await replica.store.load(some)).flatMap((shard, index) =>
        [...shard.values()].filter(wanted).map((entry) => ({
          shard: some[index]!,
          id: entry.id,
          entry: requeued(entry),
        })),
      );
      if (writes.length > 0) await replica.store.commit(writes);
    });
  }
}

/** Tried once a launch, in case the server has been updated since it refused them. */
export const requeueRejected = (replica: Replica): Promise<void> =>
  requeue(replica, Object.keys(replica.store.manifest.queue), (entry) => !!entry.unsent?.rejected);

/** For a server that was restored from a backup, and may lack what it once acknowledged. */
export function requeueAll(replica: Replica): Promise<void> {
  const names = RECORD_TYPES.flatMap((type) => shardsOf(replica.store.manifest, type));
  return requeue(replica, names, (entry) => !entry.unsent);
}
