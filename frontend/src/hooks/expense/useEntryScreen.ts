import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { type Href, router, useLocalSearchParams } from 'expo-router';
import type { ExpenseLink } from '../../forms/expense';
import { goBack } from '../../utils/navigation';
import { useVehicles } from '../garage/useVehicles';

export function logOf(vehicleId: string): Href {
  return { pathname: '/cars/[id]', params: { id: vehicleId, tab: 'log' } };
}

export interface EntryScreen {
  cars: ReturnType<typeof useVehicles>;
  /** The car that the address names, or else the first. Undefined when there is no such car. */
  vehicle: Vehicle | undefined;
  /** The entry to edit. */
  entryId: string | undefined;
  link: ExpenseLink;
  leave: (savedTo: Vehicle) => void;
}

/** What the address of a log form asks for. */
export function useEntryScreen(): EntryScreen {
  const { vehicleId, id, ...link } = useLocalSearchParams<
    ExpenseLink & { vehicleId?: string; id?: string }
  >();
  const cars = useVehicles();
  const vehicle = cars.data?.find((car) => (vehicleId ? car.id === vehicleId : car.status === 'active'));
  return {
    cars,
    vehicle,
    entryId: id === '' ? undefined : id,
    link,
    leave: (savedTo) =>
      savedTo.id === vehicle?.id ? goBack(logOf(savedTo.id)) : router.dismissTo(logOf(savedTo.id)),
  };
}
