import type { RecordType } from '@rlt/records';
import { useState } from 'react';

import { carriedOver } from '@/domain/journal/merge';

/**
 * For an editor, whose record can change on another phone while it is open. Gives the record as it
 * was opened, to fill the form from, and a function that lays the athlete's changes to that copy
 * over the record as it is now.
 */
export function useOpened<Now extends object | undefined>(
  type: RecordType,
  now: Now,
): [opened: Now, overNow: <Edited extends object>(edited: Edited) => Edited] {
  const [opened] = useState(now);
  function overNow<Edited extends object>(after: Edited): Edited {
    if (!opened || !now) return after;
    return (carriedOver(type, { before: opened, after }, now, true) ?? after) as Edited;
  }
  return [opened ?? now, overNow];
}
