import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, size, spacing, usePalette, type HueName } from '@/theme';

import { IconBadge } from './Badges';
import { Icon, type IconId } from './Icon';
import { Row } from './Layout';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

interface Props {
  title: string;
  note?: string;
  icon?: IconId;
  /** Shown in the disc in place of an icon. */
  letter?: string;
  hue?: HueName;
  /** Words or a part at the right edge. */
  end?: ReactNode;
  destructive?: boolean;
  onPress?: () => void;
}

export function ListRow(props: Props): ReactElement {
  const { title, note, icon, letter, hue, end, destructive, onPress } = props;
  const words = (
    <View style={end ? styles.wordsBeforeEnd : styles.words}>
      <Txt as="strong" ink={destructive ? 'red' : 'ink'}>
        {title}
      </Txt>
      {note ? <Txt as="note">{note}</Txt> : null}
    </View>
  );
  const parts = (
    <>
      {icon || letter ? (
        <IconBadge icon={icon} label={letter} hue={destructive ? 'red' : hue} />
      ) : null}
      {end ? (
        <Row grow wrap gap="xs">
          {words}
          {typeof end === 'string' ? <Txt ink="muted">{end}</Txt> : end}
        </Row>
      ) : (
        words
      )}
      {onPress && <Icon icon="chevron-forward" size={16} ink="muted" />}
    </>
  );
  if (!onPress) return <View style={styles.row}>{parts}</View>;
  return (
    <Tappable onPress={onPress} style={styles.row}>
      {parts}
    </Tappable>
  );
}

interface ToggleProps extends Pick<Props, 'title' | 'note' | 'icon' | 'hue'> {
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
  row: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1 },
  // With large text, what sits at the end drops below rather than squeezing the words.
  wordsBeforeEnd: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
  track: { width: 46, padding: 3, borderRadius: radius.pill },
  thumb: { width: 22, height: 22, borderRadius: radius.pill },
  thumbOn: { alignSelf: 'flex-end' },
});
