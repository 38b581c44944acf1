import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { radius, DARK, PaletteContext, size, spacing, usePalette } from '@/theme';

import { Icon, type IconId } from './Icon';
import { Column } from './Layout';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

export interface HeroAction {
  label: string;
  icon?: IconId;
  onPress: () => void;
}

interface Props {
  /** Names the hero for assistive tools. */
  label: string;
  children: ReactNode;
  /** The main button, along the bottom edge. */
  action?: HeroAction;
}

const LANE_RADII = [58, 82, 106, 130];

/** Track lanes that bend around a barbell plate. */
function LanesAndPlate(): ReactElement {
  return (
    <View aria-hidden style={styles.art}>
      <Svg width={220} height={220} fill="none" stroke={DARK.ink} strokeOpacity={0.045}>
        {LANE_RADII.map((r) => (
          <Path key={r} d={`M${190 - r} 0V40A${r} ${r} 0 0 0 190 ${40 + r}H220`} strokeWidth={2} />
        ))}
        <Circle cx={190} cy={40} r={24} strokeWidth={22} />
      </Svg>
    </View>
  );
}

/** The one navy card of a screen. What it holds is drawn in the dark palette. */
export function Hero({ label, children, action }: Props): ReactElement {
  const backgroundColor = usePalette().hero;
  return (
    <View role="group" aria-label={label} style={[styles.hero, { backgroundColor }]}>
      <PaletteContext value={DARK}>
        <LanesAndPlate />
        <Column style={styles.content}>{children}</Column>
        {action && (
          <Tappable aria-label={action.label} onPress={action.onPress} style={styles.bar}>
            <Txt as="lead" ink="onAction">
              {action.label}
            </Txt>
            {action.icon && <Icon icon={action.icon} ink="onAction" size={18} />}
          </Tappable>
        )}
      </PaletteContext>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { borderRadius: radius.hero, overflow: 'hidden' },
  art: { position: 'absolute', zIndex: -1, top: 0, right: 0 },
  content: { padding: spacing.xl },
  bar: {
    minHeight: size.workoutButton,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    backgroundColor: DARK.action,
  },
});
