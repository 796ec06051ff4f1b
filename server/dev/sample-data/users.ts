import type { Context } from '../../src/context.ts';
import type { Executor } from '../../src/database/client.ts';
import { users } from '../../src/database/schema/accounts.ts';
import { hashPassword } from '../../src/features/auth/passwords.ts';
import { PHOTO } from '../../src/features/media/images.ts';
import { saveImage } from '../../src/features/media/storage.ts';
import {
  readDevFile,
  sampleAccounts,
  sampleAuthorizations,
  samplePassword,
  type SampleAccount,
} from './files.ts';

export type UserIdsByEmail = Map<string, string>;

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
): Promise<UserIdsByEmail> {
  const passwordHash = await hashPassword(samplePassword);
  const newUsers = await Promise.all(
    listAccounts().map(async ({ email, display_name, photo }) => ({
      email,
      emailVerified: true,
      passwordHash,
      displayName: display_name,
      photoKey: photo && (await saveImage(context, PHOTO, readDevFile(`images/photos/${photo}`))),
    })),
  );
  const rows = await transaction.insert(users).values(newUsers).returning();
  return new Map(rows.map((user) => [user.email, user.id]));
}
