import { randomUUID } from 'node:crypto';
import type { Locale } from '@chageun/domain/contracts/common';
import type { ServiceItem } from '@chageun/domain/contracts/maintenance';
import {
  type NewQuote,
  type NewQuoteLine,
  type Quote,
  quotedCarSchema,
  type QuoteLine,
  type QuotePage,
  type QuoteQuery,
  type QuoteReview,
  type ScannedQuote,
} from '@chageun/domain/contracts/quotes';
import { countsAsHigh, heldAgainst, serviceItemFor } from '@chageun/domain/rules/quote-flag';
import { Injectable } from '@nestjs/common';
import { DataSource } from 'typeorm';
import type { Account } from '../common/account.ts';
import { ApiError, notFound } from '../common/api-error.ts';
import { Clock } from '../common/clock.ts';
import { type RateLimit, RateLimits } from '../common/rate-limits.ts';
import { isoInstant, selectPage, SqlValues } from '../database/select-page.ts';
import { LogService } from '../log/log.service.ts';
import { ServiceItemsService } from '../maintenance/service-items.service.ts';
import { NotificationsService } from '../notifications/notifications.service.ts';
import { PhotosService } from '../photos/photos.service.ts';
import { RecognitionService } from '../recognition/recognition.service.ts';
import { VehiclesService } from '../vehicles/vehicles.service.ts';
import { QuoteEntity } from './quote.entity.ts';

const PHOTO_HOLDER = 'quote';
const QUOTES_PER_PAGE = 30;
const NEW_QUOTES: RateLimit = { name: 'quotes', points: 60, seconds: 3_600 };
const LISTED_COLUMNS = `id, vehicle_id AS "vehicleId", car, image_url AS "imageUrl", lines, note, status, comment,
  vat_included AS "vatIncluded", shop_name AS "shopName", reviewer_id AS "reviewerId",
  ${isoInstant('created_at')} AS "createdAt", ${isoInstant('reviewed_at')} AS "reviewedAt"`;

