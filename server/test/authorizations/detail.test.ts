import { describe, expect, it } from 'vitest';
import { addDuration } from '../../src/lib/time.ts';
import {
  createAuthorization,
  createUser,
  FINAL_STATUSES,
  NOW,
  requestAs,
  uploadPhoto,
} from '../support/index.ts';

async function fetchDetail({ id, company }) {
  const response = await requestAs(company.admin).get(`/company/authorizations/${id}`).expect(200);
  return response.body;
}

describe('GET /company/authorizations/:id', () => {
  it("shows the representative's current photo while active", async () => {
    const representative = await createUser();
    const authorization = await createAuthorization({ status: 'active', representative });

    const { body: profile } = await uploadPhoto(representative).expect(200);

    expect((await fetchDetail(authorization)).rep_photo_url).toBe(profile.photo_url);
  });

  it.each(['pending', ...FINAL_STATUSES] as const)('omits the photo while %s', async (status) => {
    const representative = await createUser({ photoKey: 'photos/maya.jpg' });
    const authorization = await createAuthorization({ status, representative });

    expect((await fetchDetail(authorization)).rep_photo_url).toBeNull();
  });

  it.each([
    { status: 'active', days: 13, expiresSoon: true },
    { status: 'pending', days: 13, expiresSoon: true },
    { status: 'active', days: 15, expiresSoon: false },
    { status: 'active', days: -0.5, expiresSoon: false },
    { status: 'revoked', days: 13, expiresSoon: false },
  ] as const)(
    'has expires_soon $expiresSoon when $status with an expiry in $days days',
    async ({ status, days, expiresSoon }) => {
      const expiresAt = addDuration(NOW, { days });
      const authorization = await createAuthorization({ status, expiresAt });

      expect((await fetchDetail(authorization)).expires_soon).toBe(expiresSoon);
    },
  );

  it('has expires_soon false without an expiry', async () => {
    const authorization = await createAuthorization({ status: 'active', expiresAt: null });

    expect((await fetchDetail(authorization)).expires_soon).toBe(false);
  });
});
