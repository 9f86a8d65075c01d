import {
  type CasePage,
  type CaseState,
  type Decision,
  type ModerationCase,
  REPORTS_TO_HIDE,
  type WritingKind,
} from '@chageun/domain/contracts/moderation';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager, type EntityTarget } from 'typeorm';
import { ApiError, notFound } from '../common/api-error.ts';
import { Clock } from '../common/clock.ts';
import { type RateLimit, RateLimits } from '../common/rate-limits.ts';
import { isoInstant, selectPage, SqlValues } from '../database/select-page.ts';
import { NotificationsService } from '../notifications/notifications.service.ts';
import { CommentEntity } from './comment.entity.ts';
import { CommentsService } from './comments.service.ts';
import { FeedService } from './feed.service.ts';
import { FlagEntity } from './flag.entity.ts';
import { visibilityText } from './moderation-messages.ts';
import { PostEntity } from './post.entity.ts';
import { type WritingColumns, writingFrom } from './writing-columns.ts';

type Subject = WritingColumns & { kind: WritingKind; postId?: string };

const ENTITY: Record<WritingKind, EntityTarget<WritingColumns>> = {
  post: PostEntity,
  comment: CommentEntity,
};
const FLAGS: RateLimit = { name: 'reports', points: 60, seconds: 3_600 };
const PAGE_SIZE = 30;

const FLAGGED = `(
  SELECT 'post' AS kind, id, author_id, body, visibility, edited, created_at, flagged_at, title, images FROM posts
  UNION ALL
  SELECT 'comment', id, author_id, body, visibility, edited, created_at, flagged_at,
         (SELECT title FROM posts WHERE posts.id = comments.post_id), '{}'::text[] FROM comments
) flagged`;
const IN_STATE: Record<CaseState, string> = {
  waiting: `flagged_at IS NOT NULL AND visibility <> 'removed'`,
  removed: `flagged_at IS NOT NULL AND visibility = 'removed'`,
};

function flagsOf({ kind, id }: Subject): { postId: string } | { commentId: string } {
  return kind === 'post' ? { postId: id } : { commentId: id };
}

@Injectable()
export class ModerationService {
  constructor(
    private readonly database: DataSource,
    private readonly feed: FeedService,
    private readonly comments: CommentsService,
    private readonly notifications: NotificationsService,
    private readonly rateLimits: RateLimits,
    private readonly clock: Clock,
  ) {}

  async flag(reporterId: string, kind: WritingKind, id: string, reason?: string): Promise<void> {
    await this.rateLimits.consume(FLAGS, reporterId);
    await this.database.transaction(async (manager) => {
      const { authorId } = await (kind === 'post' ? this.feed : this.comments).require(
        reporterId,
        id,
        manager,
      );
      if (authorId === reporterId) throw new ApiError('own_content', `You cannot report your own ${kind}`);
      const subject = await this.lock(manager, kind, id);
      const flag = { ...flagsOf(subject), reporterId, reason: reason || 'other' };
      await manager.createQueryBuilder().insert().into(FlagEntity).values(flag).orIgnore().execute();
      const standing = await manager.countBy(FlagEntity, { ...flagsOf(subject), overruled: false });
      if (standing > 0 && !subject.flaggedAt)
        await manager.update(ENTITY[kind], id, { flaggedAt: this.clock.now() });
      if (standing >= REPORTS_TO_HIDE && subject.visibility === 'visible')
        await this.setVisibility(manager, subject, 'hidden');
    });
  }

  async queue(state: CaseState, cursor?: string): Promise<CasePage> {
    const page = await selectPage<ModerationCase>(this.database.manager, {
      columns: `${writingFrom('flagged')}, kind, title, images, ${isoInstant('flagged_at')} AS "flaggedAt",
        ARRAY(SELECT reason FROM flags WHERE flagged.id IN (post_id, comment_id) AND NOT overruled ORDER BY reason) AS reasons`,
      from: FLAGGED,
      where: [IN_STATE[state]],
      values: new SqlValues(),
      orderBy: ['flagged.flagged_at', 'flagged.id'],
      oldestFirst: state === 'waiting',
      size: PAGE_SIZE,
      cursor,
    });
    const [{ count }] = await this.database.query<[{ count: number }]>(
      `SELECT count(*)::integer FROM ${FLAGGED} WHERE ${IN_STATE.waiting}`,
    );
    return { ...page, waitingCount: count };
  }

  async decide(kind: WritingKind, id: string, decision: Decision): Promise<void> {
    await this.database.transaction(async (manager) => {
      const subject = await this.lock(manager, kind, id);
      if (!subject.flaggedAt) throw notFound(kind);
      await this.setVisibility(manager, subject, decision === 'remove' ? 'removed' : 'visible');
      if (decision === 'remove') return;
      await manager.update(ENTITY[kind], id, { flaggedAt: null });
      await manager.update(FlagEntity, flagsOf(subject), { overruled: true });
    });
  }

  /** Reports that arrive together are counted one after another. */
  private async lock(manager: EntityManager, kind: WritingKind, id: string): Promise<Subject> {
    const row = await manager.findOne(ENTITY[kind], { where: { id }, lock: { mode: 'for_no_key_update' } });
    if (!row) throw notFound(kind);
    return Object.assign(row, { kind });
  }

  private async setVisibility(
    manager: EntityManager,
    subject: Subject,
    visibility: Subject['visibility'],
  ): Promise<void> {
    if (subject.visibility === visibility) return;
    await manager.update(ENTITY[subject.kind], subject.id, { visibility });
    if (!subject.authorId) return;
    await this.notifications.notify(manager, {
      userId: subject.authorId,
      kind: 'community',
      link: `/posts/${subject.postId ?? subject.id}`,
      text: visibilityText(subject.kind, visibility),
    });
  }
}
