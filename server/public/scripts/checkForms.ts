import { REQUEST_TIMEOUT_MS, showState } from './page.ts';

type ConnectionFailure = 'offline' | 'unreachable' | 'timeout';

/** Aborting it ends the progress and the timeout of the latest check. */
let currentCheck: AbortController | undefined;

/** A proxy answers 502 for a server that is down. */
function isServerReachable(signal: AbortSignal): Promise<boolean> {
  return fetch('/health', { method: 'HEAD', signal }).then(
    (response) => response.status < 500,
    () => false,
  );
}

function failCheck(form: HTMLElement, failure: ConnectionFailure): void {
  currentCheck?.abort();
  showState('connection', failure);
  form.scrollIntoView({ block: 'nearest' });
}

/**
 * Shows progress in `form`, and calls `navigate` once the server has answered a probe. A navigation
 * that failed would replace this page with the browser's error page.
 */
export async function startCheck(form: HTMLElement, navigate: () => void): Promise<void> {
  currentCheck?.abort();
  currentCheck = new AbortController();
  const { signal } = currentCheck;

  showState('connection', 'idle');
  form.setAttribute('aria-busy', 'true');
  const timeoutId = setTimeout(() => {
    failCheck(form, 'timeout');
    window.stop();
  }, REQUEST_TIMEOUT_MS);
  signal.addEventListener('abort', () => {
    clearTimeout(timeoutId);
    form.removeAttribute('aria-busy');
  });

  const isReachable = await isServerReachable(signal);
  if (signal.aborted) return;
  if (isReachable) navigate();
  else failCheck(form, navigator.onLine ? 'unreachable' : 'offline');
}

export function setUpCheckForms(): void {
  for (const form of document.querySelectorAll<HTMLFormElement>('form.check')) {
    form.addEventListener('submit', (event) => {
      event.preventDefault();
      if (!form.hasAttribute('aria-busy')) void startCheck(form, () => form.submit());
    });
  }
  window.addEventListener('online', () => showState('connection', 'idle'));
  window.addEventListener('pagehide', () => currentCheck?.abort());
}
