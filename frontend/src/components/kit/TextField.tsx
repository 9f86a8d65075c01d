import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { TYPEFACE } from '../../theme/typography';
import { usePalette } from '../../theme/usePalette';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { Text } from './Text';

type BareInputProps = TextInputProps & { ref?: Ref<TextInput> };

/** An input in the app's type and colours, with no frame. */
export function BareInput({ style, ...input }: BareInputProps): ReactElement {
  const palette = usePalette();
  return (
    <TextInput
      placeholderTextColor={palette.placeholder}
      cursorColor={palette.primary}
      maxFontSizeMultiplier={1.6}
      {...input}
      style={[styles.bare, { color: palette.text }, style]}
    />
  );
}

export interface TextFieldProps extends FieldProps, BareInputProps {
  /** A unit such as `km`, or a control, at the right edge. */
  suffix?: ReactNode;
  /** Large bold digits, for a form's main figure. */
  large?: boolean;
}

export function TextField({
  label,
  error,
  hint,
  doubt,
  fill,
  suffix,
  large,
  style,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactElement {
  const [focused, setFocused] = useState(false);
  return (
    <FieldFrame {...{ label, error, hint, doubt, fill, focused }}>
      <View className="flex-row items-center">
        <BareInput
          aria-label={label}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          style={[styles.framed, large && styles.large, input.multiline && styles.multiline, style]}
        />
        {typeof suffix === 'string' ? (
          <Text variant={large ? 'subtitle' : 'small'} colour="muted" style={styles.unit}>
            {suffix}
          </Text>
        ) : (
          suffix
        )}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  bare: { flex: 1, minWidth: 0, fontFamily: TYPEFACE.regular, fontSize: 16 },
  framed: { minHeight: 48, paddingHorizontal: 12, paddingVertical: 10 },
  large: { fontFamily: TYPEFACE.bold, fontSize: 26, minHeight: 54 },
  multiline: { minHeight: 110, paddingTop: 14, lineHeight: 23, textAlignVertical: 'top' },
  unit: { paddingRight: 12 },
});
