import { deleteRecord, putRecord, type Edit, type RecordSet } from '../recordSet';

/** Stands in for storage, which returns the records that a save replaced. */
export function invertEdits(before: RecordSet, edits: readonly Edit[]): Edit[] {
  return edits
    .map(({ type, id }) => {
      const previous = before[type].find((record) => record.id === id);
      return previous ? putRecord(type, previous) : deleteRecord(type, id);
    })
    .reverse();
}
