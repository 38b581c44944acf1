import { RECORD_SCHEMAS } from '@rlt/records';

import { exerciseName, exercisesMatching } from '@/i18n/phrases/exercises';

import { applyEdits, EMPTY_RECORDS } from '../records/recordSet';
import { allExercises, alternativesTo, exerciseOf, exerciseRecordOf, nameKey } from './catalogue';
import { defineExercise, editExercise, nameProblem } from './edits';

const bundled = allExercises(EMPTY_RECORDS);
const names = bundled.map(({ id }) => exerciseName(id));
const ZERCHER = { name: 'Zercher squat', equipment: 'barbell', lowerBody: true } as const;

it('names each bundled exercise once, and knows its leg work', () => {
  expect(new Set(names.map(nameKey)).size).toBe(bundled.length);
  const legWork = bundled.filter(({ id }) =>
    /squat|deadlift|lunge|leg press/i.test(exerciseName(id)),
  );
  expect(legWork.length).toBeGreaterThan(12);
  expect(legWork.filter(({ lowerBody }) => !lowerBody)).toEqual([]);
  expect(exerciseOf(EMPTY_RECORDS, 'calfRaise')).toMatchObject({
    lowerBody: false,
    worksLegs: true,
  });
});

it('offers the same movement first, and never heavy legs for anything else', () => {
  const ids = alternativesTo(EMPTY_RECORDS, 'press').map(({ id }) => id);
  expect(ids.slice(0, 2)).toEqual(['dumbbellPress', 'landminePress']);
  for (const { id, lowerBody } of bundled) {
    const others = alternativesTo(EMPTY_RECORDS, id);
    expect([id, others.length > 2]).toEqual([id, true]);
    expect([id, others.filter((other) => other.lowerBody !== lowerBody)]).toEqual([id, []]);
  }
});

it('finds an exercise however its name is typed', () => {
  const found = (query) => exercisesMatching(bundled, query).map(({ id }) => id);
  expect(found(' CHIN up')).toEqual(['chinUp']);
  expect(found('deadlift dumbbell')).toEqual(['dumbbellRomanianDeadlift', 'singleLegDeadlift']);
  expect(found('(.*')).toEqual([]);
});

it('refuses an empty, repeated or very long name', () => {
  const typed = [' \u200b\n', 'bench  PRESS', 'x'.repeat(61), 'x'.repeat(60)];
  expect(typed.map((name) => nameProblem(name, names))).toEqual([
    'empty',
    'repeated',
    'tooLong',
    undefined,
  ]);
});

it('makes one record of an exercise that two phones add', () => {
  const other = defineExercise(EMPTY_RECORDS, { name: ' zercher  SQUAT' });
  const { edit } = defineExercise(EMPTY_RECORDS, ZERCHER);
  expect(other.edit.id).toBe(edit.id);
  expect(exerciseOf(applyEdits(EMPTY_RECORDS, [edit]), other.id).lowerBody).toBe(true);
});

it('keeps a deleted exercise readable, and brings it back by its name', () => {
  const { id, edit } = defineExercise(EMPTY_RECORDS, ZERCHER);
  const added = applyEdits(EMPTY_RECORDS, [edit]);
  expect(allExercises(added).at(-1)).toMatchObject({ id, lowerBody: true });
  const deleted = applyEdits(added, [editExercise(added, id, { deleted: true, note: 'Towel' })]);
  expect(allExercises(deleted)).toHaveLength(bundled.length);
  expect([exerciseName(id), exerciseOf(deleted, id).lowerBody]).toEqual(['Zercher squat', true]);

  const again = defineExercise(deleted, { name: 'ZERCHER SQUAT' });
  const back = applyEdits(deleted, [again.edit]);
  expect(allExercises(back).at(-1)?.id).toBe(id);
  expect(exerciseRecordOf(back, again.id)?.note).toBe('Towel');
});

it.each(['__proto__', 'squat', '<b>{{exercise}}</b> $t(common.save)', 'Присед 🏋️'])(
  'keeps the name %s as text',
  (name) => {
    const { id, edit } = defineExercise(EMPTY_RECORDS, { name });
    expect(RECORD_SCHEMAS.Exercise.safeParse(edit.data).success).toBe(true);
    expect(exerciseName(id)).toBe(name);
    expect(exerciseOf(applyEdits(EMPTY_RECORDS, [edit]), id).lowerBody).toBe(false);
  },
);
