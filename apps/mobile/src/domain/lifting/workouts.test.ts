import { LIFT_PROGRAM_IDS, liftProgramTemplateSchema } from '@rlt/records';

import { buildProblemText } from '@/i18n/phrases/calendar';

import { build, tryBuild } from '../builder/testing/athletes';
import { exerciseOf } from '../exercises/catalogue';
import { defineExercise } from '../exercises/edits';
import { applyEdits, EMPTY_RECORDS, putRecord } from '../records/recordSet';
import { conflictsIn } from '../schedule/conflicts';
import { calendarOf } from '../schedule/timeline';
import { currentLoadsOf } from './currentLoads';
import { itemsOf, routineOf, withItems, withSwap } from './editWorkouts';
import { prescribeLifts } from './prescribe';
import { programOf } from './programs';
import { Lifter, short } from './testing/lifter';
import { ROUTINES, SWAPS, UPPER_LOWER } from './testing/routines';
import { workoutsOf } from './workouts';

const namesAhead = (athlete: Lifter, count: number) =>
  athlete
    .ahead()
    .slice(0, count)
    .map(({ sets }) => [...new Set(sets.map((set) => set.exercise))].join(' '));

it.each(LIFT_PROGRAM_IDS)('has %s as a valid template whose days fit its cycle', (id) => {
  const { template } = programOf(id);
  expect(liftProgramTemplateSchema.parse(template)).toEqual(template);
  expect(template.slots.at(-1).dayIndex).toBeLessThan(template.cycleDays);
});

describe('a swap', () => {
  const swapped = (swaps, days = 3) => new Lifter('5/3/1', { days, preferences: { swaps } });

  it('spreads the other lifts over the week when one is left out, and keeps its accessory', () => {
    expect(namesAhead(swapped({ press: null }), 3)).toEqual([
      'squat calfRaise',
      'bench dumbbellRow chinUp',
      'deadlift legRaise',
    ]);
    expect(swapped({ press: null }, 4).ahead()).toHaveLength(3 * 12);
  });

  it('starts the new lift from an estimate, and gives each its own load', () => {
    const athlete = swapped({ deadlift: 'romanianDeadlift' });
    const first = athlete.load('romanianDeadlift');
    expect(first).toBeGreaterThan(80);
    expect(first).toBeLessThan(150);
    athlete.repeat(13);
    expect(athlete.load('romanianDeadlift')).toBeGreaterThan(first);
    athlete.options.preferences.swaps = {};
    athlete.enrol('5/3/1');
    expect(athlete.load('deadlift')).toBe(198);
  });

  it('is made again, or taken back, from the exercise that is shown', () => {
    const once = withSwap('5/3/1', {}, 'press', 'dumbbellPress');
    expect(withSwap('5/3/1', once, 'dumbbellPress', 'dip').swaps).toEqual({ press: 'dip' });
    expect(withSwap('5/3/1', once, 'dumbbellPress', 'press').swaps).toEqual({});
  });
});

it('adds, edits and removes accessories, and counts heavy ones as leg work', () => {
  const [chinUps] = itemsOf('5/3/1', workoutsOf('5/3/1')[0]);
  const lunges = { exercise: 'walkingLunge', sets: 2, reps: 12, kg: 15 };
  const added = withItems('5/3/1', {}, 0, [{ ...chinUps, sets: 1 }, lunges]);
  const athlete = new Lifter('5/3/1', { days: 4, preferences: withItems('5/3/1', added, 1, []) });
  expect(namesAhead(athlete, 2)).toEqual(['press chinUp walkingLunge', 'deadlift']);
  expect(athlete.plan('chinUp', 'accessory')[0]).toBe('8×0');
  expect(athlete.plan('walkingLunge', 'accessory')[0]).toBe('12×15 12×15');
  expect(athlete.ahead()[0].slot.lowerBody).toBe(true);
});

