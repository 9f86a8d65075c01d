import type { Booking, BookingStatus, BookingView } from '@chageun/domain/contracts/bookings';
import type { Page } from '@chageun/domain/contracts/common';
import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { type BookingStep, holdsSlot, stepsOpenTo } from '@chageun/domain/rules/booking-windows';
import { seoulDate, seoulInstant } from '@chageun/domain/rules/seoul-time';
import { Injectable } from '@nestjs/common';
import { DataSource, type EntityManager } from 'typeorm';
import type { Account } from '../common/account.ts';
import { ApiError, notFound } from '../common/api-error.ts';
import { Clock } from '../common/clock.ts';
import { selectPage, SqlValues } from '../database/select-page.ts';
import { Jobs } from '../jobs/jobs.service.ts';
import { VehiclesService } from '../vehicles/vehicles.service.ts';
import { BookingNotices } from './booking-notices.service.ts';
import { BOOKING_COLUMNS, BOOKING_TABLES, HOLDS_SLOT, partyOf, selectBookings } from './booking-queries.ts';
import { BookingEntity } from './booking.entity.ts';

const PAGE = 30;
const EXPIRED_AT_ONCE = 500;
const STATUS_AFTER: Record<BookingStep, BookingStatus> = {
  confirm: 'confirmed',
  decline: 'declined',
  cancel: 'cancelled',
  complete: 'completed',
};

/** A booking's life after it has been requested. */
@Injectable()
export class BookingsService {
  constructor(
    private readonly database: DataSource,
    private readonly clock: Clock,
    private readonly notices: BookingNotices,
    vehicles: VehiclesService,
    jobs: Jobs,
  ) {
    jobs.everyMinute('expire-bookings', () => this.declineUnanswered());
    vehicles.beforeRemoval((manager, vehicle) => this.cancelVisitsOf(manager, vehicle));
  }

  async list(caller: Account, view?: BookingView, cursor?: string): Promise<Page<Booking>> {
    await this.declineUnanswered();
    const party = partyOf(caller);
    const values = new SqlValues();
    const where = [`${party.column} = ${values.add(party.id)}`];
    if (view === 'requests') where.push(`booking.status = 'requested'`);
    else if (view) {
      // A visit stays upcoming for the rest of its day, while the car may still be at the shop.
      const today = values.add(seoulInstant(seoulDate(this.clock.now())));
      where.push(`${view === 'past' ? 'NOT' : ''} (${HOLDS_SLOT} AND booking.slot_start >= ${today})`);
    }
    return selectPage(this.database.manager, {
      columns: BOOKING_COLUMNS,
      from: BOOKING_TABLES,
      where,
      values,
      orderBy: [view === 'requests' ? 'booking.answer_by' : 'booking.slot_start', 'booking.id'],
      oldestFirst: view === 'requests' || view === 'upcoming',
      size: PAGE,
      cursor,
    });
  }

  async get(caller: Account, id: string): Promise<Booking> {
    await this.declineUnanswered();
    const booking = await requireOwn(this.database.manager, caller, id);
    await this.notices.markSeen(this.database.manager, caller.id, booking);
    return booking;
  }

  async take(caller: Account, id: string, step: BookingStep, reason?: string): Promise<Booking> {
    const { side } = partyOf(caller);
    if (step === 'cancel' && side === 'shop' && !reason) {
      throw new ApiError('invalid_request', 'reason: A shop must give one', {
        fields: { reason: 'Required' },
      });
    }
    await this.declineUnanswered();
    return this.database.transaction(async (manager) => {
      const booking = await requireOwn(manager, caller, id, 'FOR UPDATE OF booking');
      const status = STATUS_AFTER[step];
      const now = this.clock.now();
      // A retry after a lost answer.
      if (booking.status === status) return booking;
      if (!stepsOpenTo(side, booking, now).includes(step)) {
        throw side === 'owner' && holdsSlot(booking.status)
          ? new ApiError('too_late_to_cancel', 'A visit can be cancelled until 2 hours before it starts')
          : new ApiError('booking_changed', `Cannot ${step} this ${booking.status} booking now`);
      }
      const moment = step === 'confirm' ? { confirmedAt: now } : { endedAt: now, endedBy: side, reason };
      await this.change(manager, [booking], { status, ...moment });
      return requireOwn(manager, caller, id);
    });
  }

  /** Also runs before each read and step, so that a late sweep changes nothing. Servers share the rows between them. */
  async declineUnanswered(): Promise<void> {
    const now = this.clock.now();
    const overdue = `booking.status = 'requested' AND booking.answer_by <= $1
                     LIMIT ${EXPIRED_AT_ONCE} FOR UPDATE OF booking SKIP LOCKED`;
    while (
      (await this.database.query<unknown[]>(`SELECT FROM bookings booking WHERE ${overdue}`, [now])).length >
      0
    ) {
      await this.database.transaction(async (manager) => {
        const expired = await selectBookings(manager, overdue, [now]);
        await this.change(manager, expired, { status: 'declined', endedBy: 'deadline', endedAt: now });
      });
    }
  }

  private async cancelVisitsOf(manager: EntityManager, vehicle: Vehicle): Promise<void> {
    const now = this.clock.now();
    const bookings = await selectBookings(manager, 'booking.vehicle_id = $1 FOR UPDATE OF booking', [
      vehicle.id,
    ]);
    await this.notices.withdraw(manager, vehicle.ownerId, bookings);
    await this.change(
      manager,
      bookings.filter(({ status, slotStart }) => holdsSlot(status) && new Date(slotStart) > now),
      { status: 'cancelled', endedBy: 'owner', endedAt: now, vehicleId: null, ownerId: null, note: null },
    );
  }

  private async change(
    manager: EntityManager,
    bookings: Booking[],
    changes: Partial<BookingEntity>,
  ): Promise<void> {
    if (bookings.length === 0) return;
    const ids = bookings.map(({ id }) => id);
    await manager.update(BookingEntity, ids, changes);
    await this.notices.announce(manager, await selectBookings(manager, 'booking.id = ANY($1)', [ids]));
  }
}

async function requireOwn(manager: EntityManager, caller: Account, id: string, lock = ''): Promise<Booking> {
  const party = partyOf(caller);
  const [booking] = await selectBookings(manager, `booking.id = $1 AND ${party.column} = $2 ${lock}`, [
    id,
    party.id,
  ]);
  if (!booking) throw notFound('booking');
  return booking;
}
