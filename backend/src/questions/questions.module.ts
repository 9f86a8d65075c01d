import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.ts';
import { LogModule } from '../log/log.module.ts';
import { ServiceItemsModule } from '../maintenance/service-items.module.ts';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { PhotosModule } from '../photos/photos.module.ts';
import { VehiclesModule } from '../vehicles/vehicles.module.ts';
import { CarContextService } from './car-context.service.ts';
import { QuestionsController } from './questions.controller.ts';
import { QuestionsService } from './questions.service.ts';
import { QueueController } from './queue.controller.ts';
import { QueueService } from './queue.service.ts';
import { SavedRepliesService } from './saved-replies.service.ts';
import { ThreadService } from './thread.service.ts';

@Module({
  imports: [AuthModule, LogModule, NotificationsModule, PhotosModule, ServiceItemsModule, VehiclesModule],
  controllers: [QuestionsController, QueueController],
  providers: [CarContextService, QuestionsService, QueueService, SavedRepliesService, ThreadService],
})
export class QuestionsModule {}
