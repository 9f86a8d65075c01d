import { NAME_WORDS, SURNAMES } from '../vocabulary/merchants.ts';
import type { Span } from './rows.ts';

/** A letter read more surely than this, by the length of the known word, is left as it is. */
const SURE_LETTER = [0, 0, 0.7, 0.95, 0.995];
const LIKE_BRANCH = '잼젬졈첨절접검침짐';
const MENDED_CONFIDENCE = 0.9;
const PROPRIETOR = new RegExp(String.raw`(?:\s\([${SURNAMES}]|(?<=\(주\))\s?\([가-힣])[가-힣][^점]\)$`);

/** A name with its doubtful letters mended from known words, and each letter's confidence. */
export function spellName(span: Span): { name: string; confidences: number[] } {
  const { text, glyphs } = span.row;
  const letters = glyphs.map(({ confidence }, at) => ({ character: text.charAt(at), confidence }));
  const isLetter = ({ character }: { character: string }): boolean => /[가-힣A-Za-z\d]/.test(character);

  for (const { term, cost, span: place } of NAME_WORDS.findAll(span)) {
    const read = letters.slice(place.start, place.end).filter(isLetter);
    const wrong = read.filter(({ character }, at) => character.toUpperCase() !== term[at]);
    const limit = (SURE_LETTER[term.length] ?? 0.999) - (cost > 0.4 * wrong.length + 0.01 ? 0.2 : 0);
    if (read.length !== term.length || wrong.some(({ confidence }) => confidence > limit)) continue;
    read.forEach((letter, at) => {
      if (wrong.includes(letter)) letter.character = term.charAt(at);
      letter.confidence = Math.max(letter.confidence, MENDED_CONFIDENCE);
    });
  }

  const kept = letters.slice(span.start, span.end);
  // Most long names end in 점, "branch".
  const last = kept.at(-1);
  if (last && kept.length > 5 && last.confidence < 0.9 && LIKE_BRANCH.includes(last.character))
    last.character = '점';
  const name = kept.map((letter) => letter.character).join('');
  return { name: tidy(name), confidences: kept.filter(isLetter).map((letter) => letter.confidence) };
}

function tidy(name: string): string {
  const spacedOut = /^(?:\S\s)+\S$/.test(name);
  const tidied = name
    .replace(/\s+/g, spacedOut ? '' : ' ')
    .replace(/㈜|^[주추]\)|\(추\)/, '(주)')
    .replace(PROPRIETOR, '');
  return /\([^)]*$/.test(tidied) ? `${tidied})` : tidied;
}
