import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { FEWEST_SALES, isPriced, MODEL_YEAR_SPREAD } from '@chageun/domain/rules/value';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useValueTab } from '../../hooks/value/useValueTab';
import { formatDate } from '../../utils/dates';
import { formatKm, formatNumber } from '../../utils/format';
import {
  Button,
  Card,
  DetailRow,
  EmptyState,
  Loaded,
  Notice,
  ScrollBody,
  SectionTitle,
  StaleNotice,
  Text,
} from '../kit';
import { AdjustmentNote } from './AdjustmentNote';
import { EstimateCard } from './EstimateCard';
import { SalesPlot } from './SalesPlot';

function NotEnoughData({ vehicle, found }: { vehicle: Vehicle; found: number }): ReactElement {
  const { t } = useTranslation();
  const editCar = {
    label: t('value.notEnough.editCar'),
    onPress: () => router.push(`/cars/${vehicle.id}/edit`),
  };
  return (
    <Card size="summary" style={{ padding: 0 }}>
      <EmptyState
        icon="chart-scatter-plot"
        title={t('value.notEnough.title')}
        message={
          vehicle.modelKey
            ? t('value.notEnough.few', { needed: FEWEST_SALES, found })
            : t('value.notEnough.unlisted')
        }
        action={vehicle.modelKey ? undefined : editCar}
      />
    </Card>
  );
}

export function ValueTab({ vehicle }: { vehicle: Vehicle }): ReactElement {
  const { t } = useTranslation();
  const { query, newerKm, refreshing, refresh } = useValueTab(vehicle);
  return (
    <ScrollBody>
      <Loaded query={query} skeleton={[180, 300, 160]}>
        {(estimate) => (
          <>
            <StaleNotice failed={query.isError} onRetry={() => void query.refetch()} />
            {isPriced(estimate) ? (
              <>
                <EstimateCard estimate={estimate} />
                <SectionTitle title={t('value.plot.title')} />
                <Card>
                  <SalesPlot estimate={estimate} />
                  <AdjustmentNote estimate={estimate} />
                </Card>
              </>
            ) : (
              <NotEnoughData vehicle={vehicle} found={estimate.sampleCount} />
            )}
            <SectionTitle
              title={t('value.basis.title')}
              trailing={
                <Button
                  small
                  kind="text"
                  icon="refresh"
                  label={t('value.refresh')}
                  busy={refreshing}
                  onPress={refresh}
                />
              }
            />
            <Card>
              <View className="gap-2">
                <DetailRow
                  strong
                  label={t('value.basis.sales')}
                  value={t('value.sales', {
                    count: estimate.sampleCount,
                    figure: formatNumber(estimate.sampleCount),
                  })}
                />
                <DetailRow
                  strong
                  label={t('value.basis.years')}
                  value={t('value.basis.yearSpan', {
                    from: vehicle.year - MODEL_YEAR_SPREAD,
                    to: vehicle.year + MODEL_YEAR_SPREAD,
                  })}
                />
                <DetailRow strong label={t('value.basis.mileage')} value={formatKm(estimate.mileageKm)} />
                <DetailRow strong label={t('value.basis.date')} value={formatDate(estimate.computedAt)} />
              </View>
              {newerKm !== null && (
                <Notice icon="speedometer" message={t('value.mileageChanged', { km: formatKm(newerKm) })} />
              )}
            </Card>
            {isPriced(estimate) && (
              <Text variant="small" colour="muted" style={{ paddingHorizontal: 4 }}>
                {t('value.basis.note')}
              </Text>
            )}
          </>
        )}
      </Loaded>
    </ScrollBody>
  );
}
