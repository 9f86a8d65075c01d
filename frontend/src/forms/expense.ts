import {
  amountKrwSchema,
  calendarDateSchema,
  odometerKmSchema,
  text,
} from '@chageun/domain/contracts/common';
import { LIMITS } from '@chageun/domain/contracts/limits';
import {
  type Expense,
  type ExpenseCategory,
  expenseCategorySchema,
  quantitySchema,
  UNIT_OF_CATEGORY,
} from '@chageun/domain/contracts/log';
import type { ReviewedField, ReviewedValues } from '@chageun/domain/rules/receipt-review';
import { groupDigits, readDecimal } from '@chageun/domain/rules/typed-number';
import dayjs from 'dayjs';
import { z } from 'zod';
import { today } from '../utils/dates';
import { orBlank, readGrouped, typedNumber } from './typedNumber';

export const typedAmountSchema = typedNumber(readGrouped, amountKrwSchema, 'expense.invalid.amount');
export const typedKmSchema = typedNumber(readGrouped, odometerKmSchema, 'expense.invalid.km');

export function coversServices(category: ExpenseCategory): boolean {
  return category === 'maintenance' || category === 'repair';
}

const fieldsSchema = z.object({
  amountKrw: typedAmountSchema,
  category: expenseCategorySchema,
  // A day's slack, because an entry made in Seoul can be edited where it is still yesterday.
  date: calendarDateSchema.refine((date) => dayjs(date).diff(today(), 'day') <= 1, 'expense.invalid.date'),
  merchant: text(LIMITS.nameLength),
  quantity: orBlank(typedNumber(readDecimal, quantitySchema, 'expense.invalid.quantity')),
  odometerKm: orBlank(typedKmSchema),
  /** Null until the owner chooses: the car's last choice then applies. */
  fullTank: z.boolean().nullable(),
  missedPrevious: z.boolean(),
  /** Null until the owner chooses: those read from the receipt then apply. */
  serviceItemIds: z.array(z.string()).nullable(),
  note: text(),
});

export type ExpenseValues = z.input<typeof fieldsSchema>;
export type CheckedExpense = z.output<typeof fieldsSchema>;

/** A field that the chosen category hides keeps its text, but is neither checked nor saved. */
function withoutHidden(values: ExpenseValues): ExpenseValues {
  return {
    ...values,
    ...(!UNIT_OF_CATEGORY[values.category] && { quantity: '', missedPrevious: false }),
    ...(values.category !== 'fuel' && { fullTank: true }),
    ...(!coversServices(values.category) && { serviceItemIds: [] }),
  };
}

export const expenseFormSchema = z.custom<ExpenseValues>().transform(withoutHidden).pipe(fieldsSchema);

export function blankExpense(category: ExpenseCategory): ExpenseValues {
  return {
    amountKrw: '',
    category,
    date: today(),
    merchant: '',
    quantity: '',
    odometerKm: '',
    fullTank: null,
    missedPrevious: false,
    serviceItemIds: null,
    note: '',
  };
}

/** The fields that have a value, as the form shows them. */
export function asTyped({
  amountKrw,
  category,
  date,
  merchant,
  quantity,
  odometerKm,
}: ReviewedValues): Partial<Pick<ExpenseValues, ReviewedField>> {
  return {
    ...(amountKrw !== null && { amountKrw: groupDigits(String(amountKrw)) }),
    ...(category && { category }),
    ...(date && { date }),
    ...(merchant && { merchant }),
    ...(quantity !== null && { quantity: String(quantity) }),
    ...(odometerKm !== null && { odometerKm: groupDigits(String(odometerKm)) }),
  };
}

/** What has been typed so far, to hold against a reading. */
export function asReviewed({
  amountKrw,
  category,
  date,
  merchant,
  quantity,
  odometerKm,
}: ExpenseValues): ReviewedValues {
  return {
    amountKrw: readGrouped(amountKrw),
    category,
    date,
    merchant: merchant.trim(),
    quantity: readDecimal(quantity),
    odometerKm: readGrouped(odometerKm),
  };
}

export function valuesOfExpense(expense: Expense): ExpenseValues {
  const { category, fullTank, missedPrevious, serviceItemIds, note } = expense;
  return {
    ...blankExpense(category),
    ...asTyped(expense),
    fullTank,
    missedPrevious,
    serviceItemIds,
    note: note ?? '',
  };
}

export type ExpenseLink = Partial<Record<'category' | 'serviceItemIds' | 'merchant' | 'date', string>>;

/** Anyone can write a link, so a part that makes no sense is left out. */
export function valuesOfLink(link: ExpenseLink): Partial<ExpenseValues> {
  const category = expenseCategorySchema.safeParse(link.category).data;
  const date = calendarDateSchema.safeParse(link.date).data;
  return {
    ...(link.serviceItemIds && {
      category: 'maintenance',
      serviceItemIds: link.serviceItemIds.split(',').filter(Boolean),
    }),
    ...(category && { category }),
    ...(date && date <= today() && { date }),
    ...(link.merchant && { merchant: link.merchant }),
  };
}
