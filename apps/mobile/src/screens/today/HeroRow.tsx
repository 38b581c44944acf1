import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Icon, Tappable } from '@/components/ui';
import { spacing } from '@/theme';

interface Props {
  badge: ReactElement;
  onPress: () => void;
  children: ReactNode;
}

/** A row of the hero that opens to its detail. */
export function HeroRow({ badge, onPress, children }: Props): ReactElement {
  return (
    <Tappable onPress={onPress} style={styles.row}>
      <View style={styles.badge}>{badge}</View>
      <Column grow gap="none">
        {children}
      </Column>
      <Icon icon="chevron-forward" size={20} ink="ink" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  badge: { alignSelf: 'flex-start', marginRight: spacing.md },
});
