import { setUpCheckForms } from './checkForms.ts';
import { setUpImages } from './images.ts';
import { showLocalTimes } from './localTimes.ts';
import { setUpResultTimeout } from './outOfDate.ts';
import { setUpReportDialog } from './reportDialog.ts';
import { setUpScanner } from './scanner.ts';

setUpCheckForms();
setUpImages();

if (document.querySelector('.viewfinder')) setUpScanner();

if (document.querySelector('#result')) {
  setUpResultTimeout();
  setUpReportDialog();
  showLocalTimes();
}
