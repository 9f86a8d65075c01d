import { carName } from '@chageun/domain/rules/car-names';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CarChoice } from '../../hooks/expense/useCarChoice';
import { useLocale } from '../../i18n';
import { dotted } from '../../utils/format';
import { Button, CarDrawing, Notice, Sheet, ToggleRow } from '../kit';

export function CarChoiceSheet({ choice }: { choice: CarChoice }): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { vehicle, misfit } = choice;
  return (
    <Sheet
      title={t('expense.whichCar')}
      open={choice.isOpen}
      onClose={choice.close}
      footer={misfit && <Button kind="tonal" label={t('scan.otherCar.keep')} onPress={choice.close} />}
    >
      {misfit && (
        <Notice tone="warning" message={t(`scan.otherCar.${misfit}`, { car: carName(vehicle, locale) })} />
      )}
      {choice.cars.map((car) => (
        <ToggleRow
          key={car.id}
          flush
          control="radio"
          leading={<CarDrawing bodyType={car.bodyType} width={72} />}
          title={carName(car, locale)}
          detail={dotted(car.plate, t(`common.fuelType.${car.fuelType}`))}
          value={car.id === vehicle.id}
          onChange={() => choice.choose(car)}
        />
      ))}
    </Sheet>
  );
}
