import { expect, it } from 'vitest';
import { context, createAuthorization, request } from '../support/index.ts';

it("gives the operator's address", async () => {
  const response = await request().get('/privacy').expect(200);

  expect(response.text).toContain(`href="mailto:${context.config.supportEmail}"`);
});

it('has an anchor for deleting an account', async () => {
  const response = await request().get('/privacy');

  expect(response.text).toContain('id="delete-account"');
});

it.each([
  ['the form', async () => '/check'],
  ['a failure', async () => '/check?id=AU-ZZZZ-ZZZZ'],
  ['a result', async () => `/check?id=${(await createAuthorization()).publicId}`],
])('is linked from %s', async (_state, getPath) => {
  const response = await request().get(await getPath());

  expect(response.text).toContain('href="/privacy"');
});
