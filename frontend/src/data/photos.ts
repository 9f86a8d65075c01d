import { photoRoutes, type UploadedPhoto } from '@chageun/domain/contracts/photos';
import { device } from '../device';
import { call, type CallOptions } from './client';

export async function uploadPhoto(uri: string, options?: CallOptions): Promise<UploadedPhoto> {
  return call(photoRoutes.upload, {}, { ...options, form: await device().camera.asUpload(uri) });
}
