import fc from 'fast-check';

import { applyEdits, EMPTY_RECORDS } from '../records/recordSet';
import { fromKg, roundLoad, toKg } from '../units/units';
import { exerciseOf } from './catalogue';
import { defineExercise } from './edits';
import { barLoadOf, loadableKg, nextLoadKg, outgrownLoadKg, stepKgOf } from './loads';

const [squat, bench, row] = ['squat', 'bench', 'dumbbellRow'].map((id) =>
  exerciseOf(EMPTY_RECORDS, id),
);
const owning = (barKg, platesKg) => ({ units: 'metric', equipment: { barKg, platesKg } }) as const;
const HOME = owning(15, [10, 5, 5, 2.5, 0.5]);
const POUNDS = { units: 'imperial' } as const;
const anyLoad = fc.double({ min: 0, max: 480, noNaN: true });
const SEEDED = { seed: 16, numRuns: 300 };

it('rounds to 2.5 kg or 5 lb with nothing listed, and can load every such step', () => {
  fc.assert(
    fc.property(anyLoad, (kg) => {
      expect(loadableKg(kg, squat, undefined)).toBe(roundLoad(kg, 'kg'));
      expect(loadableKg(kg, squat, POUNDS)).toBe(roundLoad(kg, 'lb'));
      expect(barLoadOf(roundLoad(kg, 'kg'), squat, undefined)).toBeDefined();
      expect(barLoadOf(roundLoad(kg, 'lb'), squat, POUNDS)).toBeDefined();
    }),
    SEEDED,
  );
});

it('finds the nearest load of any plates, as trying every choice of them does', () => {
  const plates = fc.array(fc.constantFrom(25, 20, 15, 10, 5, 2.5, 2, 1.25, 0.5, 0.25), {
    minLength: 1,
    maxLength: 8,
  });
  fc.assert(
    fc.property(plates, fc.integer({ min: 2000, max: 20_000 }), (platesKg, hundredths) => {
      const [kg, user] = [hundredths / 100, owning(20, platesKg)];
      const loads = platesKg.reduce((sums, p) => sums.flatMap((s) => [s, s + 2 * p]), [20]);
      const [nearest] = loads.sort((a, b) => Math.abs(a - kg) - Math.abs(b - kg) || b - a);
      expect(loadableKg(kg, squat, user)).toBe(nearest);
      const { perSideKg } = barLoadOf(nearest, squat, user) as { perSideKg: number[] };
      expect(perSideKg.reduce((sum, plate) => sum + 2 * plate, 20)).toBe(nearest);
      const count = (list, size) => list.filter((plate) => plate === size).length;
      expect(perSideKg.every((size) => count(perSideKg, size) <= count(platesKg, size))).toBe(true);
    }),
    SEEDED,
  );
});

it('loads the largest plates first, but not at the cost of the load', () => {
  expect(barLoadOf(107.5, squat, undefined)).toMatchObject({ perSideKg: [20, 20, 2.5, 1.25] });
  expect(barLoadOf(80, squat, owning(20, [20, 15, 15]))).toMatchObject({ perSideKg: [15, 15] });
  const { perSideKg } = barLoadOf(toKg(185, 'lb'), squat, POUNDS) as { perSideKg: number[] };
  expect(perSideKg.map((kg) => Math.round(fromKg(kg, 'lb')))).toEqual([45, 25]);
});

it('never raises a load to the bar, and leaves dumbbells to the usual steps', () => {
  expect(loadableKg(11, bench, HOME)).toBe(10);
  expect(barLoadOf(10, bench, HOME)).toEqual({ kind: 'belowBar' });
  expect([loadableKg(21.1, bench, HOME), loadableKg(21.1, row, HOME)]).toEqual([21, 20]);
  expect(barLoadOf(20, row, HOME)).toBeUndefined();
});

it('says which loads the plates cannot make', () => {
  expect(barLoadOf(23.5, squat, HOME)).toEqual({ kind: 'cannotMake', nearestKg: 25 });
  const records = { ...EMPTY_RECORDS, User: [HOME] } as never;
  const set = { exercise: 'squat', reps: 5, kg: 61, role: 'work' } as const;
  expect(outgrownLoadKg(records, [{ ...set, exactKg: 90 }])).toBe(61);
  expect(outgrownLoadKg(records, [set, { ...set, exercise: 'legPress', kg: 90 }])).toBeUndefined();
});

it('steps to the next load that can be made', () => {
  expect([21, 61, 12.5].map((kg) => nextLoadKg(kg, 1, squat, HOME))).toEqual([25, 61, 15]);
  expect([21, 15, 0].map((kg) => nextLoadKg(kg, -1, squat, HOME))).toEqual([20, 12.5, 0]);
  expect([41, 500].map((kg) => nextLoadKg(kg, 1, squat, undefined))).toEqual([42.5, 500]);
});

it('takes an own exercise’s finer step', () => {
  const { id, edit } = defineExercise(EMPTY_RECORDS, { name: 'Y raise', stepKg: 1 });
  const raise = exerciseOf(applyEdits(EMPTY_RECORDS, [edit]), id);
  expect([loadableKg(3.8, raise, HOME), nextLoadKg(4, 1, raise, HOME)]).toEqual([4, 5]);
  expect([raise, squat, bench].map((one) => stepKgOf(one, 'kg'))).toEqual([1, 5, 2.5]);
});
