import type { ScannedQuote } from '@chageun/domain/contracts/quotes';
import { useEffect, useState } from 'react';
import { readQuotePhoto } from '../../data/quotes';
import type { PhotoSource } from '../../device/camera.types';
import { toast } from '../../stores/feedback';
import { choosePhotos, offerCameraSettings, preparePhoto } from '../photos/choosePhotos';

export interface QuotePhoto {
  /** The photo that is being read. */
  readingUri: string | undefined;
  add: (source: PhotoSource) => void;
  cancel: () => void;
}

export function useQuotePhoto(onRead: (scanned: ScannedQuote) => void): QuotePhoto {
  const [reading, setReading] = useState<{ uri: string; request: AbortController }>();
  useEffect(() => () => reading?.request.abort(), [reading]);

  async function add(source: PhotoSource): Promise<void> {
    const uris = await choosePhotos(source, 1);
    if (uris === 'refused') return offerCameraSettings();
    const [uri] = uris;
    if (!uri) return;
    const request = new AbortController();
    setReading({ uri, request });
    try {
      const photo = await preparePhoto(uri);
      if (photo) onRead(await readQuotePhoto(photo.uri, request.signal));
    } catch (failure) {
      if (request.signal.aborted) return;
      toast.failure(failure);
    }
    setReading(undefined);
  }

  return { readingUri: reading?.uri, add: (source) => void add(source), cancel: () => setReading(undefined) };
}
