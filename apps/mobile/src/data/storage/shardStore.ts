import { ShardIndex, isShardIndexKey } from './shardIndex';
import {
  emptyManifest,
  hasShard,
  isWritten,
  parseManifest,
  serializeManifest,
  withShard,
  type Manifest,
} from './manifest';
import type { KeyValue } from './keyValue';
import { readRedoLog, redoKeys, writeRedoLog } from './redoLog';
import {
  isShardName,
  monthOfShard,
  parseShard,
  serializeShard,
  type Entry,
  type Shard,
  type ShardName,
  type ShardWrite,
} from './shard';
import { upgradeStore } from './upgrade';

const MANIFEST_KEY = 'head';
/** There until the history is whole, since a manifest that is rebuilt, or an older app's, cannot say. */
const BACKLOG_KEY = 'backlog';
/** Without these the app would take a returning athlete for a new one. */
const REQUIRED_TYPES = ['User', 'Enrollment'];

/** The app cannot be used offline without its undated records, so those few are stored twice. */
const backupKey = (name: ShardName): string | undefined =>
  monthOfShard(name) ? undefined : `spare/${name}`;

const isWhole = ({ restored, backlog }: Manifest): boolean => restored && !backlog;

/** The lock that every reader and writer of an account's folder holds. */
export const FOLDER_LOCK = 'lock';

export interface StorePorts {
  newId(): string;
  report(error: unknown): void;
}

/**
 * An account's shards. A change goes to the redo log, then the manifest commits it, then it is
 * copied into the shards. So a kill between any two writes leaves all of the change or none of it.
 */
export class ShardStore {
  manifest: Manifest = emptyManifest('');
  readonly cache = new Map<ShardName, Shard>();
  readonly shardIndex = new ShardIndex(
    (keys) => this.read(keys),
    (names) => this.load(names),
  );
  private manifestText: string | undefined;
  /** Values that are committed but not yet written to their shards. A full disk keeps them here. */
  private readonly pendingWrites = new Map<string, string>();
  private isFlushDue = false;

  constructor(
    private readonly folder: KeyValue,
    private readonly ports: StorePorts,
  ) {}

