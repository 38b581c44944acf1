import type { CivilDate } from '@rlt/records';
import type { RefCallback } from 'react';
import type { View } from 'react-native';
import { Gesture, PointerType, type PanGesture } from 'react-native-gesture-handler';
import { makeMutable, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { createStore, type StoreApi } from 'zustand';

import type { Ratings } from '@/components/calendar/ratingStyle';
import type { DaySession } from '@/domain/day/types';
import { rateDay } from '@/domain/schedule/moves';
import { dayContext } from '@/store/day';

import {
  boxOf,
  targetAt,
  targetsOf,
  zonesOn,
  type Box,
  type DropTarget,
  type DropZone,
} from './dropZones';

/** A session that is under the finger. */
export interface DraggedSession {
  session: DaySession;
  ratings: Ratings;
  targets: DropTarget[];
  /** The screen's own box in the window. */
  stage: Box;
}

interface Point {
  x: number;
  y: number;
}

/** Says which session a hold picks up, given the day under it and how far down that day it is. */
export type PickSession = (
  spot: Point & { date?: CivilDate; depth: number },
) => DaySession | undefined;

export interface SessionDrag {
  /** Changes when a session is picked up and when it is dropped, and never between. */
  state: StoreApi<{ dragged: DraggedSession | null }>;
  finger: SharedValue<Point>;
  /** Whether `state` holds a session, for gestures to read. */
  isCarrying: SharedValue<boolean>;
  viewRef: (name: 'stage' | 'scroller') => RefCallback<View>;
  zoneRef: (zone: DropZone) => RefCallback<View>;
  rowRef: (session: DaySession) => RefCallback<View>;
  /** Picks among the views that were given to `rowRef`. */
  pickRow: PickSession;
  /** Starts after a long press, or with `atOnce` as soon as the pointer moves. */
  gesture: (pick: PickSession, atOnce?: boolean) => PanGesture;
  /** A browser follows a drag with a click, which must not count as a tap. */
  unlessDragged: (tap: () => void) => void;
  ignoreNextClick: () => void;
}

const HOLD_MS = 350;
const CLICK_FOLLOWS_MS = 100;

/** A ref that keeps its view in `views` for as long as it is mounted. */
function listedIn<Value>(views: Map<View, Value>, value: Value): RefCallback<View> {
  return (view) => {
    if (!view) return undefined;
    views.set(view, value);
    return () => void views.delete(view);
  };
}

export function createSessionDrag(onDrop: (sessionId: string, to: CivilDate) => void): SessionDrag {
  const state = createStore<{ dragged: DraggedSession | null }>(() => ({ dragged: null }));
  const finger = makeMutable({ x: 0, y: 0 });
  const pressedAt = makeMutable({ x: 0, y: 0 });
  const isCarrying = makeMutable(false);
  const zones = new Map<View, DropZone>();
  const rows = new Map<View, DaySession>();
  const views: Record<'stage' | 'scroller', View | null> = { stage: null, scroller: null };
  let ignoresTaps = false;
  let pickUpFrame = 0;

  function ignoreNextClick(): void {
    ignoresTaps = true;
    setTimeout(() => (ignoresTaps = false), CLICK_FOLLOWS_MS);
  }

  function pickUp(pick: PickSession, { x, y }: Point): void {
    if (!views.stage) return;
    const stage = boxOf(views.stage);
    const shown = zonesOn(stage, zones);
    const targets = targetsOf(shown, views.scroller && boxOf(views.scroller));
    const under = targets[targetAt(targets, x, y)];
    const session = pick({ x, y, date: under?.date, depth: y - (under?.origin ?? y) });
    if (!session) return;
    isCarrying.set(true);
    const { records, today } = dayContext();
    const dates = shown.flatMap((zone) => zone.dates);
    const ratings = new Map(dates.map((to) => [to, rateDay(records, today, session.id, to)]));
    state.setState({ dragged: { session, ratings, targets, stage } });
  }

  function letGo(x: number, y: number, completed: boolean): void {
    cancelAnimationFrame(pickUpFrame);
    isCarrying.set(false);
    const { dragged } = state.getState();
    state.setState({ dragged: null });
    if (!dragged) return;
    ignoreNextClick();
    const target = dragged.targets[targetAt(dragged.targets, x, y)];
    if (target && completed) onDrop(dragged.session.id, target.date);
  }

  function gesture(pick: PickSession, atOnce = false): PanGesture {
    // After a slow frame a hold's timer fires before the moves that queued up. They come with the
    // next frame, and may show that this is a swipe.
    const start = (point: Point): void => {
      pickUpFrame = requestAnimationFrame(() => pickUp(pick, point));
    };
    const pan = atOnce ? Gesture.Pan() : Gesture.Pan().activateAfterLongPress(HOLD_MS);
    return pan
      .onBegin(({ absoluteX: x, absoluteY: y }) => {
        'worklet';
        pressedAt.set({ x, y });
      })
      .onStart(({ absoluteX: x, absoluteY: y, pointerType }) => {
        'worklet';
        // A held Enter presses the control; it would drop wherever the focus then went.
        if (pointerType === PointerType.KEY) return;
        finger.set({ x, y });
        scheduleOnRN(start, pressedAt.get());
      })
      .onUpdate(({ absoluteX: x, absoluteY: y }) => {
        'worklet';
        finger.set({ x, y });
      })
      .onEnd(({ absoluteX: x, absoluteY: y }, completed) => {
        'worklet';
        scheduleOnRN(letGo, x, y, completed);
      });
  }

  return {
    state,
    finger,
    isCarrying,
    gesture,
    ignoreNextClick,
    viewRef: (name) => (view) => void (views[name] = view),
    zoneRef: (zone) => listedIn(zones, zone),
    rowRef: (session) => listedIn(rows, session),
    pickRow: ({ x, y }) => [...rows.values()][targetAt([...rows.keys()].map(boxOf), x, y)],
    unlessDragged: (tap) => {
      if (!ignoresTaps) tap();
    },
  };
}
