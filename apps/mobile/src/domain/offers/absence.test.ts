import type { Absence } from '@rlt/records';

import { diffSummary } from '@/i18n/phrases/offers';

import { trainingDayOn } from '../day/day';
import { rampDays } from '../day/absenceEffect';
import { dayStateOf } from '../day/state';
import {
  withAbsence,
  athleteOn,
  dayIn,
  doneAsAsked,
  FRI,
  liftOn,
  MON,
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
import { putRecord } from '../records/recordSet';
import { plusDays } from '../time/civil';
import { absenceProblem, endAbsence, newAbsence, previewAbsence, removeAbsence } from './absence';
import { previewOf, sessionsIn, withEdits } from './preview';

const well = athleteOn(dayIn(5, TUE));
const flu: Absence = { reason: 'ill', mode: 'clear', from: dayIn(5, TUE), to: dayIn(5, FRI) };
const ill = withAbsence(well, flu);
const saved = ill.records.Absence[0]!;
const fortnight = { from: dayIn(5, MON), to: dayIn(6, SUN) };

function shareOn(context: DayContext, date: string): number {
  const { run, planned } = runOn(context, date);
  return Number((run.km / planned.detail.km).toFixed(2));
}

it('clears the days, feeds them as rest, and leaves the lifting cycle on its weeks', () => {
  expect(sessionsIn(ill, flu).map(({ cleared }) => cleared)).toEqual(['ill', 'ill', 'ill', 'ill']);
  expect(dayStateOf(ill.records, trainingDayOn(ill, ill.today))).toBe('ill');
  expect(trainingDayOn(ill, ill.today).nutrition?.kcal).toBe(
    trainingDayOn(well, dayIn(5, WED)).nutrition?.kcal,
  );
  expect(liftOn(ill, dayIn(6, FRI)).sets).toEqual(liftOn(well, dayIn(6, FRI)).sets);
});

it('foretells the workout that will really come after cleared ones', () => {
  const start = withPastLogged(athleteOn(dayIn(7, TUE), { liftProgram: '5x5' }));
  for (const to of [dayIn(7, WED), dayIn(7, SUN)]) {
    const off = withAbsence(start, { ...flu, from: start.today, to });
    const next = sessionsIn(off, { from: plusDays(to, 1), to: plusDays(to, 7) }).find(
      ({ kind }) => kind === 'lift',
    );
    expect(next.sets).toEqual(liftOn({ ...off, today: next.date }).sets);
  }
});

it('never previews a lightened load as a rise', () => {
  const start = withPastLogged(athleteOn(dayIn(3, MON)));
  const trip = { reason: 'away', mode: 'clear', from: start.today, to: dayIn(3, SUN) };
  const { records } = withAbsence(start, trip);
  const lifts = previewOf(
    start,
    records.Absence.map((one) => putRecord('Absence', one)),
    { from: dayIn(4, MON), to: dayIn(4, SUN) },
  )
    .filter(({ after }) => after.kind === 'lift')
    .map((diff) => diffSummary(diff, { distance: 'km', weight: 'kg' }));
  expect(lifts).not.toEqual([]);
  for (const { before, after } of lifts) expect(parseFloat(after)).toBeLessThan(parseFloat(before));
});

it('ramps both sports back, the long run last, and then gives the full plan', () => {
  const days = [dayIn(5, SAT), dayIn(5, SUN), dayIn(6, TUE), dayIn(6, THU)];
  expect(days.map((date) => shareOn(ill, date))).toEqual([0.6, 0.6, 0.8, 1]);
  expect(runOn(ill, dayIn(6, TUE)).run.type).toBe('easy');

  const { sets, prescribed, neutral } = liftOn(ill, dayIn(6, TUE));
  expect(sets[5]?.exactKg).toBeCloseTo((prescribed[5]?.exactKg ?? NaN) * 0.9);
  expect(neutral).toBe(true);
  const green = withRecovery('green', { ...ill, today: dayIn(6, TUE) });
  expect(liftOn(green)).toMatchObject({ adjustment: 'pushed', skipAdvised: 'illness' });
});

it.each([
  ['ill', 1, 2],
  ['ill', 5, 5],
  ['ill', 30, 10],
  ['away', 2, 0],
  ['away', 7, 4],
  ['away', 30, 6],
] as const)('gives someone %s for %i days %i to ramp back', (reason, days, ramp) => {
  expect(rampDays({ reason, from: flu.from, to: plusDays(flu.from, days - 1) })).toBe(ramp);
});

it('lightens a day once, however many reasons there are', () => {
  const lightened = withAbsence(well, { ...flu, reason: 'away', mode: 'lighten' });
  const red = withRecovery('red', lightened);
  expect(shareOn(red, red.today)).toBe(0.5);
  expect(liftOn(red).sets[5]?.kg).toBe(75);
  expect(trainingDayOn(red, red.today).sessions).toEqual(
    trainingDayOn(lightened, red.today).sessions,
  );
});

it('lets a clearing absence win over one that overlaps it', () => {
  const both = withAbsence(ill, { reason: 'away', mode: 'lighten', ...fortnight });
  expect(runOn(both).cleared).toBe('ill');
  expect(runOn(both, dayIn(5, SAT)).reliefs).toEqual(['away']);
});

it('leaves a session that was already done, and the race, as they are', () => {
  const ran = withEdits(well, [doneAsAsked(well, runOn(well))]);
  expect(runOn(withAbsence(ran, { ...flu, mode: 'lighten' }))).toMatchObject({
    run: runOn(ran).run,
    reliefs: [],
  });

  const raceDate = dayIn(18, SUN);
  const late = { ...flu, id: saved.id, from: dayIn(18, THU), to: raceDate };
  expect(runOn(withAbsence(well, late), raceDate)).toEqual(runOn(well, raceDate));
  expect(previewAbsence(well, late).raceDate).toBe(raceDate);
});

it('previews exactly what saving does, and removing it restores the plan', () => {
  const { during, ramp } = previewAbsence(well, saved);
  const changed = sessionsIn(ill, fortnight).filter((each) => each.cleared ?? each.reliefs.length);
  expect([...during, ...ramp].map(({ after }) => after)).toEqual(changed);
  expect(previewAbsence(ill, saved)).toEqual({ during, ramp });

  const restored = withEdits(ill, removeAbsence(ill.records, saved));
  expect(sessionsIn(restored, fortnight)).toEqual(sessionsIn(well, fortnight));
});

it('ends early: on its first day, part-way, or in the ramp', () => {
  const endedOn = (today: string) =>
    trainingDayOn(withEdits({ ...ill, today }, endAbsence(ill.records, saved, today)), today)
      .absenceEffect;
  expect(endedOn(dayIn(5, TUE))).toBeNull();
  expect(endedOn(dayIn(5, THU))?.ramp).toEqual({ day: 1, days: 2 });
  expect(endedOn(dayIn(5, SUN))).toBeNull();
});

it.each([
  [{ from: '' }, 'from', 'notADate'],
  [{ to: '2027-02-30' }, 'to', 'notADate'],
  [{ to: '2027-03-01' }, 'to', 'endsFirst'],
  [{ to: '2027-05-01' }, 'to', 'tooLong'],
  [{ from: '2027-01-01' }, 'from', 'tooFarBack'],
  [{ from: '2029-01-01' }, 'from', 'tooFarAhead'],
])('refuses %j', (dates, field, code) => {
  const usual = newAbsence(saved.id, 'away', well.today);
  expect(absenceProblem(usual, well.today)).toBeNull();
  expect(absenceProblem({ ...usual, ...dates }, well.today)).toEqual({ field, code });
});
