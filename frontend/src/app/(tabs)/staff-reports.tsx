import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, Segmented, SplitView } from '../../components/kit';
import { PagedRows } from '../../components/kit/PagedRows';
import { ReportPane } from '../../components/reports/ReportPane';
import { ReportRow } from '../../components/reports/ReportRow';
import { useReportQueue } from '../../hooks/reports/useReportQueue';

export default function StaffReportsScreen(): ReactElement {
  const { t } = useTranslation();
  const { shelf, setShelf, reports, chosenId, choose, moveOn } = useReportQueue();
  const shelves = [
    { value: 'open', label: t('reports.staff.open', { waiting: reports.data?.openCount ?? '' }) },
    { value: 'closed', label: t('reports.staff.closed') },
  ] as const;
  return (
    <SplitView
      list={
        <Screen title={t('reports.staff.title')} onRefresh={reports.refetch}>
          <Segmented options={shelves} value={shelf} onChange={setShelf} />
          <PagedRows
            query={reports}
            empty={<EmptyState icon="check-all" message={t(`reports.staff.empty.${shelf}`)} />}
          >
            {(report) => (
              <ReportRow
                key={report.id}
                report={report}
                chosen={report.id === chosenId}
                onPress={() => choose(report.id)}
              />
            )}
          </PagedRows>
        </Screen>
      }
      detail={
        chosenId ? (
          <ReportPane key={chosenId} id={chosenId} onBack={() => choose(undefined)} onDecided={moveOn} />
        ) : null
      }
      placeholder={<EmptyState icon="car-search-outline" message={t('reports.staff.choose')} />}
    />
  );
}
