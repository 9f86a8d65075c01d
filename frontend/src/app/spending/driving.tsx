import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, Screen } from '../../components/kit';
import { RunningCosts } from '../../components/spending/RunningCosts';
import { useLoggedCars } from '../../hooks/spending/useLoggedCars';
import { useSpendingLink } from '../../hooks/spending/useSpendingLink';

export default function RunningCostsScreen(): ReactElement {
  const { t } = useTranslation();
  const { vehicleId = '' } = useSpendingLink();
  const cars = useLoggedCars(vehicleId);
  return (
    <Screen title={t('spending.driving.title')} back={cars.data ? `/cars/${vehicleId}?tab=log` : '/'}>
      <Loaded query={cars} skeleton={[106, 200, 200]}>
        {([vehicle]) => vehicle && <RunningCosts vehicle={vehicle} />}
      </Loaded>
    </Screen>
  );
}
