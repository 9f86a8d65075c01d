import { hasBatchim } from 'es-hangul';

const MOST_WORDS = 8;

// Some particles agree with the syllable before them, which tells 휠이 (wheel + subject) from 레이 (a model).
const AFTER_CONSONANT = /(?<=.)(?:이랑|이나|이|은|을|과)$/;
const AFTER_VOWEL = /(?<=.)(?:랑|가|는|를|와)$/;
// The others also end many short nouns (속도, 도로), so they come off only when two syllables stay.
const AFTER_ANY =
  /(?<=.)(?:에서|에게|한테|부터|까지|보다|처럼|으로)[는도]?$|(?<=..)(?:에[는도]?|로[는도]?|의|도|만)$/;

/** Text as it is searched. Koreans space compounds freely (엔진오일, 엔진 오일), so spaces do not count. */
export function searchable(text: string): string {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** What a post must contain: each typed word, less its particle. */
export function searchTerms(typed: string): string[] {
  const words = typed
    .split(/[\s,/]+/)
    .map(searchable)
    .filter(Boolean);
  return [...new Set(words.map(withoutParticle))].slice(0, MOST_WORDS);
}

function withoutParticle(word: string): string {
  if (AFTER_ANY.test(word)) return word.replace(AFTER_ANY, '');
  for (const particle of [AFTER_CONSONANT, AFTER_VOWEL]) {
    const stem = word.replace(particle, '');
    if (stem === word) continue;
    const agrees = !/[가-힣]$/.test(stem) || hasBatchim(stem) === (particle === AFTER_CONSONANT);
    if (agrees) return stem;
  }
  return word;
}

/**
 * Every character and pair of neighbours in a text, each as a number. An index of these finds parts of words,
 * also of two syllables, which most Korean words have and PostgreSQL's trigrams cannot find.
 */
export function searchGrams(text: string): number[] {
  const grams = new Set<number>();
  for (let at = 0; at < text.length; at += 1) {
    grams.add(text.charCodeAt(at));
    if (at > 0) grams.add((text.charCodeAt(at - 1) << 16) | text.charCodeAt(at));
  }
  return [...grams];
}
