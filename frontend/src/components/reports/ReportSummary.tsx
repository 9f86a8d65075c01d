import type { SpecRecord } from '@chageun/domain/contracts/catalogue';
import type { LookupReport, ReportWithRecord } from '@chageun/domain/contracts/lookup-reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useModelWording } from '../../hooks/garage/useModels';
import { formatAgo } from '../../utils/dates';
import { dotted } from '../../utils/format';
import { CarHeading } from '../garage/CarHeading';
import { SpecRows } from '../garage/SpecRows';
import { Card, DetailRow, Divider, Notice, PlateBadge, Text } from '../kit';
import { PhotoStrip } from '../photos/PhotoStrip';

export function ReportSummary({ report }: { report: LookupReport }): ReactElement {
  const { t } = useTranslation();
  const worded = useModelWording();
  return (
    <Card size="summary">
      <View className="flex-row items-center gap-3">
        <PlateBadge plate={report.plate} />
        <Text fill variant="small" colour="muted" align="right">
          {dotted(report.senderName, formatAgo(report.createdAt))}
        </Text>
      </View>
      <DetailRow
        label={t('reports.returned')}
        value={worded(report.returnedModel) || t('reports.nothingFound')}
      />
      <DetailRow strong label={t('reports.correct')} value={worded(report.correctModel)} />
      {(report.note !== '' || report.imageUrl !== null) && <Divider />}
      {report.note !== '' && <Text selectable>{report.note}</Text>}
      {report.imageUrl !== null && <PhotoStrip urls={[report.imageUrl]} size={140} />}
    </Card>
  );
}

export function RecordCard({ record }: { record: SpecRecord }): ReactElement {
  return (
    <Card size="summary">
      <CarHeading car={record} />
      <SpecRows spec={record} />
    </Card>
  );
}

export function ReportOutcome({
  report: { status, reason, record },
}: {
  report: ReportWithRecord;
}): ReactElement {
  const { t } = useTranslation();
  if (status === 'open') return <Notice icon="clock-outline" message={t('reports.outcome.open')} />;
  if (status === 'rejected')
    return <Notice tone="neutral" title={t('reports.outcome.rejected')} message={reason ?? ''} />;
  return (
    <>
      <Notice tone="success" message={t('reports.outcome.fixed')} />
      {record && <RecordCard record={record} />}
    </>
  );
}
