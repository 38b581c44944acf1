import type { RaceDistance } from '@rlt/records';

import { roundTo } from '../units/units';
import { RACE_KM } from './runs';
import { FINISH_SEC } from './targetTime';
import { predictedSec, vdotOf } from './vdot';

/** The time over another distance that asks for the same fitness, as a round figure. */
export function equivalentSec(seconds: number, from: RaceDistance, to: RaceDistance): number {
  if (from === to) return seconds;
  const same = predictedSec(vdotOf(RACE_KM[from], seconds), RACE_KM[to]);
  const { min, max } = FINISH_SEC[to];
  return Math.min(max, Math.max(min, roundTo(same, RACE_KM[to] > 10 ? 60 : 10)));
}
