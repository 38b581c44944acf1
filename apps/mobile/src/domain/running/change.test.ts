import { runPlanById } from '@/data/runPlans';

import { enroll, type BuildOutcome } from '../builder/enroll';
import { applyEdits, EMPTY_JOURNAL, type Journal } from '../journal/journal';
import { proposeMove } from '../schedule/moves';
import { calendarOf } from '../schedule/timeline';
import { currentChoices, enrollAsBefore, workAhead, type Choices } from './change';
import { finishRace, loggedRaceSec, resultAfterEdit, resultOfRace } from './results';
import { seasonVolume } from './seasonVolume';
import { weeklyKmOf } from './volume';

const marathon: Choices = {
  race: { id: 'race', distance: 'M', date: '2027-06-06' },
  plan: runPlanById('m-intermediate-18')!,
  liftProgram: '5/3/1',
  preferences: { longRunDay: 6 },
};
const on = (today: string) => ({ today, builtAt: `${today}T08:00:00.000Z` });

function applied(journal: Journal, built: BuildOutcome): Journal {
  if (!built.ok) throw new Error(built.problem.code);
  return applyEdits(journal, built.edits);
}

const enrolled = applied(
  EMPTY_JOURNAL,
  enroll(EMPTY_JOURNAL, { ...marathon, ...on('2027-02-01') }),
);
const daysOf = (journal: Journal) =>
  calendarOf(journal).map(({ date, detail, movedFrom }) => ({ date, detail, movedFrom }));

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
    expect(workAhead(changed, today).runs).toBeGreaterThan(workAhead(before, today).runs);

    const undone = applied(changed, enrollAsBefore(before, changed, { ...marathon, ...on(today) }));
    expect(currentChoices(undone, runPlanById)).toEqual(marathon);
    expect(daysOf(undone)).toEqual(daysOf(before));
    expect(undone.PlannedSession).toHaveLength(before.PlannedSession.length);
    expect(undone.Enrollment.filter(({ status }) => status === 'active')).toHaveLength(1);
  });
});

describe('finishing the race', () => {
  const { race } = marathon;
  const finished = applyEdits(enrolled, finishRace(enrolled, race, 13_785));

  it('saves the result and logs the run, and a correction replaces both', () => {
    const corrected = applyEdits(finished, finishRace(finished, race, 13_700));
    expect(resultOfRace(corrected, race)?.timeSec).toBe(13_700);
    expect(loggedRaceSec(corrected, race)).toBe(13_700);
    expect([corrected.RaceResult.length, corrected.SessionLog.length]).toEqual([1, 1]);
  });

  it('leaves the athlete’s own log of the race alone', () => {
    const ownLog = { ...finished, SessionLog: [{ ...finished.SessionLog[0]!, id: 'own' }] };
    expect(finishRace(ownLog, race, 13_700).map((edit) => edit.type)).toEqual(['RaceResult']);
  });

  it.each([
    ['a corrected time', {}, { durationSec: 13_600, km: 42.6 }, 13_600],
    ['a run that was cut short', {}, { durationSec: 9000, km: 28 }, 13_785],
    ['a time that nobody has run', {}, { durationSec: 230 }, 13_785],
    ['a watch time beside a chip time', { durationSec: 13_800 }, { durationSec: 13_810 }, 13_785],
  ])('keeps the result true when its log is edited to %s', (_, was, now, timeSec) => {
    const [log] = finished.SessionLog;
    const withRun = (run) => ({ ...log, run: { ...log.run, ...run } });
    const edited = applyEdits(finished, resultAfterEdit(finished, withRun(was), withRun(now)));
    expect(edited.RaceResult).toMatchObject([{ timeSec, raceId: race.id }]);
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
