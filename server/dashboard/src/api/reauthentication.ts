import { hasErrorCode } from './apiError';
import { api } from './client';

export async function requestReauthenticationCode(): Promise<void> {
  await api.POST('/auth/reauthentication/request');
}

export async function verifyReauthenticationCode(code: string): Promise<void> {
  await api.POST('/auth/reauthentication/verify', { body: { code } });
}

/** Runs `action`. If it needs reauthentication, emails a code and calls `onCodeSent` instead. */
export async function runOrRequestCode(
  action: () => Promise<unknown>,
  onCodeSent: () => void,
): Promise<void> {
  try {
    await action();
  } catch (error) {
    if (!hasErrorCode(error, 'reauthentication_required')) throw error;
    await requestReauthenticationCode();
    onCodeSent();
  }
}
