import type { HealthDaily } from '@rlt/records';
import fc from 'fast-check';

import { bandOf, recoveryOn } from './score';
import {
  dayAgo,
  hrvAt,
  morning,
  restingHrAt,
  scored,
  TODAY,
  usualDays,
} from './testing/healthDays';

const today = (table: HealthDaily[]) => recoveryOn(table, TODAY, 'granted');
const pointsOf = (table: HealthDaily[]) => scored(table).inputs.map(({ points }) => points);

describe('the score', () => {
  it.each([
    ['an average morning', {}, 50, 'yellow'],
    ['HRV two deviations low', { hrvMs: hrvAt(-2) }, 30, 'red'],
    ['the same after nine hours of sleep', { hrvMs: hrvAt(-2), sleepMin: 540 }, 34, 'yellow'],
    ['resting HR two deviations high', { restingHr: restingHrAt(-2) }, 38, 'yellow'],
    [
      'everything a deviation better',
      { hrvMs: hrvAt(1), restingHr: restingHrAt(1), sleepMin: 540 },
      70,
      'green',
    ],
    ['a half, which rounds up into green', { hrvMs: hrvAt(1.65) }, 67, 'green'],
    ['a half, which rounds up out of red', { hrvMs: hrvAt(-1.65) }, 34, 'yellow'],
  ])('is right for %s', (_, fields, score, band) => {
    expect(scored(morning(fields))).toMatchObject({ score, band, inputsUsed: 3, capped: 0 });
  });

  it('changes band at 34 and at 67', () => {
    expect([0, 33, 34, 66, 67, 100].map(bandOf).join()).toBe('red,red,yellow,yellow,green,green');
  });

  it('gives each input its points and its normal range', () => {
    const table = morning({ hrvMs: hrvAt(-2), restingHr: restingHrAt(1), sleepMin: 390 });
    expect(pointsOf(table)).toEqual([-20, 6, -6]);
    const [hrv] = scored(table).inputs;
    expect(hrv?.range.low).toBeCloseTo(hrvAt(-1));
    expect(hrv?.range.high).toBeCloseTo(hrvAt(1));
  });

  it('says how much the limits took', () => {
    expect(scored(morning({ hrvMs: hrvAt(-7) }))).toMatchObject({ score: 0, capped: 20 });
    expect(scored(morning({ hrvMs: hrvAt(6) }))).toMatchObject({ score: 100, capped: -10 });
  });

  it('shares a missing input’s weight out in proportion', () => {
    const low = { hrvMs: hrvAt(-2) };
    expect(scored(morning({ ...low, sleepMin: null }))).toMatchObject({ score: 25, inputsUsed: 2 });
    expect(scored(morning({ ...low, restingHr: null }))).toMatchObject({
      score: 21,
      inputsUsed: 2,
    });
    expect(scored(morning({ ...low, restingHr: 0, sleepMin: 1441 }))).toMatchObject({
      score: 10,
      inputsUsed: 1,
    });
  });

  it('leaves resting HR out until it has five days of its own', () => {
    const withDays = (count: number) =>
      morning({}).map((day, index) =>
        index >= count && day.date < TODAY ? { ...day, restingHr: null } : day,
      );
    expect([4, 5].map((count) => scored(withDays(count)).inputsUsed)).toEqual([2, 3]);
  });

  it('floors the deviations of steady readings', () => {
    const steady = usualDays(14, { hrvMs: 60, restingHr: 50 });
    const table = [
      ...steady,
      dayAgo(0, { hrvMs: 60 * Math.exp(0.01), restingHr: 51, sleepMin: 480 }),
    ];
    expect(pointsOf(table)).toEqual([10, -12, 0]);
  });

  it('looks at the 14 days before and no others', () => {
    const outside = [dayAgo(15, { hrvMs: 400 }), dayAgo(-1, { hrvMs: 5 })];
    expect(scored([...outside, ...morning({ hrvMs: hrvAt(-2) })]).score).toBe(30);
  });

  it('is withheld when access is denied', () => {
    expect(recoveryOn(morning({}), TODAY, 'denied')).toEqual({ state: 'denied' });
  });
});

