import { REQUEST_TIMEOUT_MS, showState } from './page.ts';

let timeoutId: number | undefined;

function endCheck(state: 'idle' | 'offline' | 'timeout'): void {
  clearTimeout(timeoutId);
  document.querySelector('form.check[aria-busy]')?.removeAttribute('aria-busy');
  showState('connection', state);
}

/** Shows progress in `form` during a navigation, and stops the navigation at the timeout. */
export function beginCheck(form: HTMLElement): void {
  endCheck('idle');
  form.setAttribute('aria-busy', 'true');
  timeoutId = setTimeout(() => {
    window.stop();
    endCheck('timeout');
    form.scrollIntoView({ block: 'nearest' });
  }, REQUEST_TIMEOUT_MS);
}

function handleSubmit(form: HTMLElement, event: Event): void {
  if (form.hasAttribute('aria-busy')) {
    event.preventDefault();
  } else if (navigator.onLine) {
    beginCheck(form);
  } else {
    event.preventDefault();
    endCheck('offline');
    form.scrollIntoView({ block: 'nearest' });
  }
}

export function setUpCheckForms(): void {
  for (const form of document.querySelectorAll<HTMLElement>('form.check')) {
    form.addEventListener('submit', (event) => handleSubmit(form, event));
  }
  window.addEventListener('online', () => showState('connection', 'idle'));
  window.addEventListener('pagehide', () => endCheck('idle'));
}
