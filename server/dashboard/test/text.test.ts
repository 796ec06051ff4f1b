import { describe, expect, it } from 'vitest';
import { extractDigits } from '../src/lib/digits';
import { matchesPhrase } from '../src/lib/phrases';

describe('matchesPhrase', () => {
  it.each([
    ['o’neill gas ', "O'Neill Gas", true],
    ["O'Neill", "O'Neill Gas", false],
    ['', 'DELETE', false],
  ])('compares "%s" with "%s" as %s', (input, phrase, expected) => {
    expect(matchesPhrase(input, phrase)).toBe(expected);
  });
});

describe('extractDigits', () => {
  it.each(['482 709', '٤٨٢٧٠٩', '۴۸۲۷۰۹', '４８２７０９', '४८२७०९', 'Code: 482-709.'])(
    'reads %s as 482709',
    (text) => {
      expect(extractDigits(text)).toBe('482709');
    },
  );
});
