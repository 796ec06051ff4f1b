import assert from 'node:assert';
import type { Context } from '../../src/context.ts';
import type { Executor } from '../../src/database/client.ts';
import { companies, companyAdmins, type CompanyRow } from '../../src/database/schema/companies.ts';
import { LOGO } from '../../src/features/media/images.ts';
import { saveImage } from '../../src/features/media/storage.ts';
import { getCompanyNameKey } from '../../src/lib/companyName.ts';
import { addDuration } from '../../src/lib/time.ts';
import { readDevFile, type SampleCompany } from './files.ts';
import type { UsersByEmail } from './users.ts';

export async function insertSampleCompany(
  context: Context,
  transaction: Executor,
  sample: SampleCompany,
  usersByEmail: UsersByEmail,
): Promise<CompanyRow> {
  const createdAt = addDuration(new Date(), { days: -420 });
  const [company] = await transaction
    .insert(companies)
    .values({
      name: sample.name,
      nameKey: getCompanyNameKey(sample.name),
      website: `https://${sample.domain}`,
      domain: sample.domain,
      domainVerifiedAt: sample.is_domain_verified ? createdAt : null,
      description: sample.description,
      logoKey: await saveImage(context, LOGO, readDevFile(`images/logos/${sample.logo}`)),
      createdAt,
    })
    .returning();
  assert(company);

  for (const email of sample.admin_emails) {
    const userId = usersByEmail.get(email)?.id;
    assert(userId, `Admin ${email} is missing from accounts.json`);
    await transaction
      .insert(companyAdmins)
      .values({ userId, companyId: company.id, addedAt: createdAt });
  }
  return company;
}
