import { useQueries } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { getSavedPhotoQuery } from '@/hooks/account/useSavedPhotoUri';
import { useAuthorizations } from '@/hooks/authorization/useAuthorizations';
import { useDependencies } from '@/hooks/common/useDependencies';
import type { RepresentativeAuthorization, User } from '@/lib/api/types';
import { groupAuthorizations } from '@/lib/authorization/authorizationGroups';
import { saveAuthorizations } from '@/lib/authorization/savedAuthorizations';

function listPhotoUrls(
  user: User | null,
  authorizations?: RepresentativeAuthorization[],
): string[] {
  const cardUrls = groupAuthorizations(authorizations).active.map((card) => card.rep_photo_url);
  return [...new Set([user?.photo_url ?? null, ...cardUrls])].filter((url) => url !== null);
}

/** Saves what My Card needs without a connection, even if that tab has never been opened. */
export function useOfflineSync(): void {
  const { photoStorage } = useDependencies().device;
  const user = useCurrentUser();
  const { data: authorizations, dataUpdatedAt } = useAuthorizations();
  useQueries({
    queries: listPhotoUrls(user, authorizations).map((url) =>
      getSavedPhotoQuery(photoStorage, url),
    ),
  });

  useEffect(() => {
    if (!user || !authorizations) return;
    const savedAt = new Date(dataUpdatedAt).toISOString();
    Promise.all([
      saveAuthorizations(user.id, { authorizations, savedAt }),
      photoStorage.prune(listPhotoUrls(user, authorizations)),
    ]).catch((error) => console.warn('Saving the cards failed', error));
  }, [photoStorage, user, authorizations, dataUpdatedAt]);
}
