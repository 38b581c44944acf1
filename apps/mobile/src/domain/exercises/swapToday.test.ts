import { derivedId } from '@rlt/records';

import { toShownLift } from '@/i18n/phrases/watch';

import {
  athleteOn,
  doneAsAsked,
  liftOn,
  runLogged,
  START,
  withRecovery,
} from '../day/testing/scenes';
import { applySet } from '../logging/applySet';
import { withEdits } from '../offers/preview';
import { mergeChange } from '../records/merge';
import { putRecord } from '../records/recordSet';
import { proposeMove } from '../schedule/moves';
import { conflictingRun } from '../schedule/overview';
import { calendarOf } from '../schedule/timeline';
import { localTime, plusDays } from '../time/civil';
import { legWorkProblem } from './swapAdvice';
import { swapToday, withoutSwaps } from './swapToday';

const athlete = athleteOn(START, { liftProgram: '5x5', oneRepMaxKg: { squat: 200, bench: 120 } });
const liftDays = calendarOf(athlete.records).flatMap(({ kind, date }) =>
  kind === 'lift' ? date : [],
);
const morning = { ...athlete, today: liftDays[0] };

const targetOf = (context) => ({ sessionId: liftOn(context).id });
const swap = (context, from, to) =>
  withEdits(context, swapToday(context, targetOf(context), from, to));
const finished = (context) => withEdits(context, [doneAsAsked(context, liftOn(context))]);
const held = (context, date?) => [
  ...new Set(liftOn(context, date).sets.map((set) => set.exercise)),
];
const loads = (context, exercise, date?) =>
  liftOn(context, date).sets.flatMap((set) => (set.exercise === exercise ? set.kg : []));

function withSetsDone(context, count) {
  return liftOn(context)
    .sets.slice(0, count)
    .reduce((sofar, { reps, kg }, index) => {
      const report = {
        id: derivedId('User', index),
        at: +localTime(context.today, 9),
        index,
        reps,
        kg,
      };
      return withEdits(sofar, applySet(sofar, targetOf(context), report)!.edits);
    }, context);
}

it('swaps for one day, from an estimate, and the next such workout is as planned', () => {
  const swapped = swap(morning, 'bench', 'dumbbellBench');
  expect(held(swapped)).toEqual(['squat', 'dumbbellBench', 'row']);
  expect(loads(swapped, 'dumbbellBench')).toEqual([10, 15, 20, 20, 20, 20, 20]);
  const after = finished(swapped);
  expect(held(after, liftDays[2])).toEqual(['squat', 'bench', 'row']);
  expect(loads(after, 'bench', liftDays[2])).toEqual(loads(morning, 'bench'));
});

it('starts a stand-in from its own last load', () => {
  const lastWeek = putRecord('SessionLog', {
    id: derivedId('SessionLog', 'extra'),
    kind: 'lift',
    source: 'manual',
    prescribed: [],
    date: plusDays(START, -7),
    sets: [{ exercise: 'dumbbellBench', reps: 5, kg: 32.5 }],
  });
  const swapped = swap(withEdits(morning, [lastWeek]), 'bench', 'dumbbellBench');
  expect(loads(swapped, 'dumbbellBench').at(-1)).toBe(32.5);
});

it('swaps again, swaps back, leaves out and restores', () => {
  const twice = swap(swap(morning, 'bench', 'dumbbellBench'), 'dumbbellBench', 'pushUp');
  expect(loads(twice, 'pushUp')).toEqual([0, 0, 0, 0, 0]);
  expect(liftOn(swap(twice, 'pushUp', 'bench')).sets).toEqual(liftOn(morning).sets);
  const dropped = swap(twice, 'row', null);
  expect(held(dropped)).toEqual(['squat', 'pushUp']);
  const restored = withEdits(dropped, withoutSwaps(dropped.records, liftOn(dropped)));
  expect(liftOn(restored).sets).toEqual(liftOn(morning).sets);
});

it('keeps an exercise left out when another phone changes the same day', () => {
  const before = swap(morning, 'bench', 'pushUp');
  const choiceIn = ({ records }) => records.SessionChoice[0];
  const change = { before: choiceIn(before), after: choiceIn(swap(before, 'row', null)) };
  const merged = mergeChange('SessionChoice', change, { ...change.before, undone: true }, false);
  expect(held(withEdits(morning, [putRecord('SessionChoice', merged)]))).toEqual([
    'squat',
    'pushUp',
  ]);
});

