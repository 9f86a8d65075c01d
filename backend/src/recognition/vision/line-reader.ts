import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { type InferenceSession, Tensor } from 'onnxruntime-node';
import { clamp, mean, median, sum } from '../statistics.ts';
import type { Box } from './geometry.ts';
import { cutOut, type GreyImage, greyRange } from './grey-image.ts';
import { openModel } from './session.ts';

export interface Letter {
  character: string;
  confidence: number;
  /** From 0 at the start of its box to 1 at the end. */
  position: number;
}

/** One box of text and what was read in it. */
export interface Phrase {
  box: Box;
  letters: Letter[];
}

export interface Crop {
  box: Box;
  /** How much to widen the crop, for tall and narrow print. */
  stretch: number;
}

const MODELS = new URL('../../../models/', import.meta.url);
const WEIGHTS = { quick: 'line-reader-8bit.onnx', exact: 'line-reader.onnx' };
const HEIGHT = 40;
const FRAME_WIDTH = 4;
const WIDEST_CROP = 1600;
const GAP = 16;
const STRIP_WIDTH = 1024;
const BLANK = 0;

/** Reads boxes of Korean and ASCII text with our own model. */
export class LineReader {
  private constructor(
    private readonly session: InferenceSession,
    private readonly alphabet: readonly string[],
  ) {}

  static async open(weights: keyof typeof WEIGHTS, threads: number): Promise<LineReader> {
    const session = await openModel(fileURLToPath(new URL(WEIGHTS[weights], MODELS)), threads);
    const alphabet = await readFile(new URL('alphabet.txt', MODELS), 'utf8');
    return new LineReader(session, alphabet.split(/\r?\n/));
  }

  /** Crops go side by side into strips, as in training, so that nothing is spent on padding. */
  async read(image: GreyImage, crops: readonly Crop[]): Promise<Phrase[]> {
    const phrases: Phrase[] = [];
    let strip: Crop[] = [];
    for (const [index, crop] of crops.entries()) {
      strip.push(crop);
      if (widthOfStrip(strip) < STRIP_WIDTH && index < crops.length - 1) continue;
      phrases.push(...(await this.readStrip(image, strip)));
      strip = [];
    }
    return phrases;
  }

  private async readStrip(image: GreyImage, crops: readonly Crop[]): Promise<Phrase[]> {
    const stripWidth = widthOfStrip(crops);
    const input = new Float32Array(HEIGHT * stripWidth);
    let left = 0;
    const places = crops.map((crop) => {
      const width = widthOf(crop);
      paint(cutOut(image, crop.box, { width, height: HEIGHT }), input.subarray(left), stripWidth);
      const place = { box: crop.box, first: left / FRAME_WIDTH, frames: width / FRAME_WIDTH };
      left += width + GAP;
      return place;
    });
    const output = await this.session.run({
      image: new Tensor('float32', input, [1, 1, HEIGHT, stripWidth]),
    });
    const classes = output.classes?.data as Int32Array;
    const probabilities = output.probabilities?.data as Float32Array;
    return places.map(({ box, first, frames }) => ({
      box,
      letters: this.decode(classes.subarray(first), probabilities.subarray(first), frames),
    }));
  }

  private decode(classes: Int32Array, probabilities: Float32Array, frames: number): Letter[] {
    const letters: Letter[] = [];
    // The last letter can be reported a frame or two into the gap.
    for (let frame = 0; frame < frames + 2; frame++) {
      const label = classes[frame] ?? BLANK;
      if (label === BLANK) continue;
      const confidence = probabilities[frame] ?? 0;
      const last = letters.at(-1);
      if (last && label === classes[frame - 1]) last.confidence = Math.max(last.confidence, confidence);
      else
        letters.push({
          character: this.alphabet[label] ?? ' ',
          confidence,
          position: (frame + 0.5) / frames,
        });
    }
    const inked = (letter: Letter): boolean => letter.character !== ' ';
    return withoutStutter(letters.slice(letters.findIndex(inked), letters.findLastIndex(inked) + 1), frames);
  }
}

export function spell(letters: readonly Letter[]): string {
  return letters.map((letter) => letter.character).join('');
}

export function confidenceOf({ letters }: Phrase): number {
  return mean(letters.filter((letter) => letter.character !== ' ').map((letter) => letter.confidence));
}

/** The model can report one wide letter twice. Real doubles are further apart, digits excepted. */
function withoutStutter(letters: Letter[], frames: number): Letter[] {
  const halfWidths = ({ character }: Letter): number => (/[가-힣]/.test(character) ? 2 : 1);
  const strides = letters.map((letter, at) => {
    const previous = letters[at - 1] ?? letter;
    return (2 * frames * (letter.position - previous.position)) / (halfWidths(letter) + halfWidths(previous));
  });
  const shortest = Math.max(1.1, 0.55 * median(strides.slice(1)));
  return letters.filter(
    ({ character }, at) =>
      character !== letters[at - 1]?.character || /\d/.test(character) || (strides[at] ?? 0) > shortest,
  );
}

function widthOf({ box, stretch }: Crop): number {
  return clamp(Math.round((stretch * HEIGHT * box.width) / box.height / 8) * 8, 16, WIDEST_CROP);
}

function widthOfStrip(crops: readonly Crop[]): number {
  return sum(crops.map((crop) => widthOf(crop) + GAP));
}

function paint(crop: GreyImage, strip: Float32Array, stride: number): void {
  const { dark, bright } = greyRange(crop, 0.01);
  const gain = 2 / Math.max(20, bright - dark);
  for (let y = 0; y < HEIGHT; y++) {
    for (let x = 0; x < crop.width; x++) {
      strip[y * stride + x] = clamp(((crop.pixels[y * crop.width + x] ?? 0) - dark) * gain - 1, -1, 1);
    }
  }
}
