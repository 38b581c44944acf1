import type { CivilDate, RunDetail, TuneUp } from '@rlt/records';

import type { RecordSet } from '../records/recordSet';
import { SPIKE_DAYS } from '../running/growth';
import { raceDateSpan, recoveredOn } from '../running/planDates';
import { RACE_KM, raceRun, shortenRun } from '../running/runs';
import { isKeyRun } from '../schedule/conflicts';
import { clearSpan, datedRace, recoveryDaysAfter } from '../schedule/raceRest';
import {
  isHardRun,
  isRace,
  isTuneUp,
  runSpec,
  type DatedSession,
  type RunSpec,
} from '../schedule/sessionSpec';
import { byDate, daysBetween, isWithin, plusDays, type DateSpan } from '../time/civil';
import {
  constraintsOf,
  fillBlock,
  freeRunsOf,
  pinsOf,
  toEasyRun,
  type Block,
  type Pin,
} from './block';
import { usualLayout } from './chooseLayouts';
import { dayRange, daySetOf, singleDay, DAYS_IN_WEEK, type DaySet } from './daySets';
import type { BuildWarning, WeekProblem } from './outcome';
import { SHORTEST_KM } from './weekKm';

/** A tune-up this many days before the goal race, or fewer, is refused. */
const TOO_NEAR_DAYS = { '5K': 6, '10K': 6, HM: 14 };

/** Why one of the tune-ups that are still to come cannot be run. */
export function tuneUpProblem(
  records: RecordSet,
  today: CivilDate,
  tuneUps: readonly TuneUp[] = [],
  raceDate?: CivilDate,
): WeekProblem | null {
  const open = { from: recoveredOn(records, today), to: raceDateSpan(today).to };
  const inOrder = [...tuneUps].sort(byDate);
  for (const [index, tuneUp] of inOrder.entries()) {
    const { date, distance } = tuneUp;
    if (date < today) continue;
    if (distance === 'M') return { code: 'tuneUpTooLong', tuneUp };
    if (date < open.from) return { code: 'tuneUpTooSoon', tuneUp, date: open.from };
    const latest = raceDate ? plusDays(raceDate, -TOO_NEAR_DAYS[distance] - 1) : open.to;
    if (date > latest) {
      return { code: raceDate ? 'tuneUpNearGoal' : 'tuneUpTooFar', tuneUp, date: latest };
    }
    const before = inOrder[index - 1];
    const rested = before && plusDays(before.date, recoveryDaysAfter(RACE_KM[before.distance]) + 1);
    if (rested && date < rested) return { code: 'tuneUpTooSoon', tuneUp, date: rested };
  }
  return null;
}

/** A race this much longer than the longest run of the month before it is worth a warning. */
const LONG_RACE_SHARE = 1.6;

export function tuneUpWarnings(
  sessions: readonly DatedSession[],
  today: CivilDate,
  knownKm = 0,
): BuildWarning[] {
  const runs = sessions.filter((session) => session.kind === 'run');
  return runs.flatMap((race) => {
    if (!isTuneUp(race) || race.date < today) return [];
    const month = { from: plusDays(race.date, -SPIKE_DAYS), to: plusDays(race.date, -1) };
    const earlier = runs.filter(({ date }) => isWithin(date, month)).map(({ detail }) => detail.km);
    const longestKm = Math.max(month.from < today ? knownKm : 0, ...earlier);
    return race.detail.km > longestKm * LONG_RACE_SHARE
      ? { code: 'longTuneUp', date: race.date }
      : [];
  });
}

const daysOf = ({ start }: Block, { from, to }: DateSpan): DaySet =>
  dayRange(daysBetween(start, from), daysBetween(start, to));

/** A race takes the place of a workout, or else of the shortest run. */
function runReplacedByRace(block: Block): RunSpec | undefined {
  const runs = freeRunsOf(block);
  return (
    runs.findLast(({ detail }) => isHardRun(detail)) ??
    runs.sort((a, b) => a.detail.km - b.detail.km)[0]
  );
}

const LIGHT_SHARE = 0.65;

const lightRun = (run: RunDetail): RunDetail =>
  shortenRun(run, Math.max(SHORTEST_KM, Math.floor(run.km * LIGHT_SHARE * 2) / 2));

/** A week with a race in it keeps one workout at most, and the plan's is a light one. */
function withOneWorkout(block: Block): Block {
  const hasFixed = block.pinned?.some(({ spec }) => isHardRun(spec.detail));
  const workouts = freeRunsOf(block).filter(({ detail }) => isHardRun(detail));
  const kept = hasFixed ? undefined : workouts[0];
  const specs = block.specs.map((spec) =>
    spec.kind === 'run' && workouts.includes(spec)
      ? runSpec((spec === kept ? lightRun : toEasyRun)(spec.detail))
      : spec,
  );
  return { ...block, specs };
}

