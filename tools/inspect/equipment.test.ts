import { answerTo } from './build';

const REQUEST = {
  today: '2027-01-06',
  race: { distance: 'M', date: '2027-05-16' },
  runPlanId: 'm-intermediate-18',
  oneRepMaxKg: { squat: 62, bench: 45, deadlift: 120, press: 30 },
  equipment: { barKg: 15, platesKg: [10, 5, 5, 2.5, 0.5] },
};
const answer = (change) => answerTo(JSON.stringify({ ...REQUEST, ...change }));
const LOADS = REQUEST.equipment.platesKg.reduce(
  (sums, kg) => sums.flatMap((sum) => [sum, sum + 2 * kg]),
  [15],
);

it.each(['5/3/1', '5x5', 'RSS'])('gives %s only loads that the plates make', (liftProgram) => {
  const barbell = answer({ liftProgram })
    .sessions.flatMap(({ detail }) => detail.sets ?? [])
    .filter(({ role, kg }) => role !== 'accessory' && kg >= 15);
  expect(barbell.filter(({ kg }) => !LOADS.includes(kg))).toEqual([]);
  expect(barbell.some(({ kg }) => kg % 2.5 !== 0)).toBe(true);
});

it('says once that the plates run out, and refuses plates that are none', () => {
  const { warnings } = answer({ liftProgram: '5/3/1' });
  expect(warnings.filter(({ message }) => /61 kg at most/.test(message))).toHaveLength(1);
  const equipment = { barKg: 15, platesKg: [-5] };
  expect(answer({ liftProgram: '5x5', equipment }).error).toMatch(/^equipment.platesKg/);
});
