import { Module } from '@nestjs/common';
import { LogModule } from '../log/log.module.ts';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { VehiclesModule } from '../vehicles/vehicles.module.ts';
import { MaintenanceController } from './maintenance.controller.ts';
import { RemindersService } from './reminders.service.ts';
import { ServiceHistoryService } from './service-history.service.ts';
import { ServiceItemsModule } from './service-items.module.ts';

@Module({
  imports: [ServiceItemsModule, VehiclesModule, LogModule, NotificationsModule],
  controllers: [MaintenanceController],
  providers: [ServiceHistoryService, RemindersService],
})
export class MaintenanceModule {}