/** Clears the days around a tune-up. The day before has no lift, and the day after a 10K or half no run. */
function clearedFor(block: Block, tuneUp: TuneUp): Block {
  const day = daysBetween(block.start, tuneUp.date);
  const clear = daysOf(block, clearSpan(datedRace(tuneUp)));
  const noRuns = dayRange(day, tuneUp.distance === '5K' ? day : day + 1);
  const noLifts = dayRange(day - 1, day);
  const holdsRace = day >= 0 && day < block.length;
  const { anchor, allowedDays } = block;

  // A half stands in for its week's long run. One that falls on a shorter race's clear days is eased.
  const long = anchor && !isRace(anchor.spec) ? anchor : undefined;
  const replacesLong = !!long && holdsRace && tuneUp.distance === 'HM';
  const easesLong = !!long && !replacesLong && !!(singleDay(long.day) & clear);
  const pinned = pinsOf({ ...block, anchor: easesLong ? long : undefined });
  const eased = pinned.flatMap((pin): Pin[] => {
    const { spec } = pin;
    if (isRace(spec) || !(singleDay(pin.day) & clear)) return [pin];
    if (singleDay(pin.day) & noRuns) return [];
    return [isKeyRun(spec.detail) ? { ...pin, spec: runSpec(toEasyRun(spec.detail)) } : pin];
  });
  const needsPlace = holdsRace && !replacesLong && eased.length === pinned.length;
  const replaced = needsPlace ? runReplacedByRace(block) : undefined;
  const race = { day, spec: runSpec({ ...raceRun(tuneUp.distance), tuneUp: true }) };
  const cleared = {
    ...block,
    isFullWeek: false,
    anchor: replacesLong || easesLong ? undefined : anchor,
    pinned: holdsRace ? [...eased, race] : eased,
    specs: block.specs.filter((spec) => spec !== replaced),
    allowedDays: {
      key: allowedDays.key & ~clear,
      easy: allowedDays.easy & ~noRuns,
      legs: allowedDays.legs & ~clear,
      upper: allowedDays.upper & ~noLifts,
    },
  };
  return holdsRace ? withOneWorkout(cleared) : cleared;
}

/** Lays the block out, to learn which of its easy runs fall on the clear days, and shortens those. */
function withLightRuns(block: Block, clear: DaySet): Block {
  const layout = usualLayout(constraintsOf(block));
  const runs = fillBlock({ ...block, anchor: undefined, pinned: [] }, layout).flatMap((session) => {
    if (session.kind !== 'run') return [];
    const isLight = singleDay(daysBetween(block.start, session.date)) & clear;
    return runSpec(isLight ? lightRun(session.detail) : session.detail);
  });
  return {
    ...block,
    specs: [...runs, ...block.specs.filter(({ kind }) => kind === 'lift')],
    preferredDays: { ...block.preferredDays, key: layout.days.key, easy: layout.days.easy },
    firstRunDay: 0,
  };
}

/** A session that loses its day to a race takes no rest day, and no leg day moves up to the long run. */
function withNothingSqueezedIn(block: Block): Block {
  const { isTraining, anchor, allowedDays, preferredDays } = block;
  if (!isTraining) return block;
  const byLongRun = anchor ? daySetOf([anchor.day - 1, anchor.day]) : 0;
  const easy = allowedDays.easy & preferredDays.easy;
  const legs = allowedDays.legs & (preferredDays.legs | ~byLongRun);
  return { ...block, allowedDays: { ...allowedDays, key: allowedDays.key & easy, easy, legs } };
}

/** A block with the tune-ups that fall in it, and with the taper and recovery of those nearby. */
export function withTuneUps(block: Block, tuneUps: readonly TuneUp[]): Block {
  const clearDays = (tuneUp: TuneUp): DaySet =>
    daysOf(block, clearSpan(datedRace(tuneUp))) & dayRange(0, block.length - 1);
  const reach = {
    from: plusDays(block.start, -DAYS_IN_WEEK),
    to: plusDays(block.start, 2 * DAYS_IN_WEEK),
  };
  const near = tuneUps
    .filter((tuneUp) => isWithin(tuneUp.date, reach) && clearDays(tuneUp))
    .sort(byDate);
  if (near.length === 0) return block;
  const clear = near.reduce((days, tuneUp) => days | clearDays(tuneUp), 0);
  return withLightRuns(near.reduce(clearedFor, withNothingSqueezedIn(block)), clear);
}
