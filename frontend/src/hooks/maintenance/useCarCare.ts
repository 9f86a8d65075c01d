import type { Expense } from '@chageun/domain/contracts/log';
import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import type { CarCare } from '@chageun/domain/rules/due';
import { useMemo } from 'react';
import { useCarLog } from '../log/useCarLog';
import { useServiceHistory } from './useServiceHistory';
import { useServiceItems } from './useServiceItems';

export interface LoggedCare extends CarCare {
  expenses: readonly Expense[];
}

/** Several sources, in the shape of one query. */
export interface Gathered<Data> {
  data: Data | undefined;
  error: Error | null;
  isPaused: boolean;
  refetch: () => Promise<unknown>;
}

/** A car's guide with the log on this device, so that entries not yet sent count too. */
export function useCarCare(vehicle: Vehicle): Gathered<LoggedCare> {
  const items = useServiceItems(vehicle);
  const history = useServiceHistory(vehicle);
  const { status, expenses, timeline, error, refresh } = useCarLog(vehicle);

  const data = useMemo(
    () =>
      status === 'ready' && items.data && history.data
        ? { ...history.data, items: items.data, expenses, timeline }
        : undefined,
    [status, items.data, history.data, expenses, timeline],
  );
  return {
    data,
    error: items.error ?? history.error ?? error,
    isPaused: items.isPaused || history.isPaused,
    refetch: () => Promise.all([items.refetch(), history.refetch(), refresh()]),
  };
}
