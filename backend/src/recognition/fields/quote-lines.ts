import { LIMITS } from '@chageun/domain/contracts/limits';
import type { QuoteReading, QuoteReadingLine } from '@chageun/domain/contracts/recognition';
import { sum } from '../statistics.ts';
import type { Figure } from './figures.ts';
import { isPrice, type ItemLine, itemLinesOf } from './item-lines.ts';
import { clarityOf, type Row, squeeze, weakestLetter } from './rows.ts';
import { isVatOn } from './sum-checks.ts';

const LABOUR = /\(?(?:교환|교체|작업)?(?:공임비?|기술료)\)?$/;
const PARTS_TOTAL = /^부품[비대]?$/;
const COUNT = /\s(?:[x×]\s?(\d{1,2})|(\d{1,2})\s?(?:개|EA|본|짝|SET|세트|식))$/i;
const VAT_APART = /(?:부가세|부가가치세|VAT)[:(]?(?:별도|미포함|불포함)/;
const MOST_OF_ONE_PART = 20;

/** The jobs on a repair quote, and whether their prices include VAT. */
export function readQuoteLines(
  rows: readonly Row[],
  figures: readonly Figure[],
): Pick<QuoteReading, 'lines' | 'vatIncluded'> {
  const items = itemLinesOf(rows, figures);
  // What follows a total of all parts is the summary, where 공임 is a total too.
  const summary = items.findIndex(({ name }, place) => place > 0 && PARTS_TOTAL.test(squeeze(name)));
  const lines = foldLabour((summary < 0 ? items : items.slice(0, summary)).map(toLine))
    .filter(({ priceKrw }) => priceKrw <= LIMITS.amountKrw)
    .slice(0, LIMITS.quoteLines);

  const total = sum(lines.map((line) => line.priceKrw));
  const vatAdded = figures.some(({ value, role }) => isVatOn(total, role === 'vat' ? value : value - total));
  const addsUp = vatAdded || (lines.length > 1 && figures.some(({ value }) => value === total));
  const saysApart = rows.some(({ text }) => VAT_APART.test(squeeze(text)));
  const hasTotal = figures.some(({ role }) => role === 'total' || role === 'paid');
  const ceiling = hasTotal && !addsUp && lines.length > 1 ? 0.55 : 1;
  return {
    lines: lines.map((line) => ({
      ...line,
      confidence: Number(Math.min(line.confidence, ceiling).toFixed(2)),
    })),
    vatIncluded: !vatAdded && !saysApart,
  };
}

function toLine({ name, span, numbers }: ItemLine): QuoteReadingLine {
  const prices = numbers.filter(isPrice);
  const values = prices.map((price) => price.value);
  const [, times, counted] = COUNT.exec(name) ?? [];
  const printedCount = numbers.find(({ value }) => value >= 1 && value <= MOST_OF_ONE_PART)?.value;
  const [first = 0] = values;
  const last = values.at(-1) ?? 0;
  // The detector often misses a lone digit, but the unit price and the sum imply it.
  const impliedCount =
    values.length === 2 && last % first === 0 && last / first <= MOST_OF_ONE_PART ? last / first : 1;
  const quantity = Number(times ?? counted ?? 0) || (printedCount ?? impliedCount);
  const isPartsAndLabour = values.length === 2 && first * quantity !== last;
  return {
    item: name.replace(COUNT, '').slice(0, LIMITS.nameLength),
    priceKrw: isPartsAndLabour ? first + last : last,
    quantity,
    confidence: Math.min(clarityOf(span) ** 3, ...prices.map((price) => weakestLetter(price.span))),
  };
}

/** Labour on its own row belongs to the job that it names, or else to the one above it. */
function foldLabour(lines: readonly QuoteReadingLine[]): QuoteReadingLine[] {
  const subjectOf = ({ item }: QuoteReadingLine): string | undefined =>
    LABOUR.test(squeeze(item)) ? squeeze(item).replace(LABOUR, '') : undefined;
  const bare = lines.filter((line) => subjectOf(line) === '');
  // One 공임 after several jobs is the labour for all of them.
  const shared = bare.length === 1 && lines.length > 2 && bare[0] === lines.at(-1);

  const jobs: QuoteReadingLine[] = [];
  for (const line of lines) {
    const subject = subjectOf(line);
    const isOwn = subject === undefined || (subject === '' && shared);
    const job = isOwn ? undefined : jobs.findLast(({ item }) => squeeze(item).includes(subject));
    if (job) {
      job.priceKrw += line.priceKrw;
      job.confidence = Math.min(job.confidence, line.confidence);
    } else jobs.push({ ...line });
  }
  return jobs;
}
