import Big from 'big.js';
import { expenseCategorySchema, type Expense, type ExpenseCategory } from '../contracts/log.ts';
import { during } from './dated.ts';
import { searchable } from './expense.ts';
import { comparisonFor, intervalsOf, type Comparison, type Interval, type Period } from './periods.ts';

type Spend = Pick<Expense, 'date' | 'category' | 'amountKrw'>;

export interface CategorySpend {
  category: ExpenseCategory;
  amountKrw: number;
}

export interface CategoryShare extends CategorySpend {
  /** Whole numbers that add up to 100. */
  percent: number;
}

export interface IntervalSpend extends Interval {
  amountKrw: number;
  /** In the categories' fixed order, without the empty ones. */
  categories: CategorySpend[];
}

export interface Breakdown {
  totalKrw: number;
  /** Largest first. */
  categories: CategoryShare[];
  /** Empty ones too. */
  intervals: IntervalSpend[];
  before: Comparison & { totalKrw: number };
}

export interface MerchantSpend {
  merchant: string;
  amountKrw: number;
  visits: number;
}

export interface ExpenseFilter {
  search: string;
  /** Empty means all. */
  categories: readonly ExpenseCategory[];
}

export function totalKrw(amounts: readonly { amountKrw: number }[]): number {
  return amounts.reduce((sum, { amountKrw }) => sum.plus(amountKrw), Big(0)).toNumber();
}

function sumByCategory(spends: readonly CategorySpend[]): CategorySpend[] {
  return expenseCategorySchema.options
    .map((category) => ({
      category,
      amountKrw: totalKrw(spends.filter((spend) => spend.category === category)),
    }))
    .filter(({ amountKrw }) => amountKrw > 0);
}

/** Rounds down, then gives the missing points to the largest remainders. */
export function withShares<Part extends { amountKrw: number }>(
  parts: readonly Part[],
): (Part & { percent: number })[] {
  const total = totalKrw(parts);
  if (total === 0) return parts.map((part) => ({ ...part, percent: 0 }));
  const shares = parts.map((part) => {
    const exact = Big(part.amountKrw).times(100).div(total);
    return { part, percent: exact.round(0, Big.roundDown).toNumber(), remainder: exact.mod(1) };
  });
  const missing = 100 - shares.reduce((sum, { percent }) => sum + percent, 0);
  for (const share of [...shares].sort((a, b) => b.remainder.cmp(a.remainder)).slice(0, missing))
    share.percent += 1;
  return shares.map(({ part, percent }) => ({ ...part, percent })).sort((a, b) => b.amountKrw - a.amountKrw);
}

/** `expenses` are sorted oldest first, here and below. */
export function spendingOver(expenses: readonly Spend[], intervals: readonly Interval[]): IntervalSpend[] {
  return intervals.map((interval) => {
    const categories = sumByCategory(during(expenses, interval));
    return { ...interval, categories, amountKrw: totalKrw(categories) };
  });
}

export function breakdownOf(expenses: readonly Spend[], period: Period, today: string): Breakdown {
  const intervals = spendingOver(expenses, intervalsOf(period));
  const before = comparisonFor(period, today);
  return {
    totalKrw: totalKrw(intervals),
    categories: withShares(sumByCategory(intervals.flatMap(({ categories }) => categories))),
    intervals,
    before: { ...before, totalKrw: totalKrw(during(expenses, before)) },
  };
}

/** Empty intervals count. Those still to come, or over before the log began, do not. */
export function averageKrw(
  intervals: readonly IntervalSpend[],
  logStart: string,
  today: string,
): number | null {
  const counted = intervals.filter(
    ({ start, end, amountKrw }) => amountKrw > 0 || (end >= logStart && start <= today),
  );
  return wonPer(totalKrw(counted), counted.length);
}

/** Whole won for each km, entry or interval. Null when there are none. */
export function wonPer(amountKrw: number, count: number | null): number | null {
  return count ? Big(amountKrw).div(count).round().toNumber() : null;
}

/** Spellings that differ only in case or spaces are one merchant, under the latest. */
export function topMerchants(expenses: readonly Expense[], most: number): MerchantSpend[] {
  const merchants = new Map<string, { merchant: string; visits: Expense[] }>();
  for (const expense of expenses) {
    if (!expense.merchant) continue;
    const key = searchable(expense.merchant);
    const visits = merchants.get(key)?.visits ?? [];
    visits.push(expense);
    merchants.set(key, { merchant: expense.merchant, visits });
  }
  return [...merchants.values()]
    .map(({ merchant, visits }) => ({ merchant, amountKrw: totalKrw(visits), visits: visits.length }))
    .sort((a, b) => b.amountKrw - a.amountKrw)
    .slice(0, most);
}

export function isFiltering({ search, categories }: ExpenseFilter): boolean {
  return searchable(search) !== '' || categories.length > 0;
}

export function filterExpenses(expenses: readonly Expense[], filter: ExpenseFilter): readonly Expense[] {
  if (!isFiltering(filter)) return expenses;
  const wanted = searchable(filter.search);
  const holdsWanted = (text: string | null): boolean => text !== null && searchable(text).includes(wanted);
  return expenses.filter(
    ({ category, merchant, note }) =>
      (filter.categories.length === 0 || filter.categories.includes(category)) &&
      (!wanted || holdsWanted(merchant) || holdsWanted(note)),
  );
}
