import type { ValueEstimate } from '@chageun/domain/contracts/value';
import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { useMutation, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { refreshEstimate, valueKeys } from '../../data/value';
import { toast } from '../../stores/feedback';
import { useCarLog } from '../log/useCarLog';
import { useValueEstimate } from './useValueEstimate';

interface ValueTabState {
  query: UseQueryResult<ValueEstimate>;
  /** The car's mileage, when it differs from what the estimate used. */
  newerKm: number | null;
  refreshing: boolean;
  refresh: () => void;
}

export function useValueTab(vehicle: Vehicle): ValueTabState {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const query = useValueEstimate(vehicle);
  const { status, mileageKm } = useCarLog(vehicle);
  const { mutate, isPending } = useMutation({
    mutationFn: () => refreshEstimate(vehicle.id),
    onSuccess: (estimate) => {
      queryClient.setQueryData(valueKeys.estimate(vehicle), estimate);
      toast.success(t('value.refreshed'));
    },
    onError: toast.failure,
  });
  const newerKm = status === 'ready' && mileageKm !== query.data?.mileageKm ? mileageKm : null;
  return { query, newerKm, refreshing: isPending, refresh: mutate };
}
