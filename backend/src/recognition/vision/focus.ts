import { cutOut, type GreyImage, greyRange } from './grey-image.ts';

const SIDE = 512;
const LEAST_CONTRAST = 15;
/** In a sharp photo, some edge crosses this share of the contrast from one pixel to the next. */
const SHARP_STEP = 0.3;

/** Whether a photo shows something, but has no sharp edge anywhere. */
export function isOutOfFocus(image: GreyImage): boolean {
  const { width, height } = image;
  const small = cutOut(
    image,
    { x: width / 2, y: height / 2, width, height, angle: 0 },
    { width: SIDE, height: SIDE },
  );
  const { dark, bright } = greyRange(small, 0.001);
  const steepest = small.pixels.reduce(
    (most, grey, at) => Math.max(most, Math.abs(grey - (small.pixels[at + SIDE] ?? grey))),
    0,
  );
  return bright - dark >= LEAST_CONTRAST && steepest < SHARP_STEP * (bright - dark);
}
