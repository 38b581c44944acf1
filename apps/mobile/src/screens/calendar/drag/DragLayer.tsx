import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';

import { RATING_LOOK } from '@/components/calendar/ratingLook';
import { useTouchHold } from '@/components/calendar/useTouchHold';
import { SessionDisc } from '@/components/day/SessionMarks';
import { Column, Txt } from '@/components/ui';
import type { DayRating } from '@/domain/schedule/moves';
import { useUnits } from '@/hooks/useAthlete';
import { dateText } from '@/i18n/phrases/dates';
import { dotted, sessionTitle } from '@/i18n/phrases/day';
import { corner, DARK, OWN_LAYER, PaletteContext, space, usePalette } from '@/theme';

import type { Held, SessionDrag } from './sessionDrag';
import { targetAt, type Target } from './zones';

const CARD_WIDTH = 240;
/** The card rides this far above the finger, so that the day under it stays in view. */
const CARD_RISE = 96;

interface HeldProps {
  held: Held;
  finger: SessionDrag['finger'];
}

/** The day under the finger. React hears of the finger only when it crosses into another. */
function useDayUnder({ held, finger }: HeldProps): { target?: Target; rating: DayRating } {
  const { session, ratings, targets } = held;
  const [over, setOver] = useState(-1);
  useAnimatedReaction(
    () => targetAt(targets, finger.get().x, finger.get().y),
    (now, before) => {
      if (now !== before) scheduleOnRN(setOver, now);
    },
  );
  const target = targets[over]?.date === session.date ? undefined : targets[over];
  return { target, rating: (target && ratings.get(target.date)) ?? 'closed' };
}

function Outline(props: HeldProps): ReactElement | null {
  const palette = usePalette();
  const { target, rating } = useDayUnder(props);
  if (!target) return null;
  const { stage } = props.held;
  const place = {
    left: target.left - stage.left,
    top: target.top - stage.top,
    width: target.right - target.left,
    height: target.bottom - target.top,
    borderColor: palette[RATING_LOOK[rating].hue].mark,
  };
  return <View style={[styles.outline, place]} />;
}

function Verdict(props: HeldProps): ReactElement {
  const { t } = useTranslation();
  const { target, rating } = useDayUnder(props);
  return (
    <Txt as="label" ink={RATING_LOOK[rating].hue} numberOfLines={1}>
      {target
        ? dotted(dateText(target.date), t(`calendar.rating.${rating}`))
        : t('calendar.move.dropHere')}
    </Txt>
  );
}

function HeldSession({ held, finger }: HeldProps): ReactElement {
  const units = useUnits();
  const { session, stage } = held;
  const follow = useAnimatedStyle(() => {
    const { x, y } = finger.get();
    const most = stage.right - stage.left - CARD_WIDTH - space.tight;
    const left = Math.max(space.tight, Math.min(most, x - stage.left - CARD_WIDTH / 2));
    return { transform: [{ translateX: left }, { translateY: y - stage.top - CARD_RISE }] };
  });

  return (
    <View style={styles.layer}>
      <Outline held={held} finger={finger} />
      <PaletteContext value={DARK}>
        <Animated.View role="status" style={[styles.card, follow]}>
          <SessionDisc session={session} />
          <Column grow gap="none">
            <Txt as="strong" numberOfLines={1}>
              {sessionTitle(session, units)}
            </Txt>
            <Verdict held={held} finger={finger} />
          </Column>
        </Animated.View>
      </PaletteContext>
    </View>
  );
}

/** Draws the session that is being dragged, over the whole screen. */
export function DragLayer({ drag }: { drag: SessionDrag }): ReactElement | null {
  const held = useStore(drag.state, (state) => state.held);
  useTouchHold(() => !!drag.state.getState().held);
  return held && <HeldSession held={held} finger={drag.finger} />;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  outline: { ...OWN_LAYER, position: 'absolute', borderWidth: 2, borderRadius: corner.tag },
  card: {
    ...OWN_LAYER,
    position: 'absolute',
    width: CARD_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tight,
    padding: space.tight,
    borderRadius: corner.card,
    borderWidth: 1,
    borderColor: DARK.edge,
    backgroundColor: DARK.card,
  },
});
