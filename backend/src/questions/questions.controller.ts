import type { Page } from '@chageun/domain/contracts/common';
import {
  type Question,
  questionRoutes as routes,
  type QuestionSummary,
} from '@chageun/domain/contracts/questions';
import type { InputOf, ResponseOf } from '@chageun/domain/contracts/route';
import { Controller } from '@nestjs/common';
import type { Account } from '../common/account.ts';
import { Caller, Handles, Input } from '../common/handles.ts';
import { CarContextService } from './car-context.service.ts';
import { QuestionsService } from './questions.service.ts';
import { QueueService } from './queue.service.ts';
import { ThreadService } from './thread.service.ts';

@Controller()
export class QuestionsController {
  constructor(
    private readonly questions: QuestionsService,
    private readonly threads: ThreadService,
    private readonly queue: QueueService,
    private readonly carContext: CarContextService,
  ) {}

  @Handles(routes.preview)
  async preview(
    @Caller() caller: Account,
    @Input() { query }: InputOf<typeof routes.preview>,
  ): Promise<ResponseOf<typeof routes.preview>> {
    const [context, usualWaitMinutes] = await Promise.all([
      this.carContext.describe(caller.id, query.vehicleId),
      this.queue.usualWaitMinutes(),
    ]);
    return { ...context, usualWaitMinutes };
  }

  @Handles(routes.create)
  create(@Caller() caller: Account, @Input() { body }: InputOf<typeof routes.create>): Promise<Question> {
    return this.questions.ask(caller, body);
  }

  @Handles(routes.list)
  list(
    @Caller() caller: Account,
    @Input() { query }: InputOf<typeof routes.list>,
  ): Promise<Page<QuestionSummary>> {
    return this.questions.list(caller.id, query.cursor);
  }

  @Handles(routes.unread)
  async unread(@Caller() caller: Account): Promise<ResponseOf<typeof routes.unread>> {
    return { count: await this.questions.countUnread(caller.id) };
  }

  @Handles(routes.get)
  get(@Caller() caller: Account, @Input() { params }: InputOf<typeof routes.get>): Promise<Question> {
    return this.questions.get(caller, params.id);
  }

  @Handles(routes.reply)
  reply(
    @Caller() caller: Account,
    @Input() { params, body }: InputOf<typeof routes.reply>,
  ): Promise<Question> {
    return this.threads.reply(caller, params.id, body);
  }

  @Handles(routes.markRead)
  markRead(
    @Caller() caller: Account,
    @Input() { params }: InputOf<typeof routes.markRead>,
  ): Promise<Question> {
    return this.threads.markRead(caller, params.id);
  }

  @Handles(routes.markHelpful)
  markHelpful(
    @Caller() caller: Account,
    @Input() { params, body }: InputOf<typeof routes.markHelpful>,
  ): Promise<Question> {
    return this.threads.markHelpful(caller, params.id, params.messageId, body.helpful);
  }

  @Handles(routes.close)
  close(
    @Caller() caller: Account,
    @Input() { params, body }: InputOf<typeof routes.close>,
  ): Promise<Question> {
    return this.threads.close(caller, params.id, body.resolution);
  }

  @Handles(routes.remove)
  remove(@Caller() caller: Account, @Input() { params }: InputOf<typeof routes.remove>): Promise<void> {
    return this.questions.remove(caller, params.id);
  }
}
