// This module is its own chunk, which scanner.ts loads on the first tap.
import { QRCamera, QRCanvas } from 'qr/dom.js';

export type FrameDecoder = () => Promise<string | undefined>;

/** Returns a function that reads the text of a QR code in the current frame of `video`. */
export function createFrameDecoder(video: HTMLVideoElement): FrameDecoder {
  const camera = new QRCamera(video);
  const canvas = new QRCanvas({}, { cropToSquare: false });
  return async () => {
    const text = await camera.readFrame(canvas, true);
    return typeof text === 'string' ? text : undefined;
  };
}
