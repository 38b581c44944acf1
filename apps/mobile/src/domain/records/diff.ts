// A record as a tree of the parts that can be changed apart from each other.
import type { LoggedSet } from '@rlt/records';

export type FieldTree = Record<string, unknown>;

/** The path of a changed field, and its earlier value. The value is left out if the field is new. */
export type FieldDiff = [path: string[], was?: unknown];

/** Lists whose items come and go one by one. Any other list is a single value. */
const COLLECTIONS = ['sets', 'skipped', 'declined', 'spared'];

export const isFieldTree = (value: unknown): value is FieldTree =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

export const keysOf = (...all: FieldTree[]): string[] => [...new Set(all.flatMap(Object.keys))];

/** Null and absent are the same, since forms and JSON turn one into the other. */
export function isSame(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (Array.isArray(a) && Array.isArray(b)) {
    return a.length === b.length && a.every((item, index) => isSame(item, b[index]));
  }
  if (isFieldTree(a) && isFieldTree(b)) return keysOf(a, b).every((key) => isSame(a[key], b[key]));
  return (a ?? null) === (b ?? null);
}

function identityOf(item: unknown): string {
  if (!isFieldTree(item)) return `=${item}`;
  const { id, index, exercise, reps, kg } = item as LoggedSet;
  return id ? `#${id}` : `@${index ?? [exercise, reps, kg]}`;
}

function byIdentity(items: unknown[]): FieldTree {
  const parts: FieldTree = {};
  for (const item of items) {
    let key = identityOf(item);
    // Identical sets without an id are numbered in order.
    while (key in parts) key += '+';
    parts[key] = item;
  }
  return parts;
}

export function toFieldTree(record: object): FieldTree {
  const parts: FieldTree = { ...record };
  for (const name of COLLECTIONS) {
    if (Array.isArray(parts[name])) parts[name] = byIdentity(parts[name]);
  }
  return parts;
}

export function fromFieldTree(parts: FieldTree): object {
  const record = { ...parts };
  for (const name of COLLECTIONS) {
    if (isFieldTree(record[name])) record[name] = Object.values(record[name]);
  }
  return record;
}

function diffAt(path: string[], was: unknown, now: unknown): FieldDiff[] {
  if (isFieldTree(was) && isFieldTree(now)) {
    return keysOf(was, now).flatMap((key) => diffAt([...path, key], was[key], now[key]));
  }
  if (isSame(was, now)) return [];
  return [was === undefined || was === null ? [path] : [path, was]];
}

/** Enough to get `was` back from `now`, and far smaller than a copy. */
export const diffRecords = (was: object | null, now: object | null): FieldDiff[] =>
  diffAt([], was && toFieldTree(was), now && toFieldTree(now));

function withValue(node: unknown, [key, ...rest]: string[], value: unknown): unknown {
  if (key === undefined) return value;
  if (!isFieldTree(node)) return node;
  const changed = { ...node, [key]: withValue(node[key], rest, value) };
  if (changed[key] === undefined) delete changed[key];
  return changed;
}

export function revertDiff(now: object | null, found: readonly FieldDiff[]): object | null {
  const parts = found.reduce<unknown>(
    (node, [path, was]) => withValue(node, path, was),
    now && toFieldTree(now),
  );
  return isFieldTree(parts) ? fromFieldTree(parts) : null;
}
