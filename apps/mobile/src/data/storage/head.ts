import {
  changeSchema,
  isRecordType,
  RECORD_TYPES,
  SCHEMA_EDITION,
  type RecordType,
} from '@rlt/records';
import { z } from 'zod';

import { parseStored } from './keyValue';
import { MIGRATIONS } from './migrations';
import { monthOfShard, typeOfShard, type Shard, type ShardName } from './shard';

export const latestFormat = (): number => MIGRATIONS.length + 1;

/** Enough for the months in the journal; older marks are folded together. */
const MARKS_KEPT = 24;

/** The one small value that describes an account's store. Writing it is what commits a change. */
const headSchema = z.object({
  format: z.int().min(1),
  deviceId: z.string(),
  revision: z.int(),
  /** How many parts of the redo log still have to be copied into the shards. */
  redoParts: z.int(),
  /** The record types that the app knew when it last pulled. */
  types: z.array(z.string()),
  /** The types that pulls have passed over, since only a newer app knows them. */
  unknownTypes: z.array(z.string()).default([]),
  cursor: z.string(),
  /** True once a pull has reached the end of the account. */
  restored: z.boolean(),
  /** Pulled, but held back until the pull's last page. */
  held: z.array(changeSchema),
  /** The server's clock minus this device's. */
  clockOffsetMs: z.number(),
  /** The shards that exist, by type and year, one bit a month. An undated type has the year ''. */
  shards: z.record(z.string(), z.record(z.string(), z.int())),
  /** The shards that hold changes which the server lacks. */
  queue: z.record(z.string(), z.object({ unsent: z.int(), rejected: z.int() })),
  /** By type: the revision that last changed each month, rising in both month and revision. */
  marks: z.record(z.string(), z.array(z.tuple([z.string(), z.int()]))),
});
export type Head = z.infer<typeof headSchema>;

export class NewerFormatError extends Error {}

export const emptyHead = (deviceId: string): Head => ({
  format: latestFormat(),
  deviceId,
  revision: 0,
  redoParts: 0,
  types: RECORD_TYPES,
  unknownTypes: [],
  cursor: '',
  restored: false,
  held: [],
  clockOffsetMs: 0,
  shards: {},
  queue: {},
  marks: {},
});

/** Undefined for a missing or damaged head. A newer app's store is refused, never rewritten. */
export function parseHead(text: string | undefined): Head | undefined {
  const stored = parseStored(text) as { format?: number } | undefined;
  if (Number(stored?.format) > latestFormat())
    throw new NewerFormatError('A newer app wrote this store');
  const head = headSchema.safeParse(stored).data;
  if (!head) return undefined;
  // Earlier pulls passed over the types that the app has only now learnt.
  const knewAll = RECORD_TYPES.every((type) => head.types.includes(type));
  const unknownTypes = unknownTypesAfter(head, []);
  return { ...head, types: RECORD_TYPES, unknownTypes, cursor: knewAll ? head.cursor : '' };
}

export function unknownTypesAfter(head: Head, pulled: readonly { type: string }[]): string[] {
  const types = new Set([...head.unknownTypes, ...pulled.map(({ type }) => type)]);
  return [...types].filter((type) => !isRecordType(type));
}

function placeOf(name: ShardName): { type: RecordType; year: string; bit: number } {
  const month = monthOfShard(name);
  return { type: typeOfShard(name), year: month.slice(0, 4), bit: 1 << Number(month.slice(5)) };
}

export function hasShard(head: Head, name: ShardName): boolean {
  const { type, year, bit } = placeOf(name);
  return ((head.shards[type]?.[year] ?? 0) & bit) !== 0;
}

export const yearsOf = (head: Head, type: RecordType): string[] =>
  Object.keys(head.shards[type] ?? {}).sort();

function marksAfter(head: Head, name: ShardName): Head['marks'] {
  const [type, month] = [typeOfShard(name), monthOfShard(name)];
  const marks = (head.marks[type] ?? []).filter(([earlier]) => earlier < month);
  marks.push([month, head.revision]);
  if (marks.length > MARKS_KEPT) marks.splice(0, 2, [marks[0]![0], marks[1]![1]]);
  return { ...head.marks, [type]: marks };
}

/** The head, once it describes a shard's new content. */
export function withShard(head: Head, name: ShardName, shard: Shard, edited: boolean): Head {
  const counts = { unsent: 0, rejected: 0 };
  for (const { unsent } of shard.values()) {
    if (unsent) counts[unsent.rejected ? 'rejected' : 'unsent']++;
  }
  const queue = { ...head.queue, [name]: counts };
  if (counts.unsent + counts.rejected === 0) delete queue[name];

  const { type, year, bit } = placeOf(name);
  const years = { ...head.shards[type], [year]: (head.shards[type]?.[year] ?? 0) | bit };
  const shards = { ...head.shards, [type]: years };
  return { ...head, queue, shards, marks: edited ? marksAfter(head, name) : head.marks };
}

/** Changes whenever a record of the type does, in a month before `month`, or how it is read. */
export function markBefore(head: Head, type: RecordType, month: string): string {
  const earlier = (head.marks[type] ?? []).filter(([marked]) => marked < month);
  return `${head.deviceId}:${SCHEMA_EDITION}:${earlier.at(-1)?.[1] ?? 0}`;
}

export function queueTotals(head: Head): Head['queue'][string] {
  return Object.values(head.queue).reduce(
    (sum, { unsent, rejected }) => ({
      unsent: sum.unsent + unsent,
      rejected: sum.rejected + rejected,
    }),
    { unsent: 0, rejected: 0 },
  );
}
