export type CameraFailure = 'denied' | 'missing' | 'busy';

const REAR_CAMERA: MediaTrackConstraints = { facingMode: 'environment', width: 1280, height: 720 };

// Any other error means that no camera is available, as on a page without HTTPS.
const FAILURE_BY_ERROR_NAME: Record<string, CameraFailure> = {
  NotAllowedError: 'denied',
  NotReadableError: 'busy',
  // Firefox's name for a camera that another program holds.
  AbortError: 'busy',
};

/** Plays the rear camera in `video` until `signal` aborts. */
export async function playCamera(
  video: HTMLVideoElement,
  signal: AbortSignal,
  onFailure: (failure: CameraFailure) => void,
): Promise<void> {
  try {
    const stream = await navigator.mediaDevices.getUserMedia({ video: REAR_CAMERA });
    for (const track of stream.getTracks()) {
      // The scan can be stopped while the browser asks for permission.
      if (signal.aborted) track.stop();
      signal.addEventListener('abort', () => track.stop());
      track.addEventListener('ended', () => onFailure('busy'));
    }
    if (!signal.aborted) video.srcObject = stream;
  } catch (error) {
    onFailure(FAILURE_BY_ERROR_NAME[(error as Error).name] ?? 'missing');
  }
}
