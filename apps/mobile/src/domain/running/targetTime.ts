import type { Limit, Race, RaceDistance, RaceResult } from '@rlt/records';

import { readDuration } from '../units/parseInput';
import { RACE_KM } from './runs';
import { predictedSec, vdotOf } from './vdot';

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

/** Seconds, or null for a time that nobody could mean. For a marathon, "3:45" is hours and minutes. */
export function readFinishTime(text: string, distance: RaceDistance): number | null {
  const readings = [text, ...(text.includes(':') ? [`${text.trim()}:00`] : [])].map(readDuration);
  return readings.find((seconds) => seconds !== null && isFinishTime(seconds, distance)) ?? null;
}

/** How much faster than predicted a target can be. One block of training brings a few per cent. */
const WITHIN_REACH = 0.03;
const AMBITIOUS = 0.07;

export interface RacePrediction {
  /** The finish that the latest result predicts. */
  predictedSec?: number;
  /** Only with both a result and a target. */
  verdict?: 'withinReach' | 'ambitious' | 'unrealistic';
  /** The time to pace the race for: the target, unless that is far beyond the prediction. */
  goalSec: number;
}

export function racePredictionFor(
  race: Pick<Race, 'distance' | 'targetTimeSec'>,
  result: Pick<RaceResult, 'km' | 'timeSec'> | undefined,
): RacePrediction | null {
  const target = race.targetTimeSec;
  if (!result) return target ? { goalSec: target } : null;

  const predicted = predictedSec(vdotOf(result.km, result.timeSec), RACE_KM[race.distance]);
  if (!target) return { predictedSec: predicted, goalSec: predicted };

  const gain = 1 - target / predicted;
  const verdict =
    gain <= WITHIN_REACH ? 'withinReach' : gain <= AMBITIOUS ? 'ambitious' : 'unrealistic';
  return {
    predictedSec: predicted,
    verdict,
    goalSec: verdict === 'unrealistic' ? predicted : target,
  };
}
