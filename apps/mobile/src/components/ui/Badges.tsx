import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, stylesFor, themedStyles, type HueName } from '@/theme';

import { Icon, type IconId } from './Icon';
import { Txt } from './Txt';

export const useTints = themedStyles(({ coral, blue, green, amber, red, grey }) =>
  stylesFor({ coral, blue, green, amber, red, grey }, ({ tint }) => ({ backgroundColor: tint })),
);

interface PillProps {
  label: string;
  hue?: HueName;
  icon?: IconId;
}

export function Pill({ label, hue = 'grey', icon }: PillProps): ReactElement {
  return (
    <View style={[styles.pill, useTints()[hue]]}>
      {icon && <Icon icon={icon} size={13} ink={hue} />}
      <Txt as="label" ink={hue} style={styles.words}>
        {label}
      </Txt>
    </View>
  );
}

/** The tinted square that leads a row; it holds an icon, or a letter or two. */
export function IconBadge({ label, hue = 'coral', icon }: Partial<PillProps>): ReactElement {
  return (
    <View aria-hidden style={[styles.disc, useTints()[hue]]}>
      {icon ? (
        <Icon icon={icon} ink={hue} />
      ) : (
        <Txt as="strong" ink={hue} maxFontSizeMultiplier={1.3}>
          {label}
        </Txt>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radius.tag,
  },
  words: { flexShrink: 1 },
  disc: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
