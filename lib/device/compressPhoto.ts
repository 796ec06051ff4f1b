import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';

import type { PickedPhoto } from './types';

const MAX_SIDE_PX = 800;
const MAX_UPLOAD_BYTES = 1024 * 1024;
const SHRINK_FACTOR = 0.75;
// At this quality and size, even random noise stays under the upload limit.
const JPEG_QUALITY = 0.8;
const MIME_TYPES_WITH_ALPHA = ['image/png', 'image/webp', 'image/gif'];

async function encodePhoto(uri: string, format: SaveFormat, maxSidePx: number): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const { width, height } = await context.renderAsync();
  if (Math.max(width, height) > maxSidePx) {
    context.resize(width >= height ? { width: maxSidePx } : { height: maxSidePx });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format, compress: JPEG_QUALITY });
  return result.uri;
}

/** Resolves to a copy of `asset` that fits the upload limit. A small photo is not enlarged. */
export async function compressPhoto(
  { uri: sourceUri, mimeType = '' }: ImagePickerAsset,
  openFile: (uri: string) => Promise<Blob>,
): Promise<PickedPhoto> {
  // A phone's JPEG encoder turns transparent pixels black. The server converts a PNG onto white.
  const format = MIME_TYPES_WITH_ALPHA.includes(mimeType) ? SaveFormat.PNG : SaveFormat.JPEG;

  let maxSidePx = MAX_SIDE_PX;
  while (true) {
    const uri = await encodePhoto(sourceUri, format, maxSidePx);
    const file = await openFile(uri);
    if (file.size <= MAX_UPLOAD_BYTES) return { uri, file };
    maxSidePx = Math.floor(maxSidePx * SHRINK_FACTOR);
  }
}
