import type { ValueEstimate } from '@chageun/domain/contracts/value';
import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { KEPT_OFFLINE } from '../../data/queryCache';
import { fetchEstimate, valueKeys } from '../../data/value';
import { useCarLog } from '../log/useCarLog';

export function useValueEstimate(vehicle: Vehicle): UseQueryResult<ValueEstimate> {
  const query = useQuery({
    queryKey: valueKeys.estimate(vehicle),
    queryFn: () => fetchEstimate(vehicle.id),
    ...KEPT_OFFLINE,
  });
  const { status, unsent, mileageKm } = useCarLog(vehicle);

  // The server has a new estimate once a downward correction of the mileage has reached it.
  const { data, refetch } = query;
  const corrected = status === 'ready' && mileageKm < (data?.mileageKm ?? 0);
  useEffect(() => {
    if (corrected) void refetch();
  }, [corrected, unsent.size, refetch]);
  return query;
}
