import { eq } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { isOpen, isUnsuspendedIssuer } from '../../database/expressions.ts';
import { authorizations } from '../../database/schema/authorizations.ts';
import { companies } from '../../database/schema/companies.ts';

interface MailFields {
  repName: string;
  role: string;
  publicId: string;
  companyName: string;
  verifiedDomain: string | null;
  isOpen: boolean;
}

export async function findMailFields(
  executor: Executor,
  id: string,
  now: Date,
): Promise<MailFields | undefined> {
  const [fields] = await executor
    .select({
      repName: authorizations.repName,
      role: authorizations.role,
      publicId: authorizations.publicId,
      companyName: companies.name,
      verifiedDomain: companies.verifiedDomain,
      isOpen: isOpen(now).mapWith(Boolean),
    })
    .from(authorizations)
    .innerJoin(companies, isUnsuspendedIssuer())
    .where(eq(authorizations.id, id));
  return fields;
}
