import { describe, expect, it } from 'vitest';
import {
  createAuthorization,
  createUser,
  downloadMedia,
  FINAL_STATUSES,
  listEvents,
  NOW,
  requestAs,
  revokeAuthorization,
} from '../support/index.ts';
import {
  changePhoto,
  createAcceptedCard,
  createCardWithPendingPhoto,
  createCardWithPhoto,
  fetchCompanyItem,
  fetchOwnItem,
  fetchVerifiedPhoto,
} from './photoRequests.ts';

describe('a first photo', () => {
  it('is visible at once when it is held at acceptance', async () => {
    const card = await createCardWithPhoto();

    expect(await fetchVerifiedPhoto(card)).toBe(card.firstUrl);
  });

  it('is visible at once when it is added after acceptance', async () => {
    const card = await createAcceptedCard({ representative: await createUser() });

    const photoUrl = await changePhoto(card);

    expect(await fetchVerifiedPhoto(card)).toBe(photoUrl);
  });

  it('is the one held at acceptance, however often it changed before', async () => {
    const representative = await createUser();
    const authorization = await createAuthorization({ representative });
    await changePhoto({ representative });
    const photoUrl = await changePhoto({ representative });

    await requestAs(representative).post(`/authorizations/${authorization.id}/accept`);

    expect(await fetchVerifiedPhoto(authorization)).toBe(photoUrl);
  });

  it('is visible when its upload races the acceptance', { repeats: 5 }, async () => {
    const representative = await createUser();
    const authorization = await createAuthorization({ representative });

    const [photoUrl] = await Promise.all([
      changePhoto({ representative }),
      requestAs(representative).post(`/authorizations/${authorization.id}/accept`).expect(200),
    ]);

    expect(await fetchVerifiedPhoto(authorization)).toBe(photoUrl);
  });

  it('needs no review, as the representative is told', async () => {
    const card = await createAcceptedCard({ representative: await createUser() });

    expect(await fetchOwnItem(card)).toMatchObject({
      photo_status: 'none',
      requires_photo_review: false,
    });
  });
});

describe('a changed photo', () => {
  it('leaves verifiers the earlier one', async () => {
    const card = await createCardWithPendingPhoto();

    expect(await fetchVerifiedPhoto(card)).toBe(card.firstUrl);
    expect((await downloadMedia(card.firstUrl)).status).toBe(200);
  });

  it('is shown to the company beside the earlier one', async () => {
    const card = await createCardWithPendingPhoto();

    expect(await fetchCompanyItem(card)).toMatchObject({
      photo_status: 'pending_review',
      rep_photo_url: card.firstUrl,
      pending_photo_url: card.pendingUrl,
      pending_photo_added_at: NOW.toISOString(),
    });
  });

  it("is pending in the representative's list", async () => {
    const card = await createCardWithPendingPhoto();

    expect(await fetchOwnItem(card)).toMatchObject({
      photo_status: 'pending_review',
      rep_photo_url: card.firstUrl,
    });
  });

  it('waits in a second role from the same company', async () => {
    const card = await createCardWithPendingPhoto();

    const secondCard = await createAcceptedCard(card, 'Surveyor');

    expect(await fetchVerifiedPhoto(secondCard)).toBe(card.firstUrl);
  });

  it('still waits after a revocation and a new authorization', async () => {
    const card = await createCardWithPendingPhoto();
    await revokeAuthorization(card);

    const nextCard = await createAcceptedCard(card);

    expect(await fetchCompanyItem(nextCard)).toMatchObject({
      rep_photo_url: null,
      pending_photo_url: card.pendingUrl,
    });
  });

  it('waits when it was uploaded between two authorizations', async () => {
    const card = await createCardWithPhoto();
    await revokeAuthorization(card);
    const photoUrl = await changePhoto(card);

    const nextCard = await createAcceptedCard(card);

    expect(await fetchCompanyItem(nextCard)).toMatchObject({
      rep_photo_url: null,
      pending_photo_url: photoUrl,
    });
  });

  it('waits after a removal, with initials meanwhile', async () => {
    const card = await createCardWithPhoto();
    await requestAs(card.representative).delete('/me/photo');

    const photoUrl = await changePhoto(card);

    expect(await fetchCompanyItem(card)).toMatchObject({
      rep_photo_url: null,
      pending_photo_url: photoUrl,
    });
  });

  it('is announced as needing review after a removal', async () => {
    const card = await createCardWithPhoto();

    await requestAs(card.representative).delete('/me/photo');

    expect(await fetchOwnItem(card)).toMatchObject({
      photo_status: 'none',
      requires_photo_review: true,
    });
  });

  it('leaves a photo that loads when it races an acceptance', { repeats: 5 }, async () => {
    const representative = await createUser();
    await changePhoto({ representative });
    const authorization = await createAuthorization({ representative });

    await Promise.all([
      changePhoto({ representative }),
      requestAs(representative).post(`/authorizations/${authorization.id}/accept`).expect(200),
    ]);

    expect((await downloadMedia(await fetchVerifiedPhoto(authorization))).status).toBe(200);
  });
});

describe('a company without an active authorization', () => {
  it.each(['pending', ...FINAL_STATUSES] as const)(
    'sees no photo on one that is %s',
    async (status) => {
      const { company, representative, ...card } = await createCardWithPendingPhoto();
      await revokeAuthorization({ ...card, company });

      const authorization = await createAuthorization({ company, representative, status });

      expect(await fetchCompanyItem(authorization)).toMatchObject({
        photo_status: 'none',
        rep_photo_url: null,
        pending_photo_url: null,
      });
    },
  );

  it('learns nothing of a change', async () => {
    const card = await createCardWithPhoto();
    await revokeAuthorization(card);

    await changePhoto(card);

    expect((await listEvents(card)).at(-1).kind).toBe('revoked');
  });

  it('shows an unchanged photo again on its next authorization', async () => {
    const card = await createCardWithPhoto();
    await revokeAuthorization(card);

    expect(await fetchVerifiedPhoto(await createAcceptedCard(card))).toBe(card.firstUrl);
  });
});
