import type { Context } from '../../src/context.ts';
import { runInTransaction } from '../../src/database/client.ts';
import { users } from '../../src/database/schema/accounts.ts';
import { formatDomain } from '../../src/features/companies/domain/confirmation.ts';
import type { DnsFile } from '../dnsFile.ts';
import { insertSampleAuthorization } from './authorizations.ts';
import { insertSampleCompany } from './companies.ts';
import { sampleAuthorizations, sampleCompanies } from './files.ts';
import { insertSampleUsers, submitPendingPhotos } from './users.ts';

/** Does nothing when the database has a user, so a restart keeps the developer's data. */
export function loadSampleData(context: Context, dnsFile: DnsFile): Promise<void> {
  return runInTransaction(context.bulkDatabase, async (transaction) => {
    if ((await transaction.$count(users)) > 0) return;
    const usersByEmail = await insertSampleUsers(context, transaction);

    for (const sampleCompany of sampleCompanies) {
      const company = await insertSampleCompany(context, transaction, sampleCompany, usersByEmail);

      const { record_name, record_value, verified_at } = formatDomain(company);
      if (verified_at && record_name && record_value) {
        dnsFile.setTxtRecords(record_name, [record_value]);
      }

      const samples = sampleAuthorizations.filter((sample) => sample.company_name === company.name);
      for (const sample of samples) {
        await insertSampleAuthorization(transaction, sample, {
          companyId: company.id,
          adminUserId: usersByEmail.get(sampleCompany.admin_emails[0])?.id,
          representative: usersByEmail.get(sample.rep_email),
        });
      }
    }
    await submitPendingPhotos(context, transaction, usersByEmail);
  });
}
