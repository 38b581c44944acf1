import { RACE_DISTANCES } from '@rlt/records';

import { allRunPlans } from '@/data/runPlans';
import { pacesFrom } from '@/domain/running/paces';
import { easyRun, raceRun, steadyStep, withWalkBreaks } from '@/domain/running/runs';
import { hardRun } from '@/domain/running/workouts';
import { METRIC, type Units } from '@/domain/units/units';

import { runPurposeText, runStepLines, runStepsText, runTitle, zoneText } from './running';

const MILES: Units = { distance: 'mi', weight: 'lb' };
const paces = pacesFrom({ km: 5, timeSec: 24 * 60 + 8 }, undefined);
const repeats = (km: number) =>
  hardRun({ kind: 'repeats', count: 5, km, zone: 5, jogSec: 120 }, 5 * km + 4);

it('spells a workout out in km and in miles', () => {
  expect(runStepsText(repeats(1), paces, METRIC)).toBe(
    '2 km easy, 5 × 1 km at 4:42 /km with 2 min jog, 2 km easy',
  );
  expect(runStepsText(repeats(1), paces, MILES)).toBe(
    '1.2 mi easy, 5 × 1000 m at 7:33 /mi with 2 min jog, 1.3 mi easy',
  );
  expect(runStepsText(repeats(1.6), paces, MILES)).toContain('5 × 1 mi at');
  expect(runStepsText(withWalkBreaks(easyRun(2), [60, 90]), null, METRIC)).toBe(
    'Run 1 min, walk 90 s, for 2 km',
  );
});

it('gives effort without a pace, and beside one that is below the tables', () => {
  const slow = pacesFrom({ km: 5, timeSec: 36 * 60 }, undefined);
  expect(zoneText({ type: 'tempo', km: 8, zone: 4 }, null, METRIC)).toBe(
    'Zone 4 · comfortably hard',
  );
  expect(zoneText({ type: 'tempo', km: 8, zone: 4 }, paces, METRIC)).toBe('Zone 4 · 5:06 /km');
  expect(zoneText({ type: 'tempo', km: 8, zone: 4 }, slow, METRIC)).toMatch(
    /^Zone 4 · 7:\d\d \/km, comfortably hard$/,
  );
});

it('names a marathon-pace run for what it is', () => {
  const run = hardRun(steadyStep(8, 3), 11);
  expect(runTitle(run, METRIC)).toBe('Marathon-pace run · 11 km');
  expect(runPurposeText(run)).not.toBe(runPurposeText(hardRun(steadyStep(5, 4), 9)));
});

it('shows steady steps in miles that add up to the title', () => {
  const miles = (text: string): number => Number(/([\d.]+) mi/.exec(text)?.[1]);
  const runs = allRunPlans()
    .flatMap((plan) => plan.sessions)
    .filter((run) => run.steps?.every((step) => step.kind === 'steady'));
  expect(runs.length).toBeGreaterThan(50);
  for (const run of runs) {
    const sum = runStepLines(run, null, MILES).reduce((total, { text }) => total + miles(text), 0);
    expect(sum).toBeCloseTo(miles(runTitle(run, MILES)));
  }
});

test('a race is called by its name', () => {
  expect(RACE_DISTANCES.map((distance) => runTitle(raceRun(distance), MILES))).toEqual([
    '5K race',
    '10K race',
    'Half marathon',
    'Marathon',
  ]);
});
