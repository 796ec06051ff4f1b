import { Duration, type DurationLikeObject } from 'luxon';

export function addDuration(date: Date, duration: DurationLikeObject): Date {
  return new Date(date.getTime() + Duration.fromObject(duration).toMillis());
}

/** Returns the UTC date as YYYY-MM-DD. */
export function getUtcDay(date: Date): string {
  return date.toISOString().slice(0, 10);
}
