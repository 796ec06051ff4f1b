import { DateTime, FixedOffsetZone, IANAZone } from 'luxon';

const DAY_MS = 24 * 60 * 60 * 1000;

export type TimeFormatter = (time: Date | null) => string | null;

/** Formats as ISO 8601 in `timeZone`. An offset lookup is slow, so each UTC day needs only one. */
export function createTimeFormatter(timeZone: string): TimeFormatter {
  const zone = IANAZone.create(timeZone);
  const offsetsByDay = new Map<number, number>();

  function getMidnightOffset(day: number): number {
    const offset = offsetsByDay.get(day) ?? zone.offset(day * DAY_MS);
    offsetsByDay.set(day, offset);
    return offset;
  }

  return (time) => {
    if (!time) return null;
    const day = Math.floor(time.getTime() / DAY_MS);
    const offset = getMidnightOffset(day);
    const hasTransition = offset !== getMidnightOffset(day + 1);
    const dayZone = hasTransition ? zone : FixedOffsetZone.instance(offset);
    return DateTime.fromJSDate(time, { zone: dayZone }).toISO();
  };
}
