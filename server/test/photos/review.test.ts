import { describe, expect, it } from 'vitest';
import {
  createCompany,
  createUser,
  downloadMedia,
  expectError,
  listEvents,
  listMail,
  requestAs,
  revokeAuthorization,
  runConcurrently,
  runQueuedJobs,
} from '../support/index.ts';
import {
  changePhoto,
  createAcceptedCard,
  createCardWithPendingPhoto,
  createCardWithPhoto,
  fetchOwnItem,
  fetchVerifiedPhoto,
  reviewPhoto,
} from './photoRequests.ts';

describe('approving a photo', () => {
  it('shows it in each of the roles from that company', async () => {
    const card = await createCardWithPendingPhoto();
    const secondCard = await createAcceptedCard(card, 'Surveyor');

    await reviewPhoto(card, 'approve', card.pendingUrl).expect(200);

    expect(await fetchVerifiedPhoto(card)).toBe(card.pendingUrl);
    expect(await fetchVerifiedPhoto(secondCard)).toBe(card.pendingUrl);
  });

  it('leaves another company the earlier photo', async () => {
    const card = await createCardWithPhoto();
    const otherCard = await createAcceptedCard({ representative: card.representative });

    await reviewPhoto(card, 'approve', await changePhoto(card)).expect(200);

    expect(await fetchVerifiedPhoto(otherCard)).toBe(card.firstUrl);
    expect((await downloadMedia(card.firstUrl)).status).toBe(200);
  });

  it('is refused when the photo changed after the admin looked', async () => {
    const card = await createCardWithPendingPhoto();
    await changePhoto(card);

    const response = await reviewPhoto(card, 'approve', card.pendingUrl);

    expectError(response, 409, 'photo_changed');
    expect(await fetchVerifiedPhoto(card)).toBe(card.firstUrl);
  });

  it('is refused after another admin declined it', async () => {
    const card = await createCardWithPendingPhoto();
    await reviewPhoto(card, 'decline', card.pendingUrl);

    expectError(await reviewPhoto(card, 'approve', card.pendingUrl), 409, 'photo_changed');
  });

  it('is refused once the authorization has ended', async () => {
    const card = await createCardWithPendingPhoto();
    await revokeAuthorization(card);

    expectError(await reviewPhoto(card, 'approve', card.pendingUrl), 409, 'photo_changed');
  });

  it("is refused for another company's admin", async () => {
    const { id, pendingUrl } = await createCardWithPendingPhoto();

    const response = await reviewPhoto(
      { id, company: await createCompany() },
      'approve',
      pendingUrl,
    );

    expectError(response, 404, 'not_found');
  });

  it('is recorded once when it is sent twice', async () => {
    const card = await createCardWithPendingPhoto();

    await runConcurrently(2, () => reviewPhoto(card, 'approve', card.pendingUrl).expect(200));

    expect((await listEvents(card)).filter(({ kind }) => kind === 'photo_approved')).toHaveLength(
      1,
    );
  });
});

describe('declining a photo', () => {
  it('keeps the earlier one when the pending one is declined', async () => {
    const card = await createCardWithPendingPhoto();

    await reviewPhoto(card, 'decline', card.pendingUrl).expect(200);

    expect(await fetchOwnItem(card)).toMatchObject({
      photo_status: 'declined',
      rep_photo_url: card.firstUrl,
    });
  });

  it('shows initials when the visible one is declined', async () => {
    const card = await createCardWithPhoto();

    await reviewPhoto(card, 'decline', card.firstUrl).expect(200);

    expect(await fetchVerifiedPhoto(card)).toBeNull();
  });

  it('keeps the pending one waiting when the visible one is declined', async () => {
    const card = await createCardWithPendingPhoto();

    const { body } = await reviewPhoto(card, 'decline', card.firstUrl);

    expect(body).toMatchObject({ rep_photo_url: null, pending_photo_url: card.pendingUrl });
  });

  it.each([
    ['another upload', changePhoto],
    ['another role', (card) => createAcceptedCard(card, 'Surveyor')],
  ])('keeps the initials after %s', async (_description, act) => {
    const card = await createCardWithPhoto();
    await reviewPhoto(card, 'decline', card.firstUrl);

    await act(card);

    expect(await fetchVerifiedPhoto(card)).toBeNull();
  });

  it("leaves it in the representative's profile", async () => {
    const card = await createCardWithPhoto();

    await reviewPhoto(card, 'decline', card.firstUrl);

    expect((await downloadMedia(card.firstUrl)).status).toBe(200);
  });

  it.each([
    ['pendingUrl', 'still see your earlier photo'],
    ['firstUrl', 'see your initials'],
  ])(
    'emails the representative what people see after declining %s',
    async (field, expectedText) => {
      const card = await createCardWithPendingPhoto();

      await reviewPhoto(card, 'decline', card[field]);
      await runQueuedJobs();

      expect(listMail(card.repEmail)).toMatchObject([
        {
          subject: `${card.company.name} declined your photo`,
          text: expect.stringContaining(expectedText),
        },
      ]);
    },
  );
});

describe('the history of photos', () => {
  it('records each step with its actor', async () => {
    const card = await createCardWithPendingPhoto();
    const [userId, adminId] = [card.representative.id, card.company.admin.id];

    await reviewPhoto(card, 'approve', card.pendingUrl);
    await reviewPhoto(card, 'decline', card.pendingUrl);
    await requestAs(card.representative).delete('/me/photo');

    expect(await listEvents(card)).toMatchObject([
      { kind: 'accepted' },
      { kind: 'photo_added', actorUserId: userId },
      { kind: 'photo_changed', actorUserId: userId },
      { kind: 'photo_approved', actorUserId: adminId },
      { kind: 'photo_declined', actorUserId: adminId },
      { kind: 'photo_removed', actorUserId: userId },
    ]);
  });

  it('records no removal when there was no photo', async () => {
    const card = await createAcceptedCard({ representative: await createUser() });

    await requestAs(card.representative).delete('/me/photo');

    expect(await listEvents(card)).toMatchObject([{ kind: 'accepted' }]);
  });
});
