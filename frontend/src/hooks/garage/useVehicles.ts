import type { Vehicle, VehicleChanges } from '@chageun/domain/contracts/vehicles';
import { useMutation, type UseMutationResult, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { updateVehicle, vehiclesQuery } from '../../data/vehicles';

/** The owner's cars, sold ones included. They stay on the device for use offline. */
export function useVehicles(): UseQueryResult<Vehicle[]> {
  return useQuery(vehiclesQuery);
}

/** The data is null when the garage has no such car. */
export function useVehicle(id: string | undefined): UseQueryResult<Vehicle | null> {
  return useQuery({ ...vehiclesQuery, select: (cars) => cars.find((car) => car.id === id) ?? null });
}

export function useUpdateVehicle(id: string): UseMutationResult<Vehicle, Error, VehicleChanges> {
  return useMutation({ mutationFn: (changes: VehicleChanges) => updateVehicle(id, changes) });
}
