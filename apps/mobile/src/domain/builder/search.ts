import QuickLRU from 'quick-lru';

import { singleDay, DAY_COUNTS, dayCount, subsetsOf, DAYS_IN_WEEK, type DaySet } from './daySets';

/** Key runs that are free to move, other runs, lower-body lifts and upper-body lifts. */
export type ByKind = Record<'key' | 'easy' | 'legs' | 'upper', number>;

/** The input of the layout search. Blocks with equal constraints share a cached result. */
export interface BlockConstraints {
  length: number;
  count: ByKind;
  /** The days that each kind of session may take, and those that it prefers. */
  allowedDays: ByKind;
  preferredDays: ByKind;
  /** Sessions that are already there and cannot move. */
  fixed: ByKind;
  /** The day of the long run or the race. */
  anchor: DaySet;
  /** A day that must hold a session. */
  requiredDay: DaySet;
  /** A whole training week keeps every session; a part of one drops a lift to avoid a conflict. */
  isFullWeek: boolean;
  oneSessionADay: boolean;
}

/** What a block's first or last day holds: the bits below. */
export type Edge = number;
export const KEY_EDGE = 1;
export const LEGS_EDGE = 2;

export interface Layout {
  days: ByKind;
  cost: number;
  first: Edge;
  last: Edge;
}

/** The first three are the rules, in their order; the rest only choose among legal weeks. */
const COST = {
  backToBack: 1e10,
  shortfall: 1e7,
  conflict: 1e4,
  leftOut: 500,
  legsBeforeKeyRun: 60,
  legsOnLongRun: 30,
  noRestDay: 26,
  upperOnLongRun: 16,
  keyRunOffItsDay: 10,
  liftOffItsDay: 8,
  easyRunOffItsDay: 7,
  twoSessions: 4,
  liftsInARow: 3,
  runsInARow: 2,
  legsTwoDaysApart: 2,
};

/**
 * The cost of a session off its preferred day. It is higher in a partial week, which would
 * otherwise change with every rebuild.
 */
const unusualDayPenalty = ({ isFullWeek }: BlockConstraints): number => (isFullWeek ? 1 : 5);

const missingCost = ({ isFullWeek }: BlockConstraints): number =>
  isFullWeek ? COST.shortfall : COST.leftOut;

/** The cost of the step from one block's last day to the next block's first. */
export function boundaryCost(last: Edge, first: Edge): number {
  if (last & first) return COST.backToBack;
  return (
    (last & KEY_EDGE && first & LEGS_EDGE ? COST.conflict : 0) +
    (last & LEGS_EDGE && first & KEY_EDGE ? COST.legsBeforeKeyRun : 0)
  );
}

/** Up to `count` of the open days, none of them next to another or to one that is taken. */
const spacedSets = (allowedDays: DaySet, count: number, taken: DaySet): DaySet[] =>
  subsetsOf(allowedDays & ~(taken | (taken << 1) | (taken >> 1))).filter(
    (set) => dayCount(set) <= count && !(set & (set << 1)),
  );

const knownSets: DaySet[][] = [];

/** Every way to take `count` of the open days, or all of them. */
function largestSets(allowedDays: DaySet, count: number): DaySet[] {
  const size = Math.min(count, DAY_COUNTS[allowedDays]!);
  return (knownSets[allowedDays * 8 + size] ??= subsetsOf(allowedDays).filter(
    (set) => DAY_COUNTS[set] === size,
  ));
}

/**
 * Every way to place the key runs and leg days, the only sessions that the rules constrain;
 * cheapest first.
 */
