import { trainingDayOn } from '../day/day';
import {
  athleteOn,
  dayIn,
  FRI,
  runOn,
  SAT,
  SUN,
  THU,
  TUE,
  withRecovery,
} from '../day/testing/scenes';
import { carbLoading } from './carbLoading';
import { nutritionFor, restingKcal, type BodyProfile } from './targets';

const date = '2027-02-01';
const body: BodyProfile = { sex: 'male', birthYear: 1997, heightCm: 180, weightKg: 80 };
const REST = { runKm: 0, liftSets: 0 };

it.each([
  ['male', 1780],
  ['female', 1614],
  ['unspecified', 1697],
] as const)('follows Mifflin-St Jeor for a %s athlete', (sex, kcal) => {
  expect(restingKcal({ ...body, sex }, date)).toBe(kcal);
});

it('adds 1 kcal per kg and km, and 12.5 kcal a set, and gives carbs the remainder', () => {
  const rest = { date, kcal: 2314, proteinG: 144, carbsG: 290, fatG: 64 };
  expect(nutritionFor(body, date, REST)).toEqual(rest);
  const double = { date, kcal: 3314, proteinG: 144, carbsG: 477, fatG: 92 };
  expect(nutritionFor(body, date, { runKm: 10, liftSets: 16 })).toEqual(double);
});

it('never gives a negative target', () => {
  const { kcal, carbsG } = nutritionFor(
    { sex: 'female', birthYear: 1900, heightCm: 120, weightKg: 30 },
    '2100-01-01',
    REST,
  );
  expect([kcal, carbsG]).toEqual([0, 0]);
});

it('follows the day as adjusted', () => {
  const plain = athleteOn(dayIn(5, TUE));
  const [before, after] = [plain, withRecovery('red', plain)].map(
    (context) => trainingDayOn(context, plain.today).nutrition?.kcal ?? NaN,
  ) as [number, number];
  const saved = 75 * runOn(plain).run.km * 0.3 + 6 * 12.5;
  expect(Math.abs(before - after - saved)).toBeLessThanOrEqual(1);
});

it('loads carbohydrate on the two days before a marathon, and never for a 10K', () => {
  const loadingOn = (athlete, day) => {
    const { position, nutrition } = trainingDayOn(athlete, day);
    return carbLoading(position, nutrition);
  };
  const days = [THU, FRI, SAT, SUN].map((weekday) =>
    loadingOn(athleteOn(date), dayIn(18, weekday)),
  );
  expect(days.map((day) => day?.carbsG)).toEqual([undefined, 750, 750, undefined]);
  const { kcal, carbsG, proteinG, fatG } = days[2];
  expect(Math.abs(4 * (carbsG + proteinG) + 9 * fatG - kcal)).toBeLessThan(10);

  expect(loadingOn(athleteOn(date, { planId: '10k-intermediate-12' }), dayIn(12, SAT))).toBeNull();
});
