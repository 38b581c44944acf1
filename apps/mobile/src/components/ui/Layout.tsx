import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { spacing, stylesFor, themedStyles } from '@/theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof gaps;
  /** Takes the room that is left in its row. */
  grow?: boolean;
}

interface RowProps extends ColumnProps {
  align?: keyof typeof alignments;
  spread?: boolean;
  wrap?: boolean;
}

export function Column({ gap = 'md', grow, style, ...view }: ColumnProps): ReactElement {
  return <View style={[gaps[gap], grow && styles.grow, style]} {...view} />;
}

export function Row(props: RowProps): ReactElement {
  const { gap = 'sm', grow, align = 'center', spread, wrap, style, ...view } = props;
  return (
    <View
      style={[
        gaps[gap],
        grow && styles.grow,
        styles.row,
        alignments[align],
        spread && styles.spread,
        wrap && styles.wrap,
        style,
      ]}
      {...view}
    />
  );
}

export function Divider(): ReactElement {
  return <View style={useThemed().divider} />;
}

const gaps = StyleSheet.create({ none: {}, ...stylesFor(spacing, (gap) => ({ gap })) });

const alignments = StyleSheet.create({
  center: { alignItems: 'center' },
  'flex-start': { alignItems: 'flex-start' },
  'flex-end': { alignItems: 'flex-end' },
  stretch: { alignItems: 'stretch' },
  baseline: { alignItems: 'baseline' },
});

const useThemed = themedStyles(({ line }) => ({
  divider: { height: 1, backgroundColor: line },
}));

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
