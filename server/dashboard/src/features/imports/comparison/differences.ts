import type { ImportResult } from '../../../api/types';

/** True while an existing authorization differs from the file. */
export function hasDifferences({ comparison }: ImportResult): boolean {
  return comparison.changed.length + comparison.left.length + comparison.missing_count > 0;
}
