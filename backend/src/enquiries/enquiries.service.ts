import { randomUUID } from 'node:crypto';
import type { Page } from '@chageun/domain/contracts/common';
import type { Enquiry, EnquirySummary, NewEnquiry } from '@chageun/domain/contracts/enquiries';
import type { NewMessage } from '@chageun/domain/contracts/messages';
import { Injectable } from '@nestjs/common';
import { Any, DataSource, type EntityManager } from 'typeorm';
import { UsersService } from '../auth/users.service.ts';
import type { Account } from '../common/account.ts';
import { notFound } from '../common/api-error.ts';
import { Clock } from '../common/clock.ts';
import { RateLimits } from '../common/rate-limits.ts';
import { LogService } from '../log/log.service.ts';
import { NotificationsService } from '../notifications/notifications.service.ts';
import { PhotosService } from '../photos/photos.service.ts';
import { ShopsService } from '../shops/shops.service.ts';
import { VehiclesService } from '../vehicles/vehicles.service.ts';
import { countUnread, selectEnquiries } from './enquiry-queries.ts';
import { EnquiryEntity, EnquiryMessageEntity } from './enquiry.entity.ts';

const PHOTO_HOLDER = 'enquiry-message';
const NEW_ENQUIRIES = { name: 'enquiries', points: 30, seconds: 24 * 60 * 60 };
const MESSAGES = { name: 'enquiry messages', points: 240, seconds: 60 * 60 };

const linkTo = (id: string): string => `/enquiries/${id}`;

@Injectable()
export class EnquiriesService {
  constructor(
    private readonly database: DataSource,
    private readonly shops: ShopsService,
    private readonly vehicles: VehiclesService,
    private readonly log: LogService,
    private readonly photos: PhotosService,
    private readonly notifications: NotificationsService,
    private readonly rateLimits: RateLimits,
    private readonly clock: Clock,
    users: UsersService,
  ) {
    photos.showTo(PHOTO_HOLDER, async (viewer, messageId) => {
      const message = await database.manager.findOneBy(EnquiryMessageEntity, { id: messageId });
      return (
        message !== null &&
        (await selectEnquiries(database.manager, viewer, { id: message.enquiryId })).items.length > 0
      );
    });
    users.beforeRemoval((manager, ownerId) => this.forget(manager, ownerId));
    // A former employee's words stay in the thread, but their photos go with their account.
    users.beforeRemoval((manager, authorId) =>
      manager.update(EnquiryMessageEntity, { authorId }, { authorId: null, images: [] }),
    );
  }

  list(caller: Account, cursor?: string): Promise<Page<EnquirySummary>> {
    return selectEnquiries(this.database.manager, caller, { cursor });
  }

  countUnread(caller: Account): Promise<{ count: number }> {
    return countUnread(this.database.manager, caller);
  }

  async open(caller: Account, id: string): Promise<Enquiry> {
    const { manager } = this.database;
    const enquiry = await requireVisible(manager, caller, id);
    if (enquiry.unread) {
      await manager.update(EnquiryEntity, { id, answered: enquiry.answered }, { seen: true });
      await this.notifications.markSubjectRead(manager, caller.id, linkTo(id));
    }
    const rows = await manager.find(EnquiryMessageEntity, {
      where: { enquiryId: id },
      order: { position: 'ASC' },
    });
    const messages = rows.map(({ enquiryId: _enquiryId, position: _position, at, ...message }) => ({
      ...message,
      at: at.toISOString(),
    }));
    return { ...enquiry, unread: false, messages };
  }

  async create(
    owner: Account,
    { id = randomUUID(), shopId, vehicleId, contactPhone, ...message }: NewEnquiry,
  ): Promise<Enquiry> {
    await this.rateLimits.consume(NEW_ENQUIRIES, owner.id);
    await this.shops.requireCertified(shopId);
    const mileageKm = vehicleId
      ? await this.log.mileage(await this.vehicles.requireOwned(owner.id, vehicleId))
      : null;
    const enquiry = {
      id,
      ownerId: owner.id,
      shopId,
      vehicleId,
      mileageKm,
      contactPhone: contactPhone || null,
      updatedAt: this.clock.now(),
    };
    await this.database.transaction(async (manager) => {
      await manager.createQueryBuilder().insert().into(EnquiryEntity).values(enquiry).orIgnore().execute();
      await this.addMessage(manager, owner, id, { ...message, id });
    });
    return this.open(owner, id);
  }

  async reply(author: Account, id: string, message: NewMessage): Promise<Enquiry> {
    await this.rateLimits.consume(MESSAGES, author.id);
    await this.database.transaction((manager) => this.addMessage(manager, author, id, message));
    return this.open(author, id);
  }

  private async addMessage(
    manager: EntityManager,
    author: Account,
    enquiryId: string,
    { id = randomUUID(), body, images }: NewMessage,
  ): Promise<void> {
    const { shop } = await requireVisible(manager, author, enquiryId);
    const enquiry = await manager.findOne(EnquiryEntity, {
      where: { id: enquiryId },
      lock: { mode: 'for_no_key_update' },
    });
    if (!enquiry || (await manager.existsBy(EnquiryMessageEntity, { id }))) return;

    const at = this.clock.now();
    const answered = author.role === 'shop';
    await manager.insert(EnquiryMessageEntity, {
      id,
      enquiryId,
      authorId: author.id,
      authorRole: author.role,
      body,
      images,
      at,
    });
    await manager.update(EnquiryEntity, enquiryId, { answered, seen: false, updatedAt: at });
    await this.photos.attach(manager, { kind: PHOTO_HOLDER, id }, author.id, images);

    const readers = answered
      ? [{ userId: enquiry.ownerId }]
      : await this.shops.staff(manager, [enquiry.shopId]);
    const text = answered
      ? { ko: `${shop.name}에서 답장을 보냈어요.`, en: `${shop.name} has replied.` }
      : { ko: '고객이 문의를 남겼어요.', en: 'A customer has written to you.' };
    await this.notifications.notify(
      manager,
      readers.map(({ userId }) => ({ userId, kind: 'enquiries', link: linkTo(enquiryId), text })),
    );
  }

  /** The rows go with the owner's account. This removes the shops' photos and notifications too. */
  private async forget(manager: EntityManager, ownerId: string): Promise<void> {
    const enquiries = await manager.findBy(EnquiryEntity, { ownerId });
    const ids = enquiries.map(({ id }) => id);
    const messages = await manager.findBy(EnquiryMessageEntity, { enquiryId: Any(ids) });
    await this.photos.erase(
      manager,
      PHOTO_HOLDER,
      messages.map(({ id }) => id),
    );
    const staff = await this.shops.staff(
      manager,
      enquiries.map(({ shopId }) => shopId),
    );
    await this.notifications.withdraw(
      manager,
      staff.map(({ userId }) => userId),
      ids.map(linkTo),
    );
  }
}

async function requireVisible(manager: EntityManager, caller: Account, id: string): Promise<EnquirySummary> {
  const [enquiry] = (await selectEnquiries(manager, caller, { id })).items;
  if (!enquiry) throw notFound('enquiry');
  return enquiry;
}
