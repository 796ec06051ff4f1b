import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';

import { USER_KEY_PREFIX } from '@/lib/api/queryClient';
import { createDependencies } from '@/lib/dependencies';
import { listAuthorizations } from '@/services/authorizationApi';
import { setUpApiServer } from '@/test/support/apiServer';
import { createFakeDevice } from '@/test/support/fakeDevice';

const server = setUpApiServer();

function startSession() {
  const device = createFakeDevice();
  const { session, authenticatedApi, queryClient } = createDependencies(server.url, device);
  const tokens = server.state.createSession(server.addUser());
  session.start(tokens);
  return {
    session,
    tokens,
    queryClient,
    sendRequest: () => listAuthorizations(authenticatedApi),
    readSecureStorage: () => [...device.secureStorage.items.values()].join(),
  };
}

it('persists the refresh token in secure storage only', async () => {
  const { tokens, readSecureStorage } = startSession();

  expect(readSecureStorage()).toContain(tokens.refresh_token);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('does not persist the access token', () => {
  const { tokens, readSecureStorage } = startSession();

  expect(readSecureStorage()).not.toContain(tokens.access_token);
});

it('refreshes once for five simultaneous 401 responses', async () => {
  const { sendRequest } = startSession();
  server.state.usersByAccessToken.clear();

  await Promise.all(Array.from({ length: 5 }, sendRequest));

  expect(server.getRequests('GET /authorizations')).toHaveLength(10);
  expect(server.getRequests('POST /auth/refresh')).toHaveLength(1);
});

it('does not send an expired access token', async () => {
  server.state.accessTokenLifetimeSeconds = 0;
  const { tokens, sendRequest } = startSession();

  await sendRequest();

  expect(server.getRequests('GET /authorizations')[0].accessToken).not.toBe(tokens.access_token);
});

it('persists the rotated refresh token', async () => {
  const { session, readSecureStorage } = startSession();

  await session.refreshAccessToken();

  const [rotatedToken] = server.state.usersByRefreshToken.keys();
  expect(readSecureStorage()).toContain(rotatedToken);
});

it('retries a 401 response only once', async () => {
  server.injectError('GET /authorizations', 401, 'unauthenticated');
  const { sendRequest } = startSession();

  await expect(sendRequest()).rejects.toMatchObject({ code: 'unauthenticated' });

  expect(server.getRequests('GET /authorizations')).toHaveLength(2);
});

it.each([
  ['a dropped connection', 'disconnect'],
  ['a database outage', { status: 503, body: { code: 'database_unavailable', message: '' } }],
  ["a proxy's 401", { status: 401, body: '<h1>Unauthorized</h1>' }],
  ["a captive portal's page", { status: 200, body: '<h1>Guest Wi-Fi</h1>' }],
  ["a captive portal's JSON", { status: 200, body: { captive: true } }],
])('keeps the session when a refresh fails with %s', async (_label, fault) => {
  server.injectFault('POST /auth/refresh', fault);
  const { session, tokens, readSecureStorage } = startSession();

  await expect(session.refreshAccessToken()).rejects.toThrow();

  expect(readSecureStorage()).toContain(tokens.refresh_token);
});

it('ignores a refresh that completes after sign-out', async () => {
  const { session } = startSession();
  const refresh = session.refreshAccessToken();

  await session.end();

  await expect(refresh).rejects.toMatchObject({ code: 'unauthenticated' });
  expect(session.store.getState().user).toBeNull();
});

it("does not retry a previous user's request with the next user's token", async () => {
  const releaseResponses = server.deferResponses('GET /authorizations');
  const { session, sendRequest } = startSession();
  const request = sendRequest();
  await waitFor(() => expect(server.getRequests('GET /authorizations')).toHaveLength(1));

  server.state.endSessions();
  await session.end();
  session.start(server.state.createSession(server.addUser({ email: 'next@example.test' })));
  releaseResponses();

  await expect(request).rejects.toMatchObject({ code: 'unauthenticated' });
});

it('removes cached responses on sign-out', async () => {
  const { session, queryClient } = startSession();
  queryClient.setQueryData([USER_KEY_PREFIX, 'any key'], 'any value');

  await session.end();

  expect(queryClient.getQueryData([USER_KEY_PREFIX, 'any key'])).toBeUndefined();
});

it('starts signed out when secure storage is unreadable', async () => {
  const device = createFakeDevice();
  device.secureStorage.getItem = () => Promise.reject(new Error('Decryption failed'));
  const { session } = createDependencies(server.url, device);

  await session.restore();

  expect(session.store.getState().user).toBeNull();
});
