import { derivedId } from '@rlt/records';

import { deleteRecord, putRecord } from '../records/recordSet';
import { toKg } from '../units/units';
import { Lifter, short, START } from './testing/lifter';

const exercisesAhead = (athlete: Lifter) =>
  athlete.ahead().map(({ sets }) => [...new Set(sets.map((set) => set.exercise))].join(' '));

describe('5×5', () => {
  it('starts at half the 1RM, with the row at 70% of the bench, and alternates A and B', () => {
    const athlete = new Lifter('5x5');
    expect(['squat', 'bench', 'row'].map((lift) => athlete.load(lift))).toEqual([100, 50, 35]);
    expect(exercisesAhead(athlete).slice(0, 3)).toEqual([
      'squat bench row',
      'squat press deadlift',
      'squat bench row',
    ]);
    expect(athlete.plan('deadlift')[0]).toBe('5×110');
  });

  it('check 6: 5×5 at 100 kg makes the next squat 105 kg, and later ones provisional', () => {
    const athlete = new Lifter('5x5');
    athlete.lift();
    expect(athlete.plan('squat')[0]).toBe('5×105 5×105 5×105 5×105 5×105');
    expect(athlete.load('bench')).toBe(52.5);
    const [next, later] = athlete.ahead();
    expect(next?.origins[0]).toMatchObject({
      kg: 105,
      cause: 'rise',
      fromKg: 100,
      provisional: false,
    });
    expect(later?.origins[0]).toMatchObject({ kg: 105, provisional: true });
  });

  it('steps by 10 and 5 lb', () => {
    const oneRepMaxKg = { squat: toKg(370, 'lb'), bench: toKg(270, 'lb') };
    const athlete = new Lifter('5x5', { unit: 'lb', oneRepMaxKg });
    athlete.lift();
    expect([athlete.load('squat'), athlete.load('bench')]).toEqual([195, 140]);
  });

  it('drops 10% after three failures in a row, then counts afresh', () => {
    const athlete = new Lifter('5x5');
    athlete.repeat(2, short('squat'));
    athlete.miss();
    expect(athlete.load('squat')).toBe(100);
    athlete.lift(short('squat'));
    expect([athlete.load('squat'), athlete.load('bench')]).toEqual([90, 55]);
    athlete.repeat(2, short('squat'));
    expect(athlete.load('squat')).toBe(90);
    athlete.lift();
    athlete.repeat(2, short('squat'));
    expect(athlete.load('squat')).toBe(95);
  });

  it('fails a lighter load, builds on a heavier one, and passes over a lift that was left out', () => {
    const athlete = new Lifter('5x5');
    athlete.lift((set) =>
      set.exercise === 'row' ? null : { kg: set.exercise === 'squat' ? 97.5 : 60 },
    );
    expect(athlete.liftState('squat')).toMatchObject({ kg: 100, failures: 1 });
    expect(athlete.liftState('bench')).toMatchObject({ kg: 62.5, failures: 0 });
    expect(athlete.liftState('row')).toMatchObject({ kg: 35, failures: 0 });
  });

  it('gives no rise and no failure for an eased session, which still takes its turn', () => {
    const athlete = new Lifter('5x5');
    athlete.lift(short('squat'), { neutral: true });
    expect(athlete.liftState('squat')).toMatchObject({ kg: 100, failures: 0 });
    expect(athlete.load('bench')).toBe(50);
    expect(exercisesAhead(athlete)[0]).toBe('squat press deadlift');
  });

  it('lets the optional top set neither rescue nor spoil a session', () => {
    const outcome = (lastReps: number, topReps: number) => {
      const athlete = new Lifter('5x5');
      const log = athlete.lift();
      const prescribed = [...log.prescribed!, { ...log.prescribed![6]!, optional: true }];
      const top = { exercise: 'squat', kg: 100, reps: topReps, index: prescribed.length - 1 };
      const sets = [...log.sets.map((set, i) => (i === 6 ? { ...set, reps: lastReps } : set)), top];
      athlete.apply(putRecord('SessionLog', { ...log, prescribed, sets }));
      return athlete.load('squat');
    };
    expect([outcome(4, 5), outcome(5, 2)]).toEqual([100, 105]);
  });

  it('follows an edited or a deleted log', () => {
    const athlete = new Lifter('5x5');
    athlete.lift();
    const log = athlete.lift();
    expect(athlete.load('squat')).toBe(110);
    athlete.apply(
      putRecord('SessionLog', { ...log, sets: log.sets.map((set) => ({ ...set, reps: 4 })) }),
    );
    expect(athlete.liftState('squat')).toMatchObject({ kg: 105, failures: 1 });
    athlete.apply(deleteRecord('SessionLog', log.id));
    expect(athlete.liftState('squat')).toMatchObject({ kg: 105, failures: 0 });
  });

  it('never follows a miss with more weight, when an earlier log is mended into a success', () => {
    const athlete = new Lifter('5x5');
    const first = athlete.lift(short('squat'));
    athlete.lift(short('squat'));
    athlete.apply(
      putRecord('SessionLog', { ...first, sets: first.sets.map((set) => ({ ...set, reps: 5 })) }),
    );
    expect(athlete.liftState('squat')).toMatchObject({ kg: 100, failures: 1 });
  });

  it('counts a lift that was left unfinished once its day is over', () => {
    const athlete = new Lifter('5x5');
    athlete.lift(undefined, { inProgress: true });
    expect(athlete.load('squat')).toBe(105);
    athlete.today = START;
    expect(athlete.load('squat')).toBe(100);
  });

  it('counts a session once when two phones logged it', () => {
    const athlete = new Lifter('5x5');
    const log = athlete.lift(short('squat'));
    athlete.apply(putRecord('SessionLog', { ...log, id: derivedId('SessionLog', 'other phone') }));
    expect(athlete.liftState('squat').failures).toBe(1);
  });

  it('judges a log that carries no prescription against the load of its day', () => {
    const athlete = new Lifter('5x5');
    const sets = Array(5).fill({ exercise: 'squat', reps: 5, kg: 100 });
    athlete.lift(undefined, { prescribed: undefined, unit: undefined, sets });
    expect(athlete.load('squat')).toBe(105);
  });

  it('applies an edit before or after the day’s lift, as it happened, and can take it back', () => {
    const athlete = new Lifter('5x5');
    athlete.set('squat', { kg: 80 });
    athlete.lift();
    athlete.today = START;
    expect(athlete.load('squat')).toBe(85);
    const edit = athlete.set('squat', { kg: 120 });
    expect(athlete.load('squat')).toBe(120);
    athlete.apply(deleteRecord('TrainingMax', edit.id));
    expect(athlete.load('squat')).toBe(85);
  });

  it('is moved by no imported log', () => {
    const athlete = new Lifter('5x5');
    athlete.lift(undefined, { importId: derivedId('Import') });
    expect(athlete.load('squat')).toBe(100);
  });

  it('holds a load until it is released', () => {
    const athlete = new Lifter('5x5');
    athlete.set('row', { kg: 50, hold: 'always' });
    athlete.repeat(4);
    expect(athlete.load('row')).toBe(50);
    athlete.set('row', { hold: undefined });
    athlete.lift();
    expect(athlete.load('row')).toBe(52.5);
  });
});

