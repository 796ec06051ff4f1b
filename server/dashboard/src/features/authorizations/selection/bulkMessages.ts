import { formatCount, formatNumber } from '../../../lib/counts';
import type { BulkResult } from '../authorizationService';

/** `action` starts the sentence, as in "Revoked". */
export function describeBulkResult(
  action: string,
  { updated_count, skipped_count }: BulkResult,
): string {
  const summary = `${action} ${formatCount(updated_count, 'authorization')}`;
  return skipped_count > 0
    ? `${summary}. Skipped ${formatNumber(skipped_count)} that had already ended.`
    : summary;
}
