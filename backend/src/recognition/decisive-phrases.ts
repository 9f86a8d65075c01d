import { SURE_CONFIDENCE } from '@chageun/domain/contracts/recognition';
import type { Findings } from './fields/receipt.ts';
import { type Finding, inkIn, type Row, type Span, wholeRow } from './fields/rows.ts';
import { type Phrase, spell } from './vision/line-reader.ts';

const LIKE_A_DATE = /20[12]\d|\d-\d\d-\d\d(?!\d)|\d:\d\d|\d\/\d/;
const LIKE_A_SUM = /\d[,.] ?\d|00원?$|[합계액]/;
const LIKE_A_NAME = /[가-힣]{3}/;
const HEADER_ROWS = 4;
const MOST_FOR_A_FIELD = 6;

/** The phrases worth a second reading: those that gave a field, and others like them while it is in doubt. */
export function decisivePhrases(
  phrases: readonly Phrase[],
  rows: readonly Row[],
  findings: Findings,
): Set<Phrase> {
  const behind = (spans: Span[]): Phrase[] => [
    ...new Set(spans.flatMap(inkIn).flatMap((glyph) => phrases[glyph.phrase] ?? [])),
  ];
  const alternatives = (found: Finding<unknown> | undefined, look: RegExp, among = phrases): Phrase[] =>
    among
      .filter(({ letters }) => (found?.confidence ?? 0) < SURE_CONFIDENCE && look.test(spell(letters)))
      .sort((a, b) => b.box.height - a.box.height)
      .slice(0, MOST_FOR_A_FIELD);

  return new Set([
    ...behind(Object.values(findings).flatMap((found: Finding<unknown> | undefined) => found?.span ?? [])),
    ...alternatives(findings.date, LIKE_A_DATE),
    ...alternatives(findings.amountKrw, LIKE_A_SUM),
    ...alternatives(findings.merchant, LIKE_A_NAME, behind(rows.slice(0, HEADER_ROWS).map(wholeRow))),
  ]);
}
