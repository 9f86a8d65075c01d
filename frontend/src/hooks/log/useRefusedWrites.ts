import { isExpense, type LogEntry } from '@chageun/domain/contracts/log';
import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { carName } from '@chageun/domain/rules/car-names';
import { oldestFirst } from '@chageun/domain/rules/dated';
import { categoriesFor } from '@chageun/domain/rules/expense';
import { useTranslation } from 'react-i18next';
import { logBook, syncLog } from '../../data/log/accountLog';
import type { UnsentWrite } from '../../data/log/outbox';
import { useLocale } from '../../i18n';
import { failureText } from '../../i18n/failureText';
import { confirm, toast } from '../../stores/feedback';
import { dotted } from '../../utils/format';
import { openEntry } from '../../utils/logRows';
import { dayTitle } from '../../utils/periodWords';
import { useVehicles } from '../garage/useVehicles';
import { useLogActions } from './useLogActions';
import { useLogStatus } from './useLogStatus';

interface Remedy {
  label: string;
  onPress: () => void;
}

export interface RefusedWrite {
  entry: LogEntry;
  /** Its day and car. */
  place: string;
  cause: string;
  remedies: Remedy[];
  discard: () => void;
}

export function useRefusedWrites(): RefusedWrite[] {
  const { t } = useTranslation();
  const locale = useLocale();
  const { unsent } = useLogStatus();
  const { data: vehicles = [] } = useVehicles();
  const { saveExpense, saveReading } = useLogActions();

  const moves = (entry: LogEntry): Remedy[] => {
    const canTake = ({ id, fuelType }: Vehicle): boolean =>
      id !== entry.vehicleId && (!isExpense(entry) || categoriesFor(fuelType).includes(entry.category));
    return vehicles.filter(canTake).map((vehicle) => ({
      label: t('log.attention.moveTo', { car: carName(vehicle, locale) }),
      onPress: () => {
        const moved = { ...entry, vehicleId: vehicle.id };
        void (isExpense(moved) ? saveExpense(moved) : saveReading(moved)).catch(toast.failure);
      },
    }));
  };

  const remediesFor = ({ entry, deleted, refusal }: UnsentWrite): Remedy[] => {
    if (refusal === 'not_found') return moves(entry);
    const confirming = refusal === 'odometer_decrease';
    const resend = {
      label: t(confirming ? 'log.attention.keepReading' : 'common.retry'),
      onPress: () => void logBook().resend(entry.id, confirming).then(syncLog, toast.failure),
    };
    return deleted ? [resend] : [resend, { label: t('log.attention.fix'), onPress: () => openEntry(entry) }];
  };

  const discard = async (id: string): Promise<void> => {
    const question = { title: t('log.attention.discardTitle'), message: t('log.attention.discardMessage') };
    if (await confirm({ ...question, confirmLabel: t('log.attention.discard'), destructive: true }))
      await logBook().discard(id);
  };

  return [...unsent.values()]
    .filter(({ refusal }) => refusal)
    .sort((a, b) => oldestFirst(a.entry, b.entry))
    .map((write) => {
      const { entry, refusal } = write;
      const vehicle = vehicles.find(({ id }) => id === entry.vehicleId);
      return {
        entry,
        place: dotted(dayTitle(entry.date), vehicle && carName(vehicle, locale)),
        cause: refusal === 'not_found' ? t('log.attention.carGone') : failureText({ code: refusal }),
        remedies: remediesFor(write),
        discard: () => void discard(entry.id).catch(toast.failure),
      };
    });
}
