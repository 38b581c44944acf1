import type { RunDetail, TuneUp } from '@rlt/records';

import { longRun, raceRun, shortenRun, withBreaksOf } from '../running/runs';
import { isKeyRun } from '../schedule/conflicts';
import { clearSpan, datedRace } from '../schedule/raceRest';
import { isHardRun, isRace, runSpec, type RunSpec } from '../schedule/sessionSpec';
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
import { cappedRun, SHORTEST_KM } from './weekKm';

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

const MOST_KM_ON_EVE = 6;

/** Lays the block out, to learn which of its easy runs fall on the clear days, and shortens those. */
function withLightRuns(block: Block, clear: DaySet, eves: DaySet): Block {
  const on = (day: number, run: RunDetail): RunSpec =>
    runSpec(singleDay(day) & eves ? cappedRun(run, MOST_KM_ON_EVE) : run);
  const layout = usualLayout(constraintsOf(block));
  const runs = fillBlock({ ...block, anchor: undefined, pinned: [] }, layout).flatMap((session) => {
    if (session.kind !== 'run') return [];
    const day = daysBetween(block.start, session.date);
    return on(day, singleDay(day) & clear ? lightRun(session.detail) : session.detail);
  });
  return {
    ...block,
    pinned: block.pinned?.map(({ day, spec }) => ({ day, spec: on(day, spec.detail) })),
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

const SHORT_LONG_RUN_DAYS = 4;

/** Within a week of a 10K or a half, a long run has no fast finish. In the days before, it is short too. */
function withLongRunSpared(block: Block, { date, distance }: TuneUp): Block {
  const { anchor } = block;
  if (distance === '5K' || anchor?.spec.kind !== 'run' || isRace(anchor.spec)) return block;
  const daysToRace = daysBetween(block.start, date) - anchor.day;
  if (Math.abs(daysToRace) > DAYS_IN_WEEK) return block;
  const { detail } = anchor.spec;
  const isJustBefore = daysToRace > 0 && daysToRace <= SHORT_LONG_RUN_DAYS;
  const shortKm = Math.max(lightRun(detail).km, ...freeRunsOf(block).map((run) => run.detail.km));
  const run = longRun(isJustBefore ? Math.min(shortKm, detail.km) : detail.km);
  return { ...block, anchor: { ...anchor, spec: runSpec(withBreaksOf(run, detail)) } };
}

/** A block with the tune-ups that fall in it, and with the taper and recovery of those nearby. */
export function withTuneUps(block: Block, tuneUps: readonly TuneUp[]): Block {
  const clearDays = (tuneUp: TuneUp): DaySet =>
    daysOf(block, clearSpan(datedRace(tuneUp))) & dayRange(0, block.length - 1);
  const reach = {
    from: plusDays(block.start, -DAYS_IN_WEEK),
    to: plusDays(block.start, 2 * DAYS_IN_WEEK),
  };
  const nearby = tuneUps.filter(({ date }) => isWithin(date, reach)).sort(byDate);
  const touching = nearby.filter(clearDays);
  if (touching.length === 0) return nearby.reduce(withLongRunSpared, block);
  const clear = touching.reduce((days, tuneUp) => days | clearDays(tuneUp), 0);
  const eves = daySetOf(touching.map(({ date }) => daysBetween(block.start, date) - 1));
  const cleared = touching.reduce(clearedFor, withNothingSqueezedIn(block));
  return nearby.reduce(withLongRunSpared, withLightRuns(cleared, clear, eves));
}
