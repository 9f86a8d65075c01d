import type { PricedEstimate } from '@chageun/domain/rules/value';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '../../theme/usePalette';
import { formatCarPrice, formatNumber } from '../../utils/format';
import { Card, Text } from '../kit';

const INK = 'onHero';

// The range is drawn as a ruler, since a bar with a knob would ask to be dragged.
const NOTCHES = 41;

export function EstimateCard({
  estimate: { lowKrw, midKrw, highKrw, sampleCount },
}: {
  estimate: PricedEstimate;
}): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const midway = highKrw > lowKrw ? (midKrw - lowKrw) / (highKrw - lowKrw) : 0.5;
  const midNotch = Math.round(midway * (NOTCHES - 1));
  return (
    <Card size="summary" ground="hero">
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text role="heading" colour={INK}>
            {t('value.title')}
          </Text>
          <Text variant="small" colour={INK}>
            {t('value.sales', { count: sampleCount, figure: formatNumber(sampleCount) })}
          </Text>
        </View>
        <Text variant="figure" colour={INK} style={{ fontSize: 36, lineHeight: 46 }}>
          {formatCarPrice(midKrw)}
        </Text>
      </View>
      <View className="gap-1.5">
        <View aria-hidden className="flex-row items-end justify-between">
          {Array.from({ length: NOTCHES }, (_, notch) => (
            <View
              key={notch}
              style={[notch === midNotch ? styles.mid : styles.notch, { backgroundColor: palette[INK] }]}
            />
          ))}
        </View>
        <View className="flex-row gap-2">
          <View className="flex-1">
            <Text variant="caption" colour={INK}>
              {t('value.low')}
            </Text>
            <Text variant="strong" colour={INK}>
              {formatCarPrice(lowKrw)}
            </Text>
          </View>
          <View className="flex-1 items-end">
            <Text variant="caption" colour={INK}>
              {t('value.high')}
            </Text>
            <Text variant="strong" colour={INK}>
              {formatCarPrice(highKrw)}
            </Text>
          </View>
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  notch: { width: 2, height: 10, borderRadius: 1, opacity: 0.45 },
  mid: { width: 4, height: 22, borderRadius: 2 },
});
