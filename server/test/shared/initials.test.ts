import { expect, it } from 'vitest';
import { getInitials } from '../../shared/initials.ts';

it.each([
  ['Maya Adaeze Okafor', 'MO'],
  ['Cher', 'C'],
  ['"Tom" (becker)', 'TB'],
  ['иван петров', 'ИП'],
  ['किरण शाह', 'किशा'],
  ['佐々木 美咲', '佐'],
  ['ليلى الحسيني', 'ل'],
  ['⚡⚡', '⚡'],
])('abbreviates %s as %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});
