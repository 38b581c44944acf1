import { latestFormat } from './manifest';
import { MIGRATIONS } from './migrations';
import { shardsOf, writesFor } from './records';
import { typeOfShard, type Entry, type ShardName } from './shard';
import type { ShardStore } from './shardStore';

/** Stores what `change` makes of each entry in some shards, all of it or none. */
export async function rewriteShards(
  store: ShardStore,
  names: ShardName[],
  change: (entry: Entry, name: ShardName) => Entry,
): Promise<void> {
  const writes = (await store.load(names)).flatMap((entries, index) => {
    const shard = names[index]!;
    return [...entries.values()].flatMap((entry) => {
      const next = change(entry, shard);
      return next === entry ? [] : writesFor(typeOfShard(shard), next, { shard, entry });
    });
  });
  if (writes.length > 0) await store.commit(writes);
}

/** Runs the migrations that a store has not had. One that is cut short is run again. */
export async function upgradeStore(store: ShardStore): Promise<void> {
  while (store.manifest.format < latestFormat()) {
    const { format } = store.manifest;
    const { types, change } = MIGRATIONS[format - 1]!;
    for (const type of types) {
      for (const name of shardsOf(store.manifest, type)) {
        await rewriteShards(store, [name], (entry) => {
          const next = change(entry, type);
          return next === entry ? entry : { ...next, checked: undefined };
        });
      }
    }
    await store.commit([], () => ({ format: format + 1 }));
  }
}
