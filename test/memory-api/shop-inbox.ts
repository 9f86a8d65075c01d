import { randomUUID } from 'node:crypto';
import type { User } from '@chageun/domain/contracts/auth';
import { type Booking, type Schedule, scheduleRoutes } from '@chageun/domain/contracts/bookings';
import { type Enquiry, enquiryRoutes } from '@chageun/domain/contracts/enquiries';
import type { NewMessage } from '@chageun/domain/contracts/messages';
import { slotsOn } from '@chageun/domain/rules/booking-windows';
import { seoulDate } from '@chageun/domain/rules/seoul-time';
import { type MemoryApi, refuse } from './api.ts';
import { SAMPLE_SHOP } from './shops.ts';

function serveEnquiries(api: MemoryApi): void {
  const enquiries = api.table<Enquiry>('enquiries');
  const find = (id: string): Enquiry => enquiries.get(id) ?? refuse('not_found');
  const write = (
    enquiry: Omit<Enquiry, 'answered' | 'preview' | 'updatedAt'>,
    author: User,
    { body, images }: NewMessage,
  ): Enquiry => {
    const at = new Date().toISOString();
    const messages = [
      ...enquiry.messages,
      { id: randomUUID(), authorId: author.id, authorRole: author.role, body, images, at },
    ];
    enquiries.set(enquiry.id, {
      ...enquiry,
      messages,
      answered: author.role === 'shop',
      preview: body,
      updatedAt: at,
    });
    return find(enquiry.id);
  };

  api.on(enquiryRoutes.create, ({ body }, owner) => {
    const shared = {
      ownerName: owner.displayName,
      contactPhone: body.contactPhone || null,
      vehicleId: null,
      car: null,
    };
    return write(
      { id: randomUUID(), shopId: body.shopId, shop: SAMPLE_SHOP, unread: false, messages: [], ...shared },
      owner,
      body,
    );
  });
  api.on(enquiryRoutes.list, () => ({ items: [...enquiries.values()], nextCursor: null }));
  api.on(enquiryRoutes.unread, () => ({
    count: [...enquiries.values()].filter(({ unread }) => unread).length,
  }));
  api.on(enquiryRoutes.get, ({ params }) => find(params.id));
  api.on(enquiryRoutes.reply, ({ params, body }, author) => write(find(params.id), author, body));
}

function serveSchedule(api: MemoryApi): void {
  const shut = api.table<boolean>('closed-dates-and-slots');
  const bookings = (): Booking[] => [...api.table<Booking>('bookings').values()];
  const scheduleOn = (date: string): Schedule => {
    const closed = shut.get(date) ?? false;
    const starts = closed ? [] : slotsOn(SAMPLE_SHOP, date).map((slot) => slot.toISOString());
    const slots = starts.map((slotStart) => ({
      slotStart,
      blocked: shut.get(slotStart) ?? false,
      booking: bookings().find((booking) => booking.slotStart === slotStart) ?? null,
    }));
    return { date, closed, slots };
  };

  api.on(scheduleRoutes.summary, () => ({
    waiting: bookings().filter(({ status }) => status === 'requested').length,
    days: [],
  }));
  api.on(scheduleRoutes.day, ({ params }) => scheduleOn(params.date));
  api.on(scheduleRoutes.setClosed, ({ params, body }) => {
    shut.set(params.date, body.closed);
    return scheduleOn(params.date);
  });
  api.on(scheduleRoutes.setBlocked, ({ body }) => {
    shut.set(body.slotStart, body.blocked);
    return scheduleOn(seoulDate(body.slotStart));
  });
}

/** Everything here belongs to the sample shop. */
export function serve(api: MemoryApi): void {
  serveEnquiries(api);
  serveSchedule(api);
}
