import { isPlainObject, parseStored, type KeyValue } from './keyValue';
import type { ShardStore } from './shardStore';

const KEY = 'local';

/** An account's small values that stay on this device, such as a draft or a running timer. */
export class LocalValues {
  private stored: Record<string, unknown> = {};
  private readonly writing = new Map<string, { value: unknown }>();

  constructor(
    private readonly folder: KeyValue,
    private readonly store: ShardStore,
  ) {}

  async load(): Promise<void> {
    const values = parseStored((await this.folder.read([KEY]))[0]);
    this.stored = isPlainObject(values) ? values : {};
  }

  get(key: string): unknown {
    const pending = this.writing.get(key);
    return pending ? pending.value : this.stored[key];
  }

  /** Readable at once, and taken back if it cannot be stored. */
  async set(key: string, value: unknown): Promise<void> {
    const pending = { value };
    this.writing.set(key, pending);
    try {
      await this.store.transact(async () => {
        // Another tab may have written other keys.
        await this.load();
        const values = { ...this.stored, [key]: value };
        await this.folder.write([[KEY, JSON.stringify(values)]]);
        this.stored = values;
      });
    } finally {
      if (this.writing.get(key) === pending) this.writing.delete(key);
    }
  }
}
