import { randomUUID } from 'node:crypto';
import type { NewSavedReply, SavedReply } from '@chageun/domain/contracts/question-queue';
import { QUESTION_LIMITS } from '@chageun/domain/contracts/questions';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import { ApiError, notFound } from '../common/api-error.ts';
import { SavedReplyEntity } from './saved-reply.entity.ts';

@Injectable()
export class SavedRepliesService {
  constructor(private readonly database: DataSource) {}

  list(engineerId: string): Promise<SavedReply[]> {
    return this.database.manager.find(SavedReplyEntity, {
      where: { engineerId },
      order: { cause: 'ASC', body: 'ASC' },
    });
  }

  save(engineerId: string, reply: NewSavedReply): Promise<SavedReply> {
    return this.database.transaction(async (manager) => {
      await manager.delete(SavedReplyEntity, { engineerId, body: reply.body });
      if ((await manager.countBy(SavedReplyEntity, { engineerId })) >= QUESTION_LIMITS.savedReplies)
        throw new ApiError(
          'saved_replies_full',
          `At most ${QUESTION_LIMITS.savedReplies} replies can be saved`,
        );
      const saved = { ...reply, id: randomUUID() };
      await manager.insert(SavedReplyEntity, { ...saved, engineerId });
      return saved;
    });
  }

  async remove(engineerId: string, id: string): Promise<void> {
    const { affected } = await this.database.manager.delete(SavedReplyEntity, { id, engineerId });
    if (!affected) throw notFound('saved reply');
  }
}
