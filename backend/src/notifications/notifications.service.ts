import { randomUUID } from 'node:crypto';
import type { Locale, Page } from '@chageun/domain/contracts/common';
import type {
  Notification,
  NotificationKind,
  NotificationPreferences,
} from '@chageun/domain/contracts/notifications';
import { Injectable } from '@nestjs/common';
import dayjs from 'dayjs';
import { DataSource, type EntityManager, In, LessThan } from 'typeorm';
import type { Account } from '../common/account.ts';
import { Clock } from '../common/clock.ts';
import { Jobs } from '../jobs/jobs.service.ts';
import { MutedNotificationEntity, NotificationEntity } from './notification.entity.ts';
import { PushOutbox } from './push-outbox.service.ts';
import { TITLES } from './titles.ts';

const PAGE = 30;
const KEPT_DAYS = 180;

export interface Notice {
  userId: string;
  kind: NotificationKind;
  /** The path in the app that it opens. */
  link: string;
  /** It shows on a lock screen, so it holds no plate, contact details or words that someone typed. */
  text: Record<Locale, string>;
}

@Injectable()
export class NotificationsService {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    private readonly outbox: PushOutbox,
    jobs: Jobs,
  ) {
    jobs.everyHour('sweep-notifications', () =>
      database.manager.delete(NotificationEntity, {
        createdAt: LessThan(dayjs(clock.now()).subtract(KEPT_DAYS, 'day').toDate()),
      }),
    );
  }

  /** Call inside the transaction of the event that it tells of: both are kept, or neither. */
  async notify(manager: EntityManager, notices: Notice | Notice[]): Promise<void> {
    const createdAt = this.clock.now();
    const rows = [notices].flat().map((notice) => ({ ...notice, id: randomUUID(), createdAt }));
    if (!rows.length) return;
    await manager.insert(NotificationEntity, rows);
    await this.outbox.add(
      manager,
      rows.map(({ id }) => id),
    );
  }

  /** Someone who has seen the subject needs no reminder of it. */
  async markSubjectRead(manager: EntityManager, userId: string, link: string): Promise<void> {
    await manager.update(NotificationEntity, { userId, link, read: false }, { read: true });
  }

  /** Drops a person's notifications about subjects that are being deleted. */
  async withdraw(manager: EntityManager, from: string | string[], links: string[]): Promise<void> {
    await manager.delete(NotificationEntity, { userId: In([from].flat()), link: In(links) });
  }

  async list({ id: userId, locale }: Account, cursor?: string): Promise<Page<Notification>> {
    const notifications = this.database.getRepository(NotificationEntity);
    const after = cursor ? await notifications.findOneBy({ id: cursor, userId }) : undefined;
    if (after === null) return { items: [], nextCursor: null };

    const rows = await notifications.find({
      where: { userId, ...(after && { position: LessThan(after.position) }) },
      order: { position: 'DESC' },
      take: PAGE + 1,
    });
    const items = rows.slice(0, PAGE).map(({ id, kind, text, link, read, createdAt }) => ({
      id,
      kind,
      title: TITLES[kind][locale],
      body: text[locale],
      link,
      read,
      createdAt: createdAt.toISOString(),
    }));
    return { items, nextCursor: rows.length > PAGE ? (items.at(-1)?.id ?? null) : null };
  }

  countUnread(userId: string): Promise<number> {
    return this.database.manager.countBy(NotificationEntity, { userId, read: false });
  }

  async markRead(userId: string, id?: string): Promise<void> {
    await this.database.manager.update(
      NotificationEntity,
      { userId, read: false, ...(id && { id }) },
      { read: true },
    );
  }

  async preferences(userId: string): Promise<NotificationPreferences> {
    const muted = await this.database.manager.findBy(MutedNotificationEntity, { userId });
    return { muted: muted.map(({ kind }) => kind) };
  }

  async setPreference(
    userId: string,
    kind: NotificationKind,
    enabled: boolean,
  ): Promise<NotificationPreferences> {
    const muted = this.database.getRepository(MutedNotificationEntity);
    if (enabled) await muted.delete({ userId, kind });
    else await muted.createQueryBuilder().insert().values({ userId, kind }).orIgnore().execute();
    return this.preferences(userId);
  }
}
