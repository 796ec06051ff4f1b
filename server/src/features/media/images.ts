import { fileTypeFromBuffer } from 'file-type';
import sharp, { type Sharp } from 'sharp';
import { runImageTask } from '../../lib/cpuLimit.ts';
import { ApiError } from '../../lib/errors.ts';
import { addBackgroundToWhiteLogo } from './logoBackground.ts';

const MAX_PIXEL_COUNT = 25_000_000;
// Decoding holds an interlaced PNG whole, and a fixed number of rows of any other.
const MAX_INTERLACED_PNG_PIXEL_COUNT = 4_000_000;
// A PNG's width sets the memory for those rows, and its height the time, however few pixels it has.
const MAX_PNG_SIDE_PIXELS = 10_000;
const ACCEPTED_TYPES = ['image/jpeg', 'image/png', 'image/apng'];

// Each upload is encoded once, so the operation cache would only hold memory.
sharp.cache(false);

export interface ImageKind {
  directory: string;
  extension: string;
  maxSidePixels: number;
  encode(image: Sharp): Promise<Buffer>;
}

export const PHOTO: ImageKind = {
  directory: 'photos',
  extension: 'jpg',
  maxSidePixels: 800,
  encode: (image) => image.flatten({ background: 'white' }).jpeg({ quality: 82 }).toBuffer(),
};

export const LOGO: ImageKind = {
  directory: 'logos',
  extension: 'png',
  maxSidePixels: 384,
  encode: (image) => image.png().toBuffer().then(addBackgroundToWhiteLogo),
};

/** Reads only the header. The limits bound the memory and time that decoding needs. */
async function assertWithinPixelLimits(upload: Buffer): Promise<void> {
  const image = sharp(upload, { limitInputPixels: false });
  const { format, isProgressive, width, height } = await image.metadata();
  const isPng = format === 'png';

  const limit = isPng && isProgressive ? MAX_INTERLACED_PNG_PIXEL_COUNT : MAX_PIXEL_COUNT;
  if (width * height > limit) {
    const message = `file has more than ${limit} pixels`;
    throw new ApiError('unsupported_image', message, { details: { limit } });
  }
  if (isPng && Math.max(width, height) > MAX_PNG_SIDE_PIXELS) {
    const message = `file is a PNG with a side of more than ${MAX_PNG_SIDE_PIXELS} pixels`;
    const details = { side_limit: MAX_PNG_SIDE_PIXELS };
    throw new ApiError('unsupported_image', message, { details });
  }
}

async function convertImage(kind: ImageKind, upload: Buffer): Promise<Buffer> {
  // Checked first, so that an upload never reaches the decoder of another format.
  const { mime = 'unknown' } = (await fileTypeFromBuffer(upload)) ?? {};
  if (!ACCEPTED_TYPES.includes(mime)) throw new Error(`Unsupported content type: ${mime}`);
  await assertWithinPixelLimits(upload);

  const image = sharp(upload, { autoOrient: true }).resize({
    width: kind.maxSidePixels,
    height: kind.maxSidePixels,
    fit: 'inside',
    withoutEnlargement: true,
  });
  return kind.encode(image);
}

/** Returns the image upright, scaled down to fit and without its metadata. */
export async function encodeImage(kind: ImageKind, upload: Buffer): Promise<Buffer> {
  try {
    return await runImageTask(() => convertImage(kind, upload));
  } catch (cause) {
    if (cause instanceof ApiError) throw cause;
    throw new ApiError('unsupported_image', 'file must be an intact JPEG or PNG', { cause });
  }
}
