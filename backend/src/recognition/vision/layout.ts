import type { PhotoRegion } from '@chageun/domain/contracts/recognition';
import type { Glyph, Row, Span } from '../fields/rows.ts';
import { clamp, mean } from '../statistics.ts';
import { boundsOf, type Box, corners, offset, pointIn, rotate } from './geometry.ts';
import type { Size } from './grey-image.ts';
import { type Phrase, spell } from './line-reader.ts';
import type { PhotoText } from './photo-text.ts';

/** In line heights. */
const WIDE_GAP = 0.6;
const WIDE_GAP_BETWEEN_LETTERS = 1.7;

/** Joins phrases into the rows that were printed, top to bottom. */
export function arrangeRows({ phrases, angle }: PhotoText): Row[] {
  const read = phrases.filter((phrase) => phrase.letters.length > 0);
  const middle = mean(read.map(({ box }) => rotate(box, -angle).x));
  // Rows slope on bent paper, so they are compared where they would cross the page's middle.
  const depth = ({ box }: Phrase): number => {
    const { x, y } = rotate(box, -angle);
    return y + (middle - x) * Math.tan(box.angle - angle);
  };
  return linkNeighbours(read)
    .map((chain) => ({ chain, depth: mean(chain.map(depth)) }))
    .sort((a, b) => a.depth - b.depth)
    .map(({ chain }, index) => {
      const row: Row = { index, text: '', glyphs: [] };
      chain.forEach((phrase, at) => {
        const glyphs = placeLetters(phrase, phrases.indexOf(phrase), angle);
        const previous = chain[at - 1];
        if (previous) {
          row.text += separation(previous.box, phrase.box).gap > WIDE_GAP ? '\t' : ' ';
          row.glyphs.push(...glyphs.slice(0, 1));
        }
        row.text += spell(phrase.letters).replace(/ /g, (space, place: number) => {
          const gap = (glyphs[place + 1]?.x ?? 0) - (glyphs[place - 1]?.x ?? 0);
          return gap > WIDE_GAP_BETWEEN_LETTERS * phrase.box.height ? '\t' : space;
        });
        row.glyphs.push(...glyphs);
      });
      return row;
    });
}

export function regionOf({ row, start, end }: Span, angle: number, photo: Size): PhotoRegion {
  const points = row.glyphs
    .slice(start, end)
    .flatMap((glyph) =>
      corners({ ...rotate(glyph, angle), width: 1.5 * glyph.height, height: glyph.height, angle }),
    );
  const { left, right, top, bottom } = boundsOf(points);
  const thousandths = (pixels: number, whole: number): number =>
    Math.round(1000 * clamp(pixels / whole, 0, 1));
  const x = thousandths(left, photo.width);
  const y = thousandths(top, photo.height);
  return {
    x: x / 1000,
    y: y / 1000,
    width: (thousandths(right, photo.width) - x) / 1000,
    height: (thousandths(bottom, photo.height) - y) / 1000,
  };
}

function placeLetters({ box, letters }: Phrase, phrase: number, angle: number): Glyph[] {
  return letters.map(({ confidence, position }) => ({
    ...rotate(pointIn(box, (position - 0.5) * box.width, 0), -angle),
    confidence,
    height: box.height,
    phrase,
  }));
}

/** The gap from one box to the next along their line, and their drift across it, in heights. */
function separation(left: Box, right: Box): { gap: number; drift: number } {
  const angle = (left.angle * left.width + right.angle * right.width) / (left.width + right.width);
  const { x, y } = offset(left, right, angle);
  const height = (left.height + right.height) / 2;
  return {
    gap: x > 0 ? (x - (left.width + right.width) / 2) / height : -Infinity,
    drift: Math.abs(y) / height,
  };
}

function linkNeighbours(phrases: readonly Phrase[]): Phrase[][] {
  const links = phrases
    .flatMap((left) => phrases.map((right) => ({ left, right, ...separation(left.box, right.box) })))
    .filter(({ gap, drift }) => gap > -1.2 && drift < 0.5)
    .sort((a, b) => a.gap + 12 * a.drift - (b.gap + 12 * b.drift));

  const chainOf = new Map(phrases.map((phrase) => [phrase, [phrase]]));
  for (const { left, right } of links) {
    const first = chainOf.get(left) ?? [];
    const second = chainOf.get(right) ?? [];
    if (first === second || first.some((a) => second.some((b) => areStacked(a.box, b.box)))) continue;
    const along = ({ box }: Phrase): number => rotate(box, -left.box.angle).x;
    const chain = [...first, ...second].sort((a, b) => along(a) - along(b));
    for (const phrase of chain) chainOf.set(phrase, chain);
  }
  return [...new Set(chainOf.values())];
}

function areStacked(a: Box, b: Box): boolean {
  const overlap = (a.width + b.width) / 2 - Math.abs(offset(a, b, a.angle).x);
  return overlap > Math.min(0.6 * (a.height + b.height), 0.8 * Math.min(a.width, b.width));
}
