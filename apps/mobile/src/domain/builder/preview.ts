import type { RunPlanTemplate } from '@rlt/records';

import type { Fit, FitRequest, Shortfall } from '../running/fit';
import { isRace } from '../schedule/sessionSpec';
import { plusDays, weekdayOf } from '../time/civil';
import { weekNumberOn } from '../time/weeks';
import { placeBlocks } from './placeBlocks';
import { seasonOf } from './season';

export interface PlanPreview {
  fit: Fit;
  /** Every week as the calendar will hold it, the lead-in included. */
  weeks: RunPlanTemplate;
  /** How many of them come before week 1; below zero for a plan that is joined part-way. */
  leadIn: number;
  shortfalls: Shortfall[];
}

/** A plan as it would be built; null if the athlete's wishes leave no room for it. */
export function previewOf(request: FitRequest): PlanPreview | null {
  const season = seasonOf(request);
  if ('code' in season) return null;

  const { race, plan } = request;
  const { fit, blocks, shortfalls } = season;
  const from = plusDays(fit.start, -1);
  const placed = placeBlocks(blocks, { from, isFirstDay: false, keptSessions: [], counted: [] });
  const sessions = placed.flatMap((session) => {
    const { kind, detail, date } = session;
    if (kind !== 'run' || isRace(session) || (race && date >= race.date)) return [];
    return { ...detail, week: weekNumberOn(fit.start, date), dayIndex: weekdayOf(date) };
  });
  const leadIn = race ? fit.stages.length - plan.weeks : 0;
  const phases = fit.stages.map(
    ({ phase }, week) => season.phases[week - leadIn] ?? (race ? 'leadIn' : phase),
  );
  return { fit, leadIn, shortfalls, weeks: { ...plan, weeks: phases.length, phases, sessions } };
}
