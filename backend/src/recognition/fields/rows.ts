import { mean } from '../statistics.ts';

/** Where one character lies on the levelled page, and how surely it was read. */
export interface Glyph {
  confidence: number;
  x: number;
  y: number;
  height: number;
  /** Which of the photo's phrases it came from. */
  phrase: number;
}

/** One printed row. A tab stands for a wide gap, and there is a glyph for every character. */
export interface Row {
  index: number;
  text: string;
  glyphs: Glyph[];
}

/** A stretch of a row. */
export interface Span {
  row: Row;
  start: number;
  end: number;
}

/** A field's value, how sure it is, and where it was printed. */
export interface Finding<Value> {
  value: Value;
  confidence: number;
  span?: Span;
}

const MOST_PASTED_ROWS = 200;

export function rowsOfText(text: string): Row[] {
  const lines = text
    .normalize('NFKC')
    .split(/[\r\n]+/)
    .map((line) =>
      line
        .replace(/[^\P{C}\t]/gu, '')
        .trim()
        .replace(/\s{2,}/g, '\t'),
    )
    .filter(Boolean)
    .slice(0, MOST_PASTED_ROWS);
  return lines.map((line, index) => ({
    index,
    text: line,
    glyphs: Array.from({ length: line.length }, (_, column) => ({
      confidence: 1,
      x: column / 2,
      y: index,
      height: 1,
      phrase: index,
    })),
  }));
}

export function wholeRow(row: Row): Span {
  return { row, start: 0, end: row.text.length };
}

export function textIn({ row, start, end }: Span): string {
  return row.text.slice(start, end);
}

export function spanOf(row: Row, match: RegExpExecArray): Span {
  return { row, start: match.index, end: match.index + match[0].length };
}

/** The parts of a row between wide gaps. Lone syllables join up, as labels are often spaced out. */
export function cellsOf(row: Row): Span[] {
  const cell = /(?:[가-힣]\s)+[가-힣](?![^\s:])[^\t]*|[^\t]+/g;
  return [...row.text.matchAll(cell)].map((match) => spanOf(row, match));
}

export function inkIn({ row, start, end }: Span): Glyph[] {
  return row.glyphs.slice(start, end).filter((_, at) => /[\p{L}\d]/u.test(row.text.charAt(start + at)));
}

/** How surely the least sure letter or digit of a span was read. */
export function weakestLetter(span: Span): number {
  return Math.min(1, ...inkIn(span).map((glyph) => glyph.confidence));
}

export function clarityOf(span: Span): number {
  return mean(inkIn(span).map((glyph) => glyph.confidence));
}

export function heightOf(span: Span): number {
  return mean(inkIn(span).map((glyph) => glyph.height));
}

/** The sideways gap between two spans, in line heights; 0 when one is above the other. */
export function columnGap(a: Span, b: Span): number {
  const left = (span: Span): number => span.row.glyphs[span.start]?.x ?? 0;
  const right = (span: Span): number => span.row.glyphs[span.end - 1]?.x ?? 0;
  return Math.max(0, left(a) - right(b), left(b) - right(a)) / (a.row.glyphs[a.start]?.height ?? 1);
}

/** Text with no spaces and in capitals, as the vocabulary is written. */
export function squeeze(text: string): string {
  return text.replace(/\s/g, '').toUpperCase();
}
