import { restLengthsOf, restSecAfter, roleOf } from './rest';

const ROLES = ['warmup', 'work', 'accessory'] as const;

it('rests 180 s and 90 s, and after a warm-up less only when asked', () => {
  const usual = restLengthsOf();
  expect(ROLES.map((role) => restSecAfter(role, usual))).toEqual([180, 180, 90]);
  expect(ROLES.map((role) => restSecAfter(role, { ...usual, warmup: 45 }))).toEqual([45, 180, 90]);
});

it('gives an added set the role of its exercise', () => {
  const set = { exercise: 'curl', reps: 10, kg: 20 };
  const lift = { sets: [], prescribed: [{ ...set, role: 'accessory' as const }] };
  expect([roleOf(lift, set), roleOf(lift, { ...set, exercise: 'squat' })]).toEqual([
    'accessory',
    'work',
  ]);
});
