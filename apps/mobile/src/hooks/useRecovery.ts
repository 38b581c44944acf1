import type { CivilDate } from '@rlt/records';

import type { RecordSet } from '@/domain/records/recordSet';
import { readingDaysOf, readingsOn } from '@/domain/readings/merge';
import type { DayReadings } from '@/domain/readings/types';
import { insightsOn, type Insight } from '@/domain/recovery/insights';
import { recoveryOn } from '@/domain/recovery/score';
import type { HealthAccess, Recovery } from '@/domain/recovery/types';
import { useHealth } from '@/store/health';
import { useRecordStore } from '@/store/records';

export const useHealthDays = (): RecordSet['HealthDaily'] =>
  useRecordStore((state) => state.records.HealthDaily);

export const useHealthAccess = (): HealthAccess => useHealth((state) => state.access);

export interface ExplainedRecovery {
  recovery: Recovery;
  readings: DayReadings | undefined;
  insights: Insight[];
}

export function useRecovery(date: CivilDate): ExplainedRecovery {
  const healthDays = useHealthDays();
  const access = useHealthAccess();
  return {
    recovery: recoveryOn(healthDays, date, access),
    readings: readingsOn(readingDaysOf(healthDays), date),
    insights: insightsOn(healthDays, date, access),
  };
}
