import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Row } from '../ui';

/** Two of these fit a card on the narrowest phone. */
const USUAL_WIDTH = 120;

interface Props {
  /** The least width of each field, at the usual size of text. */
  widths?: readonly number[];
  children: ReactNode;
}

/** Fields side by side, or one under another where large text leaves them too little room. */
export function FieldRow({ widths = [], children }: Props): ReactElement {
  const { fontScale } = useWindowDimensions();
  const scale = Math.max(1, fontScale);
  return (
    <Row wrap gap="md" align="flex-start">
      {Children.map(children, (field, index) => (
        <View style={[styles.field, { flexBasis: (widths[index] ?? USUAL_WIDTH) * scale }]}>
          {field}
        </View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ field: { flexGrow: 1, flexShrink: 1 } });
