import type { RunDetail, RunStep } from '@rlt/records';

import { steadyStep, stepKm, stepsOf, stepZone } from '../running/runs';
import { roundTo } from '../units/units';

const FEWEST_REPEATS = 2;
/** Warm-up and cool-down together. */
const LEAST_EASY_KM = 1.5;

const floorTo = (km: number, step: number): number =>
  roundTo(Math.max(1, Math.floor(km / step + 1e-9)) * step, 0.01);

/** Fewer repeats if two are left, and otherwise shorter ones. */
function partOfStep(step: RunStep, share: number): RunStep {
  const km = stepKm(step) * share;
  if (step.kind !== 'repeats') return { ...step, km: Math.min(step.km, floorTo(km, 0.5)) };
  const count = Math.floor(step.count * share);
  if (count >= FEWEST_REPEATS) return { ...step, count };
  const fewest = Math.min(step.count, FEWEST_REPEATS);
  return { ...step, count: fewest, km: Math.min(step.km, floorTo(km / fewest, 0.1)) };
}

/**
 * A workout over `km`, with a share of its fast running at the same pace. Undefined for a time
 * trial, and when no room is left to warm up.
 */
export function partOfWorkout(run: RunDetail, km: number, share: number): RunDetail | undefined {
  if (run.timeTrial) return undefined;
  const fast = stepsOf(run)
    .filter((step) => stepZone(step) > 2)
    .map((step) => partOfStep(step, share));
  const easyKm = fast.reduce((left, step) => left - stepKm(step), km);
  if (fast.length === 0 || easyKm < LEAST_EASY_KM) return undefined;
  const warmUp = roundTo(easyKm / 2, 0.5);
  const coolDown = roundTo(easyKm - warmUp, 0.001);
  return { ...run, km, steps: [steadyStep(warmUp, 2), ...fast, steadyStep(coolDown, 2)] };
}
