import { fileTypeFromBuffer } from 'file-type';
import sharp, { type Sharp } from 'sharp';
import { runImageTask } from '../../lib/cpuLimit.ts';
import { ApiError } from '../../lib/errors.ts';
import { addBackgroundToWhiteLogo } from './logoBackground.ts';

const MAX_PIXEL_COUNT = 25_000_000;
// Decoding holds an interlaced PNG whole, and a fixed number of rows of any other.
const MAX_INTERLACED_PNG_PIXEL_COUNT = 4_000_000;
const MAX_PNG_WIDTH = 10_000;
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

/** Reads only the header. The limits bound the memory that decoding needs. */
async function assertWithinPixelLimits(upload: Buffer): Promise<void> {
  const image = sharp(upload, { limitInputPixels: false });
  const { format, isProgressive, width, height } = await image.metadata();
  const isPng = format === 'png';

  const limit = isPng && isProgressive ? MAX_INTERLACED_PNG_PIXEL_COUNT : MAX_PIXEL_COUNT;
  if (width * height > limit) {
    const message = `file has more than ${limit} pixels`;
    throw new ApiError('unsupported_image', message, { details: { limit } });
  }
  if (isPng && width > MAX_PNG_WIDTH) {
    throw new ApiError('unsupported_image', `file is a PNG wider than ${MAX_PNG_WIDTH} pixels`);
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
