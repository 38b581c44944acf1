import type { FixedRun, RunDetail, RunStep } from '@rlt/records';

import { roundTo } from '../units/units';
import { easyRun, longRun, recoveryRun, steadyStep, withWarmUpAndCoolDown } from './runs';
import { cutWork } from './workShare';

const WORK_SHARE = { tempo: 0.6, interval: 0.45 };
const MOST_WORK_KM = { tempo: 8, interval: 6 };
const LEAST_WORK_KM = 0.5;
const REPEAT_KM = [0.8, 0.4, 1, 0.6];

function mainSet(type: 'tempo' | 'interval', turn: number): RunStep {
  if (type === 'tempo') {
    return turn % 2
      ? { kind: 'repeats', count: MOST_WORK_KM.tempo, km: 1, zone: 4, jogSec: 60 }
      : steadyStep(MOST_WORK_KM.tempo, 4);
  }
  const km = REPEAT_KM[turn % REPEAT_KM.length]!;
  return { kind: 'repeats', count: 10, km, zone: 5, jogSec: km < 0.8 ? 90 : 120 };
}

/**
 * A run of the type and distance that the athlete chose, with a plain workout if it is hard.
 * Consecutive turns give different workouts.
 */
export function ownRun({ type, km }: Pick<FixedRun, 'type' | 'km'>, turn = 0): RunDetail {
  if (type !== 'tempo' && type !== 'interval') {
    return { easy: easyRun, long: longRun, recovery: recoveryRun }[type](km);
  }
  const workKm = Math.max(LEAST_WORK_KM, Math.min(km * WORK_SHARE[type], MOST_WORK_KM[type]));
  const steps = withWarmUpAndCoolDown(cutWork(mainSet(type, turn), workKm), km);
  return { type, km, zone: type === 'tempo' ? 4 : 5, steps };
}

const SHORTEST_WARM_UP_KM = 1;

/** The same run over another distance, by changing its easy part; null when that is too short. */
export function resizedRun(run: RunDetail, km: number): RunDetail | null {
  const [first, ...rest] = run.steps ?? [];
  if (!first) return { ...run, km };
  const firstKm = roundTo(first.km + km - run.km, 0.01);
  const isEasy = first.kind === 'runWalk' || (first.kind === 'steady' && first.zone <= 2);
  return isEasy && firstKm >= SHORTEST_WARM_UP_KM
    ? { ...run, km, steps: [{ ...first, km: firstKm }, ...rest] }
    : null;
}
