import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { useReanimatedKeyboardAnimation } from 'react-native-keyboard-controller';
import { Modal, Portal } from 'react-native-paper';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

export interface OverlayProps {
  label: string;
  onClose: () => void;
  place: 'center' | 'flex-end';
  children: ReactNode;
}

// Paper's modal is drawn inside the app's own window. iOS refuses to open the camera or
// the share sheet while a native modal is still closing.
export function Overlay({ onClose, place, children }: OverlayProps): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  // On iOS, Paper wraps the content in a view that does not shrink.
  const maxHeight = useSafeAreaFrame().height - top;
  const { height: keyboardShift } = useReanimatedKeyboardAnimation();
  // KeyboardAvoidingView works from its own frame, which here would move with every step of its padding.
  const aboveKeyboard = useAnimatedStyle(() => ({
    paddingBottom: Math.max(0, -keyboardShift.value - bottom),
  }));
  useEffect(() => Keyboard.dismiss(), []);
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onClose}
        overlayAccessibilityLabel={t('common.close')}
        style={[styles.modal, { justifyContent: place }]}
        contentContainerStyle={styles.content}
      >
        <Animated.View style={[styles.avoider, { maxHeight }, aboveKeyboard]}>{children}</Animated.View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  modal: { marginBottom: 0 },
  content: { flexShrink: 1, shadowColor: 'transparent' },
  avoider: { flexShrink: 1 },
});
