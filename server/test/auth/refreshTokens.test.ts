import { describe, expect, it } from 'vitest';
import {
  clock,
  createUser,
  dumpDatabase,
  expectError,
  refreshSession,
  request,
  requestAs,
  runConcurrently,
  signIn,
  startInstance,
} from '../support/index.ts';

async function fetchSuccessor(refreshToken) {
  const response = await refreshSession(refreshToken).expect(200);
  return response.body.refresh_token;
}

function signOut(refreshToken) {
  return request().post('/auth/logout').send({ refresh_token: refreshToken });
}

describe('POST /auth/refresh', () => {
  it('replaces an expired access token', async () => {
    const user = await createUser();
    clock.advanceTime({ hours: 1 });

    const { body } = await refreshSession(user.refreshToken);

    const response = await requestAs({ accessToken: body.access_token }).get('/me');
    expect(response.body.id).toBe(user.id);
  });

  it('rotates the refresh token', async () => {
    const { refreshToken } = await createUser();

    expect(await fetchSuccessor(refreshToken)).not.toBe(refreshToken);
  });

  it('returns the same successor to parallel refreshes', async () => {
    const { refreshToken } = await createUser();

    const successors = await runConcurrently(10, () => fetchSuccessor(refreshToken));

    expect(new Set(successors).size).toBe(1);
  });

  it('returns the same successor days after a lost response', async () => {
    const { refreshToken } = await createUser();
    const lostSuccessor = await fetchSuccessor(refreshToken);

    clock.advanceTime({ days: 3 });

    expect(await fetchSuccessor(refreshToken)).toBe(lostSuccessor);
  });

  it('ends the session when a token is reused after its successor', async () => {
    const { refreshToken } = await createUser();
    const newestToken = await fetchSuccessor(await fetchSuccessor(refreshToken));

    const response = await refreshSession(refreshToken);

    expectError(response, 401, 'invalid_refresh_token');
    expectError(await refreshSession(newestToken), 401, 'invalid_refresh_token');
  });

  it('refuses a token after 30 unused days', async () => {
    const { refreshToken } = await createUser();

    clock.advanceTime({ days: 30, seconds: 1 });

    expectError(await refreshSession(refreshToken), 401, 'invalid_refresh_token');
  });

  it('counts the 30 days from the last use', async () => {
    const { refreshToken } = await createUser();
    clock.advanceTime({ days: 29 });
    const successor = await fetchSuccessor(refreshToken);

    clock.advanceTime({ days: 29 });

    expect((await refreshSession(successor)).status).toBe(200);
  });

  it('refuses a truncated token without ending the session', async () => {
    const { refreshToken } = await createUser();

    const response = await refreshSession(refreshToken.slice(0, -1));

    expectError(response, 401, 'invalid_refresh_token');
    expect((await refreshSession(refreshToken)).status).toBe(200);
  });

  it('needs AUTH_SECRET as well as the database', async () => {
    const body = { refresh_token: (await createUser()).refreshToken };
    const instance = await startInstance({ AUTH_SECRET: 'x'.repeat(32) });

    const response = await request({ instance }).post('/auth/refresh').send(body);

    expectError(response, 401, 'invalid_refresh_token');
  });

  it('stores no token', async () => {
    const successor = await fetchSuccessor((await createUser()).refreshToken);

    expect(await dumpDatabase()).not.toContain(successor.slice(-20));
  });
});

describe('POST /auth/logout', () => {
  it('ends that session and no other', async () => {
    const user = await createUser();
    const otherSession = await signIn(user);

    await signOut(user.refreshToken).expect(204);

    expectError(await refreshSession(user.refreshToken), 401, 'invalid_refresh_token');
    expect((await refreshSession(otherSession.refreshToken)).status).toBe(200);
  });

  it('succeeds for a session that has already ended', async () => {
    const { refreshToken } = await createUser();
    await signOut(refreshToken);

    expect((await signOut(refreshToken)).status).toBe(204);
  });
});
