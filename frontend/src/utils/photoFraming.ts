import type { PhotoRegion } from '@chageun/domain/contracts/recognition';

interface Size {
  width: number;
  height: number;
}

/** Turn a photo about its centre, scale it, then move its centre this far from the frame's. */
export interface Framing {
  scale: number;
  x: number;
  y: number;
}

// Large enough to compare digits, and small enough to show the label beside them.
const LINE_HEIGHT = 18;
const WIDEST_SHARE = 0.85;

function turned(x: number, y: number, degrees: number): [number, number] {
  return degrees === 0 ? [x, y] : turned(-y, x, degrees - 90);
}

function withinEdges(offset: number, overhang: number): number {
  const slack = Math.max(0, overhang / 2);
  return Math.min(slack, Math.max(-slack, offset));
}

/** Brings a region to the middle of a frame, as far as the photo's sides allow. Without one, fits the width. */
export function frameRegion(frame: Size, photo: Size, turnDegrees: number, region?: PhotoRegion): Framing {
  const upright = (width: number, height: number): Size =>
    turnDegrees % 180 === 0 ? { width, height } : { width: height, height: width };
  const whole = upright(photo.width, photo.height);
  const fitted = frame.width / whole.width;
  if (!region) return { scale: fitted, x: 0, y: 0 };

  const text = upright(region.width * photo.width, region.height * photo.height);
  const scale = Math.max(
    fitted,
    Math.min(LINE_HEIGHT / text.height, (WIDEST_SHARE * frame.width) / text.width, 8 * fitted),
  );
  const [x, y] = turned(
    (region.x + region.width / 2 - 0.5) * photo.width,
    (region.y + region.height / 2 - 0.5) * photo.height,
    turnDegrees,
  );
  return {
    scale,
    x: withinEdges(-x * scale, whole.width * scale - frame.width),
    y: -y * scale,
  };
}
