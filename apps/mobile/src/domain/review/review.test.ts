import { derivedId, type LoggedSet } from '@rlt/records';

import {
  withAbsence,
  athleteOn,
  dayIn,
  liftOn,
  MON,
  runLogged,
  runOn,
  SAT,
  SUN,
  THU,
  withPastLogged,
  TUE,
  WED,
} from '../day/testing/scenes';
import { applyEdits, putRecord, type Edit } from '../records/recordSet';
import { liftLogEdit, startLift } from '../logging/liftLog';
import { withEdits } from '../offers/preview';
import { reviewLoad } from './load';
import { strengthTrends } from './strength';
import { weekTotalsOf, weekToReview } from './weekTotals';

const { records: fresh } = athleteOn(dayIn(1, MON));

function lifted(date: string, sets: LoggedSet[], neutral = false): Edit {
  const id = derivedId('SessionLog', 'lift', date);
  const plannedSessionId = derivedId('PlannedSession', date);
  return putRecord('SessionLog', {
    id,
    plannedSessionId,
    date,
    kind: 'lift',
    source: 'manual',
    sets,
    neutral,
  });
}

const squat = (kg: number, rpe?: number): LoggedSet => ({ exercise: 'squat', reps: 6, kg, rpe });

it('counts a lift that was left unfinished as done, once its day is over', () => {
  const monday = athleteOn(dayIn(1, MON));
  const start = { id: derivedId('SessionLog', 'open'), date: monday.today };
  const log = startLift(monday.records, liftOn(monday), start);
  const begun = withEdits(monday, [liftLogEdit({ ...log, sets: [squat(60)] })]);
  expect(weekTotalsOf(begun, begun.today)).toMatchObject({ left: 7, lifts: { done: 0 } });
  expect(weekTotalsOf({ ...begun, today: dayIn(1, TUE) }, begun.today)).toMatchObject({
    sessions: { planned: 7, done: 1 },
    left: 6,
    lifts: { done: 1 },
  });
});

it('sets planned against done, counting an extra run and leaving out a cleared day', () => {
  const lived = withPastLogged(athleteOn(dayIn(2, SUN)), [dayIn(2, THU), dayIn(2, SAT)]);
  const away = withAbsence(lived, {
    reason: 'away',
    mode: 'clear',
    from: dayIn(2, SAT),
    to: dayIn(2, SAT),
  });
  const context = withEdits(away, [runLogged(dayIn(2, WED), { km: 3 })]);
  const km = (weekday: number): number => runOn(context, dayIn(2, weekday)).run.km;
  expect(weekTotalsOf(context, context.today)).toMatchObject({
    sessions: { planned: 6, done: 4 },
    skipped: 1,
    left: 1,
    runs: { planned: 3, done: 1, extra: 1 },
    km: { planned: km(TUE) + km(THU) + km(SUN), done: km(TUE) + 3 },
    lifts: { planned: 3, done: 3 },
  });
});

it('opens on last week until this one has a log', () => {
  expect(weekToReview(withPastLogged(athleteOn(dayIn(2, MON))))).toBe(dayIn(1, MON));
  expect(weekToReview(withPastLogged(athleteOn(dayIn(2, TUE))))).toBe(dayIn(2, MON));
});

describe('combined load', () => {
  const hour = (date: string, effort: number): Edit =>
    runLogged(date, { durationSec: 3600, effort });
  const month = applyEdits(
    fresh,
    [1, 2, 3, 4].flatMap((week) => [hour(dayIn(week, TUE), 5), hour(dayIn(week, SUN), 5)]),
  );
  const review = (edits: Edit[], today: string) =>
    reviewLoad(applyEdits(month, edits), dayIn(5, MON), today);

  it('is effort times minutes in both sports', () => {
    const edits = [hour(dayIn(5, TUE), 6), lifted(dayIn(5, WED), [squat(80, 6), squat(90, 10)])];
    const { weeks, total } = review(edits, dayIn(6, MON));
    expect(weeks.at(-1)).toEqual({ monday: dayIn(5, MON), run: 360, lift: 40 });
    expect(total).toBe(400);
  });

  it.each([
    [2, 'lighter'],
    [5, 'steady'],
    [9, 'spike'],
  ])('calls a week at effort %i %s', (effort, verdict) => {
    const edits = [TUE, SUN].map((day) => hour(dayIn(5, day), effort));
    expect(review(edits, dayIn(6, MON)).comparison).toMatchObject({ usual: 600, verdict });
  });

  it('compares a week under way with the same days of earlier weeks', () => {
    const { comparison } = review([hour(dayIn(5, TUE), 7)], dayIn(5, WED));
    expect(comparison).toEqual({ usual: 300, weeks: 4, partial: true, verdict: 'steady' });
  });

  it('has nothing to compare the first week with', () => {
    expect(reviewLoad(month, dayIn(1, MON), dayIn(2, MON)).comparison).toBeNull();
  });
});

describe('strength', () => {
  const trendWith = (...edits: Edit[]) =>
    strengthTrends(
      applyEdits(fresh, [lifted(dayIn(2, TUE), [squat(100)]), ...edits]),
      dayIn(9, MON),
    )[0];

  it.each([
    [110, 'rising'],
    [101, 'holding'],
    [90, 'slipping'],
  ])('reads %i kg after 100 kg as %s', (kg, verdict) => {
    expect(trendWith(lifted(dayIn(8, TUE), [squat(60), squat(kg)]))).toMatchObject({
      recentKg: expect.closeTo(kg * 1.2),
      change: { kg: expect.closeTo((kg - 100) * 1.2), verdict },
    });
  });

  it('does not take an eased session for lost strength', () => {
    const trend = trendWith(lifted(dayIn(8, TUE), [squat(80)], true));
    expect(trend).toMatchObject({ recentKg: null, change: null });
  });
});
