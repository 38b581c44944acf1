import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { DayRating } from '@/domain/schedule/moves';
import { radius, usePalette } from '@/theme';

import { Icon } from '../ui';
import { RATING_STYLE } from './ratingStyle';

const DAY_PERCENT = 100 / 7;

/** Lies behind one day of a week's row and tints it, or in front of a closed day and fades it. */
export function RatingHighlight({
  rating,
  weekday,
}: {
  rating: DayRating;
  weekday: number;
}): ReactElement {
  const palette = usePalette();
  const left = `${weekday * DAY_PERCENT}%` as const;
  if (rating === 'unavailable') {
    return <View style={[styles.day, styles.veil, { left, backgroundColor: palette.card }]} />;
  }
  const { hue, icon } = RATING_STYLE[rating];
  return (
    <View style={[styles.day, { left, backgroundColor: palette[hue].tint }]}>
      <Icon icon={icon} size={12} ink={hue} />
    </View>
  );
}

const styles = StyleSheet.create({
  day: {
    position: 'absolute',
    zIndex: -1,
    top: 0,
    bottom: 0,
    width: `${DAY_PERCENT}%`,
    paddingTop: 7,
    paddingLeft: 1,
    borderRadius: radius.tag,
    pointerEvents: 'none',
  },
  veil: { zIndex: 1, opacity: 0.6 },
});