function hardSessionLayouts(constraints: BlockConstraints): Layout[] {
  const { length, count, allowedDays, preferredDays, fixed, anchor, oneSessionADay } = constraints;
  const penalty = unusualDayPenalty(constraints);
  const missing = missingCost(constraints);
  const legSets = spacedSets(allowedDays.legs, count.legs, fixed.legs);
  const edge = (day: DaySet, keys: DaySet, legs: DaySet): Edge =>
    (keys & day ? KEY_EDGE : 0) | (legs & day ? LEGS_EDGE : 0);
  const lastDay = singleDay(length - 1);

  const hardLayouts: Layout[] = [];
  for (const key of spacedSets(allowedDays.key, count.key, fixed.key | anchor)) {
    const allKeys = key | anchor | fixed.key;
    const keyCost =
      (count.key - dayCount(key)) * missing * 2 +
      dayCount(key & ~preferredDays.key) * COST.keyRunOffItsDay * penalty;
    for (const legs of legSets) {
      if (oneSessionADay && legs & key) continue;
      const allLegs = legs | fixed.legs;
      const cost =
        keyCost +
        (count.legs - DAY_COUNTS[legs]!) * missing +
        DAY_COUNTS[(allKeys << 1) & allLegs]! * COST.conflict +
        DAY_COUNTS[(allLegs << 1) & allKeys]! * COST.legsBeforeKeyRun +
        DAY_COUNTS[legs & anchor]! * COST.legsOnLongRun +
        DAY_COUNTS[legs & ~preferredDays.legs]! * COST.liftOffItsDay * penalty +
        DAY_COUNTS[legs & ((legs << 2) | (legs >> (DAYS_IN_WEEK - 2)))]! * COST.legsTwoDaysApart;
      hardLayouts.push({
        days: { key, legs, easy: 0, upper: 0 },
        cost,
        first: edge(1, allKeys, allLegs),
        last: edge(lastDay, allKeys, allLegs),
      });
    }
  }
  return hardLayouts.sort((a, b) => a.cost - b.cost);
}

/** Adds the easy runs and upper-body lifts where they suit best. */
function addEasySessions(constraints: BlockConstraints, hardLayout: Layout): Layout {
  const { count, allowedDays, preferredDays, fixed, anchor, requiredDay, oneSessionADay } =
    constraints;
  const { key, legs } = hardLayout.days;
  const penalty = unusualDayPenalty(constraints);
  // A key run that found no day of its own is run easy.
  const easyCount = count.easy + count.key - dayCount(key);
  const missing = missingCost(constraints);
  const easyDays = allowedDays.easy & ~key & ~(oneSessionADay ? legs : 0);
  const upperDays = allowedDays.upper & ~legs & ~(oneSessionADay ? key : 0);

  let best = { cost: Infinity, easy: 0, upper: 0 };
  for (const easy of largestSets(easyDays, easyCount)) {
    const runs = easy | key | anchor | fixed.key | fixed.easy;
    const runCost =
      (easyCount - DAY_COUNTS[easy]!) * missing +
      DAY_COUNTS[easy & ~preferredDays.easy]! * COST.easyRunOffItsDay * penalty +
      DAY_COUNTS[runs & ((runs << 1) | (runs >> (DAYS_IN_WEEK - 1)))]! * COST.runsInARow;
    if (runCost >= best.cost) continue;
    for (const upper of largestSets(upperDays & ~(oneSessionADay ? easy : 0), count.upper)) {
      const lifts = upper | legs | fixed.legs | fixed.upper;
      const cost =
        runCost +
        (count.upper - DAY_COUNTS[upper]!) * missing +
        (requiredDay & ~(runs | lifts) ? COST.shortfall : 0) +
        (DAY_COUNTS[runs | lifts] === DAYS_IN_WEEK ? COST.noRestDay : 0) +
        DAY_COUNTS[upper & anchor]! * COST.upperOnLongRun +
        DAY_COUNTS[upper & ~preferredDays.upper]! * COST.liftOffItsDay * penalty +
        DAY_COUNTS[runs & lifts]! * COST.twoSessions +
        DAY_COUNTS[lifts & ((lifts << 1) | (lifts >> (DAYS_IN_WEEK - 1)))]! * COST.liftsInARow;
      if (cost < best.cost) best = { cost, easy, upper };
    }
  }
  const days = { key, legs, easy: best.easy, upper: best.upper };
  return { ...hardLayout, days, cost: hardLayout.cost + best.cost };
}

function searchLayouts(constraints: BlockConstraints): Layout[] {
  const best = new Map<number, Layout>();
  for (const hardLayout of hardSessionLayouts(constraints)) {
    const edges = hardLayout.first * 4 + hardLayout.last;
    const toBeat = best.get(edges)?.cost ?? Infinity;
    if (hardLayout.cost >= toBeat) continue;
    const layout = addEasySessions(constraints, hardLayout);
    if (layout.cost < toBeat) best.set(edges, layout);
  }
  return [...best.values()];
}

const layoutCache = new QuickLRU<string, Layout[]>({ maxSize: 5000 });

/** The best layout for each pair of edges, so that neighbouring blocks can be fitted together. */
export function layoutsOf(constraints: BlockConstraints): readonly Layout[] {
  const name = JSON.stringify(constraints);
  const known = layoutCache.get(name);
  if (known) return known;
  const layouts = searchLayouts(constraints);
  layoutCache.set(name, layouts);
  return layouts;
}
