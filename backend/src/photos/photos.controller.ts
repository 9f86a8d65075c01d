import { photoRoutes, type UploadedPhoto } from '@chageun/domain/contracts/photos';
import type { InputOf } from '@chageun/domain/contracts/route';
import { Controller, Header, StreamableFile } from '@nestjs/common';
import type { Account } from '../common/account.ts';
import { Caller, Handles, Input } from '../common/handles.ts';
import { UploadedImage } from '../common/uploaded-image.ts';
import { PhotosService } from './photos.service.ts';

@Controller()
export class PhotosController {
  constructor(private readonly photos: PhotosService) {}

  @Handles(photoRoutes.upload)
  upload(@Caller() caller: Account, @UploadedImage() image: Buffer): Promise<UploadedPhoto> {
    return this.photos.store(caller.id, image);
  }

  // A browser's cache must not show the photo to the next person who signs in.
  @Handles(photoRoutes.download)
  @Header('Cache-Control', 'private, max-age=3600')
  @Header('Vary', 'Authorization, Origin')
  async download(
    @Caller() caller: Account,
    @Input() { params, query }: InputOf<typeof photoRoutes.download>,
  ): Promise<StreamableFile> {
    return new StreamableFile(await this.photos.read(caller, params.id, query.size), { type: 'image/jpeg' });
  }
}
