import { ADJUSTMENT_CAP_PERCENT, type PricedEstimate } from '@chageun/domain/rules/value';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatKm, formatNumber } from '../../utils/format';
import { Notice } from '../kit';

const ICONS = { up: 'trending-up', down: 'trending-down', none: 'trending-neutral' } as const;

export function AdjustmentNote({
  estimate: { adjustmentPercent, mileageKm, medianKm },
}: {
  estimate: PricedEstimate;
}): ReactElement {
  const { t } = useTranslation();
  const size = Math.abs(adjustmentPercent);
  const percent = formatNumber(size, 1);
  const moved = adjustmentPercent > 0 ? 'up' : 'down';
  const direction = percent === '0' ? 'none' : moved;
  const sentence = t(`value.adjustment.${direction}`, {
    percent,
    gap: formatKm(Math.abs(mileageKm - medianKm)),
    median: formatKm(medianKm),
  });
  return (
    <Notice
      icon={ICONS[direction]}
      message={size < ADJUSTMENT_CAP_PERCENT ? sentence : `${sentence} ${t('value.adjustment.capped')}`}
    />
  );
}
