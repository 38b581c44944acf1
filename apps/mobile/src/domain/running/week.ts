import type { RunDetail, RunStep } from '@rlt/records';

import { roundTo } from '../units/units';
import { downToHalf, longRunsInWeek, mostBeside, upToHalf } from './growth';
import type { WeekLoad } from './loads';
import { easyRun, MOST_RECOVERY_KM, recoveryRun, type WeekRun } from './runs';
import { hardRun, minKmFor } from './workouts';

const [MON, TUE, WED, THU, FRI, SAT, SUN] = [0, 1, 2, 3, 4, 5, 6];

/** A weekday, its share of the distance that the long run leaves, and whether it is very gentle. */
type Slot = readonly [dayIndex: number, weight: number, isGentle?: true];

// prettier-ignore
/** The days besides Sunday, by their number. Monday is the last to be taken. */
const USUAL_DAYS: readonly (readonly Slot[])[] = [
  [[WED, 100]],
  [[TUE, 50], [THU, 50]],
  [[TUE, 36], [THU, 38], [SAT, 26]],
  [[TUE, 27], [WED, 24], [THU, 29], [SAT, 20, true]],
  [[TUE, 21], [WED, 22], [THU, 22], [FRI, 15, true], [SAT, 20]],
  [[MON, 13, true], [TUE, 18], [WED, 19], [THU, 19], [FRI, 14, true], [SAT, 17]],
];

// prettier-ignore
const RACE_WEEK_DAYS: readonly (readonly Slot[])[] = [
  [[WED, 100]],
  [[TUE, 57], [THU, 43]],
  [[TUE, 44], [THU, 34], [SAT, 22, true]],
  [[TUE, 33], [WED, 29], [THU, 24], [SAT, 14, true]],
  [[MON, 20, true], [TUE, 28], [WED, 23], [THU, 19], [SAT, 10, true]],
];

/** The least for an easy run, when a workout takes more than its share. */
const leastEasyKm = ({ km, longKm, runs }: WeekLoad): number =>
  Math.min(2, downToHalf((km - longKm) / (longKm ? runs - 1 : runs)));

const mostKm = ({ km, longKm }: WeekLoad): number => (longKm ? mostBeside(longKm) : km);

/** The longest that each of `count` hard runs can be in this week. */
export function roomForHardRun(load: WeekLoad, count: number): number {
  const easyRuns = load.runs - (load.longKm ? 1 : 0) - count;
  const leftKm = load.km - load.longKm - easyRuns * leastEasyKm(load);
  return easyRuns < 0 ? 0 : Math.min(mostKm(load), downToHalf(leftKm / count));
}

/** Whether the other runs comfortably hold the week, if so many are only recovery runs. */
function hasRoomToRecover({ km, longKm, runs }: WeekLoad, count: number): boolean {
  const othersKm = mostBeside(longKm) * (longRunsInWeek(runs - count) - 1);
  return !longKm || longKm + othersKm + count * MOST_RECOVERY_KM >= km;
}

/**
 * Shares a week's distance out over its days; the runs add up to it exactly. `work` has the fast
 * part of each hard run.
 */
export function layOutWeek(
  load: WeekLoad,
  long: RunDetail | null,
  work: readonly (readonly RunStep[])[],
): WeekRun[] {
  const days = (long ? USUAL_DAYS[load.runs - 2] : RACE_WEEK_DAYS[load.runs - 1]) ?? [];
  const hardDays = days.length === 1 ? [WED] : [TUE, THU];
  const otherKm = load.km - load.longKm;
  const recovers = hasRoomToRecover(load, days.filter(([, , isGentle]) => isGentle).length);
  const slots = days.map(([dayIndex, weight, isGentle]) => {
    const fast = work[hardDays.indexOf(dayIndex)];
    const isHeld = !!isGentle && recovers && (otherKm * weight) / 100 > MOST_RECOVERY_KM - 1;
    const least = fast ? upToHalf(minKmFor(fast)) : leastEasyKm(load);
    const most = Math.min(mostKm(load), isHeld ? MOST_RECOVERY_KM : Infinity);
    return { dayIndex, weight, isGentle, fast, least, most, turn: isHeld ? 0 : fast ? 1 : 2 };
  });
  const left = {
    km: otherKm,
    weight: 100,
    least: slots.reduce((sum, { least }) => sum + least, 0),
    most: slots.reduce((sum, { most }) => sum + most, 0),
  };
  const step = left.km < 2.5 * slots.length + 1 ? 0.5 : 1;

  // Recovery runs near their limit go first, then the hard runs; the easy days share what is left.
  slots.sort((a, b) => a.turn - b.turn || a.dayIndex - b.dayIndex);
  const runs = slots.map(({ dayIndex, weight, isGentle, fast, least, most }): WeekRun => {
    left.least -= least;
    left.most -= most;
    const share = roundTo((left.km * weight) / left.weight, step);
    const km = Math.min(Math.max(share, least, left.km - left.most), most, left.km - left.least);
    left.km -= km;
    left.weight -= weight;
    const easy = isGentle && km <= MOST_RECOVERY_KM ? recoveryRun : easyRun;
    return { ...(fast ? hardRun(fast, km) : easy(km)), dayIndex };
  });

  runs.sort((a, b) => a.dayIndex - b.dayIndex);
  return long ? [...runs, { ...long, dayIndex: SUN }] : runs;
}
