import { RECORD_TYPES, SCHEMA_EDITION, uuid, type CivilDate, type RecordType } from '@rlt/records';

import { isArriving } from '@/data/storage/manifest';
import { locateRecords, shardsOf, writesFor, type RecordRef } from '@/data/storage/records';
import { shardFor, type Entry, type ShardWrite } from '@/data/storage/shard';
import type { ShardStore } from '@/data/storage/shardStore';
import { isMergeable, mergeChange } from '@/domain/records/merge';
import type { Edit, RecordSet } from '@/domain/records/recordSet';
import { isWithin, type DateSpan } from '@/domain/time/civil';

import { RecordView } from './recordView';
import type { DevicePorts } from './ports';
import {
  checkedData,
  InvalidEditError,
  isUnreadable,
  markedAsChecked,
  NewerRecordError,
  parseRecord,
  withNewerFields,
  type ParsedRecord,
} from './parsedRecords';
import { nextVersion, type Stamper } from './versions';

const END_OF_TIME = '9999-12-31';

export class StillArrivingError extends Error {}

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

function recordsByKey(records: RecordSet, edits: RecordRef[]): Map<string, ParsedRecord> {
  const types = [...new Set(edits.map((edit) => edit.type))];
  return new Map(
    types.flatMap((type) =>
      records[type].map((parsed) => [keyOf({ type, id: parsed.id }), parsed]),
    ),
  );
}

/** A pull can be stored while a save waits its turn. The save then changes only what it meant to. */
function overStored(
  { type, id, data }: RecordRef,
  seen: ParsedRecord,
  stored?: Entry,
): object | null {
  const now = stored && parseRecord(type, stored);
  if (now === seen) return data;
  const merged = mergeChange(
    type,
    { before: seen, after: data && { ...data, id } },
    now ?? null,
    true,
  );
  return merged && checkedData(type, id, merged);
}

/** This device's copy of one account: its store, and the record set that shows the recent part. */
export class Replica {
  private readonly view: RecordView;

  constructor(
    readonly store: ShardStore,
    private readonly clock: Pick<DevicePorts, 'now'>,
    readonly loadedFrom: CivilDate,
    private readonly onChange: () => void,
  ) {
    this.view = new RecordView([{ from: loadedFrom, to: END_OF_TIME }]);
  }

  get records(): RecordSet {
    return this.view.records;
  }

  get unreadable(): ReadonlySet<RecordType> {
    return this.view.unreadable;
  }

  get stamper(): Stamper {
    const { deviceId, clockOffsetMs } = this.store.manifest;
    return { deviceId, now: this.clock.now() + clockOffsetMs };
  }

  /** Runs `work` under the store's lock, then shows what it, or another tab, has changed. */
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

  /** Stores all the edits or none, and returns what they replaced. All but logs show at once. */
  async save(edits: readonly Edit[], derived = false): Promise<Edit[]> {
    const checked = checkedEdits(edits);
    const basis = recordsByKey(
      this.records,
      derived ? checked : checked.filter(({ type }) => isMergeable(type)),
    );
    this.view.setSaving(checked, true);
    // Queued before listeners are called, so that a listener's own save goes after this one.
    const saved = this.transact(() => this.write(checked, basis, derived));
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

  history<Type extends RecordType>(type: Type, span?: DateSpan): Promise<RecordSet[Type]> {
    return this.transact(async () => {
      const shards = await this.store.load(shardsOf(this.store.manifest, type, span));
      const records = shards.flatMap((shard) =>
        [...shard.values()].flatMap((entry) => parseRecord(type, entry) ?? []),
      );
      const wanted = (record: ParsedRecord): boolean =>
        !span || !('date' in record) || isWithin(record.date as CivilDate, span);
      return records.filter(wanted) as unknown as RecordSet[Type];
    });
  }

  /** Readies a pulled record. An older one is checked only if it is ever read, to keep a restore quick. */
  preparePulled(type: RecordType, entry: Entry): Entry {
    const home = shardFor(type, entry.data);
    return home && this.view.covers(home) ? markedAsChecked(type, entry) : entry;
  }

  /** `basis` holds the records that the edits were worked out from. */
  private async write(
    edits: RecordRef[],
    basis: Map<string, ParsedRecord>,
    derived: boolean,
  ): Promise<Edit[]> {
    const found = await locateRecords(this.store, edits);
    const stamper = { ...this.stamper, derived };
    const writes: ShardWrite[] = [];
    const replaced: Edit[] = [];
    edits.forEach((edit, index) => {
      const { type, id } = edit;
      const before = found[index];
      const old = before?.entry.data ?? null;
      if (!edit.data && !old) return;
      if (isUnreadable(type, before?.entry)) {
        if (derived) return;
        throw new NewerRecordError(`A newer app wrote this ${type}`);
      }
      // A derived record must not overwrite an edit that arrived while it was queued.
      const visible = before && this.view.covers(before.shard);
      const parsed = visible ? parseRecord(type, before.entry) : undefined;
      const seen = basis.get(keyOf(edit));
      if (derived && parsed !== seen) return;

      const wanted = seen ? overStored(edit, seen, before?.entry) : edit.data;
      const data = wanted && old ? withNewerFields(type, id, wanted, old) : wanted;
      const version = nextVersion(type, { id, data }, before?.entry, stamper);
      writes.push(...writesFor(type, { ...version, checked: SCHEMA_EDITION }, before));
      replaced.push({ type, id, data: old } as Edit);
    });
    // It would have been worked out without the records that it may replace or repeat.
    if (writes.some(({ shard }) => isArriving(this.store.manifest, shard)))
      throw new StillArrivingError('That month has not been restored yet');
    if (writes.length > 0) await this.store.commit(writes);
    return replaced;
  }

  private async showOpenMonths(): Promise<void> {
    const { store, view } = this;
    const names = RECORD_TYPES.flatMap((type) =>
      view.spans.flatMap((span) => shardsOf(store.manifest, type, span)),
    ).filter((name) => !isArriving(store.manifest, name));
    const shards = await store.load(names);
    names.forEach((name, index) => view.setShard(name, shards[index]!));
    for (const name of store.cache.keys()) if (!view.covers(name)) store.cache.delete(name);
  }

  private publish(): void {
    this.view.refresh();
    this.onChange();
  }
}
