import { groupDigits } from '@chageun/domain/rules/typed-number';
import type { ComponentProps, ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { FormField } from '../kit';

/** One key pressed anywhere but at the end. Regrouping then would throw the caret to the end. */
function isEditInside(before: string, typed: string): boolean {
  return (
    Math.abs(typed.length - before.length) === 1 && !typed.startsWith(before) && !before.startsWith(typed)
  );
}

/** Won or kilometres, with the digits grouped. */
export function WholeNumberField<Values extends FieldValues, Submitted>(
  props: ComponentProps<typeof FormField<Values, Submitted>>,
): ReactElement {
  const { value, onChange } = useController({ control: props.control, name: props.name }).field;
  return (
    <FormField
      {...props}
      inputMode="numeric"
      tidy={(typed) => (isEditInside(value, typed) ? typed : groupDigits(typed))}
      onBlur={() => onChange(groupDigits(value))}
    />
  );
}
