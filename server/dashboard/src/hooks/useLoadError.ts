import type { QueryObserverBaseResult } from '@tanstack/react-query';
import { useState } from 'react';

/** The error of a query that has no data of its own. Unlike `query.error`, a retry keeps it. */
export function useLoadError(query: QueryObserverBaseResult): Error | null {
  const [lastError, setLastError] = useState(query.error);
  if (query.error && query.error !== lastError) setLastError(query.error);

  const hasData = query.data !== undefined && !query.isPlaceholderData;
  return hasData || query.errorUpdateCount === 0 ? null : lastError;
}
