import { randomUUID } from 'node:crypto';
import type { Post, PostDraft } from '@chageun/domain/contracts/community';
import { searchable, searchGrams } from '@chageun/domain/rules/word-search';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, IsNull, Not } from 'typeorm';
import { UsersService } from '../auth/users.service.ts';
import { CatalogueService } from '../catalogue/catalogue.service.ts';
import type { Account } from '../common/account.ts';
import { notFound } from '../common/api-error.ts';
import { Clock } from '../common/clock.ts';
import { type RateLimit, RateLimits } from '../common/rate-limits.ts';
import { NotificationsService } from '../notifications/notifications.service.ts';
import { PhotosService } from '../photos/photos.service.ts';
import { FeedService } from './feed.service.ts';
import { lockForEdit } from './own-writing.ts';
import { PostEntity } from './post.entity.ts';

type PostContent = Pick<
  PostEntity,
  'title' | 'body' | 'images' | 'modelKey' | 'unlistedModel' | 'searchText' | 'searchGrams'
>;

const PHOTO_HOLDER = 'post';
const POSTS: RateLimit = { name: 'posts', points: 20, seconds: 3_600 };

@Injectable()
export class PostsService {
  constructor(
    private readonly database: DataSource,
    private readonly feed: FeedService,
    private readonly catalogue: CatalogueService,
    private readonly photos: PhotosService,
    private readonly notifications: NotificationsService,
    private readonly rateLimits: RateLimits,
    private readonly clock: Clock,
    users: UsersService,
  ) {
    photos.showTo(PHOTO_HOLDER, (viewer, id) => this.showsPhotosTo(viewer, id));
    // A post that outlives its author loses its photos, which go with the account.
    users.beforeRemoval((manager, authorId, { erasePosts }) =>
      erasePosts
        ? manager.delete(PostEntity, { authorId })
        : manager.update(PostEntity, { authorId }, { images: [] }),
    );
  }

  async create(
    authorId: string,
    { id = randomUUID(), ...draft }: PostDraft & { id?: string },
  ): Promise<Post> {
    await this.rateLimits.consume(POSTS, authorId);
    return this.database.transaction(async (manager) => {
      const post = { id, authorId, createdAt: this.clock.now(), ...(await this.contentOf(draft, manager)) };
      await manager.createQueryBuilder().insert().into(PostEntity).values(post).orIgnore().execute();
      const stored = await this.feed.require(authorId, id, manager);
      if (stored.authorId !== authorId) throw notFound('post');
      await this.photos.attach(manager, { kind: PHOTO_HOLDER, id }, authorId, stored.images);
      return stored;
    });
  }

  update(authorId: string, id: string, changes: Partial<PostDraft>): Promise<Post> {
    return this.database.transaction(async (manager) => {
      const before = await lockForEdit(manager, PostEntity, { id, authorId });
      const { title, body, images } = before;
      const model = before.modelKey ?? before.unlistedModel;
      const after = await this.contentOf({ title, body, images, model, ...changes }, manager);
      await manager.update(PostEntity, id, { ...after, edited: true });
      await this.photos.attach(manager, { kind: PHOTO_HOLDER, id }, authorId, after.images);
      return this.feed.require(authorId, id, manager);
    });
  }

  async remove(authorId: string, id: string): Promise<void> {
    await this.database.transaction(async (manager) => {
      const { affected } = await manager.delete(PostEntity, { id, authorId });
      if (!affected) throw notFound('post');
      await this.photos.erase(manager, PHOTO_HOLDER, [id]);
      await this.notifications.withdraw(manager, authorId, [`/posts/${id}`]);
    });
  }

  private async contentOf(
    { title, body, model, images = [] }: PostDraft,
    manager: EntityManager,
  ): Promise<PostContent> {
    const listed = model ? await this.catalogue.findModel(model, '', manager) : null;
    const unlistedModel = listed ? null : model || null;
    const parts = [title, body, listed?.name, listed?.nameEn, unlistedModel];
    const searchText = parts.map((part) => searchable(part ?? '')).join(' ');
    return {
      title,
      body,
      images,
      modelKey: listed?.key ?? null,
      unlistedModel,
      searchText,
      searchGrams: searchGrams(searchText),
    };
  }

  private async showsPhotosTo(viewer: Account, id: string): Promise<boolean> {
    if (viewer.role === 'owner') return (await this.feed.find(viewer.id, id)) !== undefined;
    return (
      viewer.role === 'engineer' &&
      this.database.manager.existsBy(PostEntity, { id, flaggedAt: Not(IsNull()) })
    );
  }
}
