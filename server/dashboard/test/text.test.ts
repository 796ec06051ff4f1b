import { describe, expect, it } from 'vitest';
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
