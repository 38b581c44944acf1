import { isDailyType, isRecordType, type RecordType } from '@rlt/records';

import type { FieldDiff } from '@/domain/records/diff';

import { isPlainObject, parseStored } from './keyValue';

/** One edit that this device made to a record. */
export interface LocalEdit {
  by: string;
  /** In epoch ms. It rises with each edit, and is never restamped. */
  at: number;
  /** Leads back to the version that the edit was based on. */
  undo: FieldDiff[];
  sent?: true;
  /** The stamp that the server took the edit under, where a clock that was ahead put `at` after it. */
  sentAt?: number;
}

/** The newest version of one record that this device knows. */
export interface Entry {
  id: string;
  updatedAt: string;
  deviceId: string;
  /** Null in a tombstone. */
  data: object | null;
  /** The edition of the schemas that `data` has passed, and has its defaults from. */
  checked?: number;
  /** Set until the server has this version. A restamp must stay after `floor`, in epoch ms. */
  unsent?: { floor: number; rejected?: string };
  /** By device, the `at` of the last edit that this version holds. It travels with the version. */
  lastEditByDevice?: Record<string, number>;
  /** This device's last edits, oldest first. */
  localEdits?: LocalEdit[];
}

/** `User`, or `SessionLog/2027-01`: a type, or one month of a daily type. Also its storage key. */
export type ShardName = string;
export type Shard = ReadonlyMap<string, Entry>;

/** `entry: null` takes the record out of a shard that it has left. */
export interface ShardWrite {
  shard: ShardName;
  id: string;
  entry: Entry | null;
}

const STARTS_WITH_MONTH = /^\d{4}-(0[1-9]|1[0-2])/;
const MONTH_NUMBERS = ['01', '02', '03', '04', '05', '06', '07', '08', '09', '10', '11', '12'];

export const typeOfShard = (name: ShardName): RecordType =>
  (name.includes('/') ? name.slice(0, name.indexOf('/')) : name) as RecordType;

/** `YYYY-MM`, or empty for a type that has no dates. */
export const monthOfShard = (name: ShardName): string =>
  name.includes('/') ? name.slice(name.indexOf('/') + 1) : '';

export const shardsOfYear = (type: RecordType, year: string): ShardName[] =>
  MONTH_NUMBERS.map((month) => `${type}/${year}-${month}`);

export const isShardName = (key: string): boolean =>
  isRecordType(typeOfShard(key)) && /^\w+(\/\d{4}-\d\d)?$/.test(key);

/** Where a record belongs. A daily record's tombstone has no date, and so no shard of its own. */
export function shardFor(type: RecordType, data: object | null): ShardName | undefined {
  if (!isDailyType(type)) return type;
  const month = data && 'date' in data && STARTS_WITH_MONTH.exec(String(data.date));
  return month ? `${type}/${month[0]}` : undefined;
}

const isEntry = (value: unknown): value is Entry =>
  isPlainObject(value) &&
  typeof value.id === 'string' &&
  typeof value.updatedAt === 'string' &&
  typeof value.deviceId === 'string' &&
  typeof value.data === 'object';

/** Undefined for a damaged value. */
export function parseShard(text: string | undefined): Map<string, Entry> | undefined {
  const entries = text === undefined ? [] : parseStored(text);
  if (!Array.isArray(entries) || !entries.every(isEntry)) return undefined;
  return new Map(entries.map((entry) => [entry.id, entry]));
}

export const serializeShard = (shard: Shard): string => JSON.stringify([...shard.values()]);

export const timeOf = (entry: Entry | undefined): number =>
  entry ? Date.parse(entry.updatedAt) : 0;

export const isSameVersion = (
  a: Pick<Entry, 'updatedAt' | 'deviceId'>,
  b: Pick<Entry, 'updatedAt' | 'deviceId'>,
): boolean => a.updatedAt === b.updatedAt && a.deviceId === b.deviceId;
