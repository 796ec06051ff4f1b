import { readDateColumns } from '../../src/features/import-export/import/reading/dateColumns.ts';

const NOW = new Date('2030-01-01T00:00:00Z');

/** Reads `texts` as the expiry column of a file. */
export function readDates(texts, { timeZone = 'UTC', dateOrder } = {}) {
  const records = texts.map((expiry, index) => ({ rowNumber: index + 2, expiry, leavingDate: '' }));
  return readDateColumns(records, { time_zone: timeZone, date_order: dateOrder }, NOW);
}

export async function readTimes(texts, options) {
  const { valuesByText } = await readDates(texts, options);
  const values = texts.map((text) => valuesByText.get(text) ?? null);
  return values.map((value) => (value instanceof Date ? value.toISOString() : value));
}
