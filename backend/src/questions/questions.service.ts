import { randomUUID } from 'node:crypto';
import type { Page } from '@chageun/domain/contracts/common';
import type { NewQuestion, Question, QuestionSummary } from '@chageun/domain/contracts/questions';
import { dangerSignsIn } from '@chageun/domain/rules/safety';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import type { Account } from '../common/account.ts';
import { Clock } from '../common/clock.ts';
import { type RateLimit, RateLimits } from '../common/rate-limits.ts';
import { selectPage, SqlValues } from '../database/select-page.ts';
import { NotificationsService } from '../notifications/notifications.service.ts';
import { PhotosService } from '../photos/photos.service.ts';
import { VehiclesService } from '../vehicles/vehicles.service.ts';
import { CarContextService } from './car-context.service.ts';
import { consoleLink, threadLink } from './notices.ts';
import { QuestionMessageEntity } from './question-message.entity.ts';
import { lockQuestion, selectThread, SUMMARY_COLUMNS, visibleTo } from './question-queries.ts';
import { foundBy, type QuestionChanges, queued } from './question-state.ts';
import { QuestionEntity } from './question.entity.ts';

const ASKING: RateLimit = { name: 'questions', points: 30, seconds: 3_600 };
const PHOTO_HOLDER = 'question';
export const MESSAGE_PHOTO_HOLDER = 'question-message';

type Change = (
  question: QuestionEntity,
  now: Date,
  manager: EntityManager,
) => QuestionChanges | Promise<QuestionChanges>;

@Injectable()
export class QuestionsService {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    private readonly rateLimits: RateLimits,
    private readonly carContext: CarContextService,
    private readonly photos: PhotosService,
    private readonly notifications: NotificationsService,
    vehicles: VehiclesService,
  ) {
    const maySee = (viewer: Account, id: string): Promise<boolean> =>
      database.manager.existsBy(QuestionEntity, { id, ...visibleTo(viewer) });
    photos.showTo(PHOTO_HOLDER, maySee);
    photos.showTo(MESSAGE_PHOTO_HOLDER, async (viewer, id) => {
      const message = await database.manager.findOneBy(QuestionMessageEntity, { id });
      return message !== null && maySee(viewer, message.questionId);
    });
    vehicles.beforeRemoval(async (manager, { id: vehicleId }) => {
      const questions = await manager.find(QuestionEntity, {
        select: { id: true, ownerId: true, answeredBy: true },
        where: { vehicleId },
      });
      await this.withdrawNotices(manager, questions);
    });
  }

  async ask(owner: Account, { id = randomUUID(), includeHistory, ...asked }: NewQuestion): Promise<Question> {
    const { car, mileageKm, recentWork } = await this.carContext.describe(owner.id, asked.vehicleId);
    await this.rateLimits.consume(ASKING, owner.id);
    const now = this.clock.now();
    return this.database.transaction(async (manager) => {
      const { raw: inserted }: { raw: unknown[] } = await manager
        .createQueryBuilder()
        .insert()
        .into(QuestionEntity)
        .values({
          ...asked,
          ...queued(now, dangerSignsIn(asked.body, asked.lamps)),
          ...foundBy(car.maker, car.model, car.makerEn, car.modelEn, asked.body),
          id,
          ownerId: owner.id,
          car,
          mileageKm,
          recentWork: includeHistory ? recentWork : null,
          createdAt: now,
          updatedAt: now,
        })
        .orIgnore()
        .returning('id')
        .execute();
      if (inserted.length)
        await this.photos.attach(
          manager,
          { kind: PHOTO_HOLDER, id, vehicleId: asked.vehicleId },
          owner.id,
          asked.images,
        );
      return selectThread(manager, owner, id, now);
    });
  }

  get(viewer: Account, id: string): Promise<Question> {
    return selectThread(this.database.manager, viewer, id, this.clock.now());
  }

  list(ownerId: string, cursor: string | undefined): Promise<Page<QuestionSummary>> {
    const values = new SqlValues();
    return selectPage(this.database.manager, {
      columns: SUMMARY_COLUMNS,
      from: 'questions q',
      where: [`q.owner_id = ${values.add(ownerId)}`],
      values,
      orderBy: ['q.updated_at', 'q.id'],
      size: 30,
      cursor,
    });
  }

  countUnread(ownerId: string): Promise<number> {
    return this.database.manager.countBy(QuestionEntity, { ownerId, unread: true });
  }

  /** Every change to a question goes through here, one at a time, and answers with the thread as it then is. */
  change(caller: Account, id: string, change: Change): Promise<Question> {
    return this.database.transaction(async (manager) => {
      const question = await lockQuestion(manager, caller, id);
      const now = this.clock.now();
      const changes = await change(question, now, manager);
      if (Object.keys(changes).length) await manager.update(QuestionEntity, id, changes);
      return selectThread(manager, caller, id, now);
    });
  }

  private withdrawNotices(manager: EntityManager, questions: QuestionEntity[]): Promise<void> {
    return this.notifications.withdraw(
      manager,
      questions.flatMap(({ ownerId, answeredBy }) => [ownerId, answeredBy ?? ownerId]),
      questions.flatMap(({ id }) => [threadLink(id), consoleLink(id)]),
    );
  }

  remove(owner: Account, id: string): Promise<void> {
    return this.database.transaction(async (manager) => {
      await this.withdrawNotices(manager, [await lockQuestion(manager, owner, id)]);
      const messages = await manager.find(QuestionMessageEntity, {
        select: { id: true },
        where: { questionId: id },
      });
      await this.photos.erase(
        manager,
        MESSAGE_PHOTO_HOLDER,
        messages.map((message) => message.id),
      );
      await this.photos.erase(manager, PHOTO_HOLDER, [id]);
      await manager.delete(QuestionEntity, id);
    });
  }
}
