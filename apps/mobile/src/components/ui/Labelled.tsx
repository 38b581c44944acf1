import type { ReactElement, ReactNode } from 'react';

import { radius, typography, size, spacing, themedStyles } from '@/theme';

import { Column } from './Layout';
import { Txt } from './Txt';

export interface LabelProps {
  label: string;
  hint?: string;
  error?: string;
  grow?: boolean;
}

/** A control's label above it, and its error, or else its hint, below. */
export function Labelled(props: LabelProps & { children: ReactNode }): ReactElement {
  const { label, hint, error, grow, children } = props;
  return (
    <Column gap="xs" grow={grow}>
      <Txt as="label">{label}</Txt>
      {children}
      {error ? (
        <Txt as="label" ink="red" role="alert">
          {error}
        </Txt>
      ) : hint ? (
        <Txt as="note">{hint}</Txt>
      ) : null}
    </Column>
  );
}

/** The box and the text that every kind of input shares. */
export const useInputStyles = themedStyles((palette) => ({
  box: {
    minHeight: size.button,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: palette.edge,
    backgroundColor: palette.card,
  },
  invalid: { borderColor: palette.red.mark },
  focused: { outlineStyle: 'solid', outlineWidth: 2, outlineColor: palette.blue.mark },
  padded: { paddingHorizontal: spacing.md },
  text: { fontFamily: typography.lead.fontFamily, fontSize: 16, color: palette.ink },
  typed: { flex: 1, width: 0, alignSelf: 'stretch', outlineStyle: 'solid', outlineWidth: 0 },
}));
