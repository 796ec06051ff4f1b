import { encodeQR, type QrOpts } from 'qr';
import type { Company } from '../../../api/types';

// Level Q tolerates a crease or a smudge. The border is the standard's quiet zone.
const QR_OPTIONS: QrOpts = { ecc: 'quartile', border: 4 };
const PNG_PIXELS_PER_MODULE = 24;

/** The URL of the company's own check page, or null while it has none. */
export function getCheckLink({ verified_domain, suspension }: Company): string | null {
  return verified_domain && !suspension ? `${location.origin}/check/${verified_domain}` : null;
}

export function createQrSvgUrl(link: string): string {
  return `data:image/svg+xml,${encodeURIComponent(encodeQR(link, 'svg', QR_OPTIONS))}`;
}

export function createQrPng(link: string): Promise<Blob> {
  const rows = encodeQR(link, 'raw', QR_OPTIONS);
  const sidePixels = rows.length * PNG_PIXELS_PER_MODULE;
  const canvas = new OffscreenCanvas(sidePixels, sidePixels);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');

  context.scale(PNG_PIXELS_PER_MODULE, PNG_PIXELS_PER_MODULE);
  for (const [y, row] of rows.entries()) {
    for (const [x, isDark] of row.entries()) {
      context.fillStyle = isDark ? 'black' : 'white';
      context.fillRect(x, y, 1, 1);
    }
  }
  return canvas.convertToBlob({ type: 'image/png' });
}
