import {
  type BlockedUser,
  type CasePage,
  memberRoutes,
  moderationRoutes,
} from '@chageun/domain/contracts/moderation';
import type { InputOf } from '@chageun/domain/contracts/route';
import { Controller } from '@nestjs/common';
import type { Account } from '../common/account.ts';
import { Caller, Handles, Input } from '../common/handles.ts';
import { MembersService } from './members.service.ts';
import { ModerationService } from './moderation.service.ts';

@Controller()
export class ModerationController {
  constructor(
    private readonly members: MembersService,
    private readonly moderation: ModerationService,
  ) {}

  @Handles(moderationRoutes.flagPost)
  flagPost(
    @Caller() caller: Account,
    @Input() { params, body }: InputOf<typeof moderationRoutes.flagPost>,
  ): Promise<void> {
    return this.moderation.flag(caller.id, 'post', params.id, body.reason);
  }

  @Handles(moderationRoutes.flagComment)
  flagComment(
    @Caller() caller: Account,
    @Input() { params, body }: InputOf<typeof moderationRoutes.flagComment>,
  ): Promise<void> {
    return this.moderation.flag(caller.id, 'comment', params.id, body.reason);
  }

  @Handles(moderationRoutes.queue)
  queue(@Input() { query }: InputOf<typeof moderationRoutes.queue>): Promise<CasePage> {
    return this.moderation.queue(query.state, query.cursor);
  }

  @Handles(moderationRoutes.decide)
  decide(@Input() { params, body }: InputOf<typeof moderationRoutes.decide>): Promise<void> {
    return this.moderation.decide(params.kind, params.id, body.decision);
  }

  @Handles(memberRoutes.rules)
  async rules(@Caller() caller: Account): Promise<{ accepted: boolean }> {
    return { accepted: await this.members.hasAcceptedRules(caller.id) };
  }

  @Handles(memberRoutes.acceptRules)
  acceptRules(@Caller() caller: Account): Promise<void> {
    return this.members.acceptRules(caller.id);
  }

  @Handles(memberRoutes.blocked)
  async blocked(@Caller() caller: Account): Promise<{ items: BlockedUser[] }> {
    return { items: await this.members.blockedBy(caller.id) };
  }

  @Handles(memberRoutes.block)
  block(@Caller() caller: Account, @Input() { params }: InputOf<typeof memberRoutes.block>): Promise<void> {
    return this.members.block(caller.id, params.id);
  }

  @Handles(memberRoutes.unblock)
  unblock(
    @Caller() caller: Account,
    @Input() { params }: InputOf<typeof memberRoutes.unblock>,
  ): Promise<void> {
    return this.members.unblock(caller.id, params.id);
  }
}
