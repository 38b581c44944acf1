import type { RaceDistance, RunPlanTemplate, WeekPreferences } from '@rlt/records';

import { roundTo } from '../units/units';
import type { RunDays, RunWalk } from './outline';
import { easyRun, longRun, recoveryRun, withWalkBreaks, type WeekRun } from './runs';
import { baseNeededFor, planStats, longRunStepKm, runsInWeek } from './volume';
import { layOutWeek } from './week';

const SMALLEST_WEEK_KM = 5;
export const SHORTEST_RUN_KM = 1.5;
const KM_PER_RUN = 4;
const CUTBACK_SHARE = 0.8;
/** Where a lead-in starts when the athlete has not said what they run. */
const ASSUMED_SHARE = 0.8;

const kmStepFor = (km: number): number => (km < 15 ? 0.5 : 1);

/**
 * `count` values that climb evenly from `from` towards `to`. They are worked out backwards, so when
 * time is short they start higher, and no step is ever too steep.
 */
function rampUp(
  from: number,
  to: number,
  count: number,
  least: (next: number) => number,
): number[] {
  const values: number[] = [];
  for (let index = count - 1, next = to; index >= 0; index--) {
    const even = from * (to / from) ** (index / count);
    const step = kmStepFor(even);
    next = Math.min(next, Math.max(roundTo(even, step), Math.ceil(least(next) / step) * step));
    values.unshift(next);
  }
  return values;
}

/** Small weeks have walk breaks, and never longer running spells than week 1 asks for. */
function walkBreaksFor(km: number, plan: RunPlanTemplate): RunWalk | null {
  const opening = runsInWeek(plan, 1)[0]?.steps?.[0];
  const most = opening?.kind === 'runWalk' ? opening.runSec : Infinity;
  const runSec = Math.min(most, km < 7 ? 60 : km < 8 ? 90 : km < 9 ? 180 : km < 10 ? 300 : most);
  return runSec === Infinity ? null : [runSec, runSec < 180 ? 90 : 60];
}

/** Easy weeks that build from what the athlete runs now to the plan's week 1, oldest first. */
export function leadInWeeks(
  plan: RunPlanTemplate,
  count: number,
  preferences: Pick<WeekPreferences, 'weeklyKm' | 'longestKm'> = {},
): WeekRun[][] {
  const { runDays, firstWeekKm, firstLongKm } = planStats(plan);
  const longShare = firstLongKm / firstWeekKm;
  const { weeklyKm = firstWeekKm * ASSUMED_SHARE, longestKm = firstLongKm } = preferences;

  // Every fourth week is lighter, but never the last, so that week 1 is a small step up.
  const cutbacks = Array.from({ length: count }, (_, i) => i >= 2 && (count - i) % 4 === 2);
  const fullWeeks = cutbacks.filter((cutback) => !cutback).length;
  const startKm = Math.max(SMALLEST_WEEK_KM, weeklyKm);
  const weeks = rampUp(startKm, firstWeekKm, fullWeeks, baseNeededFor);
  const longs = rampUp(Math.max(2, longestKm), firstLongKm, fullWeeks, (next) => {
    return next - longRunStepKm(plan);
  });

  let full = -1;
  return cutbacks.map((cutback) => {
    if (!cutback) full++;
    const [fullKm = firstWeekKm, mostLong = firstLongKm] = [weeks[full], longs[full]];
    const step = kmStepFor(fullKm);
    const km = cutback ? Math.max(SMALLEST_WEEK_KM, roundTo(fullKm * CUTBACK_SHARE, step)) : fullKm;
    const days = Math.min(runDays, Math.max(3, Math.floor(fullKm / KM_PER_RUN))) as RunDays;
    // The long run stays the longest of its week, however short the athlete's longest is now.
    const longKm = Math.max((km / days) * 1.2, Math.min(mostLong, km * longShare));
    const long = longRun(Math.min(roundTo(longKm, step), km - (days - 1) * SHORTEST_RUN_KM));
    const runs = layOutWeek({ runDays: days, km, long });
    const runWalk = walkBreaksFor(fullKm, plan);
    return runWalk ? runs.map((run) => withWalkBreaks(run, runWalk)) : runs;
  });
}

export const RECOVERY_WEEKS: Record<RaceDistance, 1 | 2> = { '5K': 1, '10K': 1, HM: 2, M: 2 };

/** The gentle weeks that follow a race. Day 0 is the day after it. */
export function weeksAfterRace(plan: RunPlanTemplate): WeekRun[][] {
  const { peakKm } = planStats(plan);
  const km = (share: number): number => Math.max(2, Math.round(peakKm * share));
  if (RECOVERY_WEEKS[plan.distance] === 1) {
    return [
      [
        { ...recoveryRun(km(0.11)), dayIndex: 2 },
        { ...easyRun(km(0.14)), dayIndex: 4 },
        { ...easyRun(km(0.2)), dayIndex: 6 },
      ],
    ];
  }
  const scale = plan.distance === 'M' ? 1 : 1.5;
  return [
    [
      { ...recoveryRun(km(0.06 * scale)), dayIndex: plan.distance === 'M' ? 4 : 3 },
      { ...recoveryRun(km(0.09 * scale)), dayIndex: 6 },
    ],
    [
      { ...easyRun(km(0.09 * scale)), dayIndex: 1 },
      { ...easyRun(km(0.1 * scale)), dayIndex: 3 },
      { ...easyRun(km(0.15 * scale)), dayIndex: 6 },
    ],
  ];
}
