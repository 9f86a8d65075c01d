import type { Device } from './index';
import { camera } from './camera';
import { clipboard } from './clipboard';
import { crashReports } from './crashReports';
import { keptPhotos } from './keptPhotos';
import { watchConnection } from './network';
import { push } from './push';
import { sharing } from './sharing';
import { storage, tokens } from './storage';

export const realDevice: Device = {
  camera,
  clipboard,
  crashReports,
  keptPhotos,
  watchConnection,
  push,
  sharing,
  storage,
  tokens,
};
