import { isUtf8 } from 'node:buffer';
import iconv from 'iconv-lite';
import { mapInBatches } from '../batches.ts';
import type { Spelling } from '../schemas.ts';
import { parseCsv } from './csv.ts';
import type { Table } from './table.ts';

// UTF-8 is for a file in which only some bytes are damaged.
const ENCODINGS = [
  'utf-8',
  'windows-1252',
  'windows-1250',
  'windows-1251',
  'gbk',
  'shift_jis',
  'macintosh',
  'windows-1254',
  'windows-1257',
  'windows-1253',
  'euc-kr',
  'big5',
  'windows-1255',
  'windows-1256',
  'windows-1258',
  'windows-874',
];
const SAMPLE_SIZE = 200;
const MAX_TEXT_LENGTH = 80;
const UNDECODABLE_PATTERN = /[\uFFFD\p{Cc}\p{Co}]/u;

function hasNonAsciiText(text: string): boolean {
  return /\P{ASCII}/u.test(text);
}

/** Returns the bytes of the values that depend on the encoding, names first. */
async function sampleValues(file: Buffer, table: Table, nameColumns: number[]): Promise<Buffer[]> {
  // Latin-1 maps each byte to one character, so untrimmed cells keep their bytes.
  const options = { delimiter: table.delimiter, trim: false };
  const rows = await parseCsv(file.toString('latin1'), options);
  const names = rows
    .slice(-table.rows.length)
    .map(({ cells }) => nameColumns.map((index) => cells[index]).join(' '));
  const cells = await mapInBatches(rows, (row) => row.cells.filter(hasNonAsciiText));
  const values = [...names.filter(hasNonAsciiText), ...cells.flat()];
  return values.slice(0, SAMPLE_SIZE).map((value) => Buffer.from(value, 'latin1'));
}

function decodeValue(bytes: Buffer, encoding: string): string {
  return iconv.decode(bytes, encoding).slice(0, MAX_TEXT_LENGTH).replace(/\s+/g, ' ').trim();
}

/** Returns the first text, and any later ones that tell `texts` apart from an alternative. */
function selectDistinctiveTexts(texts: string[], alternatives: string[][]): string[] {
  const indexes = alternatives.map((other) =>
    texts.findIndex((text, index) => text !== other[index]),
  );
  return texts.filter((_text, index) => index === 0 || indexes.includes(index));
}

/** Spells one of the file's names in each encoding that gives another result, for a person to choose. */
export async function listSpellings(
  file: Buffer,
  table: Table,
  nameColumns: number[],
): Promise<Spelling[]> {
  if (isUtf8(file) || table.encoding.startsWith('utf-16')) return [];

  const values = await sampleValues(file, table, nameColumns);
  const readings = new Map<string, string[]>();
  for (const encoding of ENCODINGS) {
    const texts = await mapInBatches(values, (bytes) => decodeValue(bytes, encoding));
    const isRepeated = [...readings.values()].some((other) => other.join() === texts.join());
    if (texts[0] && !UNDECODABLE_PATTERN.test(texts[0]) && !isRepeated) {
      readings.set(encoding, texts);
    }
  }
  return [...readings].map(([encoding, texts]) => ({
    encoding,
    text: selectDistinctiveTexts(texts, [...readings.values()]).join(', '),
  }));
}
