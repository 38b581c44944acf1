import { Directory, isDirectoryKey } from './directory';
import { emptyHead, hasShard, parseHead, withShard, type Head } from './head';
import type { KeyValue } from './keyValue';
import { readRedoLog, redoKeys, writeRedoLog } from './redoLog';
import {
  isShardName,
  monthOfShard,
  parseShard,
  shardText,
  type Entry,
  type Shard,
  type ShardName,
  type ShardWrite,
} from './shard';
import { upgradeStore } from './upgrade';

const HEAD = 'head';
/** Without these the app would take a returning athlete for a new one. */
const NEEDED_TO_OPEN = ['User', 'Enrollment'];

/** The app cannot be used offline without its undated records, so those few are stored twice. */
const spareKey = (name: ShardName): string | undefined =>
  monthOfShard(name) ? undefined : `spare/${name}`;

/** The lock that every reader and writer of an account's folder holds. */
export const FOLDER_LOCK = 'lock';

export interface StorePorts {
  newId(): string;
  report(error: unknown): void;
}

/**
 * An account's shards. A change goes to the redo log, then the head commits it, then it is copied
 * into the shards. So a kill between any two writes leaves all of the change or none of it.
 */
export class ShardStore {
  head: Head = emptyHead('');
  readonly cache = new Map<ShardName, Shard>();
  readonly directory = new Directory(
    (keys) => this.read(keys),
    (names) => this.load(names),
  );
  private headText: string | undefined;
  /** Values that are committed but not yet copied out, as happens on a full disk. */
  private readonly owed = new Map<string, string>();

  constructor(
    private readonly folder: KeyValue,
    private readonly ports: StorePorts,
  ) {}

  /** Runs `work` alone, on the store as it stands now, whatever another tab has done to it. */
  transact<Result>(work: () => Promise<Result>): Promise<Result> {
    return this.folder.exclusive(FOLDER_LOCK, async () => {
      const [text] = await this.folder.read([HEAD]);
      if (text === undefined && this.headText) throw new Error('The account has left this device');
      if (text === undefined || text !== this.headText) await this.reopen(text);
      await upgradeStore(this);
      return work();
    });
  }

  async load(names: ShardName[]): Promise<Shard[]> {
    const wanted = [...new Set(names)].filter((name) => !this.cache.has(name));
    const texts = await this.read(wanted);
    for (const [index, name] of wanted.entries()) {
      const text = texts[index];
      // While the redo log is owed, the head can name a shard that is not there yet.
      const lost = text === undefined && this.head.redoParts === 0 && hasShard(this.head, name);
      const shard = lost ? undefined : parseShard(text);
      this.cache.set(name, shard ?? (await this.setAside(name, text ?? '')));
    }
    return names.map((name) => this.cache.get(name)!);
  }

  /** Throws only if nothing was saved. `patch` sees the head after any damage has been noted. */
  async commit(writes: ShardWrite[], patch?: (head: Head) => Partial<Head>): Promise<void> {
    await this.copyOut();
    const { shards, edited } = await this.shardsAfter(writes);
    try {
      const values = await this.valuesOf(shards);
      let head = { ...this.head, ...patch?.(this.head), revision: this.head.revision + 1 };
      for (const [name, shard] of shards) head = withShard(head, name, shard, edited.has(name));
      await this.writeHead({ ...head, redoParts: await writeRedoLog(this.folder, writes) });
      await this.adopt(shards, values);
    } catch (error) {
      this.directory.forget();
      throw error;
    }
  }

  private async read(keys: string[]): Promise<(string | undefined)[]> {
    const texts = keys.length > 0 ? await this.folder.read(keys) : [];
    return keys.map((key, index) => this.owed.get(key) ?? texts[index]);
  }

  private async writeHead(head: Head): Promise<void> {
    const text = JSON.stringify(head);
    await this.folder.write([[HEAD, text]]);
    this.head = head;
    this.headText = text;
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
      const [content, spare] = [shardText(shard), spareKey(name)];
      values.set(name, content);
      if (spare) values.set(spare, content);
      for (const [key, text] of await this.directory.note(name, shard)) values.set(key, text);
    }
    return values;
  }

  private async adopt(shards: Map<ShardName, Shard>, values: Map<string, string>): Promise<void> {
    shards.forEach((shard, name) => this.cache.set(name, shard));
    values.forEach((text, key) => this.owed.set(key, text));
    await this.copyOut().catch(this.ports.report);
  }

  private async copyOut(): Promise<void> {
    const { redoParts } = this.head;
    if (redoParts === 0) return;
    await this.folder.write([...this.owed]);
    await this.writeHead({ ...this.head, redoParts: 0 });
    this.owed.clear();
    await this.folder.remove(redoKeys(redoParts));
  }

  private async reopen(text: string | undefined): Promise<void> {
    // Never equal to a stored head, so that a reopening which fails half way is done again.
    this.headText &&= 'stale';
    this.cache.clear();
    this.owed.clear();
    this.directory.forget();
    const head = parseHead(text);
    const redo = head?.redoParts ? await readRedoLog(this.folder, head.redoParts) : [];
    if (!head || !redo) return this.rebuildHead(text !== undefined);

    this.head = head;
    const { shards } = await this.shardsAfter(redo);
    const values = await this.valuesOf(shards);
    // Setting a shard aside has written a newer head.
    if (this.head === head) this.headText = text;
    await this.adopt(shards, values);
  }

  /** Starts a new store, or describes again the shards whose head was lost. */
  private async rebuildHead(damaged: boolean): Promise<void> {
    if (damaged) this.ports.report(new Error('The store’s head was damaged'));
    const keys = await this.folder.keys();
    await this.folder.remove(keys.filter(isDirectoryKey));
    let head = emptyHead(this.ports.newId());
    for (const name of keys.filter(isShardName)) {
      const [text] = await this.folder.read([name]);
      const shard = parseShard(text) ?? (await this.readSpare(name)) ?? new Map();
      // Their format was lost with the head, so every migration is run again.
      head = withShard({ ...head, format: 1 }, name, shard, true);
      if (name === 'Enrollment') head.restored = shard.size > 0;
    }
    await this.writeHead(head);
  }

  private async readSpare(name: ShardName): Promise<Shard | undefined> {
    const key = spareKey(name);
    const [text] = key ? await this.folder.read([key]) : [];
    return text === undefined ? undefined : parseShard(text);
  }

  /** Keeps the damaged text, and has the next pull fetch the whole account. Gives a stand-in. */
  private async setAside(name: ShardName, text: string): Promise<Shard> {
    this.ports.report(new Error(`The shard ${name} was damaged`));
    const spare = await this.readSpare(name);
    const shard = spare ?? new Map<string, Entry>();
    const restored = this.head.restored && (!!spare || !NEEDED_TO_OPEN.includes(name));
    const revision = this.head.revision + 1;
    this.head = withShard({ ...this.head, cursor: '', restored, revision }, name, shard, true);
    try {
      await this.writeHead(this.head);
      await this.folder.write([[`damaged/${name}`, text]]);
      await this.folder.write([[name, shardText(shard)]]);
    } catch (error) {
      this.ports.report(error);
    }
    return shard;
  }
}
