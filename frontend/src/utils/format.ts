import { currentLocale } from '../i18n';

const groupers = new Map<number, Intl.NumberFormat>();

/** Groups digits and keeps up to `decimals` places: `1,690`, `38.82`. */
export function formatNumber(value: number, decimals = 0): string {
  let grouper = groupers.get(decimals);
  if (!grouper) {
    grouper = new Intl.NumberFormat('en-US', { maximumFractionDigits: decimals });
    groupers.set(decimals, grouper);
  }
  return grouper.format(value);
}

export function formatKm(km: number): string {
  return `${formatNumber(km)} km`;
}

export function formatWon(won: number): string {
  return currentLocale() === 'ko' ? `${formatNumber(won)}원` : `₩${formatNumber(won)}`;
}

export function formatWonRange(low: number, high: number): string {
  if (low === high) return formatWon(low);
  return currentLocale() === 'ko'
    ? `${formatNumber(low)}~${formatWon(high)}`
    : `${formatWon(low)}–${formatNumber(high)}`;
}

/** Car prices are quoted to the nearest 만원: `1억 2,345만원`, `₩123,450,000`. */
export function formatCarPrice(won: number): string {
  const manwon = Math.round(won / 10_000);
  if (manwon === 0) return formatWon(won);
  if (currentLocale() === 'en') return formatWon(manwon * 10_000);
  const eok = Math.floor(manwon / 10_000);
  const rest = manwon % 10_000;
  return `${[eok && `${eok}억`, rest && `${formatNumber(rest)}만`].filter(Boolean).join(' ')}원`;
}

/** Joins the parts that are there: `현대 · 2021 · 가솔린`. */
export function dotted(...parts: (string | number | false | null | undefined)[]): string {
  return parts.filter((part) => part || part === 0).join(' · ');
}
