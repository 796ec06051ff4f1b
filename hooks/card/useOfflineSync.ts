import { useEffect } from 'react';

import { useCurrentUser } from '@/hooks/account/useCurrentUser';
import { useOwnPhotoUri } from '@/hooks/account/useOwnPhotoUri';
import { useAuthorizations } from '@/hooks/authorization/useAuthorizations';
import { saveAuthorizations } from '@/lib/authorization/savedAuthorizations';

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
