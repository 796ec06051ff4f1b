import { expect } from '@playwright/test';

import { requireSuccess, type ApiClient, type Schemas } from '../apiClient';
import { generateEmail } from '../randomValues';
import { createAccount, type Account } from './accounts';
import { createCompany, type Company } from './companies';

type Authorization = Schemas['CompanyAuthorization'];

type AuthorizationOptions = {
  status?: Authorization['effective_status'];
  company?: Company;
  /** Created on demand when `status` needs the representative's response. */
  representative?: Account;
  name?: string;
  email?: string;
  role?: string;
  expiresAt?: Date;
};

const EXPIRY_DELAY_MS = 1000;

function getAuthorization(adminClient: ApiClient, id: string): Promise<Authorization> {
  return requireSuccess(
    adminClient.GET('/company/authorizations/{id}', { params: { path: { id } } }),
  );
}

// The API accepts only a future expiry, which a slow request can miss, hence the retry.
async function expireAuthorization(adminClient: ApiClient, id: string): Promise<void> {
  await expect(() =>
    requireSuccess(
      adminClient.PATCH('/company/authorizations/{id}', {
        params: { path: { id } },
        body: { expires_at: new Date(Date.now() + EXPIRY_DELAY_MS).toISOString() },
      }),
    ),
  ).toPass();
  await expect
    .poll(() => getAuthorization(adminClient, id))
    .toMatchObject({ effective_status: 'expired' });
}

export async function createAuthorization(
  options: AuthorizationOptions = {},
): Promise<Authorization> {
  const {
    status = 'active',
    company = await createCompany(),
    representative,
    name = 'Maya Okafor',
    email = representative?.email ?? generateEmail(),
    role = 'Field Technician',
    expiresAt,
  } = options;
  const adminClient = company.admin.client;

  const { id } = await requireSuccess(
    adminClient.POST('/authorizations', {
      body: { rep_name: name, rep_email: email, role, expires_at: expiresAt?.toISOString() },
    }),
  );
  const params = { path: { id } };

  if (status === 'active' || status === 'rejected') {
    const { client } = representative ?? (await createAccount({ email, displayName: name }));
    const action = status === 'active' ? 'accept' : 'reject';
    await requireSuccess(client.POST(`/authorizations/{id}/${action}`, { params }));
  } else if (status === 'revoked') {
    await requireSuccess(adminClient.POST('/authorizations/{id}/revoke', { params, body: {} }));
  } else if (status === 'expired') {
    await expireAuthorization(adminClient, id);
  }
  return getAuthorization(adminClient, id);
}
