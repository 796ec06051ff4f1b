import {
  formatCheckTime,
  formatDate,
  formatDateTime,
  formatRecentDateTime,
} from '@/lib/common/formatDate';

const TODAY = new Date(2027, 2, 4, 0, 41, 7).toISOString();
const YESTERDAY = new Date(2027, 2, 3, 23, 59).toISOString();

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 2, 4, 15) }));

it('gives the time of a check to the second', () => {
  expect(formatCheckTime(TODAY)).toMatch(/^today at .*41.07/);
});

it('gives the date of a check from another local day', () => {
  expect(formatCheckTime(YESTERDAY)).toContain(`on ${formatDate(YESTERDAY)} at`);
});

it('replaces the current date with Today', () => {
  expect(formatRecentDateTime(TODAY)).toMatch(/^Today, .*41/);
});

it('keeps the date of another local day', () => {
  expect(formatRecentDateTime(YESTERDAY)).toBe(formatDateTime(YESTERDAY));
});
