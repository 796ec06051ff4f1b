import { decodeJwt, UnsecuredJWT } from 'jose';
import { describe, expect, it } from 'vitest';
import {
  clock,
  createUser,
  expectError,
  refreshSession,
  request,
  requestAs,
  startInstance,
} from '../support/index.ts';

describe('an access token', () => {
  it.each([
    [899, 200],
    [901, 401],
  ])('gets, after %i seconds, status %i', async (seconds, expectedStatus) => {
    const user = await createUser();

    clock.advanceTime({ seconds });

    expect((await requestAs(user).get('/me')).status).toBe(expectedStatus);
  });

  it('stops working on sign-out', async () => {
    const user = await createUser();

    await request().post('/auth/logout').send({ refresh_token: user.refreshToken });

    expectError(await requestAs(user).get('/me'), 401, 'unauthenticated');
  });

  it('is refused under another AUTH_SECRET', async () => {
    const user = await createUser();
    const instance = await startInstance({ AUTH_SECRET: 'x'.repeat(32) });

    expectError(await requestAs(user, { instance }).get('/me'), 401, 'unauthenticated');
  });

  it('is refused without its signature', async () => {
    const user = await createUser();
    const accessToken = new UnsecuredJWT(decodeJwt(user.accessToken)).encode();

    expectError(await requestAs({ accessToken }).get('/me'), 401, 'unauthenticated');
  });

  it('is not interchangeable with the refresh token', async () => {
    const { accessToken, refreshToken } = await createUser();

    expectError(await requestAs({ accessToken: refreshToken }).get('/me'), 401, 'unauthenticated');
    expectError(await refreshSession(accessToken), 401, 'invalid_refresh_token');
  });
});
