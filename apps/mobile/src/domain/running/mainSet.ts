import type { LoggedRun, RunDetail, RunStep } from '@rlt/records';

import { stepPace, stepSeconds, type PaceRange, type Paces } from './paces';
import { stepKm, stepsOf, stepZone, totalKm } from './runs';

const isFast = (step: RunStep): boolean =>
  stepZone(step) > 2 && !(step.kind === 'repeats' && step.drill);

/** A run's fast steps. Strides and hills have no pace, so they are not among them. */
export const fastStepsOf = (run: RunDetail): RunStep[] =>
  run.type === 'race' ? [] : (run.steps ?? []).filter(isFast);

export const mainSetKm = (run: RunDetail): number =>
  totalKm(fastStepsOf(run).map((step) => ({ km: stepKm(step) })));

/** Seconds a km over the fast steps, jogs left out. */
export function askedMainPace(run: RunDetail, paces: Paces): number {
  const seconds = fastStepsOf(run).map((step) => stepKm(step) * stepPace(step, paces)!.fast);
  return seconds.reduce((sum, each) => sum + each, 0) / mainSetKm(run);
}

/**
 * The averages that the whole run can have with its main set on pace. Easy steps may be anywhere in
 * `easy`, and a watch may or may not have counted the ground covered in the jogs.
 */
export function wholeRunPaces(run: RunDetail, paces: Paces, easy: PaceRange): PaceRange {
  const steps = stepsOf(run);
  const at = (pace: number): Paces => ({
    ...paces,
    zones: { ...paces.zones, 2: { fast: pace, slow: pace } },
  });
  const seconds = (pace: number, withJogs: boolean): number =>
    steps
      .map((step) => (step.kind === 'repeats' && !withJogs ? { ...step, jogSec: 0 } : step))
      .reduce((sum, step) => sum + stepSeconds(step, at(pace)), 0);
  return { fast: seconds(easy.fast, false) / run.km, slow: seconds(easy.slow, true) / run.km };
}

export const averagePace = ({ km, durationSec }: LoggedRun): number => durationSec / km;
