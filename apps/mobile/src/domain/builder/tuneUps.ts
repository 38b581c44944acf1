import type { CivilDate, RunDetail, TuneUp } from '@rlt/records';

import type { RecordSet } from '../records/recordSet';
import { raceDateSpan, recoveredOn } from '../running/planDates';
import { RACE_KM, raceRun, shortenRun } from '../running/runs';
import { isKeyRun } from '../schedule/conflicts';
import { clearSpan, datedRace, recoveryDaysAfter } from '../schedule/raceRest';
import { isHardRun, isRace, runSpec, type RunSpec } from '../schedule/sessionSpec';
import { byDate, daysBetween, plusDays, type DateSpan } from '../time/civil';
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
import { dayRange, daySetOf, singleDay, type DaySet } from './daySets';
import type { BuildProblem } from './outcome';
import { SHORTEST_KM } from './weekKm';

/** A tune-up this many days before the goal race, or fewer, is refused. */
const TOO_NEAR_DAYS = { '5K': 6, '10K': 6, HM: 14 };

/** Why one of the tune-ups that are still to come cannot be run. */
export function tuneUpProblem(
  records: RecordSet,
  today: CivilDate,
  tuneUps: readonly TuneUp[] = [],
  raceDate?: CivilDate,
): BuildProblem | null {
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

/** A week with a race in it keeps one workout at most. */
function withOneWorkout(block: Block): Block {
  const hasFixed = block.pinned?.some(({ spec }) => isHardRun(spec.detail));
  const workouts = freeRunsOf(block).filter(({ detail }) => isHardRun(detail));
  const surplus = new Set<unknown>(workouts.slice(hasFixed ? 0 : 1));
  const specs = block.specs.map((spec) =>
    spec.kind === 'run' && surplus.has(spec) ? runSpec(toEasyRun(spec.detail)) : spec,
  );
  return { ...block, specs };
}

/** Clears the days around a tune-up. Nobody runs on the day after it, or lifts on the day before. */
function clearedFor(block: Block, tuneUp: TuneUp): Block {
  const day = daysBetween(block.start, tuneUp.date);
  const clear = daysOf(block, clearSpan(datedRace(tuneUp)));
  const [noRuns, noLifts] = [daySetOf([day, day + 1]), daySetOf([day - 1, day])];
  const holdsRace = day >= 0 && day < block.length;
  const { anchor, allowedDays } = block;

  // A half stands in for the week's long run, and so does any race that leaves that no day.
  const losesLongRun =
    !!anchor &&
    !isRace(anchor.spec) &&
    (!!(singleDay(anchor.day) & clear) || (holdsRace && tuneUp.distance === 'HM'));
  const pinned = pinsOf({ ...block, anchor: losesLongRun && !holdsRace ? anchor : undefined });
  const eased = pinned.flatMap((pin): Pin[] => {
    const { spec } = pin;
    if (isRace(spec) || !(singleDay(pin.day) & clear)) return [pin];
    if (singleDay(pin.day) & noRuns) return [];
    return [isKeyRun(spec.detail) ? { ...pin, spec: runSpec(toEasyRun(spec.detail)) } : pin];
  });
  const needsPlace = holdsRace && !losesLongRun && eased.length === pinned.length;
  const replaced = needsPlace ? runReplacedByRace(block) : undefined;
  const race = { day, spec: runSpec({ ...raceRun(tuneUp.distance), tuneUp: true }) };
  const cleared = {
    ...block,
    isFullWeek: false,
    anchor: losesLongRun ? undefined : anchor,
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

const LIGHT_SHARE = 0.65;

const lightRun = (run: RunDetail): RunDetail =>
  shortenRun(run, Math.max(SHORTEST_KM, Math.floor(run.km * LIGHT_SHARE * 2) / 2));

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

/** A block with the tune-ups that fall in it, and with the taper and recovery of those nearby. */
export function withTuneUps(block: Block, tuneUps: readonly TuneUp[]): Block {
  const clearDays = (tuneUp: TuneUp): DaySet =>
    daysOf(block, clearSpan(datedRace(tuneUp))) & dayRange(0, block.length - 1);
  const isNear = ({ date }: TuneUp): boolean => Math.abs(daysBetween(block.start, date)) < 10;
  const near = tuneUps.filter((tuneUp) => isNear(tuneUp) && clearDays(tuneUp)).sort(byDate);
  if (near.length === 0) return block;
  const clear = near.reduce((days, tuneUp) => days | clearDays(tuneUp), 0);
  return withLightRuns(near.reduce(clearedFor, block), clear);
}
