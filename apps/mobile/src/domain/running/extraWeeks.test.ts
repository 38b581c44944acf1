import { runDetailSchema } from '@rlt/records';
import fc from 'fast-check';

import { allRunPlans, runPlanById } from '@/data/runPlans';

import { leadInWeeks, weeksAfterRace } from './extraWeeks';
import { totalKm } from './runs';
import { planStats, longestKmOf } from './volume';

const marathon = runPlanById('m-intermediate-18')!;

describe('the lead-in', () => {
  it('builds from what the athlete runs now, with a lighter week in every four', () => {
    const weeks = leadInWeeks(marathon, 8, { weeklyKm: 20, longestKm: 8 });
    expect(weeks.map(totalKm)).toEqual([20, 22, 18, 23, 25, 27, 22, 30]);
  });

  it('holds week 1’s distance for an athlete who already runs more', () => {
    expect(leadInWeeks(marathon, 2, { weeklyKm: 70 }).map(totalKm)).toEqual([32, 32]);
  });

  it('starts someone who does not run on three short run-walks', () => {
    const [first] = leadInWeeks(marathon, 30, { weeklyKm: 0, longestKm: 0 });
    expect(first!.map((run) => run.steps?.[0]?.kind)).toEqual(['runWalk', 'runWalk', 'runWalk']);
    expect(totalKm(first!)).toBeLessThanOrEqual(6);
  });

  it('is all easy, and never climbs too fast, the step into week 1 included', () => {
    const km = fc.option(fc.double({ min: 0, max: 120, noNaN: true }), { nil: undefined });
    const inputs = [
      fc.constantFrom(...allRunPlans()),
      fc.integer({ min: 1, max: 50 }),
      km,
      km,
    ] as const;
    fc.assert(
      fc.property(...inputs, (plan, count, weeklyKm, longestKm) => {
        const { firstWeekKm, firstLongKm, runDays } = planStats(plan);
        const weeks = leadInWeeks(plan, count, { weeklyKm, longestKm });
        const totals = [...weeks.map(totalKm), firstWeekKm];
        const longs = [...weeks.map(longestKmOf), firstLongKm];
        const allowed = (from: number): number => from + Math.max(3, from * 0.15) + 1e-9;

        expect(weeks).toHaveLength(count);
        expect(Math.max(...totals)).toBe(firstWeekKm);
        expect(firstWeekKm).toBeLessThanOrEqual(allowed(totals[count - 1]!));
        weeks.forEach((runs, i) => {
          expect(totals[i + 1]).toBeLessThanOrEqual(allowed(Math.max(...totals.slice(0, i + 1))));
          expect(longs[i + 1]! - Math.max(...longs.slice(0, i + 1))).toBeLessThanOrEqual(3);
          expect(runs.length).toBeLessThanOrEqual(runDays);
          expect(runs.at(-1)).toMatchObject({ type: 'long', km: longs[i] });
          expect(runs.filter((run) => run.zone > 2 || run.km < 1.5)).toEqual([]);
        });
      }),
      { seed: 4, numRuns: 400 },
    );
  });
});

describe('the weeks after the race', () => {
  it.each(allRunPlans().map((plan) => [plan.id, plan] as const))('are gentle for %s', (_, plan) => {
    const weeks = weeksAfterRace(plan);
    expect(weeks).toHaveLength(plan.distance === 'HM' || plan.distance === 'M' ? 2 : 1);
    expect(weeks[0]![0]!.dayIndex).toBeGreaterThanOrEqual(2);
    for (const runs of weeks) {
      expect(totalKm(runs)).toBeLessThanOrEqual(planStats(plan).peakKm * 0.55);
      for (const run of runs) expect(runDetailSchema.parse(run).zone).toBeLessThanOrEqual(2);
    }
  });
});
