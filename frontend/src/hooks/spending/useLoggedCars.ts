import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { useMemo } from 'react';
import { RequestFailure } from '../../data/client';
import { useVehicles } from '../garage/useVehicles';
import { useLogStatus } from '../log/useLogStatus';

/** In the shape that `Loaded` takes. */
export interface LoggedCars {
  data: Vehicle[] | undefined;
  error: Error | null;
  isPaused: boolean;
  refetch: () => void;
}

/** One car, or all of them, once their logs are on the device too. */
export function useLoggedCars(vehicleId?: string): LoggedCars {
  const { data: garage, error, isPaused, refetch } = useVehicles();
  const log = useLogStatus();
  const cars = useMemo(() => garage?.filter(({ id }) => id === (vehicleId ?? id)), [garage, vehicleId]);
  const missing = vehicleId !== undefined && cars?.length === 0;
  return {
    data: log.status === 'ready' && !missing ? cars : undefined,
    error: missing ? new RequestFailure('not_found', 404) : (error ?? log.error),
    isPaused,
    refetch: () => {
      void refetch();
      log.retry();
    },
  };
}
