import {
  type Expense,
  type ExpenseCategory,
  type QuantityUnit,
  UNIT_OF_CATEGORY,
} from '@chageun/domain/contracts/log';
import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { categoriesFor, lastFullTankChoice } from '@chageun/domain/rules/expense';
import { findOdometerConflict } from '@chageun/domain/rules/odometer';
import { matchServiceItems } from '@chageun/domain/rules/service-match';
import { randomUUID } from 'expo-crypto';
import { useMemo, useState } from 'react';
import { type CheckedExpense, coversServices, type ExpenseLink } from '../../forms/expense';
import { i18n } from '../../i18n';
import { toast } from '../../stores/feedback';
import { useLeaveGuard } from '../common/useLeaveGuard';
import { useVehicles } from '../garage/useVehicles';
import { useCarLog } from '../log/useCarLog';
import { useLogActions } from '../log/useLogActions';
import { useServiceItems } from '../maintenance/useServiceItems';
import { confirmDiscardingReceipt, confirmIfLogged, confirmReading } from './confirmations';
import { type CarChoice, useCarChoice } from './useCarChoice';
import { type EntryReceipt, useEntryReceipt } from './useEntryReceipt';
import { type ExpenseFields, useExpenseFields } from './useExpenseFields';
import { type ExpenseHints, useExpenseHints } from './useExpenseHints';
import { type ReceiptCheck, useReceiptCheck } from './useReceiptCheck';

export interface ExpenseFormOptions {
  vehicle: Vehicle;
  expense?: Expense;
  /** The queued receipt that this entry is made from. */
  receiptId?: string;
  link?: ExpenseLink;
  /** After a save or a delete. */
  onDone: (vehicle: Vehicle) => void;
}

export interface ExpenseFormModel extends ExpenseFields {
  categories: ExpenseCategory[];
  unit: QuantityUnit | undefined;
  fullTank: boolean;
  serviceItemIds: string[];
  hints: ExpenseHints;
  receipt: EntryReceipt;
  check: ReceiptCheck;
  carChoice: CarChoice;
  saving: boolean;
  save: () => void;
  remove: (expense: Expense) => void;
  /** Runs `action`, after asking if it would lose some typing. */
  givingUpReceipt: (action: () => void) => void;
}

/** The one form behind manual entry, editing and the review of a scan. */
export function useExpenseForm({
  expense,
  receiptId,
  link,
  onDone,
  ...start
}: ExpenseFormOptions): ExpenseFormModel {
  const [id] = useState(() => expense?.id ?? receiptId ?? randomUUID());
  const receipt = useEntryReceipt(id, start.vehicle.id, expense);
  const { reading } = receipt;
  const fields = useExpenseFields({ ...start, expense, link, reading });
  const { form, values, vehicle } = fields;
  const { isDirty, isSubmitting } = form.formState;
  const log = useCarLog(vehicle);
  const cars = useVehicles().data;
  const { saveExpense, deleteEntry } = useLogActions();
  const allowLeaving = useLeaveGuard(isDirty);

  const serviceItems = useServiceItems(coversServices(values.category) ? vehicle : undefined).data;
  const servicesRead = useMemo(
    () => matchServiceItems(reading?.items ?? [], serviceItems ?? []),
    [reading, serviceItems],
  );
  const serviceItemIds = values.serviceItemIds ?? servicesRead.map((item) => item.id);
  const lastFullTank = useMemo(() => lastFullTankChoice(log.expenses), [log.expenses]);

  async function save(checked: CheckedExpense): Promise<void> {
    if (receipt.queued && !expense && !(await confirmIfLogged({ ...checked, id }, cars ?? []))) return;
    const { date, odometerKm: km } = checked;
    const conflict = km === null ? null : findOdometerConflict(log.timeline, { id, date, km });
    if (km !== null && conflict && !(await confirmReading(km, conflict))) return;
    await saveExpense(
      {
        ...checked,
        ...receipt.recorded,
        id,
        vehicleId: vehicle.id,
        fullTank: checked.fullTank ?? lastFullTank,
        serviceItemIds: checked.serviceItemIds ?? serviceItemIds,
      },
      { odometerConfirmed: conflict !== null },
    );
    void receipt.settle(vehicle.id);
    allowLeaving();
    onDone(vehicle);
  }

  async function remove(removed: Expense): Promise<void> {
    await deleteEntry(removed);
    allowLeaving();
    onDone(vehicle);
  }

  return {
    ...fields,
    // An entry keeps its category after the car's fuel type is corrected.
    categories: [...new Set([...categoriesFor(vehicle.fuelType), values.category])],
    unit: UNIT_OF_CATEGORY[values.category],
    fullTank: values.fullTank ?? lastFullTank,
    serviceItemIds,
    hints: useExpenseHints(log, id, values),
    receipt,
    check: useReceiptCheck(receipt, fields),
    carChoice: useCarChoice(expense ? null : reading, fields),
    saving: isSubmitting,
    save: () => void form.handleSubmit(save)().catch(sayNotSaved),
    remove: (removed) => void remove(removed).catch(sayNotSaved),
    givingUpReceipt: (action) =>
      isDirty ? void confirmDiscardingReceipt().then((agreed) => agreed && action()) : action(),
  };
}

function sayNotSaved(): void {
  toast.error(i18n.t('expense.saveFailed'));
}