describe('with no score', () => {
  it.each([
    [3, 3, 3],
    [5, 5, 1],
  ])('%i days up to today count as %i, with a score in %i', (count, days, daysToFirstScore) => {
    expect(today(usualDays(count, {}, 0))).toEqual({
      state: 'building',
      days,
      cause: { kind: 'tooFewDays', daysToFirstScore },
    });
  });

  it('does not promise tomorrow when a reading is about to leave the baseline', () => {
    const table = [dayAgo(14, { hrvMs: 60 }), ...usualDays(4, {}, 0)];
    expect(today(table)).toMatchObject({ days: 5, cause: { daysToFirstScore: 2 } });
  });

  it('waits for today’s HRV', () => {
    expect(today(morning({ hrvMs: 0 }))).toMatchObject({ days: 5, cause: { kind: 'noHrvToday' } });
  });

  it('says that HRV never arrives', () => {
    expect(today(usualDays(20, { hrvMs: null }, 0))).toEqual({
      state: 'building',
      days: 0,
      cause: { kind: 'noHrv', hasOtherReadings: true },
    });
  });
});

describe('HRV methods and sources', () => {
  const iphone = usualDays(14, { source: 'ios', hrvMethod: 'sdnn' });

  it('builds a new baseline, and is not red, on a first RMSSD day after SDNN', () => {
    const table = [...iphone, dayAgo(0, { source: 'android', hrvMs: 38, hrvMethod: 'rmssd' })];
    expect(today(table)).toMatchObject({
      state: 'building',
      days: 1,
      cause: { kind: 'newMethod' },
    });
  });

  it('lets a typed HRV join the baseline that is there, and stay in it', () => {
    expect(scored([...iphone, dayAgo(0, { source: 'typed', hrvMs: hrvAt(-1) })]).score).toBe(30);
    const typedBetween = iphone.map((day, index) =>
      index < 12 ? { ...day, source: 'typed' as const, hrvMethod: undefined } : day,
    );
    const back = dayAgo(0, { source: 'ios', hrvMethod: 'sdnn', hrvMs: hrvAt(-1) });
    expect(scored([...typedBetween, back]).score).toBe(30);
  });

  it('lets typed readings of no stated source join the first source that is named later', () => {
    const whoop = usualDays(3, { hrvMethod: 'rmssd', wearable: 'whoop' }, 0);
    const typed = usualDays(12, { source: 'typed' }, 3);
    expect(scored([...typed, ...whoop]).score).toBe(scored(usualDays(15, {}, 0)).score);
  });

  it('keeps the store’s baseline under an import from another wearable', () => {
    const whoop = usualDays(14, { hrvMs: 120, hrvMethod: 'rmssd' });
    const next = dayAgo(0, { source: 'ios', hrvMethod: 'sdnn', hrvMs: hrvAt(-1) });
    expect(scored([...whoop, ...iphone, next]).score).toBe(30);
  });

  it('takes each field from the first source that has it', () => {
    const table = [
      ...morning({ source: 'ios', sleepMin: 540 }),
      dayAgo(0, { source: 'typed', hrvMs: hrvAt(-2) }),
    ];
    expect(pointsOf(table)).toEqual([-20, 0, 4]);
  });
});

describe('for any readings', () => {
  const RUNS = { seed: 20270210, numRuns: 400 };
  const hrv = fc.double({ min: 1, max: 500, noNaN: true });
  const day = fc.record({
    hrvMs: fc.oneof(hrv, fc.integer({ min: 55, max: 70 })),
    restingHr: fc.option(fc.integer({ min: 0, max: 170 })),
    sleepMin: fc.option(fc.integer({ min: 0, max: 1500 })),
  });
  const tables = fc
    .array(day, { minLength: 6, maxLength: 20 })
    .map((days) =>
      days.map((fields, index) => dayAgo(index, { ...fields, confirmedHrvMs: fields.hrvMs })),
    );

  it('is an integer from 0 to 100 that its points add up to', () => {
    fc.assert(
      fc.property(tables, (table) => {
        const { score, inputs, capped } = scored(table);
        expect(Number.isInteger(score) && score >= 0 && score <= 100).toBe(true);
        expect(inputs.reduce((sum, { points }) => sum + points, 50 + capped)).toBe(score);
        for (const { points, weight, z } of inputs) {
          expect(Math.abs(points - 20 * weight * z)).toBeLessThan(1);
        }
      }),
      RUNS,
    );
  });

  it('is never lowered by a better HRV', () => {
    fc.assert(
      fc.property(tables, hrv, hrv, ([first, ...rest], a, b) => {
        const scoreWith = (hrvMs: number) =>
          scored([{ ...first!, hrvMs, confirmedHrvMs: hrvMs }, ...rest]).score;
        expect(scoreWith(Math.max(a, b))).toBeGreaterThanOrEqual(scoreWith(Math.min(a, b)));
      }),
      RUNS,
    );
  });

  it('does not depend on the order of the records', () => {
    fc.assert(
      fc.property(tables, (table) => {
        expect(scored([...table].reverse())).toEqual(scored(table));
      }),
      RUNS,
    );
  });
});
