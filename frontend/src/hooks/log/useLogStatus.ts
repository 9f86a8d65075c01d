import { syncLog, useLogSnapshot } from '../../data/log/accountLog';
import type { UnsentWrite } from '../../data/log/outbox';

export interface LogStatus {
  /** Until it is `ready`, this device has never fetched the log, and totals would mislead. */
  status: 'loading' | 'failed' | 'ready';
  unsent: ReadonlyMap<string, UnsentWrite>;
  /** Why the last sync failed, or null. */
  error: Error | null;
  retry: () => void;
  refresh: () => Promise<void>;
}

const retry = (): void => void syncLog();

export function useLogStatus(): LogStatus {
  const complete = useLogSnapshot((log) => log.complete);
  const error = useLogSnapshot((log) => log.failure);
  const unsent = useLogSnapshot((log) => log.unsent);
  return {
    status: complete ? 'ready' : error ? 'failed' : 'loading',
    unsent,
    error,
    retry,
    refresh: syncLog,
  };
}
