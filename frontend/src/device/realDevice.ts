import type { Device } from './index';
import { camera } from './camera';
import { clipboard } from './clipboard';
import { crashReports } from './crashReports';
import { dialler } from './dialler';
import { keptPhotos } from './keptPhotos';
import { location } from './location';
import { watchConnection } from './network';
import { push } from './push';
import { sharing } from './sharing';
import { storage, tokens } from './storage';
import { streetMap } from './streetMap';

export const realDevice: Device = {
  camera,
  clipboard,
  crashReports,
  dialler,
  keptPhotos,
  location,
  watchConnection,
  push,
  sharing,
  storage,
  tokens,
  streetMap,
};
