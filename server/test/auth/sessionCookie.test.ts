import { describe, expect, it } from 'vitest';
import {
  createUser,
  expectError,
  PASSWORD,
  request,
  requestAs,
  signInWithPassword,
  startInstance,
} from '../support/index.ts';

function postWithCookieTransport(path, options = {}) {
  return request(options).post(path).set('X-Session-Transport', 'cookie');
}

async function signInWithCookie(options = {}) {
  const { email } = await createUser({ password: PASSWORD });
  const credentials = { email, password: PASSWORD };
  const response = await postWithCookieTransport('/auth/login', options).send(credentials);
  const [cookie, ...attributes] = response.headers['set-cookie'][0].split('; ');
  return { body: response.body, cookie, attributes };
}

describe('the session cookie', () => {
  it('is HttpOnly, SameSite=Strict and limited to /auth', async () => {
    const { attributes } = await signInWithCookie();

    expect(attributes).toEqual(
      expect.arrayContaining(['HttpOnly', 'SameSite=Strict', 'Path=/auth']),
    );
  });

  it.each([
    ['https://sentby.test', true],
    ['http://sentby.test', false],
  ])('with PUBLIC_URL %s has Secure: %s', async (publicUrl, isSecure) => {
    const instance = await startInstance({ PUBLIC_URL: publicUrl });

    const { attributes } = await signInWithCookie({ instance });

    expect(attributes.includes('Secure')).toBe(isSecure);
  });

  it('replaces refresh_token in the response', async () => {
    const { body } = await signInWithCookie();

    expect(Object.keys(body)).toEqual(['access_token', 'user']);
  });

  it('rotates on refresh', async () => {
    const { cookie } = await signInWithCookie();

    const response = await postWithCookieTransport('/auth/refresh').set('Cookie', cookie).send({});

    expect(Object.keys(response.body)).toEqual(['access_token', 'user']);
    expect(response.headers['set-cookie'][0]).not.toContain(cookie);
  });

  it('is ignored without the request header', async () => {
    const { cookie } = await signInWithCookie();

    const response = await request().post('/auth/refresh').set('Cookie', cookie).send({});

    expectError(response, 401, 'invalid_refresh_token');
  });

  it('is not set without the request header', async () => {
    const { email } = await createUser({ password: PASSWORD });

    const response = await signInWithPassword(email, PASSWORD).expect(200);

    expect(response.headers).not.toHaveProperty('set-cookie');
  });

  it('is cleared with its session on sign-out', async () => {
    const { cookie, body } = await signInWithCookie();

    const response = await postWithCookieTransport('/auth/logout').set('Cookie', cookie).send({});

    expect(response.headers['set-cookie'][0]).toContain('Expires=Thu, 01 Jan 1970');
    expect((await requestAs({ accessToken: body.access_token }).get('/me')).status).toBe(401);
  });

  // cookie-parser decodes a value that starts with "j:" as JSON.
  it.each(['', '%E0', 'j:{"toString":1}'])('is refused with the value "%s"', async (value) => {
    const cookie = `sentby_refresh_token=${value}`;

    const response = await postWithCookieTransport('/auth/refresh').set('Cookie', cookie).send({});

    expectError(response, 401, 'invalid_refresh_token');
  });
});
