import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, size, usePalette, type HueName } from '@/theme';

import { IconBadge } from './Badges';
import { Icon, type IconId } from './Icon';
import { Column, Row } from './Layout';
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
  const row = (
    <Row gap="md" style={styles.row}>
      {icon || letter ? (
        <IconBadge icon={icon} label={letter} hue={destructive ? 'red' : hue} />
      ) : null}
      <Row grow wrap gap="xs">
        <Column gap="none" style={styles.words}>
          <Txt as="strong" ink={destructive ? 'red' : 'ink'}>
            {title}
          </Txt>
          {note ? <Txt as="note">{note}</Txt> : null}
        </Column>
        {typeof end === 'string' ? <Txt ink="muted">{end}</Txt> : end}
      </Row>
      {onPress && <Icon icon="chevron-forward" size={16} ink="muted" />}
    </Row>
  );
  return onPress ? <Tappable onPress={onPress}>{row}</Tappable> : row;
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
  row: { minHeight: size.touch },
  // With large text, what sits at the end drops below rather than squeezing the words.
  words: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
  track: { width: 46, padding: 3, borderRadius: radius.pill },
  thumb: { width: 22, height: 22, borderRadius: radius.pill },
  thumbOn: { alignSelf: 'flex-end' },
});
