import type { HealthDaily } from '@rlt/records';

import { recoverySentence, insightText } from '@/i18n/phrases/recovery';
import { readingTakeaway, scoreTakeaway, trendTakeaway } from '@/i18n/phrases/recoveryHistory';

import { historySpan, hrvTrendSeries, recoveryHistory } from './history';
import { insightsOn } from './insights';
import { recoveryOn } from './score';
import {
  dayAgo,
  hrvAt,
  morning,
  restingHrAt,
  scored,
  TODAY,
  usualDays,
} from './testing/healthDays';

const insights = (table: HealthDaily[]) => insightsOn(table, TODAY, 'granted');
const kinds = (table: HealthDaily[]) => insights(table).map(({ kind }) => kind);

describe('insights', () => {
  const red = (daysAgo: number) => dayAgo(daysAgo, { hrvMs: 65, restingHr: 50, sleepMin: 200 });

  it('has none for an ordinary red day, or without access', () => {
    expect(kinds(morning({ hrvMs: hrvAt(-2) }))).toEqual([]);
    expect(insightsOn(morning({ hrvMs: 20 }), TODAY, 'denied')).toEqual([]);
  });

  it('suggests rest at a score of 10, not 11', () => {
    expect(insights(morning({ hrvMs: hrvAt(-4) }))).toEqual([{ kind: 'veryLow', score: 10 }]);
    expect(kinds(morning({ hrvMs: hrvAt(-3.9) }))).toEqual([]);
  });

  it('suggests rest on the third red day in a row, and a gap breaks the row', () => {
    const before = usualDays(14, {}, 4);
    expect(insights([...before, red(2), red(1), red(0)])).toEqual([{ kind: 'redStreak', days: 3 }]);
    expect(kinds([...before, red(3), red(1), red(0)])).toEqual([]);
  });

  it('points out inputs that disagree', () => {
    const [insight] = insights(morning({ hrvMs: hrvAt(2), restingHr: restingHrAt(-2) }));
    expect(insightText(insight!).message).toMatch(
      /^In your favour, HRV is 17% above your average\. Against that, resting HR is 4 bpm above/,
    );
  });

  it('points out a green day on under six hours of sleep', () => {
    expect(insights(morning({ hrvMs: hrvAt(3), sleepMin: 359 }))).toEqual([
      { kind: 'shortSleep', sleepMin: 359 },
    ]);
    expect(kinds(morning({ hrvMs: hrvAt(3), sleepMin: 360 }))).toEqual(['mixedSignals']);
  });

  it('sees a long slump that the 14-day baseline has absorbed', () => {
    const slump = usualDays(21, {}, 0).map((day) => ({ ...day, hrvMs: day.hrvMs! * 0.8 }));
    const table = [...usualDays(50, {}, 21), ...slump];
    expect(scored(table).band).toBe('yellow');
    expect(kinds(table)).toEqual(['lowHrvTrend']);
    expect(kinds(usualDays(71, {}, 0))).toEqual([]);
  });

  it('does not take a change of method for a slump', () => {
    const newPhone = usualDays(7, { hrvMs: 38, hrvMethod: 'rmssd' }, 0);
    expect(kinds([...usualDays(60, { hrvMethod: 'sdnn' }, 7), ...newPhone])).toEqual([]);
  });
});

describe('the one sentence', () => {
  it.each([
    [morning({}), 'Your readings are all within your normal range.'],
    [morning({ hrvMs: hrvAt(-2), sleepMin: 500 }), 'HRV is 15% below your average.'],
    [morning({ sleepMin: 380 }), 'Train as planned, though you slept only 6 h 20 min.'],
    [morning({ sleepMin: 560 }), 'A good sign: you slept a full 9 h 20 min.'],
    [morning({ restingHr: 43 }), 'Resting HR is 7 bpm below your average.'],
    [usualDays(5, {}, 0), 'Your first score comes tomorrow.'],
    [usualDays(14), 'No HRV yet today.'],
    [[], 'No HRV has arrived yet, and the score needs it.'],
  ])('names the cause (%#)', (table, sentence) => {
    expect(recoverySentence(recoveryOn(table, TODAY, 'granted'))).toBe(sentence);
  });
});

describe('the history', () => {
  const table = morning({ hrvMs: hrvAt(-2) }).filter(({ date }) => date !== '2027-02-08');
  const history = recoveryHistory(table, historySpan(TODAY, 0), 'granted');

  it('has 30 days to a page, and leaves a missing day as a gap', () => {
    expect(historySpan(TODAY, 1)).toEqual({ from: '2026-12-13', to: '2027-01-11' });
    expect(history.series.hrvMs).toHaveLength(30);
    expect(history.series.hrvMs[27]).toMatchObject({ date: '2027-02-08', value: undefined });
    expect(history.series.score[27]?.value).toBeUndefined();
  });

  it('puts each chart into words', () => {
    expect(scoreTakeaway(history)).toBe('Scored on 9 of 30 days: 1 red, 8 yellow and 0 green.');
    expect(readingTakeaway('sleepMin', history.series.sleepMin)).toBe(
      'Averaged 8 h over 14 days, from 8 h to 8 h.',
    );
    expect(trendTakeaway(hrvTrendSeries(table, historySpan(TODAY, 0)))).toMatch(
      /^Your 7-day mean is 64 ms\. Its 60-day/,
    );
  });
});
