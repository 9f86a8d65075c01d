import { LIMITS } from '@chageun/domain/contracts/limits';
import sharp from 'sharp';
import { clamp } from '../statistics.ts';
import { bendAt, type Box, pointIn } from './geometry.ts';

export interface Size {
  width: number;
  height: number;
}

export interface GreyImage extends Size {
  pixels: Uint8Array;
}

export class UnreadableImageError extends Error {}

// A cap on area keeps a long receipt legible, which a cap on the longer side would not.
const KEPT_PIXELS = 5_000_000;

// No photo is opened twice, so a cache would only hold on to memory.
sharp.cache(false);

export async function decodeGrey(bytes: Uint8Array): Promise<GreyImage> {
  try {
    const image = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: LIMITS.photoPixels });
    const { width, height } = await image.metadata();
    const side = Math.round(Math.max(width, height) * Math.sqrt(KEPT_PIXELS / (width * height)));
    const { data, info } = await image
      .resize(side, side, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .greyscale()
      .raw()
      .toBuffer({ resolveWithObject: true });
    return { pixels: data, width: info.width, height: info.height };
  } catch (cause) {
    throw new UnreadableImageError('The photo is damaged or is not an image', { cause });
  }
}

/** Resamples a tilted box into a level image. Beyond the photo, its edge repeats. */
export function cutOut(image: GreyImage, box: Box, { width, height }: Size): GreyImage {
  const across = samplesPerPixel(box.width / width);
  const down = samplesPerPixel(box.height / height);
  const fine = interpolate(image, box, width * across, height * down);
  if (across * down === 1) return { pixels: fine, width, height };

  const pixels = new Uint8Array(width * height);
  for (let y = 0; y < height; y++) {
    for (let x = 0; x < width; x++) {
      let total = 0;
      for (let row = 0; row < down; row++) {
        const start = ((y * down + row) * width + x) * across;
        for (let column = 0; column < across; column++) total += fine[start + column] ?? 0;
      }
      pixels[y * width + x] = total / (across * down) + 0.5;
    }
  }
  return { pixels, width, height };
}

/** Shrinking by much would skip thin strokes unless several samples are averaged. */
function samplesPerPixel(shrink: number): number {
  return clamp(Math.ceil(shrink / 1.7), 1, 3);
}

function interpolate(image: GreyImage, box: Box, width: number, height: number): Uint8Array {
  const { pixels: source, width: stride } = image;
  const pixels = new Uint8Array(width * height);
  const middleX = new Float64Array(width);
  const middleY = new Float64Array(width);
  for (let column = 0; column < width; column++) {
    const position = (column + 0.5) / width;
    const { x, y } = pointIn(box, (position - 0.5) * box.width, bendAt(box, position));
    middleX[column] = x - 0.5;
    middleY[column] = y - 0.5;
  }
  const lastX = Math.max(0, image.width - 1.001);
  const lastY = Math.max(0, image.height - 1.001);
  for (let row = 0; row < height; row++) {
    const across = ((row + 0.5) / height - 0.5) * box.height;
    const acrossX = -across * Math.sin(box.angle);
    const acrossY = across * Math.cos(box.angle);
    for (let column = 0; column < width; column++) {
      const freeX = (middleX[column] ?? 0) + acrossX;
      const freeY = (middleY[column] ?? 0) + acrossY;
      const x = freeX < 0 ? 0 : freeX > lastX ? lastX : freeX;
      const y = freeY < 0 ? 0 : freeY > lastY ? lastY : freeY;
      const right = x - (x | 0);
      const at = (y | 0) * stride + (x | 0);
      const upper = (source[at] ?? 0) * (1 - right) + (source[at + 1] ?? 0) * right;
      const lower = (source[at + stride] ?? 0) * (1 - right) + (source[at + stride + 1] ?? 0) * right;
      pixels[row * width + column] = upper + (lower - upper) * (y - (y | 0)) + 0.5;
    }
  }
  return pixels;
}

/** The greys below and above which a share of the pixels lie. */
export function greyRange({ pixels }: GreyImage, share: number): { dark: number; bright: number } {
  const counts = new Uint32Array(256);
  for (let at = 0; at < pixels.length; at++) {
    const grey = pixels[at] ?? 0;
    counts[grey] = (counts[grey] ?? 0) + 1;
  }
  const greyAt = (rank: number): number => {
    let seen = 0;
    return counts.findIndex((count) => (seen += count) >= rank);
  };
  return { dark: greyAt(pixels.length * share), bright: greyAt(pixels.length * (1 - share)) };
}
