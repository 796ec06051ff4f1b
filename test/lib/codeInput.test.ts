import { parseCodeInput } from '@/lib/forms/codeInput';

it.each([
  ['482 713', '', '482713'],
  ['482-713', '', '482713'],
  ['４８２７１３', '', '482713'],
  ['482713 is your Sentby code', '', '482713'],
  ['48271', '482713', '48271'],
  ['4827139', '482713', '482713'],
  ['111111482713', '111111', '482713'],
  ['11482713', '11', '482713'],
])('parses %j after %j as %j', (text, previousCode, expected) => {
  expect(parseCodeInput(text, previousCode)).toBe(expected);
});
