import type { RaceDistance, RunPlanTemplate } from '@rlt/records';

import { expandPlan, planIdOf } from '@/domain/running/expand';

import { FIVE_K } from './fiveK';
import { HALF } from './half';
import { MARATHON } from './marathon';
import { TEN_K } from './tenK';

const ENTRIES = [...FIVE_K, ...TEN_K, ...HALF, ...MARATHON].flatMap((outline) =>
  outline.lengths.map((weeks) => ({ id: planIdOf(outline, weeks), outline, weeks })),
);

const expanded = new Map<string, RunPlanTemplate>();

function templateOf({ id, outline, weeks }: (typeof ENTRIES)[number]): RunPlanTemplate {
  const plan = expanded.get(id) ?? expandPlan(outline, weeks);
  expanded.set(id, plan);
  return plan;
}

export function runPlanById(id: string): RunPlanTemplate | undefined {
  const entry = ENTRIES.find((candidate) => candidate.id === id);
  return entry && templateOf(entry);
}

/** Gentlest level first, and the longest plan first within a level. */
export const runPlansFor = (distance: RaceDistance): RunPlanTemplate[] =>
  ENTRIES.filter(({ outline }) => outline.distance === distance).map(templateOf);

export const allRunPlans = (): RunPlanTemplate[] => ENTRIES.map(templateOf);
