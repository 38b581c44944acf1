import type { CivilDate, RunDetail } from '@rlt/records';

import { easyRun } from '../running/runs';
import { isKeySession } from '../schedule/conflicts';
import { runSpec, type DatedSession, type SessionSpec } from '../schedule/sessionSpec';
import { byDate, plusDays } from '../time/civil';
import { roundTo } from '../units/units';
import { daysInSet, singleDay, DAYS_IN_WEEK } from './daySets';
import type { ByKind, Layout, BlockConstraints } from './search';

/** Up to seven consecutive days, and the sessions that they should hold. */
export interface Block extends Pick<
  BlockConstraints,
  'length' | 'allowedDays' | 'preferredDays' | 'isFullWeek'
> {
  start: CivilDate;
  /** The long run or the race, which has its day already. */
  anchor?: { day: number; spec: SessionSpec };
  /** The other sessions, each kind in the order in which to do it. */
  specs: readonly SessionSpec[];
  /** Runs follow their order from this day on, around the end of the block. */
  firstRunDay?: number;
  fixed?: ByKind;
  requiredDay?: number;
}

export const perKind = (value: (kind: keyof ByKind) => number): ByKind => ({
  key: value('key'),
  easy: value('easy'),
  legs: value('legs'),
  upper: value('upper'),
});

export function kindOf(spec: SessionSpec): keyof ByKind {
  if (spec.kind === 'lift') return spec.lowerBody ? 'legs' : 'upper';
  return isKeySession(spec) ? 'key' : 'easy';
}

const NOTHING = perKind(() => 0);

export function constraintsOf(block: Block): BlockConstraints {
  const {
    length,
    allowedDays,
    preferredDays,
    isFullWeek,
    anchor,
    fixed = NOTHING,
    requiredDay = 0,
  } = block;
  const count = { ...NOTHING };
  for (const spec of block.specs) count[kindOf(spec)]++;
  return {
    length,
    count,
    allowedDays,
    preferredDays,
    fixed,
    anchor: singleDay(anchor?.day ?? -1),
    requiredDay,
    isFullWeek,
  };
}

const EASED_SHARE = 0.7;
const EASED_MAX_KM = 10;

/** What a key run becomes when it cannot have a day of its own. */
export const toEasyRun = ({ km }: RunDetail): RunDetail =>
  easyRun(Math.min(EASED_MAX_KM, roundTo(km * EASED_SHARE, 0.5)));

/** The block's sessions on the days of a layout, oldest first. */
export function fillBlock(block: Block, { days }: Layout): DatedSession[] {
  const { start, anchor, specs, firstRunDay = 0 } = block;
  const turn = (day: number): number => (day + DAYS_IN_WEEK - firstRunDay) % DAYS_IN_WEEK;
  const ofKind = (kind: keyof ByKind): SessionSpec[] =>
    specs.filter((spec) => kindOf(spec) === kind);
  const keyDays = daysInSet(days.key).sort((a, b) => turn(a) - turn(b));
  const easyDays = daysInSet(days.easy).sort((a, b) => turn(a) - turn(b));

  const keyRuns = ofKind('key');
  const eased = keyRuns
    .slice(keyDays.length)
    .flatMap((spec) => (spec.kind === 'run' ? runSpec(toEasyRun(spec.detail)) : []));
  // With too few days, the last runs stay: before a race they are the short ones.
  const easyRuns = [...eased, ...ofKind('easy')].slice(-easyDays.length);

  const on = (onDays: number[], inOrder: SessionSpec[]): DatedSession[] =>
    onDays.map((day, index) => ({ ...inOrder[index]!, date: plusDays(start, day) }));
  return [
    ...(anchor ? on([anchor.day], [anchor.spec]) : []),
    ...on(keyDays, keyRuns),
    ...on(easyDays, easyRuns),
    ...on(daysInSet(days.legs), ofKind('legs')),
    ...on(daysInSet(days.upper), ofKind('upper')),
  ].sort(byDate);
}
