import type { RepresentativeAuthorization } from '@/lib/api/types';

/** `authorizations` is undefined while the list has not loaded. */
export function describeAccountDeletion(authorizations?: RepresentativeAuthorization[]): string {
  const revocation = authorizations
    ? describeRevocation(authorizations)
    : 'Any active or pending authorizations are revoked.';
  return ['Your profile and photo are erased.', revocation, "This can't be undone."]
    .filter(Boolean)
    .join(' ');
}

function describeRevocation(authorizations: RepresentativeAuthorization[]): string | null {
  const statuses = authorizations.map((authorization) => authorization.effective_status);
  const activeCount = statuses.filter((status) => status === 'active').length;
  const pendingCount = statuses.filter((status) => status === 'pending').length;
  const totalCount = activeCount + pendingCount;
  if (totalCount === 0) return null;

  const counts = [
    activeCount && `${activeCount} active`,
    pendingCount && `${pendingCount} pending`,
  ];
  const subject = totalCount === 1 ? 'authorization is' : 'authorizations are';
  return `Your ${counts.filter(Boolean).join(' and ')} ${subject} revoked.`;
}
