import { isDailyType, type Change, type RecordType } from '@rlt/records';

/**
 * `YYYY-MM`, or empty for an undated type, which so sorts before every month. A tombstone has no
 * date: unless it replaces a record, it goes in the month of its stamp, as it does on phones.
 */
export function monthOfChange({ type, deleted, data, updatedAt }: Change): string {
  if (!isDailyType(type as RecordType)) return '';
  return (deleted ? updatedAt : (data as { date: string }).date).slice(0, 7);
}
