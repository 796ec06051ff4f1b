import { uploadPhoto } from '@/e2e/dashboard/helpers';
import {
  createAccount,
  createAuthorization,
  requireSuccess,
  type Account,
  type Company,
} from '@/e2e/support';

type CardOptions = { company: Company; name?: string; role?: string };

/** Creates a representative who accepted each of `cards` and then changed their photo. */
export async function createChangedPhoto(...cards: CardOptions[]): Promise<Account> {
  const representative = await createAccount({ photo: 'maya' });
  for (const card of cards) await createAuthorization({ ...card, representative });
  await uploadPhoto(representative, 'amara');
  return representative;
}

/** Decides on the one photo that waits for `company`. */
export async function reviewPhoto(
  { admin }: Company,
  decision: 'approve' | 'decline',
): Promise<void> {
  const { items } = await requireSuccess(admin.client.GET('/company/authorizations'));
  const [card] = items;
  if (!card?.pending_photo_url) throw new Error(`No photo waits for the company of ${admin.email}`);
  await requireSuccess(
    admin.client.POST('/company/authorizations/{id}/photo-review', {
      params: { path: { id: card.id } },
      body: { photo_url: card.pending_photo_url, decision },
    }),
  );
}
