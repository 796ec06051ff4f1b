import type { DurationLikeObject } from 'luxon';
import { beforeEach } from 'vitest';
import { addDuration } from '../../src/lib/time.ts';

/** The fake clock's time at the start of each test. */
export const NOW = new Date('2030-06-15T12:00:00Z');
export const ONE_MINUTE_AGO = addDuration(NOW, { minutes: -1 });
export const ONE_DAY_AGO = addDuration(NOW, { days: -1 });
export const TOMORROW = addDuration(NOW, { days: 1 });

let currentTime = NOW;

export const clock = {
  now: (): Date => currentTime,
  setTime(time: Date | string): void {
    currentTime = new Date(time);
  },
  advanceTime(duration: DurationLikeObject): void {
    currentTime = addDuration(currentTime, duration);
  },
};

beforeEach(() => clock.setTime(NOW));
