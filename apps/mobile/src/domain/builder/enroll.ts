import {
  derivedId,
  type CivilDate,
  type Enrollment,
  type LiftProgramId,
  type Race,
  type RunPlanTemplate,
  type WeekPreferences,
} from '@rlt/records';

import type { RecordSet, Saved } from '../records/recordSet';
import { withOwnLegWork } from '../lifting/problems';
import { liftsPerWeekOptions } from '../lifting/rotation';
import { hasWorkIn } from '../lifting/sessionEntries';
import {
  goalDateProblem,
  isUnderWayFor,
  planFits,
  weekOneOf,
  weeksLeftFor,
} from '../running/planDates';
import { conflictsIn } from '../schedule/conflicts';
import { taperFor } from '../schedule/liftTaper';
import { isChanged, type DatedSession } from '../schedule/sessionSpec';
import { calendarOf, currentEnrollment, raceOf } from '../schedule/timeline';
import { byDate, weekdayOf } from '../time/civil';
import { carryOverOf, isNewDayOff } from './carryOver';
import { fitRequestOf } from './fitRequest';
import type { BuildOutcome, BuildProblem, ConflictWarning } from './outcome';
import { placeBlocks } from './placeBlocks';
import { buildEdits, buildStamp, raceToSave, sessionRecords } from './buildEdits';
import { replayMoves } from './replayMoves';
import { seasonOf } from './season';
import { tuneUpProblem, tuneUpWarnings } from './tuneUps';

export type { BuildOutcome, BuildProblem, BuildWarning, BuildSuccess } from './outcome';

export interface BuildRequest {
  today: CivilDate;
  /** An ISO instant. */
  builtAt: string;
  /** None is base training, which takes only its level from the plan. */
  race?: Saved<Race>;
  plan: RunPlanTemplate;
  liftProgram: LiftProgramId;
  preferences?: WeekPreferences;
  /** Climb from today, even if the athlete's distances are the same as at the last build. */
  refits?: boolean;
}

function raceProblem(records: RecordSet, { today, race, plan }: BuildRequest): BuildProblem | null {
  if (!race) return null;
  const problem = goalDateProblem(records, today, race.date);
  if (problem) return { code: 'raceDate', problem };
  if (plan.distance !== race.distance) return { code: 'wrongDistance', distance: race.distance };

  // An athlete who is already in training for the distance, or a longer one, joins a plan part-way.
  const current = raceOf(records, currentEnrollment(records, today));
  const isSameRace = current?.date === race.date && current.distance === race.distance;
  const joins = isSameRace || isUnderWayFor(records, today, race.distance);
  return joins || planFits(plan, race.date, today)
    ? null
    : { code: 'planTooLong', weeks: plan.weeks, weeksLeft: weeksLeftFor(race.date, today) };
}

function liftsProblem(request: BuildRequest): BuildProblem | null {
  const { liftProgram, preferences: { liftsPerWeek } = {} } = request;
  const options = liftsPerWeekOptions(liftProgram, request.preferences);
  const isOffered = liftsPerWeek === undefined || options.includes(liftsPerWeek);
  return isOffered ? null : { code: 'liftsPerWeek', options };
}

/** One warning for each weekday on which the builder had to leave a conflict. */
function warningsFor(sessions: readonly DatedSession[], today: CivilDate): ConflictWarning[] {
  const byWeekday = new Map<number, ConflictWarning>();
  for (const { run, lift } of conflictsIn(sessions)) {
    if (lift.date < today || isChanged(run) || isChanged(lift)) continue;
    const weekday = weekdayOf(lift.date);
    const warning = byWeekday.get(weekday) ?? { code: 'conflict', date: lift.date, weeks: 0 };
    byWeekday.set(weekday, { ...warning, weeks: warning.weeks + 1 });
  }
  return [...byWeekday.values()];
}

/** Builds the calendar from today on: the first time, and after every change of plan. */
export function enroll(recordSet: RecordSet, request: BuildRequest): BuildOutcome {
  const { today, plan, liftProgram: liftProgramId } = request;
  const asked = withOwnLegWork(recordSet, request.preferences);
  const problem =
    raceProblem(recordSet, request) ??
    liftsProblem(request) ??
    tuneUpProblem(recordSet, today, asked.tuneUps, request.race?.date);
  if (problem) return { ok: false, problem };

  const old = currentEnrollment(recordSet, today);
  const race = request.race && raceToSave(recordSet, request.race);
  const weekOne = race && weekOneOf(race.date, plan.weeks);
  const wanted = { runPlanId: plan.id, liftProgramId, preferences: asked, weekOne };
  const carryOver = carryOverOf(recordSet, today, { ...wanted, raceDate: race?.date });
  const fitRequest = fitRequestOf(recordSet, { ...request, preferences: asked });
  const season = seasonOf(fitRequest);
  if ('code' in season) return { ok: false, problem: season };

  const { phases, cutbacks, blocks, routine, shortfalls } = season;
  const preferences = { ...asked, longRunDay: routine.longRunDay };
  const choices = { ...wanted, preferences };
  const built = replayMoves(placeBlocks(blocks, carryOver), {
    ...carryOver,
    before: calendarOf(recordSet),
    preferences,
    raceDate: race?.date,
    isClosed: (date) => old !== undefined && isNewDayOff(date, old, choices),
  });
  const all = [...carryOver.keptSessions, ...built].sort(byDate);
  const sessions = [...carryOver.carried, ...built.map(taperFor(all, race?.date))].filter(
    hasWorkIn(liftProgramId, preferences),
  );

  const builtAt = buildStamp(request.builtAt, currentEnrollment(recordSet));
  const enrollment: Saved<Enrollment> = {
    id: derivedId('Enrollment', race?.id ?? 'base', JSON.stringify(choices), today, builtAt),
    ...choices,
    raceId: race?.id,
    startDate: today,
    status: 'active',
    builtAt,
    phases,
    cutbacks,
    fittedOn: fitRequest.since,
    ...(carryOver.recoveryEnd && { recoveryEnd: carryOver.recoveryEnd }),
  };
  const records = sessionRecords(sessions, enrollment.id);
  const kept = sessions.filter(isChanged).length;
  return {
    ok: true,
    edits: buildEdits(recordSet, race, enrollment, records, carryOver.givenUp),
    warnings: [...warningsFor(all, today), ...tuneUpWarnings(all, today, asked.longestKm)],
    shortfalls,
    moves: { kept, dropped: carryOver.moveCount - kept },
  };
}
