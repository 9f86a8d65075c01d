import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { usePalette } from '../../theme/usePalette';
import { IconButton, Text } from '../kit';
import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoViewerProps {
  urls: readonly string[];
  /** The photo to open on. Null while the viewer is closed. */
  index: number | null;
  turnDegrees?: number;
  onClose: () => void;
}

export function PhotoViewer({ index, ...viewer }: PhotoViewerProps): ReactElement | null {
  return index === null ? null : <OpenViewer {...viewer} index={index} />;
}

function OpenViewer({
  urls,
  index,
  turnDegrees,
  onClose,
}: PhotoViewerProps & { index: number }): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const [shown, setShown] = useState(index);
  const step = (by: number): void => setShown(Math.min(urls.length - 1, Math.max(0, shown + by)));
  const url = urls[shown];
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={t('photos.photo')}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView
        style={{
          flex: 1,
          backgroundColor: palette.photoBackdrop,
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
        }}
      >
        <View className="flex-row items-center justify-between px-3 py-2">
          <IconButton onDisc icon="close" label={t('common.close')} onPress={onClose} />
          {urls.length > 1 && (
            <View className="flex-row items-center gap-3">
              <IconButton
                onDisc
                icon="chevron-left"
                label={t('photos.viewer.previous')}
                disabled={shown === 0}
                onPress={() => step(-1)}
              />
              <Text
                aria-live="polite"
                variant="strong"
                colour="onPhoto"
              >{`${shown + 1} / ${urls.length}`}</Text>
              <IconButton
                onDisc
                icon="chevron-right"
                label={t('photos.viewer.next')}
                disabled={shown === urls.length - 1}
                onPress={() => step(1)}
              />
            </View>
          )}
        </View>
        {url !== undefined && <ZoomablePhoto key={url} url={url} turnDegrees={turnDegrees} onSwipe={step} />}
      </GestureHandlerRootView>
    </Modal>
  );
}
