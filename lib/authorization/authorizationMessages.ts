import type { RepresentativeAuthorization } from '@/lib/api/types';

export function describePendingCount(pendingCount: number): string {
  return `${pendingCount} ${pendingCount === 1 ? 'is' : 'are'} waiting for your answer`;
}

/** Describes the change to `authorization`, according to the newer list `currentAuthorizations`. */
export function describeStatusChange(
  authorization: RepresentativeAuthorization,
  currentAuthorizations: RepresentativeAuthorization[] = [],
): string {
  const current = currentAuthorizations.find(({ id }) => id === authorization.id);

  switch (current?.effective_status) {
    case 'revoked':
      return `${authorization.company_name} has revoked this authorization.`;
    case 'expired':
      return 'This authorization has expired.';
    case 'active':
      return 'You’ve already accepted this authorization.';
    case 'rejected':
      return 'You’ve already rejected this authorization.';
    default:
      return 'This authorization is no longer available.';
  }
}
