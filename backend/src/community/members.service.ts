import type { BlockedUser } from '@chageun/domain/contracts/moderation';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { ApiError, notFound } from '../common/api-error.ts';
import { Clock } from '../common/clock.ts';
import { CommentEntity } from './comment.entity.ts';
import { BlockEntity, RulesAcceptanceEntity } from './member.entity.ts';
import { PostEntity } from './post.entity.ts';

@Injectable()
export class MembersService {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
  ) {}

  hasAcceptedRules(userId: string): Promise<boolean> {
    return this.database.manager.existsBy(RulesAcceptanceEntity, { userId });
  }

  async acceptRules(userId: string): Promise<void> {
    const acceptance = { userId, acceptedAt: this.clock.now() };
    await this.database
      .createQueryBuilder()
      .insert()
      .into(RulesAcceptanceEntity)
      .values(acceptance)
      .orIgnore()
      .execute();
  }

  blockedBy(blockerId: string): Promise<BlockedUser[]> {
    return this.database.query<BlockedUser[]>(
      `SELECT id, display_name AS "displayName" FROM blocks JOIN users ON id = blocked_id
       WHERE blocker_id = $1 ORDER BY display_name, id`,
      [blockerId],
    );
  }

  async block(blockerId: string, blockedId: string): Promise<void> {
    const { manager } = this.database;
    if (blockerId === blockedId) throw new ApiError('own_content', 'You cannot block yourself');
    // The list of blocked people shows names, so it takes only those who have made theirs public.
    const written = { authorId: blockedId };
    if (!(await manager.existsBy(PostEntity, written)) && !(await manager.existsBy(CommentEntity, written))) {
      throw notFound('member');
    }
    await manager
      .createQueryBuilder()
      .insert()
      .into(BlockEntity)
      .values({ blockerId, blockedId })
      .orIgnore()
      .execute();
  }

  async unblock(blockerId: string, blockedId: string): Promise<void> {
    await this.database.manager.delete(BlockEntity, { blockerId, blockedId });
  }
}
