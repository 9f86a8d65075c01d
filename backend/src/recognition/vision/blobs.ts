import { mean } from '../statistics.ts';
import { type Box, enclose, meanAxis, type Point } from './geometry.ts';
import type { Size } from './grey-image.ts';

/** A connected patch of the detector's map: the core of one piece of text. */
interface Blob extends Point {
  outline: Point[];
  angle: number;
  length: number;
  elongation: number;
}

const INK_THRESHOLD = 0.3;
const FAINTEST_BLOB = 0.5;
const SMALLEST_BLOB_PIXELS = 8;
const LINE_ELONGATION = 4;
const GROWTH = Number(process.env.X_GROW ?? 1.6);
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
  const boxes = blobs.map((blob) =>
    grow(enclose(blob.outline, axis + (lines.has(blob) ? tilt(blob) : tiltNear(blob)))),
  );
  return { boxes, axis };
}

/** The detector is trained to mark a shrunken core of each line. */
function grow(core: Box): Box {
  const margin = (GROWTH * core.width * core.height) / (core.width + core.height);
  const height = core.height + margin;
  return { ...core, width: core.width + margin + 0.15 * height, height };
}

function findBlobs(map: Float32Array, size: Size): Blob[] {
  const seen = new Uint8Array(map.length);
  const blobs: Blob[] = [];
  for (let seed = 0; seed < map.length; seed++) {
    if (seen[seed] || (map[seed] ?? 0) <= INK_THRESHOLD) continue;
    const members = flood(map, size.width, seed, seen);
    if (members.length < SMALLEST_BLOB_PIXELS) continue;
    if (mean(members.map((at) => map[at] ?? 0)) < FAINTEST_BLOB) continue;
    blobs.push(measure(members, map, size.width));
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

function measure(members: readonly number[], map: Float32Array, width: number): Blob {
  const isInk = (at: number): boolean => (map[at] ?? 0) > INK_THRESHOLD;
  const x = mean(members.map((at) => at % width));
  const y = mean(members.map((at) => Math.floor(at / width)));
  const outline: Point[] = [];
  let [xx, yy, xy] = [0, 0, 0];
  for (const at of members) {
    const column = at % width;
    const row = (at - column) / width;
    xx += (column - x) ** 2;
    yy += (row - y) ** 2;
    xy += (column - x) * (row - y);
    if (!isInk(at - 1) || !isInk(at - width)) outline.push({ x: column, y: row });
    if (!isInk(at + 1) || !isInk(at + width)) outline.push({ x: column + 1, y: row + 1 });
  }
  const spread = Math.hypot(xx - yy, 2 * xy);
  const extent = (moment: number): number => Math.sqrt((6 * moment) / members.length + 1);
  const length = extent(xx + yy + spread);
  const angle = Math.atan2(2 * xy, xx - yy) / 2;
  return { x, y, outline, angle, length, elongation: length / extent(xx + yy - spread) };
}
