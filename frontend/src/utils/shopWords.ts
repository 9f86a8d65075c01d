import type { Booking } from '@chageun/domain/contracts/bookings';
import type { District } from '@chageun/domain/contracts/shops';
import type { OpenState } from '@chageun/domain/rules/opening-hours';
import { addDays, seoulDate, seoulMinuteOfDay } from '@chageun/domain/rules/seoul-time';
import { serviceItemName } from '@chageun/domain/rules/service-match';
import { tradeNamed } from '@chageun/domain/rules/trades';
import { currentLocale, i18n } from '../i18n';
import { formatDate } from './dates';
import { clockTime } from './seoulFormat';

export function shopServiceName(service: string): string {
  const trade = tradeNamed(service);
  return trade ? i18n.t(`shops.trades.${trade}`) : service;
}

export function workName(service: string, items: Booking['serviceItems']): string {
  const item = items.find(({ key }) => key === service);
  return item ? serviceItemName(item, currentLocale()) : shopServiceName(service);
}

export function bookedWork({ services, serviceItems }: Booking): string {
  return services.map((service) => workName(service, serviceItems)).join(', ');
}

export function districtName({ name, nameEn }: Pick<District, 'name' | 'nameEn'>): string {
  return (currentLocale() === 'en' && nameEn) || name;
}

/** `영업 중`, or when the shop next opens: `내일 9시`. */
export function openingWords(state: OpenState, now: Date): string {
  if (state.open) return i18n.t('shops.open');
  if (!state.opensAt) return i18n.t('shops.closed');
  const [date, minute] = [seoulDate(state.opensAt), seoulMinuteOfDay(state.opensAt)];
  const time =
    currentLocale() === 'ko' && minute % 60 === 0 ? `${minute / 60}시` : clockTime(minute).replace(/^0/, '');
  if (date === seoulDate(now)) return i18n.t('shops.opensToday', { time });
  if (date === addDays(seoulDate(now), 1)) return i18n.t('shops.opensTomorrow', { time });
  return i18n.t('shops.opensLater', { day: formatDate(date, 'day'), time });
}
