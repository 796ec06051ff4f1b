import './failedImages.ts';
import './forms.ts';
import './localTimes.ts';
import './outOfDate.ts';
