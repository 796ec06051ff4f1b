import { useRef } from 'react';

import { useDependencies } from '@/hooks/common/useDependencies';
import { ApiError, hasErrorCode } from '@/lib/api/apiError';
import type { ApiClient } from '@/lib/api/client';
import { sendChange } from '@/lib/api/lostResponse';
import type { SessionResponse } from '@/lib/api/types';
import { signInWithPassword } from '@/services/authApi';

type CodeInput = { email: string; code: string; password?: string };

/** Returns a function that exchanges an emailed code for a session through `sendCode`. */
export function useRedeemCode<Input extends CodeInput>(
  sendCode: (api: ApiClient, input: Input) => Promise<SessionResponse>,
): (input: Input) => Promise<void> {
  const { publicApi, session } = useDependencies();
  const hasLostResponseRef = useRef(false);

  // An attempt that used up the code has also stored its password, which now signs in.
  async function recoverSession({ email, password }: Input): Promise<SessionResponse> {
    const usedCodeError = new ApiError('used_code', 'code was refused after a lost response');
    if (!password) throw usedCodeError;
    return signInWithPassword(publicApi, { email, password }).catch((error) => {
      throw hasErrorCode(error, 'invalid_credentials') ? usedCodeError : error;
    });
  }

  return async (input) => {
    try {
      session.start(await sendChange(() => sendCode(publicApi, input)));
    } catch (error) {
      if (hasErrorCode(error, 'unknown_outcome')) hasLostResponseRef.current = true;
      if (!hasLostResponseRef.current || !hasErrorCode(error, 'invalid_code')) throw error;
      session.start(await recoverSession(input));
    }
  };
}
