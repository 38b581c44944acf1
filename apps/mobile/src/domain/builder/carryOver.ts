import {
  MAIN_LIFTS,
  type CivilDate,
  type Enrollment,
  type PlannedSession,
  type SessionLog,
} from '@rlt/records';

import type { RecordSet, Saved } from '../records/recordSet';
import { exerciseOf } from '../exercises/catalogue';
import { weeklyLifts } from '../lifting/rotation';
import { recoveredOn } from '../running/planDates';
import { hasRaced } from '../running/results';
import { easyRun } from '../running/runs';
import { dayProblem } from '../schedule/dayProblem';
import { clearSpan, datedRace } from '../schedule/raceRest';
import { isChanged, plannedDate, runSpec, type DatedSession } from '../schedule/sessionSpec';
import { calendarOf, currentEnrollment, logsOf, raceOf } from '../schedule/timeline';
import { isWithin, plusDays, weekdayOf } from '../time/civil';
import { DAYS_IN_WEEK } from './daySets';
import type { ExistingSessions } from './partialBlock';

/** What a rebuild takes over from the calendar that it replaces. */
export interface CarryOver extends ExistingSessions {
  /** The first day to plan: today, or later while the athlete recovers from the last race. */
  from: CivilDate;
  recoveryEnd?: CivilDate;
  /** Whether today is the athlete's very first day, and still needs its session. */
  isFirstDay: boolean;
  /** Sessions to copy into the new build as they are. */
  carried: DatedSession[];
  /** Moves to make again, where they still make sense. */
  moved: DatedSession[];
  /** Missed sessions that were moved up, and that the new build has no place for. */
  givenUp: Saved<PlannedSession>[];
  /** How many sessions from today on the athlete had moved. */
  moveCount: number;
}

type NewBuild = Pick<Enrollment, 'runPlanId' | 'liftProgramId' | 'preferences'> & {
  /** Both are missing in base training. */
  raceDate?: CivilDate;
  weekOne?: CivilDate;
};

function unplannedSession(records: RecordSet, log: SessionLog): DatedSession {
  if (log.kind === 'run') return { ...runSpec(easyRun(log.run.km)), date: log.date };
  const lifts = MAIN_LIFTS.filter((lift) => log.sets.some((set) => set.exercise === lift));
  const lowerBody = log.sets.some((set) => exerciseOf(records, set.exercise).lowerBody);
  return { kind: 'lift', detail: { lifts }, lowerBody, date: log.date };
}

/** True for a weekday that the new build makes a day off and the old one did not. */
export function isNewDayOff(
  date: CivilDate,
  old: Enrollment,
  next: Pick<NewBuild, 'preferences'>,
): boolean {
  const isOff = ({ preferences }: typeof next): boolean =>
    preferences.daysOff?.includes(weekdayOf(date)) ?? false;
  return isOff(next) && !isOff(old);
}

/** The choices that say on which days the athlete lifts, and what. */
const liftingWeekOf = ({ liftProgramId, preferences }: NewBuild | Enrollment): string =>
  JSON.stringify([
    liftProgramId,
    weeklyLifts(liftProgramId, preferences),
    preferences.longRunDay,
    preferences.daysOff ?? [],
    preferences.liftDays ?? [],
    preferences.fixedRuns ?? [],
    preferences.oneSessionADay ?? false,
  ]);

/** Today's lift stays, unless a choice that placed it has changed or a tune-up is near. */
function leavesLiftOn(today: CivilDate, old: Enrollment, next: NewBuild): boolean {
  const isByRace = next.preferences.tuneUps?.some((tuneUp) =>
    isWithin(today, clearSpan(datedRace(tuneUp))),
  );
  return !isByRace && liftingWeekOf(old) === liftingWeekOf(next);
}

/** Training waits for the recovery from the last race, though a plan's week 1 does not. */
export function firstDayToPlan(
  records: RecordSet,
  today: CivilDate,
  { raceDate, weekOne }: Pick<NewBuild, 'raceDate' | 'weekOne'>,
): CivilDate {
  const oldRace = raceOf(records, currentEnrollment(records, today));
  const keepsRaceJustRun =
    !!oldRace && oldRace.date === raceDate && hasRaced(records, oldRace, today);
  const rested = keepsRaceJustRun ? today : recoveredOn(records, today);
  const resumes = weekOne && weekOne < rested ? weekOne : rested;
  return resumes > today ? resumes : today;
}

export function carryOverOf(records: RecordSet, today: CivilDate, next: NewBuild): CarryOver {
  const since = plusDays(today, -DAYS_IN_WEEK - 1);
  const calendar = calendarOf(records).filter((session) => session.date >= since);
  const logs = logsOf(records).filter((log) => log.date >= since);
  const logged = new Set(logs.map((log) => log.plannedSessionId));
  const planned = new Set<unknown>(calendar.map((session) => session.id));

  const done = [
    ...calendar.filter((session) => logged.has(session.id)),
    ...logs
      .filter((log) => !planned.has(log.plannedSessionId))
      .map((log) => unplannedSession(records, log)),
  ];
  const unlogged = calendar.filter((session) => !logged.has(session.id));
  const ahead = unlogged.filter((session) => session.date >= today);
  const moved = ahead.filter(isChanged);

  const old = currentEnrollment(records, today);
  const oldRace = raceOf(records, old);
  const isSameRace = oldRace?.date === next.raceDate;

  const from = firstDayToPlan(records, today, next);
  const recovery = ahead.filter((session) => session.date < from);

  const liftsAWeek = ({ liftProgramId, preferences }: NewBuild | Enrollment): string =>
    weeklyLifts(liftProgramId, preferences)
      .map(({ lowerBody }) => lowerBody)
      .join();
  const stillFits = (session: DatedSession): boolean =>
    old !== undefined &&
    !dayProblem(session, session.date, next.raceDate) &&
    (isSameRace || from === today) &&
    (session.kind === 'run'
      ? old.runPlanId === next.runPlanId
      : old.liftProgramId === next.liftProgramId && liftsAWeek(old) === liftsAWeek(next));

  // The new build has no matching session for one that was moved here from a day before `from`.
  const movedLater = moved.filter((session) => session.date >= from);
  const madeUp = movedLater.filter((session) => plannedDate(session) < from);
  const keepsLift = !!old && isSameRace && from === today && leavesLiftOn(today, old, next);
  const todaysLift = ahead.filter(
    (one) => keepsLift && one.kind === 'lift' && one.date === today && !isChanged(one),
  );
  const carried = [...recovery, ...madeUp.filter(stillFits), ...todaysLift].filter(
    ({ date }) => old && !isNewDayOff(date, old, next),
  );

  return {
    from,
    recoveryEnd: from > today ? plusDays(from, -1) : undefined,
    isFirstDay:
      records.Enrollment.every(({ startDate }) => startDate >= today) &&
      !(old && done.some(({ date }) => date === today)),
    carried,
    moved: movedLater.filter((session) => !madeUp.includes(session)),
    givenUp: moved.filter((session) => plannedDate(session) < today && !carried.includes(session)),
    moveCount: moved.length,
    counted: [...done, ...carried],
    keptSessions: [...unlogged.filter((session) => session.date < today), ...done, ...carried],
  };
}
