import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCategorySpending } from '../../hooks/spending/useCategorySpending';
import { formatNumber, formatWon } from '../../utils/format';
import { trendTick } from '../../utils/periodWords';
import { Card, Divider, Meter, Notice, StatRow, Text } from '../kit';
import { EntryList } from '../log/EntryList';
import { PeriodHeading } from './PeriodHeading';
import { SpendingChart } from './SpendingChart';

export function CategorySpending({
  vehicles,
  tint,
}: {
  vehicles: readonly Vehicle[];
  tint: string;
}): ReactElement {
  const { t } = useTranslation();
  const {
    control,
    search,
    breakdown,
    trend,
    averageKrw,
    entryCount,
    perEntryKrw,
    merchants,
    rows,
    remarkOn,
  } = useCategorySpending(vehicles);
  const { unit } = control.period;
  const stats = [
    { label: t(`spending.average.${unit}`), value: averageKrw === null ? '–' : formatWon(averageKrw) },
    { label: t('spending.entries'), value: t('spending.entryCount', { entries: formatNumber(entryCount) }) },
    { label: t('spending.perEntry'), value: perEntryKrw === null ? '–' : formatWon(perEntryKrw) },
  ];
  return (
    <EntryList rows={rows} subject={control.period} remarkOn={remarkOn}>
      {search !== '' && <Notice icon="magnify" message={t('spending.matching', { search })} />}
      <Card size="summary" style={{ paddingVertical: 12 }}>
        <PeriodHeading control={control} breakdown={breakdown} />
        <SpendingChart
          label={t(`spending.trend.${unit}`)}
          intervals={trend}
          current={trend.at(-1)}
          tickOf={trendTick}
          latest={control.latest}
          onOpen={control.show}
        />
        <Divider />
        <StatRow stats={stats} />
      </Card>
      {merchants.length > 0 && (
        <Card>
          <Text role="heading" variant="section">
            {t('spending.topMerchants')}
          </Text>
          {merchants.map(({ merchant, visits, amountKrw }) => (
            <View key={merchant} className="gap-1">
              <View className="flex-row items-center gap-2">
                <Text numberOfLines={2} style={{ flexShrink: 1 }}>
                  {merchant}
                </Text>
                <View className="grow">
                  <Text variant="small" colour="muted">
                    {t('spending.visits', { count: visits })}
                  </Text>
                </View>
                <View>
                  <Text variant="strong">{formatWon(amountKrw)}</Text>
                </View>
              </View>
              <Meter fraction={amountKrw / breakdown.totalKrw} tint={tint} />
            </View>
          ))}
        </Card>
      )}
    </EntryList>
  );
}
