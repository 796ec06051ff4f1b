import { describe, expect, it } from 'vitest';
import { emailField, existingEmailField } from '../../src/lib/fields.ts';

const MALFORMED_EMAILS = [
  '.nora@larch.example',
  'nora.@larch.example',
  'nora..quill@larch.example',
  'nora@larch.123',
  'nora@1.2',
];

describe.each(Object.entries({ emailField, existingEmailField }))('%s', (_name, field) => {
  it.each([
    ['nora@larch.example\u200B', 'nora@larch.example'],
    ['\u202A nora@larch.example \u202C', 'nora@larch.example'],
    ['no\u00ADra@larch.example', 'nora@larch.example'],
    ['Nora@MÜLLER.example', 'nora@xn--mller-kva.example'],
    ['nora@mu\u0308ller.example', 'nora@xn--mller-kva.example'],
    ['Nora Quill <nora@пример.рф>', 'nora@xn--e1afmkfd.xn--p1ai'],
    ['MAILTO:nora@3m.example', 'nora@3m.example'],
  ])('reads %j as %s', (input, expected) => {
    expect(field.parse(input)).toBe(expected);
  });

  it.each(['nora@larch..example', 'nora@müller.example/staff', 'nöra@larch.example', '\u200B'])(
    'refuses %j',
    (input) => {
      expect(field.safeParse(input).success).toBe(false);
    },
  );
});

it.each(MALFORMED_EMAILS)('refuses %s as a new address', (email) => {
  expect(emailField.safeParse(email).success).toBe(false);
});

it.each(MALFORMED_EMAILS)('accepts %s as the address of an existing account', (email) => {
  expect(existingEmailField.parse(email)).toBe(email);
});
