import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';

import { RATING_STYLE } from '@/components/calendar/ratingStyle';
import { useBlockBrowserScroll } from '@/components/calendar/useBlockBrowserScroll';
import { SessionIcon } from '@/components/day/SessionHeading';
import { Column, Txt } from '@/components/ui';
import type { DayRating } from '@/domain/schedule/moves';
import { useUnits } from '@/hooks/useAthlete';
import { dateText } from '@/i18n/phrases/dates';
import { joinWithDots, sessionTitle } from '@/i18n/phrases/day';
import { radius, DARK, PaletteContext, spacing, usePalette } from '@/theme';

import type { DraggedSession, SessionDrag } from './sessionDrag';
import { targetAt, type DropTarget } from './dropZones';

const CARD_WIDTH = 240;
/** The card rides this far above the finger, so that the day under it stays in view. */
const CARD_RISE = 96;

interface HeldProps {
  dragged: DraggedSession;
  finger: SessionDrag['finger'];
}

/** The day under the finger. It renders again only when the finger crosses into another day. */
function useDayUnder({ dragged, finger }: HeldProps): { target?: DropTarget; rating: DayRating } {
  const { session, ratings, targets } = dragged;
  const [over, setOver] = useState(-1);
  useAnimatedReaction(
    () => targetAt(targets, finger.get().x, finger.get().y),
    (now, before) => {
      if (now !== before) scheduleOnRN(setOver, now);
    },
  );
  const target = targets[over]?.date === session.date ? undefined : targets[over];
  return { target, rating: (target && ratings.get(target.date)) ?? 'unavailable' };
}

function Outline(props: HeldProps): ReactElement | null {
  const palette = usePalette();
  const { target, rating } = useDayUnder(props);
  if (!target) return null;
  const { stage } = props.dragged;
  const place = {
    left: target.left - stage.left,
    top: target.top - stage.top,
    width: target.right - target.left,
    height: target.bottom - target.top,
    borderColor: palette[RATING_STYLE[rating].hue].mark,
  };
  return <View style={[styles.outline, place]} />;
}

function Verdict(props: HeldProps): ReactElement {
  const { t } = useTranslation();
  const { target, rating } = useDayUnder(props);
  return (
    <Txt as="label" ink={RATING_STYLE[rating].hue} numberOfLines={1}>
      {target
        ? joinWithDots(dateText(target.date), t(`calendar.rating.${rating}`))
        : t('calendar.move.dropHere')}
    </Txt>
  );
}

function DraggedSessionCard({ dragged, finger }: HeldProps): ReactElement {
  const units = useUnits();
  const { session, stage } = dragged;
  const follow = useAnimatedStyle(() => {
    const { x, y } = finger.get();
    const most = stage.right - stage.left - CARD_WIDTH - spacing.sm;
    const left = Math.max(spacing.sm, Math.min(most, x - stage.left - CARD_WIDTH / 2));
    return { transform: [{ translateX: left }, { translateY: y - stage.top - CARD_RISE }] };
  });

  return (
    <View style={styles.layer}>
      <Outline dragged={dragged} finger={finger} />
      <PaletteContext value={DARK}>
        <Animated.View role="status" style={[styles.card, follow]}>
          <SessionIcon session={session} />
          <Column grow gap="none">
            <Txt as="strong" numberOfLines={1}>
              {sessionTitle(session, units)}
            </Txt>
            <Verdict dragged={dragged} finger={finger} />
          </Column>
        </Animated.View>
      </PaletteContext>
    </View>
  );
}

/** Draws the session that is being dragged, over the whole screen. */
export function DragLayer({ drag }: { drag: SessionDrag }): ReactElement | null {
  const dragged = useStore(drag.state, (state) => state.dragged);
  useBlockBrowserScroll(() => !!drag.state.getState().dragged);
  return dragged && <DraggedSessionCard dragged={dragged} finger={drag.finger} />;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  outline: { position: 'absolute', borderWidth: 2, borderRadius: radius.tag },
  card: {
    position: 'absolute',
    width: CARD_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: DARK.edge,
    backgroundColor: DARK.card,
  },
});
