import { readdir } from 'node:fs/promises';
import { photoIdOf, photoRoutes } from '@chageun/domain/contracts/photos';
import sharp from 'sharp';
import type { Person, TestServer } from './server.ts';

export function plainPhoto(): Promise<Buffer> {
  return sharp({ create: { width: 64, height: 64, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
}

export async function uploadPlainPhoto(sender: Person): Promise<string> {
  return (await sender.call(photoRoutes.upload, { image: await plainPhoto() })).url;
}

export async function canSeePhoto(viewer: Person, url: string): Promise<boolean> {
  return (await viewer.attempt(photoRoutes.download, { params: { id: photoIdOf(url) } })).status === 200;
}

export async function hasPhotoFiles(server: TestServer, url: string): Promise<boolean> {
  const files = await readdir(server.storageDirectory, { recursive: true, withFileTypes: true });
  return files.some((file) => file.isFile() && (file.parentPath + file.name).includes(photoIdOf(url)));
}
