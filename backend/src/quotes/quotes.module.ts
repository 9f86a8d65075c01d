import { Module } from '@nestjs/common';
import { LogModule } from '../log/log.module.ts';
import { ServiceItemsModule } from '../maintenance/service-items.module.ts';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { PhotosModule } from '../photos/photos.module.ts';
import { RecognitionModule } from '../recognition/recognition.module.ts';
import { VehiclesModule } from '../vehicles/vehicles.module.ts';
import { QuotesController } from './quotes.controller.ts';
import { QuotesService } from './quotes.service.ts';

@Module({
  imports: [
    LogModule,
    NotificationsModule,
    PhotosModule,
    RecognitionModule,
    ServiceItemsModule,
    VehiclesModule,
  ],
  controllers: [QuotesController],
  providers: [QuotesService],
})
export class QuotesModule {}
