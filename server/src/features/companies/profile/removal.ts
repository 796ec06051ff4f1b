import type { Context } from '../../../context.ts';
import type { AdminCaller } from '../../../lib/caller.ts';
import { assertReauthenticated } from '../../auth/reauthentication.ts';
import { findEarlierPhotoKeys } from '../../authorizations/photos/queries.ts';
import { runWithImageCleanup } from '../../media/deletion.ts';
import { notifyAdmins } from '../admins/notices.ts';
import { insertAccessLosses, lockAdmins } from '../admins/queries.ts';
import { assertVersion, lockCompany } from './profile.ts';
import { deleteCompany } from './queries.ts';

/** The foreign keys cascade to the company's authorizations, events, admins and invitations. */
export function removeCompany(
  context: Context,
  admin: AdminCaller,
  expectedVersion: string | undefined,
): Promise<void> {
  return runWithImageCleanup(context, context.bulkDatabase, async (transaction, releaseImages) => {
    const company = await lockCompany(transaction, admin.company.id);
    assertVersion(company, expectedVersion);
    assertReauthenticated(context, admin);

    const otherAdminIds = (await lockAdmins(transaction, company.id))
      .map(({ id }) => id)
      .filter((id) => id !== admin.user.id);
    await insertAccessLosses(transaction, otherAdminIds, {
      reason: 'company_removed',
      companyName: company.name,
      actorUserId: admin.user.id,
      at: context.clock.now(),
    });
    await notifyAdmins(context, transaction, company.id, {
      subject: `${company.name} was removed from Sentby`,
      heading: 'Your company was removed',
      paragraphs: [
        `${admin.user.email} removed ${company.name}, with all its authorizations and their history. Its cards no longer work. Your own account stays.`,
      ],
      links: [],
    });
    await releaseImages([
      company.logoKey,
      ...(await findEarlierPhotoKeys(transaction, company.id)),
    ]);
    await deleteCompany(transaction, company.id);
  });
}
