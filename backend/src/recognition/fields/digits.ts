import type { Row } from './rows.ts';

const DIGIT_FOR: Record<string, string> = {
  O: '0',
  o: '0',
  D: '0',
  U: '0',
  I: '1',
  l: '1',
  B: '8',
  S: '5',
  Z: '2',
};
const AMONG_DIGITS =
  /(?<=\d[,./:-]?)[OoDUIlBSZ]{1,2}(?=[,./:-]?\d)|(?<=[\dOo][,.]\d{0,2})[OoDU]{1,3}(?![A-Za-z])/g;

/** A row's text with letters that stand among digits read as the digits they resemble. */
export function withDigitsMended({ text }: Row): string {
  return text.replace(AMONG_DIGITS, (run) => run.replace(/./g, (letter) => DIGIT_FOR[letter] ?? letter));
}

export function digitsOf(text: string): string {
  return text.replace(/\D/g, '');
}

/** How many characters differ between two texts of one length; Infinity for other lengths. */
export function differingPlaces(a: string, b: string): number {
  if (a.length !== b.length) return Infinity;
  return a.split('').filter((character, at) => character !== b[at]).length;
}
