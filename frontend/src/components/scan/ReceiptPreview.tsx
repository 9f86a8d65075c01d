import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { RADIUS } from '../../theme/sizes';
import { usePalette } from '../../theme/usePalette';
import { IconButton, IconDisc, Touchable } from '../kit';
import { PhotoViewer } from '../photos/PhotoViewer';
import { StoredPhoto } from '../photos/StoredPhoto';
import { type CloseUp, ReceiptCloseUp } from './ReceiptCloseUp';

interface ReceiptPreviewProps {
  url: string;
  /** Null for a saved entry, where only the photo itself is known. */
  closeUp: CloseUp | null;
  onRemove?: () => void;
}

const SHARE_OF_SCREEN = 0.21;

export function ReceiptPreview({ url, closeUp, onRemove }: ReceiptPreviewProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [opened, setOpened] = useState(false);
  const room = useWindowDimensions().height - useKeyboardState((keyboard) => keyboard.height);
  return (
    <View className="px-3 pb-2">
      <Touchable
        aria-label={t('scan.openPhoto')}
        onPress={() => setOpened(true)}
        style={[
          styles.frame,
          {
            height: room * SHARE_OF_SCREEN,
            backgroundColor: palette.photoBackdrop,
            borderColor: palette.hairline,
          },
        ]}
      >
        {closeUp ? (
          <ReceiptCloseUp {...closeUp} />
        ) : (
          <StoredPhoto url={url} style={StyleSheet.absoluteFill} />
        )}
        <IconDisc name="magnify-plus-outline" />
      </Touchable>
      {onRemove && (
        <View className="absolute left-5 top-2">
          <IconButton
            onDisc
            icon="close"
            colour="muted"
            label={t('expense.removePhoto')}
            onPress={onRemove}
          />
        </View>
      )}
      <PhotoViewer
        urls={[url]}
        index={opened ? 0 : null}
        turnDegrees={closeUp?.turnDegrees}
        onClose={() => setOpened(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    padding: 8,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
});
