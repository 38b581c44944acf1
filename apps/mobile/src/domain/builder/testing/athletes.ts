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
  deleteRecord,
  EMPTY_RECORDS,
  putRecord,
  type RecordSet,
  type Saved,
} from '../../records/recordSet';
import { isHardRun, runSpec, type SessionSpec } from '../../schedule/sessionSpec';
import { calendarOf, currentEnrollment } from '../../schedule/timeline';
import { datesIn, isWithin, plusDays, weekOf } from '../../time/civil';
import { enroll, type BuildOutcome, type BuildSuccess } from '../enroll';
import { sessionRecords } from '../buildEdits';

export interface BuildOptions {
  today: CivilDate;
  raceDate: CivilDate;
  planId: string;
  liftProgram: LiftProgramId;
  preferences: WeekPreferences;
}

/** Week 1 starts on this Monday, and the race is on the Sunday of week 18. */
export const DEFAULT_BUILD: BuildOptions = {
  today: '2027-02-01',
  raceDate: '2027-06-06',
  planId: 'm-intermediate-18',
  liftProgram: '5/3/1',
  preferences: {},
};

export function tryBuild(wish: Partial<BuildOptions> = {}, records = EMPTY_RECORDS): BuildOutcome {
  const { today, raceDate, planId, ...rest } = { ...DEFAULT_BUILD, ...wish };
  const plan = runPlanById(planId)!;
  const id = currentEnrollment(records, today)?.raceId ?? derivedId('Race');
  const race = { id, distance: plan.distance, date: raceDate };
  return enroll(records, { today, builtAt: `${today}T08:00:00.000Z`, race, plan, ...rest });
}

export function build(
  wish: Partial<BuildOptions> = {},
  before = EMPTY_RECORDS,
): BuildSuccess & { records: RecordSet } {
  const outcome = tryBuild(wish, before);
  if (!outcome.ok) throw new Error(`Refused: ${JSON.stringify(outcome.problem)}`);
  return { ...outcome, records: applyEdits(before, outcome.edits) };
}

export const nameOf = (spec: SessionSpec): string =>
  spec.kind === 'run' ? spec.detail.type : spec.detail.lifts.join('/');

/** A week as seven strings, such as `tempo squat/bench`. */
export const weekIn = (records: RecordSet, date: CivilDate): string[] =>
  datesIn(weekOf(date)).map((day) =>
    calendarOf(records)
      .filter((session) => session.date === day)
      .map(nameOf)
      .join(' '),
  );

export const sessionOn = (
  records: RecordSet,
  date: CivilDate,
  kind: SessionSpec['kind'],
): Saved<PlannedSession> =>
  calendarOf(records).find((session) => session.date === date && session.kind === kind)!;

function workNamed(name: string): SessionSpec {
  if (name === 'squat' || name === 'deadlift' || name === 'bench' || name === 'press') {
    return { kind: 'lift', detail: { lifts: [name] }, lowerBody: /squat|deadlift/.test(name) };
  }
  const type = name as 'easy' | 'long' | 'tempo' | 'interval';
  return runSpec({ type, km: 8, zone: isHardRun({ type }) ? 4 : 2 });
}

/** The edits that replace a week with one written as `weekIn` gives it. */
export function weekEdits(records: RecordSet, monday: CivilDate, days: readonly string[]) {
  const enrollmentId = currentEnrollment(records)!.id;
  const sessions = days.flatMap((names, weekday) =>
    (names ? names.split(' ') : []).map((name) => ({
      ...workNamed(name),
      date: plusDays(monday, weekday),
    })),
  );
  return [
    ...calendarOf(records)
      .filter(({ date }) => isWithin(date, weekOf(monday)))
      .map(({ id }) => deleteRecord('PlannedSession', id)),
    ...sessionRecords(sessions, enrollmentId).map((session) =>
      putRecord('PlannedSession', session),
    ),
  ];
}

/** Logs every session that matches. */
export function withLogs(
  records: RecordSet,
  matches: (session: PlannedSession) => boolean,
): RecordSet {
  const logs = calendarOf(records)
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
        ? putRecord('SessionLog', {
            ...log,
            kind: 'run',
            run: { km: session.detail.km, durationSec: 3000, effort: 5 },
          })
        : putRecord('SessionLog', {
            ...log,
            kind: 'lift',
            sets: [{ exercise: 'squat', reps: 5, kg: 60 }],
          });
    });
  return applyEdits(records, logs);
}
