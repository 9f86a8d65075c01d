import { Image, type ImageContentFit } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { usePhotoSource } from '../../hooks/photos/usePhotoSource';
import { Icon } from '../kit';

interface StoredPhotoProps {
  /** A path on the server, or an address on this device. */
  url: string;
  thumbnail?: boolean;
  contentFit?: ImageContentFit;
  style?: StyleProp<ViewStyle>;
}

export function StoredPhoto({ url, thumbnail, contentFit = 'cover', style }: StoredPhotoProps): ReactElement {
  const { t } = useTranslation();
  const source = usePhotoSource(url, thumbnail);
  const [failedUrl, setFailedUrl] = useState<string>();
  return (
    <View style={[styles.frame, style]}>
      {failedUrl === url ? (
        <View accessible role="img" aria-label={t('photos.unavailable')}>
          <Icon name="image-off-outline" size={28} colour="outline" />
        </View>
      ) : (
        <Image
          source={source}
          accessibilityLabel={t('photos.photo')}
          contentFit={contentFit}
          cachePolicy="memory"
          draggable={false}
          onError={() => setFailedUrl(url)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
