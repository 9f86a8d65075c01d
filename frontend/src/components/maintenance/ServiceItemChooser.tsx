import type { ServicedCar } from '@chageun/domain/rules/service-guide';
import { serviceItemName } from '@chageun/domain/rules/service-match';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServiceItems } from '../../hooks/maintenance/useServiceItems';
import { useLocale } from '../../i18n';
import { Chip, ChipRow, Notice, Text } from '../kit';

interface ServiceItemChooserProps {
  vehicle: ServicedCar;
  /** The ids of the ticked items. */
  value: readonly string[];
  onChange: (ids: string[]) => void;
  label?: string;
}

const SHOWN_AT_FIRST = 6;

/** Ticks any number of a car's service items. It draws nothing for a model with no guide. */
export function ServiceItemChooser({
  vehicle,
  value,
  onChange,
  label,
}: ServiceItemChooserProps): ReactElement | null {
  const { t } = useTranslation();
  const locale = useLocale();
  const { data: items, isError, refetch } = useServiceItems(vehicle);
  const [expanded, setExpanded] = useState(false);

  if (!items && isError) {
    return (
      <Notice
        tone="warning"
        message={t('maintenance.chooser.failed')}
        action={{ label: t('common.retry'), onPress: () => void refetch() }}
      />
    );
  }
  if (!items?.length) return null;

  const title = label ?? t('maintenance.chooser.label');
  const shown = items.filter(({ id }, index) => expanded || index < SHOWN_AT_FIRST || value.includes(id));
  const toggle = (id: string): void =>
    onChange(value.includes(id) ? value.filter((ticked) => ticked !== id) : [...value, id]);
  return (
    <View role="group" aria-label={title} className="gap-1.5">
      <Text variant="smallStrong" colour="muted" style={{ paddingHorizontal: 4 }}>
        {title}
      </Text>
      <ChipRow>
        {shown.map((item) => (
          <Chip
            key={item.id}
            label={serviceItemName(item, locale)}
            chosen={value.includes(item.id)}
            onPress={() => toggle(item.id)}
          />
        ))}
        {shown.length < items.length && (
          <Chip
            label={t('maintenance.chooser.more', { hidden: items.length - shown.length })}
            trailingIcon="chevron-down"
            onPress={() => setExpanded(true)}
          />
        )}
      </ChipRow>
    </View>
  );
}
