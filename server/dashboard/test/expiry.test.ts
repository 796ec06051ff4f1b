import { afterEach, describe, expect, it, vi } from 'vitest';
import {
  describeExpiry,
  formatTimeLeft,
  getExpiryInMonths,
  EMPTY_EXPIRY,
  toExpiryValue,
  toTimestamp,
} from '../src/features/authorizations/expiry/expiry';

afterEach(() => vi.useRealTimers());

describe('toTimestamp', () => {
  it.each([
    ['America/Los_Angeles', '2027-03-04', '2027-03-05T07:59:59.999Z'],
    ['Asia/Kolkata', '2027-03-04', '2027-03-04T18:29:59.999Z'],
    ['Pacific/Kiritimati', '2027-12-31', '2027-12-31T09:59:59.999Z'],
  ])('returns the end of the day in %s for a date alone', (timeZone, date, expected) => {
    vi.stubEnv('TZ', timeZone);

    expect(toTimestamp({ date, time: '' })).toBe(expected);
  });

  it.each([
    ['Europe/Berlin', '2025-03-30', '2025-03-30T21:59:59.999Z'],
    ['America/Santiago', '2025-04-05', '2025-04-06T03:59:59.999Z'],
    ['America/Santiago', '2025-09-06', '2025-09-07T03:59:59.999Z'],
  ])('returns the end of the day across the DST change in %s on %s', (timeZone, date, expected) => {
    vi.stubEnv('TZ', timeZone);

    expect(toTimestamp({ date, time: '' })).toBe(expected);
  });

  it('reads a time as local time', () => {
    vi.stubEnv('TZ', 'Europe/Berlin');

    expect(toTimestamp({ date: '2027-07-01', time: '09:30' })).toBe('2027-07-01T07:30:00.000Z');
  });

  it('returns null without a date', () => {
    expect(toTimestamp(EMPTY_EXPIRY)).toBeNull();
  });
});

describe('toExpiryValue', () => {
  it.each(['', '00:00', '09:05', '23:59'])('inverts toTimestamp for time "%s"', (time) => {
    vi.stubEnv('TZ', 'America/Los_Angeles');
    const value = { date: '2027-03-04', time };

    expect(toExpiryValue(toTimestamp(value))).toEqual(value);
  });
});

describe('getExpiryInMonths', () => {
  it.each([
    ['2027-08-15', 6, '2028-02-15'],
    ['2027-01-31', 1, '2027-02-28'],
    ['2028-02-29', 12, '2029-02-28'],
  ])('moves %s by %i months to %s', (today, monthCount, expected) => {
    vi.setSystemTime(`${today}T12:00`);

    expect(getExpiryInMonths(monthCount).date).toBe(expected);
  });
});

describe('describeExpiry', () => {
  it.each(['', '20277-03-04'])('says that no date is set while the date is "%s"', (date) => {
    expect(describeExpiry({ date, time: '' })).toContain('No date is set.');
  });

  it('says that a past date has passed', () => {
    expect(describeExpiry({ date: '2020-03-04', time: '' })).toContain('already passed');
  });

  it('names the end of the day and the time zone for a date alone', () => {
    vi.stubEnv('TZ', 'America/New_York');

    expect(describeExpiry({ date: '2099-03-04', time: '' })).toMatch(
      /^No time is set, so it expires at the end of .+ \(America\/New York\)\.$/,
    );
  });
});

describe('formatTimeLeft', () => {
  it.each([
    ['2027-03-04T23:59', 'today'],
    ['2027-03-05T00:30', 'tomorrow'],
    ['2027-03-18T08:00', 'in 14 days'],
  ])('counts calendar days until %s', (expiresAt, expected) => {
    vi.stubEnv('TZ', 'America/New_York');
    vi.setSystemTime('2027-03-04T23:00');

    expect(formatTimeLeft(expiresAt)).toBe(expected);
  });
});
