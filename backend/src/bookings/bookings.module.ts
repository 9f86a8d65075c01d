import { Module } from '@nestjs/common';
import { ServiceItemsModule } from '../maintenance/service-items.module.ts';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { ShopsModule } from '../shops/shops.module.ts';
import { VehiclesModule } from '../vehicles/vehicles.module.ts';
import { BookingNotices } from './booking-notices.service.ts';
import { BookingsController } from './bookings.controller.ts';
import { BookingsService } from './bookings.service.ts';
import { ScheduleController } from './schedule.controller.ts';
import { ScheduleService } from './schedule.service.ts';
import { SlotsService } from './slots.service.ts';

@Module({
  imports: [NotificationsModule, ServiceItemsModule, ShopsModule, VehiclesModule],
  controllers: [BookingsController, ScheduleController],
  providers: [BookingNotices, BookingsService, ScheduleService, SlotsService],
})
export class BookingsModule {}
