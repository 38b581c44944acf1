import { plusDays } from '../time/civil';
import { toKg } from '../units/units';
import { loadOffers } from './loadOffers';
import { prescribeLifts } from './prescribe';
import { Lifter, short } from './testing/lifter';

const lifter = (options = {}) =>
  new Lifter('5/3/1', { days: 2, oneRepMaxKg: { squat: 140 }, ...options });
const offersOf = ({ records, today }: Lifter) => loadOffers({ records, today });
const squatWeeks = (athlete: Lifter) =>
  athlete.ahead().flatMap(({ origins }) => origins.filter(({ exercise }) => exercise === 'squat'));

const FIRST_CYCLE = [
  '5×82.5 5×95 5+×107.5',
  '3×87.5 3×100 3+×112.5',
  '5×95 3×107.5 1+×120',
  '5×50 5×62.5 5×75',
];

describe('5/3/1', () => {
  it.each([2, 3, 4])('keeps its four-week cycle at %i days a week', (days) => {
    const athlete = lifter({ days, weeks: 4 });
    expect(athlete.load('squat')).toBe(126);
    expect(athlete.plan('squat')).toEqual(FIRST_CYCLE);
    for (const lift of ['bench', 'deadlift', 'press']) expect(athlete.plan(lift)).toHaveLength(4);
  });

  it('warms up in every week but the deload, and adds one or two accessories', () => {
    const athlete = lifter({ weeks: 4, days: 3 });
    expect(athlete.plan('squat', 'warmup')).toEqual(Array(3).fill('5×50 5×62.5 3×75'));
    for (const { sets } of athlete.ahead()) {
      expect([3, 6]).toContain(sets.filter((set) => set.role === 'accessory').length);
    }
  });

  it('shows the raised max in later cycles, as an assumption', () => {
    const squats = squatWeeks(lifter());
    expect([0, 3, 4, 8].map((week) => [squats[week]?.kg, squats[week]?.provisional])).toEqual([
      [126, false],
      [126, false],
      [131, true],
      [136, true],
    ]);
  });

  it('rises by 2.5 and 5 kg, or by 5 and 10 lb, when the next cycle begins', () => {
    const metric = lifter();
    metric.repeat(6);
    expect(metric.load('squat')).toBe(126);
    metric.repeat(3);
    expect([metric.load('squat'), metric.load('bench')]).toEqual([131, 92.5]);

    const oneRepMaxKg = { squat: toKg(315, 'lb'), bench: toKg(225, 'lb') };
    const imperial = lifter({ unit: 'lb', oneRepMaxKg });
    expect(imperial.plan('squat')[0]).toBe('5×185 5×215 5+×240');
    imperial.repeat(9);
    expect([imperial.load('squat'), imperial.load('bench')]).toEqual([293.5, 207.5]);
  });

  it('holds no lift back for a missed or an eased session', () => {
    const athlete = lifter();
    athlete.miss();
    athlete.lift(short('deadlift'), { neutral: true });
    expect(athlete.plan('squat')[0]).toBe(FIRST_CYCLE[1]);
    expect(athlete.ahead()[1]!.origins.map(({ week }) => week)).toEqual([2, 2]);
    expect(offersOf(athlete)).toEqual([]);
  });

  it('shows the same weeks ahead before and after an eased lift is logged', () => {
    const athlete = lifter();
    athlete.lift(undefined, { neutral: true });
    athlete.lift();
    const [today, ...later] = athlete.ahead();
    const isNeutral = ({ id }) => id === today.slot.id;
    const before = prescribeLifts(athlete.records, athlete.today, { isNeutral });
    athlete.lift(undefined, { neutral: true });
    expect(later.map(({ slot }) => before.get(slot.id).sets)).toEqual(
      athlete.ahead().map(({ sets }) => sets),
    );
  });

  it('repeats and skips no week when last week’s missed lift is filled in', () => {
    const athlete = lifter({ weeks: 4 });
    const { slot, sets } = athlete.ahead()[0];
    athlete.miss();
    athlete.repeat(2);
    const { today } = athlete;
    const missed = prescribeLifts(athlete.records, today).get(slot.id);
    expect(missed.sets).toEqual(sets);
    athlete.lift(undefined, {}, { slot, ...missed });
    athlete.today = today;
    expect(athlete.plan('squat')).toEqual(FIRST_CYCLE.slice(2));
  });

  it('raises no lift that had under two full sessions', () => {
    const athlete = lifter();
    for (let week = 1; week <= 4; week++) {
      athlete.lift(undefined, { neutral: week <= 2 });
      athlete.lift(undefined, { neutral: week === 1 });
    }
    athlete.lift();
    expect([athlete.load('squat'), athlete.load('deadlift')]).toEqual([126, 203]);
  });

  it.each([
    [[4, 8, 12], '123412341234', 136],
    [[3, 7, 11], '124123412341', 136],
    [[5, 9], '112341234123', 136],
    [[3, 6, 10], '121234123412', 136],
    [[4, 7, 11], '123412412341', 136],
  ])(
    'deloads on the cutbacks of weeks %j, and a short cycle raises nothing',
    (cutbacks, weeks, kg) => {
      const athlete = lifter({ cutbacks });
      const foreseen = squatWeeks(athlete);
      expect(foreseen.map(({ week }) => week).join('')).toBe(weeks);
      expect(foreseen.at(-1).kg).toBe(kg);
      athlete.repeat(22);
      expect(squatWeeks(athlete)).toMatchObject([{ week: foreseen.at(-1).week, kg }]);
    },
  );

  it('does not raise a max that was set after its cycle ended', () => {
    const athlete = lifter();
    athlete.repeat(8);
    athlete.today = athlete.ahead()[0].slot.date;
    athlete.set('squat', { kg: 120 });
    athlete.lift();
    expect(athlete.load('squat')).toBe(120);
  });

  it('keeps the place in the cycle when the max is edited', () => {
    const athlete = lifter();
    athlete.repeat(2);
    athlete.set('squat', { kg: 100 });
    expect(athlete.plan('squat')[0]).toBe('3×70 3×80 3+×90');
  });

  it.each<[string, number]>([
    ['hold', 126],
    ['cut', 113.4],
    ['continue', 131],
  ])('after missed reps, "%s" leads to a next cycle at %d kg', (answer, kg) => {
    const athlete = lifter();
    athlete.lift(short('squat'));
    expect(offersOf(athlete)).toMatchObject([
      { kind: 'missedReps', lifts: [{ exercise: 'squat' }] },
    ]);
    const [{ actions, declineEdits }] = offersOf(athlete);
    athlete.apply(...(actions.find(({ kind }) => kind === answer)?.edits ?? declineEdits));
    expect(offersOf(athlete)).toEqual([]);
    athlete.repeat(8);
    expect(athlete.load('squat')).toBe(kg);
    athlete.repeat(8);
    expect(athlete.load('squat')).toBeCloseTo(kg + 5);
  });

  it('offers a hold or a cut after three weeks without a lift', () => {
    const athlete = lifter();
    const { date } = athlete.lift();
    athlete.lift();
    athlete.today = plusDays(date, 20);
    expect(offersOf(athlete)).toEqual([]);
    athlete.today = plusDays(date, 21);
    expect(offersOf(athlete)).toMatchObject([
      { kind: 'layoff', lifts: [{ exercise: 'squat' }, { exercise: 'bench' }] },
    ]);
  });

  it('starts an accessory from the load that was last used', () => {
    const athlete = lifter();
    athlete.lift((set) => (set.exercise === 'dumbbellRow' ? { kg: 30 } : {}));
    expect(athlete.plan('dumbbellRow', 'accessory')[0]).toBe('10×30 10×30 10×30');
  });
});
