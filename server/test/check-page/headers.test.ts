import { describe, expect, it } from 'vitest';
import { createAuthorization, request } from '../support/index.ts';

describe.each([
  ['the form', async () => '/check'],
  ['an invalid ID', async () => '/check?id=0'],
  ['an unknown ID', async () => '/check?id=AU-ZZZZ-ZZZZ'],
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

  it('sets no cookie', async () => {
    const path = await getPath();

    const response = await request().get(path);

    expect(response.headers).not.toHaveProperty('set-cookie');
  });
});

it.each(['woff2', 'js', 'svg'])("lets the browser cache the page's %s file", async (extension) => {
  const page = await request().get('/check');
  const [assetPath] = new RegExp(`/assets/[\\w-]+\\.${extension}`).exec(page.text);

  const response = await request().get(assetPath);

  expect(response.headers['cache-control']).toContain('immutable');
});
