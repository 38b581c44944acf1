import DateTimePicker from '@react-native-community/datetimepicker';
import type { CivilDate } from '@rlt/records';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { civilDateOf, localTime } from '@/domain/time/civil';
import { dateText } from '@/i18n/phrases/dates';
import { usePalette } from '@/theme';

import { Icon } from './Icon';
import { Labelled, useInputStyles, type LabelProps } from './Labelled';
import { Tappable } from './Tappable';
import { Txt } from './Txt';

export interface DateFieldProps extends LabelProps {
  /** In a browser it is '' while a typed date is incomplete, and can lie outside the limits. */
  value: CivilDate;
  onChange: (date: CivilDate) => void;
  min?: CivilDate;
  max?: CivilDate;
}

export function DateField({ value, onChange, min, max, ...label }: DateFieldProps): ReactElement {
  const box = useInputStyles();
  const palette = usePalette();
  const [open, setOpen] = useState(false);
  const shown = dateText(value, 'full');
  return (
    <Labelled {...label}>
      <Tappable
        aria-label={`${label.label}, ${shown}`}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={[box.box, box.padded, !!label.error && box.invalid]}
      >
        <Txt as="lead" style={{ flex: 1 }}>
          {shown}
        </Txt>
        <Icon icon="calendar-outline" ink="muted" />
      </Tappable>
      {open && (
        <DateTimePicker
          mode="date"
          display={Platform.OS === 'ios' ? 'inline' : 'default'}
          accentColor={palette.action}
          value={localTime(value)}
          minimumDate={min ? localTime(min, 0) : undefined}
          maximumDate={max ? localTime(max, 23, 59) : undefined}
          onDismiss={() => setOpen(false)}
          onValueChange={(_, picked) => {
            // Android's picker is a dialog that has closed; the iOS one stays open to browse.
            if (Platform.OS === 'android') setOpen(false);
            onChange(civilDateOf(picked));
          }}
        />
      )}
    </Labelled>
  );
}
