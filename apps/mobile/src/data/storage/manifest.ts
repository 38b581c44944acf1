import {
  changeSchema,
  isRecordType,
  RECORD_TYPES,
  SCHEMA_EDITION,
  summarySchema,
  type RecordType,
} from '@rlt/records';
import { z } from 'zod';

import { parseStored } from './keyValue';
import { MIGRATIONS } from './migrations';
import { monthOfShard, typeOfShard, type Shard, type ShardName } from './shard';

export const latestFormat = (): number => MIGRATIONS.length + 1;

/** Enough for the months in the record set; older month revisions are merged. */
const MONTH_REVISIONS_KEPT = 24;

/** The one small value that describes an account's store. Writing it is what commits a change. */
const manifestSchema = z.object({
  format: z.int().min(1),
  deviceId: z.string(),
  revision: z.int(),
  /** How many parts of the redo log still have to be copied into the shards. */
  redoParts: z.int(),
  /** The shards that the redo log creates. Any other that is missing has been lost. */
  redoCreates: z.array(z.string()).optional(),
  /** The record types that the app knew when it last pulled. */
  types: z.array(z.string()),
  /** The types that pulls have passed over, since only a newer app knows them. */
  unknownTypes: z.array(z.string()).default([]),
  cursor: z.string(),
  /** True once a pull has reached the end of the account, perhaps leaving a backlog. */
  restored: z.boolean(),
  /** While the months before `before` are still arriving: their summary, and how far they have got. */
  backlog: summarySchema.extend({ cursor: z.string() }).optional(),
  /** Pulled, but held back until the pull's last page. */
  deferredChanges: z.array(changeSchema),
  /** The server's clock minus this device's. */
  clockOffsetMs: z.number(),
  /** The shards that exist, by type and year, one bit a month. An undated type has the year ''. */
  shards: z.record(z.string(), z.record(z.string(), z.int())),
  /** The shards that hold changes which the server lacks. */
  queue: z.record(z.string(), z.object({ unsent: z.int(), rejected: z.int() })),
  /** By type: the revision that last changed each month, rising in both month and revision. */
  monthRevisions: z.record(z.string(), z.array(z.tuple([z.string(), z.int()]))),
});
export type Manifest = z.infer<typeof manifestSchema>;

export class NewerFormatError extends Error {}

export const emptyManifest = (deviceId: string): Manifest => ({
  format: latestFormat(),
  deviceId,
  revision: 0,
  redoParts: 0,
  types: RECORD_TYPES,
  unknownTypes: [],
  cursor: '',
  restored: false,
  deferredChanges: [],
  clockOffsetMs: 0,
  shards: {},
  queue: {},
  monthRevisions: {},
});

/** Two fields keep the names that format 1 stores them under. */
export const serializeManifest = ({ monthRevisions, deferredChanges, ...rest }: Manifest): string =>
  JSON.stringify({ ...rest, marks: monthRevisions, held: deferredChanges });

/** Undefined for a missing or damaged manifest. A newer app's store is refused, never rewritten. */
export function parseManifest(text: string | undefined): Manifest | undefined {
  const stored = parseStored(text) as Record<string, unknown> | undefined;
  if (Number(stored?.format) > latestFormat())
    throw new NewerFormatError('A newer app wrote this store');
  const manifest = manifestSchema.safeParse({
    ...stored,
    monthRevisions: stored?.marks,
    deferredChanges: stored?.held,
  }).data;
  if (!manifest) return undefined;
  return { ...manifest, unknownTypes: unknownTypesAfter(manifest, []) };
}

export function unknownTypesAfter(
  manifest: Manifest,
  pulled: readonly { type: string }[],
): string[] {
  const types = new Set([...manifest.unknownTypes, ...pulled.map(({ type }) => type)]);
  return [...types].filter((type) => !isRecordType(type));
}

function placeOf(name: ShardName): { type: RecordType; year: string; bit: number } {
  const month = monthOfShard(name);
  return { type: typeOfShard(name), year: month.slice(0, 4), bit: 1 << Number(month.slice(5)) };
}

export function hasShard(manifest: Manifest, name: ShardName): boolean {
  const { type, year, bit } = placeOf(name);
  return ((manifest.shards[type]?.[year] ?? 0) & bit) !== 0;
}

/** Such a month may lack any of its records, so it is neither shown nor written to. */
export function isArriving({ backlog }: Manifest, name: ShardName): boolean {
  const month = backlog && monthOfShard(name);
  return !!month && `${month}-01` < backlog.before;
}

/** Until the redo log is applied, a shard can be listed and not there. Format 1 may not say which. */
export const isWritten = (manifest: Manifest, name: ShardName): boolean =>
  hasShard(manifest, name) &&
  (manifest.redoParts === 0 || manifest.redoCreates?.includes(name) === false);

export const yearsOf = (manifest: Manifest, type: RecordType): string[] =>
  Object.keys(manifest.shards[type] ?? {}).sort();

function monthRevisionsAfter(manifest: Manifest, name: ShardName): Manifest['monthRevisions'] {
  const [type, month] = [typeOfShard(name), monthOfShard(name)];
  const revisions = (manifest.monthRevisions[type] ?? []).filter(([earlier]) => earlier < month);
  revisions.push([month, manifest.revision]);
  if (revisions.length > MONTH_REVISIONS_KEPT)
    revisions.splice(0, 2, [revisions[0]![0], revisions[1]![1]]);
  return { ...manifest.monthRevisions, [type]: revisions };
}

/** The manifest, updated for a shard's new content. */
export function withShard(
  manifest: Manifest,
  name: ShardName,
  shard: Shard,
  edited: boolean,
): Manifest {
  const counts = { unsent: 0, rejected: 0 };
  for (const { unsent } of shard.values()) {
    if (unsent) counts[unsent.rejected ? 'rejected' : 'unsent']++;
  }
  const queue = { ...manifest.queue, [name]: counts };
  if (counts.unsent + counts.rejected === 0) delete queue[name];

  const { type, year, bit } = placeOf(name);
  const years = { ...manifest.shards[type], [year]: (manifest.shards[type]?.[year] ?? 0) | bit };
  const shards = { ...manifest.shards, [type]: years };
  return {
    ...manifest,
    queue,
    shards,
    monthRevisions: edited ? monthRevisionsAfter(manifest, name) : manifest.monthRevisions,
  };
}

/** Changes whenever a record of the type does, in a month before `month`, or how it is read. */
export function revisionBefore(manifest: Manifest, type: RecordType, month: string): string {
  const earlier = (manifest.monthRevisions[type] ?? []).filter(([changed]) => changed < month);
  return `${manifest.deviceId}:${SCHEMA_EDITION}:${earlier.at(-1)?.[1] ?? 0}`;
}

export function queueTotals(manifest: Manifest): Manifest['queue'][string] {
  return Object.values(manifest.queue).reduce(
    (sum, { unsent, rejected }) => ({
      unsent: sum.unsent + unsent,
      rejected: sum.rejected + rejected,
    }),
    { unsent: 0, rejected: 0 },
  );
}
