import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';
import { authorizationEvents } from '../../src/database/schema/authorizations.ts';
import { createAuthorization, createUser, database, request, TOMORROW } from '../support/index.ts';

it("redirects the site's root to the page", async () => {
  const response = await request().get('/');

  expect(response.status).toBe(302);
  expect(response.headers.location).toBe('/check');
});

it('shows the ID form when a browser requests an unknown path', async () => {
  const response = await request().get('/chek').accept('text/html,*/*;q=0.8');

  expect(response.status).toBe(404);
  expect(response.text).toContain('action="/check"');
});

it.each([
  ['active', 'Active'],
  ['pending', 'Pending'],
  ['revoked', 'Revoked'],
  ['rejected', 'Rejected'],
  ['expired', 'Expired'],
] as const)('renders the %s status', async (status, label) => {
  const { publicId } = await createAuthorization({ status });

  const response = await request().get(`/check?id=${publicId}`);

  expect(response.status).toBe(200);
  expect(response.text).toContain(`<h1>${label}</h1>`);
});

it.each([
  ['active', 'Expires'],
  ['pending', 'Expires'],
  ['revoked', 'Was due to end'],
  ['rejected', 'Was due to end'],
] as const)('labels the expiry of a %s authorization "%s"', async (status, label) => {
  const { publicId } = await createAuthorization({ status, expiresAt: TOMORROW });

  const response = await request().get(`/check?id=${publicId}`);

  expect(response.text).toContain(`>${label}</dt>`);
});

it('names the zone of each time', async () => {
  const { publicId } = await createAuthorization({ expiresAt: TOMORROW });

  const { text } = await request().get(`/check?id=${publicId}`);

  expect(text).toContain('Jun 14, 2030 (UTC)');
  expect(text).toMatch(/Jun 16, 2030, 12:00\sPM UTC/);
  expect(text).toMatch(/on Jun 15, 2030 at 12:00:00\sPM UTC/);
});

it("omits a former representative's email, photo and revoke reason", async () => {
  const representative = await createUser({ photoKey: 'photos/maya.jpg' });
  const { publicId } = await createAuthorization({
    status: 'revoked',
    revokeReason: 'Misconduct',
    representative,
  });

  const { text } = await request().get(`/check?id=${publicId}`).expect(200);

  expect(text).not.toContain(representative.email);
  expect(text).not.toContain('photos/maya.jpg');
  expect(text).not.toContain('Misconduct');
});

it('records one viewed_by_verifier event', async () => {
  const { id, publicId } = await createAuthorization();

  await request().get(`/check?id=${publicId}`);

  const events = await database
    .select()
    .from(authorizationEvents)
    .where(eq(authorizationEvents.authorizationId, id));
  expect(events).toMatchObject([{ kind: 'viewed_by_verifier' }]);
});
