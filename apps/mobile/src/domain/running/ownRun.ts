import type { FixedRun, RunDetail, RunStep } from '@rlt/records';

import { roundTo } from '../units/units';
import { easyRun, longRun, recoveryRun, steadyStep, withWarmUpAndCoolDown } from './runs';

const WORK_SHARE = { tempo: 0.6, interval: 0.45 };
const MOST_WORK_KM = { tempo: 8, interval: 6 };
const REPEAT_KM = [0.8, 0.4, 1, 0.6];

interface OwnRunOptions {
  /** The most fast running that the week allows. */
  mostWorkKm?: number;
  /** Consecutive turns give different workouts. */
  turn?: number;
}

function mainSet(type: 'tempo' | 'interval', workKm: number, turn: number): RunStep {
  const repeatKm = type === 'tempo' ? 1 : REPEAT_KM[turn % REPEAT_KM.length]!;
  const count = Math.floor(workKm / repeatKm + 1e-9);
  if (type === 'tempo') {
    return turn % 2 && count >= 2
      ? { kind: 'repeats', count, km: repeatKm, zone: 4, jogSec: 60 }
      : steadyStep(Math.max(0.5, Math.floor(workKm * 2) / 2), 4);
  }
  const km = count >= 3 ? repeatKm : 0.2;
  const repeats = Math.max(2, Math.min(10, Math.floor(workKm / km + 1e-9)));
  return { kind: 'repeats', count: repeats, km, zone: 5, jogSec: km < 0.8 ? 90 : 120 };
}

/** A run of the type and distance that the athlete chose, with a plain workout if it is hard. */
export function ownRun(
  { type, km }: Pick<FixedRun, 'type' | 'km'>,
  { mostWorkKm = Infinity, turn = 0 }: OwnRunOptions = {},
): RunDetail {
  if (type !== 'tempo' && type !== 'interval') {
    return { easy: easyRun, long: longRun, recovery: recoveryRun }[type](km);
  }
  const workKm = Math.min(km * WORK_SHARE[type], MOST_WORK_KM[type], mostWorkKm);
  const steps = withWarmUpAndCoolDown(mainSet(type, workKm, turn), km);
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
