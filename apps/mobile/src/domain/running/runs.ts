import {
  RACE_DISTANCES,
  type RaceDistance,
  type RunDetail,
  type RunStep,
  type Zone,
} from '@rlt/records';

import { roundTo } from '../units/units';
import type { RunWalk } from './outline';

export const RACE_KM: Record<RaceDistance, number> = { '5K': 5, '10K': 10, HM: 21.0975, M: 42.195 };

export const raceOfLength = (km: number): RaceDistance | undefined =>
  RACE_DISTANCES.find((distance) => RACE_KM[distance] === km);

export const RACE_ZONE: Record<RaceDistance, Zone> = { '5K': 5, '10K': 4, HM: 4, M: 3 };

/** A run on its weekday; 0 is Monday. */
export type WeekRun = RunDetail & { dayIndex: number };

export const easyRun = (km: number): RunDetail => ({ type: 'easy', km, zone: 2 });

/** Any longer, and a run tires more than it restores. */
export const MOST_RECOVERY_KM = 10;

export const recoveryRun = (km: number): RunDetail => ({ type: 'recovery', km, zone: 1 });

export const longRun = (km: number): RunDetail => ({ type: 'long', km, zone: 2 });

export const raceRun = (distance: RaceDistance): RunDetail => ({
  type: 'race',
  km: RACE_KM[distance],
  zone: RACE_ZONE[distance],
});

export const withWalkBreaks = <Run extends RunDetail>(
  run: Run,
  [runSec, walkSec]: RunWalk,
): Run => ({
  ...run,
  steps: [{ kind: 'runWalk', km: run.km, runSec, walkSec }],
});

/** An easy run that takes the place of a run-walk keeps its breaks. */
export function withBreaksOf(run: RunDetail, replaced?: RunDetail): RunDetail {
  const step = replaced?.steps?.[0];
  const keeps = step?.kind === 'runWalk' && !run.steps;
  return keeps ? withWalkBreaks(run, [step.runSec, step.walkSec]) : run;
}

export const steadyStep = (km: number, zone: Zone): RunStep => ({ kind: 'steady', km, zone });

/** The jogs between repeats are timed, and are not counted in the distance. */
export const stepKm = (step: RunStep): number =>
  step.kind === 'repeats' ? roundTo(step.count * step.km, 0.01) : step.km;

export const stepZone = (step: RunStep): Zone => (step.kind === 'runWalk' ? 2 : step.zone);

export const stepsOf = (run: RunDetail): RunStep[] =>
  run.steps?.length ? run.steps : [steadyStep(run.km, run.zone)];

export const totalKm = (runs: readonly { km: number }[]): number =>
  roundTo(
    runs.reduce((sum, run) => sum + run.km, 0),
    0.01,
  );

export const stepsKm = (steps: readonly RunStep[]): number =>
  totalKm(steps.map((step) => ({ km: stepKm(step) })));

/** The fast part of a workout, with the rest of `km` run easy before and after it. */
export function withWarmUpAndCoolDown(work: RunStep | readonly RunStep[], km: number): RunStep[] {
  const fast = [work].flat();
  const easyKm = km - stepsKm(fast);
  const warmUp = roundTo(easyKm / 2, 0.5);
  return [steadyStep(warmUp, 2), ...fast, steadyStep(roundTo(easyKm - warmUp, 0.01), 2)];
}

const MIN_EASY_KM = 2;

function scaledWork(work: RunStep, share: number): RunStep {
  return work.kind === 'repeats'
    ? { ...work, count: Math.floor(work.count * share) }
    : { ...work, km: Math.floor(work.km * share * 2) / 2 };
}

/**
 * The same kind of run over less ground. A workout gives up repeats, and becomes an easy run when
 * too little of it is left. A long run gives up its fast finish, and an easy run its strides.
 */
export function shortenRun(run: RunDetail, km: number): RunDetail {
  if (km >= run.km) return run;
  const { steps = [], ...plain } = run;
  const [first] = steps;
  if (first?.kind === 'runWalk') return { ...plain, km, steps: [{ ...first, km }] };

  const fast = steps.filter((step) => stepZone(step) > 2);
  if (fast.length === 0 || run.zone <= 2) return { ...plain, km };

  // A time trial is only worth running in full.
  const work = run.timeTrial ? fast : fast.map((step) => scaledWork(step, km / run.km));
  const worthIt =
    stepsKm(work) >= 1 &&
    work.every((step) => (step.kind === 'repeats' ? step.count > 1 : step.km));
  return worthIt && km - stepsKm(work) >= MIN_EASY_KM
    ? { ...plain, km, steps: withWarmUpAndCoolDown(work, km) }
    : easyRun(km);
}
