import { Module } from '@nestjs/common';
import { NotificationsController } from './notifications.controller.ts';
import { NotificationsService } from './notifications.service.ts';
import { PushOutbox } from './push-outbox.service.ts';

@Module({
  controllers: [NotificationsController],
  providers: [NotificationsService, PushOutbox],
  exports: [NotificationsService],
})
export class NotificationsModule {}
