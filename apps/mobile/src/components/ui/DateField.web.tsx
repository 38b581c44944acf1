import type { ReactElement } from 'react';
import { View } from 'react-native';

import { fonts, spacing, usePalette } from '@/theme';

import type { DateFieldProps } from './DateField';
import { Labelled, useInputStyles } from './Labelled';

export function DateField({ value, onChange, min, max, ...label }: DateFieldProps): ReactElement {
  const box = useInputStyles();
  const color = usePalette().ink;
  return (
    <Labelled {...label}>
      <View style={[box.box, !!label.error && box.invalid]}>
        <input
          type="date"
          aria-label={label.label}
          aria-invalid={!!label.error}
          value={value}
          min={min}
          max={max ?? '9999-12-31'}
          onChange={(event) => onChange(event.target.value)}
          style={{ ...INPUT, color }}
        />
      </View>
    </Labelled>
  );
}

const INPUT = {
  flex: 1,
  minWidth: 0,
  alignSelf: 'stretch',
  padding: `0 ${spacing.md}px`,
  border: 0,
  background: 'none',
  colorScheme: 'light dark',
  font: `16px ${fonts.semiBold}`,
};
