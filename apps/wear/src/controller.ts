import { readBriefing, reportOf, type ShownSet, type Tap } from '@rlt/watch';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { WatchDevice } from './device/types';
import { faceOf, runsOf, type Face, type RunsShown } from './face';
import { afterBriefing, restoreWatchState, tapsToSend, type WatchState } from './watchState';

export interface WatchView extends RunsShown {
  face: Face;
  now: number;
  /** Completed sets that the phone has not stored yet. */
  unsentSets: number;
  /** A press now would be the second half of a double tap. */
  settling: boolean;
  /** Once, on a watch whose alerts come late without leave to set exact alarms. */
  asksForAlarms: boolean;
}

export interface WatchController {
  view: StoreApi<WatchView>;
  /** Returns a function that stops it. */
  start(): () => void;
  complete(set: ShownSet, reps: number): void;
  skipSet(set: ShownSet): void;
  skipRest(): void;
  finish(): void;
  answerAlarms(allow: boolean): void;
}

/** A tap without its id, account, session and time. */
type TapDetails<Each = Tap> = Each extends Tap
  ? Omit<Each, 'id' | 'account' | 'session' | 'at'>
  : never;

const TICK_MS = 250;
const DOUBLE_TAP_MS = 400;
const RESEND_MS = 5_000;
/** The phone's messages can be lost too, so the watch asks now and then. */
const ASK_MS = 30_000;
/** Keeps a message well under either platform's size limit. */
const TAPS_PER_MESSAGE = 150;
/** A rest that ended longer ago than this was announced by its notification. */
const BUZZ_WITHIN_MS = 5_000;

/** The watch app without its screen: it remembers, resends, and buzzes when a rest ends. */
export function createWatchController(device: WatchDevice): WatchController {
  let memory: WatchState = { taps: [] };
  let phoneIsNewer = false;
  let reportedAt = 0;
  let tappedAt = 0;
  let restEndsAt: number | null = null;
  const view = createStore<WatchView>(() => ({
    face: faceOf(memory, 0),
    now: 0,
    unsentSets: 0,
    settling: false,
    asksForAlarms: false,
    ...runsOf(memory, 0),
  }));
  const isSettling = (): boolean => Math.abs(Date.now() - tappedAt) < DOUBLE_TAP_MS;

  function show(): void {
    const now = Date.now();
    const face: Face = phoneIsNewer ? { kind: 'notice', notice: 'update' } : faceOf(memory, now);
    const endsAt = face.kind === 'rest' ? face.endsAt : null;
    if (endsAt !== restEndsAt) {
      const overFor = now - (restEndsAt ?? Infinity);
      if (overFor >= 0 && overFor < BUZZ_WITHIN_MS) device.buzz();
      restEndsAt = endsAt;
      device.keepAwakeUntil(endsAt);
    }
    const unsentSets = tapsToSend(memory).filter((tap) => tap.kind === 'set').length;
    // The time moves only during a rest, so that a still screen is not drawn again.
    const next = {
      face,
      now: endsAt ? now : 0,
      unsentSets,
      settling: isSettling(),
      asksForAlarms: !!device.openAlarmSettings && !memory.askedForAlarms,
      ...runsOf(memory, now),
    };
    if (JSON.stringify(next) !== JSON.stringify(view.getState())) view.setState(next);
  }

  function report(): void {
    reportedAt = Date.now();
    const taps = tapsToSend(memory).slice(0, TAPS_PER_MESSAGE);
    device.link.send(JSON.stringify(reportOf(taps)));
  }

  function remember(next: WatchState): void {
    memory = next;
    // If this fails the taps are still in memory, and are still sent.
    device.save(JSON.stringify(memory)).catch(console.warn);
    show();
  }

  function hear(text: unknown): void {
    const reading = readBriefing(text);
    if (!reading.ok && reading.problem === 'malformed') return;
    phoneIsNewer = !reading.ok;
    remember(reading.ok ? afterBriefing(memory, reading.content, Date.now()) : memory);
  }

  function tick(): void {
    show();
    const waiting = tapsToSend(memory).length > 0 || !memory.briefing;
    if (Math.abs(Date.now() - reportedAt) >= (waiting ? RESEND_MS : ASK_MS)) report();
  }

  function tap(deed: TapDetails): void {
    const account = memory.briefing?.account;
    const { session, prescription } = memory.briefing?.lift ?? {};
    if (!account || !session || isSettling()) return;
    tappedAt = Date.now();
    const made = { ...deed, id: device.newId(), account, session, prescription, at: tappedAt };
    remember({ ...memory, taps: [...memory.taps, made] });
    report();
  }

  function tapSet(kind: 'set' | 'skipSet', { index, exercise, reps, kg }: ShownSet): void {
    tap({ kind, set: { index, exercise, reps, kg } });
  }

  function start(): () => void {
    let stopped = false;
    let stop = (): void => {};
    void device
      .load()
      .catch(() => null)
      .then((saved) => {
        if (stopped) return;
        memory = restoreWatchState(saved);
        const stopListening = device.link.listen(hear);
        const timer = setInterval(tick, TICK_MS);
        stop = () => {
          clearInterval(timer);
          stopListening();
        };
        show();
        report();
      });
    return () => {
      stopped = true;
      stop();
    };
  }

  return {
    view,
    start,
    complete: (set, reps) => tapSet('set', { ...set, reps }),
    skipSet: (set) => tapSet('skipSet', set),
    skipRest: () => tap({ kind: 'skipRest' }),
    finish: () => tap({ kind: 'finish' }),
    answerAlarms(allow) {
      remember({ ...memory, askedForAlarms: true });
      if (allow) device.openAlarmSettings?.();
    },
  };
}
