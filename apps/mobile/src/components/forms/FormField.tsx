import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { Field, type FieldProps } from '../ui';

interface Props<Values extends FieldValues, Output> extends FieldProps {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** Another field whose rule reads this one, and so is checked again with it. */
  affects?: FieldPath<Values>;
}

/** A `Field` bound to react-hook-form. Its value stays text until a rule reads it. */
export function FormField<Values extends FieldValues, Output>(
  props: Props<Values, Output>,
): ReactElement {
  const { control, name, affects, ...field } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name, rules: { deps: affects } });
  return (
    <Field
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...field}
    />
  );
}
