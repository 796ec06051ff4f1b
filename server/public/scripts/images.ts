import { REQUEST_TIMEOUT_MS, showState } from './page.ts';

/** Resolves to whether `image` loaded. The script can start before or after it does. */
function waitForImage(image: HTMLImageElement): Promise<boolean> {
  return new Promise((resolve) => {
    if (image.complete) resolve(image.naturalWidth > 0);
    image.addEventListener('load', () => resolve(true));
    image.addEventListener('error', () => resolve(false));
  });
}

async function removeIfFailed(logo: HTMLImageElement): Promise<void> {
  if (!(await waitForImage(logo))) logo.remove();
}

async function showPhotoStates(photo: HTMLImageElement): Promise<void> {
  showState('photo', 'loading');
  // The request continues after the timeout, so a slow photo still appears.
  const timeoutId = setTimeout(() => showState('photo', 'failed'), REQUEST_TIMEOUT_MS);
  const isLoaded = await waitForImage(photo);
  clearTimeout(timeoutId);
  showState('photo', isLoaded ? 'loaded' : 'failed');
}

export function setUpImages(): void {
  document.querySelectorAll<HTMLImageElement>('.logo img').forEach(removeIfFailed);
  document.querySelectorAll<HTMLImageElement>('.photo img').forEach(showPhotoStates);
}
