import type { Booking } from '@chageun/domain/contracts/bookings';
import type { Locale } from '@chageun/domain/contracts/common';
import { Injectable } from '@nestjs/common';
import type { EntityManager } from 'typeorm';
import { NotificationsService } from '../notifications/notifications.service.ts';
import { ShopsService } from '../shops/shops.service.ts';

const SLOT_STYLE = {
  timeZone: 'Asia/Seoul',
  month: 'short',
  day: 'numeric',
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
} as const;
const SLOT_IN = {
  ko: new Intl.DateTimeFormat('ko-KR', SLOT_STYLE),
  en: new Intl.DateTimeFormat('en-GB', SLOT_STYLE),
};

@Injectable()
export class BookingNotices {
  constructor(
    private readonly notifications: NotificationsService,
    private readonly shops: ShopsService,
  ) {}

  /** Tells the side that did not act what state each booking is now in. */
  async announce(manager: EntityManager, bookings: Booking[]): Promise<void> {
    const shopIds = bookings.filter(isOwnersDoing).map(({ shopId }) => shopId);
    const staff = shopIds.length > 0 ? await this.shops.staff(manager, shopIds) : [];
    const notices = bookings.flatMap((booking) => {
      const readers = isOwnersDoing(booking)
        ? staff.filter(({ shopId }) => shopId === booking.shopId).map(({ userId }) => userId)
        : [booking.ownerId].filter((id) => id !== null);
      return readers.map((userId) => ({
        userId,
        kind: 'bookings' as const,
        link: linkTo(booking),
        text: newsOf(booking),
      }));
    });
    await this.notifications.notify(manager, notices);
  }

  markSeen(manager: EntityManager, userId: string, booking: Booking): Promise<void> {
    return this.notifications.markSubjectRead(manager, userId, linkTo(booking));
  }

  withdraw(manager: EntityManager, userId: string, bookings: Booking[]): Promise<void> {
    return this.notifications.withdraw(manager, userId, bookings.map(linkTo));
  }
}

function linkTo({ id }: Booking): string {
  return `/bookings/${id}`;
}

function isOwnersDoing({ status, endedBy }: Booking): boolean {
  return status === 'requested' || endedBy === 'owner';
}

function newsOf({ status, endedBy, slotStart, shop: { name } }: Booking): Record<Locale, string> {
  const ko = SLOT_IN.ko.format(new Date(slotStart));
  const en = SLOT_IN.en.format(new Date(slotStart));
  if (endedBy === 'owner')
    return { ko: `차주가 ${ko} 예약을 취소했어요.`, en: `The owner cancelled the visit on ${en}.` };
  if (endedBy === 'deadline') {
    return {
      ko: `${name}에서 답이 없어 ${ko} 예약 요청이 거절됐어요.`,
      en: `${name} did not answer in time, so your request for ${en} was declined.`,
    };
  }
  return {
    requested: { ko: `${ko} 예약 요청이 들어왔어요.`, en: `A visit is requested for ${en}.` },
    confirmed: { ko: `${name} ${ko} 예약이 확정됐어요.`, en: `${name} confirmed your visit on ${en}.` },
    declined: {
      ko: `${name}에서 ${ko} 예약 요청을 거절했어요.`,
      en: `${name} declined your request for ${en}.`,
    },
    cancelled: { ko: `${name}에서 ${ko} 예약을 취소했어요.`, en: `${name} cancelled your visit on ${en}.` },
    completed: {
      ko: `${name} 정비가 끝났어요. 기록으로 남겨 보세요.`,
      en: `Your visit to ${name} is complete. Add it to your log.`,
    },
  }[status];
}
