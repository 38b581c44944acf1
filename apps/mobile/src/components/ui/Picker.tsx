import type { ReactElement } from 'react';
import { Dropdown } from 'react-native-element-dropdown';

import { radius, size, spacing, themedStyles, usePalette } from '@/theme';

import type { Option } from './Choices';
import { Icon } from './Icon';
import { Labelled, useInputStyles, type LabelProps } from './Labelled';
import { Row } from './Layout';
import { Txt } from './Txt';

export interface PickerProps<Value extends string> extends LabelProps {
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Picker<Value extends string>(props: PickerProps<Value>): ReactElement {
  const { options, value, onChange, ...label } = props;
  const box = useInputStyles();
  const styles = useStyles();
  const palette = usePalette();
  const chosen = options.find((option) => option.value === value);
  return (
    <Labelled {...label}>
      <Dropdown
        data={[...options]}
        labelField="label"
        valueField="value"
        value={value}
        accessibilityLabel={`${label.label}, ${chosen?.label ?? ''}`}
        itemAccessibilityLabelField="label"
        autoScroll={false}
        activeColor={palette.coral.tint}
        onChange={(option: Option<Value>) => onChange(option.value)}
        style={[box.box, box.padded, styles.closed, !!label.error && box.invalid]}
        selectedTextStyle={box.text}
        containerStyle={styles.list}
        renderRightIcon={() => <Icon icon="chevron-down" ink="muted" />}
        renderItem={(option: Option<Value>, selected) => (
          <Row spread style={styles.item}>
            <Txt as="strong">{option.label}</Txt>
            {selected && <Icon icon="checkmark" ink="coral" />}
          </Row>
        )}
      />
    </Labelled>
  );
}

const useStyles = themedStyles((palette) => ({
  closed: { flexDirection: 'column', alignItems: 'stretch' },
  list: {
    overflow: 'hidden',
    borderRadius: radius.control,
    borderColor: palette.line,
    backgroundColor: palette.card,
  },
  item: { minHeight: size.button, paddingHorizontal: spacing.md },
}));
