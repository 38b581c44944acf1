import type { LoadUnit, ShownLift, ShownRun, ShownSet, Tap } from '@rlt/watch';

import { atLoad } from './load';
import { tapsToSend, type WatchState } from './watchState';

export type NoticeName = 'openPhone' | 'signIn' | 'subscription' | 'noLift' | 'done' | 'update';

/** What the watch shows. `Face.swift` follows the same steps on the Apple Watch. */
export type Face =
  | { kind: 'notice'; notice: NoticeName }
  | { kind: 'set'; set: ShownSet; unit?: LoadUnit }
  | { kind: 'rest'; endsAt: number; next: ShownSet }
  | { kind: 'finish'; title: string };

/** A lift that has started may run this far past midnight. */
const OVERTIME_MS = 4 * 60 * 60 * 1000;

const notice = (name: NoticeName): Face => ({ kind: 'notice', notice: name });

/** The watch's latest change to the rest wins over the phone's, which has not received it yet. */
function restEnd(lift: ShownLift, taps: Tap[], phoneRestEnd = 0): number {
  const last = taps.filter((tap) => tap.kind !== 'skipSet').pop();
  if (!last) return phoneRestEnd;
  if (last.kind !== 'set') return 0;
  const restSec = lift.sets.find((set) => set.index === last.set.index)?.restSec;
  return restSec === undefined ? phoneRestEnd : last.at + restSec * 1000;
}

/** A load that was changed here carries on to the like sets after it, as it does on the phone. */
function atCarriedLoad(set: ShownSet, { sets, unit }: ShownLift, taps: Tap[]): ShownSet {
  const last = taps
    .flatMap((tap) => (tap.kind === 'set' && tap.set.exercise === set.exercise ? tap.set : []))
    .pop();
  const isLike = sets.find(({ index }) => index === last?.index)?.kg === set.kg;
  return last && unit && isLike ? atLoad(set, last.kg, unit) : set;
}

/** How far the lift has come, on the phone and in the taps that it has yet to store. */
function progressOf(memory: WatchState): { taps: Tap[]; finished: boolean; underWay: boolean } {
  const lift = memory.briefing?.lift;
  const taps = tapsToSend(memory).filter((tap) => tap.session === lift?.session);
  const finished = !!lift?.finished || taps.some((tap) => tap.kind === 'finish');
  return { taps, finished, underWay: !finished && (!!lift?.started || taps.length > 0) };
}

/** Today's runs, and whether they go above the face or, once a lift is under way, below it. */
export interface RunsShown {
  runs: ShownRun[];
  runsFirst: boolean;
}

export function runsOf(memory: WatchState, now: number): RunsShown {
  const { runs = [], entitledUntil = 0, validUntil = 0 } = memory.briefing ?? {};
  return {
    runs: now < Math.min(entitledUntil, validUntil) ? runs : [],
    runsFirst: !progressOf(memory).underWay,
  };
}

export function faceOf(memory: WatchState, now: number): Face {
  const { briefing } = memory;
  if (!briefing) return notice('openPhone');
  if (!briefing.account) return notice('signIn');

  const { lift } = briefing;
  const { taps, finished, underWay } = progressOf(memory);
  if (now >= briefing.entitledUntil && !underWay) return notice('subscription');
  if (now >= briefing.validUntil + (underWay ? OVERTIME_MS : 0)) return notice('openPhone');
  if (!lift) return notice('noLift');
  if (finished) return notice('done');

  const passed = taps.flatMap((tap) => ('set' in tap ? tap.set.index : []));
  const open = lift.sets.find((set) => !passed.includes(set.index));
  if (!open) return { kind: 'finish', title: lift.title };
  const next = atCarriedLoad(open, lift, taps);
  const endsAt = restEnd(lift, taps, briefing.restEndsAt);
  return now < endsAt
    ? { kind: 'rest', endsAt, next }
    : { kind: 'set', set: next, unit: lift.unit };
}
