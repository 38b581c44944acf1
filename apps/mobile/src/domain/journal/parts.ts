// A record as a tree of the parts that can be changed apart from each other.
import type { LoggedSet } from '@rlt/records';

export type Parts = Record<string, unknown>;

/** Where a record differs from an earlier self, and what stood there. No value: nothing did. */
export type Difference = [path: string[], was?: unknown];

/** Lists whose items come and go one by one. Any other list is a single value. */
const COLLECTIONS = ['sets', 'skipped', 'declined', 'spared'];

export const isParts = (value: unknown): value is Parts =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const keysOf = (...all: Parts[]): string[] => [...new Set(all.flatMap(Object.keys))];

/** Null and absent are the same, since forms and JSON turn one into the other. */
export function isSame(a: unknown, b: unknown): boolean {
  if (Array.isArray(a) && Array.isArray(b)) {
    return a.length === b.length && a.every((item, index) => isSame(item, b[index]));
  }
  if (isParts(a) && isParts(b)) return keysOf(a, b).every((key) => isSame(a[key], b[key]));
  return (a ?? null) === (b ?? null);
}

function identityOf(item: unknown): string {
  if (!isParts(item)) return `=${item}`;
  const { id, index, exercise, reps, kg } = item as LoggedSet;
  return id ? `#${id}` : `@${index ?? [exercise, reps, kg]}`;
}

function byIdentity(items: unknown[]): Parts {
  const parts: Parts = {};
  for (const item of items) {
    let key = identityOf(item);
    // Equal sets that have no id are told apart by their turn.
    while (key in parts) key += '+';
    parts[key] = item;
  }
  return parts;
}

export function partsOf(record: object): Parts {
  const parts: Parts = { ...record };
  for (const name of COLLECTIONS) {
    if (Array.isArray(parts[name])) parts[name] = byIdentity(parts[name]);
  }
  return parts;
}

export function recordOf(parts: Parts): object {
  const record = { ...parts };
  for (const name of COLLECTIONS) {
    if (isParts(record[name])) record[name] = Object.values(record[name]);
  }
  return record;
}

function differencesAt(path: string[], was: unknown, now: unknown): Difference[] {
  if (isParts(was) && isParts(now)) {
    return keysOf(was, now).flatMap((key) => differencesAt([...path, key], was[key], now[key]));
  }
  if (isSame(was, now)) return [];
  return [was === undefined || was === null ? [path] : [path, was]];
}

/** Enough to get `was` back from `now`, and far smaller than a copy. */
export const differences = (was: object | null, now: object | null): Difference[] =>
  differencesAt([], was && partsOf(was), now && partsOf(now));

function withValue(node: unknown, [key, ...rest]: string[], value: unknown): unknown {
  if (key === undefined) return value;
  if (!isParts(node)) return node;
  const changed = { ...node, [key]: withValue(node[key], rest, value) };
  if (changed[key] === undefined) delete changed[key];
  return changed;
}

export function rewound(now: object | null, found: readonly Difference[]): object | null {
  const parts = found.reduce<unknown>(
    (node, [path, was]) => withValue(node, path, was),
    now && partsOf(now),
  );
  return isParts(parts) ? recordOf(parts) : null;
}
