import { best } from '../statistics.ts';
import { HEADER_LABELS } from '../vocabulary/merchants.ts';
import type { Match } from './lexicon.ts';
import { cellsOf, columnGap, type Row, type Span, spanOf, textIn, wholeRow } from './rows.ts';

type Label = Match<'name' | 'looseName' | 'other'>;

/** A stretch of text that could be a name, with the label that introduces it. */
export interface NameCandidate {
  span: Span;
  label?: Label;
}

/** Phone and business numbers, dates, till numbers and the like, which share a row with a name. */
const NOT_NAME =
  /\(?(?:(?:\bTEL|\bT|☎)\s?[.:)]?\s?)?\(?\d{2,4}\s?[-)./]\s?\d{2,4}\s?[-./]\s?\d{2,5}\)?|\b1\d{3}-\d{4}|#\s?\d+|\d{5,}|\d\d:\d\d|\s?\/\s?|\|/gi;
const LONGEST_NAME = 40;

export function nameCandidates(rows: readonly Row[]): NameCandidate[] {
  let labelsAbove: Label[] = [];
  return rows.flatMap((row) => {
    const labels = HEADER_LABELS.findAll(wholeRow(row), isSetApart).sort(
      (a, b) => a.span.start - b.span.start,
    );
    const candidates = piecesOf(row, labels).map((span, place, pieces) => {
      const from = pieces[place - 1]?.end ?? 0;
      const before = labels.filter((label) => label.span.start >= from && label.span.end <= span.start);
      // In "업체명(대표자)" the first word is the label.
      const beside =
        before.find((label) => label.meaning === 'name') ?? best(before, (label) => label.span.end);
      const adjoins = beside && !/\d/.test(row.text.slice(beside.span.end, span.start));
      return {
        span,
        label: adjoins ? beside : labelsAbove.find((label) => columnGap(label.span, span) === 0),
      };
    });
    labelsAbove = candidates.length === 0 && !/\d/.test(row.text) ? labels.filter(expectsValue) : [];
    return candidates;
  });
}

function expectsValue({ term }: Label): boolean {
  return !/(?:정보|용)$/.test(term);
}

/** A label starts a word and ends one; the same letters inside a name are not a label. */
function isSetApart({ term, cost, meaning, span: { row, start, end } }: Label): boolean {
  const before = row.text.slice(0, start);
  const after = row.text.slice(end);
  const runsIntoValue =
    /[:\]]/.test(row.text.slice(start, end)) ||
    (/[\s(]/.test(row.text.slice(start, end)) && /^[가-힣]/.test(after));
  if (runsIntoValue || (cost > 0 && /\([주유]/.test(row.text.slice(start, end)))) return false;
  if (/^\s?(?:[:;\]]|\(대표)/.test(after)) return cost === 0 || !/[가-힣]$/.test(before);
  if (/[가-힣A-Za-z]$/.test(before) || cost / term.length > 0.21) return false;
  if (meaning === 'other') return term.length > 3 || (cost === 0 && !/^[가-힣A-Za-z]/.test(after));
  const startsCell = /(?:^|\t)[^가-힣A-Za-z\d]*$/.test(before);
  if (meaning === 'looseName') return startsCell && cost === 0 && /^(?:\s|$)/.test(after);
  return startsCell && (term.length > 3 || !/^[가-힣]/.test(after));
}

/** What is left of each cell once labels and numbers are cut out. */
function piecesOf(row: Row, labels: readonly Label[]): Span[] {
  const numbers = [...row.text.matchAll(NOT_NAME)].map((match) => spanOf(row, match));
  const cuts = [...labels.map((label) => label.span), ...numbers].sort((a, b) => a.start - b.start);
  const pieces = joinBranches(cellsOf(row)).flatMap((cell) => {
    const parts: Span[] = [];
    let start = cell.start;
    for (const cut of cuts.filter((other) => other.start < cell.end && other.end > cell.start)) {
      parts.push({ row, start, end: cut.start });
      start = Math.max(start, cut.end);
    }
    return [...parts, { row, start, end: cell.end }];
  });
  return pieces
    .map(trim)
    .filter((span) => span.end - span.start <= LONGEST_NAME && /\p{L}.*\p{L}/u.test(textIn(span)));
}

/** A wide space can separate a chain's name from its branch's. */
function joinBranches(cells: readonly Span[]): Span[] {
  const joined: Span[] = [];
  for (const cell of cells) {
    const previous = joined.at(-1);
    if (previous && /^[가-힣\dA-Z]+점$/.test(textIn(cell)) && columnGap(previous, cell) < 3)
      previous.end = cell.end;
    else joined.push({ ...cell });
  }
  return joined;
}

function trim(span: Span): Span {
  const text = textIn(span);
  const untagged = text.replace(/^\s?\[[^\]]*\](?=.*\p{L}{2})/u, (tag) => ' '.repeat(tag.length));
  const first = untagged.search(/\([주유사재]\)|[㈜\p{L}\d]/u);
  if (first < 0) return { ...span, end: span.start };
  let name = text.slice(first).replace(/[^\p{L}\d)㈜]+$/u, '');
  name = name.replace(/(?<=\S{2})\s?[[(]?(?:영수증|고객용|매출전표)\)?$/, '');
  if (!name.includes('(')) name = name.replace(/\)+$/, '');
  return { row: span.row, start: span.start + first, end: span.start + first + name.length };
}
