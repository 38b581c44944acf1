import {
  athleteOn,
  dayIn,
  liftOn,
  runOn,
  TUE,
  withAbsence,
  withRecovery,
} from '@/domain/day/testing/scenes';
import { ownExerciseId } from '@/domain/exercises/catalogue';
import { steadyStep } from '@/domain/running/runs';

import { sessionTitle } from './day';
import { glanceAt } from './glance';

const metric = { distance: 'km', weight: 'kg' };
const plain = athleteOn(dayIn(1, TUE));
const red = withRecovery('red', plain);

it('gives each main lift’s top set, and what an eased one was', () => {
  expect(glanceAt(liftOn(red), metric, null)).toEqual({
    work: ['Squat up to 5 × 85 kg', 'Bench press up to 5 × 60 kg'],
    notes: ['12 sets · 30 min', 'Was: Squat at 107.5 kg'],
  });
});

it('leaves a green day’s optional set out of the top set and the count', () => {
  const green = liftOn(withRecovery('green', plain));
  expect(glanceAt(green, metric, null)).toEqual(glanceAt(liftOn(plain), metric, null));
});

it('gives an effort, and no time, to an athlete with no paces', () => {
  const { work, notes } = glanceAt(runOn(red), metric, null);
  expect([...work, notes[0]]).toEqual(['Able to chat', 'Zone 2']);
});

it('gives a time trial as a track distance, without its warm-up', () => {
  const steps = [steadyStep(2, 2), steadyStep(3, 5), steadyStep(2, 2)];
  const run = { type: 'interval', km: 7, zone: 5, timeTrial: true, steps };
  const { work } = glanceAt({ ...runOn(plain), run }, { distance: 'mi', weight: 'lb' }, null);
  expect(work).toEqual(['3000 m as fast as you can hold']);
});

it('lists fewer lifts when their names are long, and keeps the figures on one line', () => {
  const sets = ['Safety bar box squat with a pause', 'Half-kneeling landmine press', 'Dips'].map(
    (name) => ({ exercise: ownExerciseId(name), role: 'work', reps: 6, kg: 80 }),
  );
  const lift = { ...liftOn(plain), sets };
  expect(sessionTitle(lift, metric)).toBe('Safety bar box squat with a pause and 2 more');
  expect(glanceAt(lift, metric, null).work).toEqual(['1 × 6 × 80 kg']);
});

it('says which lift an injury leaves out', () => {
  const { today } = plain;
  const injury = { reason: 'injured', stops: ['legs'], mode: 'clear', from: today, to: today };
  const { notes } = glanceAt(liftOn(withAbsence(plain, injury)), metric, null);
  expect(notes.at(-1)).toBe('Left out: Squat');
});
