import { describe, expect, it } from 'vitest';
import {
  clock,
  countStatuses,
  createAuthorization,
  createCompany,
  expectError,
  FINAL_STATUSES,
  inbox,
  issueAuthorization,
  listMail,
  requestAs,
  runConcurrently,
  runQueuedJobs,
} from '../support/index.ts';

function resendMail({ id, company }) {
  return requestAs(company.admin).post(`/company/authorizations/${id}/resend`);
}

describe('POST /company/authorizations/:id/resend', () => {
  it('sends a failed email again', async () => {
    const authorization = await createAuthorization({ emailStatus: 'failed' });

    const response = await resendMail(authorization);
    await runQueuedJobs();

    expect(response.body.email_status).toBe('pending');
    expect(listMail(authorization.repEmail)).toHaveLength(1);
  });

  it('accepts only one of concurrent requests', async () => {
    const authorization = await createAuthorization();

    const responses = await runConcurrently(5, () => resendMail(authorization));

    expect(countStatuses(responses)).toEqual({ 200: 1, 429: 4 });
  });

  it('has a cooldown that ends after Retry-After', async () => {
    const authorization = await createAuthorization();
    await resendMail(authorization);

    const refusal = await resendMail(authorization);
    clock.advanceTime({ seconds: Number(refusal.headers['retry-after']) });

    expectError(refusal, 429, 'resend_cooldown');
    expect((await resendMail(authorization)).status).toBe(200);
  });

  it('sends one email when the first is still queued', async () => {
    const company = await createCompany();
    const { body } = await issueAuthorization(company.admin);

    await resendMail({ id: body.id, company }).expect(200);
    await runQueuedJobs();

    expect(inbox).toHaveLength(1);
  });

  it.each(['active', ...FINAL_STATUSES] as const)('is refused while %s', async (status) => {
    expectError(await resendMail(await createAuthorization({ status })), 409, 'invalid_transition');
  });
});
