import { describe, expect, it } from 'vitest';
import {
  clock,
  createAuthorization,
  createCompany,
  createUser,
  fetchStatus,
  FINAL_STATUSES,
  OPEN_STATUSES,
  request,
  requestAs,
  revokeAuthorization,
  runConcurrently,
  signIn,
  TOMORROW,
  uploadPhoto,
} from '../support/index.ts';

async function fetchIds(company, filter) {
  const response = await requestAs(company.admin)
    .get('/company/authorizations')
    .query({ filter })
    .expect(200);
  return response.body.items.map(({ id }) => id);
}

function reportVisit({ publicId }, reason) {
  return request().post(`/verify/${publicId}/reports`).send({ reason }).expect(202);
}

/** Returns a company with one match for each filter, and one authorization that matches none. */
async function createTeam() {
  const company = await createCompany();
  const createCard = async (photoKey) => {
    const representative = await createUser({ photoKey });
    return {
      ...(await createAuthorization({ company, status: 'active', representative })),
      representative,
    };
  };
  const matches = {
    reported: await createAuthorization({ company, repName: 'Noor Haddad' }),
    photo_pending_review: await createCard('photos/first.jpg'),
    expiring_soon: await createAuthorization({ company, expiresAt: TOMORROW }),
    email_failed: await createAuthorization({ company, emailStatus: 'failed' }),
    no_photo: await createCard(null),
  };
  await createCard('photos/approved.jpg');
  await reportVisit(matches.reported, 'misconduct');
  await uploadPhoto(matches.photo_pending_review.representative);
  return { company, matches };
}

describe.each(['reported', 'photo_pending_review', 'expiring_soon', 'email_failed', 'no_photo'])(
  'the filter %s',
  (filter) => {
    it('lists only its matches', async () => {
      const { company, matches } = await createTeam();

      expect(await fetchIds(company, filter)).toEqual([matches[filter].id]);
    });

    it('applies to Select all', async () => {
      const { company, matches } = await createTeam();

      const { body } = await requestAs(company.admin)
        .get('/company/authorization-ids')
        .query({ filter });

      expect(body.ids).toEqual([matches[filter].id]);
    });
  },
);

describe('the counts', () => {
  it('apply a filter to the statuses but not to the other filters', async () => {
    const { company } = await createTeam();

    const { body } = await requestAs(company.admin).get('/company/status-counts?filter=no_photo');

    expect(body).toMatchObject({
      total: 1,
      active: 1,
      pending: 0,
      filters: {
        reported: 1,
        photo_pending_review: 1,
        expiring_soon: 1,
        email_failed: 1,
        no_photo: 1,
      },
    });
  });

  it('apply a search to the filters', async () => {
    const { company } = await createTeam();

    const { body } = await requestAs(company.admin).get('/company/status-counts?search=noor');

    expect(body.filters).toEqual({
      reported: 1,
      photo_pending_review: 0,
      expiring_soon: 0,
      email_failed: 0,
      no_photo: 0,
    });
  });

  it('leave out a revoked authorization, on which an admin cannot act', async () => {
    const { company } = await createAuthorization({
      status: 'revoked',
      representative: await createUser(),
      expiresAt: TOMORROW,
      emailStatus: 'failed',
    });

    const { body } = await requestAs(company.admin).get('/company/status-counts');

    expect(body.filters).toMatchObject({ expiring_soon: 0, email_failed: 0, no_photo: 0 });
  });
});

describe('a reported authorization', () => {
  it.each(FINAL_STATUSES)('is one that was checked while %s', async (status) => {
    const authorization = await createAuthorization({ status });

    await runConcurrently(2, () => fetchStatus(authorization));

    expect(await fetchIds(authorization.company, 'reported')).toEqual([authorization.id]);
  });

  it.each(OPEN_STATUSES)(
    'is not one that was checked while %s, and then revoked',
    async (status) => {
      const authorization = await createAuthorization({ status });

      await fetchStatus(authorization);
      await revokeAuthorization(authorization);

      expect(await fetchIds(authorization.company, 'reported')).toEqual([]);
    },
  );

  it('is not one that was reported to the operator', async () => {
    const authorization = await createAuthorization();

    await reportVisit(authorization, 'fake_company');

    expect(await fetchIds(authorization.company, 'reported')).toEqual([]);
  });

  it.each([
    [29, true],
    [31, false],
  ])('after %i days has is_reported %s', async (days, isReported) => {
    const authorization = await createAuthorization();
    await reportVisit(authorization, 'misconduct');
    clock.advanceTime({ days });
    const admin = await signIn(authorization.company.admin);

    const { body } = await requestAs(admin).get(`/company/authorizations/${authorization.id}`);

    expect(body.is_reported).toBe(isReported);
  });
});
