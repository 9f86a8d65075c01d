import type { ScannedReceipt } from '@chageun/domain/contracts/receipts';
import type { PhotoRegion } from '@chageun/domain/contracts/recognition';
import { isEnergy } from '@chageun/domain/rules/expense';
import { differingFields, doubtfulFields, type ReviewedField } from '@chageun/domain/rules/receipt-review';
import { useState } from 'react';
import { asReviewed, asTyped } from '../../forms/expense';
import type { EntryReceipt } from './useEntryReceipt';
import { canLog, type ExpenseFields } from './useExpenseFields';

export interface ReceiptCheck {
  reading: ScannedReceipt | null;
  /** Why a field is highlighted, until the owner changes it. */
  doubtOf: (field: ReviewedField) => 'unsure' | 'unread' | undefined;
  markChecked: (field: ReviewedField) => void;
  /** Where on the photo the field in focus was read. */
  source: { region?: PhotoRegion; doubtful: boolean };
  focus: (field: ReviewedField) => void;
  suggested: ReviewedField[];
  accept: (fields: ReviewedField[]) => void;
  declineSuggestions: () => void;
}

/** Holds what is in the form against what was read from the receipt. */
export function useReceiptCheck(
  { reading, endComparison }: EntryReceipt,
  { values, change, filledFrom, vehicle }: ExpenseFields,
): ReceiptCheck {
  const [checked, setChecked] = useState<ReviewedField[]>([]);
  const [focused, setFocused] = useState<ReviewedField>();
  const [declined, setDeclined] = useState<ScannedReceipt | null>(null);
  const typed = asReviewed(values);
  const isLate = reading !== filledFrom;

  const doubtful = (reading ? doubtfulFields(reading) : [])
    .filter((field) => !checked.includes(field) && (!isLate || typed[field] === reading?.[field]))
    .filter((field) => field !== 'quantity' || isEnergy(values.category));
  const shown = focused ?? doubtful.find((field) => reading?.regions[field]) ?? 'amountKrw';

  const fitsCar = !reading?.category || canLog(vehicle, reading.category);
  const suggested = (reading && isLate && reading !== declined ? differingFields(reading, typed) : []).filter(
    (field) => fitsCar || (field !== 'category' && field !== 'quantity'),
  );

  return {
    reading,
    doubtOf: (field) =>
      doubtful.includes(field) ? (reading?.[field] === null ? 'unread' : 'unsure') : undefined,
    markChecked: (field) =>
      setChecked((earlier) => (earlier.includes(field) ? earlier : [...earlier, field])),
    source: { region: reading?.regions[shown], doubtful: doubtful.includes(shown) },
    focus: setFocused,
    suggested,
    accept: (fields) => {
      const read = reading ? asTyped(reading) : {};
      for (const field of fields) change({ [field]: read[field] });
      setChecked(checked.filter((field) => !fields.includes(field)));
    },
    declineSuggestions: () => {
      setDeclined(reading);
      endComparison();
    },
  };
}
