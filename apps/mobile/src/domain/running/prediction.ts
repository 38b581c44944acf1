// Daniels' equations assume full training for the distance. Real runners fade more as the race gets
// longer, most of all on few km a week. docs/paces.md has the data and the method of the fit.
import type { Performance } from './results';
import { RACE_KM } from './runs';
import { predictedSec, vdotOf } from './vdot';

export interface Prediction {
  timeSec: number;
  /** Eight runners in ten finish between these. */
  lowSec: number;
  highSec: number;
}

/** `weight` is 1 unless the result counts for less. */
export type WeightedPerformance = Performance & { weight?: number };

const clamp = (value: number, min: number, max: number): number =>
  Math.min(max, Math.max(min, value));

// Both are held to the range that the data covers, and are 0 for a typical runner.
const volumeOf = (weeklyKm: number): number => Math.log(clamp(weeklyKm, 10, 160) / 50);
const speedOf = (vdot: number): number => Math.log(clamp(vdot, 25, 70) / 45);

/** The log of the time that a runner loses against the equations, between a 5K and this distance. */
function fadeAt(km: number, volume: number, speed: number): number {
  const toHalf = Math.max(-0.03, 0.0259 - 0.0572 * volume + 0.1107 * speed);
  const toMarathon = Math.max(0, 0.0658 - 0.0455 * volume);
  const part = (from: number, to: number): number =>
    Math.log(clamp(km, from, to) / from) / Math.log(to / from);
  return toHalf * part(RACE_KM['5K'], RACE_KM.HM) + toMarathon * part(RACE_KM.HM, RACE_KM.M);
}

/** The finish at `km`, from one result or more. A result nearer to that distance counts for more. */
export function predictFinish(
  km: number,
  results: readonly WeightedPerformance[],
  weeklyKm: number,
): Prediction {
  const volume = volumeOf(weeklyKm);
  const estimates = results.map((result) => {
    const vdot = vdotOf(result.km, result.timeSec);
    const speed = speedOf(vdot);
    const gap = Math.abs(Math.log(km / result.km));
    const fade = fadeAt(km, volume, speed) - fadeAt(result.km, volume, speed);
    const logSec = Math.log(gap ? predictedSec(vdot, km) : result.timeSec) + fade;
    return { logSec, gap, speed, weight: (result.weight ?? 1) / (gap + 0.1) };
  });
  const total = estimates.reduce((sum, { weight }) => sum + weight, 0);
  const mean = (key: 'logSec' | 'gap' | 'speed'): number =>
    estimates.reduce((sum, each) => sum + each[key] * each.weight, 0) / total;

  const [gap, speed, marathon] = [mean('gap'), mean('speed'), km >= RACE_KM.M ? 1 : 0];
  const under = Math.min(-0.02, -0.0496 - 0.0216 * gap + 0.0033 * marathon + 0.1247 * speed);
  const over = 0.0561 + 0.0171 * gap + 0.0087 * marathon - 0.0497 * speed;
  const at = (offset: number): number => Math.round(Math.exp(mean('logSec') + offset));
  return { timeSec: at(0), lowSec: at(under), highSec: at(over) };
}
