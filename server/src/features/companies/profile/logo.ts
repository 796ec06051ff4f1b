import type { Context } from '../../../context.ts';
import type { CompanyRow } from '../../../database/schema/companies.ts';
import { LOGO } from '../../media/images.ts';
import { replaceImage } from '../../media/storage.ts';
import { formatCompany, lockCompany } from './profile.ts';
import { updateCompany } from './queries.ts';
import type { Company } from './schemas.ts';

/** Removes the logo when `upload` is null. */
export async function setLogo(
  context: Context,
  company: CompanyRow,
  upload: Buffer | null,
): Promise<Company> {
  const logoKey = await replaceImage(context, LOGO, upload, async (transaction, key) => {
    const lockedCompany = await lockCompany(transaction, company.id);
    await updateCompany(transaction, company.id, { logoKey: key });
    return [lockedCompany.logoKey];
  });
  return formatCompany(context, { ...company, logoKey });
}
