import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { corner, size, usePalette, type HueName } from '@/theme';

import { Disc } from './Badges';
import { Icon, type Glyph } from './Icon';
import { Column, Row } from './Layout';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

interface Props {
  title: string;
  note?: string;
  glyph?: Glyph;
  /** Shown in the disc in place of an icon. */
  letter?: string;
  hue?: HueName;
  /** Words or a part at the right edge. */
  end?: ReactNode;
  destructive?: boolean;
  onPress?: () => void;
}

export function ListRow(props: Props): ReactElement {
  const { title, note, glyph, letter, hue, end, destructive, onPress } = props;
  const row = (
    <Row gap="snug" style={styles.row}>
      {glyph || letter ? (
        <Disc glyph={glyph} label={letter} hue={destructive ? 'red' : hue} />
      ) : null}
      <Row grow wrap gap="hair">
        <Column gap="none" style={styles.words}>
          <Txt as="strong" ink={destructive ? 'red' : 'ink'}>
            {title}
          </Txt>
          {note ? <Txt as="note">{note}</Txt> : null}
        </Column>
        {typeof end === 'string' ? <Txt ink="muted">{end}</Txt> : end}
      </Row>
      {onPress && <Icon glyph="chevron-forward" size={16} ink="muted" />}
    </Row>
  );
  return onPress ? <Tappable onPress={onPress}>{row}</Tappable> : row;
}

interface ToggleProps extends Pick<Props, 'title' | 'note' | 'glyph' | 'hue'> {
  on: boolean;
  onChange: (on: boolean) => void;
}

/** The whole row is the switch, so that the target is large and has its label. */
export function ToggleRow({ on, onChange, ...row }: ToggleProps): ReactElement {
  const palette = usePalette();
  const track = (
    <View style={[styles.track, { backgroundColor: on ? palette.action : palette.edge }]}>
      <View style={[styles.thumb, { backgroundColor: palette.onAction }, on && styles.thumbOn]} />
    </View>
  );
  return (
    <Tappable role="switch" aria-label={row.title} aria-checked={on} onPress={() => onChange(!on)}>
      <ListRow {...row} end={track} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.touch },
  // With large text, what sits at the end drops below rather than squeezing the words.
  words: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
  track: { width: 46, padding: 3, borderRadius: corner.pill },
  thumb: { width: 22, height: 22, borderRadius: corner.pill },
  thumbOn: { alignSelf: 'flex-end' },
});
