import type { ServiceHistory, ServiceMark } from '@chageun/domain/contracts/maintenance';
import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { maintenanceKeys, removeServiceMark, saveServiceMark } from '../../data/maintenance';
import { toast } from '../../stores/feedback';

interface ServiceMarks {
  saving: UseMutationResult<ServiceMark, Error, ServiceMark>;
  remove: (mark: ServiceMark) => void;
}

export function useServiceMarks(vehicle: Vehicle): ServiceMarks {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  const replaceCached = async (key: string, replacement: ServiceMark[]): Promise<void> => {
    const queryKey = maintenanceKeys.history(vehicle);
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData<ServiceHistory>(
      queryKey,
      (history) =>
        history && {
          ...history,
          marks: [...history.marks.filter((mark) => mark.key !== key), ...replacement],
        },
    );
  };

  const saving = useMutation({
    mutationFn: ({ key, date, km }: ServiceMark) => saveServiceMark(vehicle.id, key, { date, km }),
    onSuccess: (mark) => replaceCached(mark.key, [mark]),
  });
  const removing = useMutation({
    mutationFn: ({ key }: ServiceMark) => removeServiceMark(vehicle.id, key),
    onSuccess: async (_, mark) => {
      await replaceCached(mark.key, []);
      toast.info(t('maintenance.mark.removed'), {
        label: t('common.undo'),
        onPress: () => void saving.mutateAsync(mark).catch(toast.failure),
      });
    },
    onError: toast.failure,
  });
  return { saving, remove: removing.mutate };
}
