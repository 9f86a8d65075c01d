import type { TFunction } from 'i18next';
import { dotted } from '../format';
import type { SaleSummary } from './saleSummary';

/** The summary as words to paste into a listing or a chat. */
export function saleText(
  { name, description, plate, specs, price, stats, readOn, decreases, work, provenance }: SaleSummary,
  t: TFunction,
): string {
  const [odometer] = stats;
  const history = work.map(
    ({ date, km, title, merchant, hasReceipt }) =>
      `- ${dotted(date, km, title, merchant, hasReceipt && t('sell.summary.receipts'))}`,
  );
  const paragraphs = [
    [dotted(name, plate?.number), description, dotted(...specs)],
    [
      odometer && `${odometer.label}: ${odometer.value} (${readOn})`,
      ...decreases,
      price && `${t('sell.summary.value')}: ${price.figure} (${price.basis})`,
    ],
    history.length > 0 ? [t('sell.summary.history'), ...history] : [t('sell.summary.noHistory')],
    [provenance],
  ];
  return paragraphs.map((lines) => lines.filter(Boolean).join('\n')).join('\n\n');
}
