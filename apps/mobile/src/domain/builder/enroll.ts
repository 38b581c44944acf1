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
  isUnderWayFor,
  planFits,
  raceDateProblem,
  weekOneOf,
  weeksLeftFor,
} from '../running/planDates';
import { conflictsIn } from '../schedule/conflicts';
import { taperFor } from '../schedule/liftTaper';
import { isChanged, type DatedSession } from '../schedule/sessionSpec';
import { calendarOf, currentEnrollment, raceOf } from '../schedule/timeline';
import { byDate, weekdayOf } from '../time/civil';
import { carryOverOf, isNewDayOff } from './carryOver';
import type { BuildOutcome, BuildProblem, BuildWarning } from './outcome';
import { placeBlocks } from './placeBlocks';
import { buildEdits, buildStamp, raceToSave, sessionRecords } from './buildEdits';
import { replayMoves } from './replayMoves';
import { findRoutine } from './routine';
import { seasonOf } from './season';
import { tuneUpProblem } from './tuneUps';

export type { BuildOutcome, BuildProblem, BuildWarning, BuildSuccess } from './outcome';

export interface BuildRequest {
  today: CivilDate;
  /** An ISO instant. */
  builtAt: string;
  race: Saved<Race>;
  plan: RunPlanTemplate;
  liftProgram: LiftProgramId;
  preferences?: WeekPreferences;
}

function requestProblem(records: RecordSet, request: BuildRequest): BuildProblem | null {
  const { today, race, plan, liftProgram, preferences: { liftsPerWeek } = {} } = request;
  const current = raceOf(records, currentEnrollment(records, today));
  const isNewDate = current?.date !== race.date;
  const problem = isNewDate ? raceDateProblem(today, race.date) : null;
  if (problem) return { code: 'raceDate', problem };
  if (plan.distance !== race.distance) return { code: 'wrongDistance', distance: race.distance };

  // An athlete who is already in training for the distance, or a longer one, joins a plan part-way.
  const isSameRace = !isNewDate && current?.distance === race.distance;
  const joins = isSameRace || isUnderWayFor(records, today, race.distance);
  if (!joins && !planFits(plan, race.date, today)) {
    return { code: 'planTooLong', weeks: plan.weeks, weeksLeft: weeksLeftFor(race.date, today) };
  }
  const options = liftsPerWeekOptions(liftProgram, request.preferences);
  const isOffered = liftsPerWeek === undefined || options.includes(liftsPerWeek);
  return isOffered ? null : { code: 'liftsPerWeek', options };
}

/** One warning for each weekday on which the builder had to leave a conflict. */
function warningsFor(sessions: readonly DatedSession[], today: CivilDate): BuildWarning[] {
  const byWeekday = new Map<number, BuildWarning>();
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
  const routine =
    requestProblem(recordSet, request) ??
    tuneUpProblem(recordSet, today, asked.tuneUps, request.race.date) ??
    findRoutine(plan, liftProgramId, asked);
  if ('code' in routine) return { ok: false, problem: routine };

  const preferences = { ...asked, longRunDay: routine.longRunDay };
  const old = currentEnrollment(recordSet, today);
  const race = raceToSave(recordSet, request.race);
  const weekOne = weekOneOf(race.date, plan.weeks);
  const choices = { runPlanId: plan.id, liftProgramId, preferences, weekOne };
  const carryOver = carryOverOf(recordSet, today, { ...choices, raceDate: race.date });

  // A lead-in that is under way carries on, where a new one would start from the bottom again.
  const since = recordSet.Enrollment.filter((one) => one.runPlanId === plan.id)
    .filter((one) => one.weekOne === weekOne)
    .reduce((first, { startDate }) => (startDate < first ? startDate : first), carryOver.from);
  const { phases, blocks } = seasonOf({ race, plan, preferences, routine, since });

  const built = replayMoves(placeBlocks(blocks, { ...carryOver, isFirstDay: !old }), {
    ...carryOver,
    before: calendarOf(recordSet),
    preferences,
    raceDate: race.date,
    isClosed: (date) => old !== undefined && isNewDayOff(date, old, choices),
  });
  const all = [...carryOver.keptSessions, ...built].sort(byDate);
  const sessions = [...carryOver.carried, ...built.map(taperFor(all, race.date))].filter(
    hasWorkIn(liftProgramId, preferences),
  );

  const builtAt = buildStamp(request.builtAt, currentEnrollment(recordSet));
  const enrollment: Saved<Enrollment> = {
    id: derivedId('Enrollment', race.id, JSON.stringify(choices), today, builtAt),
    ...choices,
    raceId: race.id,
    startDate: today,
    status: 'active',
    builtAt,
    phases,
    ...(carryOver.recoveryEnd && { recoveryEnd: carryOver.recoveryEnd }),
  };
  const records = sessionRecords(sessions, enrollment.id);
  const kept = sessions.filter(isChanged).length;
  return {
    ok: true,
    edits: buildEdits(recordSet, race, enrollment, records, carryOver.givenUp),
    warnings: warningsFor(all, today),
    moves: { kept, dropped: carryOver.moveCount - kept },
  };
}
