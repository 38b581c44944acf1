import { weekVerdict } from '@/i18n/phrases/review';

import { setSessionChoice } from '../day/choices';
import {
  withAbsence,
  athleteOn,
  dayIn,
  liftOn,
  MON,
  runLogged,
  runOn,
  SAT,
  THU,
  withPastLogged,
  WED,
} from '../day/testing/scenes';
import { putRecord } from '../records/recordSet';
import { unplannedLiftLog, startLift } from '../logging/liftLog';
import { withEdits } from '../offers/preview';
import { loadOf } from './load';
import { strengthTrends } from './strength';
import { weekTotalsOf } from './weekTotals';

const twoRuns = [dayIn(1, THU), dayIn(1, SAT)];
const lived = withPastLogged(athleteOn(dayIn(2, MON)), twoRuns);

it('counts skipped sessions as planned, and an extra run apart', () => {
  const skips = twoRuns.map((date) =>
    setSessionChoice(lived.records, runOn(lived, date), { relief: 'rest' }),
  );
  const totals = weekTotalsOf(
    withEdits(lived, [...skips, runLogged(dayIn(1, WED), {})]),
    twoRuns[0],
  );
  expect(totals).toMatchObject({
    sessions: { planned: 7, done: 5 },
    runs: { planned: 4, done: 2, extra: 1 },
  });
  expect(weekVerdict(totals)).toBe('2 skipped.');
});

it('does not call a week with cleared days all done', () => {
  const ill = twoRuns.reduce(
    (context, date) =>
      withAbsence(context, { reason: 'away', mode: 'clear', from: date, to: date }),
    lived,
  );
  expect(weekVerdict(weekTotalsOf(ill, twoRuns[0]))).toBe('2 left out while you were ill or away.');
});

describe('a lift’s load and strength', () => {
  const start = { id: 'lift', date: dayIn(1, MON) };
  const pressShownBy = (context, log) =>
    strengthTrends(withEdits(context, [putRecord('SessionLog', log)]).records, start.date).find(
      ({ exercise }) => exercise === 'press',
    ).recentKg;
  const extra = (kg) => ({
    ...unplannedLiftLog(start),
    sets: [{ exercise: 'press', reps: 6, kg }],
  });
  const monday = athleteOn(start.date);

  it('count an extra lift as a full one', () => {
    expect(loadOf(extra(50))).toBe(7 * 2.5);
    expect(pressShownBy(monday, extra(50))).toBeCloseTo(60);
  });

  it('take no figure from a light set of an extra lift', () => {
    expect(pressShownBy(monday, extra(20))).toBeNull();
  });

  it('take no figure from warm-ups, or from 5/3/1 without its all-out set', () => {
    const log = startLift(monday.records, liftOn(monday), start);
    const upTo = (end) => log.prescribed.slice(0, end).map((set, index) => ({ ...set, index }));
    const allOut = log.prescribed.findIndex((set) => set.allOut);
    expect(pressShownBy(monday, { ...log, program: '5x5', sets: upTo(1) })).toBeNull();
    expect(pressShownBy(monday, { ...log, sets: upTo(allOut) })).toBeNull();
    expect(pressShownBy(monday, { ...log, sets: upTo(allOut + 1) })).toBeGreaterThan(0);
  });
});
