import { deleteRecord, putRecord, type Edit } from '../records/recordSet';
import { withEdits } from '../offers/preview';
import { setAdjustmentUndone } from './choices';
import { trainingDayOn } from './day';
import { derivedRecordsOf } from './derivedRecords';
import { athleteOn, dayIn, doneAsAsked, runOn, TUE, withRecovery, WED } from './testing/scenes';
import type { DayContext } from './types';

const editsFor = (context: DayContext): Edit[] =>
  derivedRecordsOf(context).flatMap(({ edit }) => edit ?? []);
const derived = (context: DayContext): DayContext => withEdits(context, editsFor(context));

const today = dayIn(5, TUE);
const red = derived(withRecovery('red', athleteOn(today)));
const ofToday = <Dated extends { date: string }>(records: readonly Dated[]): Dated[] =>
  records.filter(({ date }) => date === today);
const states = ({ records }: DayContext): string[] =>
  ofToday(records.PlannedSession)
    .map((each) => `${each.kind} ${each.status} ${each.adjustment}`)
    .sort();

it('stores the score, the target and the adjustment, and then has nothing to write', () => {
  expect(ofToday(red.records.RecoveryScore)).toMatchObject([
    { score: 30, band: 'red', inputsUsed: 3 },
  ]);
  expect(ofToday(red.records.NutritionTarget)).toMatchObject([
    trainingDayOn(red, today).nutrition!,
  ]);
  expect(states(red)).toEqual(['lift planned eased', 'run planned eased']);
  expect(runOn(red).planned.detail).toEqual(runOn(athleteOn(today)).run);
  expect(editsFor(red)).toEqual([]);
});

it('follows an undo, a log and the turn of the day', () => {
  const undone = derived(withEdits(red, setAdjustmentUndone(red.records, [runOn(red)], true)));
  expect(states(undone)).toEqual(['lift planned eased', 'run planned none']);
  const ran = withEdits(undone, [doneAsAsked(undone, runOn(undone))]);
  expect(states(derived({ ...ran, today: dayIn(5, WED) }))).toEqual([
    'lift skipped eased',
    'run done none',
  ]);
});

it('recalculates the targets to come after a change of weight, and keeps the past ones', () => {
  const heavier = putRecord('User', { ...red.records.User[0]!, weightKg: 80 });
  const { records } = derived(withEdits({ ...red, today: dayIn(5, WED) }, [heavier]));
  expect(records.NutritionTarget.map(({ proteinG }) => proteinG)).toEqual([
    135,
    ...Array(7).fill(144),
  ]);
});

it('removes a score whose readings are gone', () => {
  const deleted = ofToday(red.records.HealthDaily).map(({ id }) => deleteRecord('HealthDaily', id));
  const after = derived(withEdits(red, deleted));
  expect(ofToday(after.records.RecoveryScore)).toEqual([]);
  expect(states(after)).toEqual(['lift planned none', 'run planned none']);
});

it('lets a phone without health access agree with one that has it, whichever writes first', () => {
  const denied = derived({ ...withRecovery('red', athleteOn(today)), healthAccess: 'denied' });
  expect(denied.records.RecoveryScore).toEqual([]);
  const granted = derived({ ...denied, healthAccess: 'granted' });
  expect(states(granted)).toEqual(states(red));
  expect(editsFor({ ...granted, healthAccess: 'denied' })).toEqual([]);
});
