import type { RaceDistance } from '@rlt/records';

import type { Load } from './outline';
import { easyRun, MOST_RECOVERY_KM, recoveryRun, type WeekRun } from './runs';

export const RECOVERY_WEEKS: Record<RaceDistance, 1 | 2> = { '5K': 1, '10K': 1, HM: 2, M: 2 };

const MOST_KM = 16;

/** The gentle weeks that follow a race, of no more runs than usual. Day 0 is the day after it. */
export function weeksAfterRace(distance: RaceDistance, peak: Load, runs: number): WeekRun[][] {
  const scale = distance === 'HM' ? 1.5 : 1;
  const km = (share: number): number =>
    Math.max(2, Math.round(Math.min(peak.km, MOST_KM / 0.2) * share * scale));
  const weeks =
    RECOVERY_WEEKS[distance] === 1
      ? [
          [
            { ...recoveryRun(km(0.11)), dayIndex: 2 },
            { ...easyRun(km(0.14)), dayIndex: 4 },
            { ...easyRun(km(0.2)), dayIndex: 6 },
          ],
        ]
      : [
          [
            { ...recoveryRun(km(0.06)), dayIndex: distance === 'M' ? 4 : 3 },
            { ...recoveryRun(Math.min(MOST_RECOVERY_KM, km(0.09))), dayIndex: 6 },
          ],
          [
            { ...easyRun(km(0.09)), dayIndex: 1 },
            { ...easyRun(km(0.1)), dayIndex: 3 },
            { ...easyRun(km(0.15)), dayIndex: 6 },
          ],
        ];
  return weeks.map((week) => week.slice(-runs));
}
