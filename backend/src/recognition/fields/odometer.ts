import { LIMITS } from '@chageun/domain/contracts/limits';
import { digitsOf, withDigitsMended } from './digits.ts';
import { Lexicon } from './lexicon.ts';
import { cellsOf, columnGap, type Finding, type Row, type Span, weakestLetter, wholeRow } from './rows.ts';

const LABELS = new Lexicon({
  odometer: '주행거리 총주행거리 누적주행거리 현재주행거리 입고주행거리 누적거리 적산거리 ODOMETER MILEAGE',
  other: '주행가능거리 추가주행거리 교환주행거리 예상주행거리 약정주행거리 연간주행거리',
});
const DISTANCE =
  /^(?<lead>(?:\s?\(km\))?[\s:\]]*)(?<km>\d{1,3}(?:[,.] ?\d{3})+|\d{2,7})(?![\d,./-]|\s?[만천원])/i;
/** Warranty terms and the next service are distances too. */
const NOT_TODAY = /이내|이상|이하|미만|다음|차기|특약/;

/** The mileage that a workshop printed, beside its label or under it. */
export function readOdometer(rows: readonly Row[]): Finding<number> | undefined {
  for (const row of rows) {
    const label = LABELS.find(wholeRow(row));
    if (label?.meaning !== 'odometer' || label.cost > 0.85 || NOT_TODAY.test(row.text)) continue;
    const below = rows.slice(row.index + 1, row.index + 2).flatMap(cellsOf);
    const places = [
      { ...wholeRow(row), start: label.span.end },
      ...below.filter((cell) => columnGap(label.span, cell) === 0),
    ];
    const found = places.map(distanceAt).find(Boolean);
    if (found) return found;
  }
  return undefined;
}

function distanceAt({ row, start, end }: Span): Finding<number> | undefined {
  const { lead = '', km = '' } = DISTANCE.exec(withDigitsMended(row).slice(start, end))?.groups ?? {};
  const value = Number(digitsOf(km));
  if (value === 0 || value > LIMITS.odometerKm) return undefined;
  const span = { row, start: start + lead.length, end: start + lead.length + km.length };
  return { value, span, confidence: 0.95 * weakestLetter(span) ** 3 };
}
