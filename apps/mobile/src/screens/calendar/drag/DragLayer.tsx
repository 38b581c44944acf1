import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedReaction, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useStore } from 'zustand';

import { OWN_LAYER } from '@/components/calendar/ownLayer';
import { RATING_LOOK } from '@/components/calendar/ratingLook';
import { SessionDisc } from '@/components/day/SessionMarks';
import { Column, Txt } from '@/components/ui';
import { useUnits } from '@/hooks/useAthlete';
import { dateText } from '@/i18n/phrases/dates';
import { dotted, sessionTitle } from '@/i18n/phrases/day';
import { corner, DARK, PaletteContext, space, usePalette } from '@/theme';

import type { Held, SessionDrag } from './sessionDrag';
import { targetAt } from './zones';

const CARD_WIDTH = 240;
/** The card rides this far above the finger, so that the day under it stays in view. */
const CARD_RISE = 96;

function HeldSession({
  held,
  finger,
}: {
  held: Held;
  finger: SessionDrag['finger'];
}): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const units = useUnits();
  const { session, ratings, targets, stage } = held;

  // React hears of the finger only when it crosses into another day.
  const [over, setOver] = useState(-1);
  useAnimatedReaction(
    () => targetAt(targets, finger.get().x, finger.get().y),
    (now, before) => {
      if (now !== before) scheduleOnRN(setOver, now);
    },
  );
  const follow = useAnimatedStyle(() => {
    const { x, y } = finger.get();
    const most = stage.right - stage.left - CARD_WIDTH - space.tight;
    const left = Math.max(space.tight, Math.min(most, x - stage.left - CARD_WIDTH / 2));
    return { transform: [{ translateX: left }, { translateY: y - stage.top - CARD_RISE }] };
  });

  const target = targets[over]?.date === session.date ? undefined : targets[over];
  const rating = (target && ratings.get(target.date)) ?? 'closed';
  const { hue } = RATING_LOOK[rating];
  return (
    <View style={styles.layer}>
      {target && (
        <View
          style={[
            styles.outline,
            OWN_LAYER,
            {
              left: target.left - stage.left,
              top: target.top - stage.top,
              width: target.right - target.left,
              height: target.bottom - target.top,
              borderColor: palette[hue].mark,
            },
          ]}
        />
      )}
      <PaletteContext value={DARK}>
        <Animated.View role="status" style={[styles.card, OWN_LAYER, follow]}>
          <SessionDisc session={session} />
          <Column grow gap="none">
            <Txt as="strong" numberOfLines={1}>
              {sessionTitle(session, units)}
            </Txt>
            <Txt as="label" ink={hue} numberOfLines={1}>
              {target
                ? dotted(dateText(target.date), t(`calendar.rating.${rating}`))
                : t('calendar.move.dropHere')}
            </Txt>
          </Column>
        </Animated.View>
      </PaletteContext>
    </View>
  );
}

/** Draws the session that is being dragged, over the whole screen. */
export function DragLayer({ drag }: { drag: SessionDrag }): ReactElement | null {
  const held = useStore(drag.state, (state) => state.held);

  // A browser would take a finger that moves up or down for a scroll, and end the drag.
  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const holdStill = (event: Event): void => {
      if (drag.state.getState().held) event.preventDefault();
    };
    document.addEventListener('touchmove', holdStill, { passive: false });
    return () => document.removeEventListener('touchmove', holdStill);
  }, [drag]);

  return held && <HeldSession held={held} finger={drag.finger} />;
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  outline: { position: 'absolute', borderWidth: 2, borderRadius: corner.tag },
  card: {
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
