import { RECORD_TYPES, SCHEMA_EDITION, uuid, type CivilDate, type RecordType } from '@rlt/records';

import { locate, shardsOf, writesFor, type RecordRef } from '@/data/storage/records';
import { homeShard, type Entry, type ShardWrite } from '@/data/storage/shard';
import type { ShardStore } from '@/data/storage/shardStore';
import type { Edit, Journal } from '@/domain/journal/journal';
import { isWithin, type DateSpan } from '@/domain/time/civil';

import { JournalView } from './journalView';
import type { DevicePorts } from './ports';
import {
  checkedData,
  InvalidEditError,
  isUnreadable,
  markedAsChecked,
  NewerRecordError,
  shownRecord,
  withNewerFields,
  type Shown,
} from './readable';
import { nextVersion, type Stamper } from './versions';

const END_OF_TIME = '9999-12-31';

const keyOf = ({ type, id }: Pick<RecordRef, 'type' | 'id'>): string => `${type}/${id}`;

/** Checks each edit, and keeps the last one of each record. */
function checkedEdits(edits: readonly Edit[]): RecordRef[] {
  const last = new Map<string, RecordRef>();
  for (const { type, id, data } of edits) {
    if (!uuid.safeParse(id).success) throw new InvalidEditError(`${type}.id: not a UUID`);
    last.set(keyOf({ type, id }), { type, id, data: data && checkedData(type, id, data) });
  }
  return [...last.values()];
}

function recordsByKey(journal: Journal, edits: RecordRef[]): Map<string, Shown> {
  const types = [...new Set(edits.map((edit) => edit.type))];
  return new Map(
    types.flatMap((type) => journal[type].map((shown) => [keyOf({ type, id: shown.id }), shown])),
  );
}

/** This device's copy of one account: its store, and the journal that shows the recent part. */
export class Replica {
  private readonly view: JournalView;

  constructor(
    readonly store: ShardStore,
    private readonly clock: Pick<DevicePorts, 'now'>,
    journalFrom: CivilDate,
    private readonly onChange: () => void,
  ) {
    this.view = new JournalView([{ from: journalFrom, to: END_OF_TIME }]);
  }

  get journal(): Journal {
    return this.view.journal;
  }

  get unreadable(): ReadonlySet<RecordType> {
    return this.view.unreadable;
  }

  get stamper(): Stamper {
    const { deviceId, clockOffsetMs } = this.store.head;
    return { deviceId, now: this.clock.now() + clockOffsetMs };
  }

  /** Runs `work` alone on the store, then shows what it, or another tab, has changed. */
  transact<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.store.transact(async () => {
      await this.showOpenMonths();
      const result = await work();
      // What is saved stays saved even if it cannot be read back just now.
      await this.showOpenMonths().catch(() => {});
      this.publish();
      return result;
    });
  }

  catchUp(): Promise<void> {
    return this.transact(async () => {});
  }

  /** Stores all the edits or none, and gives those that undo them. All but logs show at once. */
  async save(edits: readonly Edit[], derived = false): Promise<Edit[]> {
    const checked = checkedEdits(edits);
    const basis = derived ? recordsByKey(this.journal, checked) : undefined;
    this.view.setSaving(checked, true);
    // Queued before anyone is told, so that a listener's own save goes after this one.
    const saved = this.transact(() => this.write(checked, basis));
    this.publish();
    try {
      return await saved;
    } finally {
      this.view.setSaving(checked, false);
      this.publish();
    }
  }

  async openSpan(span: DateSpan): Promise<void> {
    const { spans } = this.view;
    const covered = spans.some((open) => isWithin(span.from, open) && isWithin(span.to, open));
    if (!covered) spans.push(span);
    await this.catchUp();
  }

  history<Type extends RecordType>(type: Type, span?: DateSpan): Promise<Journal[Type]> {
    return this.transact(async () => {
      const shards = await this.store.load(shardsOf(this.store.head, type, span));
      const records = shards.flatMap((shard) =>
        [...shard.values()].flatMap((entry) => shownRecord(type, entry) ?? []),
      );
      const wanted = (record: Shown): boolean =>
        !span || !('date' in record) || isWithin(record.date as CivilDate, span);
      return records.filter(wanted) as unknown as Journal[Type];
    });
  }

  /** Readies a pulled record. An older one is checked only if it is ever read, to keep a restore quick. */
  admit(type: RecordType, entry: Entry): Entry {
    const home = homeShard(type, entry.data);
    return home && this.view.covers(home) ? markedAsChecked(type, entry) : entry;
  }

  /** `basis` holds the records that a mirror was worked out from. */
  private async write(edits: RecordRef[], basis?: Map<string, Shown>): Promise<Edit[]> {
    const found = await locate(this.store, edits);
    const stamper = { ...this.stamper, derived: !!basis };
    const writes: ShardWrite[] = [];
    const undo: Edit[] = [];
    edits.forEach((edit, index) => {
      const { type, id } = edit;
      const before = found[index];
      const old = before?.entry.data ?? null;
      if (!edit.data && !old) return;
      if (isUnreadable(type, before?.entry)) {
        if (basis) return;
        throw new NewerRecordError(`A newer app wrote this ${type}`);
      }
      // A mirror must not bury an edit that arrived while it was waiting its turn.
      const visible = before && this.view.covers(before.shard);
      const shown = visible ? shownRecord(type, before.entry) : undefined;
      if (basis && shown !== basis.get(keyOf(edit))) return;

      const data = edit.data && old ? withNewerFields(type, id, edit.data, old) : edit.data;
      const version = nextVersion(type, { id, data }, before?.entry, stamper);
      writes.push(...writesFor(type, { ...version, checked: SCHEMA_EDITION }, before));
      undo.push({ type, id, data: old } as Edit);
    });
    if (writes.length > 0) await this.store.commit(writes);
    return undo;
  }

  private async showOpenMonths(): Promise<void> {
    const { store, view } = this;
    const names = RECORD_TYPES.flatMap((type) =>
      view.spans.flatMap((span) => shardsOf(store.head, type, span)),
    );
    const shards = await store.load(names);
    names.forEach((name, index) => view.setShard(name, shards[index]!));
    for (const name of store.cache.keys()) if (!view.covers(name)) store.cache.delete(name);
  }

  private publish(): void {
    this.view.refresh();
    this.onChange();
  }
}
