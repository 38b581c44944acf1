import type { CivilDate } from '@rlt/records';

import type { Journal } from '@/domain/journal/journal';
import { readingDaysOf, readingsOn } from '@/domain/readings/merge';
import type { DayReadings } from '@/domain/readings/types';
import { remarksOn, type Remark } from '@/domain/recovery/remarks';
import { recoveryOn } from '@/domain/recovery/score';
import type { HealthAccess, Recovery } from '@/domain/recovery/types';
import { useHealth } from '@/store/health';
import { useJournalStore } from '@/store/journal';

export const useHealthDays = (): Journal['HealthDaily'] =>
  useJournalStore((state) => state.journal.HealthDaily);

export const useHealthAccess = (): HealthAccess => useHealth((state) => state.access);

export interface ExplainedRecovery {
  recovery: Recovery;
  readings: DayReadings | undefined;
  remarks: Remark[];
}

export function useRecovery(date: CivilDate): ExplainedRecovery {
  const healthDays = useHealthDays();
  const access = useHealthAccess();
  return {
    recovery: recoveryOn(healthDays, date, access),
    readings: readingsOn(readingDaysOf(healthDays), date),
    remarks: remarksOn(healthDays, date, access),
  };
}
