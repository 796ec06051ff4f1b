import { describe, expect, it } from 'vitest';
import {
  clock,
  createAuthorization,
  fetchStatus,
  NOW,
  ONE_MINUTE_AGO,
  OPEN_STATUSES,
  TOMORROW,
} from '../support/index.ts';

describe('effective status', () => {
  it.each(['pending', 'active', 'rejected', 'revoked'] as const)(
    'is the stored status %s before the expiry',
    async (status) => {
      const authorization = await createAuthorization({ status, expiresAt: TOMORROW });

      expect(await fetchStatus(authorization)).toBe(status);
    },
  );

  it.each(OPEN_STATUSES)('is expired when %s and expires_at is in the past', async (status) => {
    const authorization = await createAuthorization({ status, expiresAt: ONE_MINUTE_AGO });

    expect(await fetchStatus(authorization)).toBe('expired');
  });

  it.each(['rejected', 'revoked'] as const)('stays %s after the expiry', async (status) => {
    const authorization = await createAuthorization({ status, expiresAt: ONE_MINUTE_AGO });

    expect(await fetchStatus(authorization)).toBe(status);
  });

  it('changes to expired one millisecond after expires_at', async () => {
    const authorization = await createAuthorization({ status: 'active', expiresAt: NOW });

    const statusAtExpiry = await fetchStatus(authorization);
    clock.advanceTime({ milliseconds: 1 });
    const statusAfterExpiry = await fetchStatus(authorization);

    expect([statusAtExpiry, statusAfterExpiry]).toEqual(['active', 'expired']);
  });

  it('stays active without an expiry', async () => {
    const authorization = await createAuthorization({ status: 'active', expiresAt: null });

    clock.advanceTime({ years: 50 });

    expect(await fetchStatus(authorization)).toBe('active');
  });
});
