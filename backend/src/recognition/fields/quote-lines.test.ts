import { expect, test } from 'vitest';
import { figuresOf } from './figures.ts';
import { readQuoteLines } from './quote-lines.ts';
import { rowsOfText } from './rows.ts';

test.each([
  [
    '1 타이어  4  130,000  520,000 | 2 와이퍼  1  20,000  20,000 | 합계  540,000',
    '타이어 4 520000, 와이퍼 1 20000',
    true,
  ],
  ['타이어 4개  520,000 | 할인  -20,000 | 총액  500,000', '타이어 4 520000', true],
  ['앞패드  1  60,000  30,000 | 소계  90,000 | 부가세  9,000 | 합계  99,000', '앞패드 1 90000', false],
  ['앞패드  60,000  30,000  90,000 | 부가세 별도', '앞패드 1 90000', false],
  ['엔진오일 5W30  70,000 | 공임  20,000 | 배터리  120,000', '엔진오일 5W30 1 90000, 배터리 1 120000', true],
  [
    '엔진오일  70,000 | 배터리  120,000 | 공임  30,000',
    '엔진오일 1 70000, 배터리 1 120000, 공임 1 30000',
    true,
  ],
])('the quote "%s"', (text, jobs, vatIncluded) => {
  const rows = rowsOfText(text.replaceAll(' | ', '\n'));
  const quote = readQuoteLines(rows, figuresOf(rows));
  expect(quote.lines.map((line) => `${line.item} ${line.quantity} ${line.priceKrw}`).join(', ')).toBe(jobs);
  expect(quote.vatIncluded).toBe(vatIncluded);
});