describe('Radically Simple Strength', () => {
  it('ramps to a top set at 70% of the 1RM', () => {
    const athlete = new Lifter('RSS');
    expect(athlete.plan('squat', 'warmup')[0]).toBe('5×85 5×97.5 5×112.5 5×125');
    expect(athlete.plan('squat')[0]).toBe('5×140');
    expect(athlete.plan('deadlift', 'warmup')[0]).toBe('5×92.5 3×107.5 2×125 1×140');
  });

  it('changes its workouts after the 12th and the 24th', () => {
    const workouts = exercisesAhead(new Lifter('RSS'));
    expect([10, 11, 12, 23, 24, 25].map((index) => workouts[index])).toEqual([
      'squat bench deadlift',
      'squat press deadlift',
      'squat bench chinUp',
      'squat press deadlift',
      'squat bench chinUp',
      'press deadlift curl tricepsExtension',
    ]);
  });

  it('adds 2.5 kg for five reps, and takes 10% off after two misses', () => {
    const athlete = new Lifter('RSS');
    athlete.lift();
    athlete.lift(short('squat'));
    expect(athlete.load('squat')).toBe(142.5);
    athlete.lift(short('squat'));
    expect(athlete.load('squat')).toBe(127.5);
  });
});

describe('a change of program', () => {
  it('carries over the strength that 5×5 built', () => {
    const athlete = new Lifter('5x5', { oneRepMaxKg: { squat: 100 } });
    athlete.repeat(11);
    athlete.enrol('5/3/1');
    expect(athlete.load('squat')).toBeCloseTo(100 * (1 + 5 / 30) * 0.9);
  });

  it('does not take a light working load for the athlete’s strength', () => {
    const athlete = new Lifter('5x5');
    athlete.lift();
    athlete.enrol('5/3/1');
    expect(athlete.load('squat')).toBe(180);
  });

  it('starts 5×5 from the strength reached, and picks up its loads on a return', () => {
    const athlete = new Lifter('5/3/1', { days: 2 });
    athlete.repeat(12);
    athlete.enrol('5x5');
    expect([athlete.load('squat'), athlete.load('row')]).toEqual([145, 50]);
    athlete.repeat(3);
    athlete.enrol('5/3/1');
    expect(athlete.load('squat')).toBeCloseTo(185);
    athlete.repeat(2);
    athlete.enrol('5x5');
    expect(athlete.load('squat')).toBe(160);
    expect(exercisesAhead(athlete)[0]).toBe('squat press deadlift');
  });
});
