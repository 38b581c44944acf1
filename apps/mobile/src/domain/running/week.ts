import type { RunDetail, RunStep } from '@rlt/records';

import { roundTo } from '../units/units';
import type { RunDays } from './outline';
import { easyRun, recoveryRun, type WeekRun } from './runs';
import { hardRun, minKmFor } from './workouts';

const [TUE, WED, THU, SAT, SUN] = [1, 2, 3, 5, 6];

interface Slot {
  dayIndex: number;
  /** Its share of the distance that the long run leaves, in a usual week and in race week. */
  weight: number;
  raceWeight: number;
}

/** The days besides Sunday's long run. Monday and Friday are always free of running. */
const LAYOUTS: Record<RunDays, readonly Slot[]> = {
  3: [
    { dayIndex: TUE, weight: 50, raceWeight: 57 },
    { dayIndex: THU, weight: 50, raceWeight: 43 },
  ],
  4: [
    { dayIndex: TUE, weight: 36, raceWeight: 44 },
    { dayIndex: THU, weight: 38, raceWeight: 34 },
    { dayIndex: SAT, weight: 26, raceWeight: 22 },
  ],
  5: [
    { dayIndex: TUE, weight: 27, raceWeight: 33 },
    { dayIndex: WED, weight: 24, raceWeight: 29 },
    { dayIndex: THU, weight: 29, raceWeight: 24 },
    { dayIndex: SAT, weight: 20, raceWeight: 14 },
  ],
};

const HARD_DAYS = [TUE, THU];

export interface WeekShape {
  runDays: RunDays;
  km: number;
  /** Null in race week. */
  long: RunDetail | null;
  /** The fast parts of the week's hard runs. */
  work?: readonly RunStep[];
}

/** Shares a week's distance out over its days; the runs add up to it exactly. */
export function layOutWeek({ runDays, km, long, work = [] }: WeekShape): WeekRun[] {
  const slots = LAYOUTS[runDays].map(({ dayIndex, weight, raceWeight }) => ({
    dayIndex,
    weight: long ? weight : raceWeight,
    fast: work[HARD_DAYS.indexOf(dayIndex)],
  }));
  let kmLeft = km - (long?.km ?? 0);
  let weightLeft = 100;
  const step = kmLeft % 1 || kmLeft < 8 ? 0.5 : 1;

  // Hard runs take what they need first; the easy days share what is left.
  const inTurn = [...slots.filter(({ fast }) => fast), ...slots.filter(({ fast }) => !fast)];
  const runs = inTurn.map(({ dayIndex, weight, fast }): WeekRun => {
    const share = weight === weightLeft ? kmLeft : roundTo((kmLeft * weight) / weightLeft, step);
    const runKm = fast ? Math.max(share, Math.ceil(minKmFor(fast) / step) * step) : share;
    kmLeft -= runKm;
    weightLeft -= weight;
    if (fast) return { ...hardRun(fast, runKm), dayIndex };
    const gentle = dayIndex === SAT && (!long || runDays === 5);
    return { ...(gentle ? recoveryRun : easyRun)(runKm), dayIndex };
  });

  runs.sort((a, b) => a.dayIndex - b.dayIndex);
  return long ? [...runs, { ...long, dayIndex: SUN }] : runs;
}
