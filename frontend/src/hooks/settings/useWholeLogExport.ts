import { useTranslation } from 'react-i18next';
import { toast } from '../../stores/feedback';
import { useOnline } from '../common/useOnline';
import { useVehicles } from '../garage/useVehicles';
import { useLogExport } from '../log/useLogExport';
import type { Errand } from './useSignOut';

/** Exports the logs of all the owner's cars, sold ones too, as one file. */
export function useWholeLogExport(): Errand {
  const { t } = useTranslation();
  const online = useOnline();
  const garage = useVehicles();
  const { exportLog, exporting } = useLogExport();
  const exportAll = async (): Promise<void> => {
    const { data: vehicles, error } = garage.data || !online ? garage : await garage.refetch();
    if (!vehicles) toast.failure(error ?? { code: 'network' });
    else if (vehicles.length === 0) toast.info(t('settings.nothingToExport'));
    else await exportLog(vehicles);
  };
  return { start: () => void exportAll(), busy: exporting };
}
