import type { Page } from '@playwright/test';
import jsQR from 'jsqr';

/** Returns the text of the QR code in `image`. `page` only decodes the image's pixels. */
export async function readQrCode(page: Page, image: Buffer): Promise<string> {
  const { data, width, height } = await page.evaluate(async (bytes) => {
    const bitmap = await createImageBitmap(new Blob([bytes]));
    const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
    if (!context) throw new Error('OffscreenCanvas has no 2d context');
    context.drawImage(bitmap, 0, 0);
    const { data, width, height } = context.getImageData(0, 0, bitmap.width, bitmap.height);
    return { data, width, height };
  }, new Uint8Array(image));

  const code = jsQR(data, width, height);
  if (!code) throw new Error('image contains no readable QR code');
  return code.data;
}
