import type { CivilDate, Phase, Race } from '@rlt/records';

import { weeksAfterRace } from '../running/afterRace';
import { daysToRun, fitWeeks, type Fit, type FitRequest, type Shortfall } from '../running/fit';
import { SHORTEST_RUN_KM } from '../running/growth';
import { SUNDAY, weeksAheadFor } from '../running/planDates';
import { fewestRunsFor, volumeOf } from '../running/runner';
import { totalKm } from '../running/runs';
import { isRace } from '../schedule/sessionSpec';
import { mondayOf, plusDays, weekdayOf } from '../time/civil';
import { fillBlock, constraintsOf, kindOf, mapRuns, runsOf, trainingKm, type Block } from './block';
import { usualLayout } from './chooseLayouts';
import { DAYS_IN_WEEK } from './daySets';
import { fixedRunShortfalls } from './fixedRuns';
import type { BuildProblem } from './outcome';
import { withOwnWeek } from './ownWeek';
import { recoveryBlocks, raceWeekBlock } from './raceBlocks';
import { partialBlock } from './partialBlock';
import { findRoutine, trainingWeek, type Routine } from './routine';
import { cappedRun } from './weekKm';

export interface Season {
  fit: Fit;
  routine: Routine;
  /** One for each numbered week; none in base training. */
  phases: Phase[];
  /** The Mondays of the lighter weeks. */
  cutbacks: CivilDate[];
  /** Consecutive, from the first week to the end of the recovery. */
  blocks: Block[];
  shortfalls: Shortfall[];
}

const SATURDAY = 5;
/** Beside this many runs, the long run is at most half of its week. */
const OTHER_RUNS_FOR_HALF_WEEK = 3;

/** The last training week up to its weekday `last`. Race-week runs that share it take their room from it. */
function lastTrainingBlock(week: Block, last: number, raceWeek: Block): Block {
  if (last === DAYS_IN_WEEK - 1) return week;
  const shared = fillBlock(raceWeek, usualLayout(constraintsOf(raceWeek))).flatMap((session) =>
    session.kind === 'run' && !isRace(session) && mondayOf(session.date) === week.start
      ? session.detail
      : [],
  );
  const whole = partialBlock(week, { first: 0, last });
  const extra = Math.max(0, runsOf(whole).length + shared.length - runsOf(week).length);
  const dropped = ['easy', 'key']
    .flatMap((kind) => whole.specs.filter((spec) => kindOf(spec) === kind))
    .slice(0, extra);
  const part = { ...whole, specs: whole.specs.filter((spec) => !dropped.includes(spec)) };

  const share = Math.min(1, (trainingKm(week) - totalKm(shared)) / trainingKm(part));
  const cut = mapRuns(part, (run) => cappedRun(run, Math.max(SHORTEST_RUN_KM, run.km * share)));
  const others = [...runsOf(cut).filter(({ type }) => type !== 'long'), ...shared];
  return others.length < OTHER_RUNS_FOR_HALF_WEEK
    ? cut
    : mapRuns(cut, (run) => (run.type === 'long' ? cappedRun(run, totalKm(others)) : run));
}

/** The training weeks, the last of them cut short by race week, and then the recovery. */
function blocksToRace(training: readonly Block[], race: Race, fit: Fit, routine: Routine): Block[] {
  // The last training week ends seven days out; six, to take in its long run or its Sunday.
  const raceWeekday = weekdayOf(race.date);
  const runsOver = raceWeekday === SATURDAY || routine.longRunDay === raceWeekday + 1;
  const last = raceWeekday + (runsOver ? 1 : 0);
  const start = plusDays(mondayOf(race.date), last + 1 - DAYS_IN_WEEK);
  const raceWeek = raceWeekBlock(routine, race, start, fit.weeks.at(-1) ?? []);
  return [
    ...training.slice(0, -1),
    ...training.slice(-1).map((closing) => lastTrainingBlock(closing, last, raceWeek)),
    raceWeek,
    ...recoveryBlocks(routine, race, weeksAfterRace(race.distance, fit.peak, fit.runs)),
  ];
}

/** Runs a week that cannot hold the athlete's distance, where their days would allow enough. */
function runsProblem(request: FitRequest): BuildProblem | null {
  const { runsPerWeek } = request.preferences;
  const volume = volumeOf(request.preferences);
  if (!runsPerWeek || !volume) return null;
  const needed = fewestRunsFor(volume);
  return runsPerWeek < needed && needed <= daysToRun(request)
    ? { code: 'tooFewRuns', weeklyKm: volume.weeklyKm, needed }
    : null;
}

function fitWithRoutine(request: FitRequest): Pick<Season, 'fit' | 'routine'> | BuildProblem {
  const { race, liftProgram, preferences } = request;
  const fit = fitWeeks(request);
  const routine = findRoutine(fit.weeks, liftProgram, preferences);
  if ('code' in routine) {
    const triesAgain =
      ['keyRunsTooClose', 'weekTooFull'].includes(routine.code) && !request.oneWorkout;
    return triesAgain ? fitWithRoutine({ ...request, oneWorkout: true }) : routine;
  }
  // The long-run day decides whether the plan starts a week early.
  const { longRunDay } = routine;
  const assumed = preferences.longRunDay ?? SUNDAY;
  return race && weeksAheadFor(race.date, longRunDay) !== weeksAheadFor(race.date, assumed)
    ? fitWithRoutine({ ...request, preferences: { ...preferences, longRunDay } })
    : { fit, routine };
}

/**
 * Fits the plan to the athlete and gives its weeks their dates. If `weeksAheadFor` starts the plan a
 * week early, its first week counts as lead-in.
 */
export function seasonOf(request: FitRequest): Season | BuildProblem {
  const fitted = runsProblem(request) ?? fitWithRoutine(request);
  if ('code' in fitted) return fitted;

  const { race, plan } = request;
  const { fit, routine } = fitted;
  const mondayAt = (week: number): CivilDate => plusDays(fit.start, week * DAYS_IN_WEEK);
  const training = (race ? fit.weeks.slice(0, -1) : fit.weeks).map((runs, week) =>
    trainingWeek(routine, mondayAt(week), runs),
  );
  const cutbacks = fit.stages.flatMap(({ isCutback, taper }, week) =>
    isCutback || taper ? mondayAt(week) : [],
  );
  const planned = race ? blocksToRace(training, race, fit, routine) : training;
  const blocks = withOwnWeek(planned, request);
  const shortfalls = [...fit.shortfalls, ...fixedRunShortfalls(planned, blocks)];
  if (!race) return { ...fitted, phases: [], cutbacks, blocks, shortfalls };

  const ahead = weeksAheadFor(race.date, routine.longRunDay);
  const phases = [...plan.phases.slice(ahead), ...(ahead ? plan.phases.slice(-1) : [])];
  return { ...fitted, phases, cutbacks, blocks, shortfalls };
}
