import { describe, expect, it } from 'vitest';
import { createCompany, inbox, issueAuthorization, runQueuedJobs } from '../support/index.ts';

describe('the issue email', () => {
  it.each([
    ['2031-03-04T23:59:59+01:00', 'Expires: 4 Mar 2031, 22:59 UTC'],
    [null, 'Expires: No end date'],
  ])('states the expiry %s', async (expiresAt, expectedText) => {
    await issueAuthorization((await createCompany()).admin, { expires_at: expiresAt });

    await runQueuedJobs();

    expect(inbox[0].text).toContain(expectedText);
  });
});
