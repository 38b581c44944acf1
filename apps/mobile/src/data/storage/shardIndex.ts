import type { RecordType } from '@rlt/records';

import { isPlainObject, parseStored, type KeyedText, type KeyValue } from './keyValue';
import { monthOfShard, shardsOfYear, typeOfShard, type Shard, type ShardName } from './shard';

const ID_SUFFIX_LENGTH = 8;
/** Up to this many ids, searching the text is cheaper than building a table from it. */
const FEW_IDS = 16;

/** One year of one type: for each month's shard, the ends of its ids, run together. */
type YearPage = Record<ShardName, string>;

const idSuffix = (id: string): string => id.slice(-ID_SUFFIX_LENGTH);
const idSuffixes = (shard: Shard): string => Array.from(shard.keys(), idSuffix).join('');
const pageKey = (type: RecordType, year: string): string => `ids/${type}/${year}`;

export const isShardIndexKey = (key: string): boolean => key.startsWith('ids/');

function addSuffixes(table: Map<string, ShardName[]>, name: ShardName, suffixes: string): void {
  for (let at = 0; at < suffixes.length; at += ID_SUFFIX_LENGTH) {
    const suffix = suffixes.slice(at, at + ID_SUFFIX_LENGTH);
    const names = table.get(suffix);
    if (!names) table.set(suffix, [name]);
    else if (!names.includes(name)) names.push(name);
  }
}

/**
 * Says which month may hold an id, for tombstones and for records whose date has moved. It is kept
 * by year, so a write costs the same however long the history is.
 */
export class ShardIndex {
  private readonly pages = new Map<string, YearPage>();
  private readonly tables = new Map<RecordType, Map<string, ShardName[]>>();

  constructor(
    private readonly read: KeyValue['read'],
    private readonly loadShards: (names: ShardName[]) => Promise<Shard[]>,
  ) {}

  /** For each id, the shards to look in. It can name too many, never too few. */
  async candidates(type: RecordType, years: string[], ids: string[]): Promise<ShardName[][]> {
    let table = this.tables.get(type);
    if (!table) {
      const months = (await this.pagesOf(type, years)).flatMap((page) => Object.entries(page));
      if (ids.length <= FEW_IDS) {
        return ids
          .map(idSuffix)
          .map((suffix) =>
            months.filter(([, suffixes]) => suffixes.includes(suffix)).map(([name]) => name),
          );
      }
      table = new Map();
      for (const [name, suffixes] of months) addSuffixes(table, name, suffixes);
      this.tables.set(type, table);
    }
    return ids.map((id) => table.get(idSuffix(id)) ?? []);
  }

  /** Indexes a shard's ids. Returns the value to store, if it has changed. */
  async note(name: ShardName, shard: Shard): Promise<KeyedText[]> {
    const [type, year] = [typeOfShard(name), monthOfShard(name).slice(0, 4)];
    if (!year) return [];
    const [page] = (await this.pagesOf(type, [year])) as [YearPage];
    const suffixes = idSuffixes(shard);
    if (page[name] === suffixes) return [];
    page[name] = suffixes;
    const table = this.tables.get(type);
    if (table) addSuffixes(table, name, suffixes);
    return [[pageKey(type, year), JSON.stringify(page)]];
  }

  /** Frees the memory, or drops what another tab has made stale. */
  forget(): void {
    this.pages.clear();
    this.tables.clear();
  }

  private async pagesOf(type: RecordType, years: string[]): Promise<YearPage[]> {
    const missing = years.filter((year) => !this.pages.has(pageKey(type, year)));
    const texts = await this.read(missing.map((year) => pageKey(type, year)));
    for (const [index, year] of missing.entries()) {
      const stored = parseStored(texts[index]);
      const page = isPlainObject(stored) ? (stored as YearPage) : await this.rebuild(type, year);
      this.pages.set(pageKey(type, year), page);
    }
    return years.map((year) => this.pages.get(pageKey(type, year))!);
  }

  private async rebuild(type: RecordType, year: string): Promise<YearPage> {
    const names = shardsOfYear(type, year);
    const shards = await this.loadShards(names);
    return Object.fromEntries(names.map((name, index) => [name, idSuffixes(shards[index]!)]));
  }
}
