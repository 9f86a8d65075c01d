import type { Expense, ExpenseCategory } from '@chageun/domain/contracts/log';
import type { ScannedReceipt } from '@chageun/domain/contracts/receipts';
import type { Vehicle } from '@chageun/domain/contracts/vehicles';
import { categoriesFor, energiesOf } from '@chageun/domain/rules/expense';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';
import {
  asTyped,
  blankExpense,
  type CheckedExpense,
  expenseFormSchema,
  type ExpenseLink,
  type ExpenseValues,
  valuesOfExpense,
  valuesOfLink,
} from '../../forms/expense';

interface Start {
  vehicle: Vehicle;
  expense?: Expense;
  link?: ExpenseLink;
  reading: ScannedReceipt | null;
}

export interface ExpenseFields {
  form: UseFormReturn<ExpenseValues, unknown, CheckedExpense>;
  values: ExpenseValues;
  change: (changed: Partial<ExpenseValues>) => void;
  /** The reading that the form was filled in from when it opened. Any later one only suggests. */
  filledFrom: ScannedReceipt | null;
  vehicle: Vehicle;
  moveTo: (vehicle: Vehicle) => void;
}

export function canLog({ fuelType }: Vehicle, category: ExpenseCategory): boolean {
  return categoriesFor(fuelType).includes(category);
}

function startingValues({ vehicle, expense, link = {}, reading }: Start): ExpenseValues {
  if (expense) return valuesOfExpense(expense);
  const blank = blankExpense(reading ? 'other' : energiesOf(vehicle.fuelType)[0]);
  const filled = { ...blank, ...valuesOfLink(link), ...(reading && asTyped(reading)) };
  return canLog(vehicle, filled.category) ? filled : { ...filled, category: blank.category };
}

/** What the form holds. It starts once, so neither a sync nor a late reading resets it. */
export function useExpenseFields(start: Start): ExpenseFields {
  const [filledFrom] = useState(start.expense ? null : start.reading);
  const [vehicle, setVehicle] = useState(start.vehicle);
  const [defaultValues] = useState(() => startingValues(start));
  const form = useForm({ resolver: zodResolver(expenseFormSchema), defaultValues });
  const values = { ...defaultValues, ...useWatch({ control: form.control }) };

  function change(changed: Partial<ExpenseValues>): void {
    for (const [name, value] of Object.entries(changed)) {
      form.setValue(name as keyof ExpenseValues, value, {
        shouldDirty: true,
        shouldValidate: form.formState.isSubmitted,
      });
    }
  }

  function moveTo(chosen: Vehicle): void {
    setVehicle(chosen);
    const read = start.reading?.category;
    if (read && !canLog(vehicle, read) && canLog(chosen, read)) change({ category: read });
    // Litres do not carry over as kWh.
    else if (!canLog(chosen, values.category))
      change({ category: read ? 'other' : energiesOf(chosen.fuelType)[0], ...(!read && { quantity: '' }) });
  }

  return { form, values, change, filledFrom, vehicle, moveTo };
}
