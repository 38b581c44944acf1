import { allRunPlans } from '@/data/runPlans';
import { reasonsText } from '@/i18n/phrases/day';
import { actionText, offerText } from '@/i18n/phrases/offerTexts';

import { daySessionOf } from '../day/day';
import {
  athleteOn,
  dayIn,
  doneAsAsked,
  MON,
  runOn,
  START,
  SUN,
  withAbsence,
  withPastLogged,
  withRecovery,
} from '../day/testing/scenes';
import type { DayContext } from '../day/types';
import { addReadings } from '../readings/edits';
import { stepKm, stepsOf, stepZone } from '../running/runs';
import { conflictsIn } from '../schedule/conflicts';
import { calendarOf } from '../schedule/timeline';
import { datesIn, plusDays, weekOf } from '../time/civil';
import { unitsOf } from '../units/units';
import { declineOffer, offersFor } from './offers';
import { sessionsIn, withEdits } from './preview';
import { liveTakingOffers } from './testing/takingOffers';

const UNITS = unitsOf(undefined);
const offerOf = (context, kind) => offersFor(context).find((offer) => offer.kind === kind);
const actionsOf = (context) => offerOf(context, 'keyRunEased').actions;
const fastKm = (run) =>
  stepsOf(run).reduce((sum, step) => sum + (stepZone(step) > 2 ? stepKm(step) : 0), 0);
const withReading = (context, reading) =>
  withEdits(context, addReadings([], [{ date: context.today, ...reading }], 'typed'));
const workoutsOf = (context, week) =>
  sessionsIn(context, weekOf(dayIn(week, MON))).filter(
    ({ planned }) => planned.isHard && !planned.detail.timeTrial,
  );

function redWorkoutDay(choices = {}, week = 5): DayContext {
  const start = athleteOn(START, choices);
  return withRecovery('red', withPastLogged({ ...start, today: workoutsOf(start, week)[0].date }));
}

describe('a shorter workout', () => {
  const mild = redWorkoutDay();
  const take = (context) =>
    withEdits(context, actionsOf(context).find(({ kind }) => kind === 'shorter').edits);

  it('keeps the pace, with about half of the fast running, and is no longer than the easy run', () => {
    const { run, planned, adjustment } = runOn(take(mild));
    expect([run.type, run.km, adjustment]).toEqual([
      planned.detail.type,
      runOn(mild).run.km,
      'eased',
    ]);
    expect(fastKm(run) / fastKm(planned.detail)).toBeGreaterThan(0.3);
    expect(fastKm(run) / fastKm(planned.detail)).toBeLessThanOrEqual(0.5);
    expect(reasonsText(runOn(take(mild)))).toContain('Red day: a shorter workout');
    expect(offerOf(take(mild), 'keyRunEased')).toBeUndefined();
  });

  it('is not for a deep red day, even one that was mild when it was chosen', () => {
    expect(actionsOf(withReading(mild, { hrvMs: 43 })).map(({ kind }) => kind)).toEqual(['move']);
    expect(runOn(withReading(take(mild), { hrvMs: 43 })).run.type).toBe('easy');
  });

  it('gives way to the whole workout when the day turns out not to be red', () => {
    const { run, planned } = runOn(withReading(take(mild), { hrvMs: 62 }));
    expect(run).toEqual(planned.detail);
  });
});

describe('a place next week', () => {
  const red = withReading(redWorkoutDay(), { hrvMs: 43 });
  const trip = { from: plusDays(red.today, 1), to: plusDays(red.today, 2) };
  const busy = [trip.from, plusDays(trip.to, 1), dayIn(5, SUN)].reduce(
    (context, from) =>
      withAbsence(context, {
        reason: 'away',
        mode: 'clear',
        from,
        to: from < dayIn(5, SUN) ? plusDays(from, 1) : from,
      }),
    red,
  );

  it('is offered when this week has none, and is named with its date', () => {
    const [move] = actionsOf(busy);
    expect(weekOf(move.to)).toEqual(weekOf(dayIn(6, MON)));
    const text = offerText(offerOf(busy, 'keyRunEased'), busy.today, UNITS);
    expect(actionText(text, move, busy.today).label).toMatch(/^Move to \w{3} \d+ Mar$/);
    const after = withEdits(busy, move.edits);
    expect(daySessionOf(after, runOn(red).id).run).toEqual(runOn(red).planned.detail);
    expect(conflictsIn(calendarOf(after.records))).toEqual([]);
  });

  it('is never for a long run', () => {
    const start = withPastLogged(athleteOn(dayIn(5, SUN)));
    const wrecked = withReading(withRecovery('red', start), { hrvMs: 30 });
    const resting = withEdits(wrecked, offerOf(wrecked, 'rest').actions[0].edits);
    expect(actionsOf(resting)).toEqual([]);
  });
});

