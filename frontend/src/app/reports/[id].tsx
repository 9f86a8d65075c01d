import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, Screen } from '../../components/kit';
import { ReportStatusPill } from '../../components/reports/ReportStatusPill';
import { ReportOutcome, ReportSummary } from '../../components/reports/ReportSummary';
import { useReport } from '../../hooks/reports/useReports';

export default function ReportScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useReport(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen title={t('reports.one')} actions={query.data && <ReportStatusPill status={query.data.status} />}>
      <Loaded query={query}>
        {(report) => (
          <>
            <ReportSummary report={report} />
            <ReportOutcome report={report} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
