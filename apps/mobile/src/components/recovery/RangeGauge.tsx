import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, themedStyles, usePalette, type HueName } from '@/theme';

/** The track shows this many deviations each way; the normal range is the middle one of them. */
const REACH = 3;
const MARKER = 14;

interface Props {
  /** Deviations above the middle, in the direction in which the reading rises. */
  offset: number;
  hue: HueName;
}

/** Where a reading sits against its normal range. The words beside it say the same. */
export function RangeGauge({ offset, hue }: Props): ReactElement {
  const styles = useStyles();
  const backgroundColor = usePalette()[hue].mark;
  const share = 0.5 + Math.max(-REACH, Math.min(REACH, offset)) / (2 * REACH);
  return (
    <View aria-hidden style={styles.gauge}>
      <View style={styles.track}>
        <View style={styles.normal} />
      </View>
      <View style={styles.travel}>
        <View style={[styles.marker, { left: `${share * 100}%`, backgroundColor }]} />
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  gauge: { height: MARKER, justifyContent: 'center' },
  track: {
    height: 6,
    alignItems: 'center',
    paddingHorizontal: MARKER / 2,
    borderRadius: radius.pill,
    backgroundColor: palette.line,
  },
  normal: {
    height: 6,
    width: `${100 / REACH}%`,
    borderRadius: radius.pill,
    backgroundColor: palette.grey.mark,
  },
  travel: { position: 'absolute', top: 0, left: 0, right: MARKER },
  marker: {
    width: MARKER,
    height: MARKER,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: palette.card,
  },
}));
