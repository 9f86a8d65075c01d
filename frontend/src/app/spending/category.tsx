import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, Screen } from '../../components/kit';
import { CategorySpending } from '../../components/spending/CategorySpending';
import { useLoggedCars } from '../../hooks/spending/useLoggedCars';
import { useSpendingLink } from '../../hooks/spending/useSpendingLink';
import { usePalette } from '../../theme/usePalette';

export default function CategoryScreen(): ReactElement {
  const { t } = useTranslation();
  const { vehicleId, category } = useSpendingLink();
  const cars = useLoggedCars(vehicleId);
  const tint = usePalette().category[category];
  return (
    <Screen
      title={t(`log.category.${category}`)}
      back={vehicleId ? `/cars/${vehicleId}?tab=log` : '/spending'}
      scrolls={false}
    >
      <Loaded query={cars} skeleton={[380, 140, 60]} inset>
        {(vehicles) => <CategorySpending vehicles={vehicles} tint={tint} />}
      </Loaded>
    </Screen>
  );
}
