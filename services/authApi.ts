import type { ApiClient } from '@/lib/api/client';
import type { SessionResponse } from '@/lib/api/types';

export type Credentials = { email: string; password: string };
/** Without `password`, the account signs in with emailed codes only. */
export type SignUpInput = { email: string; password?: string };
type CodeInput = { email: string; code: string };

export async function signUp(api: ApiClient, body: SignUpInput): Promise<void> {
  await api.request((client, init) => client.POST('/auth/signup', { ...init, body }));
}

export function confirmEmail(
  api: ApiClient,
  body: SignUpInput & CodeInput,
): Promise<SessionResponse> {
  return api.request((client, init) => client.POST('/auth/confirm-email', { ...init, body }));
}

export function signInWithPassword(api: ApiClient, body: Credentials): Promise<SessionResponse> {
  return api.request((client, init) => client.POST('/auth/login', { ...init, body }));
}

export async function requestCode(api: ApiClient, email: string): Promise<void> {
  await api.request((client, init) =>
    client.POST('/auth/otp/request', { ...init, body: { email } }),
  );
}

export function signInWithCode(api: ApiClient, body: CodeInput): Promise<SessionResponse> {
  return api.request((client, init) => client.POST('/auth/otp/verify', { ...init, body }));
}

export function resetPassword(
  api: ApiClient,
  body: Credentials & CodeInput,
): Promise<SessionResponse> {
  return api.request((client, init) => client.POST('/auth/reset-password', { ...init, body }));
}

export async function revokeSession(api: ApiClient, refreshToken: string): Promise<void> {
  await api.request((client, init) =>
    client.POST('/auth/logout', { ...init, body: { refresh_token: refreshToken } }),
  );
}
