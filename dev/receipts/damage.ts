import sharp, { type Sharp } from 'sharp';
import type { Dice } from './dice.ts';

type Harm = (image: Sharp, size: { width: number; height: number }, dice: Dice) => Sharp;

const TABLE = '#7a6248';
/** The side of a square of the same area, which makes one strength suit any size of photo. */
const sideOf = ({ width, height }: { width: number; height: number }): number => Math.sqrt(width * height);

/** What happens to a receipt on its way to the camera. */
const HARMS = {
  shrunk: (image, size) =>
    image.resize(Math.round(size.width * Math.max(0.55, Math.min(0.85, 520 / sideOf(size))))),
  blurred: (image, size) =>
    image.blur({ sigma: Math.max(0.8, sideOf(size) / 850), minAmplitude: 0.02, precision: 'float' }),
  faded: (image) => image.linear(0.25, 170),
  tilted: (image, _, dice) => image.rotate(dice.pick([-1, 1]) * dice.between(6, 35), { background: TABLE }),
  turned: (image, _, dice) => image.rotate(dice.pick([90, 180, 270])),
  shadowed: (image, { width, height }, dice) => {
    const edge = dice.between(0.3, 0.7);
    const shade = `<svg width="${width}" height="${height}">
      <linearGradient id="shade" x2="${dice.between(0.3, 1)}" y2="${dice.between(0.3, 1)}">
        <stop offset="${edge}" stop-opacity="0"/><stop offset="${edge + 0.03}" stop-opacity="0.6"/>
      </linearGradient><rect width="100%" height="100%" fill="url(#shade)"/></svg>`;
    return image.composite([{ input: Buffer.from(shade) }]);
  },
  distant: (image, { width, height }, dice) => {
    const left = dice.whole(0, width);
    const top = dice.whole(0, height);
    return image.extend({ left, top, right: width - left, bottom: height - top, background: TABLE });
  },
} satisfies Record<string, Harm>;

export type Damage = keyof typeof HARMS;
export const DAMAGES = Object.keys(HARMS) as Damage[];

/** A JPEG of the photo with one kind of damage. */
export async function damaged(photo: Buffer, damage: Damage, dice: Dice): Promise<Buffer> {
  const image = sharp(photo, { autoOrient: true }).flatten({ background: 'white' });
  const { autoOrient } = await image.metadata();
  const harm: Harm = HARMS[damage];
  return harm(image, autoOrient, dice).jpeg({ quality: 75 }).toBuffer();
}
