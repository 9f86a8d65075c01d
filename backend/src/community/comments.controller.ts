import type { Page } from '@chageun/domain/contracts/common';
import { type Comment, commentRoutes } from '@chageun/domain/contracts/community';
import type { InputOf } from '@chageun/domain/contracts/route';
import { Controller } from '@nestjs/common';
import type { Account } from '../common/account.ts';
import { Caller, Handles, Input } from '../common/handles.ts';
import { CommentsService } from './comments.service.ts';

@Controller()
export class CommentsController {
  constructor(private readonly comments: CommentsService) {}

  @Handles(commentRoutes.list)
  list(
    @Caller() caller: Account,
    @Input() { params, query }: InputOf<typeof commentRoutes.list>,
  ): Promise<Page<Comment>> {
    return this.comments.page(caller.id, params.id, query.cursor);
  }

  @Handles(commentRoutes.create)
  create(
    @Caller() caller: Account,
    @Input() { params, body }: InputOf<typeof commentRoutes.create>,
  ): Promise<Comment> {
    return this.comments.create(caller.id, params.id, body);
  }

  @Handles(commentRoutes.update)
  update(
    @Caller() caller: Account,
    @Input() { params, body }: InputOf<typeof commentRoutes.update>,
  ): Promise<Comment> {
    return this.comments.update(caller.id, params.id, body.body);
  }

  @Handles(commentRoutes.remove)
  remove(
    @Caller() caller: Account,
    @Input() { params }: InputOf<typeof commentRoutes.remove>,
  ): Promise<void> {
    return this.comments.remove(caller.id, params.id);
  }

  @Handles(commentRoutes.markSolution)
  markSolution(
    @Caller() caller: Account,
    @Input() { params, body }: InputOf<typeof commentRoutes.markSolution>,
  ): Promise<void> {
    return this.comments.markSolution(caller.id, params.id, body.commentId);
  }
}
