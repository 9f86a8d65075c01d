import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { openSettings } from 'expo-linking';
import type { Camera } from './camera.types';
import { pickPhotos } from './pickPhotos';
import { uploadSize } from './uploadSize';

export const camera: Camera = {
  opensWithoutTap: true,
  pick: pickPhotos,
  openSettings,

  async shrink(uri) {
    const editing = ImageManipulator.manipulate(uri);
    const original = await editing.renderAsync();
    const resized = await editing.resize(uploadSize(original)).renderAsync();
    try {
      return await resized.saveAsync({ format: SaveFormat.JPEG, compress: 0.85 });
    } finally {
      // A batch of full-size bitmaps would exhaust memory before the collector ran.
      for (const native of [editing, original, resized]) native.release();
    }
  },

  asUpload(uri) {
    const form = new FormData();
    // React Native streams a file that is described this way.
    form.append('image', { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
    return Promise.resolve(form);
  },
};
