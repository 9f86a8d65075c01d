import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import type { DueStatus } from '@chageun/domain/rules/due';
import { serviceItemName } from '@chageun/domain/rules/service-match';
import { router } from 'expo-router';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServiceSchedule } from '../../hooks/maintenance/useServiceSchedule';
import { useLocale } from '../../i18n';
import { RADIUS, TOUCH_TARGET } from '../../theme/sizes';
import { TONES } from '../../theme/tones';
import { usePalette } from '../../theme/usePalette';
import { carAddress } from '../../utils/carLinks';
import { dueTone, gapWords, passedWords } from '../../utils/dueWords';
import { Icon, Text, Touchable } from '../kit';
import { serviceIcon } from './serviceIcon';

function bannerWords(status: DueStatus, item: string, t: TFunction): [lead: string, figure: string] {
  if (status.state === 'noRecord') return [t('maintenance.banner.noRecord', { item }), passedWords(status)];
  const gap = gapWords(status);
  if (!gap) return [t('maintenance.banner.now', { item }), t('maintenance.banner.nowFigure')];
  if (status.state === 'overdue')
    return [t('maintenance.banner.overdue', { item }), t('maintenance.banner.overdueFigure', { past: gap })];
  return [t('maintenance.banner.in', { item }), gap];
}

/** The nearest service, for a car's Garage card. */
export function DueBanner({ vehicle }: { vehicle: Vehicle }): ReactElement | null {
  const { t } = useTranslation();
  const locale = useLocale();
  const palette = usePalette();
  const [nearest, ...others] = useServiceSchedule(vehicle).data?.statuses ?? [];
  if (vehicle.status === 'sold' || !nearest || !(nearest.needsAttention || nearest.state === 'ok'))
    return null;

  const { fill, ink } = TONES[dueTone(nearest)];
  const [lead, figure] = bannerWords(nearest, serviceItemName(nearest.item, locale), t);
  const alsoDue = others.filter((status) => status.needsAttention).length;
  return (
    <Touchable
      onPress={() => router.push(carAddress(vehicle.id, 'maintenance'))}
      style={[styles.banner, { backgroundColor: palette[nearest.needsAttention ? fill : 'page'] }]}
    >
      <Icon name={serviceIcon(nearest.item.key)} size={20} colour={ink} />
      <Text fill colour={ink} style={styles.words}>
        {lead}{' '}
        <Text variant="strong" colour={ink} style={styles.words}>
          {figure}
        </Text>
      </Text>
      {alsoDue > 0 && (
        <Text variant="caption" colour={ink}>
          {t('maintenance.banner.more', { others: alsoDue })}
        </Text>
      )}
      <Icon name="chevron-right" size={20} colour={ink} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 12,
    paddingRight: 8,
    paddingVertical: 6,
    borderRadius: RADIUS.row,
  },
  words: { fontSize: 14, lineHeight: 20 },
});
