import type { RunDetail, RunStep } from '@rlt/records';

import { racePaceOf, runMinutes, stepPace, type PaceRange, type Paces } from './paces';
import { stepsOf, stepZone } from './runs';

/** A stretch that a running watch counts down. With no pace, it goes by feel. */
export interface GuidedStep {
  role: 'warmUp' | 'run' | 'recover' | 'coolDown';
  length: { km: number } | { seconds: number };
  pace: PaceRange | null;
  /** The planned step that it is, or is the running part of. */
  of?: RunStep;
  /** A recovery that is walked. */
  walks?: boolean;
}

/** Steps that are done `times` over. */
export interface GuidedBlock {
  times: number;
  steps: GuidedStep[];
}

/** A watch alerts outside its range, so a single pace is given this much room either way. */
const ROOM = 0.015;

const withRoom = (pace: PaceRange | null): PaceRange | null =>
  pace && pace.fast === pace.slow
    ? { fast: pace.fast * (1 - ROOM), slow: pace.slow * (1 + ROOM) }
    : pace;

export function guidedBlocks(run: RunDetail, paces: Paces | null): GuidedBlock[] {
  if (run.type === 'race') {
    const pace = racePaceOf(run, paces);
    const range = withRoom(pace ? { fast: pace, slow: pace } : null);
    return [{ times: 1, steps: [{ role: 'run', length: { km: run.km }, pace: range }] }];
  }
  const steps = stepsOf(run);
  const hasWork =
    steps.some((step) => stepZone(step) > 2) && run.type !== 'long' && run.type !== 'easy';
  return steps.map((of, index): GuidedBlock => {
    if (of.kind === 'runWalk') {
      const seconds = runMinutes({ ...run, steps: [of] }, paces) * 60;
      return {
        times: Math.max(1, Math.round(seconds / (of.runSec + of.walkSec))),
        steps: [
          { role: 'run', length: { seconds: of.runSec }, pace: null, of },
          { role: 'recover', length: { seconds: of.walkSec }, pace: null, walks: true },
        ],
      };
    }
    const isEasy = of.zone <= 2;
    const pace = paces && !(run.timeTrial && !isEasy) ? withRoom(stepPace(of, paces)) : null;
    const edge = index === 0 ? 'warmUp' : index === steps.length - 1 ? 'coolDown' : 'run';
    const step: GuidedStep = {
      role: hasWork && isEasy ? edge : 'run',
      length: { km: of.km },
      pace,
      of,
    };
    if (of.kind === 'steady') return { times: 1, steps: [step] };
    const jog: GuidedStep[] = of.jogSec
      ? [{ role: 'recover', length: { seconds: of.jogSec }, pace: null }]
      : [];
    return { times: of.count, steps: [step, ...jog] };
  });
}
