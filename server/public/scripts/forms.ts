// A stopped navigation fires no event, so a busy button is released after a timeout.
const BUSY_TIMEOUT_MS = 8000;

function clearBusyState(): void {
  document.querySelector('form[aria-busy]')?.removeAttribute('aria-busy');
}

document.addEventListener('submit', (event) => {
  const form = event.target as HTMLFormElement;
  form.querySelector('.offline')?.toggleAttribute('hidden', navigator.onLine);
  if (!navigator.onLine || form.hasAttribute('aria-busy')) {
    event.preventDefault();
    return;
  }
  form.setAttribute('aria-busy', 'true');
  setTimeout(clearBusyState, BUSY_TIMEOUT_MS);
});

window.addEventListener('pagehide', clearBusyState);
