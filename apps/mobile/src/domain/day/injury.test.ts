import { RECORD_SCHEMAS, type TrainingPart } from '@rlt/records';

import { changeLines, reasonsText } from '@/i18n/phrases/day';

import { absenceProblem, endAbsence } from '../offers/absence';
import { offersFor } from '../offers/offers';
import { sessionsIn, withEdits } from '../offers/preview';
import { proposeMove } from '../schedule/moves';
import { plusDays, weekOf } from '../time/civil';
import { unitsOf } from '../units/units';
import { trainingDayOn } from './day';
import { topSetOf, worksLegs } from './liftSets';
import { dayStateOf } from './state';
import {
  athleteOn,
  dayIn,
  doneAsAsked,
  liftOn,
  MON,
  runOn,
  SUN,
  TUE,
  WED,
  withAbsence,
  withPastLogged,
  withRecovery,
} from './testing/scenes';

const WEEK = weekOf(dayIn(5, MON));
const well = withPastLogged(athleteOn(WEEK.from));
const injured = (stops: TrainingPart[], context = well, span = WEEK) =>
  withAbsence(context, { reason: 'injured', mode: 'lighten', stops, ...span });
const toDo = (context, kind, span = WEEK) =>
  sessionsIn(context, span).filter((each) => each.kind === kind && !each.cleared);
const setsIn = (context, span = WEEK) => toDo(context, 'lift', span).flatMap(({ sets }) => sets);
const mainSets = (context, legs) =>
  setsIn(context).filter(
    ({ exercise, role }) => role === 'work' && worksLegs(exercise, well.records) === legs,
  );

it('stops running, and leaves lifting as it is', () => {
  const hurt = injured(['running']);
  expect(toDo(hurt, 'run')).toEqual([]);
  expect(toDo(hurt, 'lift')).toEqual(toDo(well, 'lift'));
  expect(dayStateOf(hurt.records, trainingDayOn(hurt, WEEK.to))).toBe('injured');
  expect(
    offersFor({ ...hurt, today: WEEK.to }).filter(
      ({ session }) => session?.kind === 'run' && session.date <= WEEK.to,
    ),
  ).toEqual([]);
});

it.each<[TrainingPart, boolean]>([
  ['legs', true],
  ['upper', false],
])('stops %s, and leaves the other lifts and the runs as they are', (part, legs) => {
  const hurt = injured([part]);
  expect(setsIn(hurt).filter(({ exercise }) => worksLegs(exercise, well.records) === legs)).toEqual(
    [],
  );
  expect(mainSets(hurt, !legs)).toEqual(mainSets(well, !legs));
  expect(toDo(hurt, 'run')).toEqual(toDo(well, 'run'));
});

it('says which lift is left out, and adds a green set only to one that is left', () => {
  const tuesday = withRecovery('green', { ...injured(['legs']), today: dayIn(5, TUE) });
  const lift = liftOn(tuesday);
  expect(changeLines(lift, unitsOf(undefined))[0]).toMatchObject({
    label: 'Squat',
    after: 'Left out',
  });
  expect(reasonsText(lift)).toContain('injury');
  expect(lift.sets.find(({ optional }) => optional).exercise).toBe('bench');
});

it('lets the other lifts progress, and holds the one that is stopped', () => {
  const start = withPastLogged(athleteOn(WEEK.from, { liftProgram: '5x5' }));
  const span = { from: WEEK.from, to: dayIn(6, SUN) };
  const back = withPastLogged({ ...injured(['legs'], start, span), today: dayIn(7, MON) });
  const load = (context, week, lift) =>
    toDo(context, 'lift', weekOf(dayIn(week, MON)))
      .flatMap(({ prescribed }) => prescribed)
      .find(({ exercise, role }) => exercise === lift && role === 'work').kg;
  expect(load(back, 7, 'bench')).toBeGreaterThan(load(start, 5, 'bench'));
  expect(load(back, 7, 'squat')).toBe(load(start, 5, 'squat'));
});

it('ramps back only what was stopped', () => {
  const next = weekOf(dayIn(6, MON));
  const runs = toDo(injured(['running']), 'run', next);
  const shares = runs.map(({ run, planned }) => +(run.km / planned.detail.km).toFixed(1));
  expect([shares[0], shares.at(-2), shares.at(-1)]).toEqual([0.6, 0.8, 0.6]);
  expect(runs.some(({ run }) => run.zone > 2)).toBe(false);

  const { sets, prescribed, neutral } = liftOn(injured(['legs']), dayIn(6, TUE));
  const bench = (all) => all.filter(({ exercise }) => exercise === 'bench');
  expect(topSetOf(sets).exactKg).toBeCloseTo(topSetOf(prescribed).exactKg * 0.8);
  expect([bench(sets), neutral]).toEqual([bench(prescribed), true]);
});

it('holds beside a trip that lightens the same days', () => {
  const both = withAbsence(injured(['running', 'legs']), {
    reason: 'away',
    mode: 'lighten',
    ...WEEK,
  });
  expect([toDo(both, 'run'), mainSets(both, true)]).toEqual([[], []]);
  expect(liftOn(both).reliefs).toEqual(['away']);
});

it('starts the ramp when it is ended early', () => {
  const hurt = {
    ...injured(['running'], well, { from: dayIn(4, MON), to: WEEK.to }),
    today: dayIn(5, TUE),
  };
  const healed = withEdits(hurt, endAbsence(hurt.records, hurt.records.Absence[0], hurt.today));
  expect(runOn(healed)).toMatchObject({ status: 'planned', reliefs: ['ramp'] });
});

it('never clears the race, and warns there', () => {
  const raceDay = dayIn(18, SUN);
  const race = runOn(
    injured(['running'], well, { from: plusDays(raceDay, -3), to: raceDay }),
    raceDay,
  );
  expect([race.status, reasonsText(race)]).toEqual(['planned', expect.stringContaining('pain')]);
});

it('must stop something, and gives logs that are valid', () => {
  expect(absenceProblem({ ...WEEK, stops: [] }, WEEK.from)).toMatchObject({ field: 'stops' });
  const hurt = injured(['legs']);
  const { data } = doneAsAsked(hurt, liftOn(hurt, dayIn(5, TUE)));
  expect(RECORD_SCHEMAS.SessionLog.safeParse(data).success).toBe(true);
});

it('does not warn about the legs of a lift whose leg work is stopped', () => {
  const squatAndBench = liftOn(well, dayIn(5, TUE));
  const afterTempo = ({ records, today }) =>
    proposeMove(records, today, squatAndBench.id, dayIn(5, WED));
  expect(afterTempo(well).verdict).not.toBe('clear');
  const move = afterTempo(injured(['legs']));
  expect(move).toMatchObject({ verdict: 'clear', advice: [] });
  expect(move.edits[0].data).toMatchObject({ date: dayIn(5, WED), lowerBody: true });
  const healed = injured(['legs'], well, { from: WEEK.from, to: dayIn(5, TUE) });
  expect(afterTempo(healed).verdict).not.toBe('clear');
});
