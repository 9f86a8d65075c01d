import type { Model } from '@chageun/domain/contracts/catalogue';
import { makerName, modelName } from '@chageun/domain/rules/car-names';
import { searchModels } from '@chageun/domain/rules/model-match';
import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useModels } from '../../hooks/garage/useModels';
import { useLocale } from '../../i18n';
import { Button, CarDrawing, EmptyState, ListRow, Loaded, SearchField, Sheet } from '../kit';

interface ModelPickerProps {
  open: boolean;
  onClose: () => void;
  onChoose: (model: Model) => void;
  /** A way out for those who want none of the models. It is handed what they searched for. */
  otherwise?: { label: string; onPress: (typed: string) => void };
}

function ModelSearch({ onClose, onChoose, otherwise }: Omit<ModelPickerProps, 'open'>): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const models = useModels();
  const [typed, setTyped] = useState('');
  const sought = useDeferredValue(typed);
  const matching = useMemo(() => searchModels(models.data ?? [], sought), [models.data, sought]);
  return (
    <>
      <SearchField placeholder={t('garage.models.search')} value={typed} onChangeText={setTyped} />
      <Loaded query={models} skeleton={[56, 56, 56, 56]}>
        {() => (
          <FlatList
            data={matching}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ flexGrow: 1 }}
            ListEmptyComponent={<EmptyState icon="car-search-outline" message={t('garage.models.noMatch')} />}
            renderItem={({ item }) => (
              <ListRow
                flush
                leading={<CarDrawing bodyType={item.bodyType} width={64} />}
                title={modelName(item, locale)}
                detail={makerName(item, locale)}
                onPress={() => {
                  onClose();
                  onChoose(item);
                }}
              />
            )}
          />
        )}
      </Loaded>
      {otherwise && (
        <Button
          kind="tonal"
          label={otherwise.label}
          onPress={() => {
            onClose();
            otherwise.onPress(typed.trim());
          }}
        />
      )}
    </>
  );
}

export function ModelPicker({ open, ...picker }: ModelPickerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet tall title={t('garage.models.title')} open={open} onClose={picker.onClose}>
      <ModelSearch {...picker} />
    </Sheet>
  );
}
