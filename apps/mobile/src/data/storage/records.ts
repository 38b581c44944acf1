import { isDailyType, type RecordType } from '@rlt/records';

import type { DateSpan } from '@/domain/time/civil';

import { hasShard, yearsOf, type Manifest } from './manifest';
import {
  shardFor,
  monthOfShard,
  shardsOfYear,
  type Entry,
  type ShardName,
  type ShardWrite,
} from './shard';
import type { ShardStore } from './shardStore';

export interface RecordRef {
  type: RecordType;
  id: string;
  data: object | null;
}

export interface LocatedRecord {
  shard: ShardName;
  entry: Entry;
}

/** Finds the stored version of each record, wherever its date last put it. */
export async function locateRecords(
  store: ShardStore,
  refs: readonly RecordRef[],
): Promise<(LocatedRecord | undefined)[]> {
  const lookIn = (shard: ShardName | undefined, id: string): LocatedRecord | undefined => {
    const entry = shard === undefined ? undefined : store.cache.get(shard)?.get(id);
    return entry && { shard: shard!, entry };
  };
  const homes = refs.map(({ type, data }) => shardFor(type, data));
  await store.load(homes.filter((home) => home !== undefined));
  const found = refs.map(({ id }, index) => lookIn(homes[index], id));

  for (const type of new Set(refs.map((ref) => ref.type).filter(isDailyType))) {
    const missed = [...refs.keys()].filter((index) => !found[index] && refs[index]!.type === type);
    if (missed.length === 0) continue;
    const ids = missed.map((index) => refs[index]!.id);
    const candidates = await store.shardIndex.candidates(type, yearsOf(store.manifest, type), ids);
    await store.load(candidates.flat());
    missed.forEach((index, at) => {
      found[index] = candidates[at]!.map((shard) => lookIn(shard, ids[at]!)).find(Boolean);
    });
  }
  return found;
}

/** A tombstone stays where its record was, or else goes in the month of its stamp. */
export function writesFor(
  type: RecordType,
  entry: Entry,
  before: LocatedRecord | undefined,
): ShardWrite[] {
  const { id } = entry;
  const shard =
    shardFor(type, entry.data) ?? before?.shard ?? `${type}/${entry.updatedAt.slice(0, 7)}`;
  const left = before && before.shard !== shard ? [{ shard: before.shard, id, entry: null }] : [];
  return [{ shard, id, entry }, ...left];
}

export const touchesSpan = (name: ShardName, { from, to }: DateSpan): boolean =>
  monthOfShard(name) >= from.slice(0, 7) && monthOfShard(name) <= to.slice(0, 7);

/** The shards that may hold records of a type, oldest first. */
export function shardsOf(manifest: Manifest, type: RecordType, span?: DateSpan): ShardName[] {
  if (!isDailyType(type)) return [type];
  return yearsOf(manifest, type)
    .filter((year) => !span || (year >= span.from.slice(0, 4) && year <= span.to.slice(0, 4)))
    .flatMap((year) => shardsOfYear(type, year))
    .filter((name) => (!span || touchesSpan(name, span)) && hasShard(manifest, name));
}
