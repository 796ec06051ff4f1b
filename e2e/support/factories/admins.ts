import { requireSuccess } from '../apiClient';
import { generateEmail } from '../randomValues';
import { createAccount, type Account } from './accounts';
import type { Company } from './companies';

/** Returns the invitation's ID. */
export async function inviteAdmin(inviter: Account, email: string): Promise<string> {
  return (await requireSuccess(inviter.client.POST('/company/invitations', { body: { email } })))
    .id;
}

export async function createInvitee(company: Company): Promise<Account> {
  const invitee = await createAccount();
  await inviteAdmin(company.admin, invitee.email);
  return invitee;
}

export async function addAdmin(company: Company, account?: Account): Promise<Account> {
  const admin =
    account ?? (await createAccount({ email: generateEmail('ruth'), displayName: 'Ruth Adler' }));
  const params = { path: { id: await inviteAdmin(company.admin, admin.email) } };
  await requireSuccess(admin.client.POST('/me/invitations/{id}/accept', { params }));
  return admin;
}

export async function removeAdmin(actor: Account, admin: Account): Promise<void> {
  const { id } = await requireSuccess(admin.client.GET('/me'));
  await requireSuccess(actor.client.DELETE('/company/admins/{id}', { params: { path: { id } } }));
}
