import type { LookupReport } from '@chageun/domain/contracts/lookup-reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useModelWording } from '../../hooks/garage/useModels';
import { formatAgo } from '../../utils/dates';
import { dotted } from '../../utils/format';
import { Card, PlateBadge, Text } from '../kit';
import { ReportStatusPill } from './ReportStatusPill';

interface ReportRowProps {
  report: LookupReport;
  chosen: boolean;
  onPress: () => void;
}

export function ReportRow({ report, chosen, onPress }: ReportRowProps): ReactElement {
  const { t } = useTranslation();
  const worded = useModelWording();
  const returned = `${t('reports.returned')}: ${worded(report.returnedModel) || t('reports.nothingFound')}`;
  return (
    <Card ground={chosen ? 'tertiaryContainer' : 'card'} style={{ gap: 8 }} onPress={onPress}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <PlateBadge plate={report.plate} />
        <ReportStatusPill status={report.status} />
      </View>
      <View>
        <Text variant="strong" numberOfLines={2}>
          {worded(report.correctModel)}
        </Text>
        <Text variant="small" colour="muted" numberOfLines={2}>
          {dotted(formatAgo(report.createdAt), returned)}
        </Text>
      </View>
    </Card>
  );
}
