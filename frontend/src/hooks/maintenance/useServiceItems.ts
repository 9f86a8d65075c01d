import type { ServiceItem } from '@chageun/domain/contracts/maintenance';
import type { ServicedCar } from '@chageun/domain/rules/service-guide';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchServiceItems, maintenanceKeys } from '../../data/maintenance';
import { KEPT_OFFLINE } from '../../data/queryCache';

const FRESH_FOR_MS = 5 * 60_000;

export function useServiceItems(car: ServicedCar | undefined): UseQueryResult<ServiceItem[]> {
  return useQuery({
    queryKey: maintenanceKeys.items(car),
    queryFn: car ? () => fetchServiceItems(car) : skipToken,
    staleTime: FRESH_FOR_MS,
    ...KEPT_OFFLINE,
  });
}
