import type { CivilDate, RunPlanTemplate, WeekPreferences } from '@rlt/records';

import { enroll, type BuildOutcome, type BuildRequest } from '../builder/enroll';
import { buildStamp } from '../builder/buildEdits';
import { deleteRecord, putRecord, type RecordSet } from '../records/recordSet';
import { calendarOf, currentEnrollment, raceOf } from '../schedule/timeline';
import { SUNDAY } from './planDates';
import { totalKm } from './runs';

export type PlanChoices = Omit<BuildRequest, 'today' | 'builtAt'>;

/** The builder records the day that it used. Before any build, it is Sunday. */
export const longRunDayOf = ({ longRunDay = SUNDAY }: WeekPreferences): number => longRunDay;

/** The choices that the athlete is enrolled with; null if this build does not know their plan. */
export function currentChoices(
  records: RecordSet,
  planById: (id: string) => RunPlanTemplate | undefined,
  today?: CivilDate,
): PlanChoices | null {
  const enrollment = currentEnrollment(records, today);
  const race = raceOf(records, enrollment);
  const plan = enrollment && planById(enrollment.runPlanId);
  if (!plan || (enrollment.raceId && !race)) return null;
  return { race, plan, liftProgram: enrollment.liftProgramId, preferences: enrollment.preferences };
}

/**
 * Undoes a plan change by enrolling again with the old choices, because the newest build wins on
 * every phone. It starts from the calendar before the change, so that dropped moves return and the
 * old race is accepted even if it is now too near for a new plan.
 */
export function undoPlanChange(
  before: RecordSet,
  now: RecordSet,
  request: BuildRequest,
): BuildOutcome {
  const { Enrollment, PlannedSession } = before;
  const undone = currentEnrollment(now);
  const builtAt = buildStamp(request.builtAt, undone);
  const built = enroll({ ...now, Enrollment, PlannedSession }, { ...request, builtAt });
  if (!built.ok || !undone) return built;

  const logged = new Set(now.SessionLog.map((log) => log.plannedSessionId));
  // A move that the change sent back to a past day is made again by the new build.
  const ahead = new Set(
    PlannedSession.flatMap(({ id, date }) => (date >= request.today ? id : [])),
  );
  const unwanted = now.PlannedSession.filter(
    ({ id, enrollmentId, date }) =>
      !logged.has(id) && (enrollmentId === undone.id || (date < request.today && ahead.has(id))),
  );
  const edits = [
    ...built.edits,
    putRecord('Enrollment', { ...undone, status: 'ended' }),
    ...unwanted.map(({ id }) => deleteRecord('PlannedSession', id)),
  ];
  return { ...built, edits };
}

export interface RemainingTraining {
  runs: number;
  km: number;
  lifts: number;
}

export function remainingTraining(records: RecordSet, today: CivilDate): RemainingTraining {
  const sessions = calendarOf(records).filter((session) => session.date >= today);
  const runs = sessions.flatMap((session) => (session.kind === 'run' ? session.detail : []));
  return { runs: runs.length, km: totalKm(runs), lifts: sessions.length - runs.length };
}
