import { best } from '../statistics.ts';
import type { Span } from './rows.ts';

export interface Match<Meaning> {
  term: string;
  meaning: Meaning;
  /** 0 when read exactly; about 0.4 for each wrong jamo. */
  cost: number;
  span: Span;
}

interface Spelling<Meaning> {
  term: string;
  meaning: Meaning;
  letters: number[];
  tolerance: number;
  cost: number;
}

const FIRST_SYLLABLE = 0xac00;
const COST_OF_WRONG_JAMO = [0, 0.4, 0.85, 1.25];
const COST_OF_LOST_LETTER = 1;
/** By the number of letters in a term. */
const TOLERANCE = [0, 0, 0.4, 0.8, 1.25, 1.3, 1.7];

/** A vocabulary that is matched whatever the spacing, and in spite of a few misread jamo. */
export class Lexicon<Meaning extends string> {
  private readonly spellings: Spelling<Meaning>[];

  /** Each meaning lists its terms, separated by white space. */
  constructor(terms: Record<Meaning, string>) {
    this.spellings = (Object.keys(terms) as Meaning[]).flatMap((meaning) =>
      words(terms[meaning]).flatMap((term) =>
        [term, ...withOneLetterLost(term)].map((spelling) => ({
          term,
          meaning,
          letters: jamoCodes(spelling),
          cost: spelling === term ? 0 : COST_OF_LOST_LETTER,
          tolerance: /^\w{1,4}$/.test(term) ? 0 : (TOLERANCE[term.length] ?? 2) + 0.001,
        })),
      ),
    );
  }

  /** The longest and closest term in a span. */
  find(span: Span): Match<Meaning> | undefined {
    return best(this.candidates(span), fit);
  }

  /** Every acceptable term in a span that does not overlap a better one. */
  findAll(span: Span, accepts: (match: Match<Meaning>) => boolean = () => true): Match<Meaning>[] {
    const kept: Match<Meaning>[] = [];
    for (const match of this.candidates(span)
      .filter(accepts)
      .sort((a, b) => fit(b) - fit(a))) {
      const { start, end } = match.span;
      if (kept.every((other) => other.span.end <= start || end <= other.span.start)) kept.push(match);
    }
    return kept;
  }

  private candidates({ row, start, end }: Span): Match<Meaning>[] {
    const found = [...row.text.slice(start, end).matchAll(/[가-힣A-Za-z\d]/g)];
    const text = jamoCodes(found.join('').toUpperCase());
    const place = (letter: number): number => start + (found[letter]?.index ?? 0);
    const matches: Match<Meaning>[] = [];
    for (const { term, meaning, letters, tolerance, cost: baseCost } of this.spellings) {
      for (let first = 0; first + letters.length <= text.length; first++) {
        let cost = baseCost;
        for (let at = 0; at < letters.length && cost <= tolerance; at++) {
          cost += letterCost(text[first + at] ?? 0, letters[at] ?? 0);
        }
        if (cost > tolerance) continue;
        const span = { row, start: place(first), end: place(first + letters.length - 1) + 1 };
        matches.push({ term, meaning, cost, span });
      }
    }
    return matches;
  }
}

export function words(list: string): string[] {
  return list.trim().split(/\s+/);
}

/** A pattern for any of the listed words, exactly as written. */
export function anyOf(list: string): RegExp {
  const longestFirst = words(list).sort((a, b) => b.length - a.length);
  return new RegExp(`(?:${longestFirst.join('|')})`);
}

/** Whether a match is too close to be another word, as it must be where position gives no support. */
export function isUnmistakable({ term, cost }: Match<string>): boolean {
  return cost === 0 || (term.length >= 4 && cost <= 0.4) || (term.length >= 6 && cost <= 1);
}

function fit({ term, cost }: Match<string>): number {
  return term.length - 2.2 * cost;
}

function withOneLetterLost(term: string): string[] {
  if (!/^[가-힣]{4,}$/.test(term)) return [];
  return Array.from({ length: term.length }, (_, lost) => term.slice(0, lost) + term.slice(lost + 1));
}

function letterCost(read: number, expected: number): number {
  const difference = read ^ expected;
  const wrong = (difference & 0xff0000 ? 1 : 0) + (difference & 0xff00 ? 1 : 0) + (difference & 0xff ? 1 : 0);
  return COST_OF_WRONG_JAMO[wrong] ?? 0;
}

/** A byte each for a syllable's initial, vowel and final. Other letters differ in all three. */
function jamoCodes(text: string): number[] {
  return Array.from(text, (letter) => {
    const code = letter.charCodeAt(0);
    const syllable = code - FIRST_SYLLABLE;
    if (syllable < 0) return code * 0x010101;
    return (Math.floor(syllable / 588) << 16) | ((Math.floor(syllable / 28) % 21) << 8) | (syllable % 28);
  });
}
