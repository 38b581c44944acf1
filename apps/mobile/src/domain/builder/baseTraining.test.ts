import { runPlanById } from '@/data/runPlans';

import { trainingDayOn } from '../day/day';
import { dayNoticeOf, dayStateOf } from '../day/state';
import { fitOffers } from '../offers/fit';
import { applyEdits, EMPTY_RECORDS, putRecord } from '../records/recordSet';
import { cutbackWeeks } from '../running/cutbacks';
import { conflictsIn } from '../schedule/conflicts';
import { proposeMove } from '../schedule/moves';
import { planSpan } from '../schedule/overview';
import { positionOn } from '../schedule/position';
import { calendarOf } from '../schedule/timeline';
import { daysBetween, plusDays } from '../time/civil';
import { baseTrainingEdits } from './baseTraining';
import { enroll } from './enroll';
import { build, DEFAULT_BUILD, sessionOn, weekIn } from './testing/athletes';

const preferences = { weeklyKm: 45, longestKm: 18 };
const opened = (records, today) => applyEdits(records, baseTrainingEdits(records, today));
const from = (records, first) => calendarOf(records).filter(({ date }) => date >= first);
const contextOf = (records, today) => ({ records, today, healthAccess: 'unavailable' });

function withNoRace(today, records = EMPTY_RECORDS) {
  const plan = runPlanById('10k-intermediate-12');
  const builtAt = `${today}T08:00:00.000Z`;
  return applyEdits(
    records,
    enroll(records, { today, builtAt, plan, liftProgram: '5/3/1', preferences }).edits,
  );
}

describe('with no race', () => {
  const today = '2027-01-04';
  const base = withNoRace(today);

  test('there is no countdown and no taper, and a free day is a rest day', () => {
    expect(positionOn(base, today)).toEqual({
      daysToRace: null,
      week: null,
      weeks: 0,
      phase: 'base',
    });
    expect(calendarOf(base).filter(({ detail }) => detail.taper)).toEqual([]);
    const wednesday = trainingDayOn(contextOf(base, today), '2027-01-06');
    expect([dayStateOf(base, wednesday), dayNoticeOf(wednesday)]).toEqual(['rest', null]);
  });

  test('the weeks roll on for two years, keep their rhythm, and never undo a move', () => {
    const { askedEdits } = proposeMove(
      base,
      today,
      sessionOn(base, '2027-04-22', 'run').id,
      '2027-04-21',
    );
    let records = applyEdits(base, askedEdits);
    for (let day = today; day < '2029-01-01'; day = plusDays(day, 9)) {
      records = opened(records, day);
      expect(daysBetween(day, planSpan(records, day).to)).toBeGreaterThanOrEqual(83);
      expect(baseTrainingEdits(records, day)).toEqual([]);
    }
    expect(records.Enrollment).toHaveLength(1);
    expect(sessionOn(records, '2027-04-21', 'run').movedFrom).toBe('2027-04-22');
    expect(conflictsIn(calendarOf(records))).toEqual([]);
    expect(weekIn(records, '2028-11-06').join(' ').match(/\w\S*/g)).toHaveLength(7);
    const cutbacks = cutbackWeeks(records);
    expect(cutbacks).toEqual(cutbacks.map((_, cycle) => plusDays(today, 21 + 28 * cycle)));
  });

  test('a long time away leaves the days between empty', () => {
    expect(from(opened(base, '2027-09-08'), '2027-05-01')[0].date >= '2027-09-08').toBe(true);
  });

  test('picking a race takes over from that day', () => {
    const { records } = build({ today: '2027-01-20', preferences }, base);
    expect(positionOn(records, '2027-01-20')).toMatchObject({ phase: 'leadIn', daysToRace: 137 });
    expect(baseTrainingEdits(records, '2027-01-20')).toEqual([]);
  });
});

describe('after a race', () => {
  const raced = build({ preferences }).records;
  const [race] = raced.Race;
  const [dayAfter, recovered] = ['2027-06-07', '2027-06-21'];
  const ended = (records, outcome) =>
    applyEdits(records, [putRecord('Race', { ...race, outcome })]);

  test('base training starts by itself once the recovery is over, alike on two phones', () => {
    expect(baseTrainingEdits(raced, DEFAULT_BUILD.raceDate)).toEqual([]);
    const records = opened(raced, dayAfter);
    expect(baseTrainingEdits(raced, '2027-06-12')).toEqual(baseTrainingEdits(raced, dayAfter));
    expect(positionOn(records, '2027-06-20').phase).toBe('recovery');
    expect(positionOn(records, recovered)).toMatchObject({ phase: 'base', daysToRace: null });
    expect(from(records, recovered).filter(({ kind }) => kind === 'lift')).toHaveLength(48);
    expect(conflictsIn(calendarOf(records))).toEqual([]);
    expect(baseTrainingEdits(records, recovered)).toEqual([]);
  });

  test('a next race chosen on another phone wins over it', () => {
    const next = { today: '2027-06-09', raceDate: '2027-10-17', planId: 'hm-intermediate-12' };
    const chosen = build(next, raced);
    const merged = applyEdits(chosen.records, baseTrainingEdits(raced, '2027-06-15'));
    expect(calendarOf(merged)).toEqual(calendarOf(chosen.records));
  });

  test('choosing no race keeps the recovery', () => {
    const records = withNoRace(dayAfter, raced);
    expect(weekIn(records, dayAfter)).toEqual(weekIn(raced, dayAfter));
    expect(positionOn(records, recovered).phase).toBe('base');
  });

  test('that was not run, there are no recovery weeks, until that is taken back', () => {
    const recovering = opened(raced, dayAfter);
    const skipped = opened(ended(recovering, 'notStarted'), dayAfter);
    expect(positionOn(skipped, dayAfter).phase).toBe('base');
    expect(weekIn(skipped, dayAfter).at(-1)).toBe('long');
    expect(calendarOf(opened(ended(skipped, undefined), dayAfter))).toEqual(calendarOf(recovering));
  });
});

test('a plan of format 1 offers to be fitted, until that is done or turned down', () => {
  const today = '2027-02-10';
  const { records } = build();
  const { fittedOn, cutbacks, ...stored } = records.Enrollment[0];
  const old = applyEdits(records, [putRecord('Enrollment', stored)]);
  const [offer] = fitOffers(contextOf(old, today));
  expect(offer.link.path).toBe('/plan/running');
  expect(cutbackWeeks(old).slice(0, 2)).toEqual(['2027-02-15', '2027-03-08']);
  for (const after of [applyEdits(old, offer.declineEdits), build({ today }, old).records]) {
    expect(fitOffers(contextOf(after, today))).toEqual([]);
  }
});
