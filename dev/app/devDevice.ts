import type { Device } from '../../frontend/src/device';
import { realDevice } from '../../frontend/src/device/realDevice';

let nextPhoto: string | null = null;

/** The next use of the camera or library gives this picture instead of asking. */
export function loadCamera(uri: string): void {
  nextPhoto = uri;
}

export const devDevice: Device = {
  ...realDevice,
  camera: {
    ...realDevice.camera,
    async pick(source, limit) {
      const loaded = nextPhoto;
      nextPhoto = null;
      return loaded ? [loaded] : realDevice.camera.pick(source, limit);
    },
  },
};
