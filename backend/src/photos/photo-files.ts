import { type PhotoSize, photoSizeSchema } from '@chageun/domain/contracts/photos';
import { Injectable } from '@nestjs/common';
import { Disk } from 'flydrive';
import { FSDriver } from 'flydrive/drivers/fs';
import { ApiError } from '../common/api-error.ts';
import { Settings, type StorageSettings } from '../common/settings.ts';

/** The photos' bytes, in a private folder or bucket. */
@Injectable()
export class PhotoFiles {
  private readonly disk: Promise<Disk>;

  constructor(settings: Settings) {
    this.disk = openDisk(settings.storage);
  }

  async write(id: string, jpegs: Record<PhotoSize, Buffer>): Promise<void> {
    const disk = await this.disk;
    await Promise.all(
      photoSizeSchema.options.map((size) =>
        disk.put(keyOf(id, size), jpegs[size], { contentType: 'image/jpeg' }),
      ),
    ).catch(reportOutage);
  }

  async read(id: string, size: PhotoSize): Promise<Uint8Array> {
    return (await this.disk).getBytes(keyOf(id, size)).catch(reportOutage);
  }

  async remove(id: string): Promise<void> {
    const disk = await this.disk;
    await Promise.all(photoSizeSchema.options.map((size) => disk.delete(keyOf(id, size))));
  }
}

function reportOutage(cause: unknown): never {
  throw new ApiError('unavailable', 'Photo storage cannot be reached', { cause, retryAfterSeconds: 5 });
}

function keyOf(id: string, size: PhotoSize): string {
  return `photos/${id.slice(0, 2)}/${id}-${size}.jpg`;
}

async function openDisk(storage: StorageSettings): Promise<Disk> {
  if (storage.kind === 'disk')
    return new Disk(new FSDriver({ location: storage.directory, visibility: 'private' }));
  // The AWS client is slow to load, so only servers that use it pay for it.
  const { S3Driver } = await import('flydrive/drivers/s3');
  const { bucket, region, endpoint, accessKeyId, secretAccessKey } = storage;
  return new Disk(
    new S3Driver({
      bucket,
      region,
      endpoint,
      forcePathStyle: endpoint !== undefined,
      credentials: { accessKeyId, secretAccessKey },
      visibility: 'private',
      supportsACL: false,
      requestHandler: { connectionTimeout: 3_000, requestTimeout: 15_000, throwOnRequestTimeout: true },
      maxAttempts: 2,
    }),
  );
}
