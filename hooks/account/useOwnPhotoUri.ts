import { skipToken, useQuery } from '@tanstack/react-query';

import { useDependencies } from '@/hooks/common/useDependencies';
import { USER_KEY_PREFIX } from '@/lib/api/queryClient';

import { useCurrentUser } from './useCurrentUser';

/** The signed-in user's photo, from a copy on the device once that is saved, for offline use. */
export function useOwnPhotoUri(): string | null {
  const { device } = useDependencies();
  const photoUrl = useCurrentUser()?.photo_url ?? null;
  const { data: savedUri } = useQuery({
    queryKey: [USER_KEY_PREFIX, 'ownPhoto', photoUrl],
    queryFn: photoUrl ? ({ signal }) => device.photoStorage.save(photoUrl, signal) : skipToken,
    staleTime: Infinity,
  });
  return savedUri ?? photoUrl;
}
