import type { RunPlanTemplate } from '@rlt/records';

import { totalKm, type WeekRun } from './runs';

export interface CurrentVolume {
  weeklyKm: number;
  longestKm: number;
}

export const runsInWeek = (plan: RunPlanTemplate, week: number): WeekRun[] =>
  plan.sessions.filter((run) => run.week === week);

export const longestKmOf = (runs: readonly { km: number }[]): number =>
  Math.max(0, ...runs.map((run) => run.km));

/** Each week's distance, the race left out. */
export const weeklyKmOf = (plan: RunPlanTemplate): number[] =>
  plan.phases.map((_, index) => totalKm(runsInWeek(plan, index + 1)));

export const longKmInWeek = (plan: RunPlanTemplate, week: number): number =>
  totalKm(runsInWeek(plan, week).filter((run) => run.type === 'long'));

export interface PlanStats {
  runDays: number;
  firstWeekKm: number;
  firstLongKm: number;
  peakKm: number;
  longestKm: number;
}

function computeStats(plan: RunPlanTemplate): PlanStats {
  const first = runsInWeek(plan, 1);
  return {
    runDays: first.length,
    firstWeekKm: totalKm(first),
    firstLongKm: longestKmOf(first),
    peakKm: Math.max(...weeklyKmOf(plan)),
    longestKm: longestKmOf(plan.sessions),
  };
}

// The chooser asks for every plan's figures at each keystroke.
const statsCache = new WeakMap<RunPlanTemplate, PlanStats>();

export function planStats(plan: RunPlanTemplate): PlanStats {
  const figures = statsCache.get(plan) ?? computeStats(plan);
  statsCache.set(plan, figures);
  return figures;
}
