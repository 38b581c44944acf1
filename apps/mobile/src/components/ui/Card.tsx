import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { radius, spacing, themedStyles } from '@/theme';

import { Column, Row } from './Layout';
import { Txt } from './Txt';

interface HeadingProps {
  title: string;
  /** Sits at the right of the title: a tag or a link. */
  aside?: ReactNode;
}

export function Heading({ title, aside }: HeadingProps): ReactElement {
  const styles = useStyles();
  return (
    <Row spread wrap>
      <Txt as="lead" role="heading" aria-level={2} style={styles.title}>
        {title}
      </Txt>
      {aside}
    </Row>
  );
}

/** With a title, a card is a named group that assistive tools can jump to. */
export function Card(props: Partial<HeadingProps> & ViewProps): ReactElement {
  const { title, aside, children, style, ...view } = props;
  const styles = useStyles();
  const named = title && ({ role: 'group', 'aria-label': title } as const);
  return (
    <Column style={[styles.card, style]} {...named} {...view}>
      {title ? <Heading title={title} aside={aside} /> : null}
      {children}
    </Column>
  );
}

interface TileProps {
  label: string;
  value: string;
  note?: string;
  /** Without a card of its own, for a row of figures inside one. */
  bare?: boolean;
}

export function Tile({ label, value, note, bare }: TileProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label={label} style={[styles.tile, !bare && styles.card]}>
      <Txt as="label" maxFontSizeMultiplier={1.3}>
        {label}
      </Txt>
      <Txt as={bare ? 'heading' : 'figure'} maxFontSizeMultiplier={1.3}>
        {value}
      </Txt>
      {note ? <Txt as="note">{note}</Txt> : null}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    padding: spacing.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  title: { flexShrink: 1 },
  tile: { flex: 1, gap: 2 },
}));
