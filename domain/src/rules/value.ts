import Big from 'big.js';
import dayjs from 'dayjs';
import type { MatchingSale, ValueEstimate } from '../contracts/value.ts';
import type { DateSpan } from './dated.ts';
import { thinned } from './thin.ts';

export const FEWEST_SALES = 5;
export const MODEL_YEAR_SPREAD = 1;
export const ADJUSTMENT_CAP_PERCENT = 15;

const KM_PER_PERCENT = 10_000;
const MOST_SALES_PLOTTED = 120;
const ESTIMATE_LIFE_MS = 7 * 24 * 60 * 60 * 1000;

export type Valuation = Omit<ValueEstimate, 'id' | 'vehicleId' | 'computedAt'>;

/** An estimate that had enough sales. */
export type PricedEstimate = { [Field in keyof ValueEstimate]: NonNullable<ValueEstimate[Field]> };

export function isPriced(estimate: ValueEstimate): estimate is PricedEstimate {
  return estimate.midKrw !== null;
}

export function salesWindow(today: string): DateSpan {
  return { start: dayjs(today).subtract(12, 'month').format('YYYY-MM-DD'), end: today };
}

/** Interpolates between neighbours, as PostgreSQL's `percentile_cont` does. */
function percentile(sorted: Float64Array, fraction: number): number {
  const place = (sorted.length - 1) * fraction;
  const below = sorted[Math.floor(place)] ?? 0;
  const above = sorted[Math.ceil(place)] ?? 0;
  return below + (above - below) * (place % 1);
}

/** Prices a car from the sales of its model and years. */
export function valueFromSales(matching: readonly MatchingSale[], mileageKm: number): Valuation {
  const basis = { sampleCount: matching.length, mileageKm };
  if (matching.length < FEWEST_SALES) {
    return {
      ...basis,
      lowKrw: null,
      midKrw: null,
      highKrw: null,
      medianKm: null,
      adjustmentPercent: null,
      sales: [],
    };
  }

  const byKm = [...matching].sort((a, b) => a.km - b.km || a.priceKrw - b.priceKrw);
  const prices = new Float64Array(matching.map((sale) => sale.priceKrw)).sort();
  const medianKm = percentile(new Float64Array(byKm.map((sale) => sale.km)), 0.5);
  const uncapped = (medianKm - mileageKm) / KM_PER_PERCENT;
  const adjustmentPercent = Math.max(-ADJUSTMENT_CAP_PERCENT, Math.min(ADJUSTMENT_CAP_PERCENT, uncapped));
  const factor = Big(adjustmentPercent).div(100).plus(1);
  const adjusted = (fraction: number): number =>
    factor.times(percentile(prices, fraction)).round().toNumber();

  return {
    ...basis,
    lowKrw: adjusted(0.25),
    midKrw: adjusted(0.5),
    highKrw: adjusted(0.75),
    medianKm: Math.round(medianKm),
    adjustmentPercent,
    sales: thinned(byKm, MOST_SALES_PLOTTED),
  };
}

/** What an estimate was made for. */
export interface ValuedCar {
  modelKey: string | null;
  year: number;
  mileageKm: number;
}

/** Driving on does not spoil an estimate, but a correction to the car does. */
export function estimateStands(
  estimate: ValuedCar & { computedAt: Date },
  car: ValuedCar,
  now: Date,
): boolean {
  return (
    now.getTime() - estimate.computedAt.getTime() < ESTIMATE_LIFE_MS &&
    estimate.modelKey === car.modelKey &&
    estimate.year === car.year &&
    estimate.mileageKm <= car.mileageKm
  );
}
