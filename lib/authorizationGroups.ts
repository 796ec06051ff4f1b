import type { EffectiveStatus, RepresentativeAuthorization } from '@/lib/api/types';

type AuthorizationGroups = Record<'pending' | 'active' | 'past', RepresentativeAuthorization[]>;

export function isFinalStatus(
  status: EffectiveStatus,
): status is 'revoked' | 'rejected' | 'expired' {
  return status !== 'pending' && status !== 'active';
}

export function groupAuthorizations(
  authorizations: RepresentativeAuthorization[] = [],
): AuthorizationGroups {
  const groups: AuthorizationGroups = { pending: [], active: [], past: [] };
  for (const authorization of authorizations) {
    const status = authorization.effective_status;
    groups[isFinalStatus(status) ? 'past' : status].push(authorization);
  }
  return groups;
}
