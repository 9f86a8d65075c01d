import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useCarLog } from '../../hooks/log/useCarLog';
import { useValueEstimate } from '../../hooks/value/useValueEstimate';
import { RADIUS } from '../../theme/sizes';
import { carAddress } from '../../utils/carLinks';
import { formatCarPrice, formatKm, formatWon } from '../../utils/format';
import { Button, Card, Divider, StatRow, Touchable } from '../kit';
import { DueBanner } from '../maintenance/DueBanner';
import { WaitingReceipts } from '../scan/WaitingReceipts';
import { CarHeading } from './CarHeading';

const NOT_LOADED = '–';
const WIDTH_FOR_ICONS = 360;

function CarFigures({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { t } = useTranslation();
  const { status, mileageKm, monthSpendKrw } = useCarLog(vehicle);
  const midKrw = useValueEstimate(vehicle).data?.midKrw;
  const withoutValue = midKrw === null ? t('garage.card.noValue') : NOT_LOADED;
  return (
    <StatRow
      stats={[
        {
          label: t('garage.card.mileage'),
          value: status === 'ready' ? formatKm(mileageKm) : NOT_LOADED,
          onPress: () => router.push({ pathname: '/odometer-reading', params: { vehicleId: vehicle.id } }),
        },
        {
          label: t('garage.card.monthSpend'),
          value: status === 'ready' ? formatWon(monthSpendKrw) : NOT_LOADED,
          onPress: () => router.push(carAddress(vehicle.id, 'log')),
        },
        {
          label: t('garage.card.value'),
          value: midKrw ? formatCarPrice(midKrw) : withoutValue,
          muted: midKrw === null,
          onPress: () => router.push(carAddress(vehicle.id, 'value')),
        },
      ]}
    />
  );
}

export function CarCard({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const showsIcons = width / fontScale >= WIDTH_FOR_ICONS;
  const params = { vehicleId: vehicle.id };
  return (
    <Card size="summary" testID="car-card">
      <Touchable onPress={() => router.push(carAddress(vehicle.id, 'log'))} style={styles.heading}>
        <CarHeading car={vehicle} />
      </Touchable>
      <Divider />
      <CarFigures vehicle={vehicle} />
      <DueBanner vehicle={vehicle} />
      <WaitingReceipts vehicle={vehicle} />
      <View className="flex-row gap-2.5">
        <Button
          fill
          small
          icon={showsIcons ? 'line-scan' : undefined}
          label={t('garage.card.scan')}
          onPress={() => router.push({ pathname: '/scan', params })}
        />
        <Button
          fill
          small
          kind="tonal"
          icon={showsIcons ? 'account-wrench-outline' : undefined}
          label={t('garage.card.ask')}
          onPress={() => router.push({ pathname: '/ask', params })}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  // Reaches the card's edges, so that the whole top lights up when pressed.
  heading: {
    margin: -16,
    marginBottom: -12,
    padding: 16,
    paddingBottom: 12,
    borderTopLeftRadius: RADIUS.summary,
    borderTopRightRadius: RADIUS.summary,
  },
});
