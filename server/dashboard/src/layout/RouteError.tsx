import type { ReactNode } from 'react';
import { useRouteError } from 'react-router';
import { ApiError } from '../api/apiError';
import { ErrorState } from '../components/ErrorState';

const OFFLINE_ERROR = new ApiError({ code: 'network_error', message: 'navigator.onLine is false' });

/** Retries by reloading, because browsers cache a failed dynamic import. */
export function RouteError(): ReactNode {
  const error = useRouteError();
  return (
    <ErrorState
      error={navigator.onLine ? error : OFFLINE_ERROR}
      onRetry={() => location.reload()}
    />
  );
}
