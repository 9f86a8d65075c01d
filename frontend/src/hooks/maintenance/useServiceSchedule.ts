import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { serviceSchedule, type DueStatus } from '@chageun/domain/rules/due';
import { currentKm } from '@chageun/domain/rules/odometer';
import { useMemo } from 'react';
import { useToday } from '../log/useToday';
import { useCarCare, type Gathered, type LoggedCare } from './useCarCare';

export interface ServiceSchedule extends Pick<LoggedCare, 'expenses'> {
  /** Most urgent first. */
  statuses: DueStatus[];
  mileageKm: number;
}

export function useServiceSchedule(vehicle: Vehicle): Gathered<ServiceSchedule> {
  const { data: care, ...loading } = useCarCare(vehicle);
  const today = useToday();
  const data = useMemo(
    () =>
      care && {
        statuses: serviceSchedule(care, today),
        mileageKm: currentKm(care.timeline),
        expenses: care.expenses,
      },
    [care, today],
  );
  return { ...loading, data };
}
