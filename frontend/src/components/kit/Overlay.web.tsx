import type { ReactElement } from 'react';
import { Modal, View } from 'react-native';
import { usePalette } from '../../theme/usePalette';
import type { OverlayProps } from './Overlay';

// In a browser this modal holds the keyboard's focus and closes on Escape, which Paper's does not.
export function Overlay({ label, onClose, place, children }: OverlayProps): ReactElement {
  const palette = usePalette();
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      <div
        aria-hidden
        onClick={onClose}
        style={{ position: 'absolute', inset: 0, backgroundColor: palette.scrim }}
      />
      <View className="pointer-events-none flex-1 pt-6" style={{ justifyContent: place }}>
        {children}
      </View>
    </Modal>
  );
}
