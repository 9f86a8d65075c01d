import type { ReportPage } from '@chageun/domain/contracts/lookup-reports';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { useState } from 'react';
import { useWideScreen } from '../common/useWideScreen';
import { type ReportShelf, useReports } from './useReports';

interface ReportQueue {
  shelf: ReportShelf;
  setShelf: (shelf: ReportShelf) => void;
  reports: UseInfiniteQueryResult<ReportPage>;
  chosenId: string | undefined;
  choose: (id: string | undefined) => void;
  /** After a decision: beside the list the next report opens, and a phone returns to the list. */
  moveOn: () => void;
}

export function useReportQueue(): ReportQueue {
  const wide = useWideScreen();
  const [shelf, setShelf] = useState<ReportShelf>('open');
  const [chosenId, choose] = useState<string>();
  const reports = useReports(shelf);
  const next = reports.data?.items.find(({ id, status }) => status === 'open' && id !== chosenId);
  return { shelf, setShelf, reports, chosenId, choose, moveOn: () => choose(wide ? next?.id : undefined) };
}
