import { catalogueRoutes, type SpecRecord } from '@chageun/domain/contracts/catalogue';
import {
  type Vehicle,
  type VehicleChanges,
  type VehicleDraft,
  vehicleRoutes,
} from '@chageun/domain/contracts/vehicles';
import { queryOptions } from '@tanstack/react-query';
import { call } from './client';
import { failedWith } from './failure';
import { KEPT_OFFLINE, queryClient } from './queryCache';

const CATALOGUE_FRESH_MS = 60 * 60_000;

export const vehiclesQuery = queryOptions({
  queryKey: ['vehicles'],
  queryFn: async () => (await call(vehicleRoutes.list, {})).items,
  ...KEPT_OFFLINE,
});

export const modelsQuery = queryOptions({
  queryKey: ['models'],
  queryFn: async () => (await call(catalogueRoutes.models, {})).items,
  staleTime: CATALOGUE_FRESH_MS,
});

/** Null only when the server says that it has no such plate. Any other failure is thrown. */
export async function lookUpPlate(plate: string): Promise<SpecRecord | null> {
  try {
    return await call(catalogueRoutes.lookUp, { query: { plate } });
  } catch (failure) {
    if (failedWith(failure, 'not_found')) return null;
    throw failure;
  }
}

export async function addVehicle(body: VehicleDraft): Promise<Vehicle> {
  const added = await call(vehicleRoutes.create, { body });
  changeGarage((cars) => [...cars.filter(({ id }) => id !== added.id), added]);
  return added;
}

export async function updateVehicle(id: string, body: VehicleChanges): Promise<Vehicle> {
  const updated = await call(vehicleRoutes.update, { params: { id }, body });
  changeGarage((cars) => cars.map((car) => (car.id === id ? updated : car)));
  return updated;
}

export async function deleteVehicle(id: string): Promise<void> {
  try {
    await call(vehicleRoutes.remove, { params: { id } });
  } catch (failure) {
    if (!failedWith(failure, 'not_found')) throw failure;
  }
}

/** Apart from `deleteVehicle`, so that the car's own screen can be left before the car vanishes from it. */
export function forgetVehicle(id: string): void {
  queryClient.removeQueries({ predicate: ({ queryKey }) => queryKey.includes(id) });
  changeGarage((cars) => cars.filter((car) => car.id !== id));
}

/** Shows the change at once. Estimates, questions, quotes and bookings all follow a car, so all are refreshed. */
function changeGarage(change: (cars: Vehicle[]) => Vehicle[]): void {
  queryClient.setQueryData(vehiclesQuery.queryKey, (cars) => cars && change(cars));
  void queryClient.invalidateQueries();
}
