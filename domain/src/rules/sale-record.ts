import type { Expense } from '../contracts/log.ts';
import type { Reading } from './odometer.ts';
import { thinned } from './thin.ts';

const MOST_READINGS_DRAWN = 60;

/** A piece of work as a buyer may see it: never its note or amount. */
export interface RecordedWork extends Pick<
  Expense,
  'id' | 'date' | 'odometerKm' | 'category' | 'merchant' | 'serviceItemIds'
> {
  hasReceipt: boolean;
}

export interface OdometerDecrease {
  before: Reading;
  after: Reading;
}

export interface SaleRecord {
  /** Newest first. */
  work: RecordedWork[];
  decreases: OdometerDecrease[];
  /** Enough readings to draw the mileage, with both ends of every decrease. */
  outline: Reading[];
}

/** What a car's log tells a buyer. Both lists are oldest first. */
export function saleRecord(expenses: readonly Expense[], timeline: readonly Reading[]): SaleRecord {
  const work = expenses
    .filter(
      ({ category, serviceItemIds }) =>
        category === 'maintenance' || category === 'repair' || serviceItemIds.length > 0,
    )
    .map(({ id, date, odometerKm, category, merchant, serviceItemIds, receiptImageUrl }) => ({
      id,
      date,
      odometerKm,
      category,
      merchant,
      serviceItemIds,
      hasReceipt: receiptImageUrl !== null,
    }))
    .reverse();
  const decreases = timeline.flatMap((after, index) => {
    const before = timeline[index - 1];
    return before && after.km < before.km ? [{ before, after }] : [];
  });
  const drawn = new Set([
    ...thinned(timeline, MOST_READINGS_DRAWN),
    ...decreases.flatMap(({ before, after }) => [before, after]),
  ]);
  return { work, decreases, outline: timeline.filter((reading) => drawn.has(reading)) };
}
