import { groupBy } from '../statistics.ts';
import { HEADER_LABELS } from '../vocabulary/merchants.ts';
import { MONEY_LABELS } from '../vocabulary/money.ts';
import { NOTICE } from '../vocabulary/notices.ts';
import type { Figure } from './figures.ts';
import { cellsOf, type Row, type Span, squeeze, textIn, wholeRow } from './rows.ts';

/** One thing bought or done: its name, and the numbers printed after it. */
export interface ItemLine {
  name: string;
  span: Span;
  numbers: Figure[];
}

const LINE_NUMBER = /^[^\p{L}\d([]*(?:\d{1,3}[.)]?\s+|\d{1,2}[.)](?!\d))?/u;
const HAS_WORD = /[가-힣]\s?[가-힣]|[A-Za-z]{3}|[A-Z]\/[A-Z]/;

export function itemLinesOf(rows: readonly Row[], figures: readonly Figure[]): ItemLine[] {
  const byRow = groupBy(figures, (figure) => figure.span.row);
  const isPriced = (row: Row): boolean => byRow.get(row)?.some(isPrice) ?? false;
  return [...byRow].flatMap(([row, inRow]) => {
    const numbers = trailingNumbers(row, inRow);
    const [first] = numbers;
    if (!first || !numbers.some(isPrice) || numbers.some((number) => number.negative)) return [];

    const beside = { row, start: 0, end: first.span.start };
    // A long name takes a row of its own, above its numbers.
    const above = rows[row.index - 1];
    const nameAbove = above && !isPriced(above) && cellsOf(above).length <= 2 ? wholeRow(above) : undefined;
    const span = HAS_WORD.test(textIn(beside)) ? beside : nameAbove;
    if (!span || isLabel(span) || NOTICE.test(squeeze(textIn(span)))) return [];
    const name = textIn(span)
      .replace(LINE_NUMBER, '')
      .replace(/\s+/g, ' ')
      .replace(/[ :₩\\.-]+$/, '');
    return HAS_WORD.test(name) ? [{ name, span, numbers }] : [];
  });
}

export function isPrice({ value, moneyLike }: Figure): boolean {
  return value > 0 && (moneyLike || (value >= 1000 && value % 100 === 0));
}

/** The numbers that no more words follow. Those inside a name, as in "5W30 합성유", are left to it. */
function trailingNumbers(row: Row, figures: readonly Figure[]): Figure[] {
  const firstPrice = figures.find(isPrice);
  return figures.filter(({ span }) => {
    const isWord = /(?:^|[\s₩\\:x×-])$/i.test(row.text.slice(0, span.start));
    const between = row.text.slice(span.end, firstPrice?.span.start);
    return span === firstPrice?.span || (isWord && !/[\p{L}]/u.test(between.replace(/[원x×]/gi, '')));
  });
}

/** Whether labels make up most of the words, as in "부품 합계" but not in "카드키 교체". */
function isLabel(span: Span): boolean {
  const letters = textIn(span).replace(/\([^)]*\)|[^\p{L}]/gu, '').length;
  const label = MONEY_LABELS.find(span);
  if (label && label.cost <= 0.21 * label.term.length) {
    const isSummary =
      label.cost === 0 && ['total', 'paid', 'discount', 'vat', 'balance'].includes(label.meaning);
    if (isSummary || label.term.length >= 0.5 * letters) return true;
  }
  const heading = HEADER_LABELS.find(span);
  return (
    /(?:부품|공임|기술료)계$/.test(squeeze(textIn(span))) || (heading?.cost === 0 && heading.span.start <= 1)
  );
}
