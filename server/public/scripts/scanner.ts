import { parseQrPayload } from '../../shared/qrPayload.ts';
import { playCamera, type CameraFailure } from './camera.ts';
import { getElement, REQUEST_TIMEOUT_MS, showState } from './page.ts';
import type { FrameDecoder } from './qrDecoder.ts';

type StoppedState = 'idle' | 'decoder-failed' | CameraFailure;

const FRAME_INTERVAL_MS = 100;
const INVALID_CODE_NOTICE_MS = 2500;

/** Set while a scan runs. Aborting it stops the camera and the decoding. */
let currentScan: AbortController | undefined;

function sleep(durationMs: number): Promise<undefined> {
  return new Promise((resolve) => setTimeout(resolve, durationMs));
}

function stopScan(state: StoppedState = 'idle'): void {
  if (!currentScan) return;
  currentScan.abort();
  currentScan = undefined;
  showState('scanner', state);
}

/** Resolves to undefined when the download fails or times out. */
function loadDecoder(video: HTMLVideoElement): Promise<FrameDecoder | undefined> {
  const decoder = import('./qrDecoder.ts')
    .then(({ createFrameDecoder }) => createFrameDecoder(video))
    .catch(() => undefined);
  return Promise.race([decoder, sleep(REQUEST_TIMEOUT_MS)]);
}

/** Resolves to the ID of the first card in view, or to null when `signal` aborts. */
async function readPublicId(
  decodeFrame: FrameDecoder,
  signal: AbortSignal,
): Promise<string | null> {
  let noticeEndTime = 0;
  while (!signal.aborted) {
    showState('scanner', Date.now() < noticeEndTime ? 'invalid-code' : 'scanning');
    const payload = await decodeFrame();
    if (payload !== undefined) {
      const publicId = parseQrPayload(payload);
      if (publicId) return publicId;
      noticeEndTime = Date.now() + INVALID_CODE_NOTICE_MS;
    }
    await sleep(FRAME_INTERVAL_MS);
  }
  return null;
}

async function startScan(): Promise<void> {
  currentScan = new AbortController();
  const { signal } = currentScan;
  const failScan = (state: StoppedState): void => {
    if (!signal.aborted) stopScan(state);
  };
  showState('scanner', 'starting');
  window.scrollTo(0, 0);

  const video = getElement<HTMLVideoElement>('.viewfinder video');
  const [decodeFrame] = await Promise.all([
    loadDecoder(video),
    playCamera(video, signal, failScan),
  ]);
  if (!decodeFrame) {
    failScan('decoder-failed');
    return;
  }

  const publicId = await readPublicId(decodeFrame, signal);
  if (!publicId || signal.aborted) return;
  // Through the form, so that a failed check keeps the ID and gives the same messages.
  getElement<HTMLInputElement>('#id').value = publicId;
  getElement('form.check button').click();
}

export function setUpScanner(): void {
  getElement('#scan-controls').hidden = false;
  getElement('#scan-controls button').addEventListener('click', () =>
    currentScan ? stopScan() : startScan(),
  );
  document.addEventListener('submit', () => stopScan());
  document.addEventListener('visibilitychange', () => stopScan());
  window.addEventListener('pagehide', () => stopScan());
}
