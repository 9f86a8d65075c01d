import type { PeriodUnit } from '@chageun/domain/rules/periods';
import type { ExpenseFilter } from '@chageun/domain/rules/spending';
import { create } from 'zustand';

export interface PeriodChoice {
  unit: PeriodUnit;
  /** A day of the period. Null follows today. */
  date: string | null;
}

export interface LogView extends PeriodChoice {
  /** Null while the search is closed. */
  filter: ExpenseFilter | null;
}

export const NO_FILTER: ExpenseFilter = { search: '', categories: [] };
const THIS_MONTH: LogView = { unit: 'month', date: null, filter: null };

const useLogViews = create<Record<string, LogView>>(() => ({}));

/** What a car's Log is showing. The header and the forms change it too. */
export function useLogView(vehicleId: string): LogView {
  return useLogViews((views) => views[vehicleId] ?? THIS_MONTH);
}

export function changeLogView(vehicleId: string, change: Partial<LogView>): void {
  useLogViews.setState((views) => ({ [vehicleId]: { ...(views[vehicleId] ?? THIS_MONTH), ...change } }));
}
