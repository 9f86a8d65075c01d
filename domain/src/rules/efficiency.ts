import Big from 'big.js';
import type { Expense } from '../contracts/log.ts';
import { compareText, during, type DateSpan } from './dated.ts';
import { unitPrice, type EnergyCategory } from './expense.ts';
import { withoutSlips, type Reading } from './odometer.ts';
import { totalKrw } from './spending.ts';

/** The driving between two full fills. It takes the id and date of the second. */
export interface Stretch {
  id: string;
  date: string;
  km: number;
  quantity: number;
}

/** What keeps a figure from being worked out. */
export type EfficiencyGap =
  'noFills' | 'firstFill' | 'noReading' | 'partialFill' | 'noQuantity' | 'missedFill' | 'noDistance';

interface Measured {
  stretches: Stretch[];
  gaps: { date: string; gap: EfficiencyGap }[];
}

export interface EfficiencyHistory extends Measured {
  energy: EnergyCategory;
  fills: Expense[];
  /** Fill to fill since the last exact stretch, for an owner who does not fill the tank. */
  estimates: Stretch[];
}

export type Efficiency = { kmPerUnit: number; estimated: boolean } | { kmPerUnit: null; gap: EfficiencyGap };

export const LIFETIME: DateSpan = { start: '0000-01-01', end: '9999-12-31' };

// One partial fill says nothing of what was left in the tank; over several, the error evens out.
const FEWEST_FOR_ESTIMATE = 2;

function totalQuantity(parts: readonly { quantity: number | null }[]): number {
  return parts.reduce((sum, { quantity }) => sum.plus(quantity ?? 0), Big(0)).toNumber();
}

/** Puts each day's fills in order of km, and blanks a reading that was a slip of the finger. */
function inDrivingOrder(fills: readonly Expense[], timeline: readonly Reading[]): Expense[] {
  const read = fills.filter(({ odometerKm }) => odometerKm !== null);
  const byKm = [...read].sort(
    (a, b) => compareText(a.date, b.date) || (a.odometerKm ?? 0) - (b.odometerKm ?? 0),
  );
  const inPlaceOf = new Map(read.map(({ id }, index) => [id, byKm[index]]));
  const driven = timeline.map((reading) => {
    const fill = inPlaceOf.get(reading.id);
    return fill ? { id: fill.id, km: fill.odometerKm ?? 0 } : reading;
  });
  const sound = new Set(withoutSlips(driven).map(({ id }) => id));
  return fills.map((added) => {
    const fill = inPlaceOf.get(added.id) ?? added;
    return fill.odometerKm === null || sound.has(fill.id) ? fill : { ...fill, odometerKm: null };
  });
}

function gapIn(bought: readonly Expense[]): EfficiencyGap | null {
  if (bought.some(({ missedPrevious }) => missedPrevious)) return 'missedFill';
  return bought.some(({ quantity }) => quantity === null) ? 'noQuantity' : null;
}

function measure(fills: readonly Expense[], isFull: (fill: Expense) => boolean): Measured {
  const { stretches, gaps }: Measured = { stretches: [], gaps: [] };
  let lastFull: { km: number; stretch?: Stretch } | undefined;
  let bought: Expense[] = [];
  for (const fill of fills) {
    const { id, date, odometerKm } = fill;
    bought.push(fill);
    if (odometerKm === null || !isFull(fill)) {
      gaps.push({ date, gap: odometerKm === null ? 'noReading' : 'partialFill' });
      continue;
    }
    const km = odometerKm - (lastFull?.km ?? 0);
    const gap = lastFull ? gapIn(bought) : 'firstFill';
    let stretch: Stretch | undefined;
    if (!gap && km > 0) {
      stretch = { id, date, km, quantity: totalQuantity(bought) };
      stretches.push(stretch);
    } else if (!gap && km === 0 && lastFull?.stretch) {
      // A top-up without moving belongs to the fill before it.
      stretch = lastFull.stretch;
      stretch.quantity = totalQuantity([stretch, ...bought]);
    } else {
      gaps.push({ date, gap: gap ?? 'noDistance' });
    }
    lastFull = { km: odometerKm, stretch };
    bought = [];
  }
  return { stretches, gaps };
}

/** Takes a car's whole log, oldest first. Litres and kWh are never added, so each has its own history. */
export function efficiencyHistory(
  expenses: readonly Expense[],
  energy: EnergyCategory,
  timeline: readonly Reading[],
): EfficiencyHistory {
  const fills = inDrivingOrder(
    expenses.filter(({ category }) => category === energy),
    timeline,
  );
  const exact = measure(fills, ({ fullTank }) => fullTank || energy === 'charging');
  const lastExactId = exact.stretches.at(-1)?.id;
  const unmeasured = fills.slice(
    Math.max(
      0,
      fills.findIndex(({ id }) => id === lastExactId),
    ),
  );
  const { stretches: estimates } = measure(unmeasured, () => true);
  return { ...exact, energy, fills, estimates: estimates.length >= FEWEST_FOR_ESTIMATE ? estimates : [] };
}

/** Total km over total quantity, to two decimals. */
export function kmPerUnit(stretches: readonly Stretch[]): number {
  return Big(stretches.reduce((sum, { km }) => sum + km, 0))
    .div(totalQuantity(stretches))
    .round(2)
    .toNumber();
}

export function efficiencyDuring(history: EfficiencyHistory, span: DateSpan): Efficiency {
  const exact = during(history.stretches, span);
  const stretches = exact.length > 0 ? exact : during(history.estimates, span);
  if (stretches.length > 0) return { kmPerUnit: kmPerUnit(stretches), estimated: exact.length === 0 };
  return { kmPerUnit: null, gap: during(history.gaps, span).at(-1)?.gap ?? 'noFills' };
}

/** Won per litre or kWh, over the fills that say how much was bought. */
export function unitPriceDuring({ fills }: EfficiencyHistory, span: DateSpan): number | null {
  const priced = during(fills, span).filter(({ quantity }) => quantity !== null);
  return priced.length === 0 ? null : unitPrice(totalKrw(priced), totalQuantity(priced));
}
