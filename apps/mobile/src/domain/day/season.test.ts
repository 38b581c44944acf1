import { RECORD_SCHEMAS, RECORD_TYPES } from '@rlt/records';

import { sessionsIn } from '../offers/preview';
import { conflictOffers } from '../offers/unplanned';
import { conflictsIn } from '../schedule/conflicts';
import { plusDays } from '../time/civil';
import { isChangeable } from './choices';
import { trainingDayOn } from './day';
import { dayStateOf } from './state';
import { LiftWatch } from './testing/liftFaults';
import { Season } from './testing/season';
import type { DayContext } from './types';

const ATHLETES = 200;
const DAYS_AFTER_RACE = 3;
/** A week of rest days in a row would be a hole in the plan, not a rest. */
const LONGEST_REST = 6;

function conflictFaults({ context, warned }: Season): string[] {
  const near = sessionsIn(context, { from: context.today, to: plusDays(context.today, 1) });
  return conflictsIn(near.filter(({ cleared }) => !cleared).map(({ planned }) => planned))
    .filter(({ lift }) => !warned.has(lift.date))
    .map(({ lift }) => `the conflict of ${lift.date} had no warning`);
}

function surpriseFaults(context: DayContext): string[] {
  const { sessions } = trainingDayOn(context, plusDays(context.today, 1));
  const legs = sessions.some(
    (each) => each.planned.lowerBody && isChangeable(each) && !each.reliefs[0],
  );
  return legs && conflictOffers(context).length === 0
    ? ['an unplanned hard run had no warning']
    : [];
}

function raceFaults({ context, raceDate }: Season): string[] {
  const [race, ...others] = trainingDayOn(context, raceDate).sessions.filter(
    ({ kind }) => kind === 'run',
  );
  const isIntact =
    race?.kind === 'run' && race.run.type === 'race' && race.run === race.planned.detail;
  return isIntact && !race.cleared && others.length === 0 ? [] : ['the race was changed'];
}

function logFaults({ context, logged }: Season): string[] {
  return [...logged].flatMap(([id, date]) => {
    const { sessions, extraLogs } = trainingDayOn(context, date);
    const unplanned = extraLogs.filter((log) => !log.plannedSessionId);
    const shown = [...sessions.map(({ log }) => log), ...unplanned].filter((log) => log?.id === id);
    return shown.length === 1 ? [] : `the log of ${date} shows ${shown.length} times`;
  });
}

const recordFaults = ({ records }: DayContext): string[] =>
  RECORD_TYPES.filter((type) =>
    records[type].some((record) => !RECORD_SCHEMAS[type].safeParse(record).success),
  ).map((type) => `the server would refuse a ${type}`);

const tally = { scored: 0, red: 0, deloads: 0 };

function faultsOf(season: Season): string[] {
  const faults: string[] = [];
  const note = (found: string[]) =>
    faults.push(...found.map((f) => `${season.context.today}: ${f}`));
  const lifts = new LiftWatch();
  let restDays = 0;
  while (season.context.today <= plusDays(season.raceDate, DAYS_AFTER_RACE)) {
    season.wake();
    const { context } = season;
    const day = trainingDayOn(context, context.today);
    const state = dayStateOf(context.records, day);
    tally.scored += Number(day.recovery?.state === 'scored');
    tally.red += Number(day.recovery?.band === 'red');
    restDays = state === 'rest' ? restDays + 1 : 0;
    const isBlank = restDays > LONGEST_REST || state === 'beforePlan' || state === 'planEnded';
    if (isBlank || !day.nutrition) note([`the day is blank (${state})`]);
    note([...lifts.faultsOn(context), ...conflictFaults(season)]);
    if (season.train()) note(surpriseFaults(season.context));
    season.sleep();
  }
  note([...logFaults(season), ...raceFaults(season), ...recordFaults(season.context)]);
  tally.deloads += lifts.deloads;
  return faults;
}

const seen = new Set<string>();
const GROUP = 20;

it.each(Array.from({ length: ATHLETES / GROUP }, (_, group) => group * GROUP))(
  'takes twenty athletes through a whole block, from seed %i',
  (first) => {
    const faults = Array.from({ length: GROUP }, (_, index) => first + index).flatMap((seed) => {
      const season = new Season(seed);
      const found = faultsOf(season);
      season.events.forEach((event) => seen.add(event));
      return found.map((fault) => `seed ${seed}, ${fault}`);
    });
    expect(faults).toEqual([]);
  },
);

it('met every kind of event on the way', () => {
  const life = ['red day', 'undo', 'ill', 'away', 'plan change', 'unit change'];
  const lifting = ['swaps', 'own routine', 'plates'];
  const moves = ['clear move', 'relocated move', 'conflict move'];
  const offers = ['rest', 'keyRunEased', 'missed', 'cap', 'conflict'];
  expect([...seen]).toEqual(expect.arrayContaining([...life, ...lifting, ...moves, ...offers]));
});

it('had red days as often as real readings give, and deloads to check', () => {
  expect(tally.red / tally.scored).toBeCloseTo(0.28, 1);
  expect(tally.deloads).toBeGreaterThan(ATHLETES / 4);
});
