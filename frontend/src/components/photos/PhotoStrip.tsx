import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { PhotoTile } from './PhotoTile';
import { PhotoViewer } from './PhotoViewer';

/** A record's photos, each of which opens full screen. */
export function PhotoStrip({ urls, size }: { urls: readonly string[]; size?: number }): ReactElement | null {
  const { t } = useTranslation();
  const [opened, setOpened] = useState<number | null>(null);
  if (urls.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {urls.map((url, index) => (
        <PhotoTile
          key={url}
          url={url}
          size={size}
          label={t('photos.open', { number: index + 1 })}
          onPress={() => setOpened(index)}
        />
      ))}
      <PhotoViewer urls={urls} index={opened} onClose={() => setOpened(null)} />
    </View>
  );
}
