import type { ApiClient } from '@/lib/api/client';
import { sendChange } from '@/lib/api/lostResponse';
import type { User } from '@/lib/api/types';

const SLOW_REQUEST_OPTIONS = { timeoutMs: 30_000 };

export function getProfile(api: ApiClient): Promise<User> {
  return api.request((client, init) => client.GET('/me', init));
}

/** After a lost response, the change counts as made if the current profile passes `isChanged`. */
function changeProfile(
  api: ApiClient,
  sendRequest: () => Promise<User>,
  isChanged: (profile: User) => boolean,
): Promise<User> {
  return sendChange(sendRequest, async () => {
    const profile = await getProfile(api);
    return isChanged(profile) ? profile : undefined;
  });
}

export function updateDisplayName(api: ApiClient, displayName: string): Promise<User> {
  const body = { display_name: displayName };
  return changeProfile(
    api,
    () => api.request((client, init) => client.PATCH('/me', { ...init, body })),
    (profile) => profile.display_name === displayName,
  );
}

export function uploadPhoto(api: ApiClient, file: Blob, previousUrl: string | null): Promise<User> {
  const formData = new FormData();
  formData.append('file', file);
  // The generated types describe a binary field as a string, so the serializer supplies it.
  const upload = { body: { file: '' }, bodySerializer: () => formData };
  return changeProfile(
    api,
    () =>
      api.request(
        (client, init) => client.PUT('/me/photo', { ...init, ...upload }),
        SLOW_REQUEST_OPTIONS,
      ),
    (profile) => profile.photo_url !== null && profile.photo_url !== previousUrl,
  );
}

export function removePhoto(api: ApiClient): Promise<User> {
  return changeProfile(
    api,
    () => api.request((client, init) => client.DELETE('/me/photo', init)),
    (profile) => profile.photo_url === null,
  );
}

export async function deleteAccount(api: ApiClient): Promise<void> {
  await sendChange(() =>
    api.request((client, init) => client.DELETE('/account', init), SLOW_REQUEST_OPTIONS),
  );
}
