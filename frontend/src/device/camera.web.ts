import type { Camera } from './camera.types';
import { pickPhotos } from './pickPhotos';
import { uploadSize } from './uploadSize';

async function bytesAt(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export const camera: Camera = {
  opensWithoutTap: false,
  pick: pickPhotos,
  // A browser's file picker is never refused, so there is no setting to open.
  openSettings: () => Promise.resolve(),

  // expo-image-manipulator resamples in JavaScript here, which freezes the page on a large photo.
  async shrink(uri) {
    const bitmap = await createImageBitmap(await bytesAt(uri));
    const { width, height } = uploadSize(bitmap);
    const canvas = new OffscreenCanvas(width, height);
    const pen = canvas.getContext('2d');
    if (!pen) throw new Error('This browser cannot draw on a canvas.');
    // JPEG would turn a screenshot's transparent ground black.
    pen.fillStyle = 'white';
    pen.fillRect(0, 0, width, height);
    pen.imageSmoothingQuality = 'high';
    pen.drawImage(bitmap, 0, 0, width, height);
    bitmap.close();
    const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 });
    return { uri: URL.createObjectURL(jpeg), width, height };
  },

  async asUpload(uri) {
    const form = new FormData();
    form.append('image', await bytesAt(uri), 'photo.jpg');
    return form;
  },
};
