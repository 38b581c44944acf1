import type { RunPlanTemplate } from '@rlt/records';
import memoizeOne from 'memoize-one';

import { downToHalf } from './growth';
import { loadsOf, type Climb } from './loads';
import type { PlanOutline } from './outline';
import { raceStages } from './stages';
import { weeklyRuns, type Style } from './weeklyRuns';

export const planIdOf = ({ distance, level }: PlanOutline, weeks: number): string =>
  `${distance.toLowerCase()}-${level}-${weeks}`;

/** A shorter plan's first week makes up this share of the climb that it skips. */
const SKIPPED_SHARE = 0.6;

/** The runner that a plan was written for. A shorter one starts from a higher base. */
export function writtenFor(outline: PlanOutline, weeks: number): Climb & Style {
  const { first, peak, runDays, lengths, taper } = outline;
  const [longest = weeks] = lengths;
  const skipped = (longest - weeks) / (longest - taper.length - 1);
  return {
    ...outline,
    runs: runDays,
    weeklyKm: downToHalf(first.km + (peak.km - first.km) * skipped * SKIPPED_SHARE),
    longestKm: downToHalf(first.longKm + (peak.longKm - first.longKm) * skipped),
    runWalkFrom: outline.runWalk ? longest - weeks : undefined,
  };
}

/** A plan as it was written, with every run spelt out. */
export function expandPlan(outline: PlanOutline, weeks: number): RunPlanTemplate {
  const { distance, level, method } = outline;
  const runner = writtenFor(outline, weeks);
  const stages = raceStages(outline, { weeks, leadIn: 0 });
  const race = { '5K': '5K', '10K': '10K', HM: 'Half marathon', M: 'Marathon' }[distance];
  const sessions = memoizeOne(() =>
    weeklyRuns(stages, loadsOf(stages, runner), runner).flatMap((runs, index) =>
      runs.map((run) => ({ week: index + 1, ...run })),
    ),
  );
  return {
    id: planIdOf(outline, weeks),
    name: `${race}, ${level}, ${weeks} weeks`,
    distance,
    level,
    method,
    weeks,
    phases: stages.map(({ phase }) => phase),
    // Worked out when first read, since most screens only name the plan.
    get sessions() {
      return sessions();
    },
  };
}
