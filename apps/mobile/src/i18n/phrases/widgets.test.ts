import { derivedId } from '@rlt/records';

import { trainingDayOn } from '@/domain/day/day';
import type { DayLift, DayRun } from '@/domain/day/types';
import { applyEdits, putRecord, type Edit } from '@/domain/records/recordSet';
import { datesIn, daysBetween, localTime, plusDays } from '@/domain/time/civil';
import { METRIC, roundTo, type Units } from '@/domain/units/units';
import { entryAt } from '@/domain/widgets/content';
import { daySnapshotsOf, trainingMorningsOf, SIGNED_OUT } from '@/domain/widgets/snapshots';

import { newAthlete } from '../../../../../tools/sample/athlete';
import { simulateTraining } from '../../../../../tools/sample/simulateTraining';
import { readingsForBand } from '../../../../../tools/sample/readings';
import { dateText } from './dates';
import { liftTitle } from './lifting';
import { morningReminderText, widgetTimeline } from './widgets';

const MONDAY = '2027-02-01';
const RACE_DAY = '2027-06-06';
const ATHLETE = newAthlete({ startedOn: MONDAY });
const FOREVER = Date.UTC(2040, 0);

const contextOn = (today: string, edits: Edit[] = [], records = ATHLETE) =>
  ({ records: applyEdits(records, edits), today, healthAccess: 'unavailable' }) as const;

const DAYS = datesIn({ from: MONDAY, to: RACE_DAY }).map((date) =>
  trainingDayOn(contextOn(MONDAY), date),
);
const REST_DAY = DAYS.find(({ sessions }) => sessions.length === 0)!.date;
const HARD_DAY = DAYS.find(
  ({ sessions: [run, lift] }) => run?.kind === 'run' && run.run.type === 'tempo' && lift,
)!;
const [TEMPO, LIFT] = HARD_DAY.sessions as [DayRun, DayLift];

/** What the widget shows at a moment, when the app was last open on `context.today`. */
function shown(
  context: ReturnType<typeof contextOn>,
  { at = localTime(context.today), entitledUntil = FOREVER, units = METRIC as Units } = {},
) {
  return entryAt(widgetTimeline(daySnapshotsOf(context, entitledUntil), units), +at)!.content;
}

test('a training day shows its run, then its lift, and the days to the race', () => {
  expect(shown(contextOn(HARD_DAY.date))).toEqual({
    heading: dateText(HARD_DAY.date),
    rows: [
      { kind: 'run', title: 'Tempo run', detail: `${TEMPO.run.km} km` },
      { kind: 'lift', title: liftTitle(LIFT.sets), detail: `${LIFT.sets.length} sets` },
    ],
    message: '',
    countdownFigure: String(daysBetween(HARD_DAY.date, RACE_DAY)),
    countdownCaption: 'days to the marathon',
  });
});

test('a red day shows the sessions as eased', () => {
  const mainSets = LIFT.sets.filter(({ role }) => role !== 'accessory').length;
  expect(shown(contextOn(HARD_DAY.date, readingsForBand('red', HARD_DAY.date))).rows).toMatchObject(
    [
      { title: 'Easy run', detail: `${roundTo(TEMPO.run.km * 0.7, 0.1)} km · Eased` },
      { detail: `${mainSets} sets · Eased` },
    ],
  );
});

test("distances are in the athlete's unit", () => {
  const { rows } = shown(contextOn(HARD_DAY.date), { units: { distance: 'mi', weight: 'lb' } });
  expect(rows[0]!.detail).toMatch(/^[\d.]+ mi$/);
});

test('a session that is logged shows as done', () => {
  const lived = simulateTraining(ATHLETE, { from: MONDAY, to: MONDAY });
  expect(shown(contextOn(MONDAY, [], lived)).rows[0]!.detail).toMatch(/ · Done$/);
});

