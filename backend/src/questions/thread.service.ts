import { randomUUID } from 'node:crypto';
import {
  type NewReply,
  type Question,
  QUESTION_LIMITS,
  type SuggestedItem,
  suggestedItemSchema,
} from '@chageun/domain/contracts/questions';
import { dangerSignsIn, standingSigns } from '@chageun/domain/rules/safety';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { UsersService } from '../auth/users.service.ts';
import type { Account } from '../common/account.ts';
import { ApiError, notFound } from '../common/api-error.ts';
import { ServiceItemsService } from '../maintenance/service-items.service.ts';
import { NotificationsService } from '../notifications/notifications.service.ts';
import { PhotosService } from '../photos/photos.service.ts';
import { answerNotice, closedNotice, consoleLink, followUpNotice, threadLink } from './notices.ts';
import { QuestionMessageEntity } from './question-message.entity.ts';
import { claimed, foundBy, type QuestionChanges, queued, UNCLAIMED } from './question-state.ts';
import type { QuestionEntity } from './question.entity.ts';
import { MESSAGE_PHOTO_HOLDER, QuestionsService } from './questions.service.ts';

type Words = Pick<
  QuestionMessageEntity,
  'questionId' | 'id' | 'position' | 'authorRole' | 'body' | 'images' | 'at'
> & {
  authorId: string;
};

/** What the two sides say and do in a question's thread. */
@Injectable()
export class ThreadService {
  constructor(
    private readonly questions: QuestionsService,
    private readonly notifications: NotificationsService,
    private readonly photos: PhotosService,
    private readonly serviceItems: ServiceItemsService,
    users: UsersService,
  ) {
    // An engineer's words outlive their account, but their photos go with it. The author is cleared here:
    // left to the foreign key, PostgreSQL would recheck these rows after an owner's questions have gone.
    users.beforeRemoval((manager, authorId) =>
      manager.update(QuestionMessageEntity, { authorId }, { authorId: null, images: [] }),
    );
  }

  reply(author: Account, questionId: string, reply: NewReply): Promise<Question> {
    const { id = randomUUID(), body, images } = reply;
    return this.questions.change(author, questionId, async (question, at, manager) => {
      const sentBefore = await manager.findOneBy(QuestionMessageEntity, { id });
      if (sentBefore?.questionId === questionId) return {};
      if (sentBefore) throw notFound('message');
      const position = await manager.countBy(QuestionMessageEntity, { questionId });
      if (position >= QUESTION_LIMITS.messages)
        throw new ApiError('thread_full', `A thread holds at most ${QUESTION_LIMITS.messages} messages`);

      const holder = { kind: MESSAGE_PHOTO_HOLDER, id, vehicleId: question.vehicleId };
      await this.photos.attach(manager, holder, author.id, images);
      const words = {
        questionId,
        id,
        position,
        authorId: author.id,
        authorRole: author.role,
        body,
        images,
        at,
      };
      return author.role === 'engineer'
        ? this.answer(manager, question, words, reply)
        : this.followUp(manager, question, words);
    });
  }

  /** An owner may close again, to say what fixed it after an engineer has closed. */
  close(caller: Account, id: string, resolution: string): Promise<Question> {
    return this.questions.change(caller, id, async (question, now, manager) => {
      const closed: QuestionChanges = {
        ...UNCLAIMED,
        ...foundBy(question.searchText, resolution),
        status: 'closed',
        closedBy: question.closedBy ?? caller.role,
        resolution: resolution || question.resolution,
        updatedAt: now,
      };
      if (caller.role !== 'engineer') return closed;
      const changes = { ...claimed(question, caller.id, now), ...closed, unread: true };
      await this.notifications.notify(manager, closedNotice(question));
      return changes;
    });
  }

  markRead(owner: Account, id: string): Promise<Question> {
    return this.questions.change(owner, id, async (_question, _now, manager) => {
      await this.notifications.markSubjectRead(manager, owner.id, threadLink(id));
      return { unread: false };
    });
  }

  markHelpful(owner: Account, questionId: string, id: string, helpful: boolean): Promise<Question> {
    return this.questions.change(owner, questionId, async (_question, _now, manager) => {
      const { affected } = await manager.update(
        QuestionMessageEntity,
        { questionId, id, authorRole: 'engineer' },
        { helpful },
      );
      if (!affected) throw notFound('answer');
      return {};
    });
  }

  private async answer(
    manager: EntityManager,
    question: QuestionEntity,
    words: Words,
    { urgency, cause, serviceItemIds }: NewReply,
  ): Promise<QuestionChanges> {
    const claim = claimed(question, words.authorId, words.at);
    const serviceItems = await this.suggest(manager, question, serviceItemIds);
    await manager.insert(QuestionMessageEntity, { ...words, urgency, cause: cause || null, serviceItems });
    await this.notifications.notify(manager, answerNotice(question, urgency));
    await this.notifications.markSubjectRead(manager, words.authorId, consoleLink(question.id));
    return {
      ...claim,
      ...foundBy(question.searchText, cause, words.body),
      status: 'answered',
      unread: true,
      urgency: urgency ?? question.urgency,
      cause: cause || question.cause,
      answeredBy: words.authorId,
      firstAnsweredAt: question.firstAnsweredAt ?? words.at,
      updatedAt: words.at,
    };
  }

  /** The engineer who answered is told, but may have gone home, so anyone can take the question again. */
  private async followUp(
    manager: EntityManager,
    question: QuestionEntity,
    words: Words,
  ): Promise<QuestionChanges> {
    const reopens = question.status !== 'open';
    await manager.insert(QuestionMessageEntity, words);
    if (reopens && question.answeredBy)
      await this.notifications.notify(manager, followUpNotice(question.id, question.answeredBy));
    const raised = dangerSignsIn(words.body);
    const dangerSigns = [...new Set([...standingSigns(question), ...raised])];
    return {
      ...queued(reopens ? words.at : question.waitingSince, dangerSigns),
      ...foundBy(question.searchText, words.body),
      ...(reopens && UNCLAIMED),
      // An earlier "keep an eye on it" did not know of this sign.
      ...(raised.length > 0 && question.urgency !== 'stop' && { urgency: null }),
      closedBy: null,
      resolution: null,
      updatedAt: words.at,
    };
  }

  private async suggest(
    manager: EntityManager,
    { car }: QuestionEntity,
    ids: string[],
  ): Promise<SuggestedItem[]> {
    const guide = ids.length ? await this.serviceItems.forVehicle(car, manager) : [];
    return [...new Set(ids)].map((id) => {
      const item = guide.find((listed) => listed.id === id);
      if (!item) throw new ApiError('invalid_request', "serviceItemIds: Not in this car's guide");
      return suggestedItemSchema.parse(item);
    });
  }
}
