import { isExpense, type LogEntry } from '@chageun/domain/contracts/log';
import { oldestFirst } from '@chageun/domain/rules/dated';
import { router } from 'expo-router';

export interface LogDay {
  date: string;
  entries: LogEntry[];
}

export type LogRow =
  | { type: 'day'; key: string; day: LogDay }
  | { type: 'entry'; key: string; day: LogDay; entry: LogEntry }
  | { type: 'otherDates'; key: string };

/** Newest first, with a band before each day's entries. */
export function logRows(entries: readonly LogEntry[]): LogRow[] {
  const rows: LogRow[] = [];
  let day: LogDay | undefined;
  for (const entry of [...entries].sort(oldestFirst).reverse()) {
    if (entry.date !== day?.date) {
      day = { date: entry.date, entries: [] };
      rows.push({ type: 'day', key: day.date, day });
    }
    day.entries.push(entry);
    rows.push({ type: 'entry', key: entry.id, day, entry });
  }
  return rows;
}

export function openEntry(entry: LogEntry): void {
  const params = { vehicleId: entry.vehicleId, id: entry.id };
  router.push({ pathname: isExpense(entry) ? '/expense' : '/odometer-reading', params });
}
