import type { RaceDistance, RunPlanTemplate } from '@rlt/records';

import { expandPlan, planIdOf } from '@/domain/running/expand';
import type { PlanOutline } from '@/domain/running/outline';

import { FIVE_K } from './fiveK';
import { HALF } from './half';
import { MARATHON } from './marathon';
import { TEN_K } from './tenK';

const OUTLINES = [...FIVE_K, ...TEN_K, ...HALF, ...MARATHON];

const ENTRIES = OUTLINES.flatMap((outline) =>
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

/** Every distance has every level, so every plan has its outline. */
export const outlineOf = (plan: Pick<RunPlanTemplate, 'distance' | 'level'>): PlanOutline =>
  OUTLINES.find(({ distance, level }) => distance === plan.distance && level === plan.level)!;
