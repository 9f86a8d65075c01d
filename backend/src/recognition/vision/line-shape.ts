import { median } from '../statistics.ts';
import { boundsOf, type Box, enclose, type Point } from './geometry.ts';

const GROWTH_ALONG = 1.6;
const GROWTH_ACROSS = 1.5;
/** In thicknesses of the line's core. */
const SLICE_LENGTH = 3;
const FEWEST_SLICES = 3;
/** As a share of the shorter line's length. */
const WIDEST_BRIDGE = 0.45;

/** Closely set lines can touch. They are cut apart where the ink across them thins out. */
export function separateLines(pixels: Point[], angle: number): Point[][] {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  const { top, bottom } = boundsOf(pixels, angle);
  const levelOf = ({ x, y }: Point): number => Math.round(y * cos - x * sin - top);
  const counts = new Array<number>(Math.round(bottom - top) + 1).fill(0);
  for (const level of pixels.map(levelOf)) counts[level] = (counts[level] ?? 0) + 1;

  const thinness = counts.map((count, level) => {
    const above = Math.max(0, ...counts.slice(0, Math.max(0, level - 1)));
    const below = Math.max(0, ...counts.slice(level + 2));
    return count / Math.max(0.1, Math.min(above, below));
  });
  const thinnest = Math.min(...thinness);
  if (thinnest > WIDEST_BRIDGE) return [pixels];
  const cut = thinness.indexOf(thinnest);
  const parts = [
    pixels.filter((pixel) => levelOf(pixel) < cut),
    pixels.filter((pixel) => levelOf(pixel) > cut),
  ];
  return parts.flatMap((part) => (part.length > 0 ? separateLines(part, angle) : []));
}

/** The box around a line's core. A long one follows the core where the paper is bent or creased. */
export function fitLine(pixels: readonly Point[], angle: number): Box {
  const centres = enclose(pixels, angle);
  const core = { ...centres, width: centres.width + 1, height: centres.height + 1 };
  const steps = Math.floor(core.width / (SLICE_LENGTH * (pixels.length / core.width)));
  if (steps < FEWEST_SLICES) return grow(core);

  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  const slices = Array.from({ length: steps + 1 }, () => ({ count: 0, stray: 0 }));
  for (const { x, y } of pixels) {
    const along = (x - core.x) * cos + (y - core.y) * sin;
    const slice = slices[Math.round((along / core.width + 0.5) * steps)];
    if (!slice) continue;
    slice.count++;
    slice.stray += (y - core.y) * cos - (x - core.x) * sin;
  }
  const thickness = median(slices.slice(1, -1).map(({ count }) => count)) / (core.width / steps);
  const bend = slices.map(({ count, stray }) => stray / Math.max(1, count));
  return grow({ ...core, height: Math.min(core.height, 1.1 * thickness + 0.5), bend });
}

/** The detector is trained to mark a shrunken core of each line. */
function grow(core: Box): Box {
  const margin = (core.width * core.height) / (core.width + core.height);
  const height = core.height + GROWTH_ACROSS * margin;
  return { ...core, width: core.width + GROWTH_ALONG * margin + 0.2 * height, height };
}
