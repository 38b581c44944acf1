import { useEffect, useState } from 'react';

import type { RecordSet } from '@/domain/records/recordSet';
import { matchLogs } from '@/domain/schedule/matchLogs';
import { logsOf } from '@/domain/schedule/timeline';
import { plusDays } from '@/domain/time/civil';
import { recordError } from '@/services/crash';
import { firstLoadedDay, readHistory } from '@/store/records';

import { useDayContext } from './useDay';

type Logs = RecordSet['SessionLog'];

/** The logs that count, of all years. The older ones are slow to read, so it is undefined until they are needed and read. */
export function useEveryLog(isNeeded = true): Logs | undefined {
  const { records } = useDayContext();
  const [from] = useState(firstLoadedDay);
  const [older, setOlder] = useState<Logs>();
  useEffect(() => {
    if (!isNeeded) return;
    let wanted = true;
    readHistory('SessionLog', { from: '0001-01-01', to: plusDays(from, -1) })
      .then((stored) => wanted && setOlder(matchLogs([], stored, () => undefined).logs))
      .catch(recordError);
    return () => {
      wanted = false;
    };
  }, [from, isNeeded]);
  if (!older) return undefined;
  // Months that have been opened since are in both, and the record set's copy is the newer.
  const loaded = logsOf(records);
  const ids = new Set(records.SessionLog.map(({ id }) => id));
  return [...older.filter(({ id }) => !ids.has(id)), ...loaded];
}
