import { describe, expect, it } from 'vitest';
import { createAuthorization, request } from '../support/index.ts';

describe.each([
  ['the form', async () => '/check'],
  ['an invalid ID', async () => '/check?id=0'],
  ['an unknown ID', async () => '/check?id=AU-ZZZZ-ZZZZ'],
  ['an unconfirmed domain', async () => '/check/unconfirmed.example'],
  ['a result', async () => `/check?id=${(await createAuthorization()).publicId}`],
])('%s', (_state, getPath) => {
  it.each([
    ['cache-control', 'no-store'],
    ['x-robots-tag', 'noindex'],
    ['referrer-policy', 'no-referrer'],
    ['x-frame-options', 'DENY'],
    ['content-security-policy', "frame-ancestors 'none'"],
    ['content-encoding', 'gzip'],
  ])('has %s: %s', async (name, value) => {
    const path = await getPath();

    const response = await request().get(path);

    expect(response.headers[name]).toContain(value);
  });

  it('sets one short-lived HttpOnly cookie', async () => {
    const path = await getPath();

    const response = await request().get(path);

    expect(response.headers['set-cookie']).toEqual([
      expect.stringMatching(/; Max-Age=10;.*; HttpOnly/),
    ]);
  });
});

it("changes the cookie's value in each response to one browser", async () => {
  const browser = request();

  const responses = [await browser.get('/check'), await browser.get('/check')];

  const [first, second] = responses.map(({ headers }) => headers['set-cookie'][0].split(';')[0]);
  expect(second).not.toBe(first);
});

it.each(['woff2', 'js', 'svg'])("lets the browser cache the page's %s file", async (extension) => {
  const page = await request().get('/check');
  const [assetPath] = new RegExp(`/assets/[\\w-]+\\.${extension}`).exec(page.text);

  const response = await request().get(assetPath);

  expect(response.headers['cache-control']).toContain('immutable');
});
