import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';
import { users } from '../../src/database/schema/accounts.ts';
import {
  createUser,
  database,
  expectError,
  expectFieldErrors,
  generateEmail,
  getWrongCode,
  PASSWORD,
  refreshSession,
  request,
  requestAs,
  requestSignInCode,
  signInWithPassword,
} from '../support/index.ts';

const NEW_PASSWORD = 'amber-lantern-57';

function signUpWithPassword(password) {
  return request().post('/auth/signup').send({ email: generateEmail(), password });
}

function resetPassword(email, code, password = NEW_PASSWORD) {
  return request().post('/auth/reset-password').send({ email, code, password });
}

describe('password rules', () => {
  it.each([
    ['8 lower-case letters', 'zqvxmwkj'],
    ['128 characters', 'zq'.repeat(64)],
    ['words in another script', 'тихий синий чайник'],
  ])('accepts %s', async (_description, password) => {
    expect((await signUpWithPassword(password)).status).toBe(202);
  });

  it.each([
    ['7 characters', 'zqvxmwk', 'too_short'],
    ['129 characters', 'z'.repeat(129), 'too_long'],
    ['a common password', 'password123', 'common_password'],
    ['a common password in another case', 'QwertyUiop', 'common_password'],
  ] as const)('refuses %s', async (_description, password, expectedCode) => {
    expectFieldErrors(await signUpWithPassword(password), { password: expectedCode });
  });
});

describe('POST /auth/login', () => {
  it('accepts the address in any case and with spaces around it', async () => {
    const user = await createUser({ password: PASSWORD });

    const response = await signInWithPassword(` ${user.email.toUpperCase()} `, PASSWORD);

    expect(response.body.user.id).toBe(user.id);
  });

  it('accepts another Unicode encoding of the same password', async () => {
    const { email } = await createUser({ password: 'crème-brûlée-41' });

    const response = await signInWithPassword(email, 'crème-brûlée-41'.normalize('NFD'));

    expect(response.status).toBe(200);
  });

  it('refuses a password in another case', async () => {
    const { email } = await createUser({ password: PASSWORD });

    const response = await signInWithPassword(email, PASSWORD.toUpperCase());

    expectError(response, 401, 'invalid_credentials');
  });

  it('refuses any password for a code-only account', async () => {
    const { email } = await createUser();

    expectError(await signInWithPassword(email, PASSWORD), 401, 'invalid_credentials');
  });
});

describe('POST /auth/reset-password', () => {
  it('replaces the password', async () => {
    const { email } = await createUser({ password: PASSWORD });

    await resetPassword(email, await requestSignInCode(email));

    expect((await signInWithPassword(email, NEW_PASSWORD)).status).toBe(200);
    expect((await signInWithPassword(email, PASSWORD)).status).toBe(401);
  });

  it('stores an Argon2id hash with 19 MiB and 2 passes', async () => {
    const { id, email } = await createUser();

    await resetPassword(email, await requestSignInCode(email));

    const [user] = await database.select().from(users).where(eq(users.id, id));
    expect(user.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,/);
  });

  it('ends every session except the new one', async () => {
    const user = await createUser({ password: PASSWORD });

    const response = await resetPassword(user.email, await requestSignInCode(user.email));

    expectError(await requestAs(user).get('/me'), 401, 'unauthenticated');
    expectError(await refreshSession(user.refreshToken), 401, 'invalid_refresh_token');
    expect((await refreshSession(response.body.refresh_token)).status).toBe(200);
  });

  it('keeps the password when the code is wrong', async () => {
    const { email } = await createUser({ password: PASSWORD });

    const response = await resetPassword(email, getWrongCode(await requestSignInCode(email)));

    expectError(response, 400, 'invalid_code');
    expect((await signInWithPassword(email, PASSWORD)).status).toBe(200);
  });

  it('keeps the code valid when the new password is refused', async () => {
    const { email } = await createUser();
    const code = await requestSignInCode(email);

    await resetPassword(email, code, 'password123').expect(400);

    expect((await resetPassword(email, code)).status).toBe(200);
  });
});
