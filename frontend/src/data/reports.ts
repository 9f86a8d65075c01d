import type { CarSpecDraft } from '@chageun/domain/contracts/catalogue';
import {
  lookupReportRoutes,
  type ReportDraft,
  type ReportFilter,
  type ReportPage,
  type ReportWithRecord,
} from '@chageun/domain/contracts/lookup-reports';
import { call } from './client';
import { queryClient } from './queryCache';

export const reportKeys = {
  list: (status: ReportFilter['status']) => ['reports', 'list', status] as const,
  one: (id: string) => ['reports', 'one', id] as const,
};

export function fetchReports(query: ReportFilter): Promise<ReportPage> {
  return call(lookupReportRoutes.list, { query });
}

export function fetchReport(id: string): Promise<ReportWithRecord> {
  return call(lookupReportRoutes.get, { params: { id } });
}

export async function sendReport(body: ReportDraft): Promise<void> {
  await call(lookupReportRoutes.create, { body }).finally(refreshReports);
}

export async function fixReport(id: string, body: CarSpecDraft): Promise<void> {
  await call(lookupReportRoutes.fix, { params: { id }, body }).finally(refreshReports);
}

export async function rejectReport(id: string, body: { reason: string }): Promise<void> {
  await call(lookupReportRoutes.reject, { params: { id }, body }).finally(refreshReports);
}

/** Also after a refusal, which may mean that another engineer closed the report first. */
function refreshReports(): void {
  void queryClient.invalidateQueries({ queryKey: ['reports'] });
}
