import { type BookableDay, type Booking, bookingRoutes, type Slot } from '@chageun/domain/contracts/bookings';
import type { Page } from '@chageun/domain/contracts/common';
import type { InputOf } from '@chageun/domain/contracts/route';
import { Controller } from '@nestjs/common';
import type { Account } from '../common/account.ts';
import { Caller, Handles, Input } from '../common/handles.ts';
import { BookingsService } from './bookings.service.ts';
import { SlotsService } from './slots.service.ts';

type Sent<Name extends keyof typeof bookingRoutes> = InputOf<(typeof bookingRoutes)[Name]>;

@Controller()
export class BookingsController {
  constructor(
    private readonly bookings: BookingsService,
    private readonly slots: SlotsService,
  ) {}

  @Handles(bookingRoutes.days)
  async days(
    @Caller() caller: Account,
    @Input() { params }: Sent<'days'>,
  ): Promise<{ items: BookableDay[] }> {
    return { items: await this.slots.days(caller, params.id) };
  }

  @Handles(bookingRoutes.slots)
  async slotsOn(
    @Caller() caller: Account,
    @Input() { params, query }: Sent<'slots'>,
  ): Promise<{ items: Slot[] }> {
    return { items: await this.slots.on(caller, params.id, query.date) };
  }

  @Handles(bookingRoutes.create)
  create(@Caller() caller: Account, @Input() { body }: Sent<'create'>): Promise<Booking> {
    return this.slots.request(caller.id, body);
  }

  @Handles(bookingRoutes.list)
  list(@Caller() caller: Account, @Input() { query }: Sent<'list'>): Promise<Page<Booking>> {
    return this.bookings.list(caller, query.view, query.cursor);
  }

  @Handles(bookingRoutes.get)
  get(@Caller() caller: Account, @Input() { params }: Sent<'get'>): Promise<Booking> {
    return this.bookings.get(caller, params.id);
  }

  @Handles(bookingRoutes.confirm)
  confirm(@Caller() caller: Account, @Input() { params }: Sent<'confirm'>): Promise<Booking> {
    return this.bookings.take(caller, params.id, 'confirm');
  }

  @Handles(bookingRoutes.decline)
  decline(@Caller() caller: Account, @Input() { params, body }: Sent<'decline'>): Promise<Booking> {
    return this.bookings.take(caller, params.id, 'decline', body.reason);
  }

  @Handles(bookingRoutes.cancel)
  cancel(@Caller() caller: Account, @Input() { params, body }: Sent<'cancel'>): Promise<Booking> {
    return this.bookings.take(caller, params.id, 'cancel', body.reason);
  }

  @Handles(bookingRoutes.complete)
  complete(@Caller() caller: Account, @Input() { params }: Sent<'complete'>): Promise<Booking> {
    return this.bookings.take(caller, params.id, 'complete');
  }
}
