import { RECORD_TYPES, type RecordType } from '@rlt/records';

import { touchesSpan, type RecordRef } from '@/data/storage/records';
import {
  shardFor,
  isSameVersion,
  monthOfShard,
  typeOfShard,
  type Shard,
  type ShardName,
} from '@/data/storage/shard';
import { EMPTY_RECORDS, type RecordSet } from '@/domain/records/recordSet';
import type { DateSpan } from '@/domain/time/civil';

import { cacheParsed, parseRecord, type ParsedRecord } from './parsedRecords';

function haveSameRecords(a: readonly ParsedRecord[], b: readonly ParsedRecord[]): boolean {
  if (a.length !== b.length) return false;
  const known = new Set(a);
  return b.every((record) => known.has(record));
}

/** A shard that was read again shows its unchanged records as the same objects. */
function reuseUnchangedRecords(type: RecordType, before: Shard, after: Shard): void {
  for (const entry of after.values()) {
    const old = before.get(entry.id);
    if (old && entry.data && old.data !== entry.data && isSameVersion(old, entry)) {
      cacheParsed(entry.data, parseRecord(type, old));
    }
  }
}

/**
 * The record set: the shards of the open months, plus the saves that are still being written.
 */
export class RecordView {
  records: RecordSet = EMPTY_RECORDS;
  /** The types of which the open months hold a record that only a newer app can read. */
  readonly unreadable = new Set<RecordType>();
  private readonly shards = new Map<ShardName, Shard>();
  private readonly saving = new Set<readonly RecordRef[]>();
  private readonly changed = new Set<RecordType>();

  constructor(readonly spans: DateSpan[]) {}

  covers(name: ShardName): boolean {
    return !monthOfShard(name) || this.spans.some((span) => touchesSpan(name, span));
  }

  setShard(name: ShardName, shard: Shard): void {
    const before = this.shards.get(name);
    if (before === shard) return;
    if (before) reuseUnchangedRecords(typeOfShard(name), before, shard);
    this.shards.set(name, shard);
    this.changed.add(typeOfShard(name));
  }

  setSaving(edits: readonly RecordRef[], saving: boolean): void {
    // No screen may say that training is done before it is stored.
    if (edits.some(({ type }) => type === 'SessionLog')) return;
    if (saving) this.saving.add(edits);
    else this.saving.delete(edits);
    edits.forEach(({ type }) => this.changed.add(type));
  }

  /** Brings `records` up to date. It, and each table, is replaced only if it differs. */
  refresh(): void {
    for (const type of RECORD_TYPES) {
      if (!this.changed.delete(type)) continue;
      const table = this.tableOf(type);
      if (haveSameRecords(this.records[type], table)) continue;
      this.records = { ...this.records, [type]: table };
    }
  }

  private tableOf(type: RecordType): ParsedRecord[] {
    const table = new Map<string, ParsedRecord | undefined>();
    this.unreadable.delete(type);
    for (const [name, shard] of this.shards) {
      if (typeOfShard(name) !== type) continue;
      for (const entry of shard.values()) {
        const shown = parseRecord(type, entry);
        if (entry.data && !shown) this.unreadable.add(type);
        table.set(entry.id, shown);
      }
    }
    for (const edit of [...this.saving].flat()) {
      if (edit.type !== type) continue;
      const home = shardFor(type, edit.data);
      table.set(edit.id, home && this.covers(home) ? parseRecord(type, edit) : undefined);
    }
    return [...table.values()].filter((record) => record !== undefined);
  }
}
