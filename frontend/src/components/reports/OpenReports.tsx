import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useReports } from '../../hooks/reports/useReports';
import { formatAgo } from '../../utils/dates';
import { Card, ListRow } from '../kit';
import { ReportStatusPill } from './ReportStatusPill';

/** The owner's reports that still wait for an engineer, for the Garage. */
export function OpenReports(): ReactElement {
  const { t } = useTranslation();
  const reports = useReports('open').data?.items ?? [];
  return (
    <>
      {reports.map(({ id, plate, createdAt, status }) => (
        <Card key={id} style={{ paddingVertical: 4 }} onPress={() => router.push(`/reports/${id}`)}>
          <ListRow
            flush
            icon="car-search-outline"
            title={t('reports.row', { plate })}
            detail={formatAgo(createdAt)}
            trailing={<ReportStatusPill status={status} />}
          />
        </Card>
      ))}
    </>
  );
}
