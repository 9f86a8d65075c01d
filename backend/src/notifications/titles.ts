import type { Locale } from '@chageun/domain/contracts/common';
import type { NotificationKind } from '@chageun/domain/contracts/notifications';

export const TITLES: Record<NotificationKind, Record<Locale, string>> = {
  answers: { ko: '정비 상담', en: 'Engineer advice' },
  quotes: { ko: '견적 검토', en: 'Quote check' },
  maintenance: { ko: '정비 시기', en: 'Maintenance due' },
  bookings: { ko: '정비소 예약', en: 'Booking' },
  enquiries: { ko: '정비소 문의', en: 'Shop enquiry' },
  community: { ko: '커뮤니티', en: 'Community' },
  reports: { ko: '차량 정보 신고', en: 'Vehicle report' },
};
