import { describe, expect, it } from 'vitest';
import { getInitials } from '../src/lib/initials';
import { matchesPhrase } from '../src/lib/phrases';
import { getDomain } from '../src/lib/websites';

describe('getInitials', () => {
  it.each([
    ['Maya Adaeze Okafor', 'MO'],
    ['cher', 'C'],
    ['Иван Петров', 'ИП'],
    ['Northgate (UK)', 'NU'],
    ['𠮷田 美咲', '𠮷'],
    ['ليلى الحسيني', 'ل'],
  ])('abbreviates %s to %s', (name, expected) => {
    expect(getInitials(name)).toBe(expected);
  });
});

describe('getDomain', () => {
  it.each([
    [' WWW.Northgate.example/about ', 'northgate.example'],
    ['http://northgate.example:8080', 'northgate.example'],
    ['bücher.example', 'xn--bcher-kva.example'],
    ['javascript:alert(1)', null],
    ['', null],
  ])('reads "%s" as %s', (website, expected) => {
    expect(getDomain(website)).toBe(expected);
  });
});

describe('matchesPhrase', () => {
  it.each([
    ['o’neill gas ', "O'Neill Gas", true],
    ["O'Neill", "O'Neill Gas", false],
    ['', 'DELETE', false],
  ])('compares "%s" with "%s" as %s', (input, phrase, expected) => {
    expect(matchesPhrase(input, phrase)).toBe(expected);
  });
});
