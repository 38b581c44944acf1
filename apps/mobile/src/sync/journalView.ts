import { RECORD_TYPES, type RecordType } from '@rlt/records';

import { touchesSpan, type RecordRef } from '@/data/storage/records';
import {
  homeShard,
  isSameVersion,
  monthOfShard,
  typeOfShard,
  type Shard,
  type ShardName,
} from '@/data/storage/shard';
import { EMPTY_JOURNAL, type Journal } from '@/domain/journal/journal';
import type { DateSpan } from '@/domain/time/civil';

import { showAs, shownRecord, type Shown } from './readable';

function holdsTheSame(a: readonly Shown[], b: readonly Shown[]): boolean {
  if (a.length !== b.length) return false;
  const known = new Set(a);
  return b.every((record) => known.has(record));
}

/** A shard that was read again shows its unchanged records as the same objects. */
function keepIdentities(type: RecordType, before: Shard, after: Shard): void {
  for (const entry of after.values()) {
    const old = before.get(entry.id);
    if (old && entry.data && old.data !== entry.data && isSameVersion(old, entry)) {
      showAs(entry.data, shownRecord(type, old));
    }
  }
}

/** The journal: the shards of the open months, with the saves that are on their way laid over. */
export class JournalView {
  journal: Journal = EMPTY_JOURNAL;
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
    if (before) keepIdentities(typeOfShard(name), before, shard);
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

  /** Brings `journal` up to date. It, and each table, is replaced only if it differs. */
  refresh(): void {
    for (const type of RECORD_TYPES) {
      if (!this.changed.delete(type)) continue;
      const table = this.tableOf(type);
      if (holdsTheSame(this.journal[type], table)) continue;
      this.journal = { ...this.journal, [type]: table };
    }
  }

  private tableOf(type: RecordType): Shown[] {
    const table = new Map<string, Shown | undefined>();
    this.unreadable.delete(type);
    for (const [name, shard] of this.shards) {
      if (typeOfShard(name) !== type) continue;
      for (const entry of shard.values()) {
        const shown = shownRecord(type, entry);
        if (entry.data && !shown) this.unreadable.add(type);
        table.set(entry.id, shown);
      }
    }
    for (const edit of [...this.saving].flat()) {
      if (edit.type !== type) continue;
      const home = homeShard(type, edit.data);
      table.set(edit.id, home && this.covers(home) ? shownRecord(type, edit) : undefined);
    }
    return [...table.values()].filter((record) => record !== undefined);
  }
}
