// The fixture's athletes, and the loads expected of them, were written by the released code.
import { readFileSync } from 'node:fs';

import { derivedId } from '@rlt/records';

import { applyEdits, EMPTY_RECORDS, putRecord } from '../records/recordSet';
import { cutbackWeeks } from '../running/cutbacks';
import { calendarOf } from '../schedule/timeline';
import { mondayOf } from '../time/civil';
import { currentLoadsOf } from './currentLoads';
import { prescribeLifts } from './prescribe';
import { isRaceNear } from './taper';

const ATHLETES = JSON.parse(readFileSync('fixtures/lifting-format-1.json', 'utf8')).map(
  (athlete) => ({ ...athlete, records: { ...EMPTY_RECORDS, ...athlete.records } }),
);

it.each(ATHLETES)('gives athlete %# the same loads on the day of the upgrade', (athlete) => {
  const { records, today, loads, sessions } = athlete;
  const now = currentLoadsOf(records, today).map(({ exercise, kg }) => [exercise, +kg.toFixed(3)]);
  expect(Object.fromEntries(now)).toEqual(loads);

  const lifts = prescribeLifts(records, today);
  const lineOf = (set) =>
    `${set.exercise} ${set.reps}${set.allOut ? '+' : ''} ${set.kg.toFixed(2)}`;
  expect(Object.keys(sessions)).not.toEqual([]);
  for (const [id, sets] of Object.entries(sessions)) {
    // The taper now holds no new heaviest load.
    if (lifts.get(id).origins.some(({ taper }) => isRaceNear(taper))) continue;
    expect(lifts.get(id).sets.map(lineOf)).toEqual(sets);
  }
});

it('brings lifts that were pulled apart into step at a running cutback', () => {
  let { records, today } = ATHLETES[1];
  expect(currentLoadsOf(records, today).map(({ week }) => week)).toEqual([4, 3, 1, 2]);

  const weeks = new Map<string, Set<number>>();
  let joinedOn;
  for (const { id, date } of calendarOf(records).filter((session) => session.date >= today)) {
    const { sets, origins, place } = prescribeLifts(records, date).get(id);
    const done = { kind: 'lift', source: 'manual', date, plannedSessionId: id, place };
    const log = { ...done, prescribed: sets, sets: sets.map((set, index) => ({ ...set, index })) };
    records = applyEdits(records, [
      putRecord('SessionLog', { ...log, id: derivedId('SessionLog', id) }),
    ]);
    if (place.cycle.week > 0) joinedOn ??= mondayOf(date);
    if (!joinedOn) continue;
    const seen = weeks.get(mondayOf(date)) ?? new Set();
    weeks.set(mondayOf(date), new Set([...seen, ...origins.map(({ week }) => week)]));
  }
  expect(cutbackWeeks(records)).toContain(joinedOn);
  expect([...weeks.get(joinedOn)]).toEqual([4]);
  expect(weeks.size).toBeGreaterThan(2);
  expect([...weeks.values()].filter((seen) => seen.size > 1)).toEqual([]);
});
