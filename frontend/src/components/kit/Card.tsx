import type { ReactElement, ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import type { ColourName } from '../../theme/palette';
import { RADIUS } from '../../theme/sizes';
import { usePalette } from '../../theme/usePalette';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  size?: 'row' | 'card' | 'summary';
  /** Any other ground than `card` lies flat, as a panel inside a card does. */
  ground?: ColourName;
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** Pads 16 and spaces its children by 12. */
export function Card({
  children,
  size = 'card',
  ground = 'card',
  onPress,
  style,
  testID,
}: CardProps): ReactElement {
  const palette = usePalette();
  const look = [
    { backgroundColor: palette[ground], borderRadius: RADIUS[size], padding: 16, gap: 12 },
    ground === 'card' && { boxShadow: `0 1px 2px ${palette.shadow}` },
    style,
  ];
  if (onPress)
    return (
      <Touchable onPress={onPress} style={look} testID={testID}>
        {children}
      </Touchable>
    );
  return (
    <View style={look} testID={testID}>
      {children}
    </View>
  );
}

export function Divider(): ReactElement {
  return <View className="h-px opacity-70" style={{ backgroundColor: usePalette().hairline }} />;
}
