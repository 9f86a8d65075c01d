import { during } from '@chageun/domain/rules/dated';
import {
  currentKm,
  odometerTimeline,
  type OdometerStart,
  type Reading,
} from '@chageun/domain/rules/odometer';
import { periodOf } from '@chageun/domain/rules/periods';
import { totalKrw } from '@chageun/domain/rules/spending';
import { useMemo } from 'react';
import { useLogSnapshot } from '../../data/log/accountLog';
import { NO_ENTRIES, type CarEntries } from '../../data/log/carIndex';
import { useLogStatus, type LogStatus } from './useLogStatus';
import { useToday } from './useToday';

export interface CarLog extends CarEntries, LogStatus {
  timeline: Reading[];
  mileageKm: number;
  monthSpendKrw: number;
}

/** A car's log as this device knows it, unsent entries included. Every list is oldest first. */
export function useCarLog({
  id,
  startOdometerKm,
  startOdometerDate,
}: OdometerStart & { id: string }): CarLog {
  const { expenses, readings } = useLogSnapshot(({ cars }) => cars.get(id) ?? NO_ENTRIES);
  const today = useToday();
  const timeline = useMemo(
    () => odometerTimeline({ startOdometerKm, startOdometerDate }, expenses, readings),
    [startOdometerKm, startOdometerDate, expenses, readings],
  );
  const monthSpendKrw = useMemo(
    () => totalKrw(during(expenses, periodOf('month', today))),
    [expenses, today],
  );
  return { ...useLogStatus(), expenses, readings, timeline, mileageKm: currentKm(timeline), monthSpendKrw };
}
