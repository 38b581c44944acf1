import type { CivilDate, LiftTaper, Race } from '@rlt/records';

import { raceRun, type WeekRun } from '../running/runs';
import { LAST_WORKOUT } from '../schedule/advice';
import { isKeyRun } from '../schedule/conflicts';
import { runWork, type LiftWork } from '../schedule/placed';
import { daysBetween, plusDays, weekdayOf } from '../time/civil';
import { byKind, type Block } from './block';
import { daysOf, only, setOf, startingOn, stretch, WEEK } from './daySets';
import { workOf, type Routine } from './routine';

/** Days before the race, at the least. */
const LAST_LIFT = 2;
/** Days after the race, at the least. */
const FIRST_LIFT = 3;
const FIRST_WEEK_LIFTS = 2;

const upperBodyLift = (taper: LiftTaper): LiftWork => ({
  kind: 'lift',
  detail: { lifts: ['bench', 'press'], taper },
  lowerBody: false,
});

/** From `start` to the race: the plan's last week, counted in days back from race day. */
export function runInBlock(
  routine: Routine,
  race: Race,
  start: CivilDate,
  lastWeek: readonly WeekRun[],
): Block {
  const raceDay = daysBetween(start, race.date);
  const open = startingOn(routine.open, weekdayOf(start));
  const dayOf = (run: WeekRun): number => raceDay - (WEEK - 1 - run.dayIndex);
  const runs = lastWeek.filter((run) => dayOf(run) >= 0);

  const liftDays = open & stretch(0, raceDay - LAST_LIFT);
  // The block's first day may follow a full lift, so outside race week it is not worth using.
  const upper = liftDays & stretch(raceDay - weekdayOf(race.date)) || liftDays & stretch(1);
  const lastLift = raceDay - LAST_LIFT;
  return {
    start,
    length: raceDay + 1,
    whole: false,
    anchor: { day: raceDay, work: runWork(raceRun(race.distance)) },
    works: [...runs.map(workOf), upperBodyLift('raceWeek')],
    open: {
      key: open & stretch(0, raceDay - LAST_WORKOUT),
      easy: open & stretch(0, raceDay - 1),
      legs: 0,
      upper,
    },
    liked: {
      key: setOf(runs.filter(isKeyRun).map(dayOf)),
      easy: setOf(runs.map(dayOf)),
      legs: 0,
      upper: upper & stretch(lastLift - 2, lastLift - 1) || upper & only(lastLift) || stretch(1),
    },
  };
}

/** The weeks after the race, counted from the next day. The legs lift again only in the last. */
export function recoveryBlocks(
  routine: Routine,
  raceDate: CivilDate,
  weeks: readonly (readonly WeekRun[])[],
): Block[] {
  const firstWeekday = weekdayOf(plusDays(raceDate, 1));
  const open = startingOn(routine.open, firstWeekday);
  const usualLifts = routine.lifts.map((lift): LiftWork => ({
    ...lift,
    detail: { ...lift.detail, taper: 'noMax' },
  }));

  return weeks.map((runs, index) => {
    const runDays = setOf(runs.map((run) => run.dayIndex));
    const openToRuns = index > 0 ? open : open & stretch(daysOf(runDays)[0] ?? 0);
    const openToLifts = index > 0 ? open : open & stretch(FIRST_LIFT - 1);
    const lifts = index === weeks.length - 1 ? usualLifts : [upperBodyLift('upperOnly')];
    const most = index > 0 ? lifts.length : FIRST_WEEK_LIFTS;
    const usual = byKind((kind) => startingOn(routine.liked[kind], firstWeekday));
    return {
      start: plusDays(raceDate, 1 + index * WEEK),
      length: WEEK,
      whole: false,
      works: [...runs.map(workOf), ...lifts.slice(0, most)],
      open: { key: openToRuns, easy: openToRuns, legs: openToLifts, upper: openToLifts },
      liked: { ...usual, key: runDays, easy: runDays, upper: usual.upper || only(FIRST_LIFT) },
    };
  });
}
