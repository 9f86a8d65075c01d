import type { LogEntry } from '@chageun/domain/contracts/log';
import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { during } from '@chageun/domain/rules/dated';
import { periodsUpTo } from '@chageun/domain/rules/periods';
import {
  averageKrw,
  breakdownOf,
  filterExpenses,
  spendingOver,
  topMerchants,
  wonPer,
  type Breakdown,
  type IntervalSpend,
  type MerchantSpend,
} from '@chageun/domain/rules/spending';
import { useMemo } from 'react';
import { logRows, type LogRow } from '../../utils/logRows';
import { useGarageExpenses } from './useGarageExpenses';
import { usePeriod, type PeriodControl } from './usePeriod';
import { useSpendingLink } from './useSpendingLink';

interface CategorySpending {
  control: PeriodControl;
  /** The Log's search, which still applies here. */
  search: string;
  breakdown: Breakdown;
  trend: IntervalSpend[];
  averageKrw: number | null;
  entryCount: number;
  perEntryKrw: number | null;
  merchants: MerchantSpend[];
  rows: LogRow[];
  remarkOn: (entry: LogEntry) => string;
}

const TREND_LENGTH = { week: 8, month: 12, year: 5 };
const MERCHANTS_SHOWN = 5;

export function useCategorySpending(vehicles: readonly Vehicle[]): CategorySpending {
  const { choice, choose, category, search } = useSpendingLink();
  const { expenses: everything, remarkOn } = useGarageExpenses(vehicles);
  const expenses = useMemo(
    () => filterExpenses(everything, { search, categories: [category] }),
    [everything, search, category],
  );
  const control = usePeriod(choice, choose, everything);
  const { period, earliest, today } = control;
  const figures = useMemo(() => {
    const ofPeriod = during(expenses, period);
    const breakdown = breakdownOf(expenses, period, today);
    const trend = spendingOver(expenses, periodsUpTo(period, TREND_LENGTH[period.unit]));
    return {
      breakdown,
      trend,
      averageKrw: averageKrw(trend, earliest, today),
      entryCount: ofPeriod.length,
      perEntryKrw: wonPer(breakdown.totalKrw, ofPeriod.length),
      merchants: topMerchants(ofPeriod, MERCHANTS_SHOWN),
      rows: logRows(ofPeriod),
    };
  }, [expenses, period, earliest, today]);
  return { ...figures, control, search, remarkOn };
}
