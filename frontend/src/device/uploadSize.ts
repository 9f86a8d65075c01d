interface Size {
  width: number;
  height: number;
}

const UPLOAD_PIXELS = 4_000_000;

/** Caps the area and not the longer side, so that a long receipt stays legible. */
export function uploadSize({ width, height }: Size): Size {
  const scale = Math.min(1, Math.sqrt(UPLOAD_PIXELS / (width * height)));
  return { width: Math.ceil(width * scale), height: Math.ceil(height * scale) };
}
