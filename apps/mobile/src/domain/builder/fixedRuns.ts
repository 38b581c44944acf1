import type { FixedRun, RunDetail, WeekPreferences } from '@rlt/records';

import { NEAR, type Shortfall } from '../running/fit';
import { ownRun } from '../running/ownRun';
import { withBreaksOf } from '../running/runs';
import { isKeyRun } from '../schedule/conflicts';
import { isHardRun, runSpec } from '../schedule/sessionSpec';
import { weeksBetween } from '../time/weeks';
import { freeRunsOf, trainingKm, type Block } from './block';
import { ANY_MONDAY, DAYS_IN_WEEK } from './daySets';
import type { BuildProblem } from './outcome';

export const fixedLongRun = ({ fixedRuns }: WeekPreferences): FixedRun | undefined =>
  fixedRuns?.find(({ type }) => type === 'long');

/** Why the fixed runs cannot hold beside the days off and a long run on this day. */
export function fixedRunProblem(
  { fixedRuns = [], daysOff = [], runsPerWeek = DAYS_IN_WEEK }: WeekPreferences,
  longRunDay: number,
): BuildProblem | null {
  const keyDays = fixedRuns.filter(isKeyRun).map(({ weekday }) => weekday);
  for (const run of fixedRuns) {
    const { weekday, type } = run;
    const [eve, next] = [-1, 1].map((days) => (weekday + days + DAYS_IN_WEEK) % DAYS_IN_WEEK);
    if (daysOff.includes(weekday)) return { code: 'fixedRunOnDayOff', weekday };
    if (fixedRuns.filter((one) => one.weekday === weekday).length > 1) {
      return { code: 'twoFixedRuns', weekday };
    }
    if (type === 'long' && weekday !== longRunDay) {
      return { code: 'twoLongRuns', weekday, other: longRunDay };
    }
    if (type !== 'long' && weekday === longRunDay) return { code: 'fixedRunOnLongRunDay', weekday };
    if (!isHardRun(run)) continue;
    if (eve === longRunDay || next === longRunDay) {
      return { code: 'fixedRunByLongRun', weekday, other: longRunDay };
    }
    if (keyDays.includes(next!)) return { code: 'fixedRunsInARow', weekday, other: next! };
  }
  const needed = 1 + fixedRuns.filter(({ type }) => type !== 'long').length;
  return needed > runsPerWeek ? { code: 'tooManyFixedRuns', needed } : null;
}

/** How unlike a fixed run one of the plan's is: in effort first, then in type, then in distance. */
const unlikeness = (fixed: FixedRun, run: RunDetail): number =>
  (isHardRun(fixed) === isHardRun(run) ? 0 : 1000) +
  (run.timeTrial ? 200 : 0) +
  (fixed.type === run.type ? 0 : 100) +
  Math.abs(fixed.km - run.km);

/** A training week in which each fixed run has its day, in place of the plan's most alike run. */
export function withFixedRuns(week: Block, fixedRuns: readonly FixedRun[] = []): Block {
  const turn = Math.abs(weeksBetween(ANY_MONDAY, week.start));
  // The hard ones choose first, so that an easy one never takes their workout.
  const hardFirst = fixedRuns
    .filter(({ type, weekday }) => type !== 'long' && weekday < week.length)
    .sort((a, b) => Number(isHardRun(b)) - Number(isHardRun(a)));
  return hardFirst.reduce((block, fixed) => {
    const [replaced] = freeRunsOf(block).sort(
      (a, b) => unlikeness(fixed, a.detail) - unlikeness(fixed, b.detail),
    );
    const spec = runSpec({ ...withBreaksOf(ownRun(fixed, turn), replaced?.detail), fixed: true });
    return {
      ...block,
      specs: block.specs.filter((one) => one !== replaced),
      pinned: [...(block.pinned ?? []), { day: fixed.weekday, spec }],
    };
  }, week);
}

/** Says so when fixed runs take more from the biggest week than the other runs can make up. */
export function fixedRunShortfalls(planned: readonly Block[], own: readonly Block[]): Shortfall[] {
  const peakOf = (blocks: readonly Block[]): number =>
    Math.max(0, ...blocks.filter((_, at) => own[at]?.isFullWeek && own[at].pinned).map(trainingKm));
  const km = peakOf(own);
  return km < NEAR * peakOf(planned) ? [{ code: 'shortFixedRuns', km }] : [];
}
