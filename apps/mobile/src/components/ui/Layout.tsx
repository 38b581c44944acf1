import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { space, usePalette } from '@/theme';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that is left in its row. */
  grow?: boolean;
}

interface RowProps extends ColumnProps {
  align?: 'center' | 'flex-start' | 'flex-end' | 'stretch' | 'baseline';
  spread?: boolean;
  wrap?: boolean;
}

export function Column({ gap = 'snug', grow, style, ...view }: ColumnProps): ReactElement {
  return (
    <View style={[gap !== 'none' && { gap: space[gap] }, grow && styles.grow, style]} {...view} />
  );
}

export function Row({ align = 'center', spread, wrap, style, ...rest }: RowProps): ReactElement {
  return (
    <Column
      gap="tight"
      style={[
        styles.row,
        { alignItems: align },
        spread && styles.spread,
        wrap && styles.wrap,
        style,
      ]}
      {...rest}
    />
  );
}

export function Divider(): ReactElement {
  return <View style={{ height: 1, backgroundColor: usePalette().line }} />;
}

const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
});
