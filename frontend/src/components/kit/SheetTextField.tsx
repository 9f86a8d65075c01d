import { useState, type ReactElement } from 'react';
import { TextField, type TextFieldProps } from './TextField';

interface SheetTextFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (typed: string) => void;
}

/**
 * For text in a sheet that is kept outside it. On a phone that text arrives one render late,
 * and putting the old text back meanwhile would break Hangul composition.
 */
export function SheetTextField({ value, onChangeText, ...field }: SheetTextFieldProps): ReactElement {
  const [text, setText] = useState({ given: value, shown: value });
  if (text.given !== value) setText({ given: value, shown: value });
  return (
    <TextField
      {...field}
      value={text.shown}
      onChangeText={(typed) => {
        setText({ given: value, shown: typed });
        onChangeText(typed);
      }}
    />
  );
}
