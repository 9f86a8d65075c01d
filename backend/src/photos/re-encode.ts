import { LIMITS } from '@chageun/domain/contracts/limits';
import type { PhotoSize } from '@chageun/domain/contracts/photos';
import sharp from 'sharp';
import { ApiError } from '../common/api-error.ts';

interface Dimensions {
  width: number;
  height: number;
}

interface CleanPhoto extends Dimensions {
  jpegs: Record<PhotoSize, Buffer>;
}

// Checked first because sharp would also open SVG, TIFF and other formats that no camera sends.
const JPEG_PNG_OR_WEBP = /^(ffd8ff|89504e47|52494646.{8}57454250)/;
// A cap on area keeps a long receipt legible, which a cap on the longer side would not.
const KEPT_PIXELS = 6_000_000;
const LONGEST_SIDE = 16_000;
const THUMBNAIL_SIDE = 360;

/** Refuses what can be refused from the file's header alone. */
export async function checkPhoto(original: Buffer): Promise<Dimensions> {
  if (original.length === 0) throw new ApiError('photo_unreadable', 'The file is empty');
  if (!JPEG_PNG_OR_WEBP.test(original.toString('hex', 0, 12))) {
    throw new ApiError('photo_unsupported', 'A photo must be JPEG, PNG or WebP');
  }
  const { width, height } = await sharp(original, { limitInputPixels: false })
    .metadata()
    .catch(refuseDamaged);
  if (width * height > LIMITS.photoPixels) {
    throw new ApiError('photo_too_large', `A photo is at most ${LIMITS.photoPixels / 1e6} megapixels`);
  }
  return { width, height };
}

/** Upright JPEGs with none of the original's metadata, such as where it was taken. */
export async function reEncode(original: Buffer, { width, height }: Dimensions): Promise<CleanPhoto> {
  const longerSide = Math.max(width, height);
  const side = Math.min(LONGEST_SIDE, Math.round(longerSide * Math.sqrt(KEPT_PIXELS / (width * height))));
  const image = sharp(original, { autoOrient: true, failOn: 'error' }).flatten({ background: 'white' });
  const [full, thumbnail] = await Promise.all([
    image
      .clone()
      .resize(side, side, { fit: 'inside', withoutEnlargement: true })
      .jpeg({ quality: 82 })
      .toBuffer({ resolveWithObject: true }),
    image
      .clone()
      .resize(THUMBNAIL_SIDE, THUMBNAIL_SIDE, { withoutEnlargement: true })
      .jpeg({ quality: 72 })
      .toBuffer(),
  ]).catch(refuseDamaged);
  return { width: full.info.width, height: full.info.height, jpegs: { full: full.data, thumbnail } };
}

function refuseDamaged(cause: unknown): never {
  throw new ApiError('photo_unreadable', 'The photo is damaged or incomplete', { cause });
}
