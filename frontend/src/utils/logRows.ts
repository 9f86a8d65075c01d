import { isExpense, type LogEntry } from '@chageun/domain/contracts/log';
import { oldestFirst } from '@chageun/domain/rules/dated';
import { router } from 'expo-router';

export type LogRow =
  | { type: 'day'; key: string; date: string; entries: LogEntry[] }
  | { type: 'entry'; key: string; entry: LogEntry }
  | { type: 'otherDates'; key: string };

/** Newest first, with a band before each day's entries. */
export function logRows(entries: readonly LogEntry[]): LogRow[] {
  const rows: LogRow[] = [];
  let ofDay: LogEntry[] = [];
  for (const entry of [...entries].sort(oldestFirst).reverse()) {
    if (entry.date !== ofDay[0]?.date) {
      ofDay = [];
      rows.push({ type: 'day', key: entry.date, date: entry.date, entries: ofDay });
    }
    ofDay.push(entry);
    rows.push({ type: 'entry', key: entry.id, entry });
  }
  return rows;
}

export function openEntry(entry: LogEntry): void {
  const params = { vehicleId: entry.vehicleId, id: entry.id };
  router.push({ pathname: isExpense(entry) ? '/expense' : '/odometer-reading', params });
}
