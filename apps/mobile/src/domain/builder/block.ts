import type { CivilDate, RunDetail } from '@rlt/records';

import { easyRun } from '../running/runs';
import { isKeySession } from '../schedule/conflicts';
import { runWork, type Placed, type Work } from '../schedule/placed';
import { byDate, plusDays } from '../time/civil';
import { roundTo } from '../units/units';
import { daysOf, only, WEEK } from './daySets';
import type { ByKind, Layout, Shape } from './search';

/** Up to seven consecutive days, and the sessions that they should hold. */
export interface Block extends Pick<Shape, 'length' | 'open' | 'liked' | 'whole'> {
  start: CivilDate;
  /** The long run or the race, which has its day already. */
  anchor?: { day: number; work: Work };
  /** The other sessions, each kind in the order in which to do it. */
  works: readonly Work[];
  /** Runs follow their order from this day on, around the end of the block. */
  firstRunDay?: number;
  fixed?: ByKind;
  needed?: number;
}

export const byKind = (value: (kind: keyof ByKind) => number): ByKind => ({
  key: value('key'),
  easy: value('easy'),
  legs: value('legs'),
  upper: value('upper'),
});

export function kindOf(work: Work): keyof ByKind {
  if (work.kind === 'lift') return work.lowerBody ? 'legs' : 'upper';
  return isKeySession(work) ? 'key' : 'easy';
}

const NOTHING = byKind(() => 0);

export function shapeOf(block: Block): Shape {
  const { length, open, liked, whole, anchor, fixed = NOTHING, needed = 0 } = block;
  const count = { ...NOTHING };
  for (const work of block.works) count[kindOf(work)]++;
  return { length, count, open, liked, fixed, anchor: only(anchor?.day ?? -1), needed, whole };
}

const EASED_SHARE = 0.7;
const EASED_MOST_KM = 10;

/** What a key run becomes when it cannot have a day of its own. */
export const runEasy = ({ km }: RunDetail): RunDetail =>
  easyRun(Math.min(EASED_MOST_KM, roundTo(km * EASED_SHARE, 0.5)));

/** The block's sessions on the days of a layout, oldest first. */
export function fill(block: Block, { days }: Layout): Placed[] {
  const { start, anchor, works, firstRunDay = 0 } = block;
  const turn = (day: number): number => (day + WEEK - firstRunDay) % WEEK;
  const ofKind = (kind: keyof ByKind): Work[] => works.filter((work) => kindOf(work) === kind);
  const keyDays = daysOf(days.key).sort((a, b) => turn(a) - turn(b));
  const easyDays = daysOf(days.easy).sort((a, b) => turn(a) - turn(b));

  const keyRuns = ofKind('key');
  const eased = keyRuns
    .slice(keyDays.length)
    .flatMap((work) => (work.kind === 'run' ? runWork(runEasy(work.detail)) : []));
  // With too few days, the last runs stay: before a race they are the short ones.
  const easyRuns = [...eased, ...ofKind('easy')].slice(-easyDays.length);

  const on = (onDays: number[], inOrder: Work[]): Placed[] =>
    onDays.map((day, index) => ({ ...inOrder[index]!, date: plusDays(start, day) }));
  return [
    ...(anchor ? on([anchor.day], [anchor.work]) : []),
    ...on(keyDays, keyRuns),
    ...on(easyDays, easyRuns),
    ...on(daysOf(days.legs), ofKind('legs')),
    ...on(daysOf(days.upper), ofKind('upper')),
  ].sort(byDate);
}
