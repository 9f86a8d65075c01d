import { useTranslation } from 'react-i18next';
import { toast } from '../../stores/feedback';
import { useVehicles } from '../garage/useVehicles';
import { useLogExport } from '../log/useLogExport';
import type { Errand } from './useSignOut';

/** Exports the logs of all the owner's cars, sold ones too, as one file. */
export function useWholeLogExport(): Errand {
  const { t } = useTranslation();
  const { data: vehicles, isLoading, refetch } = useVehicles();
  const { exportLog, exporting } = useLogExport();
  const start = (): void => {
    if (!vehicles) {
      toast.error(t('common.errors.network'));
      void refetch();
    } else if (vehicles.length === 0) toast.info(t('settings.nothingToExport'));
    else void exportLog(vehicles);
  };
  return { start, busy: exporting || isLoading };
}
