import { randomUUID } from 'node:crypto';
import type { User } from '@chageun/domain/contracts/auth';
import { type Booking, bookingRoutes } from '@chageun/domain/contracts/bookings';
import { type Shop, shopRoutes } from '@chageun/domain/contracts/shops';
import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import {
  answerDeadline,
  bookableDates,
  holdsSlot,
  isInBookingWindow,
  slotsOn,
} from '@chageun/domain/rules/booking-windows';
import { areasNamed, areasOf, suggestAreas } from '@chageun/domain/rules/district';
import { distanceKm } from '@chageun/domain/rules/geography';
import { addDays, seoulDate, seoulInstant } from '@chageun/domain/rules/seoul-time';
import { type MemoryApi, refuse } from './api.ts';

export const SAMPLE_SHOP: Shop = {
  id: randomUUID(),
  name: '한결모터스',
  lat: 37.504,
  lng: 127.035,
  district: '서울특별시 강남구',
  districtEn: 'Gangnam-gu, Seoul',
  address: '서울특별시 강남구 샘플로 12',
  phone: '02-0000-0101',
  services: ['엔진오일', '브레이크'],
  certified: true,
  rating: 4.8,
  hours: 'mon-sun 09:00-18:00',
  closedDates: [],
};
const AREAS = areasOf([{ name: SAMPLE_SHOP.district, nameEn: SAMPLE_SHOP.districtEn, shopCount: 1 }]);

/** By default, a request for 10:00 in two days. */
export function addBooking(api: MemoryApi, vehicle: Vehicle, details: Partial<Booking> = {}): Booking {
  const now = new Date();
  const slotStart = details.slotStart ?? seoulInstant(addDays(seoulDate(now), 2), 600).toISOString();
  const booking: Booking = {
    id: randomUUID(),
    shopId: SAMPLE_SHOP.id,
    shop: SAMPLE_SHOP,
    vehicleId: vehicle.id,
    car: vehicle,
    ownerId: vehicle.ownerId,
    ownerName: '샘플 차주',
    slotStart,
    services: ['엔진오일'],
    serviceItems: [],
    note: null,
    status: 'requested',
    createdAt: now.toISOString(),
    answerBy: answerDeadline(now, slotStart).toISOString(),
    confirmedAt: null,
    endedAt: null,
    endedBy: null,
    reason: null,
    ...details,
  };
  api.table<Booking>('bookings').set(booking.id, booking);
  return booking;
}

export function serve(api: MemoryApi): void {
  const shops = api.table<Shop>('shops').set(SAMPLE_SHOP.id, SAMPLE_SHOP);
  api.on(shopRoutes.get, ({ params }) => shops.get(params.id) ?? refuse('not_found'));
  api.on(shopRoutes.districts, ({ query }) => ({ items: suggestAreas(query.typed, AREAS) }));
  api.on(shopRoutes.find, ({ query: { district, lat = 0, lng = 0 } }) => {
    if (!district)
      return {
        items: [{ ...SAMPLE_SHOP, distanceKm: distanceKm({ lat, lng }, SAMPLE_SHOP) }],
        districts: [],
      };
    const districts = areasNamed(district, AREAS);
    return { items: districts.length === 1 ? [{ ...SAMPLE_SHOP, distanceKm: null }] : [], districts };
  });

  const bookings = api.table<Booking>('bookings');
  const own = (caller: User): Booking[] =>
    [...bookings.values()].filter(({ ownerId }) => caller.role === 'shop' || ownerId === caller.id);
  const one = (caller: User, id: string): Booking =>
    own(caller).find((booking) => booking.id === id) ?? refuse('not_found');
  const isFree = (start: string): boolean =>
    isInBookingWindow(start, new Date()) &&
    ![...bookings.values()].some(({ slotStart, status }) => slotStart === start && holdsSlot(status));
  const startsOn = (date: string): string[] => slotsOn(SAMPLE_SHOP, date).map((slot) => slot.toISOString());
  const end = (caller: User, id: string, status: Booking['status'], reason: string | null = null): Booking =>
    Object.assign(one(caller, id), {
      status,
      reason,
      endedAt: new Date().toISOString(),
      endedBy: caller.role,
    });

  api.on(bookingRoutes.days, () => ({
    items: bookableDates(new Date())
      .slice(0, 7)
      .map((date) => ({ date, open: true, freeSlots: startsOn(date).filter(isFree).length })),
  }));
  api.on(bookingRoutes.slots, ({ query }) => ({
    items: startsOn(query.date).map((slotStart) => ({ slotStart, free: isFree(slotStart) })),
  }));
  api.on(bookingRoutes.create, ({ body }) => {
    if (!isFree(body.slotStart)) refuse('slot_taken');
    return addBooking(api, api.table<Vehicle>('vehicles').get(body.vehicleId) ?? refuse('not_found'), {
      ...body,
      note: body.note || null,
    });
  });
  api.on(bookingRoutes.list, ({ query: { view } }, caller) => ({
    items: own(caller).filter(({ status }) =>
      view === 'requests' ? status === 'requested' : holdsSlot(status) === (view !== 'past'),
    ),
    nextCursor: null,
  }));
  api.on(bookingRoutes.get, ({ params }, caller) => one(caller, params.id));
  api.on(bookingRoutes.confirm, ({ params }, caller) =>
    Object.assign(one(caller, params.id), { status: 'confirmed', confirmedAt: new Date().toISOString() }),
  );
  api.on(bookingRoutes.decline, ({ params, body }, caller) =>
    end(caller, params.id, 'declined', body.reason),
  );
  api.on(bookingRoutes.cancel, ({ params, body }, caller) =>
    end(caller, params.id, 'cancelled', body.reason),
  );
  api.on(bookingRoutes.complete, ({ params }, caller) => end(caller, params.id, 'completed'));
}
