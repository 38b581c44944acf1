import { useEffect, useState } from 'react';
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
  /** Where the finger came down. */
  startX: SharedValue<number>;
}

interface PagingOptions {
  page: number;
  /** Gives the page that has been turned to, which may be the same one. */
  onPage: (page: number) => void;
  /** The finger has lifted from a swipe. */
  onRelease: () => void;
  /** The finger holds a session, so its moves are no swipe. */
  isCarrying: SharedValue<boolean>;
}

function swipeGesture(
  motion: PagerMotion,
  options: PagingOptions,
  onTouch: () => void,
): PanGesture {
  const { position, width, goal, isSwiping, startX } = motion;
  const { page, onPage, onRelease, isCarrying } = options;
  return Gesture.Pan()
    .activeOffsetX([-SWIPE_SLOP, SWIPE_SLOP])
    .failOffsetY([-SWIPE_SLOP, SWIPE_SLOP])
    .onBegin(({ absoluteX }) => {
      'worklet';
      startX.set(absoluteX);
      scheduleOnRN(onTouch);
    })
    .onStart(() => {
      'worklet';
      if (isCarrying.get()) return;
      isSwiping.set(true);
      // This swipe cuts the last one's slide short.
      if (goal.get() !== page) scheduleOnRN(onPage, goal.get());
    })
    .onUpdate(({ translationX }) => {
      'worklet';
      if (!isSwiping.get()) return;
      position.set(goal.get() - Math.max(-1, Math.min(1, translationX / width.get())));
    })
    .onEnd(({ absoluteX, velocityX }, completed) => {
      'worklet';
      if (!isSwiping.get()) return;
      // `translationX` leaves out the move that began the swipe: after a slow frame, most of it.
      const travel = absoluteX - startX.get();
      // Speed can only add to it: estimated from few moves, it may point backwards.
      const speed = Math.max(0, Math.sign(travel) * velocityX) || 0;
      const carried = Math.abs(travel) + speed * MOMENTUM_SECONDS;
      const turns = completed && carried > SWIPE_THRESHOLD * width.get();
      const next = goal.get() - (turns ? Math.sign(travel) : 0);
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

export interface Paging extends PagerPosition, Pick<PagerMotion, 'isSwiping'> {
  page: number;
  /** It has been touched or turned. */
  isInUse: boolean;
  swipe: PanGesture;
  /** Counts from the page that is sliding in, if one is. */
  turn: (pages: number) => void;
}

/** The motion of a `Pager`. React renders nothing while a swipe or its slide goes on. */
export function usePaging(options: PagingOptions): Paging {
  const { page, onPage } = options;
  const position = useSharedValue(page);
  const goal = useSharedValue(page);
  const width = useSharedValue<number>(size.column);
  const isSwiping = useSharedValue(false);
  const startX = useSharedValue(0);
  const [isInUse, setIsInUse] = useState(false);
  useBlockBrowserScroll(() => isSwiping.get());

  // Only a page chosen elsewhere is slid to. By the time that React has drawn one of the pager's
  // own, the next swipe may have left it.
  const [ownPage, setOwnPage] = useState<number | null>(page);
  if (ownPage !== null && ownPage !== page) setOwnPage(null);
  useEffect(() => {
    if (page !== ownPage) slideTo(page, { goal, position });
  }, [page, ownPage, goal, position]);

  function report(next: number): void {
    setOwnPage(next);
    onPage(next);
  }

  function turn(pages: number): void {
    const next = goal.get() + pages;
    slideTo(next, { goal, position });
    setIsInUse(true);
    report(next);
  }

  const motion = { position, width, goal, isSwiping, startX };
  const swipe = swipeGesture(motion, { ...options, onPage: report }, () => setIsInUse(true));
  return { page, position, width, isSwiping, isInUse, swipe, turn };
}
