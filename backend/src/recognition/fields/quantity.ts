import type { QuantityUnit } from '@chageun/domain/contracts/log';
import { best } from '../statistics.ts';
import { differingPlaces, digitsOf, withDigitsMended } from './digits.ts';
import { Lexicon } from './lexicon.ts';
import { type Finding, type Row, type Span, spanOf, weakestLetter } from './rows.ts';

export interface Quantity extends Finding<number> {
  /** A printed price times this quantity gives a printed sum. */
  addsUp: boolean;
}

interface Reading {
  value: number;
  decimals: number;
  span: Span;
  /** Its unit or its label says that it is the quantity. */
  marked: boolean;
}

const METERS = {
  L: { sign: /^\s?(?:[Llℓ](?![A-Za-z])|리터)/, most: 400, prices: { lowest: 600, highest: 3500 } },
  kWh: { sign: /^\s?k\s?[wv]{0,2}\s?[hn]/i, most: 250, prices: { lowest: 50, highest: 800 } },
};
const QUANTITY_LABELS = new Lexicon({
  quantity: '주유량 충전량 판매량 급유량 충전전력량 전력량 사용량 수량 리터',
});
const DECIMAL = /(?<![\d.,:/*-])\d{1,3}(?:[.,] ?(\d{1,3}))?(?![.,:/-]?\d)/g;
const PRICE = /(?<![\d.,-])(\d[,.] ?\d{3}|\d{2,4})(\.\d{1,2})?(?![,:-]?\d)/g;
const MOST_NUMBERS = 200;

/** Litres or kWh. `sums` are the printed sums that the meter could have come to, the amount first. */
export function readQuantity(
  rows: readonly Row[],
  unit: QuantityUnit,
  sums: readonly number[],
): Quantity | undefined {
  const readings = rows.flatMap((row) => readingsIn(row, unit)).slice(0, MOST_NUMBERS);
  const prices = rows.flatMap((row) => pricesIn(row, unit)).slice(0, MOST_NUMBERS);

  const addsUp = ({ value, decimals, span, marked }: Reading): boolean =>
    prices.some((price) => {
      // Pumps round the litres, and tills round the sum to ten won.
      const slack = 10 + price.value * 10 ** -Math.max(2, decimals);
      const isItself = price.span.row === span.row && price.span.start === span.start;
      // Among a shop's many numbers, some pair far apart will multiply out by chance.
      const belongs = marked || price.marked || Math.abs(price.span.row.index - span.row.index) <= 1;
      return belongs && !isItself && sums.some((total) => Math.abs(price.value * value - total) <= slack);
    });
  const strength = (reading: Reading): number => 4 * Number(reading.marked) + reading.decimals;
  const proven = best(
    readings.filter((reading) => strength(reading) > 0 && addsUp(reading)),
    strength,
  );
  if (proven) return { value: proven.value, span: proven.span, confidence: 0.98, addsUp: true };

  const implied = prices.flatMap((price) =>
    sums.map((total) => ({ ...price, quantity: total / price.value })),
  );
  for (const { value, decimals, span } of readings.filter((reading) => reading.decimals >= 2)) {
    const mended = implied
      .filter((price) => price.marked || (price.span.row === span.row && price.span.start !== span.start))
      .map(({ quantity }) => quantity.toFixed(decimals))
      .find((quantity) => quantity.length > 4 && differingPlaces(quantity, value.toFixed(decimals)) === 1);
    if (mended) return { value: Number(mended), span, confidence: 0.5, addsUp: false };
  }

  const stated = best(
    readings.filter((reading) => reading.marked),
    strength,
  );
  const expected = implied.find(({ marked, quantity }) => marked && quantity <= METERS[unit].most);
  if (stated) {
    // A discount explains a small difference from the sum over the price, but not a large one.
    const contradicted = expected && Math.abs(stated.value / expected.quantity - 1) > 0.15;
    const confidence = contradicted ? 0.3 : 0.9 * weakestLetter(stated.span) ** 3;
    return { value: stated.value, span: stated.span, confidence, addsUp: false };
  }
  const alone = readings.find((reading) => impliesWholePrice(reading, unit, sums));
  if (alone) return { value: alone.value, span: alone.span, confidence: 0.7, addsUp: false };
  return expected && { value: Number(expected.quantity.toFixed(3)), confidence: 0.4, addsUp: false };
}

/** With the price unread, the sum over the right quantity still comes to a whole number of won. */
function impliesWholePrice(
  { value, decimals }: Reading,
  unit: QuantityUnit,
  sums: readonly number[],
): boolean {
  const { lowest, highest } = METERS[unit].prices;
  // A sum misread as litres gives 1,000, and its supply price 1,100.
  const isPlausible = (price: number): boolean =>
    price >= lowest && price <= highest && ![1000, 1100].includes(price);
  return (
    decimals === 3 &&
    sums.some(
      (total) =>
        isPlausible(Math.round(total / value)) && Math.abs(Math.round(total / value) * value - total) <= 2,
    )
  );
}

function readingsIn(row: Row, unit: QuantityUnit): Reading[] {
  const text = withDigitsMended(row);
  return [...text.matchAll(DECIMAL)].flatMap((match) => {
    const span = spanOf(row, match);
    const after = text.slice(span.end, span.end + 6);
    const value = Number(match[0].replace(/[.,] ?/, '.'));
    const decimals = match[1]?.length ?? 0;
    if (value === 0 || value > METERS[unit].most || /^\s?[원%분]/.test(after)) return [];
    const labelled = decimals > 0 && QUANTITY_LABELS.find(wordsBefore(span)) !== undefined;
    return [{ value, decimals, span, marked: labelled || METERS[unit].sign.test(after) }];
  });
}

function pricesIn(row: Row, unit: QuantityUnit): { value: number; span: Span; marked: boolean }[] {
  const { lowest, highest } = METERS[unit].prices;
  return [...withDigitsMended(row).matchAll(PRICE)].flatMap((match) => {
    const span = spanOf(row, match);
    const value = Number(digitsOf(match[1] ?? '') + (match[2] ?? ''));
    const label = row.text.slice(wordsBefore(span).start, span.start);
    const marked = /단\s?가|@/.test(label) || /^\s?(?:원\s?\/|[Xx×])/.test(row.text.slice(span.end));
    return value >= lowest && value <= highest ? [{ value, span, marked }] : [];
  });
}

function wordsBefore({ row, start }: Span): Span {
  const words = /\D*$/.exec(row.text.slice(Math.max(0, start - 16), start))?.[0] ?? '';
  return { row, start: start - words.length, end: start };
}
