import { LIMITS } from '@chageun/domain/contracts/limits';
import { best } from '../statistics.ts';
import { MONEY_LABELS, type MoneyRole } from '../vocabulary/money.ts';
import { digitsOf, withDigitsMended } from './digits.ts';
import type { Match } from './lexicon.ts';
import { cellsOf, columnGap, type Row, type Span, spanOf, textIn } from './rows.ts';

/** A printed number that could be a sum of money. */
export interface Figure {
  value: number;
  span: Span;
  negative: boolean;
  /** Written with thousands marks or a currency sign. */
  moneyLike: boolean;
  role?: MoneyRole;
  /** From 0 to 1: how surely the label was read and belongs to this number. */
  certainty: number;
}

const DOUBLE_WIDTH = String.raw`[1-9](?: \d){0,2}(?: ?[,.] ?\d \d \d)+`;
const ONE_DIGIT_TO_A_BOX = String.raw`(?<!\d\s)[1-9](?:\s\d){3,7}(?=\s?원?$)`;
const GROUPED = String.raw`[1-9]\d{0,2}(?:(?: ?[,.]{1,2} ?\d{3})+| 000)`;
const NUMBER = new RegExp(
  String.raw`(?<!\d)(?:${DOUBLE_WIDTH}|${ONE_DIGIT_TO_A_BOX}|${GROUPED}|\d+)(?!\d)`,
  'g',
);
const CODE_BEFORE = /(?:\d[-/:.,)*]|\*{2}|[#A-VX-Za-z])$/;
const CODE_AFTER = /^(?:[-/:.,)]\d|-?\*{2}|[년월일시분초층호번길동종회명건장인])/;
const UNIT_AFTER =
  /^ ?(?:[점개%ℓ]|리터|만 ?원|천 ?원|억|원 ?\/|원 ?이상|(?:P|L|ML|G|KG|KM|KWH?|EA|MIN|CC)(?![A-Z]))/i;
const TENDER_AFTER = /^\s?원?\s?\(?(?:카드|현금|일시불|[선후]불|승인|결제)/;
const LONGEST_LABEL = 30;
const MOST_IN_A_ROW = 20;
const BARE_AMOUNT_LABEL = '금액';
const QUALIFIERS: readonly MoneyRole[] = ['balance', 'discount', 'deposit', 'cancelled', 'supply', 'exempt'];

/** Every such number on a receipt, with the meaning of its label. */
export function figuresOf(rows: readonly Row[]): Figure[] {
  const byRow = rows.map((row) => numbersIn(row).slice(0, MOST_IN_A_ROW));
  const labelled = (
    figure: Figure,
    label: Match<MoneyRole> | undefined,
    nearness: number,
  ): Figure | undefined =>
    label && { ...figure, role: label.meaning, certainty: nearness * (1 - label.cost / label.term.length) };

  return byRow.flatMap((figures, index) => {
    const bareRow = (at: number): Row | undefined =>
      byRow[at]?.some((figure) => figure.moneyLike || figure.value === 0) ? undefined : rows[at];
    return figures.map((figure, place): Figure => {
      const { row, start } = figure.span;
      // A count can stand between a label and its sum.
      const previous = figures.slice(0, place).findLast((other) => other.moneyLike || other.value >= 100);
      const before = { row, start: Math.max(previous?.span.end ?? 0, start - LONGEST_LABEL), end: start };
      const beside = labelled(figure, labelIn(before), 1);
      if (!beside && TENDER_AFTER.test(row.text.slice(figure.span.end)))
        return { ...figure, role: 'tender', certainty: 1 };
      if (beside || /[가-힣]{2}/.test(textIn(before))) return beside ?? figure;
      return (
        labelled(figure, labelInColumn(figure, figures.length, bareRow(index - 1)), 0.8) ??
        labelled(figure, labelInColumn(figure, figures.length, bareRow(index + 1)), 0.6) ??
        figure
      );
    });
  });
}

function numbersIn(row: Row): Figure[] {
  const text = withDigitsMended(row);
  return [...text.matchAll(NUMBER)].flatMap((match) => {
    const span = spanOf(row, match);
    const before = text.slice(Math.max(0, span.start - 4), span.start);
    const after = text.slice(span.end, span.end + 6);
    const value = Number(digitsOf(match[0]));
    if (/^0\d/.test(match[0]) || value > LIMITS.amountKrw) return [];
    if (CODE_BEFORE.test(before) || CODE_AFTER.test(after) || UNIT_AFTER.test(after)) return [];
    const moneyLike = /\D/.test(match[0]) || /^\s?원/.test(after) || /(?:[₩\\]|KRW) ?$/.test(before);
    return [{ value, span, moneyLike, negative: /(?<![-=])-[ ₩]?$/.test(before), certainty: 0 }];
  });
}

/** The label nearest the number, unless an earlier word changes its meaning, as in "할인 전 합계". */
function labelIn(span: Span): Match<MoneyRole> | undefined {
  const matches = MONEY_LABELS.findAll(span, standsAlone);
  const isAside = ({ span: { row, start } }: Match<MoneyRole>): boolean =>
    /.\([^)]*$/.test(row.text.slice(0, start));
  const telling = matches.filter((match) => match.term !== BARE_AMOUNT_LABEL && !isAside(match));
  const nearest = best(telling, (match) => match.span.end) ?? matches[0];
  if (
    nearest?.meaning === 'code' &&
    textIn({ ...span, start: nearest.span.end }).includes(BARE_AMOUNT_LABEL)
  ) {
    return { ...nearest, meaning: 'charge' };
  }
  const adjoins = (match: Match<MoneyRole>): boolean =>
    !/\d/.test(textIn({ ...span, start: match.span.end }));
  return telling.find((match) => QUALIFIERS.includes(match.meaning) && adjoins(match)) ?? nearest;
}

/** A short or loosely matched label inside a longer word is part of a product's name. */
function standsAlone({ term, cost, span: { row, start, end } }: Match<MoneyRole>): boolean {
  const neighbours = row.text.charAt(start - 1) + row.text.charAt(end);
  if (/^[A-Z]+$/.test(term)) return !/[A-Za-z]/.test(neighbours);
  return cost / term.length < 0.15 || !/[가-힣]/.test(neighbours);
}

function labelInColumn(figure: Figure, inRow: number, row: Row | undefined): Match<MoneyRole> | undefined {
  if (!row || !figure.moneyLike) return undefined;
  const cells = cellsOf(row);
  const cell = best(cells, (candidate) => -columnGap(figure.span, candidate));
  if (!cell || (cells.length + inRow > 2 && columnGap(figure.span, cell) > 1.5)) return undefined;
  const label = labelIn(cell);
  return label && label.span.end - label.span.start >= 0.4 * (cell.end - cell.start) ? label : undefined;
}
