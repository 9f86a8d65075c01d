import { Module } from '@nestjs/common';
import { CatalogueModule } from '../catalogue/catalogue.module.ts';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { PhotosModule } from '../photos/photos.module.ts';
import { LookupReportsController } from './lookup-reports.controller.ts';
import { LookupReportsService } from './lookup-reports.service.ts';

@Module({
  imports: [CatalogueModule, NotificationsModule, PhotosModule],
  controllers: [LookupReportsController],
  providers: [LookupReportsService],
})
export class LookupReportsModule {}
