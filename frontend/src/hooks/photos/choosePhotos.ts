import { device } from '../../device';
import type { LocalPhoto, PhotoSource } from '../../device/camera.types';
import { i18n } from '../../i18n';
import { confirm, toast } from '../../stores/feedback';

function sayNotAPicture(): null {
  toast.error(i18n.t('photos.notAPicture'));
  return null;
}

/** Opens the camera or the library, and tells the person about anything that was left out. */
export async function choosePhotos(source: PhotoSource, most: number): Promise<string[] | 'refused'> {
  const picked = (await device().camera.pick(source, most).catch(sayNotAPicture)) ?? [];
  if (picked === 'refused') return picked;
  if (picked.length > most) toast.info(i18n.t('photos.tooMany', { most }));
  return picked.slice(0, most);
}

export function preparePhoto(uri: string): Promise<LocalPhoto | null> {
  return device().camera.shrink(uri).catch(sayNotAPicture);
}

export async function offerCameraSettings(): Promise<void> {
  const wanted = await confirm({
    title: i18n.t('photos.refused.title'),
    message: i18n.t('photos.refused.message'),
    confirmLabel: i18n.t('photos.refused.openSettings'),
  });
  if (wanted) await device().camera.openSettings();
}
