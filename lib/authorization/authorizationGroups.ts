import type { EffectiveStatus, RepresentativeAuthorization } from '@/lib/api/types';

type AuthorizationGroups = Record<'pending' | 'active' | 'past', RepresentativeAuthorization[]>;

export function isOpenStatus(status: EffectiveStatus): status is 'pending' | 'active' {
  return status === 'pending' || status === 'active';
}

export function groupAuthorizations(
  authorizations: RepresentativeAuthorization[] = [],
): AuthorizationGroups {
  const groups: AuthorizationGroups = { pending: [], active: [], past: [] };
  for (const authorization of authorizations) {
    const status = authorization.effective_status;
    groups[isOpenStatus(status) ? status : 'past'].push(authorization);
  }
  return groups;
}
