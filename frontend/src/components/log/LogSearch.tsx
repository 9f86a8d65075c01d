import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { categoriesFor } from '@chageun/domain/rules/expense';
import type { ExpenseFilter } from '@chageun/domain/rules/spending';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { changeLogView, NO_FILTER, useLogView } from '../../stores/logView';
import { CATEGORY_ICON } from '../../theme/icons';
import { Chip, ChipRow, IconButton, SearchField } from '../kit';

/** For the car's header, while its Log is on show. */
export function LogSearchButton({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { t } = useTranslation();
  const open = useLogView(vehicle.id).filter !== null;
  return (
    <IconButton
      icon={open ? 'close' : 'magnify'}
      label={t(open ? 'log.search.close' : 'log.search.open')}
      onPress={() => changeLogView(vehicle.id, { filter: open ? null : NO_FILTER })}
    />
  );
}

interface LogFiltersProps {
  vehicle: Vehicle;
  filter: ExpenseFilter;
  onChange: (filter: ExpenseFilter) => void;
}

export function LogFilters({ vehicle, filter, onChange }: LogFiltersProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="gap-2 px-3 pb-1 pt-3">
      <SearchField
        autoFocus
        placeholder={t('log.search.placeholder')}
        value={filter.search}
        onChangeText={(search) => onChange({ ...filter, search })}
      />
      <ChipRow scrolls>
        {categoriesFor(vehicle.fuelType).map((category) => {
          const chosen = filter.categories.includes(category);
          const categories = chosen
            ? filter.categories.filter((other) => other !== category)
            : [...filter.categories, category];
          return (
            <Chip
              key={category}
              icon={CATEGORY_ICON[category]}
              label={t(`log.category.${category}`)}
              chosen={chosen}
              onPress={() => onChange({ ...filter, categories })}
            />
          );
        })}
      </ChipRow>
    </View>
  );
}
