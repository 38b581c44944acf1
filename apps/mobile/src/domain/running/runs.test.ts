import { allRunPlans } from '@/data/runPlans';

import { easyRun, longRun, shortenRun, steadyStep, stepKm, stepsOf, withWalkBreaks } from './runs';
import { hardRun } from './workouts';

const intervals = hardRun({ kind: 'repeats', count: 5, km: 1, zone: 5, jogSec: 120 }, 10);

describe('shortening a run', () => {
  it('takes repeats off a workout, until it is only an easy run', () => {
    expect(shortenRun(intervals, 7).steps).toMatchObject([{ km: 2 }, { count: 3 }, { km: 2 }]);
    expect(shortenRun(intervals, 3)).toEqual(easyRun(3));
  });

  it('keeps walk breaks, drops a fast finish, and never lengthens', () => {
    const runWalk = (km: number) => withWalkBreaks(easyRun(km), [60, 90]);
    expect(shortenRun(runWalk(3), 2)).toEqual(runWalk(2));
    const rehearsal = { ...longRun(25), steps: [steadyStep(14, 2), steadyStep(11, 3)] };
    expect(shortenRun(rehearsal, 17.5)).toEqual(longRun(17.5));
    expect(shortenRun(intervals, 12)).toBe(intervals);
  });

  it('leaves steps that add up, for every run in the catalogue', () => {
    for (const run of allRunPlans().flatMap((plan) => plan.sessions)) {
      const lengths = stepsOf(shortenRun(run, run.km * 0.7)).map(stepKm);
      expect(lengths.reduce((sum, km) => sum + km)).toBeCloseTo(run.km * 0.7);
      expect(Math.min(...lengths)).toBeGreaterThanOrEqual(0.5);
    }
  });
});
