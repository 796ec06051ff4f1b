import { and, eq, gte, isNull, lt, sql, type SQL } from 'drizzle-orm';
import { hasEffectiveStatus, isOpen } from '../../../database/expressions.ts';
import {
  authorizationEvents as events,
  authorizations,
} from '../../../database/schema/authorizations.ts';
import { cardPhotos } from '../../../database/schema/media.ts';
import { addDuration } from '../../../lib/time.ts';
import type { AttentionFilter, Filter } from '../schemas.ts';
import { matchesSearch } from './search.ts';

export const EXPIRY_WARNING_PERIOD = { days: 14 };
const REPORT_PERIOD_DAYS = 30;

/** A report to the company, or a check after the end. */
function isRecentAlert(companyId: string, now: Date): SQL | undefined {
  return and(
    eq(events.companyId, companyId),
    gte(events.at, addDuration(now, { days: -REPORT_PERIOD_DAYS })),
    sql`(${events.isAfterEnd} or ${events.reportReason} is not null)`,
  );
}

function hasUnapprovedPhoto(companyId: string, condition: SQL, now: Date): SQL | undefined {
  const userIds = sql`
    select ${cardPhotos.userId} from ${cardPhotos}
    where ${cardPhotos.companyId} = ${companyId} and ${cardPhotos.status} <> 'visible' and ${condition}`;
  return and(hasEffectiveStatus('active', now), sql`${authorizations.repUserId} in (${userIds})`);
}

export function needsAttention(
  companyId: string,
  filter: AttentionFilter,
  now: Date,
): SQL | undefined {
  switch (filter) {
    case 'reported':
      return sql`${authorizations.id} in (
        select ${events.authorizationId} from ${events} where ${isRecentAlert(companyId, now)})`;
    case 'photo_pending_review':
      return hasUnapprovedPhoto(companyId, eq(cardPhotos.status, 'pending_review'), now);
    case 'expiring_soon':
      return and(
        isOpen(now),
        lt(authorizations.expiresAt, addDuration(now, EXPIRY_WARNING_PERIOD)),
      );
    case 'email_failed':
      return and(hasEffectiveStatus('pending', now), eq(authorizations.emailStatus, 'failed'));
    case 'no_photo':
      return hasUnapprovedPhoto(companyId, isNull(cardPhotos.visibleKey), now);
  }
}

export function matchesFilter(
  companyId: string,
  { status, filter, search }: Filter,
  now: Date,
): SQL | undefined {
  return and(
    eq(authorizations.companyId, companyId),
    status && hasEffectiveStatus(status, now),
    filter && needsAttention(companyId, filter, now),
    search ? matchesSearch(search) : undefined,
  );
}
