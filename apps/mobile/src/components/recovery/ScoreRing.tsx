import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { BASELINE_MINIMUM } from '@/domain/recovery/baseline';
import type { Recovery } from '@/domain/recovery/types';
import { usePalette } from '@/theme';

import { Icon, Txt } from '../ui';
import { BAND_STYLE } from './recoveryStyle';

const SIZE = 88;
const STROKE = 9;
const RADIUS = (SIZE - STROKE) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE, fill: 'none' };

function shareOf(recovery: Recovery): number {
  // A score of 0 still shows a dot of its colour.
  if (recovery.state === 'scored') return Math.max(0.002, recovery.score / 100);
  return recovery.state === 'building' ? recovery.days / BASELINE_MINIMUM : 0;
}

/** Fills with the score in its band's colour, or in grey with the days of the baseline. */
export function ScoreRing({ recovery }: { recovery: Recovery }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const scored = recovery.state === 'scored' ? recovery : null;
  const share = shareOf(recovery);
  const spoken = scored
    ? ({
        accessible: true,
        role: 'img',
        'aria-label': t('recovery.ring', { score: scored.score }),
      } as const)
    : { 'aria-hidden': true };
  return (
    <View style={styles.ring} {...spoken}>
      <View style={styles.arc}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE} stroke={palette.line} />
          {share > 0 && (
            <Circle
              {...CIRCLE}
              stroke={palette[scored ? BAND_STYLE[scored.band].hue : 'grey'].mark}
              strokeLinecap="round"
              strokeDasharray={[share * CIRCUMFERENCE, CIRCUMFERENCE]}
            />
          )}
        </Svg>
      </View>
      {scored ? (
        <Txt as="banner" maxFontSizeMultiplier={1.15}>
          {scored.score}
        </Txt>
      ) : (
        <Icon
          icon={recovery.state === 'denied' ? 'lock-closed-outline' : 'hourglass-outline'}
          size={28}
          ink="muted"
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', top: 0, left: 0, transform: [{ rotate: '-90deg' }] },
});
