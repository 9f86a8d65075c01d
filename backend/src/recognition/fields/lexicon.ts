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
  letters: string;
  cost: number;
}

const FIRST_SYLLABLE = 0xac00;
const SYLLABLES = 11_172;
const COST_OF_WRONG_JAMO = [0, 0.4, 0.85, 1.2];
const COST_OF_LOST_LETTER = 1;
/** By the number of letters in a term. */
const TOLERANCE = [0, 0, 0.4, 0.8, 1.25, 1.3, 1.7];

/** A vocabulary that is matched whatever the spacing, and in spite of a few misread jamo. */
export class Lexicon<Meaning extends string> {
  private readonly spellings: Spelling<Meaning>[];

  /** Each meaning lists its terms, separated by white space. */
  constructor(terms: Record<Meaning, string>) {
    this.spellings = (Object.keys(terms) as Meaning[]).flatMap((meaning) =>
      words(terms[meaning]).flatMap((term) => [
        { term, meaning, letters: term, cost: 0 },
        ...withOneLetterLost(term).map((letters) => ({ term, meaning, letters, cost: COST_OF_LOST_LETTER })),
      ]),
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
    const text = found.join('').toUpperCase();
    const place = (letter: number): number => start + (found[letter]?.index ?? 0);
    const matches: Match<Meaning>[] = [];
    for (const { term, meaning, letters, cost: baseCost } of this.spellings) {
      const tolerance = (TOLERANCE[term.length] ?? 2) + 0.001;
      for (let first = 0; first + letters.length <= text.length; first++) {
        let cost = baseCost;
        for (let at = 0; at < letters.length && cost <= tolerance; at++) {
          cost += letterCost(text.charCodeAt(first + at), letters.charCodeAt(at));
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
  if (read === expected) return 0;
  const a = read - FIRST_SYLLABLE;
  const b = expected - FIRST_SYLLABLE;
  if (a < 0 || b < 0 || a >= SYLLABLES || b >= SYLLABLES) return 1.3;
  const initial = Math.floor(a / 588) !== Math.floor(b / 588);
  const vowel = Math.floor(a / 28) % 21 !== Math.floor(b / 28) % 21;
  const final = a % 28 !== b % 28;
  return COST_OF_WRONG_JAMO[Number(initial) + Number(vowel) + Number(final)] ?? 0;
}
