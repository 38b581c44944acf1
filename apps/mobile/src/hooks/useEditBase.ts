import type { RecordType } from '@rlt/records';
import { useState } from 'react';

import { mergeChange } from '@/domain/records/merge';

/**
 * For an editor, whose record can change on another phone while it is open. Returns the record as
 * it was opened, to fill the form from, and a function that lays the athlete's changes to that copy
 * over the record as it is now.
 */
export function useEditBase<Now extends object | undefined>(
  type: RecordType,
  now: Now,
): [opened: Now, overNow: <Edited extends object>(edited: Edited) => Edited] {
  const [opened] = useState(now);
  function overNow<Edited extends object>(after: Edited): Edited {
    if (!opened || !now) return after;
    return (mergeChange(type, { before: opened, after }, now, true) ?? after) as Edited;
  }
  return [opened ?? now, overNow];
}
