import type { InboxSummary, Schedule } from '@chageun/domain/contracts/bookings';
import { holdsSlot, slotsOn } from '@chageun/domain/rules/booking-windows';
import { addDays, seoulDate, seoulInstant } from '@chageun/domain/rules/seoul-time';
import { Injectable } from '@nestjs/common';
import { And, DataSource, type EntityManager, LessThan, MoreThanOrEqual } from 'typeorm';
import { ApiError } from '../common/api-error.ts';
import { Clock } from '../common/clock.ts';
import { ShopsService } from '../shops/shops.service.ts';
import { lockDiary, selectBookings } from './booking-queries.ts';
import { BlockedSlotEntity, BookingEntity } from './booking.entity.ts';
import { BookingsService } from './bookings.service.ts';

const VISITS_FROM = `booking.shop_id = $1 AND booking.status NOT IN ('declined', 'cancelled') AND booking.slot_start >= $2`;

/** A shop's own view of its days. */
@Injectable()
export class ScheduleService {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    private readonly shops: ShopsService,
    private readonly bookings: BookingsService,
  ) {}

  async summary(shopId: string): Promise<InboxSummary> {
    await this.bookings.declineUnanswered();
    return {
      waiting: await this.database.manager.countBy(BookingEntity, { shopId, status: 'requested' }),
      days: await this.database.query<InboxSummary['days']>(
        `SELECT (slot_start AT TIME ZONE 'Asia/Seoul')::date::text AS date, count(*)::int AS visits
         FROM bookings booking WHERE ${VISITS_FROM} GROUP BY 1 ORDER BY 1`,
        [shopId, seoulInstant(seoulDate(this.clock.now()))],
      ),
    };
  }

  async day(shopId: string, date: string): Promise<Schedule> {
    await this.bookings.declineUnanswered();
    return this.read(this.database.manager, shopId, date);
  }

  setClosed(shopId: string, date: string, closed: boolean): Promise<Schedule> {
    return this.edit(shopId, date, async (manager, { slots }) => {
      const now = this.clock.now();
      const isExpected = slots.some(
        ({ booking, slotStart }) => booking && holdsSlot(booking.status) && new Date(slotStart) > now,
      );
      if (closed && isExpected)
        throw new ApiError('day_has_bookings', "Decline or cancel the day's bookings first");
      await this.shops.setClosed(manager, shopId, date, closed);
    });
  }

  setBlocked(shopId: string, slotStart: Date, blocked: boolean): Promise<Schedule> {
    return this.edit(shopId, seoulDate(slotStart), async (manager, { slots }) => {
      const slot = slots.find((listed) => listed.slotStart === slotStart.toISOString());
      if (!slot) throw new ApiError('slot_not_offered', "Not one of the shop's hourly slots");
      if (blocked && slot.booking) throw new ApiError('slot_taken', 'The slot is booked');
      if (!blocked) await manager.delete(BlockedSlotEntity, { shopId, slotStart });
      else if (!slot.blocked) await manager.insert(BlockedSlotEntity, { shopId, slotStart });
    });
  }

  private async edit(
    shopId: string,
    date: string,
    change: (manager: EntityManager, before: Schedule) => Promise<void>,
  ): Promise<Schedule> {
    await this.bookings.declineUnanswered();
    return this.database.transaction(async (manager) => {
      await lockDiary(manager, shopId);
      await change(manager, await this.read(manager, shopId, date));
      return this.read(manager, shopId, date);
    });
  }

  private async read(manager: EntityManager, shopId: string, date: string): Promise<Schedule> {
    const [from, until] = [seoulInstant(date), seoulInstant(addDays(date, 1))];
    const shop = await this.shops.get(shopId, manager);
    const visits = await selectBookings(manager, `${VISITS_FROM} AND booking.slot_start < $3`, [
      shopId,
      from,
      until,
    ]);
    const blocks = await manager.findBy(BlockedSlotEntity, {
      shopId,
      slotStart: And(MoreThanOrEqual(from), LessThan(until)),
    });
    const blocked = blocks.map(({ slotStart }) => slotStart.toISOString());
    // Visits and blocks made before the hours changed are listed even where the grid no longer has their slot.
    const starts = new Set([
      ...slotsOn(shop, date).map((slot) => slot.toISOString()),
      ...visits.map(({ slotStart }) => slotStart),
      ...blocked,
    ]);
    return {
      date,
      closed: shop.closedDates.includes(date),
      slots: [...starts].sort().map((slotStart) => ({
        slotStart,
        blocked: blocked.includes(slotStart),
        booking: visits.find((visit) => visit.slotStart === slotStart) ?? null,
      })),
    };
  }
}