test('a rest day says so, and keeps the countdown', () => {
  expect(shown(contextOn(REST_DAY))).toMatchObject({
    rows: [],
    message: 'Rest day',
    countdownCaption: 'days to the marathon',
  });
});

test('a third session is counted, since there is no room to show it', () => {
  const extra = { ...HARD_DAY.sessions[0]!.planned, id: derivedId('PlannedSession', 'extra') };
  const { rows, message } = shown(contextOn(HARD_DAY.date, [putRecord('PlannedSession', extra)]));
  expect([rows.length, message]).toEqual([2, '+1 more']);
});

test('the day turns over at local midnight, with the app closed', () => {
  const midnight = localTime('2027-02-02', 0);
  const before = shown(contextOn(MONDAY), { at: new Date(+midnight - 1) });
  const after = shown(contextOn(MONDAY), { at: midnight });
  expect(before).toMatchObject({ heading: 'Mon 1 Feb', countdownFigure: '125' });
  expect(after).toMatchObject({ heading: 'Tue 2 Feb', countdownFigure: '124' });
  expect(after).toEqual(shown(contextOn('2027-02-02')));
});

test('after two weeks unopened it asks for the app, and shows no old day', () => {
  expect(shown(contextOn(MONDAY), { at: localTime('2027-02-15') }).heading).toBe('Mon 15 Feb');
  expect(shown(contextOn(MONDAY), { at: localTime('2027-02-16', 0) })).toMatchObject({
    rows: [],
    message: 'Open the app to see today’s plan',
    countdownFigure: '',
  });
});

test('the countdown runs down to race day, and then stops', () => {
  const eve = contextOn(plusDays(RACE_DAY, -1));
  expect(shown(eve)).toMatchObject({
    countdownFigure: '1',
    countdownCaption: 'day to the marathon',
  });
  expect(shown(eve, { at: localTime(RACE_DAY) })).toMatchObject({
    rows: [{ kind: 'run', title: 'Marathon', detail: '42.2 km' }],
    countdownFigure: 'Today',
    countdownCaption: 'Marathon',
  });
  expect(shown(eve, { at: localTime(plusDays(RACE_DAY, 1)) }).countdownFigure).toBe('');
});

test('the plan gives way at the moment that the subscription ends', () => {
  const entitledUntil = +localTime('2027-02-02', 15);
  const at = (ms: number) => shown(contextOn(MONDAY), { at: new Date(ms), entitledUntil });
  const needed = { rows: [], message: 'Subscription needed', countdownFigure: '' };
  expect(at(entitledUntil - 1).heading).toBe('Tue 2 Feb');
  expect(at(entitledUntil)).toMatchObject(needed);
  expect(shown(contextOn(MONDAY), { entitledUntil: 0 })).toMatchObject(needed);
});

test('signed out, nothing of the plan is left', () => {
  expect(widgetTimeline(SIGNED_OUT, METRIC).map(({ content }) => content)).toEqual([
    {
      heading: 'Run + Lift',
      rows: [],
      message: 'Sign in to see today’s plan',
      countdownFigure: '',
      countdownCaption: '',
    },
  ]);
});

test('a reminder comes at seven on each training morning, while the subscription lasts', () => {
  const mornings = trainingMorningsOf(
    daySnapshotsOf(contextOn(MONDAY), +localTime('2027-02-07', 6)),
  );
  const trainingDays = DAYS.slice(0, 6).filter(({ sessions }) => sessions.length > 0);
  expect(trainingDays.length).toBeLessThan(6);
  expect(mornings.map(({ at }) => at)).toEqual(trainingDays.map(({ date }) => +localTime(date, 7)));
});

test('a reminder lists what is still to do', () => {
  expect(morningReminderText(HARD_DAY, METRIC)).toEqual({
    title: 'Today’s training',
    body: `Tempo run · ${TEMPO.run.km} km\n${liftTitle(LIFT.sets)}`,
  });
  expect(morningReminderText(DAYS.at(-1)!, METRIC).title).toBe('Race day');
});
