import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { corner, size, space, themedStyles } from '@/theme';

import { Icon, type Glyph } from './Icon';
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
  glyph?: Glyph;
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
  const { label, onPress, kind = 'main', glyph, big, grow, busy, disabled, spokenLabel } = props;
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
      {!busy && glyph && <Icon glyph={glyph} size={18} ink={ink} />}
      <Txt as={kind === 'main' ? 'lead' : 'strong'} ink={ink} center style={styles.label}>
        {label}
      </Txt>
    </Tappable>
  );
}

interface IconButtonProps extends Pick<Props, 'label' | 'onPress' | 'disabled' | 'repeats'> {
  glyph: Glyph;
  filled?: boolean;
}

export function IconButton({ label, glyph, filled, ...rest }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} style={[styles.round, filled && styles.filled]} {...rest}>
      <Icon glyph={glyph} size={22} ink="ink" />
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  button: {
    minHeight: size.button,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tight,
    paddingHorizontal: space.page,
    paddingVertical: space.tight,
    borderRadius: corner.control,
  },
  main: { backgroundColor: palette.action },
  outline: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.line },
  link: { minHeight: size.touch, minWidth: size.touch, paddingHorizontal: 0, gap: space.hair },
  destructive: { backgroundColor: palette.red.tint },
  big: { minHeight: size.workoutButton },
  grow: { flex: 1 },
  label: { flexShrink: 1 },
  round: { width: size.touch, alignItems: 'center', borderRadius: corner.pill },
  filled: { backgroundColor: palette.card, borderWidth: 1, borderColor: palette.line },
}));
