import type { CivilDate, Phase, Race, RunPlanTemplate, WeekPreferences } from '@rlt/records';

import { leadInWeeks, SHORTEST_RUN_KM, weeksAfterRace } from '../running/extraWeeks';
import { weekOneOf, weeksAheadFor } from '../running/fit';
import { easyRun, shortenRun, totalKm, type WeekRun } from '../running/runs';
import { isHardRun, isRace, runWork, type Work } from '../schedule/placed';
import { daysBetween, mondayOf, plusDays, weekdayOf } from '../time/civil';
import { fill, shapeOf, type Block } from './block';
import { usualLayout } from './chain';
import { WEEK } from './daySets';
import { recoveryBlocks, runInBlock } from './raceBlocks';
import { partOf } from './remainder';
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

const kmOf = (works: readonly Work[]): number =>
  totalKm(works.flatMap((work) => (work.kind === 'run' && !isRace(work) ? work.detail : [])));

const blockKm = ({ anchor, works }: Block): number =>
  kmOf(anchor ? [anchor.work, ...works] : works);

/** The last training week up to its weekday `last`, shortened by the race-week runs that share it. */
function closingBlock(week: Block, last: number, runIn: Block): Block {
  if (last === WEEK - 1) return week;
  const part = partOf(week, { first: 0, last });
  const shared = fill(runIn, usualLayout(shapeOf(runIn))).filter(
    ({ date }) => mondayOf(date) === week.start,
  );
  const share = (blockKm(week) - kmOf(shared)) / blockKm(part);
  if (share >= 1) return part;

  const shortened = (work: Work): Work => {
    if (work.kind !== 'run') return work;
    const km = Math.max(SHORTEST_RUN_KM, Math.floor(work.detail.km * share * 2) / 2);
    return runWork(shortenRun(work.detail, km));
  };
  const anchor = part.anchor && { ...part.anchor, work: shortened(part.anchor.work) };
  return { ...part, anchor, works: part.works.map(shortened) };
}

/** Lays the plan along the calendar. When it runs a week ahead, its first week joins the lead-in. */
export function seasonOf({ race, plan, preferences, routine, since }: SeasonInput): Season {
  const raceWeekday = weekdayOf(race.date);
  const ahead = weeksAheadFor(race.date, routine.longRunDay);
  const weekOne = weekOneOf(race.date, plan.weeks);
  const planWeeks = weeksOf(plan);
  const lastWeek = planWeeks.pop() ?? [];

  const leadIn = Math.max(0, daysBetween(mondayOf(since), weekOne) / WEEK);
  const weeks = [
    ...leadInWeeks(plan, Math.max(0, leadIn - ahead), preferences),
    ...(ahead && leadIn ? planWeeks.slice(0, 1).map(withoutWorkouts) : []),
    ...planWeeks.slice(ahead),
    // The few days before the run-in repeat the start of the last taper week.
    ...(ahead ? planWeeks.slice(-1) : []),
  ];
  const blocks = weeks.map((runs, index) =>
    trainingWeek(routine, plusDays(weekOne, (index - leadIn) * WEEK), runs),
  );

  // The last training week ends seven days out; six, to take in its long run or its Sunday.
  const runsOver = raceWeekday === SATURDAY || routine.longRunDay === raceWeekday + 1;
  const last = raceWeekday + (runsOver ? 1 : 0);
  const runIn = runInBlock(routine, race, plusDays(mondayOf(race.date), last + 1 - WEEK), lastWeek);
  const closing = blocks.pop();
  if (closing) blocks.push(closingBlock(closing, last, runIn));

  return {
    weekOne,
    phases: [...plan.phases.slice(ahead), ...(ahead ? plan.phases.slice(-1) : [])],
    blocks: [...blocks, runIn, ...recoveryBlocks(routine, race.date, weeksAfterRace(plan))],
  };
}
