import { carName } from '@chageun/domain/rules/car-names';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { CarGate } from '../../../../components/garage/CarGate';
import { Screen } from '../../../../components/kit';
import { ServiceDetail } from '../../../../components/maintenance/ServiceDetail';
import { useLocale } from '../../../../i18n';
import { carAddress } from '../../../../utils/carLinks';

export default function ServiceItemScreen(): ReactElement {
  const locale = useLocale();
  const { key } = useLocalSearchParams<{ key: string }>();
  return (
    <CarGate>
      {(vehicle) => (
        <Screen
          plainTitle
          scrolls={false}
          title={carName(vehicle, locale)}
          back={carAddress(vehicle.id, 'maintenance')}
        >
          <ServiceDetail vehicle={vehicle} itemKey={key} />
        </Screen>
      )}
    </CarGate>
  );
}
