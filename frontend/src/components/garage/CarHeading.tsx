import type { SpecRecord } from '@chageun/domain/contracts/catalogue';
import { carName, makerName } from '@chageun/domain/rules/car-names';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useLocale } from '../../i18n';
import { dotted } from '../../utils/format';
import { CarDrawing, PlateBadge, Text } from '../kit';

const WIDEST_DRAWING = 150;
const ROOM_FOR_WORDS = 220;

/** A car's name, maker, year, fuel and plate, beside its drawing. */
export function CarHeading({ car }: { car: SpecRecord }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { width, fontScale } = useWindowDimensions();
  const room = Math.max(WIDEST_DRAWING / 2, width - ROOM_FOR_WORDS * fontScale);
  return (
    <View className="flex-row items-center gap-2">
      <View className="flex-1">
        <Text variant="title" numberOfLines={3}>
          {carName(car, locale)}
        </Text>
        <Text variant="small" colour="muted" numberOfLines={3}>
          {dotted(makerName(car, locale), car.year, t(`common.fuelType.${car.fuelType}`))}
        </Text>
        <View className="pt-2">
          <PlateBadge plate={car.plate} electric={car.fuelType === 'electric'} />
        </View>
      </View>
      <CarDrawing bodyType={car.bodyType} width={Math.min(WIDEST_DRAWING, room)} />
    </View>
  );
}
