import type { Expense, LogEntry } from '@chageun/domain/contracts/log';
import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { carName } from '@chageun/domain/rules/car-names';
import { oldestFirst } from '@chageun/domain/rules/dated';
import { useCallback, useMemo } from 'react';
import { useLogSnapshot } from '../../data/log/accountLog';
import { useLocale } from '../../i18n';

interface GarageExpenses {
  /** Oldest first. */
  expenses: readonly Expense[];
  /** Names an entry's car when there are several. */
  remarkOn: (entry: LogEntry) => string;
}

export function useGarageExpenses(vehicles: readonly Vehicle[]): GarageExpenses {
  const locale = useLocale();
  const cars = useLogSnapshot((log) => log.cars);
  const expenses = useMemo(
    () => vehicles.flatMap(({ id }) => cars.get(id)?.expenses ?? []).sort(oldestFirst),
    [vehicles, cars],
  );
  const remarkOn = useCallback(
    ({ vehicleId }: LogEntry) => {
      const vehicle = vehicles.find(({ id }) => id === vehicleId);
      return vehicle && vehicles.length > 1 ? carName(vehicle, locale) : '';
    },
    [vehicles, locale],
  );
  return { expenses, remarkOn };
}
