import { onlineManager } from '@tanstack/react-query';

import { ApiError, hasErrorCode } from './apiError';

/**
 * Sends a change that the server may apply although its response never arrives. `findResult` then
 * looks for its effect. When that fails or gives undefined, the error is `unknown_outcome`.
 */
export async function sendChange<Result>(
  sendRequest: () => Promise<Result>,
  findResult?: () => Promise<Result | undefined>,
): Promise<Result> {
  const wasOnline = onlineManager.isOnline();
  try {
    return await sendRequest();
  } catch (error) {
    const isResponseLost = hasErrorCode(error, 'network_error', 'timeout', 'unexpected_response');
    if (!wasOnline || !isResponseLost) throw error;

    const result = await findResult?.().catch(() => undefined);
    if (result === undefined) throw new ApiError('unknown_outcome', String(error));
    return result;
  }
}
