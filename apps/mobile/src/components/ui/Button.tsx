import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { radius, size, spacing, themedStyles } from '@/theme';

import { Icon, type IconId } from './Icon';
import { Tappable } from './Tappable';
import { Txt, useInks, type Ink } from './Txt';

const INKS = {
  main: 'onAction',
  outline: 'ink',
  link: 'coral',
  destructive: 'red',
} as const satisfies Record<string, Ink>;

interface Props {
  label: string;
  onPress: () => void;
  kind?: keyof typeof INKS;
  icon?: IconId;
  /** The taller button of a workout. */
  big?: boolean;
  grow?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** Takes quick taps one after another. */
  repeats?: boolean;
  /** For screen readers, when the label alone does not say what it acts on. */
  spokenLabel?: string;
}

export function Button(props: Props): ReactElement {
  const { label, onPress, kind = 'main', icon, big, grow, busy, disabled, spokenLabel } = props;
  const styles = useStyles();
  const ink = INKS[kind];
  const { color } = useInks()[ink];
  return (
    <Tappable
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      repeats={props.repeats}
      style={[styles.button, styles[kind], big && styles.big, grow && styles.grow]}
    >
      {busy && <ActivityIndicator aria-hidden color={color} />}
      {!busy && icon && <Icon icon={icon} size={18} ink={ink} />}
      <Txt as={kind === 'main' ? 'lead' : 'strong'} ink={ink} center style={styles.label}>
        {label}
      </Txt>
    </Tappable>
  );
}

interface IconButtonProps extends Pick<Props, 'label' | 'onPress' | 'disabled' | 'repeats'> {
  icon: IconId;
  filled?: boolean;
}

export function IconButton({ label, icon, filled, ...rest }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} style={[styles.round, filled && styles.filled]} {...rest}>
      <Icon icon={icon} size={22} ink="ink" />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    minHeight: size.button,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  main: { backgroundColor: palette.action },
  outline: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.line },
  link: { minHeight: size.touch, minWidth: size.touch, paddingHorizontal: 0, gap: spacing.xs },
  destructive: { backgroundColor: palette.red.tint },
  big: { minHeight: size.workoutButton },
  grow: { flex: 1 },
  label: { flexShrink: 1 },
  round: { width: size.touch, alignItems: 'center', borderRadius: radius.pill },
  filled: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.line },
}));
