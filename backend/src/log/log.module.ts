import { Module } from '@nestjs/common';
import { PhotosModule } from '../photos/photos.module.ts';
import { VehiclesModule } from '../vehicles/vehicles.module.ts';
import { LogSyncService } from './log-sync.service.ts';
import { LogController } from './log.controller.ts';
import { LogService } from './log.service.ts';

@Module({
  imports: [VehiclesModule, PhotosModule],
  controllers: [LogController],
  providers: [LogService, LogSyncService],
  exports: [LogService],
})
export class LogModule {}
