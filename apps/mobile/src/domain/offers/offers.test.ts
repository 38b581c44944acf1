import { LIFT_PROGRAM_IDS } from '@rlt/records';

import { allRunPlans } from '@/data/runPlans';
import { offerText } from '@/i18n/phrases/offerTexts';

import { setAdjustmentUndone } from '../day/choices';
import { trainingDayOn, daySessionOf } from '../day/day';
import { dayStateOf } from '../day/state';
import {
  withAbsence,
  athleteOn,
  dayIn,
  FRI,
  liftOn,
  MON,
  runLogged,
  runOn,
  SAT,
  SUN,
  THU,
  withPastLogged,
  TUE,
  withRecovery,
  WED,
} from '../day/testing/scenes';
import type { DayContext } from '../day/types';
import { invertEdits } from '../records/testing/invertEdits';
import { addReadings } from '../readings/edits';
import { conflictsIn, isKeySession } from '../schedule/conflicts';
import { proposeMove } from '../schedule/moves';
import { calendarOf } from '../schedule/timeline';
import { datesIn, plusDays, weekOf } from '../time/civil';
import { unitsOf } from '../units/units';
import { declineOffer, offersFor, type Offer } from './offers';
import { previewOf, sessionsIn, withEdits } from './preview';
import { reportSoreLegs, soreOffers } from './today';
import type { OfferAction } from './types';

const kindsOf = (context: DayContext): string[] => offersFor(context).map(({ kind }) => kind);

function offerOf(context: DayContext, kind: Offer['kind']): Offer {
  const offer = [...offersFor(context), ...soreOffers(context)].find((each) => each.kind === kind);
  if (!offer) throw new Error(`No ${kind} offer, only: ${kindsOf(context)}`);
  return offer;
}

/** Takes an action, after checking that it leaves no conflict and can be undone. */
function take(context: DayContext, kind: Offer['kind'], action: OfferAction['kind']): DayContext {
  const edits = offerOf(context, kind).actions.find((each) => each.kind === action)?.edits ?? [];
  const after = withEdits(context, edits);
  const week = weekOf(context.today);
  expect(previewOf(context, edits, week)).not.toEqual([]);
  expect(conflictsIn(calendarOf(after.records))).toEqual([]);
  const undone = withEdits(after, invertEdits(context.records, edits));
  expect(sessionsIn(undone, week)).toEqual(sessionsIn(context, week));
  return after;
}

const tuesday = withPastLogged(athleteOn(dayIn(5, TUE)));

it('has nothing to ask of an athlete who is on plan', () => {
  expect(kindsOf(withRecovery('green', tuesday))).toEqual([]);
  expect(kindsOf(athleteOn(dayIn(1, MON)))).toEqual([]);
});

