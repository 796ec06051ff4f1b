import { beforeEach, expect, it, vi } from 'vitest';
import { api } from '../src/api/client';
import { getData } from '../src/api/request';
import { getSession, setSession } from '../src/api/session';

vi.hoisted(() => vi.stubGlobal('location', { origin: 'http://localhost' }));

function createSession(accessToken, userId = 'first-user') {
  return { access_token: accessToken, user: { id: userId } };
}

function createErrorResponse(status, code, headers = {}) {
  return Response.json({ code, message: code }, { status, headers });
}

/** Accepts only the access token "fresh", and answers a refresh with `respondToRefresh`. */
function stubServer(respondToRefresh) {
  const refresh = vi.fn(respondToRefresh);
  vi.stubGlobal('fetch', async (request) => {
    if (request.url.endsWith('/auth/refresh')) return refresh();
    return request.headers.get('Authorization') === 'Bearer fresh'
      ? Response.json({ body: await request.text() })
      : createErrorResponse(401, 'unauthenticated');
  });
  return refresh;
}

beforeEach(() => setSession(createSession('expired')));

it('resends the request body after refreshing an expired access token', async () => {
  stubServer(() => Response.json(createSession('fresh')));

  const response = await getData(api.PUT('/company', { body: { name: 'Northgate' } }));

  expect(response).toEqual({ body: '{"name":"Northgate"}' });
});

it('refreshes once for five concurrent 401 responses', async () => {
  const refresh = stubServer(() => Response.json(createSession('fresh')));

  await Promise.all(Array.from({ length: 5 }, () => api.GET('/company')));

  expect(refresh).toHaveBeenCalledOnce();
});

it('ends the session when the refresh token is refused', async () => {
  stubServer(() => createErrorResponse(401, 'invalid_refresh_token'));

  await expect(api.GET('/company')).rejects.toMatchObject({ code: 'unauthenticated' });

  expect(getSession()).toBeNull();
});

it.each([
  ['network_error', () => Promise.reject(new TypeError('Failed to fetch'))],
  ['database_unavailable', () => createErrorResponse(503, 'database_unavailable')],
  ['unexpected_response', () => new Response('<h1>Proxy login</h1>', { status: 401 })],
])('keeps the session when the refresh fails with %s', async (code, respondToRefresh) => {
  stubServer(respondToRefresh);

  await expect(api.GET('/company')).rejects.toMatchObject({ code });

  expect(getSession()).not.toBeNull();
});

it('does not resend a request when the refresh returns another user', async () => {
  stubServer(() => Response.json(createSession('fresh', 'second-user')));

  await expect(api.DELETE('/company')).rejects.toMatchObject({ code: 'unauthenticated' });
});

it('reads Retry-After into the error', async () => {
  vi.stubGlobal('fetch', async () =>
    createErrorResponse(429, 'rate_limited', { 'Retry-After': '42' }),
  );

  await expect(api.GET('/company')).rejects.toMatchObject({ retryAfterSeconds: 42 });
});

it('reports a timeout as network_error', async ({ onTestFinished }) => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  vi.stubGlobal('fetch', async (_request, { signal }) => {
    vi.runAllTimers();
    signal.throwIfAborted();
  });

  await expect(api.GET('/company')).rejects.toMatchObject({ code: 'network_error' });
});
