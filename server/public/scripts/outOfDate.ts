const RESULT_LIFETIME_MS = 2 * 60 * 1000;

function showOutOfDate(): void {
  const template = document.querySelector('#out-of-date') as HTMLTemplateElement;
  document.querySelector('#result')?.replaceWith(template.content);
  document.querySelector('h1')?.focus();
}

if (document.querySelector('#result')) {
  setTimeout(showOutOfDate, RESULT_LIFETIME_MS);
  // Browsers can keep even a no-store page in memory for Back.
  window.addEventListener('pagehide', showOutOfDate);
  document.addEventListener('visibilitychange', () => {
    showOutOfDate();
    if (!document.hidden && navigator.onLine) location.reload();
  });
}