describe('on a red day', () => {
  const red = withRecovery('red', tuesday);

  it('moves the lost workout, at full length, to the best later day', () => {
    const after = take(red, 'keyRunEased', 'move');
    expect(runOn(after, dayIn(5, FRI)).run).toEqual(runOn(tuesday).run);
    expect(kindsOf(after)).toEqual([]);
  });

  it('says that the move makes a double day', () => {
    const units = unitsOf(red.records.User[0]);
    expect(offerText(offerOf(red, 'keyRunEased'), red.today, units).message).toContain(
      'The move makes a double day.',
    );
  });

  it.each(LIFT_PROGRAM_IDS)(
    'never rescues into a clash, in any full plan with %s',
    (liftProgram) => {
      let rescues = 0;
      for (const { id: planId } of allRunPlans().filter(({ weeks }) => weeks >= 8)) {
        const start = athleteOn(dayIn(4, MON), { planId, liftProgram });
        const clashes = ({ records }: DayContext): number => {
          const keyDays = calendarOf(records).filter(isKeySession);
          const inARow = keyDays.filter(
            ({ date }, i) => date <= plusDays(keyDays[i - 1]?.date ?? '2000-01-01', 1),
          );
          return inARow.length + conflictsIn(calendarOf(records)).length;
        };
        for (const { date, id, planned } of sessionsIn(start, weekOf(start.today))) {
          if (!planned.isHard) continue;
          const morning = withRecovery('red', { ...start, today: date });
          const { actions } = offerOf(morning, 'keyRunEased');
          for (const { edits } of actions.filter(({ kind }) => kind === 'move')) {
            const after = withEdits(morning, edits);
            expect(clashes(after)).toBeLessThanOrEqual(clashes(morning));
            expect(daySessionOf(after, id)).toMatchObject({
              run: planned.detail,
              status: 'planned',
            });
            rescues++;
          }
        }
      }
      expect(rescues).toBeGreaterThan(0);
    },
  );

  it('swaps it with an easy run when that day is the best left', () => {
    const start = withPastLogged(athleteOn(dayIn(5, TUE), { planId: 'm-advanced-18' }));
    const after = take(withRecovery('red', start), 'keyRunEased', 'move');
    expect(runOn(after).id).toBe(runOn(start, dayIn(5, THU)).id);
    expect(runOn(after, dayIn(5, THU)).run).toEqual(runOn(start).run);
  });

  it('offers no move when no day is good', () => {
    const trip = { from: dayIn(5, WED), to: dayIn(6, FRI) };
    const busy = withAbsence(red, { reason: 'away', mode: 'clear', ...trip });
    expect(offerOf(busy, 'keyRunEased').actions.map(({ kind }) => kind)).toEqual(['shorter']);
  });

  it('offers no rescue once the easing is undone, or the offer turned down', () => {
    const undo = setAdjustmentUndone(red.records, [runOn(red)], true);
    expect(kindsOf(withEdits(red, undo))).toEqual([]);
    expect(kindsOf(withEdits(red, declineOffer(red, offerOf(red, 'keyRunEased'))))).toEqual([]);
  });

  it('offers to cut a long run to 70%, and to move it where the week has room', () => {
    const sunday = withRecovery('red', withPastLogged(athleteOn(dayIn(5, SUN))));
    expect(offerOf(sunday, 'redLongRun').actions.map(({ kind }) => kind)).toEqual(['cut']);
    const { run } = runOn(take(sunday, 'redLongRun', 'cut'));
    expect(run).toMatchObject({ type: 'long', km: expect.closeTo(runOn(sunday).run.km * 0.7) });

    const saturday = withRecovery(
      'red',
      athleteOn(dayIn(3, SAT), {
        planId: 'm-beginner-18',
        liftProgram: '5x5',
        preferences: { longRunDay: SAT },
      }),
    );
    expect(runOn(take(saturday, 'redLongRun', 'move'), dayIn(3, SUN)).run.type).toBe('long');
  });

  it('suggests rest first at a score of 10 or less, and still saves the workout', () => {
    const reading = { date: red.today, hrvMs: 35, restingHr: 56, sleepMin: 360 };
    const wrecked = withEdits(red, addReadings(red.records.HealthDaily, [reading], 'typed'));
    expect(kindsOf(wrecked)).toEqual(['rest', 'keyRunEased']);
    const resting = take(wrecked, 'rest', 'rest');
    expect(dayStateOf(resting.records, trainingDayOn(resting, red.today))).toBe('restChosen');
    const moved = take(resting, 'keyRunEased', 'move');
    expect(runOn(moved, dayIn(5, FRI))).toMatchObject({ status: 'planned', cleared: undefined });
  });
});

it('eases only the leg work for sore legs, and never the score', () => {
  const fine = withRecovery('yellow', tuesday);
  expect(soreOffers(fine)).toEqual([]);
  const eased = take(withEdits(fine, reportSoreLegs(fine, true)), 'soreLegs', 'ease');
  const setsOf = (context: DayContext, exercise: string) =>
    liftOn(context).sets.filter((set) => set.exercise === exercise);
  expect(setsOf(eased, 'bench')).toEqual(setsOf(fine, 'bench'));
  expect(setsOf(eased, 'squat').at(-1)?.kg).toBeLessThan(setsOf(fine, 'squat').at(-1)!.kg);
  expect(runOn(eased).run.type).toBe('easy');
  expect(trainingDayOn(eased, fine.today).recovery).toEqual(
    trainingDayOn(fine, fine.today).recovery,
  );
  expect(soreOffers(eased)).toEqual([]);
});

