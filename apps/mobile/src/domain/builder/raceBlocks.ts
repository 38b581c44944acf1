import type { CivilDate, LiftTaper, Race } from '@rlt/records';

import { RACE_KM, raceRun, type WeekRun } from '../running/runs';
import { MIN_DAYS_WORKOUT_TO_RACE } from '../schedule/moveAdvice';
import { isKeyRun } from '../schedule/conflicts';
import { recoveryDaysAfter } from '../schedule/raceRest';
import { runSpec, type LiftSpec } from '../schedule/sessionSpec';
import { daysBetween, plusDays, weekdayOf } from '../time/civil';
import { perKind, type Block } from './block';
import { daysInSet, singleDay, daySetOf, startingOn, dayRange, DAYS_IN_WEEK } from './daySets';
import { toRunSpec, type Routine } from './routine';

/** Days before the race, at the least. */
const MIN_DAYS_LIFT_TO_RACE = 2;
/** Days after the race, at the least. */
const MIN_DAYS_RACE_TO_LIFT = 3;
const FIRST_WEEK_LIFTS = 2;

const upperBodyLift = (taper: LiftTaper): LiftSpec => ({
  kind: 'lift',
  detail: { lifts: ['bench', 'press'], taper },
  lowerBody: false,
});

/** From `start` to the race: the plan's last week, counted in days back from race day. */
export function raceWeekBlock(
  routine: Routine,
  race: Race,
  start: CivilDate,
  lastWeek: readonly WeekRun[],
): Block {
  const raceDay = daysBetween(start, race.date);
  const allowedDays = startingOn(routine.allowedDays, weekdayOf(start));
  // A short block follows a long run, so its runs move up only if they would reach the race's eve.
  const movesUp = lastWeek.some(({ dayIndex }) => dayIndex >= raceDay - 1);
  const dayInBlock = ({ dayIndex }: WeekRun): number =>
    movesUp ? raceDay - (DAYS_IN_WEEK - 1 - dayIndex) : dayIndex;
  const runs = lastWeek.filter((run) => dayInBlock(run) >= 0);

  const liftDays = allowedDays & dayRange(0, raceDay - MIN_DAYS_LIFT_TO_RACE);
  // The block's first day may follow a full lift, so outside race week it is not worth using.
  const upper = liftDays & dayRange(raceDay - weekdayOf(race.date)) || liftDays & dayRange(1);
  const lastLift = raceDay - MIN_DAYS_LIFT_TO_RACE;
  return {
    start,
    length: raceDay + 1,
    isFullWeek: false,
    anchor: { day: raceDay, spec: runSpec(raceRun(race.distance)) },
    specs: [...runs.map(toRunSpec), upperBodyLift('raceWeek')],
    allowedDays: {
      key: allowedDays & dayRange(0, raceDay - MIN_DAYS_WORKOUT_TO_RACE),
      easy: allowedDays & dayRange(0, raceDay - 1),
      legs: 0,
      upper,
    },
    preferredDays: {
      key: daySetOf(runs.filter(isKeyRun).map(dayInBlock)),
      easy: daySetOf(runs.map(dayInBlock)),
      legs: 0,
      upper:
        upper & dayRange(lastLift - 2, lastLift - 1) || upper & singleDay(lastLift) || dayRange(1),
    },
  };
}

/** The weeks after the race, counted from the next day. The legs lift again only in the last. */
export function recoveryBlocks(
  routine: Routine,
  { date: raceDate, distance }: Race,
  weeks: readonly (readonly WeekRun[])[],
): Block[] {
  const firstWeekday = weekdayOf(plusDays(raceDate, 1));
  const allowedDays = startingOn(routine.allowedDays, firstWeekday);
  const usualLifts = routine.lifts.map((lift): LiftSpec => ({
    ...lift,
    detail: { ...lift.detail, taper: 'noMax' },
  }));

  return weeks.map((runs, index) => {
    const runDays = daySetOf(runs.map((run) => run.dayIndex));
    const allowedRunDays =
      index > 0 ? allowedDays : allowedDays & dayRange(daysInSet(runDays)[0] ?? 0);
    const allowedLiftDays =
      index > 0 ? allowedDays : allowedDays & dayRange(MIN_DAYS_RACE_TO_LIFT - 1);
    const lifts = index === weeks.length - 1 ? usualLifts : [upperBodyLift('upperOnly')];
    const most = index > 0 ? lifts.length : FIRST_WEEK_LIFTS;
    const usual = perKind((kind) => startingOn(routine.preferredDays[kind], firstWeekday));
    return {
      start: plusDays(raceDate, 1 + index * DAYS_IN_WEEK),
      length: DAYS_IN_WEEK,
      isFullWeek: false,
      specs: [...runs.map(toRunSpec), ...lifts.slice(0, most)],
      allowedDays: {
        key: allowedRunDays,
        easy: allowedRunDays,
        legs:
          index > 0 ? allowedDays : allowedDays & dayRange(recoveryDaysAfter(RACE_KM[distance])),
        upper: allowedLiftDays,
      },
      preferredDays: {
        ...usual,
        key: runDays,
        easy: runDays,
        upper: usual.upper || singleDay(MIN_DAYS_RACE_TO_LIFT),
      },
    };
  });
}