it('eases a stand-in on a red day, and shows it on the watch with its plates', () => {
  const swapped = swap(morning, 'squat', 'frontSquat');
  const red = withRecovery('red', swapped);
  expect([swapped, red].map((day) => loads(day, 'frontSquat').at(-1))).toEqual([72.5, 57.5]);
  const { sets } = toShownLift(liftOn(red), red.records);
  expect(sets[2]).toMatchObject({ name: 'Front squat', plates: '15 + 2.5 + 1.25 a side' });
});

it('gives the watch the loads that the athlete’s plates make', () => {
  const equipment = { barKg: 20, platesKg: [20, 20, 5, 0.5] };
  const home = withEdits(morning, [putRecord('User', { ...morning.records.User[0], equipment })]);
  const topOn = (context) => toShownLift(liftOn(context), context.records).sets[2];
  expect(topOn(home).loads.slice(-6)).toEqual([70, 71, 100, 101, 110, 111]);
  expect(topOn(morning).loads).toBeUndefined();
});

it('keeps the sets that are done, and raises no lift that was swapped part-way', () => {
  const warm = swap(withSetsDone(morning, 2), 'squat', 'legPress');
  expect([loads(warm, 'squat').length, loads(warm, 'legPress').length]).toEqual([2, 5]);

  const begun = swap(withSetsDone(morning, 4), 'squat', 'legPress');
  expect(liftOn(begun).log).toMatchObject({ skipped: [4, 5, 6], sets: { length: 4 } });
  expect(loads(begun, 'legPress')).toHaveLength(3);
  expect(toShownLift(liftOn(begun), begun.records).sets[0].name).toBe('Leg press');
  const next = { ...begun, today: liftDays[1] };
  expect(loads(next, 'squat').at(-1)).toBe(100);
});

it('applies the conflict rule to what the day holds', () => {
  const eve = plusDays(liftDays[1], -1);
  const run = calendarOf(athlete.records).find(
    (one) => one.kind === 'run' && one.detail.type === 'long',
  );
  const moved = withEdits({ ...athlete, today: liftDays[1] }, [
    putRecord('PlannedSession', { ...run, date: eve }),
    runLogged(eve, {}, { id: run.id, run: run.detail } as never),
  ]);
  const conflictIn = (context) => conflictingRun(context, liftOn(context))?.date;
  const upper = held(moved)
    .filter((id) => id === 'squat' || id === 'deadlift')
    .reduce((sofar, id) => swap(sofar, id, null), moved);
  const [kept] = held(upper);
  expect([moved, upper, swap(upper, kept, 'legPress')].map(conflictIn)).toEqual([
    eve,
    undefined,
    eve,
  ]);
  expect(legWorkProblem(upper, targetOf(upper), 'legPress')).toBe('legsAfterKeyRun');
  expect(legWorkProblem(upper, targetOf(upper), 'pushUp')).toBeUndefined();
});

it('tells a leg day and judges a move by what the day holds', () => {
  const date = liftDays[3];
  const target = { sessionId: liftOn(morning, date).id };
  const swapOn = (context, from, to) => withEdits(context, swapToday(context, target, from, to));
  const upper = ['squat', 'deadlift'].reduce((sofar, id) => swapOn(sofar, id, null), morning);
  const legs = swapOn(upper, held(upper, date)[0], 'legPress');
  const isLegDay = (context) => liftOn(context, date).lowerBody;
  expect([morning, upper, legs].map(isLegDay)).toEqual([true, false, true]);

  const long = calendarOf(athlete.records).findLast(
    (one) => one.kind === 'run' && one.detail.type === 'long' && one.date < plusDays(date, 14),
  );
  const toEve = ({ records, today }) => proposeMove(records, today, long.id, plusDays(date, -1));
  const isClear = (context) => toEve(context).verdict === 'clear';
  expect([morning, upper, legs].map(isClear)).toEqual([false, true, false]);

  // The swaps stay behind, so the lift that moves is a leg day again.
  const { records, today } = upper;
  const moved = proposeMove(records, today, target.sessionId, plusDays(long.date, 1));
  expect(moved).toMatchObject({ askedEdits: [{ data: { lowerBody: true } }] });
  expect(moved.verdict).not.toBe('clear');
});
