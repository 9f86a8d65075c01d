import type { Camera } from './camera.types';
import type { Clipboard } from './clipboard.types';
import type { CrashReports } from './crashReports.types';
import type { Dialler } from './dialler.types';
import type { KeptPhotos } from './keptPhotos.types';
import type { Location } from './location.types';
import type { WatchConnection } from './network.types';
import type { Push } from './push.types';
import type { Sharing } from './sharing.types';
import type { KeyValueStore, TokenStore } from './storage.types';
import type { StreetMap } from './streetMap.types';

/** All that the app needs from the phone or browser that it runs on. */
export interface Device {
  camera: Camera;
  clipboard: Clipboard;
  crashReports: CrashReports;
  dialler: Dialler;
  keptPhotos: KeptPhotos;
  location: Location;
  watchConnection: WatchConnection;
  push: Push | null;
  sharing: Sharing;
  storage: KeyValueStore;
  tokens: TokenStore;
  streetMap: StreetMap | null;
}

let handedIn: Device | undefined;

export function handInDevice(chosen: Device): void {
  handedIn = chosen;
}

export function device(): Device {
  if (!handedIn) throw new Error('The entry point must hand in a device before the app uses one.');
  return handedIn;
}
