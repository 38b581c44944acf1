import { LIFT_PROGRAM_IDS, LIFT_TAPERS, prescribedSetSchema } from '@rlt/records';
import fc from 'fast-check';

import { exerciseOf } from '../exercises/catalogue';
import { putRecord } from '../records/recordSet';
import { plusDays } from '../time/civil';
import { fromKg, LOAD_STEP } from '../units/units';
import { checkpointOf } from './checkpoint';
import { estimateOneRepMax } from './maxes';
import { prescribeLifts } from './prescribe';
import { currentLoadsOf } from './currentLoads';
import { Lifter, short, START } from './testing/lifter';

const allOutLifts = (athlete: Lifter) => [
  ...new Set(
    athlete.ahead().flatMap(({ sets }) => sets.filter((s) => s.allOut).map((s) => s.exercise)),
  ),
];

it('estimates a 1RM from a recent best', () => {
  expect([1, 6, 0].map((reps) => estimateOneRepMax(100, reps))).toEqual([100, 120, 0]);
});

it('never raises a load to meet the bar', () => {
  const press = new Lifter('5x5', { oneRepMaxKg: { press: 25 } })
    .ahead()[1]!
    .sets.findLast((set) => set.exercise === 'press')!;
  expect(press.kg).toBe(12.5);
});

describe('the taper', () => {
  it('takes the all-out sets from the legs first, then from every lift', () => {
    expect(allOutLifts(new Lifter('5/3/1', { taper: 'noLegMax' }))).toEqual(['bench', 'press']);
    expect(allOutLifts(new Lifter('5/3/1', { taper: 'noMax' }))).toEqual([]);
  });

  it.each(LIFT_PROGRAM_IDS)('holds no new heaviest load in %s', (program) => {
    const athlete = new Lifter(program, { days: 2 });
    athlete.repeat(4);
    const lifted = athlete.records.SessionLog.flatMap((log) => log.sets);
    const heaviest = (lift) =>
      Math.max(...lifted.map((set) => (set.exercise === lift ? set.kg : 0)));
    athlete.enrol(program, 'noMax');
    const sets = athlete.ahead().flatMap((lift) => lift.sets);
    expect(sets.filter((set) => set.kg > heaviest(set.exercise))).toEqual([]);
  });

  it('stops the leg work of 5/3/1 at 80% of the training max', () => {
    const athlete = new Lifter('5/3/1', { taper: 'noMax', weeks: 3 });
    expect(athlete.plan('squat')[2]).toBe('5×135 3×145 1×145');
  });

  it.each(LIFT_PROGRAM_IDS)('makes race week short and light in %s', (program) => {
    const athlete = new Lifter(program, { taper: 'raceWeek' });
    const { sets } = athlete.ahead()[0]!;
    expect(sets.length).toBeLessThanOrEqual(6);
    expect(Math.max(...sets.map((set) => set.kg))).toBeLessThan(0.65 * athlete.load('bench'));
  });

  it.each(LIFT_PROGRAM_IDS)('counts no tapered session as a failure in %s', (program) => {
    const athlete = new Lifter(program, { taper: 'noMax' });
    const { kg } = athlete.liftState('squat');
    athlete.repeat(4, short('squat'));
    expect(athlete.liftState('squat')).toMatchObject({ kg, failures: 0 });
  });
});

describe('over any history', () => {
  const program = fc.constantFrom(...LIFT_PROGRAM_IDS);
  const max = fc.double({ min: 0, max: 500, noNaN: true });
  const deeds = ['lift', 'lift', 'lift', 'fail', 'ease', 'miss', 'edit', 'hold', 'enrol', 'unit'];
  const lives = fc
    .record({
      first: program,
      unit: fc.constantFrom('kg' as const, 'lb' as const),
      days: fc.integer({ min: 2, max: 4 }),
      oneRepMaxKg: fc.record({ squat: max, bench: max, deadlift: max, press: max }),
      steps: fc.array(
        fc.tuple(
          fc.constantFrom(...deeds),
          program,
          max,
          fc.constantFrom(undefined, ...LIFT_TAPERS),
        ),
        { minLength: 8, maxLength: 20 },
      ),
    })
    .map(({ first, steps, ...options }) => {
      const athlete = new Lifter(first, { ...options, weeks: 11 });
      for (const [deed, next, kg, taper] of steps) {
        if (deed === 'lift') athlete.lift();
        if (deed === 'fail') athlete.lift(short('squat'));
        if (deed === 'ease') athlete.lift(undefined, { neutral: true });
        if (deed === 'miss') athlete.miss();
        if (deed === 'edit') athlete.set('squat', { kg });
        if (deed === 'hold') athlete.set('bench', { hold: 'always' });
        if (deed === 'enrol') athlete.enrol(next, taper);
        if (deed === 'unit')
          athlete.apply(putRecord('User', { ...athlete.records.User[0]!, weightUnit: 'lb' }));
      }
      return athlete;
    });
  const runs = { seed: 531, numRuns: 40 };

  it('gives loggable sets on the rounding step, with legs exactly on lower-body days', () => {
    const property = fc.property(lives, (athlete) => {
      const unit = athlete.records.User[0]!.weightUnit!;
      for (const { slot, sets } of athlete.ahead()) {
        const steps = sets.map((set) => fromKg(set.kg, unit) / LOAD_STEP[unit]);
        expect(steps.filter((step) => Math.abs(step - Math.round(step)) > 1e-6)).toEqual([]);
        expect(prescribedSetSchema.array().min(3).safeParse(sets).error).toBeUndefined();
        expect(sets.some((set) => exerciseOf(athlete.records, set.exercise).lowerBody)).toBe(
          slot.lowerBody,
        );
      }
    });
    fc.assert(property, runs);
  });

  it('gives the same from a stored checkpoint as from every log', () => {
    const property = fc.property(lives, fc.nat(40), fc.nat(10), (athlete, days, extra) => {
      const { records, today } = athlete;
      const before = [plusDays(START, days), today].sort()[0]!;
      const checkpoint = JSON.parse(
        JSON.stringify(checkpointOf(records, records.SessionLog, before)),
      );
      // Some of the older logs are in the record set too, as after a look back in the calendar.
      const SessionLog = records.SessionLog.filter((log) => log.date >= plusDays(before, -extra));
      const recent = { ...records, SessionLog };
      expect(currentLoadsOf(recent, today, checkpoint)).toEqual(currentLoadsOf(records, today));
      const folded = prescribeLifts(recent, today, { checkpoint });
      for (const { slot, sets } of athlete.ahead()) expect(folded.get(slot.id)?.sets).toEqual(sets);
    });
    fc.assert(property, runs);
  });
});
