import type { ServiceItem } from '@chageun/domain/contracts/maintenance';
import { serviceItemName } from '@chageun/domain/rules/service-match';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLocale } from '../../i18n';
import { RADIUS, TOUCH_TARGET } from '../../theme/sizes';
import { formatWonRange } from '../../utils/format';
import { Icon, Sheet, Text, ToggleRow, Touchable } from '../kit';
import { serviceIcon } from '../maintenance/serviceIcon';

interface StandardPickerProps {
  items: readonly ServiceItem[];
  chosenId: string | null;
  onChoose: (id: string | null) => void;
}

/** Shows which service item a line is held against, and corrects it. */
export function StandardPicker({ items, chosenId, onChoose }: StandardPickerProps): ReactElement | null {
  const { t } = useTranslation();
  const locale = useLocale();
  const [open, setOpen] = useState(false);
  if (items.length === 0) return null;
  const chosen = items.find(({ id }) => id === chosenId);
  const choose = (id: string | null): void => {
    setOpen(false);
    onChoose(id);
  };
  return (
    <>
      <Touchable onPress={() => setOpen(true)} style={styles.opener}>
        <Icon name={chosen ? serviceIcon(chosen.key) : 'scale-balance'} size={18} />
        <Text variant="smallStrong" colour="primary" style={styles.label}>
          {chosen
            ? t('quotes.match.chosen', { name: serviceItemName(chosen, locale) })
            : t('quotes.match.none')}
        </Text>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      <Sheet title={t('quotes.match.title')} open={open} onClose={() => setOpen(false)}>
        <View role="radiogroup" aria-label={t('quotes.match.title')}>
          <ToggleRow
            flush
            control="radio"
            icon="minus"
            title={t('quotes.match.noneFits')}
            value={!chosen}
            onChange={() => choose(null)}
          />
          {items.map((item) => (
            <ToggleRow
              key={item.id}
              flush
              control="radio"
              icon={serviceIcon(item.key)}
              title={serviceItemName(item, locale)}
              detail={formatWonRange(item.priceLowKrw, item.priceHighKrw)}
              value={item === chosen}
              onChange={() => choose(item.id)}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  opener: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginVertical: -8,
    borderRadius: RADIUS.control,
  },
  label: { flexShrink: 1 },
});
