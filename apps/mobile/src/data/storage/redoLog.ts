import { parseStored, type KeyedText, type KeyValue } from './keyValue';
import type { ShardWrite } from './shard';

/** Android cannot read back a value of over about 2 MB. */
const PART_LENGTH = 500_000;

export const redoKeys = (parts: number): string[] =>
  Array.from({ length: parts }, (_, part) => `redo/${part}`);

/** Stores a change whole, before any shard is touched. Returns the number of parts. */
export async function writeRedoLog(folder: KeyValue, writes: ShardWrite[]): Promise<number> {
  if (writes.length === 0) return 0;
  const parts: string[][] = [];
  let room = 0;
  for (const write of writes) {
    const text = JSON.stringify(write);
    if (text.length > room) {
      parts.push([]);
      room = PART_LENGTH;
    }
    parts.at(-1)!.push(text);
    room -= text.length;
  }
  await folder.write(
    redoKeys(parts.length).map((key, part): KeyedText => [key, `[${parts[part]!.join(',')}]`]),
  );
  return parts.length;
}

/** Undefined if any part is damaged. */
export async function readRedoLog(
  folder: KeyValue,
  parts: number,
): Promise<ShardWrite[] | undefined> {
  const stored = (await folder.read(redoKeys(parts))).map(parseStored);
  return stored.every(Array.isArray) ? stored.flat() : undefined;
}
