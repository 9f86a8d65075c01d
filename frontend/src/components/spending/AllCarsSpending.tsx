import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { carName } from '@chageun/domain/rules/car-names';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAllCarsSpending } from '../../hooks/spending/useAllCarsSpending';
import { useLocale } from '../../i18n';
import { formatWon } from '../../utils/format';
import { CarDrawing, EmptyState, ListRow, Text } from '../kit';
import { EntryList } from '../log/EntryList';
import { SpendingSummary } from './SpendingSummary';

export function AllCarsSpending({ vehicles }: { vehicles: readonly Vehicle[] }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { control, breakdown, byCar, rows, remarkOn, openCategory, openCar } = useAllCarsSpending(vehicles);
  if (vehicles.length === 0) {
    const action = { label: t('spending.allCars.add'), onPress: () => router.push('/cars/add') };
    return <EmptyState icon="chart-bar" message={t('spending.allCars.empty')} action={action} />;
  }
  return (
    <EntryList rows={rows} subject={control.period} remarkOn={remarkOn}>
      <SpendingSummary control={control} breakdown={breakdown} onOpenCategory={openCategory}>
        <View role="group" aria-label={t('spending.allCars.byCar')} className="-my-1.5">
          {byCar.map(({ vehicle, amountKrw, percent }) => (
            <ListRow
              key={vehicle.id}
              flush
              leading={<CarDrawing bodyType={vehicle.bodyType} width={56} />}
              title={carName(vehicle, locale)}
              detail={vehicle.plate}
              trailing={
                <View className="items-end">
                  <Text variant="strong">{formatWon(amountKrw)}</Text>
                  <Text variant="small" colour="muted">{`${percent}%`}</Text>
                </View>
              }
              onPress={() => openCar(vehicle.id)}
            />
          ))}
        </View>
      </SpendingSummary>
    </EntryList>
  );
}