describe('an own routine', () => {
  const lifter = (days?: number) =>
    new Lifter('own', { days, preferences: { routine: UPPER_LOWER } });

  it.each([undefined, 2, 3])('takes its workouts in turn at %s days a week', (days) => {
    const usual = UPPER_LOWER.map((items) => items.map(({ exercise }) => exercise).join(' '));
    const names = namesAhead(lifter(days), 12);
    expect(names.slice(0, 2).sort()).toEqual(usual.slice(0, 2));
    for (const workout of usual) expect(names.filter((name) => name === workout)).toHaveLength(3);
  });

  it('rises a step when every rep is made, with a load for each scheme', () => {
    const athlete = lifter();
    athlete.lift(short('row'));
    athlete.repeat(3);
    const loads = currentLoadsOf(athlete.records, athlete.today);
    const of = (id) => loads.filter(({ exercise }) => exercise === id).map(({ kg }) => kg);
    expect(['bench', 'row', 'pushUp', 'squat', 'romanianDeadlift'].map(of)).toEqual([
      [77.5],
      [60],
      [0],
      [102.5, 72.5],
      [85],
    ]);
  });

  it('keeps a load through an edit of the routine', () => {
    const athlete = lifter();
    athlete.repeat(4);
    const { preferences } = athlete.options;
    const [bench] = routineOf(preferences)[0];
    Object.assign(preferences, withItems('own', preferences, 0, [{ ...bench, sets: 1, reps: 5 }]));
    athlete.enrol('own');
    expect(athlete.plan('bench')[0]).toBe('5×77.5');
  });

  it('rises to the next load that the plates make', () => {
    const athlete = lifter();
    const equipment = { barKg: 20, platesKg: [20, 10, 10] };
    athlete.apply(putRecord('User', { ...athlete.records.User[0], equipment }));
    athlete.lift();
    expect(athlete.load('row')).toBe(80);
  });

  it.each([
    [{ routine: [] }, /routine is empty/],
    [{ routine: [UPPER_LOWER[0], []] }, /Workout 2 is empty/],
    [{ routine: [[UPPER_LOWER[0][0], UPPER_LOWER[0][0]]] }, /Workout 1 has Bench press twice/],
    [{ routine: [[UPPER_LOWER[0][0]]], swaps: { bench: null } }, /nothing to lift/],
  ])('refuses %j', (preferences, message) => {
    expect(buildProblemText(tryBuild({ liftProgram: 'own', preferences }).problem)).toMatch(
      message,
    );
  });
});

describe('a built calendar', () => {
  function expectTrueSlots({ records, warnings }) {
    const calendar = calendarOf(records);
    const lifts = prescribeLifts(records, calendar[0].date);
    const untrue = calendar.filter(({ id, kind, lowerBody }) => {
      if (kind !== 'lift') return false;
      const { sets } = lifts.get(id);
      const hasLegs = sets.some(({ exercise }) => exerciseOf(records, exercise).lowerBody);
      return hasLegs !== lowerBody || !sets.some(({ role }) => role === 'work');
    });
    expect(untrue).toEqual([]);
    if (warnings.length === 0) expect(conflictsIn(calendar)).toEqual([]);
  }

  it.each(LIFT_PROGRAM_IDS)('marks as leg days those that hold heavy legs in %s', (liftProgram) => {
    for (const swaps of SWAPS) expectTrueSlots(build({ liftProgram, preferences: { swaps } }));
  });

  it('does so for routines, at any number of days', () => {
    for (const routine of ROUTINES) {
      for (const liftsPerWeek of [undefined, 1, 3]) {
        expectTrueSlots(build({ liftProgram: 'own', preferences: { routine, liftsPerWeek } }));
      }
    }
  });

  it('asks an own exercise, not its name, whether it is leg work', () => {
    const sled = defineExercise(EMPTY_RECORDS, { name: 'Sled', lowerBody: true });
    const rack = defineExercise(EMPTY_RECORDS, { name: 'Squat rack curl' });
    const routine = [sled, rack].map(({ id }) => [{ exercise: id, sets: 3, reps: 5, kg: 20 }]);
    const before = applyEdits(EMPTY_RECORDS, [sled.edit, rack.edit]);
    const built = build({ liftProgram: 'own', preferences: { routine } }, before);
    expectTrueSlots(built);
    expect(calendarOf(built.records).some(({ lowerBody }) => lowerBody)).toBe(true);
  });
});
