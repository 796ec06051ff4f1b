import type { RepresentativeAuthorization } from '@/lib/api/types';
import { groupAuthorizations } from '@/lib/authorization/authorizationGroups';

export const ACCOUNT_DELETED_MESSAGE = 'Your account has been deleted';

/** `authorizations` is undefined while no current list is available. */
export function describeAccountDeletion(authorizations?: RepresentativeAuthorization[]): string {
  const revocation = authorizations
    ? describeRevocation(authorizations)
    : 'Any active or pending authorizations are revoked.';
  return ['Your profile and photo are erased.', revocation, 'This can’t be undone.']
    .filter(Boolean)
    .join(' ');
}

function describeRevocation(authorizations: RepresentativeAuthorization[]): string | null {
  const { active, pending } = groupAuthorizations(authorizations);
  const totalCount = active.length + pending.length;
  if (totalCount === 0) return null;

  const counts = [
    active.length && `${active.length} active`,
    pending.length && `${pending.length} pending`,
  ];
  const subject = totalCount === 1 ? 'authorization is' : 'authorizations are';
  return `Your ${counts.filter(Boolean).join(' and ')} ${subject} revoked.`;
}