@Injectable()
export class QuotesService {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    private readonly rateLimits: RateLimits,
    private readonly vehicles: VehiclesService,
    private readonly log: LogService,
    private readonly serviceItems: ServiceItemsService,
    private readonly photos: PhotosService,
    private readonly recognition: RecognitionService,
    private readonly notifications: NotificationsService,
  ) {
    photos.showTo(PHOTO_HOLDER, ({ role }) => Promise.resolve(role === 'engineer'));
  }

  async readPhoto(owner: Account, image: Buffer): Promise<ScannedQuote> {
    const [{ url }, reading] = await this.photos.storeWhile(owner.id, image, () =>
      this.recognition.readQuote(image),
    );
    return { ...reading, imageUrl: url };
  }

  async create(owner: Account, { id = randomUUID(), ...sent }: NewQuote): Promise<Quote> {
    const vehicle = await this.vehicles.requireOwned(owner.id, sent.vehicleId);
    await this.rateLimits.consume(NEW_QUOTES, owner.id);
    const [serviceItems, mileageKm] = await Promise.all([
      this.serviceItems.forVehicle(vehicle),
      this.log.mileage(vehicle),
    ]);
    const row = {
      ...sent,
      id,
      ownerId: owner.id,
      car: quotedCarSchema.parse({ ...vehicle, mileageKm }),
      lines: sent.lines.map((line) => checked(line, serviceItems, sent.vatIncluded)),
      status: 'pending' as const,
      createdAt: this.clock.now(),
    };
    await this.database.transaction(async (manager) => {
      const added = await manager
        .createQueryBuilder()
        .insert()
        .into(QuoteEntity)
        .values(row)
        .orIgnore()
        .returning('id')
        .execute();
      if ((added.raw as unknown[]).length === 0 || sent.imageUrl === null) return;
      await this.photos.attach(manager, { kind: PHOTO_HOLDER, id, vehicleId: vehicle.id }, owner.id, [
        sent.imageUrl,
      ]);
    });
    return this.get(owner, id);
  }

  async get(caller: Account, id: string): Promise<Quote> {
    const row = await this.requireVisible(caller, id);
    if (row.status === 'reviewed')
      await this.notifications.markSubjectRead(this.database.manager, caller.id, linkTo(id));
    return toQuote(row);
  }

  async list(caller: Account, { status, cursor }: QuoteQuery): Promise<QuotePage> {
    const { manager } = this.database;
    const { ownerId } = visibleTo(caller);
    const values = new SqlValues();
    const [page, pendingCount] = await Promise.all([
      selectPage<Quote>(manager, {
        columns: LISTED_COLUMNS,
        from: 'quotes',
        where: [ownerId && `owner_id = ${values.add(ownerId)}`, status && `status = ${values.add(status)}`],
        values,
        orderBy: ['created_at', 'id'],
        oldestFirst: status === 'pending',
        size: QUOTES_PER_PAGE,
        cursor,
      }),
      manager.countBy(QuoteEntity, { ...visibleTo(caller), status: 'pending' }),
    ]);
    return { ...page, pendingCount };
  }

  async review(engineer: Account, id: string, review: QuoteReview): Promise<Quote> {
    const quote = await this.requireVisible(engineer, id);
    // The same engineer again, after a lost answer.
    if (quote.reviewerId === engineer.id) return toQuote(quote);
    const serviceItems = await this.serviceItems.forVehicle(quote.car);
    const lines = quote.lines.map((line, index): QuoteLine => {
      const { verdict, serviceItemId = line.serviceItemId } = review.lines[index] ?? {};
      if (!verdict || review.lines.length > quote.lines.length) {
        throw new ApiError('invalid_request', `Give one verdict for each of the ${quote.lines.length} lines`);
      }
      const corrected = serviceItemId !== line.serviceItemId;
      return {
        ...(corrected ? checked({ ...line, serviceItemId }, serviceItems, quote.vatIncluded) : line),
        verdict,
      };
    });
    const changes = {
      lines,
      status: 'reviewed' as const,
      reviewerId: engineer.id,
      comment: review.comment || null,
      reviewedAt: this.clock.now(),
    };
    await this.database.transaction(async (manager) => {
      const { affected } = await manager.update(QuoteEntity, { id, status: 'pending' }, changes);
      if (!affected) throw new ApiError('quote_reviewed', 'Another engineer has reviewed this quote');
      await this.notifications.notify(manager, {
        userId: quote.ownerId,
        kind: 'quotes',
        link: linkTo(id),
        text: reviewedText(lines),
      });
    });
    return toQuote({ ...quote, ...changes });
  }

  async remove(owner: Account, id: string): Promise<void> {
    await this.database.transaction(async (manager) => {
      const { affected } = await manager.delete(QuoteEntity, { id, ownerId: owner.id });
      if (!affected) throw notFound('quote');
      await this.photos.erase(manager, PHOTO_HOLDER, [id]);
      await this.notifications.withdraw(manager, owner.id, [linkTo(id)]);
    });
  }

  private async requireVisible(caller: Account, id: string): Promise<QuoteEntity> {
    const row = await this.database.manager.findOneBy(QuoteEntity, { ...visibleTo(caller), id });
    if (!row) throw notFound('quote');
    return row;
  }
}

function linkTo(id: string): string {
  return `/quotes/${id}`;
}

function reviewedText(lines: QuoteLine[]): Record<Locale, string> {
  const high = lines.filter(countsAsHigh).length;
  if (high === 0) return { ko: '정비사가 견적 검토를 마쳤어요.', en: 'An engineer has reviewed your quote.' };
  return {
    ko: `견적 검토 결과, 비싼 항목이 ${high}개 있어요.`,
    en: `An engineer found ${high} high ${high === 1 ? 'price' : 'prices'} in your quote.`,
  };
}

function visibleTo({ id, role }: Account): { ownerId?: string } {
  return role === 'engineer' ? {} : { ownerId: id };
}

function checked(line: NewQuoteLine, serviceItems: ServiceItem[], vatIncluded: boolean): QuoteLine {
  const serviceItem = serviceItemFor(line, serviceItems);
  if (line.serviceItemId && !serviceItem) throw notFound('service item for this car');
  return heldAgainst(line, serviceItem, vatIncluded);
}

function toQuote({ ownerId: _ownerId, createdAt, reviewedAt, ...row }: QuoteEntity): Quote {
  return { ...row, createdAt: createdAt.toISOString(), reviewedAt: reviewedAt?.toISOString() ?? null };
}
