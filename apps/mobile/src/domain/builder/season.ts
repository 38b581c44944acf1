import type { CivilDate, Phase, Race, RunPlanTemplate, WeekPreferences } from '@rlt/records';

import { leadInWeeks, SHORTEST_RUN_KM, weeksAfterRace } from '../running/extraWeeks';
import { weekOneOf, weeksAheadFor } from '../running/planDates';
import { easyRun, shortenRun, totalKm, type WeekRun } from '../running/runs';
import { isHardRun, isRace, runSpec, type SessionSpec } from '../schedule/sessionSpec';
import { mondayOf, plusDays, weekdayOf } from '../time/civil';
import { weeksBetween } from '../time/weeks';
import { fillBlock, constraintsOf, type Block } from './block';
import { usualLayout } from './chooseLayouts';
import { DAYS_IN_WEEK } from './daySets';
import { withOwnWeek } from './ownWeek';
import { recoveryBlocks, raceWeekBlock } from './raceBlocks';
import { partialBlock } from './partialBlock';
import { trainingWeek, weeksOf, type Routine } from './routine';

export interface Season {
  weekOne: CivilDate;
  /** One for each numbered week. */
  phases: Phase[];
  /** Consecutive, from the lead-in to the end of the recovery. */
  blocks: Block[];
}

interface SeasonInput {
  race: Race;
  plan: RunPlanTemplate;
  preferences: WeekPreferences;
  routine: Routine;
  /** The day on which the athlete took up this plan. */
  since: CivilDate;
}

const SATURDAY = 5;

const withoutWorkouts = (runs: readonly WeekRun[]): WeekRun[] =>
  runs.map((run) => (isHardRun(run) ? { ...easyRun(run.km), dayIndex: run.dayIndex } : run));

const kmOf = (specs: readonly SessionSpec[]): number =>
  totalKm(specs.flatMap((spec) => (spec.kind === 'run' && !isRace(spec) ? spec.detail : [])));

const blockKm = ({ anchor, specs }: Block): number =>
  kmOf(anchor ? [anchor.spec, ...specs] : specs);

/** The last training week up to its weekday `last`, shortened by the race-week runs that share it. */
function lastTrainingBlock(week: Block, last: number, raceWeek: Block): Block {
  if (last === DAYS_IN_WEEK - 1) return week;
  const part = partialBlock(week, { first: 0, last });
  const shared = fillBlock(raceWeek, usualLayout(constraintsOf(raceWeek))).filter(
    ({ date }) => mondayOf(date) === week.start,
  );
  const share = (blockKm(week) - kmOf(shared)) / blockKm(part);
  if (share >= 1) return part;

  const shortened = (spec: SessionSpec): SessionSpec => {
    if (spec.kind !== 'run') return spec;
    const km = Math.max(SHORTEST_RUN_KM, Math.floor(spec.detail.km * share * 2) / 2);
    return runSpec(shortenRun(spec.detail, km));
  };
  const anchor = part.anchor && { ...part.anchor, spec: shortened(part.anchor.spec) };
  return { ...part, anchor, specs: part.specs.map(shortened) };
}

/**
 * Gives the plan's weeks their dates. If `weeksAheadFor` starts the plan a week early, its first
 * week counts as lead-in.
 */
export function seasonOf({ race, plan, preferences, routine, since }: SeasonInput): Season {
  const raceWeekday = weekdayOf(race.date);
  const ahead = weeksAheadFor(race.date, routine.longRunDay);
  const weekOne = weekOneOf(race.date, plan.weeks);
  const planWeeks = weeksOf(plan);
  const lastWeek = planWeeks.pop() ?? [];

  const leadIn = Math.max(0, weeksBetween(mondayOf(since), weekOne));
  const weeks = [
    ...leadInWeeks(plan, Math.max(0, leadIn - ahead), preferences),
    ...(ahead && leadIn ? planWeeks.slice(0, 1).map(withoutWorkouts) : []),
    ...planWeeks.slice(ahead),
    // Starting early leaves a few days before race week, which repeat the last taper week's start.
    ...(ahead ? planWeeks.slice(-1) : []),
  ];
  const blocks = weeks.map((runs, index) =>
    trainingWeek(routine, plusDays(weekOne, (index - leadIn) * DAYS_IN_WEEK), runs),
  );

  // The last training week ends seven days out; six, to take in its long run or its Sunday.
  const runsOver = raceWeekday === SATURDAY || routine.longRunDay === raceWeekday + 1;
  const last = raceWeekday + (runsOver ? 1 : 0);
  const raceWeek = raceWeekBlock(
    routine,
    race,
    plusDays(mondayOf(race.date), last + 1 - DAYS_IN_WEEK),
    lastWeek,
  );
  const closing = blocks.pop();
  if (closing) blocks.push(lastTrainingBlock(closing, last, raceWeek));

  return {
    weekOne,
    phases: [...plan.phases.slice(ahead), ...(ahead ? plan.phases.slice(-1) : [])],
    blocks: withOwnWeek(
      [...blocks, raceWeek, ...recoveryBlocks(routine, race.date, weeksAfterRace(plan))],
      preferences,
      race.date,
    ),
  };
}
