import { RACE_DISTANCES, type RaceDistance } from '@rlt/records';

import { runPlansFor } from '@/data/runPlans';

import { applyEdits, EMPTY_RECORDS, putRecord } from '../records/recordSet';
import { datesIn, plusDays } from '../time/civil';
import { recommendPlan, planOptionsFor, type PlanCriteria } from './choosePlan';
import { earliestRaceFor, planFits, raceDateProblem, raceDateSpan, weekOneOf } from './planDates';
import { volumeFromLogs } from './recentVolume';

/** A Wednesday, 18 weeks and 4 days before a Sunday race. */
const today = '2027-01-06';

function menu(distance: RaceDistance | null, changes = {}) {
  const { raceDate = '2027-05-16', weeklyKm = 25, longestKm = 10, week, ...rest } = changes;
  const criteria: PlanCriteria = {
    today,
    race: distance ? { distance, date: raceDate } : undefined,
    liftProgram: '5/3/1',
    preferences: { weeklyKm, longestKm, ...week },
    ...rest,
  };
  const offers = planOptionsFor(criteria);
  const advice = recommendPlan(offers, criteria);
  const offer = (id: string) => offers.find(({ plan }) => plan.id === id);
  return { offers, offer, advised: advice && [advice.offer.plan.id, advice.reason] };
}

describe('fitting a plan', () => {
  it('needs its first Monday to be today or later', () => {
    expect(weekOneOf('2027-05-16', 18)).toBe('2027-01-11');
    expect(planFits({ weeks: 18 }, '2027-05-16', '2027-01-11')).toBe(true);
    expect(planFits({ weeks: 18 }, '2027-05-16', '2027-01-12')).toBe(false);
    expect(earliestRaceFor(18, today)).toBe('2027-05-10');
  });

  it.each([
    ['2027-01-26', 'tooSoon'],
    ['2027-01-27', null],
    ['2028-01-05', null],
    ['2028-01-06', 'tooFar'],
    ['2027-02-30', 'notADate'],
    ['', 'notADate'],
  ])('finds a race on "%s" to be %s', (date, problem) => {
    expect(raceDateProblem(today, date)).toBe(problem);
  });

  it('offers exactly the plans that fit, and always a 5K, from any weekday', () => {
    for (const day of datesIn({ from: today, to: plusDays(today, 6) })) {
      const { from } = raceDateSpan(day);
      for (const raceDate of datesIn({ from, to: plusDays(from, 112) })) {
        for (const distance of RACE_DISTANCES) {
          const { offers } = menu(distance, { today: day, raceDate });
          const fitting = runPlansFor(distance).filter((plan) => planFits(plan, raceDate, day));
          expect(offers.map(({ plan }) => plan.id)).toEqual(fitting.map(({ id }) => id));
          if (distance === '5K') expect(offers.length).toBeGreaterThan(1);
        }
      }
    }
  });
});

describe('the recommendation', () => {
  it.each([
    [{ weeklyKm: 25, longestKm: 10 }, 'm-beginner-18', 'buildFirst'],
    [{ weeklyKm: 25, result: { km: 5, timeSec: 1380 } }, 'm-intermediate-18', 'result'],
    [{ weeklyKm: 25, raceDate: '2027-10-17' }, 'm-intermediate-18', 'timeToBuild'],
    [{ weeklyKm: 45, longestKm: 18 }, 'm-intermediate-18', 'oneWorkout'],
    [{ weeklyKm: 110, longestKm: 28 }, 'm-advanced-18', 'twoWorkouts'],
    [{ weeklyKm: 65, liftProgram: '5x5' }, 'm-intermediate-18', 'lifting'],
    [{ weeklyKm: 65, week: { daysOff: [0, 2, 4] } }, 'm-intermediate-18', 'fewRuns'],
    [{ weeklyKm: 65, result: { km: 5, timeSec: 1800 } }, 'm-intermediate-18', 'endurance'],
    [{ weeklyKm: 0, longestKm: 0 }, 'm-beginner-18', 'newRunner'],
    [{ weeklyKm: 20, raceDate: '2027-04-04' }, 'm-intermediate-12', 'fitsTime'],
  ])('for %j is %s', (now, id, reason) => {
    expect(menu('M', now).advised).toEqual([id, reason]);
  });

  it('is a shorter plan when the longest would cut into the last race’s recovery', () => {
    const { advised, offer } = menu('M', {
      weeklyKm: 35,
      longestKm: 16,
      recoveredOn: '2027-01-18',
    });
    expect(advised).toEqual(['m-intermediate-15', 'oneWorkout']);
    expect(offer('m-intermediate-18')?.cutsRecovery).toBe(true);
  });

  it('is none when no plan fits', () => {
    expect(menu('M', { raceDate: '2027-03-07' }).advised).toBeNull();
  });

  it('is the plan under way, while the others can be joined at this week', () => {
    const { advised, offer } = menu('M', {
      today: '2027-03-10',
      underWay: { runPlanId: 'm-intermediate-18', weekOne: '2027-01-11' },
    });
    expect(advised).toEqual(['m-intermediate-18', 'current']);
    expect(offer('m-advanced-18')?.week).toBe(9);
  });

  it('keeps the level when a marathon becomes a half at its peak', () => {
    const underWay = { runPlanId: 'm-intermediate-18' };
    const { advised } = menu('HM', { today: '2027-04-28', weeklyKm: 61, underWay });
    expect(advised).toEqual(['hm-intermediate-12', 'sameLevel']);
  });

  it('gives a 25:30 5K runner with a far race more than the beginner’s plan', () => {
    const runner = { weeklyKm: 12, longestKm: 5, result: { km: 5, timeSec: 1530 } };
    const { advised } = menu('5K', { ...runner, raceDate: '2027-12-05' });
    expect(advised).toEqual(['5k-intermediate-10', 'result']);
  });

  it('is a level of base training with no race', () => {
    const { offers, advised } = menu(null);
    expect(offers).toHaveLength(3);
    expect(advised).toEqual(['10k-intermediate-12', 'oneWorkout']);
  });
});

describe('running now, from the logs', () => {
  const logsOf = (runs: [daysAgo: number, km: number][]) =>
    applyEdits(
      EMPTY_RECORDS,
      runs.map(([ago, km]) =>
        putRecord('SessionLog', {
          id: String(ago),
          date: plusDays(today, -ago),
          kind: 'run',
          source: 'manual',
          run: { km, durationSec: km * 360, effort: 4 },
        }),
      ),
    ).SessionLog;

  it('is the mean of the last three weeks, once the logs go back that far', () => {
    expect(volumeFromLogs(logsOf([[3, 12]]), today)).toBeNull();
    const logs = logsOf([
      [31, 25],
      [21, 10],
      [10, 8],
      [3, 12],
    ]);
    expect(volumeFromLogs(logs, today)).toEqual({ weeklyKm: 10, longestKm: 12 });
  });
});
