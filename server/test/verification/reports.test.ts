import { describe, expect, it } from 'vitest';
import {
  clock,
  countStatuses,
  createAdmin,
  createAuthorization,
  createVerifiedCompany,
  dumpDatabase,
  environment,
  expectError,
  fetchStatus,
  generateClientIp,
  inbox,
  listEvents,
  request,
  runConcurrently,
  runQueuedJobs,
} from '../support/index.ts';

function sendReport({ publicId }, body, clientIp = generateClientIp()) {
  return request({ clientIp }).post(`/verify/${publicId}/reports`).send(body);
}

async function listRecipients() {
  await runQueuedJobs();
  return inbox.flatMap((mail) => mail.recipients).toSorted();
}

describe.each(['identity_mismatch', 'misconduct', 'inactive_authorization'])(
  'a report of %s',
  (reason) => {
    it("is emailed to each of the company's admins", async () => {
      const authorization = await createAuthorization();
      const admins = [authorization.company.admin, await createAdmin(authorization.company)];

      await sendReport(authorization, { reason }).expect(202);

      expect(await listRecipients()).toEqual(admins.map(({ email }) => email).toSorted());
    });

    it('is recorded in the history', async () => {
      const authorization = await createAuthorization();

      await sendReport(authorization, { reason });

      expect(await listEvents(authorization)).toMatchObject([
        { kind: 'reported', reportReason: reason },
      ]);
    });
  },
);

describe.each(['fake_company', 'impersonation', 'offensive_content'])(
  'a report of %s',
  (reason) => {
    it('is emailed only to the operator', async () => {
      await sendReport(await createAuthorization(), { reason }).expect(202);

      expect(await listRecipients()).toEqual([environment.SUPPORT_EMAIL]);
    });

    it('is absent from the history', async () => {
      const authorization = await createAuthorization();

      await sendReport(authorization, { reason }).expect(202);

      expect(await listEvents(authorization)).toEqual([]);
    });
  },
);

describe('a report of impersonation', () => {
  it('names the confirmed domain', async () => {
    const { domain } = await createVerifiedCompany();

    await sendReport(await createAuthorization(), { reason: 'impersonation', domain });
    await runQueuedJobs();

    expect(inbox[0].text).toContain(`They said they were from ${domain}`);
  });

  it('stores no other domain, which would be free text', async () => {
    const body = { reason: 'impersonation', domain: 'click-here.example' };

    await sendReport(await createAuthorization(), body).expect(202);

    expect(await dumpDatabase()).not.toContain(body.domain);
  });
});

describe('POST /verify/:publicId/reports', () => {
  const body = { reason: 'misconduct' };

  it('changes no status', async () => {
    const authorization = await createAuthorization({ status: 'active' });

    await sendReport(authorization, body).expect(202);

    expect(await fetchStatus(authorization)).toBe('active');
  });

  it("does not store the verifier's IP address", async () => {
    await sendReport(await createAuthorization(), body, '203.0.113.77').expect(202);

    expect(await dumpDatabase()).not.toContain('203.0.113.77');
  });

  it('answers 404 for an unknown ID', async () => {
    expectError(await sendReport({ publicId: 'AU-ZZZZ-ZZZZ' }, body), 404, 'not_found');
  });

  it('allows a network 5 reports', async () => {
    const [authorization, clientIp] = [await createAuthorization(), generateClientIp()];

    const responses = await runConcurrently(7, () => sendReport(authorization, body, clientIp));

    expect(countStatuses(responses)).toEqual({ 202: 5, 429: 2 });
  });

  it('emails each recipient once for concurrent reports', async () => {
    const authorization = await createAuthorization();
    const reasons = ['misconduct', 'identity_mismatch', 'fake_company', 'offensive_content'];

    await Promise.all(reasons.map((reason) => sendReport(authorization, { reason }).expect(202)));

    expect(await listRecipients()).toEqual([
      authorization.company.admin.email,
      environment.SUPPORT_EMAIL,
    ]);
  });

  it('emails again an hour after the last email, despite reports in between', async () => {
    const authorization = await createAuthorization();

    for (let reportIndex = 0; reportIndex < 3; reportIndex++) {
      await sendReport(authorization, body).expect(202);
      clock.advanceTime({ minutes: 40 });
    }

    expect(await listRecipients()).toHaveLength(2);
  });
});