describe('after missed training', () => {
  it('offers a missed key run another day of the same week only', () => {
    const missed = withPastLogged(athleteOn(dayIn(5, WED)), [dayIn(5, TUE)]);
    const after = take(missed, 'missed', 'move');
    const moved = sessionsIn(after, weekOf(after.today)).find(({ planned }) => planned.isHard);
    expect(moved).toMatchObject({ status: 'planned', id: runOn(tuesday).id });
    expect(kindsOf(withPastLogged(athleteOn(dayIn(6, MON)), [dayIn(5, TUE)]))).toEqual([]);
  });

  it('lets a missed workout go once a hard extra run has taken its place', () => {
    const missed = withPastLogged(athleteOn(dayIn(5, THU)), [dayIn(5, TUE)]);
    expect(kindsOf(missed)).toEqual(['missed']);
    const late = runLogged(dayIn(5, WED), { km: 8, effort: 8 });
    expect(kindsOf(withEdits(missed, [late]))).toEqual([]);
  });

  it('still caps the long run after the cutback that follows an illness', () => {
    const flu = { from: dayIn(11, TUE), to: dayIn(11, SUN) };
    const ill = withAbsence(athleteOn(dayIn(13, TUE)), { reason: 'ill', mode: 'clear', ...flu });
    const back = withPastLogged(ill, datesIn(flu));
    const longestKm = Math.max(...[9, 10, 12].map((week) => runOn(back, dayIn(week, SUN)).run.km));
    const { run } = runOn(back, dayIn(13, SUN));
    expect(run.km).toBeLessThanOrEqual(longestKm * 1.1);
  });

  it('offers a missed lift once, and never on the day of a key run', () => {
    const pressMissed = withPastLogged(athleteOn(dayIn(5, TUE)), [dayIn(5, MON)]);
    expect(liftOn(take(pressMissed, 'missed', 'move'), dayIn(5, WED)).sets[0]?.exercise).toBe(
      'press',
    );
    expect(kindsOf(withPastLogged(athleteOn(dayIn(5, WED)), [dayIn(5, MON)]))).toEqual([]);
    const legsMissed = withPastLogged(athleteOn(dayIn(5, SAT)), [dayIn(5, FRI)]);
    expect(offersFor(legsMissed).flatMap(({ actions }) => actions)).toEqual([]);
  });

  it('caps the next long run a step above the longest that was really run', () => {
    const missed = withPastLogged(athleteOn(dayIn(7, TUE)), [dayIn(5, SUN), dayIn(6, SUN)]);
    const longestKm = Math.max(...[3, 4].map((week) => runOn(missed, dayIn(week, SUN)).run.km));
    expect(offerOf(missed, 'cap')).toMatchObject({ cause: 'missedLongRun', longestKm });
    const after = take(missed, 'cap', 'cap');
    const { run } = runOn(after, dayIn(7, SUN));
    expect(run.km).toBeGreaterThan(longestKm);
    expect(run.km).toBeLessThanOrEqual(longestKm + Math.max(1.5, longestKm / 10));
    expect(kindsOf(after)).toEqual(['refit']);
  });

  it('caps it below that after a missed week', () => {
    const missed = withPastLogged(athleteOn(dayIn(7, MON)), datesIn(weekOf(dayIn(6, MON))));
    const { run } = runOn(missed, dayIn(7, SUN));
    expect(run.km).toBeLessThan(runOn(missed, dayIn(5, SUN)).run.km);
  });

  it('offers no made-up workout after a missed week, and halves a long run with no run to go by', () => {
    const idle = athleteOn(dayIn(2, WED));
    expect(kindsOf(idle)).toEqual(['cap']);
    const { run, planned } = runOn(take(idle, 'cap', 'cap'), dayIn(2, SUN));
    expect(run.km).toBe(Math.floor(planned.detail.km) / 2);
  });

  it('counts a long run that was logged as an extra run', () => {
    const missed = withPastLogged(athleteOn(dayIn(7, TUE)), [dayIn(5, SUN), dayIn(6, SUN)]);
    const { km } = runOn(missed, dayIn(5, SUN)).run;
    expect(kindsOf(missed)).toEqual(['refit', 'cap']);
    expect(kindsOf(withEdits(missed, [runLogged(dayIn(6, SAT), { km })]))).toEqual([]);
  });
});

