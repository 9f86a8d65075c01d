import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.ts';
import { VehiclesModule } from '../vehicles/vehicles.module.ts';
import { PhotoFiles } from './photo-files.ts';
import { PhotosController } from './photos.controller.ts';
import { PhotosService } from './photos.service.ts';

@Module({
  imports: [AuthModule, VehiclesModule],
  controllers: [PhotosController],
  providers: [PhotoFiles, PhotosService],
  exports: [PhotosService],
})
export class PhotosModule {}
