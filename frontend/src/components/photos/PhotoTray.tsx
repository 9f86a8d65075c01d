import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import type { PhotoUploads } from '../../hooks/photos/usePhotoUploads';
import { RADIUS, TOUCH_TARGET } from '../../theme/sizes';
import { usePalette } from '../../theme/usePalette';
import { Icon, Meter, Text, Touchable } from '../kit';
import { PhotoSourceSheet } from './PhotoSourceSheet';
import { PhotoTile, TILE_SIDE } from './PhotoTile';
import { PhotoViewer } from './PhotoViewer';

/** A form's photos, with a tile that adds more. */
export function PhotoTray({
  uploads,
  hideWhenEmpty,
}: {
  uploads: PhotoUploads;
  hideWhenEmpty?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [opened, setOpened] = useState<number | null>(null);
  const { urls, unsent, max } = uploads;
  const added = urls.length + unsent.length;
  return (
    <>
      {(added > 0 || !hideWhenEmpty) && (
        <View className="flex-row flex-wrap items-end">
          {urls.map((url, index) => (
            <Removable key={url} number={index + 1} onRemove={() => uploads.remove(url)}>
              <PhotoTile
                url={url}
                label={t('photos.open', { number: index + 1 })}
                onPress={() => setOpened(index)}
              />
            </Removable>
          ))}
          {unsent.map((photo, index) => {
            const number = urls.length + index + 1;
            return (
              <Removable key={photo.key} number={number} onRemove={() => uploads.abandon(photo)}>
                {photo.failed ? (
                  <PhotoTile
                    url={photo.uri}
                    label={t('photos.retry', { number })}
                    onPress={() => uploads.retry(photo)}
                  >
                    <Icon name="refresh" size={28} colour="onPhoto" />
                  </PhotoTile>
                ) : (
                  <PhotoTile url={photo.uri} label={t('photos.sending', { number })}>
                    <ActivityIndicator aria-hidden color={palette.onPhoto} />
                    <View className="absolute inset-x-2 bottom-2">
                      <Meter fraction={photo.sent} />
                    </View>
                  </PhotoTile>
                )}
              </Removable>
            );
          })}
          {!uploads.isFull && (
            <Touchable
              aria-label={t('photos.addCounted', { added, most: max })}
              onPress={uploads.add}
              style={[styles.add, { borderColor: palette.outline }]}
            >
              <Icon name="camera-plus-outline" size={24} colour="muted" />
              <Text variant="caption" colour="muted">{`${added}/${max}`}</Text>
            </Touchable>
          )}
        </View>
      )}
      <PhotoSourceSheet open={uploads.isAsking} onClose={uploads.stopAsking} onChoose={uploads.addFrom} />
      <PhotoViewer urls={urls} index={opened} onClose={() => setOpened(null)} />
    </>
  );
}

function Removable({
  number,
  onRemove,
  children,
}: {
  number: number;
  onRemove: () => void;
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  return (
    <View className="pr-3 pt-3">
      {children}
      <Touchable aria-label={t('photos.remove', { number })} onPress={onRemove} style={styles.remove}>
        <View
          className="h-6 w-6 items-center justify-center rounded-full border-2"
          style={{ backgroundColor: palette.muted, borderColor: palette.page }}
        >
          <Icon name="close" size={14} colour="page" />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  add: {
    width: TILE_SIDE,
    height: TILE_SIDE,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.row,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'flex-end',
    padding: 4,
    borderRadius: RADIUS.row,
  },
});
