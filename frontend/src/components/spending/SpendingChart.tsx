import type { Interval, PeriodUnit } from '@chageun/domain/rules/periods';
import type { IntervalSpend } from '@chageun/domain/rules/spending';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CATEGORY_ICON } from '../../theme/icons';
import { usePalette } from '../../theme/usePalette';
import { formatWon } from '../../utils/format';
import { intervalTitle } from '../../utils/periodWords';
import { Button, Card, Icon, Text } from '../kit';
import { StackedBars } from './StackedBars';

interface SpendingChartProps {
  label: string;
  intervals: readonly IntervalSpend[];
  tickOf: (interval: Interval) => string;
  /** The bar that stands out until another is tapped. */
  current?: IntervalSpend;
  /** The last day that can be opened. */
  latest: string;
  onOpen: (unit: PeriodUnit, date: string) => void;
}

function keyOf({ start, end }: Interval): string {
  return start + end;
}

/** Bars stacked by category. Tapping one shows its figures under the chart. */
export function SpendingChart({ latest, onOpen, ...bars }: SpendingChartProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const [chosenKey, setChosenKey] = useState<string>();
  const chosen = bars.intervals.find((interval) => keyOf(interval) === chosenKey);
  const unit = chosen && chosen.unit !== 'day' && chosen.start <= latest && chosen.unit;
  return (
    <>
      <StackedBars
        {...bars}
        chosen={chosen}
        onChoose={(interval) => setChosenKey(interval === chosen ? undefined : keyOf(interval))}
      />
      {chosen && (
        <Card size="row" ground="page" style={styles.figures} testID="bar-figures">
          <View className="flex-row gap-2">
            <Text variant="strong" fill>
              {intervalTitle(chosen)}
            </Text>
            <Text variant="strong">{formatWon(chosen.amountKrw)}</Text>
          </View>
          {chosen.categories.map(({ category, amountKrw }) => (
            <View key={category} className="flex-row items-center gap-2">
              <Icon name={CATEGORY_ICON[category]} size={16} tint={palette.category[category]} />
              <Text variant="small" colour="muted" fill>
                {t(`log.category.${category}`)}
              </Text>
              <Text variant="small">{formatWon(amountKrw)}</Text>
            </View>
          ))}
          {unit && (
            <View className="pt-1.5">
              <Button
                small
                kind="tonal"
                label={t(`spending.open.${unit}`)}
                onPress={() => {
                  setChosenKey(undefined);
                  onOpen(unit, chosen.start);
                }}
              />
            </View>
          )}
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({ figures: { padding: 12, gap: 4 } });
