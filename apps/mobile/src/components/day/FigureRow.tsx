import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row, Tile } from '../ui';

interface Props {
  figures: readonly { label: string; value: string; note?: string }[];
}

/** Figures side by side, each as wide as it needs. Those that do not fit go to the next line. */
export function FigureRow({ figures }: Props): ReactElement {
  return (
    <Row wrap align="flex-start">
      {figures.map((figure) => (
        <View key={figure.label} style={styles.figure}>
          <Tile bare {...figure} />
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1 } });
