import { derivedId, type CivilDate, type Enrollment, type Race } from '@rlt/records';

import { runPlanById } from '@/data/runPlans';

import {
  deleteRecord,
  putRecord,
  type Edit,
  type RecordSet,
  type Saved,
} from '../records/recordSet';
import { hasWorkIn } from '../lifting/sessionEntries';
import { basePlanFor } from '../running/choosePlan';
import { fitWeeks, type FitRequest } from '../running/fit';
import { recoveryEndOf } from '../running/planDates';
import { plannedDate } from '../schedule/sessionSpec';
import { countedLog, currentEnrollment, raceOf } from '../schedule/timeline';
import { mondayOf, plusDays, weekOf } from '../time/civil';
import { buildStamp, sessionRecords } from './buildEdits';
import { baseHorizon, climbStartOf } from './fitRequest';
import { placeBlocks } from './placeBlocks';
import { seasonOf } from './season';

/** More weeks are added once fewer than this are left. */
const LEAST_WEEKS_AHEAD = 12;
/** After a race, base training starts from these shares of the plan's peak, or of the athlete's week before it. */
const AFTER_RACE = { km: 0.65, longKm: 0.5, ofOwnWeek: 0.92 };
const LONG_SHARE = 0.38;

const later = (a: CivilDate, b: CivilDate): CivilDate => (a > b ? a : b);

function requestFor(records: RecordSet, enrollment: Enrollment): FitRequest | undefined {
  const { runPlanId, liftProgramId: liftProgram, preferences } = enrollment;
  const plan = runPlanById(runPlanId);
  const race = raceOf(records, enrollment);
  return plan && { race, plan, liftProgram, preferences, since: climbStartOf(records, enrollment) };
}

/** It follows from the race's enrollment alone, so that every phone makes the same record. */
function baseAfter(
  records: RecordSet,
  last: Saved<Enrollment>,
  race: Race,
): Saved<Enrollment> | undefined {
  const request = requestFor(records, last);
  if (!request) return undefined;
  const { peak } = fitWeeks(request);
  const { peak: wish, ...preferences } = last.preferences;
  const ownKm = Math.min(preferences.weeklyKm ?? 0, peak.km) * AFTER_RACE.ofOwnWeek;
  const weeklyKm = Math.round(Math.max(peak.km * AFTER_RACE.km, ownKm));
  const longestKm = Math.round(
    Math.max(peak.longKm * AFTER_RACE.longKm, Math.min(peak.longKm, weeklyKm * LONG_SHARE), 4),
  );
  const startDate = plusDays(recoveryEndOf(race), 1);
  return {
    id: derivedId('Enrollment', 'after', last.id, startDate),
    follows: last.id,
    runPlanId: basePlanFor(request.plan.level).id,
    liftProgramId: last.liftProgramId,
    preferences: { ...preferences, weeklyKm, longestKm },
    startDate,
    fittedOn: startDate,
    status: 'active',
    builtAt: buildStamp(new Date(0).toISOString(), {
      ...last,
      builtAt: last.builtAt ?? last.startDate,
    }),
    phases: [],
    cutbacks: [],
  };
}

/** The weeks that base training lacks. A day that is past is left as it was. */
function moreWeeks(records: RecordSet, base: Saved<Enrollment>, today: CivilDate): Edit[] {
  const own = records.PlannedSession.filter(({ enrollmentId }) => enrollmentId === base.id);
  const lastDay = own.reduce((last, session) => later(last, plannedDate(session)), '');
  const from = lastDay ? plusDays(weekOf(lastDay).to, 1) : base.startDate;
  const request = from <= plusDays(today, 7 * LEAST_WEEKS_AHEAD) && requestFor(records, base);
  const season =
    request &&
    seasonOf({ ...request, until: baseHorizon(later(today, base.startDate), base.preferences) });
  if (!season || 'code' in season) return [];

  const eve = plusDays(from, -1);
  const keptSessions = records.PlannedSession.filter(
    (session) =>
      [base.id, base.follows].includes(session.enrollmentId) && plannedDate(session) === eve,
  ).map((session) => ({ ...session, date: eve }));
  const input = {
    from: later(from, mondayOf(today)),
    isFirstDay: false,
    keptSessions,
    counted: [],
  };
  const placed = placeBlocks(season.blocks, input)
    .filter(({ date }) => date >= today)
    .filter(hasWorkIn(base.liftProgramId, base.preferences));
  return [
    ...sessionRecords(placed, base.id).map((session) => putRecord('PlannedSession', session)),
    putRecord('Enrollment', { ...base, cutbacks: season.cutbacks }),
  ];
}

function withdrawn(records: RecordSet, { id }: Saved<Enrollment>): Edit[] {
  const unlogged = records.PlannedSession.filter(
    (session) => session.enrollmentId === id && !countedLog(records, session.id),
  );
  return [
    deleteRecord('Enrollment', id),
    ...unlogged.map((session) => deleteRecord('PlannedSession', session.id)),
  ];
}

/**
 * Keeps the calendar from running out. Once a race is behind the athlete, base training is planned
 * from the end of its recovery, and base training always reaches twelve weeks ahead. Every id is
 * derived, so two phones that both do this make the same records.
 */
export function baseTrainingEdits(records: RecordSet, today: CivilDate): Edit[] {
  const current = currentEnrollment(records, today);
  const last = records.Enrollment.find(({ id }) => id === current?.follows) ?? current;
  if (!last) return [];
  if (!last.raceId) return moreWeeks(records, last, today);

  const race = raceOf(records, last);
  if (!race) return [];
  const followers = records.Enrollment.filter(({ follows }) => follows === last.id);
  const start = race.date < today || race.outcome ? plusDays(recoveryEndOf(race), 1) : undefined;
  const base =
    followers.find(({ startDate }) => startDate === start) ??
    (start ? baseAfter(records, last, race) : undefined);
  // Whether the race was run can be corrected, and that moves the start.
  const outdated = followers.filter((follower) => follower !== base);
  return [
    ...(base ? moreWeeks(records, base, today) : []),
    ...outdated.flatMap((follower) => withdrawn(records, follower)),
  ];
}
