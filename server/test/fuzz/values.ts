import fc from 'fast-check';
import { generateEmail, JPEG_IMAGE, PASSWORD, TOMORROW } from '../support/index.ts';

const WRONG_TYPES = [
  undefined,
  null,
  true,
  -1,
  1.5,
  1e308,
  [],
  ['a', 'b'],
  [null],
  { toString: 1 },
];
const UNUSUAL_TEXT = [
  '',
  ' ',
  '\0',
  'a\0b@example.test',
  'a\uD800b',
  '😀',
  'ﷺ'.repeat(60),
  "'\\%",
  'x'.repeat(5000),
];
const BAD_IDS = ['00000000-0000-0000-0000-000000000000', 'ffffffff-ffff-ffff-ffff-fffffffffffg'];
const BAD_CURSORS = ['_', '0_0', '99999999999999_999999999999999', `99999999999999_${BAD_IDS[0]}`];
const EXTREME_DATES = [
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59.999Z',
  '9999-12-31T23:59:59-23:59',
  '+275760-09-13T00:00:00Z',
];
const AMBIGUOUS_TIME_ZONES = ['+05:30', 'BET', 'SystemV/AST4'];

export const EDGE_VALUES = [
  ...WRONG_TYPES,
  ...UNUSUAL_TEXT,
  ...BAD_IDS,
  ...BAD_CURSORS,
  ...EXTREME_DATES,
  ...AMBIGUOUS_TIME_ZONES,
];

export const randomValues = fc.oneof(
  fc.jsonValue({ maxDepth: 2 }),
  fc.string({ unit: 'binary' }),
  fc.string({ unit: 'grapheme' }),
  fc.uuid(),
  fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
);

const MULTIPART_TYPE = 'multipart/form-data; boundary=part';
const FILE_PART_HEADER =
  '--part\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\n';
const OVERSIZED_TEXT = 'x'.repeat(6_000_000);

export const MALFORMED_BODIES = [
  ['truncated JSON', 'application/json', '{"email":'],
  ['JSON null', 'application/json', 'null'],
  ['deeply nested JSON', 'application/json', '['.repeat(50_000) + ']'.repeat(50_000)],
  ['NUL bytes', 'application/json', '\0\0'],
  ['an unknown charset', 'application/json; charset=unknown', '{}'],
  ['oversized JSON', 'application/json', `["${OVERSIZED_TEXT}"]`],
  ['plain text', 'text/plain', 'text'],
  ['multipart without a boundary', 'multipart/form-data', 'text'],
  ['a truncated file', MULTIPART_TYPE, `${FILE_PART_HEADER}text`],
  ['an oversized file', MULTIPART_TYPE, `${FILE_PART_HEADER}${OVERSIZED_TEXT}\r\n--part--`],
];

/** A value for each required field, so that a request fails only on the field under test. */
export function getValidValues(operation, authorization) {
  const isImport = operation.path === '/company/imports';
  return {
    id: authorization.id,
    ids: [authorization.id],
    publicId: authorization.publicId,
    email: generateEmail(),
    password: PASSWORD,
    code: '123456',
    name: 'Cedar Energy',
    display_name: 'Maya',
    rep_name: 'Maya Okafor',
    rep_email: generateEmail(),
    role: 'Surveyor',
    expires_at: TOMORROW.toISOString(),
    time_zone: 'Europe/Berlin',
    reason: 'impersonation',
    photo_url: 'http://sentby.test/media/photos/1.jpg',
    decision: 'decline',
    is_enabled: false,
    dry_run: 'true',
    file: isImport ? 'name,email,role,expiry\nMaya,maya@example.test,QA,2031-01-31' : JPEG_IMAGE,
  };
}
