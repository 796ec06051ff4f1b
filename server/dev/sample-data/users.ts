import type { Context } from '../../src/context.ts';
import type { Executor } from '../../src/database/client.ts';
import { users, type UserRow } from '../../src/database/schema/accounts.ts';
import { updateProfile } from '../../src/features/account/queries.ts';
import { hashPassword } from '../../src/features/auth/passwords.ts';
import { submitPhoto } from '../../src/features/authorizations/photos/cardPhotos.ts';
import { PHOTO } from '../../src/features/media/images.ts';
import { saveImage } from '../../src/features/media/storage.ts';
import {
  readDevFile,
  sampleAccounts,
  sampleAuthorizations,
  samplePassword,
  type SampleAccount,
} from './files.ts';

export type UsersByEmail = Map<string, UserRow>;

function savePhoto(context: Context, fileName: string): Promise<string> {
  return saveImage(context, PHOTO, readDevFile(`images/photos/${fileName}`));
}

/** Returns the listed accounts, and one for everyone else who has responded to an authorization. */
function listAccounts(): SampleAccount[] {
  const responders = sampleAuthorizations
    .filter((sample) => sample.status !== 'pending')
    .map((sample) => ({ email: sample.rep_email, display_name: sample.rep_name }));
  const accounts = [...responders, ...sampleAccounts];
  return [...new Map(accounts.map((account) => [account.email, account])).values()];
}

export async function insertSampleUsers(
  context: Context,
  transaction: Executor,
): Promise<UsersByEmail> {
  const passwordHash = await hashPassword(samplePassword);
  const newUsers = await Promise.all(
    listAccounts().map(async ({ email, display_name, photo }) => ({
      email,
      emailVerified: true,
      passwordHash,
      displayName: display_name,
      photoKey: photo && (await savePhoto(context, photo)),
    })),
  );
  const rows = await transaction.insert(users).values(newUsers).returning();
  return new Map(rows.map((user) => [user.email, user]));
}

/** Call it once the users have accepted their authorizations, so that the photos await review. */
export async function submitPendingPhotos(
  context: Context,
  transaction: Executor,
  usersByEmail: UsersByEmail,
): Promise<void> {
  for (const { email, pending_photo: fileName } of sampleAccounts) {
    const user = usersByEmail.get(email);
    if (!user || !fileName) continue;
    const photoKey = await savePhoto(context, fileName);
    await updateProfile(transaction, user.id, { photoKey });
    await submitPhoto(transaction, user.id, photoKey, new Date());
  }
}
