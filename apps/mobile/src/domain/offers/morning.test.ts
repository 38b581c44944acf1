import { easedAwayText, reasonsText, sessionSummary } from '@/i18n/phrases/day';

import { setAdjustmentUndone, setSessionChoice } from '../day/choices';
import { trainingDayOn } from '../day/day';
import {
  athleteOn,
  dayIn,
  liftOn,
  MON,
  runLogged,
  runOn,
  SUN,
  TUE,
  withPastLogged,
  withRecovery,
} from '../day/testing/scenes';
import { addTypedHrv, setTypedReadings } from '../readings/edits';
import { morningQuestionOf } from '../recovery/baselineProgress';
import { plusDays } from '../time/civil';
import { unitsOf } from '../units/units';
import { offersFor } from './offers';
import { withEdits } from './preview';
import { reportFeeling } from './redDay';
import { reportSoreLegs, soreOffers } from './today';

const tuesday = withPastLogged(athleteOn(dayIn(5, TUE)));
const dayOf = (context) => trainingDayOn(context, context.today);
const kindsOf = (context) => offersFor(context).map(({ kind }) => kind);
const taking = (context, [offer]) => withEdits(context, offer.actions[0].edits);
const withHrv = (context, hrvMs) =>
  withEdits(context, addTypedHrv(context.records.HealthDaily, context.today, hrvMs));

it('asks for HRV from those who have had some lately, and how the others feel', () => {
  const read = withRecovery('yellow', tuesday);
  const asked = (context) => morningQuestionOf(dayOf(context).recovery);
  expect(asked(read)).toBeNull();
  expect(asked({ ...read, today: plusDays(read.today, 1) })).toBe('hrv');
  expect(asked({ ...read, today: plusDays(read.today, 15) })).toBe('feeling');
  expect(asked(tuesday)).toBe('feeling');
  expect(asked({ ...read, healthAccess: 'denied' })).toBe('feeling');
});

it('adds the morning’s HRV to what was typed before', () => {
  const slept = withEdits(tuesday, setTypedReadings([], { date: tuesday.today, sleepMin: 400 }));
  expect(withHrv(slept, 55).records.HealthDaily).toMatchObject([{ hrvMs: 55, sleepMin: 400 }]);
});

describe('feeling drained, with no score', () => {
  const drained = withEdits(tuesday, reportFeeling(tuesday, 'drained'));
  const eased = taking(drained, offersFor(drained));

  it('changes nothing until the offer is taken, then eases as a red day does', () => {
    expect(dayOf(drained).sessions).toEqual(dayOf(tuesday).sessions);
    const red = withRecovery('red', tuesday);
    expect([runOn(eased).run, liftOn(eased).sets]).toEqual([runOn(red).run, liftOn(red).sets]);
    expect(dayOf(eased).recovery.state).toBe('building');
    expect(reasonsText(runOn(eased))).toMatch(/^You feel drained/);
    expect(kindsOf(eased)).toEqual(['keyRunEased']);
  });

  it('is taken back with another answer', () => {
    const better = withEdits(eased, reportFeeling(eased, 'fine'));
    expect([dayOf(better).sessions, kindsOf(better)]).toEqual([dayOf(tuesday).sessions, []]);
  });

  it('offers to cut a long run', () => {
    const sunday = withPastLogged(athleteOn(dayIn(5, SUN)));
    expect(kindsOf(withEdits(sunday, reportFeeling(sunday, 'drained')))).toEqual(['redLongRun']);
  });
});

it('keeps an Undo to the adjustment that it undid', () => {
  const undo = (context) =>
    withEdits(context, setAdjustmentUndone(context.records, dayOf(context).sessions, true));
  const green = undo(withRecovery('green', tuesday));
  expect(liftOn(green).adjustment).toBe('none');
  expect(liftOn(withHrv(green, 48)).adjustment).toBe('eased');
  expect(liftOn(withHrv(undo(withRecovery('red', tuesday)), 80)).adjustment).toBe('pushed');
});

describe('turning Sore legs off', () => {
  const toggled = (context, on) => withEdits(context, reportSoreLegs(context, on));

  it('puts the sessions back', () => {
    const sore = toggled(tuesday, true);
    const eased = taking(sore, soreOffers(sore));
    expect(runOn(eased).reliefs).toEqual(['sore']);
    expect(dayOf(toggled(eased, false)).sessions).toEqual(dayOf(tuesday).sessions);
  });

  it('leaves leg work that was eased after an unplanned run', () => {
    const ran = withEdits(tuesday, [runLogged(dayIn(5, MON), { km: 8, effort: 9 })]);
    const { actions } = offersFor(ran).find(({ kind }) => kind === 'conflict');
    const eased = withEdits(ran, actions.at(-1).edits);
    expect(liftOn(toggled(toggled(eased, true), false)).reliefs).toEqual(['sore']);
  });
});

it('does not call a rested workout lost while it offers to move it', () => {
  const red = withRecovery('red', tuesday);
  const resting = withEdits(red, [setSessionChoice(red.records, runOn(red), { relief: 'rest' })]);
  expect(offersFor(resting)).toMatchObject([{ actions: [{ kind: 'move' }] }]);
  expect(sessionSummary(runOn(resting), unitsOf(undefined))).toBe('You chose to rest.');
});

it('says, in a warning about a workout, that it was eased away', () => {
  expect(easedAwayText(runOn(tuesday))).toBe('');
  expect(easedAwayText(runOn(withRecovery('red', tuesday)))).toContain('eased to an easy one');
});
