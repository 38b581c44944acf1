import type { CivilDate, RunDetail } from '@rlt/records';

import { easyRun, withBreaksOf } from '../running/runs';
import { isKeySession } from '../schedule/conflicts';
import {
  isRace,
  runSpec,
  type DatedSession,
  type RunSpec,
  type SessionSpec,
} from '../schedule/sessionSpec';
import { byDate, plusDays } from '../time/civil';
import { roundTo } from '../units/units';
import { daysInSet, singleDay, DAYS_IN_WEEK } from './daySets';
import type { ByKind, Layout, BlockConstraints } from './search';

/** A run that has its day in a block already. */
export interface Pin {
  day: number;
  spec: RunSpec;
}

/** Up to seven consecutive days, and the sessions that they should hold. */
export interface Block extends Pick<
  BlockConstraints,
  'length' | 'allowedDays' | 'preferredDays' | 'isFullWeek'
> {
  start: CivilDate;
  /** An ordinary week from its Monday, whole or cut short: not race week, or the recovery. */
  isTraining?: boolean;
  oneSessionADay?: boolean;
  /** The long run or the race, which has its day already. */
  anchor?: { day: number; spec: SessionSpec };
  /** Fixed runs and tune-ups. */
  pinned?: readonly Pin[];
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

export const isRunKind = (kind: keyof ByKind): boolean => kind === 'key' || kind === 'easy';

export function constraintsOf(block: Block): BlockConstraints {
  const { length, preferredDays, isFullWeek, requiredDay = 0, oneSessionADay = false } = block;
  const count = perKind(() => 0);
  for (const spec of block.specs) count[kindOf(spec)]++;
  const fixed = perKind((kind) => block.fixed?.[kind] ?? 0);
  for (const { day, spec } of block.pinned ?? []) fixed[kindOf(spec)] |= singleDay(day);

  const anchor = singleDay(block.anchor?.day ?? -1);
  const [runs, lifts] = [fixed.key | fixed.easy | anchor, fixed.legs | fixed.upper];
  const allowedDays = perKind(
    (kind) =>
      block.allowedDays[kind] & ~(oneSessionADay ? runs | lifts : isRunKind(kind) ? runs : lifts),
  );
  return {
    length,
    count,
    allowedDays,
    preferredDays,
    fixed,
    anchor,
    requiredDay,
    isFullWeek,
    oneSessionADay,
  };
}

/** The runs that have their day, the earliest first. */
export function pinsOf({ anchor, pinned = [] }: Block): Pin[] {
  const anchored = anchor?.spec.kind === 'run' ? [{ day: anchor.day, spec: anchor.spec }] : [];
  return [...anchored, ...pinned].sort((a, b) => a.day - b.day);
}

/** The runs that the search gives a day. */
export const freeRunsOf = ({ specs }: Block): RunSpec[] =>
  specs.filter((spec) => spec.kind === 'run');

/** Every run but the races. */
export const runsOf = (block: Block): RunDetail[] =>
  [...pinsOf(block).map(({ spec }) => spec), ...freeRunsOf(block)]
    .filter((spec) => !isRace(spec))
    .map(({ detail }) => detail);

const trainedKm = (spec?: SessionSpec): number =>
  spec?.kind === 'run' && spec.detail.type !== 'race' ? spec.detail.km : 0;

export function trainingKm({ anchor, pinned = [], specs }: Block): number {
  let km = trainedKm(anchor?.spec);
  for (const { spec } of pinned) km += trainedKm(spec);
  for (const spec of specs) km += trainedKm(spec);
  return roundTo(km, 0.01);
}

/** The block with every run but the races changed. */
export function mapRuns(block: Block, change: (run: RunDetail) => RunDetail): Block {
  const changed = <Spec extends SessionSpec>(spec: Spec): Spec | RunSpec =>
    spec.kind === 'run' && !isRace(spec) ? runSpec(change(spec.detail)) : spec;
  const { anchor, pinned, specs } = block;
  return {
    ...block,
    anchor: anchor && { day: anchor.day, spec: changed(anchor.spec) },
    pinned: pinned?.map(({ day, spec }) => ({ day, spec: changed(spec) })),
    specs: specs.map(changed),
  };
}

const EASED_SHARE = 0.7;
const EASED_MAX_KM = 10;

/** What a key run becomes when it cannot have a day of its own. */
export const toEasyRun = (run: RunDetail): RunDetail =>
  withBreaksOf(easyRun(Math.min(EASED_MAX_KM, roundTo(run.km * EASED_SHARE, 0.5))), run);

/** The block's sessions on the days of a layout, oldest first. */
export function fillBlock(block: Block, { days }: Layout): DatedSession[] {
  const { start, specs, firstRunDay = 0 } = block;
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
    ...pinsOf(block).flatMap(({ day, spec }) => on([day], [spec])),
    ...on(keyDays, keyRuns),
    ...on(easyDays, easyRuns),
    ...on(daysInSet(days.legs), ofKind('legs')),
    ...on(daysInSet(days.upper), ofKind('upper')),
  ].sort(byDate);
}
