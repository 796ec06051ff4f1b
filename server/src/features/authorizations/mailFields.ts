import { eq, isNotNull } from 'drizzle-orm';
import type { Executor } from '../../database/client.ts';
import { isActiveCardPhoto, isOpen, isUnsuspendedIssuer } from '../../database/expressions.ts';
import { authorizations } from '../../database/schema/authorizations.ts';
import { companies } from '../../database/schema/companies.ts';
import { cardPhotos, type PhotoStatus } from '../../database/schema/media.ts';

interface MailFields {
  repName: string;
  role: string;
  publicId: string;
  companyName: string;
  verifiedDomain: string | null;
  expiresAt: Date | null;
  isOpen: boolean;
  photoStatus: PhotoStatus | null;
  hasVisiblePhoto: boolean;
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
      expiresAt: authorizations.expiresAt,
      isOpen: isOpen(now).mapWith(Boolean),
      photoStatus: cardPhotos.status,
      hasVisiblePhoto: isNotNull(cardPhotos.visibleKey).mapWith(Boolean),
    })
    .from(authorizations)
    .innerJoin(companies, isUnsuspendedIssuer())
    .leftJoin(cardPhotos, isActiveCardPhoto(now))
    .where(eq(authorizations.id, id));
  return fields;
}

export function listMailDetails(fields: MailFields): { label: string; value: string }[] {
  return [
    { label: 'Company', value: fields.companyName },
    { label: 'Role', value: fields.role },
    { label: 'Authorization ID', value: fields.publicId },
  ];
}
