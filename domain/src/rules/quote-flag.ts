import type { ServiceItem } from '../contracts/maintenance.ts';
import { type NewQuoteLine, type QuoteLine, standardPriceSchema, type Verdict } from '../contracts/quotes.ts';
import { matchServiceItem } from './service-match.ts';

type PricedLine = Pick<QuoteLine, 'priceKrw' | 'quantity'> & {
  standard: { priceLowKrw: number; priceHighKrw: number } | null;
};

// Ratios are whole percentages, so that a price exactly on a threshold compares exactly.
const WITH_VAT_PERCENT = 110;
export const FLAG_PERCENT = 130;

function hundredthsPaid({ priceKrw }: Pick<PricedLine, 'priceKrw'>, vatIncluded: boolean): number {
  return priceKrw * (vatIncluded ? 100 : WITH_VAT_PERCENT);
}

/** What one unit costs with VAT, which is how standard prices are stated. */
export function comparedPrice(line: PricedLine, vatIncluded: boolean): number {
  return Math.round(hundredthsPaid(line, vatIncluded) / line.quantity / 100);
}

export function totalWithVat(lines: readonly Pick<PricedLine, 'priceKrw'>[], vatIncluded: boolean): number {
  return Math.round(lines.reduce((sum, line) => sum + hundredthsPaid(line, vatIncluded), 0) / 100);
}

export type PriceStanding = 'unmatched' | 'below' | 'within' | 'above' | 'high';

export function priceStanding(line: PricedLine, vatIncluded: boolean): PriceStanding {
  const { standard, quantity } = line;
  if (!standard) return 'unmatched';
  const paid = hundredthsPaid(line, vatIncluded);
  if (paid > FLAG_PERCENT * standard.priceHighKrw * quantity) return 'high';
  if (paid > 100 * standard.priceHighKrw * quantity) return 'above';
  return paid < 100 * standard.priceLowKrw * quantity ? 'below' : 'within';
}

export function isFlaggedHigh(line: PricedLine, vatIncluded: boolean): boolean {
  return priceStanding(line, vatIncluded) === 'high';
}

/** The one that was chosen for the line, or else the one that its words suggest. */
export function serviceItemFor(
  { item, serviceItemId }: Pick<NewQuoteLine, 'item' | 'serviceItemId'>,
  serviceItems: readonly ServiceItem[],
): ServiceItem | null {
  if (serviceItemId === undefined) return matchServiceItem(item, serviceItems);
  return serviceItems.find(({ id }) => id === serviceItemId) ?? null;
}

/** A line with its range and automatic flag, and no verdict yet. */
export function heldAgainst(
  { item, priceKrw, quantity }: NewQuoteLine,
  serviceItem: ServiceItem | null,
  vatIncluded: boolean,
): QuoteLine {
  const line = { item, priceKrw, quantity, standard: serviceItem && standardPriceSchema.parse(serviceItem) };
  return {
    ...line,
    serviceItemId: serviceItem?.id ?? null,
    flaggedHigh: isFlaggedHigh(line, vatIncluded),
    verdict: null,
  };
}

/** The engineer's verdict outranks the automatic flag. */
export function countsAsHigh({ verdict, flaggedHigh }: Pick<QuoteLine, 'verdict' | 'flaggedHigh'>): boolean {
  return verdict === null ? flaggedHigh : verdict === 'high';
}

/** How far the high lines are, in all, above the tops of their standard ranges. */
export function aboveStandardKrw(
  lines: readonly (PricedLine & Pick<QuoteLine, 'verdict' | 'flaggedHigh'>)[],
  vatIncluded: boolean,
): number {
  return lines.filter(countsAsHigh).reduce((sum, line) => {
    const top = (line.standard?.priceHighKrw ?? Infinity) * line.quantity;
    return sum + Math.max(0, totalWithVat([line], vatIncluded) - top);
  }, 0);
}

const VERDICT_OF_STANDING: Record<PriceStanding, Verdict | null> = {
  unmatched: null,
  below: 'low',
  within: 'fair',
  above: null,
  high: 'high',
};

/** Where an engineer starts from. A line that needs judgement starts with none. */
export function suggestedVerdict(line: PricedLine, vatIncluded: boolean): Verdict | null {
  return VERDICT_OF_STANDING[priceStanding(line, vatIncluded)];
}
