import { RACE_DISTANCES, type RaceDistance } from '@rlt/records';

import { runPlansFor } from '@/data/runPlans';

import { applyEdits, EMPTY_RECORDS, putRecord } from '../records/recordSet';
import { datesIn, plusDays } from '../time/civil';
import { recommendPlan, planOptionsFor, volumeFromLogs, type PlanCriteria } from './choosePlan';
import { earliestRaceFor, planFits, raceDateProblem, raceDateSpan, weekOneOf } from './planDates';

/** A Wednesday, 18 weeks and 4 days before a Sunday race. */
const today = '2027-01-06';
const usual: PlanCriteria = {
  today,
  raceDate: '2027-05-16',
  weeklyKm: 25,
  longestKm: 10,
  longRunDay: 6,
  daysOff: [],
};

function menu(distance: RaceDistance, changes: Partial<PlanCriteria> = {}) {
  const criteria = { ...usual, ...changes };
  const offers = planOptionsFor(runPlansFor(distance), criteria);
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
          const { offers } = menu(distance, { today: day, raceDate, weeklyKm: 99, longestKm: 30 });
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
    [{ weeklyKm: 25, longestKm: 10 }, 'm-beginner-18', 'matches'],
    [{ weeklyKm: 35, longestKm: 14 }, 'm-intermediate-18', 'matches'],
    [{ weeklyKm: 50, longestKm: 18 }, 'm-advanced-18', 'matches'],
    [{ weeklyKm: 90, longestKm: 25 }, 'm-advanced-18', 'roomToLift'],
    [{ weeklyKm: 50, longestKm: 8 }, 'm-beginner-18', 'roomToLift'],
    [{ weeklyKm: 50, longestKm: 18, daysOff: [0, 2, 4] }, 'm-intermediate-18', 'fitsDays'],
    [{ weeklyKm: 5, longestKm: 3 }, 'm-beginner-18', 'gentlest'],
  ])('for %j is %s', (now, id, reason) => {
    expect(menu('M', now).advised).toEqual([id, reason]);
  });

  it('is a shorter plan when the longest would cut into the last race’s recovery', () => {
    const { advised, offer } = menu('M', {
      weeklyKm: 35,
      longestKm: 16,
      recoveredOn: '2027-01-18',
    });
    expect(advised).toEqual(['m-intermediate-15', 'matches']);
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
    expect(offer('m-advanced-18')).toMatchObject({
      start: { week: 9, weeklyKm: 71 },
      step: 'steep',
    });
  });

  it('is no longer that plan as it stands, when an earlier race would skip its weeks', () => {
    const underWay = { runPlanId: 'm-beginner-18', weekOne: '2027-02-01' };
    const from = (raceDate) => menu('M', { today: '2027-02-02', raceDate, underWay });
    expect(from('2027-02-28').offer('m-beginner-18')?.step).toBe('steep');
    expect(from('2027-02-28').advised?.[1]).toBe('gentlest');
    expect(from('2027-06-13').advised).toEqual(['m-beginner-18', 'current']);
  });
});

describe('the step up to week 1', () => {
  it('is steep far above the athlete’s running, unless a lead-in bridges it', () => {
    const little = { weeklyKm: 10, longestKm: 5 };
    expect(menu('M', little).offer('m-beginner-18')?.step).toBe('steep');
    expect(menu('M', { ...little, raceDate: '2027-08-15' }).offer('m-beginner-18')?.step).toBe(
      'needsLeadIn',
    );
  });

  it('is comfortable from nothing to the first run-walk week', () => {
    expect(menu('5K', { weeklyKm: 0, longestKm: 0 }).advised).toEqual(['5k-beginner-8', 'matches']);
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
      [30, 25],
      [21, 10],
      [10, 8],
      [3, 12],
    ]);
    expect(volumeFromLogs(logs, today)).toEqual({ weeklyKm: 10, longestKm: 12 });
  });
});

it('judges a plan that runs a week ahead by the week that it really starts on', () => {
  const startFor = (changes: Partial<PlanCriteria>) => {
    const { start, step } = menu('M', { weeklyKm: 20, ...changes }).offer('m-beginner-18')!;
    return [start.weeklyKm, step];
  };
  expect(startFor({ raceDate: '2027-05-16' })).toEqual([25, 'moderate']);
  expect(startFor({ raceDate: '2027-05-10' })).toEqual([28, 'steep']);
  expect(startFor({ raceDate: '2027-05-10', longRunDay: 1 })).toEqual([25, 'moderate']);
});
