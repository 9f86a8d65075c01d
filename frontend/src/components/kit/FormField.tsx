import type { ReactElement } from 'react';
import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { fieldErrorText } from '../../i18n/validationText';
import { TextField, type TextFieldProps } from './TextField';

interface FormFieldProps<Values extends FieldValues, Submitted> extends Omit<
  TextFieldProps,
  'value' | 'ref'
> {
  control: Control<Values, unknown, Submitted>;
  name: FieldPathByValue<Values, string>;
  /** Rewrites what is typed, such as grouping digits. Never for Hangul: it would break composition. */
  tidy?: (typed: string) => string;
}

/** A TextField bound to react-hook-form. */
export function FormField<Values extends FieldValues, Submitted>({
  control,
  name,
  tidy,
  error,
  onChangeText,
  onBlur,
  ...rest
}: FormFieldProps<Values, Submitted>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur: markTouched },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...rest}
      ref={ref}
      value={value}
      error={fieldErrorText(fieldState.error?.message) ?? error}
      onChangeText={(typed) => {
        const tidied = tidy?.(typed) ?? typed;
        onChange(tidied);
        onChangeText?.(tidied);
      }}
      onBlur={(event) => {
        markTouched();
        onBlur?.(event);
      }}
    />
  );
}
