import { useLayoutEffect, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { typography, usePalette } from '@/theme';

import { IconButton } from './Button';
import { Labelled, useInputStyles, type LabelProps } from './Labelled';
import { Txt } from './Txt';

export interface FieldProps extends LabelProps, TextInputProps {
  /** A unit, or a button, inside the box's right edge. */
  end?: ReactNode;
  /** A button inside the box's left edge. */
  start?: ReactNode;
  ref?: Ref<TextInput>;
}

/**
 * Shows what was typed until its owner has drawn. A sheet's content follows its owner one commit
 * late, and a phone would put the old text back in between and move the cursor.
 */
function useTypedText({ value, onChangeText }: TextInputProps): TextInputProps {
  const [typed, setTyped] = useState<string>();
  // eslint-disable-next-line react-hooks/set-state-in-effect -- it joins the sheet host's render
  useLayoutEffect(() => setTyped(undefined), [typed]);
  return {
    value: value === undefined ? undefined : (typed ?? value),
    onChangeText(text) {
      setTyped(text);
      onChangeText?.(text);
    },
  };
}

export function Field(props: FieldProps): ReactElement {
  const { label, hint, error, grow, start, end, style, onFocus, onBlur, ...input } = props;
  const box = useInputStyles();
  const palette = usePalette();
  const text = useTypedText(input);
  const [focused, setFocused] = useState(false);
  return (
    <Labelled label={label} hint={hint} error={error} grow={grow}>
      <View style={[box.box, !!error && box.invalid, focused && box.focused]}>
        {start}
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          maxFontSizeMultiplier={2}
          placeholderTextColor={palette.muted}
          style={[box.text, box.typed, box.padded, style]}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
          {...text}
        />
        {typeof end === 'string' ? (
          <Txt ink="muted" style={box.padded}>
            {end}
          </Txt>
        ) : (
          end
        )}
      </View>
    </Labelled>
  );
}

interface StepperProps extends Omit<FieldProps, 'start' | 'end'> {
  onStep: (direction: 1 | -1) => void;
}

/** A number that can be typed, or nudged with a thumb. */
export function Stepper({ onStep, ...field }: StepperProps): ReactElement {
  const { t } = useTranslation();
  const { label } = field;
  return (
    <Field
      inputMode="decimal"
      selectTextOnFocus
      style={styles.figure}
      start={
        <IconButton
          repeats
          icon="remove"
          label={t('common.less', { label })}
          onPress={() => onStep(-1)}
        />
      }
      end={
        <IconButton
          repeats
          icon="add"
          label={t('common.more', { label })}
          onPress={() => onStep(1)}
        />
      }
      {...field}
    />
  );
}

const styles = StyleSheet.create({
  figure: {
    fontFamily: typography.heading.fontFamily,
    fontSize: typography.heading.fontSize,
    paddingHorizontal: 0,
    textAlign: 'center',
  },
});
