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

/** Says which session a hold picks up, given the day under it and how far down that day it is. */
export type PickSession = (date: CivilDate | undefined, depth: number) => DaySession | undefined;

export interface SessionDrag {
  /** Changes when a session is picked up and when it is dropped, and never between. */
  state: StoreApi<{ dragged: DraggedSession | null }>;
  finger: SharedValue<{ x: number; y: number }>;
  viewRef: (name: 'stage' | 'scroller') => RefCallback<View>;
  zoneRef: (zone: DropZone) => RefCallback<View>;
  /** Starts after a long press, or with `atOnce` as soon as the pointer moves. */
  gesture: (pick: PickSession, atOnce?: boolean) => PanGesture;
  /** A browser follows a drag with a click, which must not count as a tap. */
  unlessDragged: (tap: () => void) => void;
  ignoreNextClick: () => void;
}

const HOLD_MS = 250;
const CLICK_FOLLOWS_MS = 100;

export function createSessionDrag(onDrop: (sessionId: string, to: CivilDate) => void): SessionDrag {
  const state = createStore<{ dragged: DraggedSession | null }>(() => ({ dragged: null }));
  const finger = makeMutable({ x: 0, y: 0 });
  const zones = new Map<View, DropZone>();
  const views: Record<'stage' | 'scroller', View | null> = { stage: null, scroller: null };
  let ignoresTaps = false;

  function ignoreNextClick(): void {
    ignoresTaps = true;
    setTimeout(() => (ignoresTaps = false), CLICK_FOLLOWS_MS);
  }

  function pickUp(pick: PickSession, x: number, y: number): void {
    if (!views.stage) return;
    const stage = boxOf(views.stage);
    const shown = zonesOn(stage, zones);
    const targets = targetsOf(shown, views.scroller && boxOf(views.scroller));
    const under = targets[targetAt(targets, x, y)];
    const session = pick(under?.date, y - (under?.origin ?? y));
    if (!session) return;
    const { records, today } = dayContext();
    const dates = shown.flatMap((zone) => zone.dates);
    const ratings = new Map(dates.map((to) => [to, rateDay(records, today, session.id, to)]));
    state.setState({ dragged: { session, ratings, targets, stage } });
  }

  function letGo(x: number, y: number, completed: boolean): void {
    const { dragged } = state.getState();
    state.setState({ dragged: null });
    if (!dragged) return;
    ignoreNextClick();
    const target = dragged.targets[targetAt(dragged.targets, x, y)];
    if (target && completed) onDrop(dragged.session.id, target.date);
  }

  function gesture(pick: PickSession, atOnce = false): PanGesture {
    const start = (x: number, y: number): void => pickUp(pick, x, y);
    const pan = atOnce ? Gesture.Pan() : Gesture.Pan().activateAfterLongPress(HOLD_MS);
    return pan
      .onStart(({ absoluteX: x, absoluteY: y, pointerType }) => {
        'worklet';
        // A held Enter presses the control; it would drop wherever the focus then went.
        if (pointerType === PointerType.KEY) return;
        finger.set({ x, y });
        scheduleOnRN(start, x, y);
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
    gesture,
    ignoreNextClick,
    viewRef: (name) => (view) => void (views[name] = view),
    zoneRef: (zone) => (view) => {
      if (!view) return undefined;
      zones.set(view, zone);
      return () => void zones.delete(view);
    },
    unlessDragged: (tap) => {
      if (!ignoresTaps) tap();
    },
  };
}
