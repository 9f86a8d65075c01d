import type { ExpenseCategory, QuantityUnit } from '@chageun/domain/contracts/log';
import {
  type PhotoRegion,
  type ReadingOutcome,
  type ReceiptField,
  receiptFieldSchema,
  type ReceiptReading,
  SURE_CONFIDENCE,
} from '@chageun/domain/contracts/recognition';
import { mean } from '../statistics.ts';
import { readAmount } from './amount.ts';
import { readBusinessNumber } from './business-number.ts';
import { readCategory } from './category.ts';
import { readDate } from './date.ts';
import { type Figure, figuresOf } from './figures.ts';
import { itemLinesOf } from './item-lines.ts';
import { readMerchant } from './merchant.ts';
import { readOdometer } from './odometer.ts';
import { type Quantity, readQuantity } from './quantity.ts';
import { type Finding, inkIn, type Row, type Span, wholeRow } from './rows.ts';

export type Findings = { [Field in ReceiptField]?: Finding<NonNullable<ReceiptReading[Field]>> };

export interface Receipt {
  outcome: ReadingOutcome;
  findings: Findings;
  businessNumber?: string;
  items: string[];
}

const UNIT_OF: Partial<Record<ExpenseCategory, QuantityUnit>> = { fuel: 'L', charging: 'kWh' };
const LEGIBLE = 0.75;
const FEWEST_LETTERS = 12;
const MOST_ITEMS = 50;

/** Reads every field from a receipt's rows, whether they were photographed or pasted. */
export function readReceipt(rows: readonly Row[], today: string): Receipt {
  const figures = figuresOf(rows);
  const paid = readAmount(rows, figures);
  const amountKrw = paid === 'void' ? undefined : paid;
  const date = readDate(rows, today);
  const merchant = readMerchant(rows, figures);
  const businessNumber = readBusinessNumber(rows, merchant?.span?.row.index);
  if (!paid && !date && !businessNumber) return { outcome: whyUnread(rows), findings: {}, items: [] };

  const sums = meteredSums(figures, amountKrw?.value);
  const metered = { L: readQuantity(rows, 'L', sums), kWh: readQuantity(rows, 'kWh', sums) };
  const meteredAs = isMetered(metered.L) ? 'fuel' : isMetered(metered.kWh) ? 'charging' : undefined;
  const category = readCategory({ rows, merchant: merchant?.value, meteredAs });
  const unit = UNIT_OF[category.value];
  const quantity = unit && paid !== 'void' ? metered[unit] : undefined;
  const isHopeless =
    [amountKrw, date].every((found) => (found?.confidence ?? 0) < SURE_CONFIDENCE) &&
    whyUnread(rows) === 'blurred';
  return {
    outcome: paid === 'void' ? 'notSpending' : isHopeless ? 'blurred' : 'read',
    findings: {
      date,
      merchant,
      amountKrw,
      category,
      quantity,
      unit: unit && quantity && { value: unit, confidence: category.confidence },
      odometerKm: readOdometer(rows),
    },
    businessNumber,
    items: itemLinesOf(rows, figures)
      .slice(0, MOST_ITEMS)
      .map((line) => line.name),
  };
}

/** Print that was found but not made out is blurred; anything else is not a receipt. */
export function whyUnread(rows: readonly Row[]): 'blurred' | 'noReceipt' {
  const ink = rows.flatMap((row) => inkIn(wholeRow(row)));
  return ink.length >= FEWEST_LETTERS && mean(ink.map((glyph) => glyph.confidence)) < LEGIBLE
    ? 'blurred'
    : 'noReceipt';
}

export function toReading(receipt: Receipt, locate?: (span: Span) => PhotoRegion): ReceiptReading {
  const { findings } = receipt;
  const confidence = {} as ReceiptReading['confidence'];
  const regions: ReceiptReading['regions'] = {};
  for (const field of receiptFieldSchema.options) {
    const found = findings[field];
    confidence[field] = Number((found?.confidence ?? 0).toFixed(2));
    if (locate && found?.span) regions[field] = locate(found.span);
  }
  return {
    outcome: receipt.outcome,
    date: findings.date?.value ?? null,
    merchant: findings.merchant?.value ?? null,
    amountKrw: findings.amountKrw?.value ?? null,
    category: findings.category?.value ?? null,
    quantity: findings.quantity?.value ?? null,
    unit: findings.unit?.value ?? null,
    odometerKm: findings.odometerKm?.value ?? null,
    confidence,
    regions,
    turnDegrees: 0,
    businessNumber: receipt.businessNumber ?? null,
    items: receipt.items,
  };
}

/** The amount, and the sums before a discount. */
function meteredSums(figures: readonly Figure[], amount: number | undefined): number[] {
  if (amount === undefined) return [];
  const undiscounted = figures.map(({ value, role, moneyLike }) =>
    role === 'discount' ? amount + value : moneyLike ? value : 0,
  );
  return [
    ...new Set([amount, ...undiscounted.filter((value) => value > amount && value < 1.5 * amount)]),
  ].slice(0, 5);
}

/** Three buns at 1,500 also multiply out; only a meter sells fractions. */
function isMetered(quantity: Quantity | undefined): boolean {
  return (
    quantity !== undefined &&
    quantity.addsUp &&
    quantity.value > 3 &&
    Math.round(quantity.value * 1000) % 100 !== 0
  );
}
