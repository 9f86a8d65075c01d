import { type Expense, UNIT_OF_CATEGORY } from '../contracts/log.ts';
import { type ReceiptReading, SURE_CONFIDENCE } from '../contracts/recognition.ts';

/** The fields that an owner reviews, in the order of the form. */
export const REVIEWED_FIELDS = [
  'amountKrw',
  'category',
  'date',
  'merchant',
  'quantity',
  'odometerKm',
] as const;
export type ReviewedField = (typeof REVIEWED_FIELDS)[number];
export type ReviewedValues = Pick<ReceiptReading, ReviewedField>;

type Reading = Pick<ReceiptReading, ReviewedField | 'confidence' | 'outcome'>;

/** Few receipts print the odometer, and only fuel and charging have a quantity. */
function isExpected(reading: Reading, field: ReviewedField): boolean {
  if (field === 'odometerKm') return reading.odometerKm !== null;
  return field !== 'quantity' || (reading.category !== null && reading.category in UNIT_OF_CATEGORY);
}

/** What to highlight: fields that were read with little confidence, or not read at all. */
export function doubtfulFields(reading: Reading): ReviewedField[] {
  return REVIEWED_FIELDS.filter(
    (field) => isExpected(reading, field) && reading.confidence[field] < SURE_CONFIDENCE,
  );
}

/** The entry's one figure is that of its weakest field that was read. */
export function overallConfidence(reading: Reading): number | null {
  const read = REVIEWED_FIELDS.filter((field) => reading[field] !== null);
  return read.length > 0 ? Math.min(...read.map((field) => reading.confidence[field])) : null;
}

/** Where a late reading says something else than the owner typed meanwhile. */
export function differingFields(reading: Reading, typed: ReviewedValues): ReviewedField[] {
  if (reading.outcome !== 'read') return [];
  return REVIEWED_FIELDS.filter(
    (field) => isExpected(reading, field) && reading[field] !== null && reading[field] !== typed[field],
  );
}

/** The merchant is not compared, because two photos of one receipt can spell it differently. */
export function findLoggedTwin<Logged extends Pick<Expense, 'id' | 'date' | 'amountKrw'>>(
  expenses: readonly Logged[],
  { id, date, amountKrw }: Pick<Expense, 'date' | 'amountKrw'> & { id?: string },
): Logged | undefined {
  return expenses.find(
    (logged) => logged.date === date && logged.amountKrw === amountKrw && logged.id !== id,
  );
}
