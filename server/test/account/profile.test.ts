import { describe, expect, it } from 'vitest';
import { createUser, expectFieldErrors, generateEmail, requestAs } from '../support/index.ts';

function setDisplayName(user, displayName) {
  return requestAs(user).patch('/me').send({ display_name: displayName });
}

describe('PATCH /me', () => {
  it('stores the display name', async () => {
    const user = await createUser();

    await setDisplayName(user, 'Maya');

    const response = await requestAs(user).get('/me');
    expect(response.body).toEqual({
      id: user.id,
      email: user.email,
      display_name: 'Maya',
      photo_url: null,
    });
  });

  it('trims the name and normalizes it to NFC', async () => {
    const response = await setDisplayName(await createUser(), '  Zoe\u0308 ');

    expect(response.body.display_name).toBe('Zo\u00EB');
  });

  it.each([
    'Дарья Орлова',
    'प्रिया शर्मा',
    '𠮷田 太郎',
    'ليلى حداد',
    'علی\u200Cرضا',
    "Seán O'Neil-Smith",
    'x'.repeat(80),
  ])('keeps the name %s', async (name) => {
    const response = await setDisplayName(await createUser(), name);

    expect(response.body.display_name).toBe(name);
  });

  it.each([
    ['no name', undefined, 'required'],
    ['only spaces', '   ', 'required'],
    ['only invisible characters', '\u200B\u3164', 'required'],
    ['81 characters', 'x'.repeat(81), 'too_long'],
    ['a NUL byte', 'Maya\0', 'forbidden_characters'],
    ['a line break', 'Maya\nOkafor', 'forbidden_characters'],
    ['a bidirectional override', 'Maya\u202EOkafor', 'forbidden_characters'],
    ['a number', 42, 'invalid'],
  ] as const)('refuses %s', async (_description, name, expectedCode) => {
    const response = await setDisplayName(await createUser(), name);

    expectFieldErrors(response, { display_name: expectedCode });
  });

  it('ignores an email in the body', async () => {
    const user = await createUser();

    await requestAs(user).patch('/me').send({ display_name: 'Maya', email: generateEmail() });

    expect((await requestAs(user).get('/me')).body.email).toBe(user.email);
  });
});
