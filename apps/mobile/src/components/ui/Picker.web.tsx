import type { ReactElement } from 'react';
import { View } from 'react-native';

import { radius, fonts, spacing, usePalette } from '@/theme';

import { Icon } from './Icon';
import { Labelled, useInputStyles } from './Labelled';
import type { PickerProps } from './Picker';

/** The phone's dropdown has no roles or keyboard use in a browser; a select has both. */
export function Picker<Value extends string>(props: PickerProps<Value>): ReactElement {
  const { options, value, onChange, ...label } = props;
  const box = useInputStyles();
  const palette = usePalette();
  return (
    <Labelled {...label}>
      <View style={[box.box, !!label.error && box.invalid]}>
        <select
          aria-label={label.label}
          value={value}
          onChange={(event) => onChange(event.target.value as Value)}
          style={{ ...SELECT, color: palette.ink, background: palette.card }}
        >
          {options.map((option) => (
            <option key={option.value} value={option.value}>
              {option.label}
            </option>
          ))}
        </select>
        <View style={{ position: 'absolute', right: spacing.md, pointerEvents: 'none' }}>
          <Icon icon="chevron-down" ink="muted" />
        </View>
      </View>
    </Labelled>
  );
}

const SELECT = {
  flex: 1,
  minWidth: 0,
  alignSelf: 'stretch',
  appearance: 'none',
  padding: `0 40px 0 ${spacing.md}px`,
  border: 0,
  borderRadius: radius.control,
  font: `16px ${fonts.semiBold}`,
  textOverflow: 'ellipsis',
} as const;
