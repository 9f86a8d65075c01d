import { mean } from '../statistics.ts';
import { type Box, meanAxis, type Point } from './geometry.ts';
import type { Size } from './grey-image.ts';
import { fitLine, separateLines } from './line-shape.ts';

/** A connected patch of the detector's map: the core of one piece of text. */
interface Blob extends Point {
  pixels: Point[];
  angle: number;
  length: number;
  elongation: number;
}

const INK_THRESHOLD = 0.3;
const FAINTEST_BLOB = 0.5;
const SMALLEST_BLOB_PIXELS = 8;
const LINE_ELONGATION = 4;
const STRAY_ANGLE = 0.2;

/** The text boxes in a detector's map, and the direction in which most of them run. */
export function boxesInMap(map: Float32Array, size: Size): { boxes: Box[]; axis: number } {
  const blobs = findBlobs(map, size);
  const long = blobs.filter((blob) => blob.elongation > LINE_ELONGATION);
  const axis = meanAxis(long.map(({ angle, length }) => ({ angle, weight: length })));
  const tilt = (blob: Blob): number => meanAxis([{ angle: blob.angle - axis, weight: 1 }]);
  const lines = new Set(long.filter((blob) => Math.abs(tilt(blob)) < STRAY_ANGLE));

  // Paper bends, so a short blob takes its angle from the lines around it.
  const tiltNear = ({ x, y }: Point): number =>
    meanAxis(
      [...lines].map((line) => ({
        angle: tilt(line),
        weight: line.length ** 2 / (400 + (line.x - x) ** 2 + (line.y - y) ** 2),
      })),
    );
  const boxes = blobs.flatMap((blob) => {
    const nearby = axis + tiltNear(blob);
    const parts = separateLines(blob.pixels, nearby).filter((part) => part.length >= SMALLEST_BLOB_PIXELS);
    if (parts.length > 1) return parts.map((part) => fitLine(part, nearby));
    return [fitLine(blob.pixels, lines.has(blob) ? axis + tilt(blob) : nearby)];
  });
  return { boxes, axis };
}

function findBlobs(map: Float32Array, size: Size): Blob[] {
  const seen = new Uint8Array(map.length);
  const blobs: Blob[] = [];
  for (let seed = 0; seed < map.length; seed++) {
    if (seen[seed] || (map[seed] ?? 0) <= INK_THRESHOLD) continue;
    const members = flood(map, size.width, seed, seen);
    if (members.length < SMALLEST_BLOB_PIXELS) continue;
    if (mean(members.map((at) => map[at] ?? 0)) < FAINTEST_BLOB) continue;
    blobs.push(
      measure(members.map((at) => ({ x: (at % size.width) + 0.5, y: Math.floor(at / size.width) + 0.5 }))),
    );
  }
  return blobs;
}

function flood(map: Float32Array, width: number, seed: number, seen: Uint8Array): number[] {
  const members: number[] = [];
  const visit = (at: number): void => {
    if (at < 0 || at >= map.length || seen[at] || (map[at] ?? 0) <= INK_THRESHOLD) return;
    seen[at] = 1;
    members.push(at);
  };
  visit(seed);
  for (const at of members) {
    if (at % width > 0) visit(at - 1);
    if (at % width < width - 1) visit(at + 1);
    visit(at - width);
    visit(at + width);
  }
  return members;
}

function measure(pixels: Point[]): Blob {
  const x = mean(pixels.map((pixel) => pixel.x));
  const y = mean(pixels.map((pixel) => pixel.y));
  let [xx, yy, xy] = [0, 0, 0];
  for (const pixel of pixels) {
    xx += (pixel.x - x) ** 2;
    yy += (pixel.y - y) ** 2;
    xy += (pixel.x - x) * (pixel.y - y);
  }
  const spread = Math.hypot(xx - yy, 2 * xy);
  const extent = (moment: number): number => Math.sqrt((6 * moment) / pixels.length + 1);
  const length = extent(xx + yy + spread);
  const angle = Math.atan2(2 * xy, xx - yy) / 2;
  return { x, y, pixels, angle, length, elongation: length / extent(xx + yy - spread) };
}
