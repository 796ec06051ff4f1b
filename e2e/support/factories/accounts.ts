import { getPhotoPath, type PhotoName } from '@/dev/images';
import sampleAccounts from '@/dev/sample-data/accounts.json';

import { createApiClient, createUploadOptions, requireSuccess, type ApiClient } from '../apiClient';
import { readNextCode } from '../inbox';
import { generateEmail } from '../randomValues';

export type Credentials = { email: string; password: string };
export type Account = Credentials & { client: ApiClient };

type AccountOptions = {
  email?: string;
  /** With null, the account has not been through Profile Setup. */
  displayName?: string | null;
  photo?: PhotoName;
};

export async function createAccount({
  email = generateEmail(),
  displayName = 'Maya Okafor',
  photo,
}: AccountOptions = {}): Promise<Account> {
  const credentials = { email, password: sampleAccounts.password };
  const anonymousClient = createApiClient();
  await requireSuccess(anonymousClient.POST('/auth/signup', { body: credentials }));
  const code = await readNextCode(email);
  const session = await requireSuccess(
    anonymousClient.POST('/auth/confirm-email', { body: { ...credentials, code } }),
  );

  const client = createApiClient(session.access_token);
  if (displayName) {
    await requireSuccess(client.PATCH('/me', { body: { display_name: displayName } }));
  }
  if (photo) {
    await requireSuccess(client.PUT('/me/photo', createUploadOptions(getPhotoPath(photo))));
  }
  return { ...credentials, client };
}
