import { runPlanById } from '@/data/runPlans';

import { enroll, type BuildOutcome } from '../builder/enroll';
import { runLogged } from '../day/testing/scenes';
import { applyEdits, EMPTY_RECORDS, type RecordSet } from '../records/recordSet';
import { proposeMove } from '../schedule/moves';
import { roleOf } from '../schedule/sessionSpec';
import { calendarOf } from '../schedule/timeline';
import { currentChoices, undoPlanChange, remainingTraining, type PlanChoices } from './changePlan';
import { finishRace, recentRace } from './results';
import { seasonVolume } from './seasonVolume';
import { weeklyKmOf } from './volume';

const marathon: PlanChoices = {
  race: { id: 'race', distance: 'M', date: '2027-06-06' },
  plan: runPlanById('m-intermediate-18')!,
  liftProgram: '5/3/1',
  preferences: { longRunDay: 6 },
};
const on = (today: string) => ({ today, builtAt: `${today}T08:00:00.000Z` });

function applied(records: RecordSet, built: BuildOutcome): RecordSet {
  if (!built.ok) throw new Error(built.problem.code);
  return applyEdits(records, built.edits);
}

const enrolled = applied(
  EMPTY_RECORDS,
  enroll(EMPTY_RECORDS, { ...marathon, ...on('2027-02-01') }),
);
const daysOf = (records: RecordSet) =>
  calendarOf(records).map(({ date, detail, movedFrom }) => ({ date, detail, movedFrom }));

describe('undoing a change', () => {
  it('brings back a race too near to choose afresh, with the athlete’s moves', () => {
    const today = '2027-05-18';
    const easy = calendarOf(enrolled).find(
      ({ date, kind }) => date === '2027-05-20' && kind === 'run',
    )!;
    const move = proposeMove(enrolled, today, easy.id, '2027-05-19');
    const before = applyEdits(enrolled, 'edits' in move ? move.edits : []);
    expect(daysOf(before)).not.toEqual(daysOf(enrolled));

    const race = { id: 'race', distance: '5K', date: '2027-08-01' } as const;
    const plan = runPlanById('5k-intermediate-10')!;
    const changed = applied(before, enroll(before, { ...marathon, race, plan, ...on(today) }));
    expect(remainingTraining(changed, today).runs).toBeGreaterThan(
      remainingTraining(before, today).runs,
    );

    const undone = applied(changed, undoPlanChange(before, changed, { ...marathon, ...on(today) }));
    expect(currentChoices(undone, runPlanById)).toEqual(marathon);
    expect(daysOf(undone)).toEqual(daysOf(before));
    const ahead = (one: RecordSet) => one.PlannedSession.filter(({ date }) => date > today);
    expect(ahead(undone)).toHaveLength(ahead(before).length);
    expect(undone.Enrollment.filter(({ status }) => status === 'active')).toHaveLength(1);
  });
});

describe('a change part-way', () => {
  const longRuns = (records) => calendarOf(records).filter((one) => roleOf(one) === 'long');

  it.each(['2027-04-18', '2027-04-19'])(
    'to Tuesday long runs, on %s, leaves time after Sunday’s',
    (today) => {
      const sunday = longRuns(enrolled).find(({ date }) => date === '2027-04-18');
      const ran = applyEdits(enrolled, [runLogged(sunday.date, { km: 29 }, sunday)]);
      const request = { ...marathon, preferences: { longRunDay: 1 }, ...on(today) };
      const dates = longRuns(applied(ran, enroll(ran, request))).map(({ date }) => date);
      expect(dates.filter((date) => date >= sunday.date).slice(0, 2)).toEqual([
        '2027-04-18',
        '2027-04-27',
      ]);
    },
  );

  it('to a shorter race joins its plan late, but not to a longer one', () => {
    const half = {
      ...marathon,
      race: { ...marathon.race, distance: 'HM' },
      plan: runPlanById('hm-intermediate-12'),
    };
    const dropped = applied(enrolled, enroll(enrolled, { ...half, ...on('2027-04-22') }));
    expect(currentChoices(dropped, runPlanById)?.plan).toBe(half.plan);
    expect(enroll(dropped, { ...marathon, ...on('2027-04-23') })).toMatchObject({
      problem: { code: 'planTooLong' },
    });
  });
});

describe('finishing the race', () => {
  const { race } = marathon;
  const finished = applyEdits(enrolled, finishRace(enrolled, race, 13_785));

  it('knows the race for two weeks, though the next one has been chosen', () => {
    const next = { ...marathon, race: { ...race, id: 'next', date: '2027-11-07' } };
    const records = applied(enrolled, enroll(enrolled, { ...next, ...on('2027-06-07') }));
    const raceOn = (today) => recentRace(records, today)?.id;
    expect(['2027-06-05', '2027-06-07', '2027-06-20', '2027-06-21'].map(raceOn)).toEqual([
      undefined,
      'race',
      'race',
      undefined,
    ]);
  });

  it('adds nothing to the weekly distances, which follow the plan', () => {
    const weeks = seasonVolume(finished, '2027-02-01', 18);
    expect(weeks.slice(0, 17).map((week) => week.plannedKm)).toEqual(
      weeklyKmOf(marathon.plan).slice(0, 17),
    );
    expect(weeks[17]?.plannedKm).toBeLessThan(20);
    expect(weeks[17]?.runKm).toBe(0);
  });
});
