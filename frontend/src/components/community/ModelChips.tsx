import { carName, modelName } from '@chageun/domain/rules/car-names';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useModels } from '../../hooks/garage/useModels';
import { useVehicles } from '../../hooks/garage/useVehicles';
import { useLocale } from '../../i18n';
import { ModelPicker } from '../garage/ModelPicker';
import { Chip } from '../kit';

interface ModelChipsProps {
  /** A catalogue key, or the name of a model that is not listed. */
  value: string | null | undefined;
  onChange: (model: string) => void;
}

/** The owner's own models, then a chip that opens the whole catalogue. */
export function ModelChips({ value, onChange }: ModelChipsProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const [isPicking, setPicking] = useState(false);
  const catalogue = useModels().data;
  const cars = useVehicles().data?.filter(({ status }) => status === 'active') ?? [];
  const own = new Map(cars.map((car) => [car.modelKey ?? car.model, carName(car, locale)]));
  const listed = catalogue?.find(({ key }) => key === value);
  const other = value && !own.has(value) ? modelName(listed ?? { name: value, nameEn: null }, locale) : null;
  return (
    <>
      {[...own].map(([model, name]) => (
        <Chip key={model} label={name} chosen={model === value} onPress={() => onChange(model)} />
      ))}
      {catalogue?.length !== 0 && (
        <Chip
          label={other ?? t('community.filter.otherModel')}
          trailingIcon="chevron-down"
          chosen={other !== null}
          onPress={() => setPicking(true)}
        />
      )}
      <ModelPicker open={isPicking} onClose={() => setPicking(false)} onChoose={({ key }) => onChange(key)} />
    </>
  );
}
