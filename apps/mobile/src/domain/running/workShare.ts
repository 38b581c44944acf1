import type { RunDetail, RunStep } from '@rlt/records';

import { downToHalf } from './growth';
import { easyRun, steadyStep, stepKm, stepsKm, stepZone, withWarmUpAndCoolDown } from './runs';

/** The most of its week that one run may hold at marathon pace, and at any faster one. */
export const MOST_WORK_SHARE = { pace: 0.2, faster: 0.1 };

/** Floating point must not lose a repeat: 2.4 / 0.8 is 3. */
export const wholeTimesIn = (total: number, part: number): number =>
  Math.floor(total / part + 1e-9);

const SHORTER_REPEATS_KM = [0.8, 0.6, 0.4, 0.2];

/** A fast step within `mostKm`: fewer repeats, then shorter ones, or one stretch at threshold. */
export function cutWork(step: RunStep, mostKm: number): RunStep {
  if (stepKm(step) <= mostKm + 1e-9) return step;
  if (step.kind !== 'repeats') return { ...step, km: downToHalf(mostKm) };

  const isThreshold = step.zone === 4 && !step.racePace;
  const count = wholeTimesIn(mostKm, step.km);
  if (count >= (isThreshold ? 2 : 3)) return { ...step, count };
  if (isThreshold) return steadyStep(downToHalf(mostKm), 4);
  const km = SHORTER_REPEATS_KM.find((each) => wholeTimesIn(mostKm, each) >= 3) ?? 0.2;
  return { ...step, km, count: wholeTimesIn(mostKm, km), jogSec: 90 };
}

const LEAST_STEP_KM = 0.4;

const workOf = ({ steps = [], timeTrial }: RunDetail): RunStep[] =>
  timeTrial ? [] : steps.filter((step) => stepZone(step) > 2);

/**
 * The run over the same distance, with no more fast running than a week of `weekKm` allows. A
 * workout that would then repeat one of `lastWeek` gives up a little more.
 */
export function withWorkInShare(
  run: RunDetail,
  weekKm: number,
  lastWeek: readonly RunDetail[],
): RunDetail {
  const fast = workOf(run);
  const work = fast.map((step) =>
    cutWork(step, weekKm * MOST_WORK_SHARE[stepZone(step) === 3 ? 'pace' : 'faster']),
  );
  const isRepeatOf = (other: RunDetail): boolean =>
    other.zone === run.zone && JSON.stringify(workOf(other)) === JSON.stringify(work);
  if (work[0] && run.zone > 2 && !run.fixed && lastWeek.some(isRepeatOf)) {
    work[0] = cutWork(work[0], stepKm(work[0]) - 0.1);
  }
  if (work.every((step, index) => step === fast[index])) return run;
  if (work.some((step) => stepKm(step) < LEAST_STEP_KM)) {
    return { ...easyRun(run.km), ...(run.fixed && { fixed: true }) };
  }
  const steps =
    run.type === 'long'
      ? [steadyStep(run.km - stepsKm(work), 2), ...work]
      : withWarmUpAndCoolDown(work, run.km);
  return { ...run, steps };
}
