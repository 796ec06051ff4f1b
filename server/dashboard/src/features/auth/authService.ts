import { api, authApi } from '../../api/client';
import { getChangeResult, getData } from '../../api/request';
import { setSession } from '../../api/session';

export interface Credentials {
  email: string;
  /** Empty when the user has not entered one. */
  password: string;
}

export interface CodeCredentials extends Credentials {
  code: string;
}

export async function signInWithPassword(body: Credentials): Promise<void> {
  setSession(await getData(authApi.POST('/auth/login', { body })));
}

export async function signUp({ email, password }: Credentials): Promise<void> {
  await authApi.POST('/auth/signup', { body: { email, password: password || undefined } });
}

export async function confirmEmail({ email, code, password }: CodeCredentials): Promise<void> {
  const body = { email, code, password: password || undefined };
  setSession(await getData(authApi.POST('/auth/confirm-email', { body })));
}

export async function requestCode({ email }: Pick<Credentials, 'email'>): Promise<void> {
  await authApi.POST('/auth/otp/request', { body: { email } });
}

export async function signInWithCode({ email, code }: CodeCredentials): Promise<void> {
  setSession(await getData(authApi.POST('/auth/otp/verify', { body: { email, code } })));
}

export async function resetPassword(body: CodeCredentials): Promise<void> {
  setSession(await getChangeResult(authApi.POST('/auth/reset-password', { body })));
}

/** Only the server can clear the cookie, so a failed request leaves the user visibly signed in. */
export async function signOut(): Promise<void> {
  await authApi.POST('/auth/logout', { body: {} });
  setSession(null);
}

export async function deleteAccount(): Promise<void> {
  await api.DELETE('/account');
  setSession(null);
}
