import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { authorisedSource } from '../../data/client';

/** Takes a photo on the server or on this device. In a browser, each new source object is fetched again. */
export function usePhotoSource(url: string, thumbnail = false): ImageSource {
  return useMemo(
    () =>
      url.startsWith('/photos/') ? authorisedSource(thumbnail ? `${url}?size=thumbnail` : url) : { uri: url },
    [url, thumbnail],
  );
}
