import { mean } from '../statistics.ts';
import { bendAt, type Box, pointIn } from './geometry.ts';
import { type Letter, type Phrase, spell } from './line-reader.ts';

const SURE = 0.8;
/** The edge of a unit or a bracket can fall inside a number's box, where it looks like a 1. */
const STARTS_WITH_STEM = /^ ?[A-Za-zℓ([]/;
const LONG_CODE = /\d{15}/;
const WELL_FORMED = /^-?(?:\d{1,3}(?:[,.] ?\d{3})+$|(?:20)?\d\d[-./,]\d\d[-./,]\d\d)/;
const FEWEST_DIGITS = 3;
/** In box heights, from a letter's middle. */
const MARGIN = 0.45;

/** Has each number in a phrase read again by another model, and keeps the surer reading. */
export async function checkNumbers(
  { box, letters }: Phrase,
  readNumber: (box: Box) => Promise<Letter[]>,
): Promise<Phrase> {
  const checked = [...letters];
  const withoutWords = spell(letters).replace(/[가-힣]{2,}/g, (word) => '\n'.repeat(word.length));
  const shapes = letters
    .map((letter, at) => (withoutWords[at] === '\n' || endsNumber(letter, letters[at - 1]) ? ' ' : '#'))
    .join('');
  for (const { index, 0: run } of [...shapes.matchAll(/#+/g)].reverse()) {
    const ours = letters.slice(index, index + run.length);
    if (digitsIn(ours).length < Math.max(FEWEST_DIGITS, 0.4 * ours.length)) continue;
    if (LONG_CODE.test(spell(ours))) continue;

    const margin = (MARGIN * box.height) / box.width;
    const from = index === 0 ? 0 : Math.max(0, (ours[0]?.position ?? 0) - margin);
    const to = index + run.length === letters.length ? 1 : Math.min(1, (ours.at(-1)?.position ?? 1) + margin);
    const theirs = (await readNumber(partOf(box, from, to))).map((letter) => ({
      ...letter,
      position: from + letter.position * (to - from),
    }));
    const tookStemForOne =
      STARTS_WITH_STEM.test(spell(letters.slice(index + run.length))) &&
      spell(digitsIn(theirs)) === `${spell(digitsIn(ours))}1`;
    if (tookStemForOne) theirs.pop();
    checked.splice(index, run.length, ...settle(ours, theirs));
  }
  return { box, letters: checked };
}

function endsNumber({ character, confidence }: Letter, previous: Letter | undefined): boolean {
  if (character === ':') return !/\d/.test(previous?.character ?? '');
  if (character === ' ' && /[,./-]/.test(previous?.character ?? '')) return false;
  return /[원년월일(₩Lℓk]/.test(character) || (!/[\d,./-]/.test(character) && confidence >= SURE);
}

function partOf(box: Box, from: number, to: number): Box {
  const middle = (from + to) / 2;
  return {
    ...box,
    ...pointIn(box, (middle - 0.5) * box.width, 0),
    width: (to - from) * box.width,
    bend: [from, middle, to].map((position) => bendAt(box, position)),
  };
}

/** Agreement removes doubt; disagreement leaves some, whichever reading wins. */
function settle(ours: Letter[], theirs: Letter[]): Letter[] {
  const ourDigits = digitsIn(ours);
  const theirDigits = digitsIn(theirs);
  if (spell(ourDigits) === spell(theirDigits)) {
    const agreed = WELL_FORMED.test(spell(theirs)) && !WELL_FORMED.test(spell(ours)) ? theirs : ours;
    const doubtLeft = 1 - 0.8 * weakest(theirDigits);
    return agreed.map((letter) => ({ ...letter, confidence: 1 - (1 - letter.confidence) * doubtLeft }));
  }
  const theirsWins =
    theirDigits.length >= ourDigits.length - 1 &&
    trust(theirs, theirDigits) > Math.max(1.3, trust(ours, ours) + 0.1);
  const ceiling = theirsWins
    ? Math.min(weakest(theirDigits), 1 - 0.25 * weakest(ourDigits))
    : 1 - 0.25 * weakest(theirDigits);
  // A reading with a digit too many or too few is usually a badly cut box, and casts no doubt.
  const castsDoubt = theirsWins || theirDigits.length === ourDigits.length;
  return (theirsWins ? theirs : ours).map((letter) => ({
    ...letter,
    confidence: Math.min(letter.confidence, castsDoubt ? ceiling : 1),
  }));
}

function trust(reading: readonly Letter[], judged: readonly Letter[]): number {
  return (
    weakest(judged) +
    mean(judged.map((letter) => letter.confidence)) +
    (WELL_FORMED.test(spell(reading)) ? 0.4 : 0)
  );
}

function digitsIn(letters: readonly Letter[]): Letter[] {
  return letters.filter(({ character }) => /\d/.test(character));
}

function weakest(letters: readonly Letter[]): number {
  return Math.min(
    1,
    ...letters.filter(({ character }) => character !== ' ').map((letter) => letter.confidence),
  );
}
