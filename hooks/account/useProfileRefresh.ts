import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { useDependencies } from '@/hooks/common/useDependencies';
import { USER_KEY_PREFIX } from '@/lib/api/queryClient';
import { getProfile } from '@/services/accountApi';

/** Reloads the signed-in user when the screen or the app gets focus, as another phone may edit it. */
export function useProfileRefresh(): void {
  const { authenticatedApi, session } = useDependencies();

  useQuery({
    queryKey: [USER_KEY_PREFIX, 'profile'],
    queryFn: async () => {
      const previousUser = session.store.getState().user;
      const profile = await getProfile(authenticatedApi);
      // A save that finished meanwhile is newer than this response.
      if (session.store.getState().user === previousUser) session.updateUser(profile);
      return profile;
    },
    enabled: useIsFocused(),
  });
}
