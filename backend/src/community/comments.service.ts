import { randomUUID } from 'node:crypto';
import type { Page } from '@chageun/domain/contracts/common';
import type { Comment } from '@chageun/domain/contracts/community';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import { UsersService } from '../auth/users.service.ts';
import { ApiError, notFound } from '../common/api-error.ts';
import { Clock } from '../common/clock.ts';
import { type RateLimit, RateLimits } from '../common/rate-limits.ts';
import { selectPage, SqlValues } from '../database/select-page.ts';
import { NotificationsService } from '../notifications/notifications.service.ts';
import { CommentEntity } from './comment.entity.ts';
import { FeedService } from './feed.service.ts';
import { lockForEdit } from './own-writing.ts';
import { PostEntity } from './post.entity.ts';
import { seenBy, writingFrom } from './writing-columns.ts';

const PAGE_SIZE = 50;
const COMMENTS: RateLimit = { name: 'comments', points: 120, seconds: 3_600 };
const COLUMNS = `${writingFrom('comments')}, comments.post_id AS "postId", comments.is_solution AS "isSolution"`;
const NEW_COMMENT_TEXT = { ko: '내 글에 새 댓글이 달렸어요.', en: 'Someone commented on your post.' };

@Injectable()
export class CommentsService {
  constructor(
    private readonly database: DataSource,
    private readonly feed: FeedService,
    private readonly notifications: NotificationsService,
    private readonly rateLimits: RateLimits,
    private readonly clock: Clock,
    users: UsersService,
  ) {
    users.beforeRemoval(async (manager, authorId, { erasePosts }) => {
      if (erasePosts) await manager.delete(CommentEntity, { authorId });
    });
  }

  async page(viewerId: string, postId: string, cursor?: string): Promise<Page<Comment>> {
    const { manager } = this.database;
    const post = await this.feed.require(viewerId, postId);
    if (post.authorId === viewerId)
      await this.notifications.markSubjectRead(manager, viewerId, `/posts/${postId}`);
    const values = new SqlValues();
    return selectPage<Comment>(manager, {
      columns: COLUMNS,
      from: 'comments',
      where: [`comments.post_id = ${values.add(postId)}`, seenBy('comments', values.add(viewerId))],
      values,
      orderBy: ['comments.created_at', 'comments.id'],
      size: PAGE_SIZE,
      cursor,
    });
  }

  async create(
    authorId: string,
    postId: string,
    { id = randomUUID(), body }: { id?: string; body: string },
  ): Promise<Comment> {
    await this.rateLimits.consume(COMMENTS, authorId);
    return this.database.transaction(async (manager) => {
      const post = await this.feed.require(authorId, postId, manager);
      if (post.visibility !== 'visible')
        throw new ApiError('content_closed', 'A hidden post takes no comments');
      const added = await manager.query<unknown[]>(
        `INSERT INTO comments (id, post_id, author_id, body, created_at) VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (id) DO NOTHING RETURNING id`,
        [id, postId, authorId, body, this.clock.now()],
      );
      const stored = await this.require(authorId, id, manager);
      if (stored.authorId !== authorId || stored.postId !== postId) throw notFound('comment');
      if (added.length === 0) return stored;
      if (post.authorId && post.authorId !== authorId && (await this.find(post.authorId, id, manager))) {
        await this.notifications.notify(manager, {
          userId: post.authorId,
          kind: 'community',
          link: `/posts/${postId}`,
          text: NEW_COMMENT_TEXT,
        });
      }
      return stored;
    });
  }

  update(authorId: string, id: string, body: string): Promise<Comment> {
    return this.database.transaction(async (manager) => {
      await lockForEdit(manager, CommentEntity, { id, authorId });
      await manager.update(CommentEntity, id, { body, edited: true });
      return this.require(authorId, id, manager);
    });
  }

  async remove(authorId: string, id: string): Promise<void> {
    const { affected } = await this.database.manager.delete(CommentEntity, { id, authorId });
    if (!affected) throw notFound('comment');
  }

  async markSolution(authorId: string, postId: string, commentId: string | null): Promise<void> {
    await this.database.transaction(async (manager) => {
      await lockForEdit(manager, PostEntity, { id: postId, authorId });
      await manager.update(CommentEntity, { postId, isSolution: true }, { isSolution: false });
      if (commentId === null) return;
      if ((await this.find(authorId, commentId, manager))?.postId !== postId) throw notFound('comment');
      await manager.update(CommentEntity, commentId, { isSolution: true });
    });
  }

  async require(viewerId: string, id: string, manager: EntityManager): Promise<Comment> {
    const comment = await this.find(viewerId, id, manager);
    if (!comment) throw notFound('comment');
    return comment;
  }

  private async find(viewerId: string, id: string, manager: EntityManager): Promise<Comment | undefined> {
    const [comment] = await manager.query<Comment[]>(
      `SELECT ${COLUMNS} FROM comments JOIN posts ON posts.id = comments.post_id
       WHERE comments.id = $2 AND ${seenBy('comments', '$1')} AND ${seenBy('posts', '$1')}`,
      [viewerId, id],
    );
    return comment;
  }
}
