import { LIMITS } from '@chageun/domain/contracts/limits';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { uploadPhoto } from '../../data/photos';
import type { PhotoSource } from '../../device/camera.types';
import { toast } from '../../stores/feedback';
import { choosePhotos, offerCameraSettings, preparePhoto } from './choosePhotos';

interface UnsentPhoto {
  key: string;
  uri: string;
  /** How much has been sent, from 0 to 1. */
  sent: number;
  failed: boolean;
  request: AbortController;
}

interface Options {
  /** The photos that have reached the server. They live in the caller's form or draft. */
  urls: readonly string[];
  onChange: (urls: string[]) => void;
  max?: number;
}

export interface PhotoUploads {
  urls: readonly string[];
  unsent: readonly UnsentPhoto[];
  max: number;
  isFull: boolean;
  isUploading: boolean;
  hasFailed: boolean;
  /** Asks for camera or library, in a sheet that `PhotoTray` draws. */
  add: () => void;
  isAsking: boolean;
  stopAsking: () => void;
  addFrom: (source: PhotoSource) => void;
  retry: (photo: UnsentPhoto) => void;
  abandon: (photo: UnsentPhoto) => void;
  remove: (url: string) => void;
}

export function usePhotoUploads({ urls, onChange, max = LIMITS.photosPerRecord }: Options): PhotoUploads {
  const [unsent, setUnsent] = useState<UnsentPhoto[]>([]);
  const [isAsking, setAsking] = useState(false);
  const latest = useRef({ urls, onChange });
  useEffect(() => {
    latest.current = { urls, onChange };
  });
  const room = max - urls.length - unsent.length;

  function update({ key }: UnsentPhoto, change: Partial<UnsentPhoto>): void {
    setUnsent((photos) => photos.map((photo) => (photo.key === key ? { ...photo, ...change } : photo)));
  }

  function abandon({ key, request }: UnsentPhoto): void {
    request.abort();
    setUnsent((photos) => photos.filter((photo) => photo.key !== key));
  }

  async function send(photo: UnsentPhoto): Promise<void> {
    const { signal } = photo.request;
    update(photo, { failed: false, sent: 0 });
    const prepared = await preparePhoto(photo.uri);
    try {
      if (prepared) {
        const { url } = await uploadPhoto(prepared.uri, {
          signal,
          onProgress: (sent) => update(photo, { sent }),
        });
        latest.current.urls = [...latest.current.urls, url];
        latest.current.onChange([...latest.current.urls]);
      }
      abandon(photo);
    } catch (failure) {
      update(photo, { failed: true });
      if (!signal.aborted) toast.failure(failure);
    }
  }

  async function addFrom(source: PhotoSource): Promise<void> {
    const uris = await choosePhotos(source, room);
    if (uris === 'refused') return offerCameraSettings();
    const photos = uris.map((uri) => ({
      key: randomUUID(),
      uri,
      sent: 0,
      failed: false,
      request: new AbortController(),
    }));
    setUnsent((earlier) => [...earlier, ...photos]);
    // One at a time keeps them in the order in which they were chosen.
    for (const photo of photos) await send(photo);
  }

  return {
    urls,
    unsent,
    max,
    isAsking,
    abandon,
    isFull: room <= 0,
    isUploading: unsent.some(({ failed }) => !failed),
    hasFailed: unsent.some(({ failed }) => failed),
    add: () => setAsking(room > 0),
    stopAsking: () => setAsking(false),
    addFrom: (source) => void addFrom(source),
    retry: (photo) => void send(photo),
    remove: (removed) => onChange(urls.filter((url) => url !== removed)),
  };
}
