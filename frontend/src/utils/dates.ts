import dayjs, { type ConfigType } from 'dayjs';
import 'dayjs/locale/ko';
import { currentLocale, i18n } from '../i18n';

const DATE_STYLES = {
  full: { ko: 'YYYY년 M월 D일', en: 'D MMM YYYY' },
  numeric: { ko: 'YYYY. M. D.', en: 'D MMM YYYY' },
  day: { ko: 'M월 D일', en: 'D MMM' },
  dayWithWeekday: { ko: 'M월 D일 (ddd)', en: 'ddd D MMM' },
  weekday: { ko: 'ddd', en: 'ddd' },
  month: { ko: 'M월', en: 'MMM' },
  monthOfYear: { ko: 'YYYY년 M월', en: 'MMMM YYYY' },
  year: { ko: 'YYYY년', en: 'YYYY' },
  time: { ko: 'A h:mm', en: 'h:mm A' },
  dayAndTime: { ko: 'M월 D일 (ddd) A h:mm', en: 'ddd D MMM, h:mm A' },
};

export type DateStyle = keyof typeof DATE_STYLES;

const MINUTES_A_DAY = 24 * 60;

/** Writes a calendar date as it is, and an instant in the device's zone. */
export function formatDate(when: ConfigType, style: DateStyle = 'full'): string {
  const locale = currentLocale();
  return dayjs(when).locale(locale).format(DATE_STYLES[style][locale]);
}

/** The device's zone decides what today is. */
export function today(): string {
  return dayjs().format('YYYY-MM-DD');
}

/** A length of time in its largest whole unit: `24분`, `3 h`, `2 days`. */
export function formatSpan(minutes: number): string {
  if (minutes < 60) return i18n.t('common.span.minutes', { count: Math.max(1, Math.floor(minutes)) });
  if (minutes < MINUTES_A_DAY) return i18n.t('common.span.hours', { count: Math.floor(minutes / 60) });
  return i18n.t('common.span.days', { count: Math.floor(minutes / MINUTES_A_DAY) });
}

/** `방금`, `12분 전`, and the date once a week has passed. */
export function formatAgo(instant: string): string {
  const minutes = dayjs().diff(instant, 'minute');
  if (minutes < 1) return i18n.t('common.span.justNow');
  if (minutes < 7 * MINUTES_A_DAY) return i18n.t('common.span.ago', { span: formatSpan(minutes) });
  return formatDate(instant, dayjs().isSame(instant, 'year') ? 'day' : 'full');
}
