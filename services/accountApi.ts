import type { ApiClient } from '@/lib/api/client';
import type { User } from '@/lib/api/types';

const UPLOAD_TIMEOUT_MS = 30_000;

export function updateDisplayName(api: ApiClient, displayName: string): Promise<User> {
  return api.request((client, init) =>
    client.PATCH('/me', { ...init, body: { display_name: displayName } }),
  );
}

export function uploadPhoto(api: ApiClient, file: Blob): Promise<User> {
  const formData = new FormData();
  formData.append('file', file);
  // The generated types describe a binary field as a string, so the serializer supplies it.
  return api.request(
    (client, init) =>
      client.PUT('/me/photo', { ...init, body: { file: '' }, bodySerializer: () => formData }),
    { timeoutMs: UPLOAD_TIMEOUT_MS },
  );
}

export function removePhoto(api: ApiClient): Promise<User> {
  return api.request((client, init) => client.DELETE('/me/photo', init));
}

export async function deleteAccount(api: ApiClient): Promise<void> {
  await api.request((client, init) => client.DELETE('/account', init));
}
