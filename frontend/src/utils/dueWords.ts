import type { LastDone, ServiceItem } from '@chageun/domain/contracts/maintenance';
import type { DueStatus } from '@chageun/domain/rules/due';
import { i18n } from '../i18n';
import type { Tone } from '../theme/tones';
import { formatDate } from './dates';
import { dotted, formatKm, formatNumber } from './format';

const DAYS_A_MONTH = 365 / 12;
const MOST_DAYS_COUNTED = 45;
const NO_BREAK_SPACE = '\u00a0';

function daysOrMonths(days: number): string {
  return days <= MOST_DAYS_COUNTED
    ? i18n.t('common.span.days', { count: days })
    : i18n.t('maintenance.months', { count: Math.round(days / DAYS_A_MONTH) });
}

export function intervalWords({ intervalKm, intervalMonths }: ServiceItem): string {
  const km = intervalKm ? formatKm(intervalKm) : null;
  const months = intervalMonths ? i18n.t('maintenance.months', { count: intervalMonths }) : null;
  if (km && months) return i18n.t('maintenance.interval.both', { km, months });
  const interval = km ?? months;
  return interval ? i18n.t('maintenance.interval.one', { interval }) : i18n.t('maintenance.interval.none');
}

/** How far the next service is, ahead or behind. Null when it is exactly now. */
export function gapWords({ leading, byKm, byDate }: DueStatus): string | null {
  if (leading === 'km') return byKm?.kmLeft ? formatKm(Math.abs(byKm.kmLeft)) : null;
  return byDate?.daysLeft ? daysOrMonths(Math.abs(byDate.daysLeft)) : null;
}

/** How much of the leading interval has gone by. */
export function passedWords({ leading, item, progress }: DueStatus): string {
  return leading === 'km'
    ? formatKm(Math.round(progress * (item.intervalKm ?? 0)))
    : i18n.t('maintenance.months', { count: Math.floor(progress * (item.intervalMonths ?? 0)) });
}

export function dueTone({ state, needsAttention }: DueStatus): Tone {
  if (needsAttention) return state === 'overdue' ? 'error' : 'warning';
  if (state === 'noRecord') return 'chosen';
  return state === 'ok' ? 'info' : 'neutral';
}

export function stateWords(status: DueStatus): string {
  if (status.state !== 'ok' && status.state !== 'due') return i18n.t(`maintenance.state.${status.state}`);
  const left = gapWords(status);
  return left ? i18n.t('maintenance.state.in', { left }) : i18n.t('maintenance.state.now');
}

/** `Last 40,000 · next 50,000 km`, in the terms of the leading interval. */
export function lastAndNextWords({ leading, from, byKm, byDate, done }: DueStatus): string {
  if (byKm && leading === 'km')
    return i18n.t('maintenance.lastAndNext', { last: formatNumber(from.km), next: formatKm(byKm.next) });
  const last = formatDate(from.date, 'numeric');
  if (byDate) return i18n.t('maintenance.lastAndNext', { last, next: formatDate(byDate.next, 'numeric') });
  return done.length > 0 ? i18n.t('maintenance.last', { last }) : i18n.t('maintenance.noSchedule');
}

export function doneWords({ date, km }: LastDone): string {
  return dotted(formatDate(date), km !== null && formatKm(km));
}

export function nextWords({ byKm, byDate }: DueStatus): string {
  const km = byKm && formatKm(byKm.next);
  const date = byDate && formatDate(byDate.next).replaceAll(' ', NO_BREAK_SPACE);
  return km && date
    ? i18n.t('maintenance.item.either', { km, date })
    : (km ?? date ?? i18n.t('maintenance.noSchedule'));
}
