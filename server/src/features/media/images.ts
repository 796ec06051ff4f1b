import { fileTypeFromBuffer } from 'file-type';
import sharp, { type Sharp } from 'sharp';
import { runCpuIntensiveTask } from '../../lib/cpuLimit.ts';
import { ApiError } from '../../lib/errors.ts';

const MAX_PIXEL_COUNT = 25_000_000;
const ACCEPTED_TYPES = ['image/jpeg', 'image/png', 'image/apng'];

// Each upload is encoded once, so the operation cache would only hold memory.
sharp.cache(false);

export interface ImageKind {
  directory: string;
  extension: string;
  maxSidePixels: number;
  setOutputFormat(image: Sharp): Sharp;
}

export const PHOTO: ImageKind = {
  directory: 'photos',
  extension: 'jpg',
  maxSidePixels: 800,
  setOutputFormat: (image) => image.flatten({ background: 'white' }).jpeg({ quality: 82 }),
};

export const LOGO: ImageKind = {
  directory: 'logos',
  extension: 'png',
  maxSidePixels: 384,
  setOutputFormat: (image) => image.png(),
};

async function convertImage(kind: ImageKind, upload: Buffer): Promise<Buffer> {
  // Checked first, so that an upload never reaches the decoder of another format.
  const { mime = 'unknown' } = (await fileTypeFromBuffer(upload)) ?? {};
  if (!ACCEPTED_TYPES.includes(mime)) throw new Error(`Unsupported content type: ${mime}`);

  const image = sharp(upload, { autoOrient: true, limitInputPixels: MAX_PIXEL_COUNT }).resize({
    width: kind.maxSidePixels,
    height: kind.maxSidePixels,
    fit: 'inside',
    withoutEnlargement: true,
  });
  return kind.setOutputFormat(image).toBuffer();
}

/** Returns the image upright, scaled down to fit and without its metadata. */
export async function encodeImage(kind: ImageKind, upload: Buffer): Promise<Buffer> {
  try {
    return await runCpuIntensiveTask(() => convertImage(kind, upload));
  } catch (cause) {
    const message = `file must be an intact JPEG or PNG of at most ${MAX_PIXEL_COUNT} pixels`;
    throw new ApiError('unsupported_image', message, { cause });
  }
}
