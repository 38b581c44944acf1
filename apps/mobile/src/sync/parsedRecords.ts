import { RECORD_SCHEMAS, SCHEMA_EDITION, type RecordType } from '@rlt/records';

import type { Entry } from '@/data/storage/shard';

export interface ParsedRecord {
  id: string;
}

/** By stored data, so that a record is parsed once and keeps its identity in the record set. */
const parsedByData = new WeakMap<object, ParsedRecord | undefined>();

/**
 * A record as the app sees it, with its defaults. Undefined for a tombstone, and for a record from
 * a newer app that this one cannot read, which stays in storage untouched.
 */
export function parseRecord(
  type: RecordType,
  { id, data, checked }: Pick<Entry, 'id' | 'data' | 'checked'>,
): ParsedRecord | undefined {
  if (!data) return undefined;
  if (!parsedByData.has(data)) {
    const parsed =
      checked === SCHEMA_EDITION ? { ...data } : RECORD_SCHEMAS[type].safeParse(data).data;
    parsedByData.set(data, parsed && Object.assign(parsed, { id }));
  }
  return parsedByData.get(data);
}

export const isUnreadable = (type: RecordType, entry: Entry | undefined): boolean =>
  !!entry?.data && !parseRecord(type, entry);

export class NewerRecordError extends Error {}

export function cacheParsed(data: object, parsed: ParsedRecord | undefined): void {
  parsedByData.set(data, parsed);
}

/** Marks an entry that this app can read, so that no later start has to check it again. */
export function markedAsChecked(type: RecordType, entry: Entry): Entry {
  const parsed = parseRecord(type, entry);
  if (!parsed) return entry;
  const { id: _, ...data } = parsed;
  cacheParsed(data, parsed);
  return { ...entry, data, checked: SCHEMA_EDITION };
}

/** The data to store for an edit: checked, with its defaults, and no longer the caller's object. */
export function checkedData(type: RecordType, id: string, raw: object): object {
  const { data: parsed, error } = RECORD_SCHEMAS[type].safeParse(raw);
  if (!parsed) {
    const [issue] = error.issues;
    throw new InvalidEditError(`${type}.${issue?.path.join('.')}: ${issue?.message}`);
  }
  const { id: _, ...data } = parsed as Partial<ParsedRecord>;
  cacheParsed(data, { ...data, id });
  return data;
}

export class InvalidEditError extends Error {}

function isKnownField(type: RecordType, field: string): boolean {
  const schema = RECORD_SCHEMAS[type];
  const variants = 'options' in schema ? schema.options : [schema];
  return variants.some((variant) => field in variant.shape);
}

/** Carries over the fields that a newer app added, when an edit was built without them. */
export function withNewerFields(type: RecordType, id: string, data: object, old: object): object {
  const newer = Object.entries(old).filter(
    ([field]) => !(field in data) && !isKnownField(type, field),
  );
  if (newer.length === 0) return data;
  const whole = { ...data, ...Object.fromEntries(newer) };
  cacheParsed(whole, parseRecord(type, { id, data }));
  return whole;
}
