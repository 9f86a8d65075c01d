import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { useFeedback, type ToastAction } from '../../stores/feedback';
import type { ColourName } from '../../theme/palette';
import { PHONE_COLUMN, RADIUS, TOUCH_TARGET } from '../../theme/sizes';
import { usePalette } from '../../theme/usePalette';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Shown = ToastConfigParams<{ action?: ToastAction }>;

// Clears a tab bar or a form's Save button.
const BOTTOM_GAP = 76;

function SolidToast({ shown, ground }: { shown: Shown; ground: ColourName }): ReactElement | null {
  const palette = usePalette();
  const { action } = shown.props;
  if (!shown.isVisible) return null;
  return (
    <View role="status" aria-live="polite" style={[styles.toast, { backgroundColor: palette[ground] }]}>
      <Text colour="card" fill style={styles.words}>
        {shown.text1}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            shown.hide();
            action.onPress();
          }}
        >
          <Text variant="strong" colour="card">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const LOOKS: ToastConfig = {
  success: (shown: Shown) => <SolidToast shown={shown} ground="success" />,
  info: (shown: Shown) => <SolidToast shown={shown} ground="tertiary" />,
  error: (shown: Shown) => <SolidToast shown={shown} ground="error" />,
};

export function ToastHost(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  // The library clears the keyboard on iOS only.
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  return (
    <Toast
      config={LOOKS}
      position="bottom"
      bottomOffset={Math.max(bottom, keyboardHeight) + BOTTOM_GAP}
      onShow={() => useFeedback.setState({ toastShown: true })}
      onHide={() => useFeedback.setState({ toastShown: false })}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    width: '94%',
    maxWidth: PHONE_COLUMN - 24,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: 16,
    paddingRight: 6,
    borderRadius: RADIUS.row,
  },
  words: { paddingVertical: 13 },
  action: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: 10,
    borderRadius: RADIUS.control,
  },
});
