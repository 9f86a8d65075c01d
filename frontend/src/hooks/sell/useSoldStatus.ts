import type { VehicleStatus } from '@chageun/domain/contracts/vehicles';
import { useTranslation } from 'react-i18next';
import { toast } from '../../stores/feedback';
import { useUpdateVehicle } from '../garage/useVehicles';

interface SoldStatus {
  changing: boolean;
  markSold: () => void;
  undoSold: () => void;
}

export function useSoldStatus(vehicleId: string): SoldStatus {
  const { t } = useTranslation();
  const { mutateAsync, isPending } = useUpdateVehicle(vehicleId);
  const change = (status: VehicleStatus, tell: () => void): void =>
    void mutateAsync({ status }).then(tell, toast.failure);
  const undoSold = (): void => change('active', () => toast.success(t('sell.sold.restored')));
  const markSold = (): void =>
    change('sold', () =>
      toast.success(t('sell.sold.marked'), { label: t('common.undo'), onPress: undoSold }),
    );
  return { changing: isPending, markSold, undoSold };
}
