import type { Limit, Race, RaceDistance } from '@rlt/records';

import { readDuration } from '../units/parseInput';
import { predictFinish, type Prediction, type WeightedPerformance } from './prediction';
import { RACE_KM } from './runs';

const [MINUTE, HOUR] = [60, 3600];

/** Finish times that can be meant: from about the world record to a steady walk. */
export const FINISH_SEC: Record<RaceDistance, Limit> = {
  '5K': { min: 12.5 * MINUTE, max: 75 * MINUTE },
  '10K': { min: 26 * MINUTE, max: 2.5 * HOUR },
  HM: { min: 56 * MINUTE, max: 5 * HOUR },
  M: { min: 2 * HOUR - MINUTE, max: 10 * HOUR },
};

export const isFinishTime = (seconds: number, distance: RaceDistance): boolean =>
  seconds >= FINISH_SEC[distance].min && seconds <= FINISH_SEC[distance].max;

/** Seconds a km, for a distance that has no limits of its own. */
const RACE_PACE = { min: 130, max: 1200 };

export const isPlausibleResult = ({ km, timeSec }: WeightedPerformance): boolean =>
  timeSec / km >= RACE_PACE.min && timeSec / km <= RACE_PACE.max;

/** Seconds, or null for a time that nobody could mean. For a marathon, "3:45" is hours and minutes. */
export function readFinishTime(text: string, distance: RaceDistance): number | null {
  const readings = [text, ...(text.includes(':') ? [`${text.trim()}:00`] : [])].map(readDuration);
  return readings.find((seconds) => seconds !== null && isFinishTime(seconds, distance)) ?? null;
}

/** How much faster than predicted a target can be. One block of training brings a few per cent. */
const WITHIN_REACH = 0.03;
const AMBITIOUS = 0.07;
/** A target this much slower than predicted asks little of the athlete. */
const SOFT = 0.05;

export type TargetVerdict = 'soft' | 'withinReach' | 'ambitious' | 'unrealistic';

export interface RaceOutlook {
  /** Missing when only the target is known. */
  predicted?: Prediction;
  /** Only with both a prediction and a target. */
  verdict?: TargetVerdict;
  /** The time to pace for: the target, unless it is beyond reach. */
  goalSec: number;
}

function verdictOn(gain: number): TargetVerdict {
  if (gain < -SOFT) return 'soft';
  return gain <= WITHIN_REACH ? 'withinReach' : gain <= AMBITIOUS ? 'ambitious' : 'unrealistic';
}

export function raceOutlook(
  { distance, targetTimeSec: target }: Pick<Race, 'distance' | 'targetTimeSec'>,
  results: readonly WeightedPerformance[],
  weeklyKm: number,
): RaceOutlook | null {
  if (results.length === 0) return target ? { goalSec: target } : null;
  const predicted = predictFinish(RACE_KM[distance], results, weeklyKm);
  if (!target) return { predicted, goalSec: predicted.timeSec };
  const gain = 1 - target / predicted.timeSec;
  const goalSec = gain <= WITHIN_REACH ? target : predicted.timeSec;
  return { predicted, verdict: verdictOn(gain), goalSec };
}
