import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { carName } from '@chageun/domain/rules/car-names';
import type { ReactElement } from 'react';
import { useLocale } from '../../i18n';
import { Chip, ChipRow } from '../kit';

interface CarChooserProps {
  vehicles: readonly Vehicle[];
  /** The chosen car's id. */
  value: string | null | undefined;
  onChange: (id: string) => void;
}

export function CarChooser({ vehicles, value, onChange }: CarChooserProps): ReactElement {
  const locale = useLocale();
  return (
    <ChipRow>
      {vehicles.map((vehicle) => {
        const name = carName(vehicle, locale);
        const hasTwin = vehicles.some((other) => other !== vehicle && carName(other, locale) === name);
        return (
          <Chip
            key={vehicle.id}
            icon={vehicle.fuelType === 'electric' ? 'car-electric-outline' : 'car-outline'}
            label={hasTwin ? `${name} ${vehicle.plate}` : name}
            chosen={vehicle.id === value}
            onPress={() => onChange(vehicle.id)}
          />
        );
      })}
    </ChipRow>
  );
}
