import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ServiceSchedule } from '../../hooks/maintenance/useServiceSchedule';
import { TOUCH_TARGET } from '../../theme/sizes';
import { usePalette } from '../../theme/usePalette';
import { formatKm } from '../../utils/format';
import { Card, Icon, Text, Touchable } from '../kit';
import { findShopFor } from './serviceLinks';

interface AttentionCardProps {
  vehicle: Vehicle;
  schedule: ServiceSchedule;
}

export function AttentionCard({
  vehicle,
  schedule: { statuses, mileageKm },
}: AttentionCardProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const due = statuses.filter((status) => status.needsAttention).map((status) => status.item);

  let mood: 'sold' | 'attention' | 'clear' | 'start' = 'start';
  if (vehicle.status === 'sold') mood = 'sold';
  else if (due.length > 0) mood = 'attention';
  else if (statuses.some(({ done }) => done.length > 0)) mood = 'clear';

  return (
    <Card size="summary" ground="hero" style={styles.card}>
      <View className="gap-0.5 p-4">
        <Text colour="onHero">{t('maintenance.summary.at', { km: formatKm(mileageKm) })}</Text>
        <Text role="heading" variant="headline" colour="onHero" style={styles.headline}>
          {t(`maintenance.summary.${mood}`, { count: due.length })}
        </Text>
        {(mood === 'sold' || mood === 'start') && (
          <Text variant="small" colour="onHero">
            {t(`maintenance.summary.${mood}Hint`)}
          </Text>
        )}
      </View>
      {mood === 'attention' && (
        <Touchable
          onPress={() => findShopFor(vehicle.id, due)}
          style={[styles.toShops, { backgroundColor: palette.shadow }]}
        >
          <Icon name="map-marker-outline" size={20} colour="onHero" />
          <Text fill variant="strong" colour="onHero">
            {t('maintenance.item.findShop')}
          </Text>
          <Icon name="chevron-right" size={20} colour="onHero" />
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: 'hidden' },
  headline: { fontSize: 26 },
  toShops: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 14,
  },
});
