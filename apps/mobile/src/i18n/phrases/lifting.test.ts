import { Lifter, short } from '@/domain/lifting/testing/lifter';

import { originText } from './loads';

it.each([
  [200, 'Down 10% from 100 kg, after 3 misses in a row.'],
  [20, 'After 3 misses, 10% off rounds back to this load. You can lower it under Plans.'],
])('says what three misses did to a squat with a 1RM of %d kg', (squat, sentence) => {
  const athlete = new Lifter('5x5', { oneRepMaxKg: { squat } });
  athlete.repeat(3, short('squat'));
  expect(originText(athlete.liftState('squat'), 'kg')).toBe(sentence);
});
