import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { carName } from '@chageun/domain/rules/car-names';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../i18n';
import { carAddress } from '../../utils/carLinks';
import { dotted } from '../../utils/format';
import { NextBookingCard } from '../bookings/NextBookingCard';
import { Button, Card, CarDrawing, ListRow, SectionTitle, Text } from '../kit';
import { OpenReports } from '../reports/OpenReports';
import { CarCard } from './CarCard';

function EmptyGarage(): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="grow justify-center gap-7 px-6 pb-16">
      <View className="items-center gap-1">
        <View className="pb-5">
          <CarDrawing width={220} />
        </View>
        <Text role="heading" variant="screenTitle" align="center">
          {t('garage.empty.title')}
        </Text>
        <Text colour="muted" align="center">
          {t('garage.empty.message')}
        </Text>
      </View>
      <Button icon="plus" label={t('garage.addCar')} onPress={() => router.push('/cars/add')} />
    </View>
  );
}

export function GarageCars({ cars }: { cars: readonly Vehicle[] }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  if (cars.length === 0) return <EmptyGarage />;
  const sold = cars.filter(({ status }) => status === 'sold');
  return (
    <>
      {cars.map((car) => car.status === 'active' && <CarCard key={car.id} vehicle={car} />)}
      <NextBookingCard />
      <OpenReports />
      {cars.length > 1 && (
        <Card style={styles.rows}>
          <ListRow
            chevron
            icon="chart-bar"
            title={t('spending.allCars.title')}
            detail={t('garage.allSpending')}
            onPress={() => router.push('/spending')}
          />
        </Card>
      )}
      {sold.length > 0 && (
        <>
          <SectionTitle title={t('garage.soldCars')} />
          <Card style={styles.rows}>
            {sold.map((car) => (
              <ListRow
                key={car.id}
                chevron
                leading={<CarDrawing bodyType={car.bodyType} width={64} />}
                title={carName(car, locale)}
                detail={dotted(car.year, car.plate)}
                onPress={() => router.push(carAddress(car.id, 'log'))}
              />
            ))}
          </Card>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({ rows: { padding: 0, gap: 0, overflow: 'hidden' } });
