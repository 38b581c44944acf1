import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, space, usePalette, type HueName } from '@/theme';

import { Icon, type Glyph } from './Icon';
import { Txt } from './Txt';

interface PillProps {
  label: string;
  hue?: HueName;
  glyph?: Glyph;
}

export function Pill({ label, hue = 'grey', glyph }: PillProps): ReactElement {
  return (
    <View style={[styles.pill, { backgroundColor: usePalette()[hue].tint }]}>
      {glyph && <Icon glyph={glyph} size={13} ink={hue} />}
      <Txt as="label" ink={hue} style={styles.words}>
        {label}
      </Txt>
    </View>
  );
}

/** The tinted square that leads a row; it holds an icon, or a letter or two. */
export function Disc({ label, hue = 'coral', glyph }: Partial<PillProps>): ReactElement {
  return (
    <View aria-hidden style={[styles.disc, { backgroundColor: usePalette()[hue].tint }]}>
      {glyph ? (
        <Icon glyph={glyph} ink={hue} />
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
    gap: space.hair,
    paddingHorizontal: space.tight,
    paddingVertical: space.hair,
    borderRadius: corner.tag,
  },
  words: { flexShrink: 1 },
  disc: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.control,
  },
});
