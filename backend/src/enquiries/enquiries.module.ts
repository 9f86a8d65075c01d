import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.ts';
import { LogModule } from '../log/log.module.ts';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { PhotosModule } from '../photos/photos.module.ts';
import { ShopsModule } from '../shops/shops.module.ts';
import { VehiclesModule } from '../vehicles/vehicles.module.ts';
import { EnquiriesController } from './enquiries.controller.ts';
import { EnquiriesService } from './enquiries.service.ts';

@Module({
  imports: [AuthModule, ShopsModule, VehiclesModule, LogModule, PhotosModule, NotificationsModule],
  controllers: [EnquiriesController],
  providers: [EnquiriesService],
})
export class EnquiriesModule {}
