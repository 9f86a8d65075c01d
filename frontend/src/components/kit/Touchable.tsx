import type { ReactElement, ReactNode } from 'react';
import type { AccessibilityProps, StyleProp, ViewStyle } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

interface TouchableProps extends AccessibilityProps {
  onPress?: () => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

/** Anything that can be tapped. It shows hover, focus and press. */
export function Touchable({ children, onPress, role = 'button', ...rest }: TouchableProps): ReactElement {
  return (
    <TouchableRipple borderless role={role} onPress={onPress && (() => onPress())} {...rest}>
      <>{children}</>
    </TouchableRipple>
  );
}