it('never makes a red day longer, on any advanced plan', () => {
  let moves = 0;
  for (const { id: planId } of allRunPlans().filter(({ level }) => level === 'advanced')) {
    const start = athleteOn(START, { planId });
    for (const { date } of workoutsOf(start, 2)) {
      const red = withRecovery('red', { ...start, today: date });
      const today = (context) => sessionsIn(context, { from: date, to: date });
      const km = (context) => today(context).reduce((sum, { run }) => sum + (run?.km ?? 0), 0);
      for (const { edits } of actionsOf(red)) {
        expect(km(withEdits(red, edits))).toBeLessThanOrEqual(km(red));
        expect(today(withEdits(red, edits)).length).toBeLessThanOrEqual(today(red).length);
        moves++;
      }
    }
  }
  expect(moves).toBeGreaterThan(10);
});

describe('repeated losses', () => {
  function afterLosses(count, bad) {
    const start = athleteOn(START);
    const workouts = [3, 4, 5].flatMap((week) => workoutsOf(start, week)).slice(0, count);
    const today = plusDays(workouts.at(-1).date, 1);
    const days = datesIn({ from: START, to: today }).map((date, index) => ({
      date,
      hrvMs: index % 2 ? 56 : 68,
      sleepMin: 480,
      ...(workouts.some((each) => each.date === date) && bad),
    }));
    const read = withEdits({ ...start, today }, addReadings([], days, 'file'));
    return withEdits(
      read,
      workouts.map(({ date }) => doneAsAsked(read, runOn(read, date))),
    );
  }
  const textOf = (context) => offerText(offerOf(context, 'repeatedLoss'), context.today, UNITS);

  it('are noticed from the second, once, and name short sleep when it is the cause', () => {
    const sleepy = { hrvMs: 58, sleepMin: 300 };
    expect(offerOf(afterLosses(1, sleepy), 'repeatedLoss')).toBeUndefined();
    const twice = afterLosses(2, sleepy);
    expect(textOf(twice).message).toMatch(/makes 2 .*Short sleep is the cause: about 5 h/);
    const told = withEdits(twice, declineOffer(twice, offerOf(twice, 'repeatedLoss')));
    expect(offerOf(told, 'repeatedLoss')).toBeUndefined();
  });

  it('do not blame sleep for days that were red without it', () => {
    expect(textOf(afterLosses(2, { hrvMs: 42, sleepMin: 400 })).message).toContain('Sleep alone');
  });
});

it.each(['m-intermediate-18', 'hm-advanced-12'])(
  'leaves no full workout on a red day and no conflict, when every offer of %s is taken',
  (planId) => {
    let seed = 7;
    const random = (): number => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;
    const last = dayIn(12, SUN);
    const days = datesIn({ from: plusDays(START, -14), to: last }).map((date) => ({
      date,
      hrvMs: 40 + 30 * random(),
      restingHr: Math.round(48 + 6 * random()),
      sleepMin: Math.round(300 + 180 * random()),
    }));
    const start = withEdits(athleteOn(START, { planId }), addReadings([], days, 'file'));
    const { counts } = liveTakingOffers(start, last);
    expect(counts).toMatchObject({ fullOnRed: 0, longerRedDays: 0, conflicts: 0 });
    expect(counts.lost).toBeLessThan(counts.eased / 2);
  },
);
