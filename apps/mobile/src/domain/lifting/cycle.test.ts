import { deleteRecord } from '../records/recordSet';
import { plusDays } from '../time/civil';
import { toKg } from '../units/units';
import { prescribeLifts } from './prescribe';
import { answeredLoad, progressOffers, currentLoadsOf, type OfferAnswer } from './currentLoads';
import { Lifter, short } from './testing/lifter';

const lifter = (options = {}) =>
  new Lifter('5/3/1', { days: 2, oneRepMaxKg: { squat: 140 }, ...options });
const offersOf = ({ records, today }: Lifter) =>
  progressOffers(currentLoadsOf(records, today), today);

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
    const squats = lifter()
      .ahead()
      .flatMap(({ origins }) => origins.filter((origin) => origin.exercise === 'squat'));
    expect([0, 3, 4, 8].map((week) => [squats[week]?.kg, squats[week]?.provisional])).toEqual([
      [126, false],
      [126, false],
      [131, true],
      [136, true],
    ]);
  });

  it('rises by 2.5 and 5 kg, or by 5 and 10 lb, once the deload is done', () => {
    const metric = lifter();
    metric.repeat(6);
    expect(metric.load('squat')).toBe(126);
    metric.repeat(2);
    expect([metric.load('squat'), metric.load('bench')]).toEqual([131, 92.5]);

    const oneRepMaxKg = { squat: toKg(315, 'lb'), bench: toKg(225, 'lb') };
    const imperial = lifter({ unit: 'lb', oneRepMaxKg });
    expect(imperial.plan('squat')[0]).toBe('5×185 5×215 5+×240');
    imperial.repeat(8);
    expect([imperial.load('squat'), imperial.load('bench')]).toEqual([293.5, 207.5]);
  });

  it('skips no step for a missed, an eased or a deleted session', () => {
    const athlete = lifter();
    athlete.miss();
    expect(athlete.plan('squat')[0]).toBe(FIRST_CYCLE[0]);
    athlete.lift();
    athlete.lift(short('squat'), { neutral: true });
    expect(athlete.plan('squat')[0]).toBe(FIRST_CYCLE[0]);
    expect(offersOf(athlete)).toEqual([]);
    athlete.lift();
    const log = athlete.lift();
    expect(athlete.plan('squat')[0]).toBe(FIRST_CYCLE[1]);
    athlete.apply(deleteRecord('SessionLog', log.id));
    expect(athlete.plan('squat')[0]).toBe(FIRST_CYCLE[0]);
  });

  it('takes no step for a coming session that will not count', () => {
    const athlete = lifter();
    const [first, , second] = athlete.ahead();
    const isNeutral = ({ id }: { id: string }) => id === first?.slot.id;
    const sets = prescribeLifts(athlete.records, athlete.today, { isNeutral });
    expect(sets.get(second!.slot.id)?.sets).toEqual(first?.sets);
  });

  it('keeps the place in the cycle when the max is edited', () => {
    const athlete = lifter();
    athlete.repeat(2);
    athlete.set('squat', { kg: 100 });
    expect(athlete.plan('squat')[0]).toBe('3×70 3×80 3+×90');
  });

  it.each<[OfferAnswer, number]>([
    ['hold', 126],
    ['cut', 113.4],
    ['continue', 131],
  ])('after missed reps, "%s" leads to a next cycle at %d kg', (answer, kg) => {
    const athlete = lifter();
    athlete.lift(short('squat'));
    expect(offersOf(athlete)).toMatchObject([
      { reason: 'missedReps', lifts: [{ exercise: 'squat' }] },
    ]);
    athlete.set('squat', answeredLoad(athlete.records, athlete.liftState('squat'), answer));
    expect(offersOf(athlete)).toEqual([]);
    athlete.repeat(7);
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
      { reason: 'layoff', lifts: [{ exercise: 'squat' }, { exercise: 'bench' }] },
    ]);
  });

  it('starts an accessory from the load that was last used', () => {
    const athlete = lifter();
    athlete.lift((set) => (set.exercise === 'dumbbellRow' ? { kg: 30 } : {}));
    expect(athlete.plan('dumbbellRow', 'accessory')[0]).toBe('10×30 10×30 10×30');
  });
});
