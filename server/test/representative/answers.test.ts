import { describe, expect, it } from 'vitest';
import {
  countStatuses,
  createAuthorization,
  createUser,
  expectError,
  fetchStatus,
  FINAL_STATUSES,
  listEvents,
  NOW,
  ONE_MINUTE_AGO,
  requestAs,
  runConcurrently,
} from '../support/index.ts';

describe.each([
  { action: 'accept', expectedStatus: 'active', expectedKind: 'accepted' },
  { action: 'reject', expectedStatus: 'rejected', expectedKind: 'rejected' },
])('answering with $action', ({ action, expectedStatus, expectedKind }) => {
  function sendAnswer(user, { id }) {
    return requestAs(user).post(`/authorizations/${id}/${action}`);
  }

  it(`makes a pending authorization ${expectedStatus}`, async () => {
    const representative = await createUser();
    const authorization = await createAuthorization({ representative });

    const response = await sendAnswer(representative, authorization);

    expect(response.body).toMatchObject({
      effective_status: expectedStatus,
      responded_at: NOW.toISOString(),
    });
    expect(await fetchStatus(authorization)).toBe(expectedStatus);
  });

  it('succeeds and records an event for only one of concurrent requests', async () => {
    const representative = await createUser();
    const authorization = await createAuthorization({ representative });

    const responses = await runConcurrently(5, () => sendAnswer(representative, authorization));

    expect(countStatuses(responses)).toEqual({ 200: 1, 409: 4 });
    expect(await listEvents(authorization)).toMatchObject([
      { kind: expectedKind, at: NOW, actorUserId: representative.id },
    ]);
  });

  it.each(['active', ...FINAL_STATUSES] as const)('is refused while %s', async (status) => {
    const representative = await createUser();
    const authorization = await createAuthorization({ status, representative });

    const response = await sendAnswer(representative, authorization);

    expectError(response, 409, 'invalid_transition');
    expect(await fetchStatus(authorization)).toBe(status);
  });

  it('is refused when the authorization expired while pending', async () => {
    const representative = await createUser();
    const authorization = await createAuthorization({ representative, expiresAt: ONE_MINUTE_AGO });

    expectError(await sendAnswer(representative, authorization), 409, 'invalid_transition');
  });

  it("returns 404 for another user's authorization", async () => {
    const authorization = await createAuthorization({ representative: await createUser() });

    const response = await sendAnswer(await createUser(), authorization);

    expectError(response, 404, 'not_found');
    expect(await fetchStatus(authorization)).toBe('pending');
  });

  it("returns 404 for the issuing company's admin", async () => {
    const authorization = await createAuthorization();

    expectError(await sendAnswer(authorization.company.admin, authorization), 404, 'not_found');
  });
});