  /**
   * Runs `work` under the store's lock, after reloading what another tab has changed. A committed
   * change is safe, so the caller does not wait while it is copied into the shards. The lock does.
   */
  transact<Result>(work: () => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const turn = async (): Promise<void> => {
        await this.catchUp().then(work).then(resolve, reject);
        if (!this.isFlushDue) return;
        this.isFlushDue = false;
        await this.flushPendingWrites().catch(this.ports.report);
      };
      this.folder.exclusive(FOLDER_LOCK, turn).catch(reject);
    });
  }

  async load(names: ShardName[]): Promise<Shard[]> {
    const wanted = [...new Set(names)].filter((name) => !this.cache.has(name));
    const texts = await this.read(wanted);
    for (const [index, name] of wanted.entries()) {
      const text = texts[index];
      const lost = text === undefined && isWritten(this.manifest, name);
      const shard = lost ? undefined : parseShard(text);
      this.cache.set(name, shard ?? (await this.quarantine(name, text ?? '')));
    }
    return names.map((name) => this.cache.get(name)!);
  }

  /**
   * Throws only if nothing was saved. `patch` sees the manifest after any damage has been noted.
   */
  async commit(
    writes: ShardWrite[],
    patch?: (manifest: Manifest) => Partial<Manifest>,
  ): Promise<void> {
    await this.flushPendingWrites();
    const { shards, edited } = await this.shardsAfter(writes);
    try {
      const values = await this.valuesOf(shards);
      let manifest = {
        ...this.manifest,
        ...patch?.(this.manifest),
        revision: this.manifest.revision + 1,
      };
      for (const [name, shard] of shards)
        manifest = withShard(manifest, name, shard, edited.has(name));
      const redoCreates = [...shards.keys()].filter((name) => !hasShard(this.manifest, name));
      const redoParts = await writeRedoLog(this.folder, writes);
      await this.writeManifest({ ...manifest, redoParts, redoCreates });
      this.adopt(shards, values);
    } catch (error) {
      this.shardIndex.forget();
      throw error;
    }
  }

  private async catchUp(): Promise<void> {
    const [text, backlogMark] = await this.folder.read([MANIFEST_KEY, BACKLOG_KEY]);
    if (text === undefined && this.manifestText)
      throw new Error('The account has left this device');
    if (text === undefined || text !== this.manifestText) await this.reopen(text, !!backlogMark);
    await upgradeStore(this);
  }

  private async read(keys: string[]): Promise<(string | undefined)[]> {
    const texts = keys.length > 0 ? await this.folder.read(keys) : [];
    return keys.map((key, index) => this.pendingWrites.get(key) ?? texts[index]);
  }

  private async writeManifest(manifest: Manifest): Promise<void> {
    const text = serializeManifest(manifest);
    if (manifest.backlog && !this.manifest.backlog)
      await this.folder.write([[BACKLOG_KEY, 'true']]);
    if (isWhole(manifest) && !isWhole(this.manifest)) await this.folder.remove([BACKLOG_KEY]);
    await this.folder.write([[MANIFEST_KEY, text]]);
    this.manifest = manifest;
    this.manifestText = text;
  }

  private async shardsAfter(writes: ShardWrite[]) {
    await this.load(writes.map((write) => write.shard));
    const shards = new Map<ShardName, Map<string, Entry>>();
    const edited = new Set<ShardName>();
    for (const { shard: name, id, entry } of writes) {
      const shard = shards.get(name) ?? new Map(this.cache.get(name));
      shards.set(name, shard);
      if (shard.get(id)?.data !== entry?.data) edited.add(name);
      if (entry) shard.set(id, entry);
      else shard.delete(id);
    }
    return { shards, edited };
  }

  private async valuesOf(shards: Map<ShardName, Shard>): Promise<Map<string, string>> {
    const values = new Map<string, string>();
    for (const [name, shard] of shards) {
      const [content, backup] = [serializeShard(shard), backupKey(name)];
      values.set(name, content);
      if (backup) values.set(backup, content);
      for (const [key, text] of await this.shardIndex.note(name, shard)) values.set(key, text);
    }
    return values;
  }

  private adopt(shards: Map<ShardName, Shard>, values: Map<string, string>): void {
    shards.forEach((shard, name) => this.cache.set(name, shard));
    values.forEach((text, key) => this.pendingWrites.set(key, text));
    this.isFlushDue = true;
  }

  private async flushPendingWrites(): Promise<void> {
    const { redoParts } = this.manifest;
    if (redoParts === 0) return;
    await this.folder.write([...this.pendingWrites]);
    await this.writeManifest({ ...this.manifest, redoParts: 0, redoCreates: undefined });
    this.pendingWrites.clear();
    await this.folder.remove(redoKeys(redoParts));
  }

  private async reopen(text: string | undefined, isPartial: boolean): Promise<void> {
    // Never equal to a stored manifest, so a reopening that fails half way is retried.
    this.manifestText &&= 'stale';
    this.cache.clear();
    this.pendingWrites.clear();
    this.shardIndex.forget();
    let manifest = parseManifest(text);
    if (manifest && isPartial && isWhole(manifest))
      manifest = { ...manifest, cursor: '', restored: false };
    const redo = manifest?.redoParts ? await readRedoLog(this.folder, manifest.redoParts) : [];
    if (!manifest || !redo) return this.rebuildManifest(text !== undefined, isPartial);

    this.manifest = manifest;
    const { shards } = await this.shardsAfter(redo);
    const values = await this.valuesOf(shards);
    // Quarantining a shard has written a newer manifest.
    if (this.manifest === manifest) this.manifestText = text;
    this.adopt(shards, values);
  }

  /** Starts a new store, or rebuilds a lost manifest from the shards. */
  private async rebuildManifest(damaged: boolean, isPartial: boolean): Promise<void> {
    if (damaged) this.ports.report(new Error('The store’s head was damaged'));
    const keys = await this.folder.keys();
    await this.folder.remove(keys.filter(isShardIndexKey));
    let manifest = emptyManifest(this.ports.newId());
    for (const name of keys.filter(isShardName)) {
      const [text] = await this.folder.read([name]);
      const shard = parseShard(text) ?? (await this.readBackup(name)) ?? new Map();
      // Their format was lost with the manifest, so every migration is run again.
      manifest = withShard({ ...manifest, format: 1 }, name, shard, true);
      if (name === 'Enrollment') manifest.restored = shard.size > 0 && !isPartial;
    }
    await this.writeManifest(manifest);
  }

  private async readBackup(name: ShardName): Promise<Shard | undefined> {
    const key = backupKey(name);
    const [text] = key ? await this.folder.read([key]) : [];
    return text === undefined ? undefined : parseShard(text);
  }

  /**
   * Keeps the damaged text, and has the next pull fetch the whole account. Returns the shard's
   * backup, or an empty shard.
   */
  private async quarantine(name: ShardName, text: string): Promise<Shard> {
    this.ports.report(new Error(`The shard ${name} was damaged`));
    const backup = await this.readBackup(name);
    const shard = backup ?? new Map<string, Entry>();
    const restored = this.manifest.restored && (!!backup || !REQUIRED_TYPES.includes(name));
    const revision = this.manifest.revision + 1;
    this.manifest = withShard(
      { ...this.manifest, cursor: '', restored, revision },
      name,
      shard,
      true,
    );
    try {
      await this.writeManifest(this.manifest);
      await this.folder.write([[`damaged/${name}`, text]]);
      await this.folder.write([[name, serializeShard(shard)]]);
    } catch (error) {
      this.ports.report(error);
    }
    return shard;
  }
}
