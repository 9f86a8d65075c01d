import { best, sum } from '../statistics.ts';
import { digitsOf, withDigitsMended } from './digits.ts';
import { type Row, squeeze } from './rows.ts';

export const BUSINESS_NUMBER = /(?<![\d-])\d{3} ?- ?\d{2} ?- ?\d{5}(?!\d)/;
const WITH_OR_WITHOUT_DASHES = new RegExp(
  String.raw`${BUSINESS_NUMBER.source}|(?<![\d-])[1-9]\d{9}(?![\d*])`,
  'g',
);
const WEIGHTS = [1, 3, 7, 1, 3, 7, 1, 3, 5];

/** The valid business number nearest the merchant's name: a payment platform prints its own too. */
export function readBusinessNumber(rows: readonly Row[], merchantRow = 0): string | undefined {
  const found = rows.flatMap((row) => {
    const isOtherNumber = /가맹(?:점)?(?:번호|NO)|승인|단말|TID|주문/.test(squeeze(row.text));
    return [...withDigitsMended(row).matchAll(WITH_OR_WITHOUT_DASHES)]
      .filter(([text]) => text.includes('-') || !isOtherNumber)
      .map(([text]) => ({ digits: digitsOf(text), distance: Math.abs(row.index - merchantRow - 1) }))
      .filter(({ digits }) => checkDigit(digits) === Number(digits[9]));
  });
  return best(found, ({ distance }) => -distance)?.digits.replace(/^(\d{3})(\d{2})/, '$1-$2-');
}

export function checkDigit(digits: string): number {
  const weighted = sum(WEIGHTS.map((weight, at) => weight * Number(digits[at])));
  return (10 - ((weighted + Math.floor(Number(digits[8]) / 2)) % 10)) % 10;
}
