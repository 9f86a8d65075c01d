import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, Screen } from '../../components/kit';
import { AllCarsSpending } from '../../components/spending/AllCarsSpending';
import { useLoggedCars } from '../../hooks/spending/useLoggedCars';

export default function AllCarsScreen(): ReactElement {
  const { t } = useTranslation();
  const cars = useLoggedCars();
  return (
    <Screen title={t('spending.allCars.title')} scrolls={false}>
      <Loaded query={cars} skeleton={[460, 44, 60]} inset>
        {(vehicles) => <AllCarsSpending vehicles={vehicles} />}
      </Loaded>
    </Screen>
  );
}