describe('an unplanned run on the day before leg work', () => {
  const monday = withPastLogged(athleteOn(dayIn(5, MON)));

  it.each([
    ['hard', { km: 8, effort: 8 }],
    ['long', { km: 20, effort: 4 }],
  ])('brings up the conflict rule when it is %s', (_, run) => {
    const ran = withEdits(monday, [runLogged(monday.today, run)]);
    expect(offerOf(ran, 'conflict')).toMatchObject({ session: { date: dayIn(5, TUE) } });
    expect(kindsOf({ ...ran, today: dayIn(5, TUE) })).toContain('conflict');
    expect(liftOn(take(ran, 'conflict', 'ease'), dayIn(5, TUE)).reliefs).toEqual(['sore']);
  });

  it('includes a key run that was logged on a later day than its own', () => {
    const thursday = withPastLogged(athleteOn(dayIn(5, THU)), [dayIn(5, TUE)]);
    const late = runLogged(thursday.today, { effort: 9 }, runOn(thursday, dayIn(5, TUE)));
    expect(offerOf(withEdits(thursday, [late]), 'conflict')).toMatchObject({
      session: { date: dayIn(5, FRI) },
    });
  });

  it('is let be when it is easy', () => {
    expect(kindsOf(withEdits(monday, [runLogged(monday.today, { km: 6 })]))).toEqual([]);
  });

  it('sends the lift to the nearest free day', () => {
    const planId = '5k-beginner-8';
    const start = athleteOn(dayIn(1, MON), { planId, preferences: { liftsPerWeek: 2 } });
    const lift = sessionsIn(start, weekOf(dayIn(2, MON))).find(({ planned }) => planned.lowerBody)!;
    const eve = { ...start, today: dayIn(2, datesIn(weekOf(lift.date)).indexOf(lift.date) - 1) };
    const ran = withEdits(eve, [runLogged(eve.today, { km: 8, effort: 9 })]);
    const [move] = offerOf(ran, 'conflict').actions;
    if (move?.kind !== 'move') throw new Error('No move was offered');
    expect(trainingDayOn(ran, move.to).sessions).toEqual([]);
    expect(liftOn(withEdits(ran, move.edits), move.to).id).toBe(lift.id);
  });
});

describe('a key run on the day after an unplanned big one', () => {
  function morningAfter(date, run) {
    const eve = withPastLogged(athleteOn(date));
    const planned = trainingDayOn(eve, date).sessions.find(({ kind }) => kind === 'run');
    return { ...withEdits(eve, [runLogged(date, run, planned)]), today: plusDays(date, 1) };
  }

  it('can be cut or left out, when the long run was done a day early', () => {
    const sunday = morningAfter(dayIn(7, SAT), { km: 24 });
    expect(runOn(take(sunday, 'backToBack', 'cut')).run.km).toBeCloseTo(runOn(sunday).run.km * 0.7);
    const rested = take(sunday, 'backToBack', 'drop');
    expect([runOn(rested).cleared, kindsOf(rested)]).toEqual(['rest', []]);
    expect(kindsOf(withRecovery('red', sunday))).not.toContain('backToBack');
  });

  it('can move to a later day, when it is a workout', () => {
    const morning = morningAfter(dayIn(5, MON), { km: 8, effort: 8 });
    const moved = daySessionOf(take(morning, 'backToBack', 'move'), runOn(morning).id);
    expect(moved.date > morning.today).toBe(true);
  });

  it('is let be after an easy day', () => {
    expect(kindsOf(morningAfter(dayIn(7, SAT), {}))).toEqual([]);
  });
});

it('advises against moving a long run into the days before the race', () => {
  const context = athleteOn(dayIn(17, FRI));
  const long = runOn(context, dayIn(17, SUN));
  const adviceFor = (date) => proposeMove(context.records, context.today, long.id, date).advice;
  expect(adviceFor(dayIn(18, FRI))).toContain('nearRace');
  expect(adviceFor(dayIn(17, SAT))).not.toContain('nearRace');
});
