import type {
  Expense,
  ExpenseDraft,
  LogEntry,
  OdometerDraft,
  OdometerEntry,
} from '@chageun/domain/contracts/log';
import { onlineManager } from '@tanstack/react-query';
import { logBook, syncLog } from '../../data/log/accountLog';
import type { LogBook } from '../../data/log/logBook';
import { i18n } from '../../i18n';
import { toast } from '../../stores/feedback';
import { changeLogView } from '../../stores/logView';

interface SaveOptions {
  odometerConfirmed?: boolean;
  /** No toast, and the Log stays on its period. */
  quiet?: boolean;
}

/** Each resolves once the write is on disk, and rejects if it could not be stored. */
interface LogActions {
  saveExpense: (draft: ExpenseDraft, options?: SaveOptions) => Promise<Expense>;
  saveReading: (draft: OdometerDraft, options?: SaveOptions) => Promise<OdometerEntry>;
  deleteEntry: (entry: LogEntry) => Promise<void>;
}

async function afterSave<Entry extends LogEntry>(saving: Promise<Entry>, quiet = false): Promise<Entry> {
  const entry = await saving;
  void syncLog();
  if (!quiet) {
    changeLogView(entry.vehicleId, { date: entry.date, filter: null });
    toast.success(i18n.t(onlineManager.isOnline() ? 'log.saved' : 'log.savedOffline'));
  }
  return entry;
}

async function undoDelete(book: LogBook, removed: LogEntry): Promise<void> {
  await book.restore(removed);
  void syncLog();
  toast.success(i18n.t('log.restored'));
}

const ACTIONS: LogActions = {
  saveExpense: (draft, options) =>
    afterSave(logBook().saveExpense(draft, options?.odometerConfirmed), options?.quiet),
  saveReading: (draft, options) =>
    afterSave(logBook().saveReading(draft, options?.odometerConfirmed), options?.quiet),
  deleteEntry: async (entry) => {
    const book = logBook();
    const removed = await book.remove(entry);
    void syncLog();
    toast.info(i18n.t('log.deleted'), {
      label: i18n.t('common.undo'),
      onPress: () => void undoDelete(book, removed).catch(toast.failure),
    });
  },
};

export function useLogActions(): LogActions {
  return ACTIONS;
}
