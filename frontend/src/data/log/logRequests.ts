import {
  isExpense,
  logRoutes,
  type EntryKind,
  type LogChanges,
  type LogEntry,
} from '@chageun/domain/contracts/log';
import type { RequestOf, ResponseOf, Route } from '@chageun/domain/contracts/route';
import { failedWith } from '../failure';
import type { UnsentWrite } from './outbox';

/** Throws a RequestFailure. */
export type Transport = <R extends Route>(route: R, request: RequestOf<R>) => Promise<ResponseOf<R>>;

export function fetchChanges(call: Transport, kind: EntryKind, since: string): Promise<LogChanges> {
  return kind === 'expense'
    ? call(logRoutes.listExpenses, { query: { since } })
    : call(logRoutes.listOdometer, { query: { since } });
}

/** Gives the version that won, or null when that is a delete. */
export async function sendWrite(call: Transport, write: UnsentWrite): Promise<LogEntry | null> {
  const { entry, deleted, queuedAt, odometerConfirmed } = write;
  const params = { id: entry.id };
  const remove = (): Promise<ResponseOf<typeof logRoutes.deleteExpense | typeof logRoutes.deleteOdometer>> =>
    call(isExpense(entry) ? logRoutes.deleteExpense : logRoutes.deleteOdometer, {
      params,
      query: { editedAt: entry.editedAt, queuedAt },
    });
  const put = (): ReturnType<typeof remove> =>
    isExpense(entry)
      ? call(logRoutes.putExpense, { params, body: { ...entry, queuedAt, odometerConfirmed } })
      : call(logRoutes.putOdometer, { params, body: { ...entry, queuedAt, odometerConfirmed } });
  try {
    const winner = await (deleted ? remove() : put());
    return 'deleted' in winner ? null : winner;
  } catch (error) {
    // The entry was deleted before it ever reached the server.
    if (deleted && failedWith(error, 'not_found')) return null;
    throw error;
  }
}
