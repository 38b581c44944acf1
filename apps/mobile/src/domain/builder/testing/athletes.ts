import {
  derivedId,
  type CivilDate,
  type LiftProgramId,
  type PlannedSession,
  type WeekPreferences,
} from '@rlt/records';

import { runPlanById } from '@/data/runPlans';

import {
  applyEdits,
  drop,
  EMPTY_JOURNAL,
  put,
  type Journal,
  type Saved,
} from '../../journal/journal';
import { isHardRun, runWork, type Work } from '../../schedule/placed';
import { calendarOf, currentEnrollment } from '../../schedule/timeline';
import { datesIn, isWithin, plusDays, weekOf } from '../../time/civil';
import { enroll, type BuildOutcome, type Built } from '../enroll';
import { sessionRecords } from '../records';

export interface Wish {
  today: CivilDate;
  raceDate: CivilDate;
  planId: string;
  liftProgram: LiftProgramId;
  preferences: WeekPreferences;
}

/** Week 1 starts on this Monday, and the race is on the Sunday of week 18. */
export const USUAL: Wish = {
  today: '2027-02-01',
  raceDate: '2027-06-06',
  planId: 'm-intermediate-18',
  liftProgram: '5/3/1',
  preferences: {},
};

export function attempt(wish: Partial<Wish> = {}, journal = EMPTY_JOURNAL): BuildOutcome {
  const { today, raceDate, planId, ...rest } = { ...USUAL, ...wish };
  const plan = runPlanById(planId)!;
  const id = currentEnrollment(journal, today)?.raceId ?? derivedId('Race');
  const race = { id, distance: plan.distance, date: raceDate };
  return enroll(journal, { today, builtAt: `${today}T08:00:00.000Z`, race, plan, ...rest });
}

export function build(
  wish: Partial<Wish> = {},
  before = EMPTY_JOURNAL,
): Built & { journal: Journal } {
  const outcome = attempt(wish, before);
  if (!outcome.ok) throw new Error(`Refused: ${JSON.stringify(outcome.problem)}`);
  return { ...outcome, journal: applyEdits(before, outcome.edits) };
}

export const nameOf = (work: Work): string =>
  work.kind === 'run' ? work.detail.type : work.detail.lifts.join('/');

/** A week as seven strings, such as `tempo squat/bench`. */
export const weekIn = (journal: Journal, date: CivilDate): string[] =>
  datesIn(weekOf(date)).map((day) =>
    calendarOf(journal)
      .filter((session) => session.date === day)
      .map(nameOf)
      .join(' '),
  );

export const sessionOn = (
  journal: Journal,
  date: CivilDate,
  kind: Work['kind'],
): Saved<PlannedSession> =>
  calendarOf(journal).find((session) => session.date === date && session.kind === kind)!;

function workNamed(name: string): Work {
  if (name === 'squat' || name === 'deadlift' || name === 'bench' || name === 'press') {
    return { kind: 'lift', detail: { lifts: [name] }, lowerBody: /squat|deadlift/.test(name) };
  }
  const type = name as 'easy' | 'long' | 'tempo' | 'interval';
  return runWork({ type, km: 8, zone: isHardRun({ type }) ? 4 : 2 });
}

/** The edits that replace a week with one written as `weekIn` gives it. */
export function weekEdits(journal: Journal, monday: CivilDate, days: readonly string[]) {
  const enrollmentId = currentEnrollment(journal)!.id;
  const sessions = days.flatMap((names, weekday) =>
    (names ? names.split(' ') : []).map((name) => ({
      ...workNamed(name),
      date: plusDays(monday, weekday),
    })),
  );
  return [
    ...calendarOf(journal)
      .filter(({ date }) => isWithin(date, weekOf(monday)))
      .map(({ id }) => drop('PlannedSession', id)),
    ...sessionRecords(sessions, enrollmentId).map((session) => put('PlannedSession', session)),
  ];
}

/** Logs every session that matches. */
export function withLogs(journal: Journal, matches: (session: PlannedSession) => boolean): Journal {
  const logs = calendarOf(journal)
    .filter(matches)
    .map((session) => {
      const { id, date } = session;
      const log = {
        id: derivedId('SessionLog', id),
        plannedSessionId: id,
        date,
        source: 'manual' as const,
      };
      return session.kind === 'run'
        ? put('SessionLog', {
            ...log,
            kind: 'run',
            run: { km: session.detail.km, durationSec: 3000, effort: 5 },
          })
        : put('SessionLog', {
            ...log,
            kind: 'lift',
            sets: [{ exercise: 'squat', reps: 5, kg: 60 }],
          });
    });
  return applyEdits(journal, logs);
}
