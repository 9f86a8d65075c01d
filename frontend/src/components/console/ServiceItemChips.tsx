import type { CarSpec } from '@chageun/domain/contracts/catalogue';
import { serviceItemName } from '@chageun/domain/rules/service-match';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AnswerComposer } from '../../hooks/console/useEngineerThread';
import { useServiceItems } from '../../hooks/maintenance/useServiceItems';
import { useLocale } from '../../i18n';
import { formatWonRange } from '../../utils/format';
import { Button, Chip, EmptyState, Loaded, Sheet, ToggleRow } from '../kit';

/** The service items on an answer, chosen with the prices that the owner will see. */
export function ServiceItemChips({
  car,
  composer,
}: {
  car: CarSpec;
  composer: AnswerComposer;
}): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const [open, setOpen] = useState(false);
  const query = useServiceItems(car);
  const ids = composer.draft.serviceItemIds;
  const setChosen = (id: string, chosen: boolean): void =>
    composer.edit({ serviceItemIds: chosen ? [...ids, id] : ids.filter((other) => other !== id) });
  return (
    <>
      {query.data
        ?.filter(({ id }) => ids.includes(id))
        .map((item) => (
          <Chip
            key={item.id}
            label={serviceItemName(item, locale)}
            trailingIcon="close"
            onPress={() => setChosen(item.id, false)}
          />
        ))}
      <Chip icon="plus" label={t('questions.answer.serviceItems')} onPress={() => setOpen(true)} />
      <Sheet
        title={t('questions.answer.serviceItems')}
        open={open}
        onClose={() => setOpen(false)}
        footer={<Button label={t('common.done')} onPress={() => setOpen(false)} />}
      >
        {query.data?.length === 0 && (
          <EmptyState icon="book-off-outline" message={t('questions.answer.noGuide')} />
        )}
        <View>
          <Loaded query={query} skeleton={[52, 52, 52]}>
            {(items) =>
              items.map((item) => (
                <ToggleRow
                  key={item.id}
                  flush
                  control="checkbox"
                  title={serviceItemName(item, locale)}
                  detail={formatWonRange(item.priceLowKrw, item.priceHighKrw)}
                  value={ids.includes(item.id)}
                  onChange={(chosen) => setChosen(item.id, chosen)}
                />
              ))
            }
          </Loaded>
        </View>
      </Sheet>
    </>
  );
}
