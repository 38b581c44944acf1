import { useEffect } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { size } from '@/theme';

import { useBlockBrowserScroll } from './useBlockBrowserScroll';

const SLIDE = { duration: 220, easing: Easing.out(Easing.cubic) };
const SWIPE_SLOP = 12;
/** A swipe turns the page when it would carry this share of the width. */
const SWIPE_THRESHOLD = 0.25;
const MOMENTUM_SECONDS = 0.15;

export interface PagerPosition {
  /** The page in view; a fraction while it slides. */
  position: SharedValue<number>;
  width: SharedValue<number>;
}

interface PagerMotion extends PagerPosition {
  /** The page that is in view or sliding into it, which React learns of afterwards. */
  goal: SharedValue<number>;
  isSwiping: SharedValue<boolean>;
}

interface PagingOptions {
  page: number;
  /** Gives the page that has been turned to, which may be the same one. */
  onPage: (page: number) => void;
  /** The finger has lifted from a swipe. */
  onRelease: () => void;
}

function swipeGesture(motion: PagerMotion, { page, onPage, onRelease }: PagingOptions): PanGesture {
  const { position, width, goal, isSwiping } = motion;
  return Gesture.Pan()
    .activeOffsetX([-SWIPE_SLOP, SWIPE_SLOP])
    .failOffsetY([-SWIPE_SLOP, SWIPE_SLOP])
    .onStart(() => {
      'worklet';
      isSwiping.set(true);
      // This swipe cuts the last one's slide short.
      if (goal.get() !== page) scheduleOnRN(onPage, goal.get());
    })
    .onUpdate(({ translationX }) => {
      'worklet';
      position.set(goal.get() - Math.max(-1, Math.min(1, translationX / width.get())));
    })
    .onEnd(({ translationX, velocityX }, completed) => {
      'worklet';
      const carried = (translationX + velocityX * MOMENTUM_SECONDS) / width.get();
      const turns = completed && Math.abs(carried) > SWIPE_THRESHOLD;
      const next = goal.get() - (turns ? Math.sign(carried) : 0);
      isSwiping.set(false);
      goal.set(next);
      position.set(
        withTiming(next, SLIDE, (arrived) => {
          'worklet';
          if (arrived) scheduleOnRN(onPage, next);
        }),
      );
      scheduleOnRN(onRelease);
    });
}

function slideTo(page: number, { goal, position }: Pick<PagerMotion, 'goal' | 'position'>): void {
  goal.set(page);
  position.set(Math.abs(position.get() - page) > 1 ? page : withTiming(page, SLIDE));
}

export interface Paging extends PagerPosition {
  page: number;
  swipe: PanGesture;
  /** Counts from the page that is sliding in, if one is. */
  turn: (pages: number) => void;
}

/** The motion of a `Pager`. React renders nothing while a swipe or its slide goes on. */
export function usePaging(turning: PagingOptions): Paging {
  const { page, onPage } = turning;
  const position = useSharedValue(page);
  const goal = useSharedValue(page);
  const width = useSharedValue<number>(size.column);
  const isSwiping = useSharedValue(false);
  useBlockBrowserScroll(() => isSwiping.get());

  useEffect(() => {
    if (goal.get() !== page) slideTo(page, { goal, position });
  }, [page, goal, position]);

  function turn(pages: number): void {
    const next = goal.get() + pages;
    slideTo(next, { goal, position });
    onPage(next);
  }

  const swipe = swipeGesture({ position, width, goal, isSwiping }, turning);
  return { page, position, width, swipe, turn };
}
