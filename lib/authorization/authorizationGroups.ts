import type { EffectiveStatus, RepresentativeAuthorization } from '@/lib/api/types';

export type ListedAuthorization = RepresentativeAuthorization & {
  /** Expired by the phone's clock only. The company may have renewed it since the list was saved. */
  isExpiryUnconfirmed?: boolean;
};

type AuthorizationGroups = Record<'pending' | 'active' | 'past', ListedAuthorization[]>;

export function isOpenStatus(status: EffectiveStatus): status is 'pending' | 'active' {
  return status === 'pending' || status === 'active';
}

/** The authorizations in `heldIds` stay in the pending group, whatever their status. */
export function groupAuthorizations(
  authorizations: ListedAuthorization[] = [],
  heldIds: string[] = [],
): AuthorizationGroups {
  const groups: AuthorizationGroups = { pending: [], active: [], past: [] };
  for (const authorization of authorizations) {
    const status = heldIds.includes(authorization.id) ? 'pending' : authorization.effective_status;
    groups[isOpenStatus(status) ? status : 'past'].push(authorization);
  }
  return groups;
}
