import { skipToken, useQuery, type UseQueryOptions } from '@tanstack/react-query';

import { useDependencies } from '@/hooks/common/useDependencies';
import { USER_KEY_PREFIX } from '@/lib/api/queryClient';
import type { PhotoStorage } from '@/lib/device/types';

export function getSavedPhotoQuery(
  photoStorage: PhotoStorage,
  photoUrl: string | null,
): UseQueryOptions<string> {
  return {
    queryKey: [USER_KEY_PREFIX, 'savedPhoto', photoUrl],
    queryFn: photoUrl ? ({ signal }) => photoStorage.save(photoUrl, signal) : skipToken,
    staleTime: Infinity,
    // The file of a photo that is no longer shown is deleted.
    gcTime: 0,
  };
}

/** One of the user's own photos, from its copy on the device once that is saved. */
export function useSavedPhotoUri(photoUrl: string | null): string | null {
  const { device } = useDependencies();
  return useQuery(getSavedPhotoQuery(device.photoStorage, photoUrl)).data ?? photoUrl;
}
