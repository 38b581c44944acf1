import type { RecordType } from '@rlt/records';

import type { Entry } from './shard';

export interface Migration {
  types: readonly RecordType[];
  /** Returns the same object for no change. After a kill it may be given its own result. */
  change(entry: Entry, type: RecordType): Entry;
}

/**
 * The first takes a store from format 1 to 2, and so on. Only ever add to the end. A new kind,
 * optional field or value needs none: see docs/sync.md.
 */
export const MIGRATIONS: readonly Migration[] = [];
