import { getElement, REQUEST_TIMEOUT_MS, showState } from './page.ts';

type Outcome = 'sent' | 'limit' | 'refused' | 'failed' | 'offline';

async function sendReport(form: HTMLFormElement): Promise<Outcome> {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  const fields = Array.from(new FormData(form), ([name, value]) => [name, String(value)]);
  try {
    const body = new URLSearchParams(fields);
    const response = await fetch(form.action, { method: 'POST', body, signal: controller.signal });
    if (response.ok) return 'sent';
    if (response.status === 429) return 'limit';
    return response.status < 500 ? 'refused' : 'failed';
  } catch {
    return navigator.onLine ? 'failed' : 'offline';
  }
}

async function handleSubmit(form: HTMLFormElement, event: Event): Promise<void> {
  event.preventDefault();
  if (form.hasAttribute('aria-busy')) return;

  showState('report', 'sending');
  form.setAttribute('aria-busy', 'true');
  const outcome = await sendReport(form);
  form.removeAttribute('aria-busy');
  showState('report', outcome);
  if (outcome === 'sent') {
    form.remove();
    getElement('#report .sent h2').focus();
  } else {
    form.scrollIntoView({ block: 'end' });
  }
}

function replaceLinkAction(selector: string, action: () => void): void {
  for (const link of document.querySelectorAll(selector)) {
    link.addEventListener('click', (event) => {
      action();
      event.preventDefault();
    });
  }
}

/** Makes the dialog modal, and sends its form without leaving the result. */
export function setUpReportDialog(): void {
  const dialog = getElement<HTMLDialogElement>('#report');
  const form = getElement<HTMLFormElement>('#report form');

  replaceLinkAction('a[href="#report"]', () => dialog.showModal());
  replaceLinkAction('#report a[href="#"]', () => dialog.close());
  form.addEventListener('submit', (event) => handleSubmit(form, event));
  window.addEventListener('online', () => {
    form.querySelector('[data-report="offline"]')?.setAttribute('hidden', '');
  });

  // Report was pressed before this script started.
  if (location.hash === '#report') {
    location.replace('#');
    dialog.showModal();
  }
}
