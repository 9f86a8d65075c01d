import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { syncLog } from '../../data/log/accountLog';
import { useOnline } from '../common/useOnline';
import { useVehicles } from './useVehicles';

interface GarageModel {
  cars: UseQueryResult<Vehicle[]>;
  refresh: () => Promise<void>;
}

export function useGarage(): GarageModel {
  const queryClient = useQueryClient();
  const online = useOnline();
  return {
    cars: useVehicles(),
    // A card draws on the log, the estimate, the schedule and the bookings. Offline they would wait for ever.
    refresh: async () => {
      if (online) await Promise.all([queryClient.invalidateQueries(), syncLog()]);
    },
  };
}
