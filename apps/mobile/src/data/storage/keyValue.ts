export type KeyedText = [key: string, text: string];

/** The device's storage. One value is written whole or not at all; a kill can tear a batch. */
export interface KeyValue {
  read(keys: string[]): Promise<(string | undefined)[]>;
  write(values: KeyedText[]): Promise<void>;
  remove(keys: string[]): Promise<void>;
  keys(): Promise<readonly string[]>;
  /** Runs work of the same name one at a time, in order, across everything that shares the storage. */
  exclusive<Result>(name: string, work: () => Promise<Result>): Promise<Result>;
  /** Calls back when another browser tab has written. Returns a function that stops it. */
  onOtherTabWrite?(listener: () => void): () => void;
}

/** `exclusive` for storage that only one process uses. */
export function inProcessLocks(): KeyValue['exclusive'] {
  const tails = new Map<string, Promise<unknown>>();
  return (name, work) => {
    const turn = tails.get(name)?.then(work, work) ?? work();
    tails.set(name, turn);
    return turn;
  };
}

/** One account's part of the storage. Nothing outside it can be reached. */
export function accountFolder(storage: KeyValue, userId: string): KeyValue {
  const prefix = `account/${userId}/`;
  return {
    read: (keys) => storage.read(keys.map((key) => prefix + key)),
    write: (values) => storage.write(values.map(([key, text]) => [prefix + key, text])),
    remove: (keys) => storage.remove(keys.map((key) => prefix + key)),
    keys: async () =>
      (await storage.keys())
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
    exclusive: (name, work) => storage.exclusive(prefix + name, work),
  };
}

/** Undefined for a value that is missing or is not JSON. */
export function parseStored(text: string | null | undefined): unknown {
  try {
    return text ? JSON.parse(text) : undefined;
  } catch {
    return undefined;
  }
}

export const isPlainObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);
