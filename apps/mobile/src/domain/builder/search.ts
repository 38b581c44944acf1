import { only, SIZES, sizeOf, subsetsOf, WEEK, type DaySet } from './daySets';

/** Key runs that are free to move, other runs, lower-body lifts and upper-body lifts. */
export type ByKind = Record<'key' | 'easy' | 'legs' | 'upper', number>;

/** A block of days as the search sees it. Blocks with the same shape share one search. */
export interface Shape {
  length: number;
  count: ByKind;
  /** The days that each kind may take, and those that it would like. */
  open: ByKind;
  liked: ByKind;
  /** Sessions that are already there and cannot move. */
  fixed: ByKind;
  /** The day of the long run or the race. */
  anchor: DaySet;
  /** A day that must hold a session. */
  needed: DaySet;
  /** A whole training week keeps every session; a part of one drops a lift to avoid a conflict. */
  whole: boolean;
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

/** A part of a week would otherwise spread into its spare days, and change with every rebuild. */
const habitOf = ({ whole }: Shape): number => (whole ? 1 : 5);

/** The cost of the step from one block's last day to the next block's first. */
export function seamCost(last: Edge, first: Edge): number {
  if (last & first) return COST.backToBack;
  return (
    (last & KEY_EDGE && first & LEGS_EDGE ? COST.conflict : 0) +
    (last & LEGS_EDGE && first & KEY_EDGE ? COST.legsBeforeKeyRun : 0)
  );
}

/** Up to `count` of the open days, none of them next to another or to one that is taken. */
const spacedSets = (open: DaySet, count: number, taken: DaySet): DaySet[] =>
  subsetsOf(open & ~(taken | (taken << 1) | (taken >> 1))).filter(
    (set) => sizeOf(set) <= count && !(set & (set << 1)),
  );

function fullestSets(open: DaySet, count: number): DaySet[] {
  const size = Math.min(count, sizeOf(open));
  return subsetsOf(open).filter((set) => SIZES[set] === size);
}

/** Every way to place the key runs and the legs, which alone decide the rules; cheapest first. */
function skeletonsOf(shape: Shape): Layout[] {
  const { length, count, open, liked, fixed, anchor, whole } = shape;
  const habit = habitOf(shape);
  const missing = whole ? COST.shortfall : COST.leftOut;
  const legSets = spacedSets(open.legs, count.legs, fixed.legs);
  const edge = (day: DaySet, keys: DaySet, legs: DaySet): Edge =>
    (keys & day ? KEY_EDGE : 0) | (legs & day ? LEGS_EDGE : 0);
  const lastDay = only(length - 1);

  const skeletons: Layout[] = [];
  for (const key of spacedSets(open.key, count.key, fixed.key | anchor)) {
    const allKeys = key | anchor | fixed.key;
    const keyCost =
      (count.key - sizeOf(key)) * missing * 2 +
      sizeOf(key & ~liked.key) * COST.keyRunOffItsDay * habit;
    for (const legs of legSets) {
      const allLegs = legs | fixed.legs;
      const cost =
        keyCost +
        (count.legs - SIZES[legs]!) * missing +
        SIZES[(allKeys << 1) & allLegs]! * COST.conflict +
        SIZES[(allLegs << 1) & allKeys]! * COST.legsBeforeKeyRun +
        SIZES[legs & anchor]! * COST.legsOnLongRun +
        SIZES[legs & ~liked.legs]! * COST.liftOffItsDay * habit +
        SIZES[legs & ((legs << 2) | (legs >> (WEEK - 2)))]! * COST.legsTwoDaysApart;
      skeletons.push({
        days: { key, legs, easy: 0, upper: 0 },
        cost,
        first: edge(1, allKeys, allLegs),
        last: edge(lastDay, allKeys, allLegs),
      });
    }
  }
  return skeletons.sort((a, b) => a.cost - b.cost);
}

/** Adds the easy runs and upper-body lifts where they suit best. */
function fleshOut(shape: Shape, skeleton: Layout): Layout {
  const { count, open, liked, fixed, anchor, needed } = shape;
  const { key, legs } = skeleton.days;
  const habit = habitOf(shape);
  // A key run that found no day of its own is run easy.
  const easyCount = count.easy + count.key - sizeOf(key);
  const upperSets = fullestSets(open.upper & ~legs, count.upper);

  let best = { cost: Infinity, easy: 0, upper: 0 };
  for (const easy of fullestSets(open.easy & ~key & ~anchor, easyCount)) {
    const runs = easy | key | anchor | fixed.key | fixed.easy;
    const runCost =
      (easyCount - SIZES[easy]!) * COST.leftOut +
      SIZES[easy & ~liked.easy]! * COST.easyRunOffItsDay * habit +
      SIZES[runs & ((runs << 1) | (runs >> (WEEK - 1)))]! * COST.runsInARow;
    for (const upper of upperSets) {
      const lifts = upper | legs | fixed.legs | fixed.upper;
      const cost =
        runCost +
        (count.upper - SIZES[upper]!) * COST.leftOut +
        (needed & ~(runs | lifts) ? COST.shortfall : 0) +
        (SIZES[runs | lifts] === WEEK ? COST.noRestDay : 0) +
        SIZES[upper & anchor]! * COST.upperOnLongRun +
        SIZES[upper & ~liked.upper]! * COST.liftOffItsDay * habit +
        SIZES[runs & lifts]! * COST.twoSessions +
        SIZES[lifts & ((lifts << 1) | (lifts >> (WEEK - 1)))]! * COST.liftsInARow;
      if (cost < best.cost) best = { cost, easy, upper };
    }
  }
  const days = { key, legs, easy: best.easy, upper: best.upper };
  return { ...skeleton, days, cost: skeleton.cost + best.cost };
}

function searchShape(shape: Shape): Layout[] {
  const best = new Map<number, Layout>();
  for (const skeleton of skeletonsOf(shape)) {
    const edges = skeleton.first * 4 + skeleton.last;
    const toBeat = best.get(edges)?.cost ?? Infinity;
    if (skeleton.cost >= toBeat) continue;
    const layout = fleshOut(shape, skeleton);
    if (layout.cost < toBeat) best.set(edges, layout);
  }
  return [...best.values()];
}

const MOST_SHAPES_KEPT = 5000;
const searched = new Map<string, Layout[]>();

/** The best layout for each pair of edges, so that neighbouring blocks can be fitted together. */
export function layoutsOf(shape: Shape): readonly Layout[] {
  const name = JSON.stringify(shape);
  const known = searched.get(name);
  if (known) return known;
  if (searched.size >= MOST_SHAPES_KEPT) searched.clear();
  const layouts = searchShape(shape);
  searched.set(name, layouts);
  return layouts;
}
