import { readFileSync } from 'node:fs';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { readWorkbook } from '../src/features/imports/upload/workbook';

const WORKBOOK = new Uint8Array(readFileSync(new URL('fixtures/staff.xlsx', import.meta.url)));
const NOTES_SHEET = 'xl/worksheets/sheet1.xml';

function editNotesSheet(editXml) {
  const files = unzipSync(WORKBOOK);
  return zipSync({ ...files, [NOTES_SHEET]: strToU8(editXml(strFromU8(files[NOTES_SHEET]))) });
}

it('returns the sheets that have rows, with the staff list first', async () => {
  const sheets = await readWorkbook(WORKBOOK);

  expect(sheets.map(({ name }) => name)).toEqual(['Staff', 'Notes']);
});

it.each([
  ['a date', 3, 'Ann Lee,ann@example.test,2035-04-03,true'],
  ['a time', 4, 'Ben Ode,ben@example.test,2035-04-03T17:30:00.000,false'],
  ['an error value', 5, 'Cy Ong,cy@example.test,#N/A,true'],
])('keeps %s in row %i', async (_description, rowNumber, expected) => {
  const [sheet] = await readWorkbook(WORKBOOK);

  expect((await sheet.csv.text()).split('\r\n')[rowNumber - 1]).toBe(expected);
});

it.each([
  ['is cut short', 'damaged', () => WORKBOOK.slice(0, 2000)],
  ['has a malformed cell', 'damaged', () => editNotesSheet((xml) => xml.replace('t="s"', 't="?"'))],
  [
    'has a value in the last column',
    'oversized',
    () => editNotesSheet((xml) => xml.replace('r="A1"', 'r="XFD1"')),
  ],
  [
    'unpacks to more than 64 MB',
    'oversized',
    () => zipSync({ [NOTES_SHEET]: new Uint8Array(65 * 1024 * 1024) }, { level: 0 }),
  ],
])('refuses a workbook that %s as %s', async (_description, problem, createBytes) => {
  await expect(readWorkbook(createBytes())).rejects.toMatchObject({ problem });
});

it('refuses another kind of archive as unsupported', async () => {
  const archive = zipSync({ 'content.xml': strToU8('<document/>') });

  await expect(readWorkbook(archive)).rejects.toMatchObject({ code: 'unsupported_spreadsheet' });
});
