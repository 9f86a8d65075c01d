import type { ReportPage, ReportWithRecord } from '@chageun/domain/contracts/lookup-reports';
import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { joinPages, PAGED } from '../../data/paging';
import { fetchReport, fetchReports, reportKeys } from '../../data/reports';
import { useUser } from '../common/useUser';

const POLL_MS = 15_000;

export type ReportShelf = 'open' | 'closed';

export function useReports(status: ReportShelf): UseInfiniteQueryResult<ReportPage> {
  const { role } = useUser();
  return useInfiniteQuery({
    queryKey: reportKeys.list(status),
    queryFn: ({ pageParam }) => fetchReports({ status, cursor: pageParam }),
    ...PAGED,
    select: joinPages<ReportPage>,
    refetchInterval: ({ state }) =>
      role === 'engineer' || state.data?.pages[0]?.openCount ? POLL_MS : false,
  });
}

export function useReport(id: string): UseQueryResult<ReportWithRecord> {
  return useQuery({
    queryKey: reportKeys.one(id),
    queryFn: () => fetchReport(id),
    refetchInterval: ({ state }) => state.data?.status === 'open' && POLL_MS,
  });
}

/** The badge of the engineers' tab. */
export function useOpenReportCount(): number {
  return useReports('open').data?.openCount ?? 0;
}
