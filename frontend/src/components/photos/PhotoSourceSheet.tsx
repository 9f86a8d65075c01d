import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { PhotoSource } from '../../device/camera.types';
import { ActionSheet } from '../kit';

interface PhotoSourceSheetProps {
  open: boolean;
  onClose: () => void;
  onChoose: (source: PhotoSource) => void;
}

export function PhotoSourceSheet({ onChoose, ...sheet }: PhotoSourceSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ActionSheet
      {...sheet}
      title={t('photos.add')}
      actions={[
        { icon: 'camera-outline', label: t('photos.take'), onPress: () => onChoose('camera') },
        { icon: 'image-multiple-outline', label: t('photos.choose'), onPress: () => onChoose('library') },
      ]}
    />
  );
}
