import { useCallback, useEffect, useState } from 'react';

import { REQUEST_TIMEOUT_MS } from '@/lib/api/client';
import { subscribeToConnection } from '@/lib/api/connection';

export type ImageStatus = 'missing' | 'loading' | 'loaded' | 'failed';

export type ImageLoad = {
  status: ImageStatus;
  /** The image's `key`. It changes on a retry, so that the image requests `url` again. */
  requestKey: string;
  onLoad: () => void;
  onError: () => void;
  retry: () => void;
};

/**
 * Tracks the request for the image at `url`, and retries a failed one when the connection returns.
 * A timeout sets the status to `failed` without cancelling, so a slow image can still load.
 */
export function useImageLoad(url: string | null): ImageLoad {
  const [retryCount, setRetryCount] = useState(0);
  const [outcome, setOutcome] = useState<{ requestKey: string; status: ImageStatus }>();
  const requestKey = `${retryCount}:${url}`;
  const initialStatus = url ? 'loading' : 'missing';
  const status = outcome?.requestKey === requestKey ? outcome.status : initialStatus;
  const retry = useCallback(() => setRetryCount((count) => count + 1), []);

  useEffect(() => {
    if (status === 'failed') return subscribeToConnection(retry);
  }, [status, retry]);

  useEffect(() => {
    if (status !== 'loading') return;
    const timer = setTimeout(
      () => setOutcome({ requestKey, status: 'failed' }),
      REQUEST_TIMEOUT_MS,
    );
    return () => clearTimeout(timer);
  }, [status, requestKey]);

  return {
    status,
    requestKey,
    onLoad: () => setOutcome({ requestKey, status: 'loaded' }),
    onError: () => setOutcome({ requestKey, status: 'failed' }),
    retry,
  };
}
