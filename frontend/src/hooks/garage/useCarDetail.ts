import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { carName } from '@chageun/domain/rules/car-names';
import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { syncLog } from '../../data/log/accountLog';
import { deleteVehicle, forgetVehicle } from '../../data/vehicles';
import { useLocale } from '../../i18n';
import { confirm, toast } from '../../stores/feedback';
import { CAR_TABS, type CarTab } from '../../utils/carLinks';

interface CarDetailModel {
  name: string;
  tab: CarTab;
  showTab: (tab: CarTab) => void;
  remove: () => void;
}

export function useCarDetail(vehicle: Vehicle): CarDetailModel {
  const { t } = useTranslation();
  const name = carName(vehicle, useLocale());
  const address = useLocalSearchParams<{ tab?: string }>();

  async function remove(): Promise<void> {
    const confirmed = await confirm({
      title: t('garage.remove.title', { car: name }),
      message: t('garage.remove.message'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (!confirmed) return;
    await deleteVehicle(vehicle.id);
    router.dismissTo('/garage');
    forgetVehicle(vehicle.id);
    toast.success(t('garage.remove.done'));
    void syncLog();
  }

  return {
    name,
    tab: CAR_TABS.find((tab) => tab === address.tab) ?? 'specs',
    showTab: (tab) => router.setParams({ tab }),
    remove: () => void remove().catch(toast.failure),
  };
}
