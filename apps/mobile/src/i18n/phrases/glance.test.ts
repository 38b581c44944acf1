import { athleteOn, dayIn, liftOn, runOn, TUE, withRecovery } from '@/domain/day/testing/scenes';
import { steadyStep } from '@/domain/running/runs';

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
