import { getInitials } from '@/lib/common/getInitials';

it.each([
  ['two words', 'Maya Okafor', 'MO'],
  ['three words', 'Ana María Ruiz', 'AR'],
  ['one word', 'Sukarno', 'S'],
  ['extra spaces and lower case', '  maya   okafor ', 'MO'],
  ['punctuation', '(Smith) & "Sons"', 'SS'],
  ['a combining accent', 'E\u0301mile Zola', 'E\u0301Z'],
  ['Cyrillic', 'анна Петрова', 'АП'],
  ['Devanagari', 'प्रिया शर्मा', 'प्रिश'],
  ['Chinese', '王小明', '王'],
  ['Japanese with a surrogate pair', '𠮷田 太郎', '𠮷'],
  ['Korean', '김 민준', '김'],
  ['Arabic', 'ليلى الحسيني', 'ل'],
  ['no letter', '🔥🔥', '🔥'],
])('returns the initials of a name with %s', (_description, name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
