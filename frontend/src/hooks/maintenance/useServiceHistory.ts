import type { ServiceHistory } from '@chageun/domain/contracts/maintenance';
import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchServiceHistory, maintenanceKeys } from '../../data/maintenance';
import { KEPT_OFFLINE } from '../../data/queryCache';

export function useServiceHistory(vehicle: Vehicle): UseQueryResult<ServiceHistory> {
  return useQuery({
    queryKey: maintenanceKeys.history(vehicle),
    queryFn: () => fetchServiceHistory(vehicle.id),
    ...KEPT_OFFLINE,
  });
}
