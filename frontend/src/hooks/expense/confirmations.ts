import type { Expense } from '@chageun/domain/contracts/log';
import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { carName } from '@chageun/domain/rules/car-names';
import type { OdometerConflict } from '@chageun/domain/rules/odometer';
import { findLoggedTwin } from '@chageun/domain/rules/receipt-review';
import { useLogSnapshot } from '../../data/log/accountLog';
import { currentLocale, i18n } from '../../i18n';
import { confirm } from '../../stores/feedback';
import { formatDate } from '../../utils/dates';
import { dotted, formatKm, formatWon } from '../../utils/format';

export function confirmReading(km: number, { side, neighbour }: OdometerConflict): Promise<boolean> {
  return confirm({
    title: i18n.t(`expense.conflict.${side}.title`),
    message: i18n.t(`expense.conflict.${side}.message`, {
      km: formatKm(km),
      other: formatKm(neighbour.km),
      date: formatDate(neighbour.date),
    }),
    confirmLabel: i18n.t('expense.conflict.save'),
    cancelLabel: i18n.t('expense.conflict.fix'),
  });
}

/** True at once, unless the log of any of the owner's cars seems to hold this receipt already. */
export async function confirmIfLogged(
  entry: Pick<Expense, 'id' | 'date' | 'amountKrw'>,
  cars: readonly Vehicle[],
): Promise<boolean> {
  const logs = useLogSnapshot.getState().cars;
  const twin = findLoggedTwin(
    cars.flatMap(({ id }) => logs.get(id)?.expenses ?? []),
    entry,
  );
  const loggedFor = cars.find(({ id }) => id === twin?.vehicleId);
  if (!twin || !loggedFor) return true;
  return confirm({
    title: i18n.t('expense.twin.title'),
    message: i18n.t('expense.twin.message', {
      entry: dotted(formatDate(twin.date), twin.merchant, formatWon(twin.amountKrw)),
      car: carName(loggedFor, currentLocale()),
    }),
    confirmLabel: i18n.t('expense.twin.save'),
  });
}

export function confirmDiscardingReceipt(): Promise<boolean> {
  return confirm({
    title: i18n.t('scan.discard.title'),
    message: i18n.t('scan.discard.message'),
    confirmLabel: i18n.t('scan.discard.confirm'),
    destructive: true,
  });
}
