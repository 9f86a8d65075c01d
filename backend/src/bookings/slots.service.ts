import {
  type BookableDay,
  type Booking,
  type BookingRequest,
  type Slot,
  UPCOMING_BOOKINGS_PER_OWNER,
} from '@chageun/domain/contracts/bookings';
import type { Shop } from '@chageun/domain/contracts/shops';
import {
  answerDeadline,
  bookableDates,
  isInBookingWindow,
  isSlotOf,
  slotsOn,
} from '@chageun/domain/rules/booking-windows';
import { HOUR_MS } from '@chageun/domain/rules/seoul-time';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import type { Account } from '../common/account.ts';
import { ApiError, notFound } from '../common/api-error.ts';
import { Clock } from '../common/clock.ts';
import { ServiceItemsService } from '../maintenance/service-items.service.ts';
import { ShopsService } from '../shops/shops.service.ts';
import { VehiclesService } from '../vehicles/vehicles.service.ts';
import { BookingNotices } from './booking-notices.service.ts';
import { HOLDS_SLOT, lockDiary, selectBookings } from './booking-queries.ts';
import { BookingEntity } from './booking.entity.ts';
import { BookingsService } from './bookings.service.ts';

/** Which slots are free, and the request that takes one. */
@Injectable()
export class SlotsService {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    private readonly shops: ShopsService,
    private readonly vehicles: VehiclesService,
    private readonly serviceItems: ServiceItemsService,
    private readonly bookings: BookingsService,
    private readonly notices: BookingNotices,
  ) {}

  async on(caller: Account, shopId: string, date: string): Promise<Slot[]> {
    return (await this.slotsByDate(caller, shopId))(date);
  }

  async days(caller: Account, shopId: string): Promise<BookableDay[]> {
    const slotsOf = await this.slotsByDate(caller, shopId);
    return bookableDates(this.clock.now()).map((date) => {
      const slots = slotsOf(date);
      return { date, open: slots.length > 0, freeSlots: slots.filter(({ free }) => free).length };
    });
  }

  async request(
    ownerId: string,
    { shopId, vehicleId, services, note, ...request }: BookingRequest,
  ): Promise<Booking> {
    const slotStart = new Date(request.slotStart);
    await this.bookings.declineUnanswered();
    return this.database.transaction(async (manager) => {
      const vehicle = await this.vehicles.requireOwned(ownerId, vehicleId, manager);
      if (vehicle.status !== 'active') throw notFound('active vehicle');
      await lockDiary(manager, ownerId);
      await lockDiary(manager, shopId);

      const now = this.clock.now();
      const upcoming = await selectBookings(
        manager,
        `booking.owner_id = $1 AND ${HOLDS_SLOT} AND booking.slot_start > $2`,
        [ownerId, now],
      );
      const retried = upcoming.find(
        (held) =>
          held.shopId === shopId &&
          held.vehicleId === vehicleId &&
          held.slotStart === slotStart.toISOString(),
      );
      if (retried) return retried;

      await this.requireFree(manager, await this.shops.requireCertified(shopId, manager), slotStart);
      if (upcoming.length >= UPCOMING_BOOKINGS_PER_OWNER) {
        throw new ApiError(
          'too_many_bookings',
          `An owner holds at most ${UPCOMING_BOOKINGS_PER_OWNER} upcoming bookings`,
        );
      }

      const items = await this.serviceItems.forVehicle(vehicle, manager);
      const saved = await manager.save(BookingEntity, {
        shopId,
        vehicleId,
        ownerId,
        slotStart,
        services: [...new Set(services)],
        serviceItems: items
          .filter(({ key }) => services.includes(key))
          .map(({ id, key, name, nameEn }) => ({ id, key, name, nameEn })),
        note: note || null,
        createdAt: now,
        answerBy: answerDeadline(now, slotStart),
      });
      const [booking] = (await selectBookings(manager, 'booking.id = $1', [saved.id])) as [Booking];
      await this.notices.announce(manager, [booking]);
      return booking;
    });
  }

  private async requireFree(manager: EntityManager, shop: Shop, slotStart: Date): Promise<void> {
    if (!isSlotOf(shop, slotStart) || !isInBookingWindow(slotStart, this.clock.now())) {
      throw new ApiError(
        'slot_not_offered',
        "Not one of the shop's hourly slots from 2 hours to 60 days ahead",
      );
    }
    if (overlapsAny(await this.takenTimes(manager, shop.id), slotStart))
      throw new ApiError('slot_taken', 'The slot is taken');
  }

  private async slotsByDate(caller: Account, shopId: string): Promise<(date: string) => Slot[]> {
    await this.bookings.declineUnanswered();
    const shop = await this.shops.getFor(caller, shopId);
    if (!shop.certified) throw notFound('certified shop');
    const taken = await this.takenTimes(this.database.manager, shopId);
    const now = this.clock.now();
    return (date) =>
      slotsOn(shop, date).map((slot) => ({
        slotStart: slot.toISOString(),
        free: isInBookingWindow(slot, now) && !overlapsAny(taken, slot),
      }));
  }

  private async takenTimes(manager: EntityManager, shopId: string): Promise<number[]> {
    const rows = await manager.query<{ start: Date }[]>(
      `SELECT slot_start AS start FROM bookings booking WHERE shop_id = $1 AND slot_start > $2 AND ${HOLDS_SLOT}
       UNION ALL SELECT slot_start FROM blocked_slots WHERE shop_id = $1 AND slot_start > $2`,
      [shopId, this.clock.now()],
    );
    return rows.map(({ start }) => start.getTime());
  }
}

/** Overlap and not equality, since a shop that moves its opening by half an hour keeps its earlier bookings. */
function overlapsAny(takenTimes: number[], slot: Date): boolean {
  return takenTimes.some((taken) => Math.abs(taken - slot.getTime()) < HOUR_MS);
}
