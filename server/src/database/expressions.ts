// The rules that several features read, each written once as an SQL expression.
import { sql, type Placeholder, type SQL, type SQLWrapper } from 'drizzle-orm';
import { authorizationEvents, authorizations } from './schema/authorizations.ts';
import { companies } from './schema/companies.ts';
import { cardPhotos, type PhotoStatus } from './schema/media.ts';

export const EFFECTIVE_STATUSES = ['active', 'pending', 'revoked', 'rejected', 'expired'] as const;
export type EffectiveStatus = (typeof EFFECTIVE_STATUSES)[number];

type Instant = Date | Placeholder;

const { status, expiresAt } = authorizations;
const isPendingOrActive = sql`${status} in ('pending', 'active')`;

function isExpired(now: Instant): SQL {
  return sql`(${isPendingOrActive} and ${expiresAt} < ${now})`;
}

function isUnexpired(now: Instant): SQL {
  return sql`(${expiresAt} is null or ${expiresAt} >= ${now})`;
}

/** True while an authorization can still change: pending or active, and not past its expiry. */
export function isOpen(now: Instant): SQL {
  return sql`(${isPendingOrActive} and ${isUnexpired(now)})`;
}

export function getEffectiveStatus(now: Instant): SQL<EffectiveStatus> {
  return sql`case when ${isExpired(now)} then 'expired' else ${status}::text end`;
}

/** Equals `getEffectiveStatus(now) = expectedStatus`, in a form that can use an index. */
export function hasEffectiveStatus(expectedStatus: EffectiveStatus, now: Instant): SQL {
  switch (expectedStatus) {
    case 'expired':
      return isExpired(now);
    case 'pending':
    case 'active':
      return sql`(${status} = ${expectedStatus} and ${isUnexpired(now)})`;
    default:
      return sql`${status} = ${expectedStatus}`;
  }
}

/**
 * Joins an authorization to its photo, only while it is active. Otherwise anyone could obtain a
 * photo by issuing to its owner's address.
 */
export function isActiveCardPhoto(now: Instant): SQL {
  return sql`${cardPhotos.companyId} = ${authorizations.companyId}
    and ${cardPhotos.userId} = ${authorizations.repUserId}
    and ${status} = 'active' and ${isUnexpired(now)}`;
}

/** Joins an authorization to its company, and so hides it while the company is suspended. */
export function isUnsuspendedIssuer(): SQL {
  return sql`${companies.id} = ${authorizations.companyId} and ${companies.suspendedAt} is null`;
}

export function isVerificationOf(authorizationId: string | SQLWrapper): SQL {
  return sql`${authorizationEvents.authorizationId} = ${authorizationId}
    and ${authorizationEvents.kind} = 'viewed_by_verifier'`;
}

/** What the company and the representative both see, under the API's names. Needs `isActiveCardPhoto`. */
export const COMMON_AUTHORIZATION_COLUMNS = {
  id: authorizations.id,
  public_id: authorizations.publicId,
  rep_name: authorizations.repName,
  rep_email: authorizations.repEmail,
  role: authorizations.role,
  issued_at: authorizations.issuedAt,
  expires_at: authorizations.expiresAt,
  responded_at: authorizations.respondedAt,
  revoked_at: authorizations.revokedAt,
  photo_status: sql<PhotoStatus>`coalesce(${cardPhotos.status}, 'none')`,
  photoKey: cardPhotos.visibleKey,
};
