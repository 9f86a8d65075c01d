import { best, sum } from '../statistics.ts';
import { consensus } from './consensus.ts';
import { bendAt, type Box, pointIn, upsideDown } from './geometry.ts';
import type { GreyImage } from './grey-image.ts';
import { LineFinder } from './line-finder.ts';
import { confidenceOf, type Crop, LineReader, type Phrase, spell } from './line-reader.ts';
import { NumberReader } from './number-reader.ts';
import { checkNumbers } from './second-opinion.ts';

export interface PhotoText {
  phrases: Phrase[];
  /** The direction in which the text runs on the photo. */
  angle: number;
}

const BEYOND_DOUBT = 0.95;
/** Other framings of a box. Shifts and heights are in box heights. */
const FRAMINGS = [
  { stretch: 1.3, height: 1, shift: 0 },
  { stretch: 1, height: 0.84, shift: 0 },
  { stretch: 1.35, height: 1.15, shift: -0.05 },
  { stretch: 1.15, height: 1.1, shift: 0.06 },
];

/** Turns a photo into phrases of text, whichever way up it was taken. */
export class PhotoTextReader {
  private constructor(
    private readonly finder: LineFinder,
    private readonly quickReader: LineReader,
    private readonly exactReader: LineReader,
    private readonly numbers: NumberReader,
  ) {}

  static async open(threads: number): Promise<PhotoTextReader> {
    return new PhotoTextReader(
      await LineFinder.open(threads),
      await LineReader.open('quick', threads),
      await LineReader.open('exact', threads),
      await NumberReader.open(threads),
    );
  }

  async read(image: GreyImage): Promise<PhotoText> {
    const { boxes, axis } = await this.finder.find(image);
    const turned = await this.isUpsideDown(image, boxes);
    const upright = turned ? boxes.map(upsideDown) : boxes;
    const phrases = await this.quickReader.read(image, upright.map(asItIs));

    const widened = await this.quickReader.read(
      image,
      phrases.filter(isCramped).map(({ box }) => ({ box, stretch: 1.5 })),
    );
    const clearest = (phrase: Phrase): Phrase =>
      best([phrase, ...widened.filter(({ box }) => box === phrase.box)], confidenceOf) ?? phrase;
    return { phrases: phrases.map(clearest), angle: turned ? axis + Math.PI : axis };
  }

  /** Reads the chosen phrases with more care: other framings vote on doubtful letters, and a second model checks numbers. */
  async reread(image: GreyImage, text: PhotoText, chosen: ReadonlySet<Phrase>): Promise<PhotoText> {
    const revised = new Map<Phrase, Phrase>();
    for (const phrase of chosen) {
      const agreed = await this.vote(image, phrase);
      revised.set(phrase, await checkNumbers(agreed, (box) => this.numbers.read(image, box)));
    }
    return { ...text, phrases: text.phrases.map((phrase) => revised.get(phrase) ?? phrase) };
  }

  private async vote(image: GreyImage, phrase: Phrase): Promise<Phrase> {
    const crops = reframe(phrase.box);
    // A dropped letter leaves no trace in the confidence, so even a sure reading is tried once more.
    const second = await this.exactReader.read(image, crops.slice(0, 1));
    const isSure = phrase.letters.every(
      ({ character, confidence }) => confidence >= BEYOND_DOUBT || !/[\p{L}\d]/u.test(character),
    );
    const inked = ({ letters }: Phrase): string => spell(letters).replaceAll(' ', '');
    if (isSure && second.every((reading) => inked(reading) === inked(phrase))) return phrase;
    return consensus(phrase, [...second, ...(await this.exactReader.read(image, crops.slice(1)))]);
  }

  /** The model is trained to read nothing in upside-down text. */
  private async isUpsideDown(image: GreyImage, boxes: readonly Box[]): Promise<boolean> {
    const long = boxes.filter((box) => box.width > 2.5 * box.height);
    const samples = long
      .filter((_, index) => index % Math.ceil(long.length / 5) === 0)
      .map((box) => ({ ...box, width: Math.min(box.width, 4 * box.height), bend: [bendAt(box, 0.5)] }));
    const legibility = async (tried: Box[]): Promise<number> => {
      const letters = (await this.quickReader.read(image, tried.map(asItIs))).flatMap(
        (phrase) => phrase.letters,
      );
      // Noughts, ones, sixes, eights and nines are digits either way up.
      const telling = letters.filter(({ character }) => /[가-힣2-57A-Z]/.test(character));
      return sum(telling.map(({ confidence }) => confidence ** 3));
    };
    const upright = await legibility(samples);
    return upright < 2.5 * samples.length && (await legibility(samples.map(upsideDown))) > upright;
  }
}

function asItIs(box: Box): Crop {
  return { box, stretch: 1 };
}

/** Totals are often printed double height, which leaves each letter too few frames. */
function isCramped(phrase: Phrase): boolean {
  const heights = phrase.box.width / phrase.box.height;
  const perLetter = heights / phrase.letters.length;
  const confidence = confidenceOf(phrase);
  return (perLetter < 0.3 && confidence < 0.97) || (heights < 6 && confidence < 0.85);
}

function reframe(box: Box): Crop[] {
  return FRAMINGS.map(({ stretch, height, shift }) => ({
    stretch,
    box: {
      ...box,
      ...pointIn(box, 0, shift * box.height),
      width: box.width + 0.15 * box.height,
      height: height * box.height,
    },
  }));
}
