import iconv from 'iconv-lite';
import { describe, expect, it } from 'vitest';
import {
  ANN,
  BEN,
  createCsv,
  HEADER,
  listRowValues,
  previewFile,
  readFixture,
} from './importRequests.ts';

const CLEAN_TEXT = readFixture('clean.csv').toString();
const EXPECTED_ROWS = [
  ['José Muñoz', 'jose@example.test', 'Field Technician', '2035-03-25T23:59:59.999Z'],
  ['Zoë O’Neil', "zoe.o'neil@example.test", 'Installer, Senior', '2035-04-03T23:59:59.999Z'],
  ['Jürgen Weiß', 'juergen@example.test', 'Meter Reader', null],
].map(([rep_name, rep_email, role, expires_at]) => ({
  rep_name,
  rep_email,
  role,
  expires_at,
  row_status: 'valid',
}));

describe('a staff list', () => {
  it.each([
    'clean.csv',
    'semicolon-windows-1252.csv',
    'title-row-split-names.csv',
    'tab-utf-16.txt',
  ])('gives the three expected rows as %s', async (fileName) => {
    const response = await previewFile(readFixture(fileName));

    expect(response.body.rows).toMatchObject(EXPECTED_ROWS);
  });

  it.each([
    ['a byte order mark', `\uFEFF${CLEAN_TEXT}`],
    ['big-endian UTF-16', iconv.encode(CLEAN_TEXT, 'utf-16be', { addBOM: true })],
    ['UTF-16 without a byte order mark', iconv.encode(CLEAN_TEXT, 'utf-16le')],
    ['decomposed accents', CLEAN_TEXT.normalize('NFD')],
    ['a curly apostrophe in an email', CLEAN_TEXT.replace("'", '’')],
    ['CR line ends', CLEAN_TEXT.replaceAll('\n', '\r')],
    ['mixed line ends', CLEAN_TEXT.replace('\n', '\r\n')],
    ['a sep= line', `sep=,\r\n${CLEAN_TEXT}`],
    ['a title that has other delimiters', `Staff; North; 2035\nName;Ann\n\n${CLEAN_TEXT}`],
    ['a title that starts like a bitmap file', `BMW staff\n${CLEAN_TEXT}`],
    ['empty rows', CLEAN_TEXT.replaceAll('\n', '\n \n,,,\n')],
    ['spaces around values', CLEAN_TEXT.replace(/,(?! )/g, ' , ')],
    ['no-break spaces', CLEAN_TEXT.replaceAll(' ', '\u00A0')],
    ['a line break inside a cell', CLEAN_TEXT.replace(', Senior', ',\nSenior')],
    ['a trailing delimiter', CLEAN_TEXT.replaceAll('\n', ',\n')],
  ])('reads the same with %s', async (_description, content) => {
    const response = await previewFile(content);

    expect(response.body.rows).toMatchObject(EXPECTED_ROWS);
  });

  it.each(['utf-8', 'windows-1252'])(
    'keeps an accent that first occurs late in %s',
    async (encoding) => {
      const text = `${HEADER},notes\n${ANN},,${'note '.repeat(100_000)}\nZoë O’Neil,z@example.test,Fitter`;

      const response = await previewFile(iconv.encode(text, encoding));

      expect(listRowValues(response, 'rep_name')).toEqual(['Ann Lee', 'Zoë O’Neil']);
    },
  );
});

it('keeps the quotes inside an unquoted value', async () => {
  const response = await previewFile(createCsv('Ann "Annie" Lee,ann@example.test,Installer'));

  expect(listRowValues(response, 'rep_name')).toEqual(['Ann "Annie" Lee']);
});

describe('spellings', () => {
  it.each([
    ['clean.csv', 'utf-8'],
    ['title-row-split-names.csv', 'utf-8'],
    ['exports/honorific-title.csv', 'utf-8'],
    ['tab-utf-16.txt', 'utf-16le'],
  ])('are not offered for %s, which is %s', async (fileName, encoding) => {
    const response = await previewFile(readFixture(fileName));

    expect(response.body).toMatchObject({ encoding, spellings: [] });
  });

  it.each([
    ['windows-1253', 'Ελένη Παππά'],
    ['windows-1257', 'Jānis Bērziņš'],
    ['euc-kr', '김민준'],
    ['shift_jis', '佐藤 みあ'],
  ])('include %s for %s', async (encoding, name) => {
    const file = iconv.encode(createCsv(ANN, `${name},cy@example.test,Fitter`), encoding);

    const response = await previewFile(file);

    expect(response.body.spellings).toContainEqual({ encoding, text: name });
  });

  it('add a second name when the first is the same in two encodings', async () => {
    const text = createCsv('Özge Kül,o@example.test,Fitter', 'Ayşe Doğan,a@example.test,Fitter');

    const response = await previewFile(iconv.encode(text, 'windows-1254'));

    expect(response.body.spellings).toContainEqual({
      encoding: 'windows-1254',
      text: 'Özge Kül, Ayşe Doğan',
    });
  });
});

describe('row_number', () => {
  it.each([
    ['counts title rows and empty rows', readFixture('title-row-split-names.csv'), [4, 6, 7]],
    ['does not count a sep= line', `sep=,\n${createCsv(ANN)}`, [2]],
    [
      'counts a cell with a line break once',
      createCsv('"Cy\nOng",c@example.test,Fitter', BEN),
      [2, 3],
    ],
  ])('%s', async (_description, content, expected) => {
    expect(listRowValues(await previewFile(content), 'row_number')).toEqual(expected);
  });
});
