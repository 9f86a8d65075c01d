import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps, type TextStyle } from 'react-native';
import type { ColourName } from '../../theme/palette';
import { TEXT_STYLES, type TextVariant } from '../../theme/typography';
import { usePalette } from '../../theme/usePalette';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  colour?: ColourName;
  align?: TextStyle['textAlign'];
  /** In a row, takes the room that is left and wraps in it. */
  fill?: boolean;
}

export function Text({
  variant = 'body',
  colour = 'text',
  align,
  fill,
  style,
  ...rest
}: TextProps): ReactElement {
  const palette = usePalette();
  return (
    <NativeText
      lineBreakStrategyIOS="hangul-word"
      maxFontSizeMultiplier={1.6}
      {...rest}
      style={[TEXT_STYLES[variant], { color: palette[colour], textAlign: align }, fill && { flex: 1 }, style]}
    />
  );
}
