import type { RunLevel, RunStep } from '@rlt/records';

import type { WeekLoad } from './loads';
import type { PlanOutline, RunWalk, Workout, WorkoutCycle } from './outline';
import { longRun, withWalkBreaks, type WeekRun } from './runs';
import type { Stage } from './stages';
import { layOutWeek, roomForHardRun } from './week';
import { mainSetOf, rehearsal, withStrides, type WorkoutSetting } from './workouts';

/** What decides the kinds of run in a week. */
export interface Style extends Pick<PlanOutline, 'distance' | 'level' | 'workouts'> {
  /** The athlete's own week. */
  weeklyKm: number;
  /** The rung of run-walk to start on; none for someone who runs without breaks. */
  runWalkFrom?: number;
  /** They have no result to set their paces. */
  needsTimeTrial?: boolean;
  oneWorkout?: boolean;
}

/** One rung a week. */
const RUN_WALK: readonly RunWalk[] = [
  [60, 90],
  [90, 90],
  [180, 90],
  [180, 60],
  [300, 60],
  [480, 60],
];

/** The lead-in and base training: strength and steady running more than speed. */
const BASE_WORKOUTS: Record<RunLevel, WorkoutCycle> = {
  beginner: [['progression'], [], ['hills'], []],
  intermediate: [['progression'], ['hills'], ['tempo'], ['interval']],
  advanced: [
    ['hills', 'progression'],
    ['tempo'],
    ['interval'],
    ['hills', 'tempo'],
    ['progression'],
  ],
};

/** The weekly distances from which a week may hold a workout, always holds one, and may hold two. */
const WORKOUTS_FROM_KM = { some: 15, always: 30, two: 40 };
const TWO_WORKOUTS_FROM_RUNS = 5;
const STRIDES_FROM_KM = 3.5;
const STRIDES = [4, 5, 6];
const REHEARSAL_FROM_KM = 10;
/** Late enough to have settled in, and early enough for the paces to be of use. */
const TIME_TRIAL_WEEKS = { from: 2, to: 5 };

const inTurn = <Item>(items: readonly Item[], turn: number): Item => items[turn % items.length]!;

function workoutsOf(stage: Stage, load: WeekLoad, style: Style, turn: number): readonly Workout[] {
  const { phase, isCutback, isRehearsal } = stage;
  if (stage.isOpening) return [];
  const own = phase === 'leadIn' || phase === 'recovery' ? undefined : style.workouts[phase];
  // A plan that is written with no workouts keeps those of base training for someone who can take them.
  const isBase =
    !own &&
    (phase === 'leadIn' ||
      phase === 'base' ||
      (phase !== 'taper' && style.weeklyKm >= WORKOUTS_FROM_KM.some));
  const planned = inTurn(own ?? (isBase ? BASE_WORKOUTS[style.level] : [[]]), turn);
  const takesTwo =
    !style.oneWorkout && load.runs >= TWO_WORKOUTS_FROM_RUNS && load.km >= WORKOUTS_FROM_KM.two;
  if (phase === 'taper') return takesTwo ? planned : planned.slice(-1);

  const always = Math.max(style.weeklyKm, load.km) >= WORKOUTS_FROM_KM.always;
  if (load.km < WORKOUTS_FROM_KM.some) return [];
  if (isCutback || isRehearsal) {
    if (style.level === 'beginner' && !always) return [];
    if (isBase || style.level === 'beginner') return ['progression'];
    // A half's race pace is the week's threshold running already.
    return [isRehearsal && style.distance === 'HM' ? 'interval' : 'tempo'];
  }
  if (planned.length === 0) return always ? ['tempo'] : [];
  return takesTwo ? planned : [inTurn(planned, turn)];
}

function withStridesOnce(runs: readonly WeekRun[], week: number): WeekRun[] {
  const host = runs.findLast(({ type, km }) => type === 'easy' && km >= STRIDES_FROM_KM);
  return runs.map((run) => (run === host ? withStrides(run, inTurn(STRIDES, week)) : run));
}

/** Every run of every week. No main set comes two weeks in a row. */
export function weeklyRuns(
  stages: readonly Stage[],
  loads: readonly WeekLoad[],
  style: Style,
): WeekRun[][] {
  const { distance, level, runWalkFrom = RUN_WALK.length } = style;
  const turns = new Map<string, number>();
  let needsTimeTrial = style.needsTimeTrial;
  let lastWork: RunStep[][] = [];
  let rung = runWalkFrom;

  return stages.map((stage, week) => {
    const load = loads[week]!;
    const { phase, isCutback, progress } = stage;
    const runWalk = RUN_WALK[stage.holds ? rung : rung++];
    const isRehearsal = !runWalk && !!stage.isRehearsal && load.longKm >= REHEARSAL_FROM_KM;
    const isLight = isCutback || isRehearsal || phase === 'taper';
    const setting = (count: number): WorkoutSetting => ({
      distance,
      level,
      weekKm: load.km,
      progress,
      load: !load.longKm ? 'raceWeek' : isLight ? 'light' : 'full',
      roomKm: roomForHardRun(load, count),
    });

    // A week that has its own light workout does not use up a turn, nor does a repeated one.
    const turn = (turns.get(phase) ?? 0) - (stage.holds && phase === 'taper' ? 1 : 0);
    if (!isCutback && !isRehearsal && !stage.isOpening) turns.set(phase, turn + 1);
    const workouts = runWalk
      ? []
      : workoutsOf({ ...stage, isRehearsal }, load, style, Math.max(0, turn));

    const isEarly = week >= TIME_TRIAL_WEEKS.from && week <= TIME_TRIAL_WEEKS.to;
    const mayTest = needsTimeTrial && isEarly && !isLight && phase !== 'peak' && workouts.length;
    const timeTrial = mayTest ? mainSetOf('timeTrial', setting(1), []) : undefined;
    if (timeTrial) needsTimeTrial = false;
    const mainSets = (some: readonly Workout[]): RunStep[][] =>
      some
        .map((workout) => mainSetOf(workout, setting(some.length), lastWork))
        .filter((work) => work !== undefined);
    const work = timeTrial ? [timeTrial] : mainSets(workouts);
    lastWork = work;

    const long = isRehearsal
      ? rehearsal(load.longKm, { ...setting(1), load: 'full' })
      : longRun(load.longKm);
    const runs = layOutWeek(load, load.longKm ? long : null, work);
    return runWalk ? runs.map((run) => withWalkBreaks(run, runWalk)) : withStridesOnce(runs, week);
  });
}
