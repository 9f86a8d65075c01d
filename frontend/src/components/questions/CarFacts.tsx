import type { CarContext } from '@chageun/domain/contracts/questions';
import { carName, makerName } from '@chageun/domain/rules/car-names';
import { serviceItemName } from '@chageun/domain/rules/service-match';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLocale } from '../../i18n';
import { formatDate } from '../../utils/dates';
import { dotted, formatKm, formatNumber } from '../../utils/format';
import { Card, CarDrawing, DetailRow, Divider, Text } from '../kit';

/** The one view of a car that both the owner's preview and the engineer get. */
export function CarFacts({ context, children }: { context: CarContext; children?: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { car, mileageKm, recentWork } = context;
  const power = dotted(
    t(`common.fuelType.${car.fuelType}`),
    car.displacementCc !== null && `${formatNumber(car.displacementCc)} cc`,
    car.batteryKwh !== null && `${formatNumber(car.batteryKwh, 1)} kWh`,
  );
  return (
    <Card size="summary">
      <View className="items-center">
        <CarDrawing bodyType={car.bodyType} width={170} />
      </View>
      <View>
        <Text variant="title">{carName(car, locale)}</Text>
        <Text variant="small" colour="muted">
          {dotted(makerName(car, locale), car.trim)}
        </Text>
      </View>
      <DetailRow label={t('questions.car.year')} value={car.year} />
      <DetailRow label={t('questions.car.fuel')} value={power} />
      {car.transmission ? (
        <DetailRow label={t('questions.car.transmission')} value={car.transmission} />
      ) : null}
      <DetailRow label={t('questions.car.mileage')} value={formatKm(mileageKm)} />
      <Divider />
      <Text role="heading" variant="strong">
        {t('questions.car.recentWork')}
      </Text>
      {recentWork?.map(({ date, km, category, items }, index) => (
        <View key={index} className="flex-row gap-3">
          <View className="flex-1">
            <Text>
              {items.map((item) => serviceItemName(item, locale)).join(', ') || t(`log.category.${category}`)}
            </Text>
            <Text variant="caption" colour="muted">
              {formatDate(date)}
            </Text>
          </View>
          {km !== null && <Text>{formatKm(km)}</Text>}
        </View>
      ))}
      {!recentWork?.length && (
        <Text variant="small" colour="muted">
          {t(recentWork ? 'questions.car.noWork' : 'questions.car.leftOut')}
        </Text>
      )}
      {children}
    </Card>
  );
}
