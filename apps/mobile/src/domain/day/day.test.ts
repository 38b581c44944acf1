import { BANDS, derivedId, LIFT_PROGRAM_IDS } from '@rlt/records';
import fc from 'fast-check';

import { putRecord } from '../records/recordSet';
import { startLift, withSet } from '../logging/liftLog';
import { withEdits } from '../offers/preview';
import { proposeMove } from '../schedule/moves';
import { changesOf } from './changes';
import { setSessionChoice, restoreSession, setAdjustmentUndone } from './choices';
import { trainingDayOn } from './day';
import { dayStateOf, dayNoticeOf } from './state';
import {
  athleteOn,
  dayIn,
  doneAsAsked,
  FRI,
  liftOn,
  MON,
  runLogged,
  runOn,
  SAT,
  SUN,
  THU,
  TUE,
  withRecovery,
  WED,
} from './testing/scenes';
import type { DayContext, DaySession } from './types';

const marathoner = athleteOn(dayIn(1, MON));
const on = (today: string): DayContext => ({ ...marathoner, today });
const hardDay = on(dayIn(5, TUE));
const raceDay = dayIn(18, SUN);

const todays = (context: DayContext): DaySession[] =>
  trainingDayOn(context, context.today).sessions;
const workOf = (session: DaySession) => (session.kind === 'run' ? session.run : session.sets);
const undo = (context: DayContext, undone = true, sessions = todays(context)): DayContext =>
  withEdits(context, setAdjustmentUndone(context.records, sessions, undone));

function begun(context: DayContext, index = 0): DayContext {
  const lift = liftOn(context);
  const log = startLift(context.records, lift, { id: derivedId('SessionLog'), date: lift.date });
  const set = { exercise: 'squat', reps: 5, kg: 40, index };
  return withEdits(context, [putRecord('SessionLog', withSet(log, set))]);
}

describe('a red day', () => {
  const red = withRecovery('red', hardDay);

  it('turns a hard run into an easy one at 70% of the distance', () => {
    const { planned, run, adjustment } = runOn(red);
    expect(planned.isHard).toBe(true);
    expect(run).toEqual({ type: 'easy', zone: 2, km: expect.closeTo(planned.detail.km * 0.7, 6) });
    expect(adjustment).toBe('eased');
  });

  it('drops loads to 80%, rounding once, with no accessories and no all-out set', () => {
    // The training max is 126 kg: 65% of it is 81.9, and 80% of that is 65.5.
    const { sets, prescribed, neutral } = liftOn(red);
    const squats = sets.filter((set) => set.exercise === 'squat' && set.role === 'work');
    expect(squats.map((set) => set.kg)).toEqual([65, 75, 85]);
    expect(prescribed.some((set) => set.role === 'accessory')).toBe(true);
    expect(sets.filter((set) => set.role === 'accessory' || set.allOut)).toEqual([]);
    expect(neutral).toBe(true);
  });

  it('lists each change with its before and after', () => {
    expect(changesOf(liftOn(red))).toEqual([
      { kind: 'load', exercise: 'squat', beforeKg: 107.5, afterKg: 85 },
      { kind: 'load', exercise: 'bench', beforeKg: 77.5, afterKg: 60 },
      { kind: 'accessories', before: 6, after: 0 },
    ]);
  });

  it.each([dayIn(5, THU), dayIn(5, SUN), raceDay])('leaves the run of %s alone', (date) => {
    const { run, planned, suggested } = runOn(withRecovery('red', on(date)));
    expect(run).toBe(planned.detail);
    expect(suggested).toBe('none');
  });

  it('changes no other day, and nothing without health access', () => {
    expect(liftOn(red, dayIn(5, FRI)).adjustment).toBe('none');
    expect(todays({ ...red, healthAccess: 'denied' })).toEqual(todays(hardDay));
  });

  it('stays behind when a session moves, and so does its undo', () => {
    const undone = undo(red);
    const move = proposeMove(undone.records, red.today, runOn(red).id, dayIn(5, WED));
    const moved = withEdits(undone, move.verdict === 'refused' ? [] : move.edits);
    expect(runOn(moved, dayIn(5, WED)).suggested).toBe('none');
    expect(runOn(withRecovery('red', { ...moved, today: dayIn(5, WED) })).adjustment).toBe('eased');
  });
});

describe('a green day', () => {
  const green = withRecovery('green', hardDay);

  it('adds one optional set after the last of the first lift, and changes no run', () => {
    const { sets, prescribed, adjustment, neutral, skipAdvised } = liftOn(green);
    const place = sets.findIndex((set) => set.optional);
    expect(sets[place]).toMatchObject({ exercise: 'squat', reps: 5, kg: 107.5, role: 'work' });
    expect(sets[place - 1]).toMatchObject({ exercise: 'squat', kg: 107.5, allOut: true });
    expect(sets.filter((set) => !set.optional)).toEqual(prescribed);
    expect([adjustment, neutral, skipAdvised]).toEqual(['pushed', false, undefined]);
    expect(runOn(green)).toEqual(runOn(hardDay));
  });

  it('advises against the set in a deload and in the taper', () => {
    const build = { ...marathoner.records.Enrollment[0], cutbacks: [dayIn(6, MON)] };
    const edits = [{ type: 'Enrollment', id: build.id, data: build }];
    const deload = withRecovery('green', withEdits(on(dayIn(6, MON)), edits));
    expect(liftOn(deload).skipAdvised).toBe('deload');
    expect(liftOn(withRecovery('green', on(dayIn(17, MON)))).skipAdvised).toBe('taper');
  });

  it('feeds the optional set only once it is done', () => {
    const kcal = (context: DayContext) =>
      trainingDayOn(context, context.today).nutrition?.kcal ?? NaN;
    const top = liftOn(green).sets.findIndex((set) => set.optional);
    expect(kcal(green)).toBe(kcal(hardDay));
    expect(kcal(begun(green))).toBe(kcal(hardDay));
    expect(Math.abs(kcal(begun(green, top)) - kcal(hardDay) - 12.5)).toBe(0.5);
  });
});

