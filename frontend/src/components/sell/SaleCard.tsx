import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { SaleSummary } from '../../utils/sell/saleSummary';
import { CarDrawing, Card, Divider, Notice, Pill, PlateBadge, StatRow, Text } from '../kit';
import { MileageChart } from './MileageChart';
import { WorkTimeline } from './WorkTimeline';

/** The summary as a buyer gets it. It has no shadow, which a browser's capture would paint across it. */
export function SaleCard({ summary }: { summary: SaleSummary }): ReactElement {
  const { t } = useTranslation();
  const { plate, price } = summary;
  return (
    <Card size="summary" style={{ gap: 14, boxShadow: [] }} testID="sale-summary">
      <View className="flex-row items-center gap-2">
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="title">
            {summary.name}
          </Text>
          <Text variant="small" colour="muted">
            {summary.description}
          </Text>
          {plate && (
            <View className="pt-1.5">
              <PlateBadge plate={plate.number} electric={plate.electric} />
            </View>
          )}
        </View>
        <CarDrawing bodyType={summary.bodyType} width={132} />
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {summary.specs.map((spec, index) => (
          <Pill key={index} tone="neutral" label={spec} />
        ))}
      </View>
      {price && (
        <Card ground="hero" style={{ gap: 0, paddingVertical: 12 }}>
          <Text variant="small" colour="onHero">
            {t('sell.summary.value')}
          </Text>
          <Text variant="figure" colour="onHero">
            {price.figure}
          </Text>
          <Text variant="small" colour="onHero">
            {price.basis}
          </Text>
        </Card>
      )}
      <StatRow stats={summary.stats} />
      <Divider />
      {summary.readings.length > 1 && (
        <>
          <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
            <Text role="heading" variant="section">
              {t('sell.summary.mileage')}
            </Text>
            <Text variant="caption" colour="muted">
              {summary.readOn}
            </Text>
          </View>
          <MileageChart readings={summary.readings} />
          {summary.decreases.length > 0 && <Notice tone="warning" message={summary.decreases.join('\n')} />}
          <Divider />
        </>
      )}
      <Text role="heading" variant="section">
        {t('sell.summary.history')}
      </Text>
      <WorkTimeline work={summary.work} />
      <Divider />
      <View className="flex-row items-center gap-4">
        <Text fill variant="caption" colour="muted">
          {summary.provenance}
        </Text>
        <Text variant="screenTitle" colour="primary">
          {t('common.appName')}
        </Text>
      </View>
    </Card>
  );
}
