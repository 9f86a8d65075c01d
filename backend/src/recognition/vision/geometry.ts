export interface Point {
  x: number;
  y: number;
}

/** A rectangle by its centre. Its text runs at `angle` radians, clockwise from the x axis. */
export interface Box extends Point {
  width: number;
  height: number;
  angle: number;
  /** How far a curved line's middle strays across the box, at even steps from end to end. */
  bend?: number[];
}

export interface Bounds {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

export function rotate({ x, y }: Point, angle: number): Point {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** Where `to` lies from `from`: x along the angle and y across it. */
export function offset(from: Point, to: Point, angle: number): Point {
  return rotate({ x: to.x - from.x, y: to.y - from.y }, -angle);
}

/** The point at an offset from a box's centre, along and across its text. */
export function pointIn(box: Box, along: number, across: number): Point {
  const { x, y } = rotate({ x: along, y: across }, box.angle);
  return { x: box.x + x, y: box.y + y };
}

export function corners(box: Box): Point[] {
  return [-0.5, 0.5].flatMap((along) =>
    [-0.5, 0.5].map((across) => pointIn(box, along * box.width, across * box.height)),
  );
}

/** The extent of some points along and across an angle. */
export function boundsOf(points: readonly Point[], angle = 0): Bounds {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  const bounds = { left: Infinity, right: -Infinity, top: Infinity, bottom: -Infinity };
  for (const { x, y } of points) {
    const along = x * cos + y * sin;
    const across = y * cos - x * sin;
    bounds.left = Math.min(bounds.left, along);
    bounds.right = Math.max(bounds.right, along);
    bounds.top = Math.min(bounds.top, across);
    bounds.bottom = Math.max(bounds.bottom, across);
  }
  return bounds;
}

export function enclose(points: readonly Point[], angle: number): Box {
  const { left, right, top, bottom } = boundsOf(points, angle);
  const centre = rotate({ x: (left + right) / 2, y: (top + bottom) / 2 }, angle);
  return { ...centre, width: right - left, height: bottom - top, angle };
}

export function upsideDown(box: Box): Box {
  return { ...box, angle: box.angle + Math.PI, bend: box.bend?.map((stray) => -stray).reverse() };
}

/** The bend at a position from 0 at the start of a box to 1 at its end. */
export function bendAt({ bend = [] }: Box, position: number): number {
  const place = position * (bend.length - 1);
  const before = bend[Math.floor(place)] ?? 0;
  return before + ((bend[Math.ceil(place)] ?? before) - before) * (place % 1);
}

/** The mean direction of lines, for which an angle and its opposite are the same. */
export function meanAxis(lines: readonly { angle: number; weight: number }[]): number {
  let x = 0;
  let y = 0;
  for (const { angle, weight } of lines) {
    x += weight * Math.cos(2 * angle);
    y += weight * Math.sin(2 * angle);
  }
  return Math.atan2(y, x) / 2;
}
