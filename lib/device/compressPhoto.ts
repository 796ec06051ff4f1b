import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_SIDE_PX = 800;
// At this quality and size, even random noise stays under the server's upload limit.
const JPEG_QUALITY = 0.8;

/** Resolves to the URI of a JPEG copy. A small photo is not enlarged. */
export async function compressPhoto(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  const { width, height } = await context.renderAsync();
  if (Math.max(width, height) > MAX_SIDE_PX) {
    context.resize(width >= height ? { width: MAX_SIDE_PX } : { height: MAX_SIDE_PX });
  }
  const image = await context.renderAsync();
  const result = await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  return result.uri;
}