describe('undo', () => {
  it('can take one session back and leave the other', () => {
    const red = withRecovery('red', hardDay);
    const sessions = todays(undo(red, true, [runOn(red)]));
    expect(sessions.map(({ adjustment }) => adjustment)).toEqual(['none', 'eased']);
    expect(sessions.map(({ suggested }) => suggested)).toEqual(['eased', 'eased']);
  });

  it('restores the prescription exactly, and reapplying restores the adjustment', () => {
    const athletes = LIFT_PROGRAM_IDS.flatMap((liftProgram) =>
      (['metric', 'imperial'] as const).map((units) =>
        athleteOn(dayIn(1, MON), { liftProgram, user: { units } }),
      ),
    );
    const scene = fc.tuple(fc.constantFrom(...athletes), fc.nat(130), fc.constantFrom(...BANDS));
    let adjustedDays = 0;
    fc.assert(
      fc.property(scene, ([athlete, day, band]) => {
        const plain = { ...athlete, today: dayIn(1, day) };
        const adjusted = withRecovery(band, plain);
        const undone = undo(adjusted);
        if (todays(adjusted).some(({ adjustment }) => adjustment !== 'none')) adjustedDays += 1;

        expect(todays(undone).map(workOf)).toEqual(todays(plain).map(workOf));
        expect(todays(undone).every(({ adjustment }) => adjustment === 'none')).toBe(true);
        expect(trainingDayOn(undone, plain.today).nutrition).toEqual(
          trainingDayOn(plain, plain.today).nutrition,
        );
        expect(undone.records.PlannedSession).toBe(plain.records.PlannedSession);
        expect(todays(undo(undone, false))).toEqual(todays(adjusted));
      }),
      { seed: 3, numRuns: 200 },
    );
    expect(adjustedDays).toBeGreaterThan(40);
  });

  it('puts back a session that was left out', () => {
    const rested = withEdits(hardDay, [
      setSessionChoice(hardDay.records, runOn(hardDay), { relief: 'rest' }),
    ]);
    expect(runOn(rested)).toMatchObject({ status: 'skipped', cleared: 'rest' });
    const restored = withEdits(rested, restoreSession(rested.records, runOn(rested)));
    expect(runOn(restored)).toEqual(runOn(hardDay));
  });
});

describe('a session with a log', () => {
  it('is not changed by later health data', () => {
    const started = begun(withEdits(hardDay, [doneAsAsked(hardDay, runOn(hardDay))]));
    expect(todays(started).map(({ status }) => status)).toEqual(['done', 'started']);
    expect(todays(withRecovery('red', started))).toEqual(todays(started));

    const eased = begun(withRecovery('red', hardDay));
    expect(liftOn(withRecovery('green', eased))).toEqual(liftOn(eased));
    expect(liftOn(undo(eased)).adjustment).toBe('eased');
  });

  it('is done, where one without a log is skipped and is not piled onto the next day', () => {
    const ran = withEdits(hardDay, [doneAsAsked(hardDay, runOn(hardDay))]);
    const next = { ...ran, today: dayIn(5, WED) };
    const statuses = trainingDayOn(next, hardDay.today).sessions.map(({ status }) => status);
    expect(statuses).toEqual(['done', 'skipped']);
    expect(todays(next)).toEqual([]);
  });
});

it.each([
  [dayIn(0, SUN), 'beforePlan', null],
  [dayIn(5, TUE), 'training', null],
  [dayIn(5, WED), 'rest', null],
  [dayIn(18, TUE), 'training', 'raceWeek'],
  [dayIn(18, SAT), expect.any(String), 'raceEve'],
  [raceDay, 'raceDay', null],
  [dayIn(19, MON), 'afterRace', 'afterRace'],
  [dayIn(30, MON), 'planEnded', 'afterRace'],
])('says what kind of day %s is', (date, state, notice) => {
  const day = trainingDayOn(on(date), date);
  expect([dayStateOf(marathoner.records, day), dayNoticeOf(day)]).toEqual([state, notice]);
});

it('counts an extra run on a rest day as a finished day', () => {
  const date = dayIn(5, WED);
  const context = withEdits(on(date), [runLogged(date, { km: 4 })]);
  expect(trainingDayOn(context, date).extraLogs).toHaveLength(1);
  expect(dayStateOf(context.records, trainingDayOn(context, date))).toBe('finished');
});
