import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { radius, size, spacing, themedStyles } from '@/theme';

import { Icon, type IconId } from './Icon';
import { Column, Row } from './Layout';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentsProps<Value> {
  /** Names the group for assistive tools; wrap it in `Labelled` to show the name too. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function SegmentedButtons<Value>(props: SegmentsProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={props.label} style={styles.segments}>
      {props.options.map(({ value, label }) => {
        const chosen = value === props.value;
        return (
          <Tappable
            key={label}
            role="radio"
            aria-checked={chosen}
            onPress={() => props.onChange(value)}
            style={[styles.segment, chosen && styles.segmentChosen]}
          >
            <Txt as="strong" ink={chosen ? 'ink' : 'grey'} center>
              {label}
            </Txt>
          </Tappable>
        );
      })}
    </View>
  );
}

interface ChoiceProps {
  label: string;
  chosen: boolean;
  onPress: () => void;
}

interface ChipProps extends ChoiceProps {
  role?: 'radio' | 'checkbox';
  icon?: IconId;
  spokenLabel?: string;
}

export function Chip(props: ChipProps): ReactElement {
  const { label, chosen, onPress, role = 'checkbox', icon, spokenLabel } = props;
  const styles = useStyles();
  const ink = chosen ? 'coral' : 'body';
  return (
    <Tappable
      role={role}
      aria-label={spokenLabel ?? label}
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.option, styles.chip, chosen && styles.chosen]}
    >
      {icon && <Icon icon={icon} size={16} ink={ink} />}
      <Txt as="strong" ink={ink}>
        {label}
      </Txt>
    </Tappable>
  );
}

interface ChoiceCardProps extends ChoiceProps {
  note?: string;
  aside?: ReactNode;
  children?: ReactNode;
}

export function ChoiceCard(props: ChoiceCardProps): ReactElement {
  const { label, note, chosen, onPress, aside, children } = props;
  const styles = useStyles();
  return (
    <Tappable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={[styles.option, styles.card, chosen && styles.chosen]}
    >
      <Row gap="md">
        <Icon
          icon={chosen ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          ink={chosen ? 'coral' : 'muted'}
        />
        <Column grow gap="none">
          <Row spread wrap>
            <Txt as="lead" style={styles.name}>
              {label}
            </Txt>
            {aside}
          </Row>
          {note ? <Txt ink="grey">{note}</Txt> : null}
        </Column>
      </Row>
      {children}
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  segments: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radius.control,
    backgroundColor: palette.grey.tint,
  },
  segment: {
    flexGrow: 1,
    minWidth: size.touch,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control - 2,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  segmentChosen: { backgroundColor: palette.card, borderColor: palette.edge },
  option: { borderWidth: 1.5, borderColor: palette.line, backgroundColor: palette.card },
  chip: {
    flexGrow: 1,
    minWidth: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.control,
  },
  card: { gap: spacing.sm, padding: spacing.lg, borderRadius: radius.card },
  name: { flexShrink: 1 },
  chosen: { borderColor: palette.coral.mark, backgroundColor: palette.coral.tint },
}));
