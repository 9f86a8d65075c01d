import type { ExpenseCategory, LogEntry } from '@chageun/domain/contracts/log';
import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { during } from '@chageun/domain/rules/dated';
import { breakdownOf, totalKrw, withShares, type Breakdown } from '@chageun/domain/rules/spending';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { changeLogView } from '../../stores/logView';
import { logRows, type LogRow } from '../../utils/logRows';
import { useGarageExpenses } from './useGarageExpenses';
import { usePeriod, type PeriodControl } from './usePeriod';
import { useSpendingLink } from './useSpendingLink';

interface AllCarsSpending {
  control: PeriodControl;
  breakdown: Breakdown;
  byCar: { vehicle: Vehicle; amountKrw: number; percent: number }[];
  rows: LogRow[];
  remarkOn: (entry: LogEntry) => string;
  openCategory: (category: ExpenseCategory) => void;
  openCar: (vehicleId: string) => void;
}

export function useAllCarsSpending(vehicles: readonly Vehicle[]): AllCarsSpending {
  const { choice, choose } = useSpendingLink();
  const { expenses, remarkOn } = useGarageExpenses(vehicles);
  const control = usePeriod(choice, choose, expenses);
  const { period, today } = control;
  const figures = useMemo(() => {
    const ofPeriod = during(expenses, period);
    const spent = vehicles.map((vehicle) => ({
      vehicle,
      amountKrw: totalKrw(ofPeriod.filter(({ vehicleId }) => vehicleId === vehicle.id)),
    }));
    return {
      breakdown: breakdownOf(expenses, period, today),
      byCar: withShares(
        spent.filter(({ vehicle, amountKrw }) => vehicle.status === 'active' || amountKrw > 0),
      ),
      rows: logRows(ofPeriod),
    };
  }, [vehicles, expenses, period, today]);
  return {
    ...figures,
    control,
    remarkOn,
    openCategory: (category) =>
      router.push({ pathname: '/spending/category', params: { ...control.link, category } }),
    openCar: (id) => {
      changeLogView(id, { ...choice, filter: null });
      router.push({ pathname: '/cars/[id]', params: { id, tab: 'log' } });
    },
  };
}
