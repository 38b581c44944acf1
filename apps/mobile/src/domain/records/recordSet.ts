import { RECORD_TYPES, type RecordData, type RecordType } from '@rlt/records';

/** A record with its id. */
export type Saved<Data> = Data & { id: string };

/** The athlete's records in memory, in no order. A list keeps its identity until it is edited. */
export type RecordSet = { readonly [Type in RecordType]: readonly Saved<RecordData<Type>>[] };

/** One write; `data: null` removes the record. Rules return these, and the store saves them. */
export type Edit = {
  [Type in RecordType]: { type: Type; id: string; data: RecordData<Type> | null };
}[RecordType];

export const EMPTY_RECORDS = Object.fromEntries(
  RECORD_TYPES.map((type) => [type, []]),
) as unknown as RecordSet;

export function putRecord<Type extends RecordType>(
  type: Type,
  record: Saved<RecordData<Type>>,
): Edit {
  const { id, ...data } = record;
  return { type, id, data } as unknown as Edit;
}

export const deleteRecord = (type: RecordType, id: string): Edit =>
  ({ type, id, data: null }) as Edit;

function tableOf(records: RecordSet, type: RecordType): Map<string, { id: string }> {
  return new Map(records[type].map((record) => [record.id, record]));
}

export function applyEdits(records: RecordSet, edits: readonly Edit[]): RecordSet {
  if (edits.length === 0) return records;
  const tables = new Map<RecordType, Map<string, { id: string }>>();
  for (const { type, id, data } of edits) {
    const table = tables.get(type) ?? tableOf(records, type);
    tables.set(type, table);
    if (data) table.set(id, { ...data, id });
    else table.delete(id);
  }
  const edited = [...tables].map(([type, table]) => [type, [...table.values()]]);
  return { ...records, ...Object.fromEntries(edited) };
}
