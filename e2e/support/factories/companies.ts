import { getLogoPath, type LogoName } from '@/dev/images';

import { createUploadOptions, requireSuccess, type Schemas } from '../apiClient';
import { setTxtRecords } from '../dns';
import { generateCompanyName, generateDomain, generateEmail } from '../randomValues';
import { createAccount, type Account } from './accounts';

export type Company = Schemas['Company'] & { admin: Account };

export type CompanyOptions = {
  admin?: Account;
  name?: string;
  website?: string | null;
  description?: string | null;
  logo?: LogoName | null;
  isDomainVerified?: boolean;
};

/** Publishes the TXT record for the company of `admin`, and has the server check it. */
export async function confirmDomain(admin: Account): Promise<void> {
  const { record_name, record_value } = await requireSuccess(admin.client.GET('/company/domain'));
  if (!record_name || !record_value) {
    throw new Error(`The company of ${admin.email} has no website, so it has no TXT record.`);
  }
  await setTxtRecords(record_name, [record_value]);
  await requireSuccess(admin.client.POST('/company/domain/verify'));
}

export async function createCompany(options: CompanyOptions = {}): Promise<Company> {
  const {
    admin = await createAccount({ email: generateEmail('ops'), displayName: 'Helen Marsh' }),
    name = generateCompanyName(),
    website = generateDomain(),
    description = 'Gas and electricity for the north coast.',
    logo = 'northgate',
    isDomainVerified = false,
  } = options;
  const { client } = admin;

  await requireSuccess(client.PUT('/company', { body: { name, website, description } }));
  if (logo) {
    await requireSuccess(client.PUT('/company/logo', createUploadOptions(getLogoPath(logo))));
  }
  if (isDomainVerified) await confirmDomain(admin);
  return { ...(await requireSuccess(client.GET('/company'))), admin };
}
