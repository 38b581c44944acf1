import { drop, put, type Edit } from '../journal/journal';
import { withEdits } from '../offers/preview';
import { setAdjustmentUndone } from './choices';
import { dayOf } from './day';
import { mirrorsOf } from './mirrors';
import { athleteOn, dayIn, doneAsAsked, runOn, TUE, waking, WED } from './testing/scenes';
import type { DayContext } from './types';

const editsFor = (context: DayContext): Edit[] =>
  mirrorsOf(context).flatMap(({ edit }) => edit ?? []);
const mirrored = (context: DayContext): DayContext => withEdits(context, editsFor(context));

const today = dayIn(5, TUE);
const red = mirrored(waking('red', athleteOn(today)));
const ofToday = <Dated extends { date: string }>(records: readonly Dated[]): Dated[] =>
  records.filter(({ date }) => date === today);
const states = ({ journal }: DayContext): string[] =>
  ofToday(journal.PlannedSession)
    .map((each) => `${each.kind} ${each.status} ${each.adjustment}`)
    .sort();

it('stores the score, the target and the adjustment, and then has nothing to write', () => {
  expect(ofToday(red.journal.RecoveryScore)).toMatchObject([
    { score: 30, band: 'red', inputsUsed: 3 },
  ]);
  expect(ofToday(red.journal.NutritionTarget)).toMatchObject([dayOf(red, today).nutrition!]);
  expect(states(red)).toEqual(['lift planned eased', 'run planned eased']);
  expect(runOn(red).planned.detail).toEqual(runOn(athleteOn(today)).run);
  expect(editsFor(red)).toEqual([]);
});

it('follows an undo, a log and the turn of the day', () => {
  const undone = mirrored(withEdits(red, setAdjustmentUndone(red.journal, [runOn(red)], true)));
  expect(states(undone)).toEqual(['lift planned eased', 'run planned none']);
  const ran = withEdits(undone, [doneAsAsked(undone, runOn(undone))]);
  expect(states(mirrored({ ...ran, today: dayIn(5, WED) }))).toEqual([
    'lift skipped eased',
    'run done none',
  ]);
});

it('recalculates the targets to come after a change of weight, and keeps the past ones', () => {
  const heavier = put('User', { ...red.journal.User[0]!, weightKg: 80 });
  const { journal } = mirrored(withEdits({ ...red, today: dayIn(5, WED) }, [heavier]));
  expect(journal.NutritionTarget.map(({ proteinG }) => proteinG)).toEqual([
    135,
    ...Array(7).fill(144),
  ]);
});

it('removes a score whose readings are gone', () => {
  const deleted = ofToday(red.journal.HealthDaily).map(({ id }) => drop('HealthDaily', id));
  const after = mirrored(withEdits(red, deleted));
  expect(ofToday(after.journal.RecoveryScore)).toEqual([]);
  expect(states(after)).toEqual(['lift planned none', 'run planned none']);
});

it('lets a phone without health access agree with one that has it, whichever writes first', () => {
  const denied = mirrored({ ...waking('red', athleteOn(today)), healthAccess: 'denied' });
  expect(denied.journal.RecoveryScore).toEqual([]);
  const granted = mirrored({ ...denied, healthAccess: 'granted' });
  expect(states(granted)).toEqual(states(red));
  expect(editsFor({ ...granted, healthAccess: 'denied' })).toEqual([]);
});
