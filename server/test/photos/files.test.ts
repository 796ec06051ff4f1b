import { describe, expect, it } from 'vitest';
import {
  clock,
  hasMediaFile,
  requestAs,
  revokeAuthorization,
  runScheduledTask,
  TOMORROW,
} from '../support/index.ts';
import {
  changePhoto,
  createAcceptedCard,
  createCardWithPendingPhoto,
  reviewPhoto,
} from './photoRequests.ts';

function checkFilesExist({ firstUrl, pendingUrl }) {
  return { first: hasMediaFile(firstUrl), pending: hasMediaFile(pendingUrl) };
}

describe('the files of a visible and a pending photo', () => {
  it.each(['/me/photo', '/account'])('are both gone when DELETE %s returns', async (path) => {
    const card = await createCardWithPendingPhoto();

    await requestAs(card.representative).delete(path);

    expect(checkFilesExist(card)).toEqual({ first: false, pending: false });
  });

  it.each([
    ['an approval', (card) => reviewPhoto(card, 'approve', card.pendingUrl)],
    ['declining it', (card) => reviewPhoto(card, 'decline', card.firstUrl)],
    ['a revocation', (card) => revokeAuthorization(card)],
    ["the company's removal", (card) => requestAs(card.company.admin).delete('/company')],
  ])('lose the earlier one after %s', async (_description, act) => {
    const card = await createCardWithPendingPhoto();

    await act(card);

    expect(checkFilesExist(card)).toEqual({ first: false, pending: true });
  });

  it('lose the earlier one after the expiry', async () => {
    const card = await createCardWithPendingPhoto();
    await requestAs(card.company.admin)
      .patch(`/company/authorizations/${card.id}`)
      .send({ expires_at: TOMORROW });
    clock.advanceTime({ days: 2 });

    await runScheduledTask('delete_expired_card_photos');

    expect(checkFilesExist(card)).toEqual({ first: false, pending: true });
  });

  it('lose the pending one when a newer one replaces it', async () => {
    const card = await createCardWithPendingPhoto();

    await changePhoto(card);

    expect(checkFilesExist(card)).toEqual({ first: true, pending: false });
  });

  it('both stay while another role is active', async () => {
    const card = await createCardWithPendingPhoto();
    await createAcceptedCard(card, 'Surveyor');

    await revokeAuthorization(card);

    expect(checkFilesExist(card)).toEqual({ first: true, pending: true });
  });

  it.each(['sweep_images', 'delete_expired_card_photos'])(
    'both stay after %s',
    async (taskName) => {
      const card = await createCardWithPendingPhoto();
      clock.advanceTime({ days: 1 });

      await runScheduledTask(taskName);

      expect(checkFilesExist(card)).toEqual({ first: true, pending: true });
    },
  );
});
