import { type Expense, UNIT_OF_CATEGORY } from '@chageun/domain/contracts/log';
import { suggestMerchants, unitPrice } from '@chageun/domain/rules/expense';
import type { Reading } from '@chageun/domain/rules/odometer';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { asReviewed, type ExpenseValues } from '../../forms/expense';
import { dotted, formatNumber, formatWon } from '../../utils/format';
import { usePreviousReading } from './usePreviousReading';

export interface ExpenseHints {
  merchants: string[];
  lastKm: string | undefined;
  /** The unit price and the distance since the last reading, as far as they are known. */
  workedOut: string;
}

interface History {
  expenses: readonly Expense[];
  timeline: readonly Reading[];
}

export function useExpenseHints(
  { expenses, timeline }: History,
  id: string,
  values: ExpenseValues,
): ExpenseHints {
  const { t } = useTranslation();
  const { category, merchant } = values;
  const { amountKrw, quantity } = asReviewed(values);
  const unit = UNIT_OF_CATEGORY[category];
  const { previous, driven } = usePreviousReading(timeline, id, values.date, values.odometerKm);
  return {
    merchants: useMemo(() => suggestMerchants(expenses, category, merchant), [expenses, category, merchant]),
    lastKm: previous && t('expense.lastKm', { km: formatNumber(previous.km) }),
    workedOut: dotted(
      unit && amountKrw && quantity
        ? t('expense.unitPrice', { unit, price: formatWon(unitPrice(amountKrw, quantity)) })
        : null,
      driven,
    ),
  };
}
