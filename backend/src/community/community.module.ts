import { Module } from '@nestjs/common';
import { AuthModule } from '../auth/auth.module.ts';
import { CatalogueModule } from '../catalogue/catalogue.module.ts';
import { NotificationsModule } from '../notifications/notifications.module.ts';
import { PhotosModule } from '../photos/photos.module.ts';
import { CommentsController } from './comments.controller.ts';
import { CommentsService } from './comments.service.ts';
import { FeedService } from './feed.service.ts';
import { MembersService } from './members.service.ts';
import { ModerationController } from './moderation.controller.ts';
import { ModerationService } from './moderation.service.ts';
import { PostsController } from './posts.controller.ts';
import { PostsService } from './posts.service.ts';

@Module({
  imports: [AuthModule, CatalogueModule, NotificationsModule, PhotosModule],
  controllers: [PostsController, CommentsController, ModerationController],
  providers: [FeedService, PostsService, CommentsService, ModerationService, MembersService],
})
export class CommunityModule {}
