import type { Page } from '@chageun/domain/contracts/common';
import {
  type QueueCounts,
  queueRoutes,
  type SavedReply,
  savedReplyRoutes,
} from '@chageun/domain/contracts/question-queue';
import type { Question, QuestionSummary } from '@chageun/domain/contracts/questions';
import type { InputOf } from '@chageun/domain/contracts/route';
import { Controller } from '@nestjs/common';
import type { Account } from '../common/account.ts';
import { Caller, Handles, Input } from '../common/handles.ts';
import { QueueService } from './queue.service.ts';
import { SavedRepliesService } from './saved-replies.service.ts';

@Controller()
export class QueueController {
  constructor(
    private readonly queue: QueueService,
    private readonly savedReplies: SavedRepliesService,
  ) {}

  @Handles(queueRoutes.list)
  list(
    @Caller() caller: Account,
    @Input() { query }: InputOf<typeof queueRoutes.list>,
  ): Promise<Page<QuestionSummary>> {
    return this.queue.list(caller.id, query);
  }

  @Handles(queueRoutes.counts)
  counts(@Caller() caller: Account): Promise<QueueCounts> {
    return this.queue.counts(caller.id);
  }

  @Handles(queueRoutes.earlier)
  async earlier(
    @Input() { params }: InputOf<typeof queueRoutes.earlier>,
  ): Promise<{ items: QuestionSummary[] }> {
    return { items: await this.queue.earlier(params.id) };
  }

  @Handles(queueRoutes.claim)
  claim(
    @Caller() caller: Account,
    @Input() { params }: InputOf<typeof queueRoutes.claim>,
  ): Promise<Question> {
    return this.queue.claim(caller, params.id);
  }

  @Handles(queueRoutes.release)
  release(
    @Caller() caller: Account,
    @Input() { params }: InputOf<typeof queueRoutes.release>,
  ): Promise<Question> {
    return this.queue.release(caller, params.id);
  }

  @Handles(savedReplyRoutes.list)
  async listSavedReplies(@Caller() caller: Account): Promise<{ items: SavedReply[] }> {
    return { items: await this.savedReplies.list(caller.id) };
  }

  @Handles(savedReplyRoutes.save)
  saveReply(
    @Caller() caller: Account,
    @Input() { body }: InputOf<typeof savedReplyRoutes.save>,
  ): Promise<SavedReply> {
    return this.savedReplies.save(caller.id, body);
  }

  @Handles(savedReplyRoutes.remove)
  removeSavedReply(
    @Caller() caller: Account,
    @Input() { params }: InputOf<typeof savedReplyRoutes.remove>,
  ): Promise<void> {
    return this.savedReplies.remove(caller.id, params.id);
  }
}
