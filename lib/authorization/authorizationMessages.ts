import type { RepresentativeAuthorization } from '@/lib/api/types';
import { formatDateTime } from '@/lib/common/formatDate';

import type { ListedAuthorization } from './authorizationGroups';

export const UNCONFIRMED_EXPIRY_MESSAGE =
  'The saved end date has passed. If the company has renewed this authorization, it comes back when you’re connected.';

export function describeSavedCopy(savedAt: string | null): string {
  return savedAt
    ? `This copy was saved on ${formatDateTime(savedAt)} and may be out of date.`
    : 'This saved copy may be out of date.';
}

export function describePendingCount(pendingCount: number): string {
  return `${pendingCount} ${pendingCount === 1 ? 'is' : 'are'} waiting for your answer`;
}

/** Describes the change to `authorization`, according to the newer list `currentAuthorizations`. */
export function describeStatusChange(
  authorization: RepresentativeAuthorization,
  currentAuthorizations: ListedAuthorization[] = [],
): string {
  const current = currentAuthorizations.find(({ id }) => id === authorization.id);

  switch (current?.effective_status) {
    case 'revoked':
      return `${authorization.company_name} has revoked this authorization.`;
    case 'expired':
      return current.isExpiryUnconfirmed
        ? UNCONFIRMED_EXPIRY_MESSAGE
        : 'This authorization has expired.';
    case 'active':
      return 'You’ve already accepted this authorization.';
    case 'rejected':
      return 'You’ve already rejected this authorization.';
    default:
      return 'This authorization is no longer available.';
  }
}
