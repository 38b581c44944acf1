import type { Band, CivilDate } from '@rlt/records';

import type { Edit } from '@/domain/records/recordSet';
import { addReadings } from '@/domain/readings/edits';
import { datesIn, plusDays } from '@/domain/time/civil';

const DEVIATIONS: Record<Band, number> = { red: -2, yellow: 0, green: 2 };

/**
 * Fourteen steady days, then a morning whose HRV lies 2 SD below the baseline, on it, or 2 SD above
 * it. Resting HR is at its mean and sleep is 480 minutes, so the scores are 30, 50 and 70.
 */
export function readingsForBand(band: Band, date: CivilDate): Edit[] {
  const baseline = datesIn({ from: plusDays(date, -14), to: plusDays(date, -1) });
  const swing = 0.1;
  const deviation = swing * Math.sqrt(14 / 13);
  const days = baseline.map((day, index) => {
    const side = index % 2 ? 1 : -1;
    return { date: day, hrvMs: 62 * Math.exp(side * swing), restingHr: 50 - side, sleepMin: 480 };
  });
  const hrvMs = 62 * Math.exp(DEVIATIONS[band] * deviation);
  return addReadings([], [...days, { date, hrvMs, restingHr: 50, sleepMin: 480 }], 'file');
}
