import { isExpense, type ExpenseCategory, type LogEntry } from '@chageun/domain/contracts/log';
import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { countBefore, during } from '@chageun/domain/rules/dated';
import {
  efficiencyDuring,
  kmPerUnit,
  type Efficiency,
  type EfficiencyHistory,
} from '@chageun/domain/rules/efficiency';
import type { EnergyCategory } from '@chageun/domain/rules/expense';
import { distanceDriven } from '@chageun/domain/rules/odometer';
import { holdsDate, periodOf, type Period } from '@chageun/domain/rules/periods';
import { serviceItemName } from '@chageun/domain/rules/service-match';
import {
  breakdownOf,
  filterExpenses,
  isFiltering,
  wonPer,
  type Breakdown,
  type ExpenseFilter,
} from '@chageun/domain/rules/spending';
import { router } from 'expo-router';
import { useCallback, useDeferredValue, useMemo } from 'react';
import { useLocale } from '../../i18n';
import { changeLogView, NO_FILTER, useLogView } from '../../stores/logView';
import { formatEfficiency } from '../../utils/efficiencyWords';
import { logRows, type LogRow } from '../../utils/logRows';
import { useServiceItems } from '../maintenance/useServiceItems';
import { usePeriod, type PeriodControl } from '../spending/usePeriod';
import { useCarLog } from './useCarLog';
import { useDriving } from './useDriving';
import type { LogStatus } from './useLogStatus';

export interface DrivingSummary {
  energy: EnergyCategory;
  efficiency: Efficiency;
  km: number | null;
  wonPerKm: number | null;
}

export interface LogTabView extends Pick<LogStatus, 'status' | 'error' | 'retry'> {
  /** The car has no entries in any period. */
  blank: boolean;
  control: PeriodControl;
  filter: ExpenseFilter | null;
  filtering: boolean;
  setFilter: (filter: ExpenseFilter) => void;
  breakdown: Breakdown;
  driving: DrivingSummary;
  rows: LogRow[];
  /** The nearest earlier period that has entries. */
  earlier: Period | null;
  remarkOn: (entry: LogEntry) => string;
  openCategory: (category: ExpenseCategory) => void;
  openDriving: () => void;
}

/** A fill's efficiency, or the service items that an expense covered. */
function useRemarks(vehicle: Vehicle, histories: readonly EfficiencyHistory[]): (entry: LogEntry) => string {
  const locale = useLocale();
  const { data: serviceItems } = useServiceItems(vehicle);
  return useCallback(
    (entry) => {
      if (!isExpense(entry)) return '';
      const history = histories.find(({ energy }) => energy === entry.category);
      const stretch = during(history?.stretches ?? [], { start: entry.date, end: entry.date }).find(
        ({ id }) => id === entry.id,
      );
      if (history && stretch) return formatEfficiency(kmPerUnit([stretch]), history.energy);
      const covered = serviceItems?.filter(({ id }) => entry.serviceItemIds.includes(id)) ?? [];
      return covered.map((item) => serviceItemName(item, locale)).join(', ');
    },
    [histories, serviceItems, locale],
  );
}

export function useLogTab(vehicle: Vehicle): LogTabView {
  const { id: vehicleId } = vehicle;
  const { expenses, readings, timeline, status, error, retry } = useCarLog(vehicle);
  const { histories, soundTimeline } = useDriving(vehicle.fuelType, expenses, timeline);
  const view = useLogView(vehicleId);
  const control = usePeriod(view, (choice) => changeLogView(vehicleId, choice), expenses, readings);
  const { period, today } = control;

  const filter = useDeferredValue(view.filter) ?? NO_FILTER;
  const filtering = isFiltering(filter);
  const matches = useMemo(() => filterExpenses(expenses, filter), [expenses, filter]);
  const breakdown = useMemo(() => breakdownOf(matches, period, today), [matches, period, today]);

  const rows = useMemo((): LogRow[] => {
    // Before the first fetch there is no period to choose, and all that the device holds is unsent.
    if (status !== 'ready') return logRows([...matches, ...readings]);
    if (!filtering) return logRows([...during(matches, period), ...during(readings, period)]);
    const elsewhere = logRows(matches.filter(({ date }) => !holdsDate(period, date)));
    if (elsewhere.length > 0) elsewhere.unshift({ type: 'otherDates', key: 'otherDates' });
    return logRows(during(matches, period)).concat(elsewhere);
  }, [status, filtering, matches, readings, period]);

  const [{ energy }] = histories;
  const km = distanceDriven(soundTimeline, period);
  const lastBefore = [expenses, readings]
    .map((list) => list[countBefore(list, period.start) - 1]?.date ?? '')
    .sort()
    .at(-1);
  const link = { ...control.link, vehicleId };
  return {
    status,
    error,
    retry,
    blank: expenses.length + readings.length === 0,
    control,
    filter: view.filter,
    filtering,
    setFilter: (changed) => changeLogView(vehicleId, { filter: changed }),
    breakdown,
    driving: {
      energy,
      efficiency: efficiencyDuring(histories[0], period),
      km,
      wonPerKm: wonPer(breakdown.totalKrw, km),
    },
    rows,
    earlier: lastBefore && !filtering ? periodOf(period.unit, lastBefore) : null,
    remarkOn: useRemarks(vehicle, histories),
    openCategory: (category) =>
      router.push({
        pathname: '/spending/category',
        params: { ...link, category, ...(filter.search && { search: filter.search }) },
      }),
    openDriving: () => router.push({ pathname: '/spending/driving', params: link }),
  };
}
