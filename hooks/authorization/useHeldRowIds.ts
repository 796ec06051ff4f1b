import { useIsMutating } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import type { RepresentativeAuthorization } from '@/lib/api/types';
import { groupAuthorizations } from '@/lib/authorization/authorizationGroups';

const HOLD_DURATION_MS = 2000;

function listPendingIds(authorizations: RepresentativeAuthorization[] | undefined): string[] {
  return groupAuthorizations(authorizations).pending.map(({ id }) => id);
}

/**
 * The IDs of the rows that have just stopped being pending. They stay in position for a moment,
 * or a repeated tap would accept the row that moves up, which cannot be undone.
 */
export function useHeldRowIds(authorizations: RepresentativeAuthorization[] | undefined): string[] {
  const [previousAuthorizations, setPreviousAuthorizations] = useState(authorizations);
  const [heldIds, setHeldIds] = useState<string[]>([]);
  const isAnswering = useIsMutating() > 0;

  if (authorizations !== previousAuthorizations) {
    const pendingIds = new Set(listPendingIds(authorizations));
    const answeredIds = listPendingIds(previousAuthorizations).filter((id) => !pendingIds.has(id));
    setPreviousAuthorizations(authorizations);
    if (answeredIds.length > 0) setHeldIds([...heldIds, ...answeredIds]);
  }

  useEffect(() => {
    if (heldIds.length === 0 || isAnswering) return;
    const timer = setTimeout(() => setHeldIds([]), HOLD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [heldIds, isAnswering]);

  return heldIds;
}
