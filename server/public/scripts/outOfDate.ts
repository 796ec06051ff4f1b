import { startCheck } from './checkForms.ts';
import { getElement } from './page.ts';

// styles/result.css has the same lifetime, for browsers without JavaScript.
const RESULT_LIFETIME_MS = 2 * 60 * 1000;

function showOutOfDate(): void {
  document.querySelector('#result')?.remove();
  getElement('#out-of-date h1').focus();
}

function handleVisibilityChange(): void {
  showOutOfDate();
  const isReporting = getElement<HTMLDialogElement>('#report').open;
  if (document.hidden || isReporting) return;
  void startCheck(getElement('#out-of-date form'), () => location.reload());
}

export function setUpResultTimeout(): void {
  getElement('#result').classList.remove('css-timeout');
  // On a weak signal, this script can start long after the result arrived.
  setTimeout(showOutOfDate, RESULT_LIFETIME_MS - Number(document.timeline.currentTime));
  // Browsers can keep even a no-store page in memory for Back.
  window.addEventListener('pagehide', showOutOfDate);
  document.addEventListener('visibilitychange', handleVisibilityChange);
}
