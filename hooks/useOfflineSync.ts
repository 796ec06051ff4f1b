import { useEffect } from 'react';

import { saveAuthorizations } from '@/lib/savedAuthorizations';

import { useAuthorizations } from './useAuthorizations';
import { useCurrentUser } from './useCurrentUser';
import { useOwnPhotoUri } from './useOwnPhotoUri';

/** Saves what My Card needs without a connection, even if that tab has never been opened. */
export function useOfflineSync(): void {
  const userId = useCurrentUser()?.id;
  const { data: authorizations } = useAuthorizations();
  useOwnPhotoUri();

  useEffect(() => {
    if (!userId || !authorizations) return;
    saveAuthorizations(userId, authorizations).catch((error) =>
      console.warn('Saving the authorizations failed', error),
    );
  }, [userId, authorizations]);
}
