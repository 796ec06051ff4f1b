import fc from 'fast-check';
import iconv from 'iconv-lite';
import { DateTime } from 'luxon';
import Papa from 'papaparse';
import { expect, it } from 'vitest';
import { readStaffList } from '../../src/features/import-export/import/reading/staffList.ts';
import { ApiError } from '../../src/lib/errors.ts';
import { readTimes } from './dateColumns.ts';

const RUN_OPTIONS = { seed: 20350325, numRuns: 300 };
const FIELDS = ['name', 'email', 'role', 'notes'];

const cellText = fc
  .string({ unit: fc.constantFrom(...'abcXYZ ,;|"éßñ’'), minLength: 1 })
  .map((text) => text.replace(/ +/g, ' ').trim())
  .filter(Boolean);

const people = fc.array(fc.record({ name: cellText, email: cellText, role: cellText }), {
  minLength: 1,
});

const fileFormat = fc.record({
  columns: fc.shuffledSubarray(FIELDS, { minLength: FIELDS.length }),
  delimiter: fc.constantFrom(',', ';', '\t'),
  newline: fc.constantFrom('\n', '\r\n', '\r'),
  quotes: fc.boolean(),
  encoding: fc.constantFrom('utf-8', 'utf-16le', 'utf-16be', 'windows-1252'),
  titleRowCount: fc.nat(5),
});

const calendarDate = fc
  .nat(10_000)
  .map((days) => DateTime.utc(2030, { locale: 'en-US' }).plus({ days }));

const dateFormat = fc.constantFrom(
  'yyyy-MM-dd',
  'dd.MM.yyyy',
  'd/M/yy',
  'M/d/yyyy',
  'd-MMM-yy',
  'DDDD',
);

async function readRecords(file) {
  const { members } = await readStaffList({ file, time_zone: 'UTC' }, new Date());
  return members.map(({ record }) => record);
}

it('reads back any values in any file format', async () => {
  const property = fc.asyncProperty(people, fileFormat, async (expected, format) => {
    const titleRows = `Field staff${format.newline}`.repeat(format.titleRowCount);
    const text = titleRows + Papa.unparse(expected, format);

    const records = await readRecords(iconv.encode(text, format.encoding, { addBOM: true }));

    expect(records).toMatchObject(expected);
  });

  await fc.assert(property, RUN_OPTIONS);
});

it('reads a column of dates correctly or reports that it is ambiguous', async () => {
  const property = fc.asyncProperty(fc.array(calendarDate), dateFormat, async (dates, format) => {
    const texts = dates.map((date) => date.toFormat(format));
    const expected = dates.map((date) => date.endOf('day').toISO());

    const outcome = await readTimes(texts).catch((error) => error.code);

    expect([expected, 'ambiguous_date_order']).toContainEqual(outcome);
  });

  await fc.assert(property, RUN_OPTIONS);
});

it('answers any bytes after a header with records or an ApiError', async () => {
  const property = fc.asyncProperty(fc.uint8Array({ size: 'medium' }), async (bytes) => {
    const file = Buffer.concat([Buffer.from('name,email,role\n'), bytes]);

    return readRecords(file).then(
      (records) => records.length > 0,
      (error) => error instanceof ApiError,
    );
  });

  await fc.assert(property, RUN_OPTIONS);
});
