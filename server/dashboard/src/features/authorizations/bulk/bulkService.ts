import { api } from '../../../api/client';
import { invalidateAuthorizations } from '../../../api/queryClient';
import { getChangeResult, getData } from '../../../api/request';
import type { Authorization, EffectiveStatus, ResponseBody } from '../../../api/types';
import { STATUSES } from '../statuses';
import type { Filters } from '../table/useTableView';

const MAX_BATCH_SIZE = 10_000;

/** An authorization as the admin saw it. It is skipped if its status has changed since. */
export type BulkTarget = Pick<
  Authorization,
  'id' | 'rep_name' | 'role' | 'effective_status' | 'expires_at'
>;

export interface BulkOutcome {
  updatedCount: number;
  skipped: BulkTarget[];
  /** The targets of the requests that failed after another had succeeded. */
  failed: BulkTarget[];
}

interface Batch {
  status: EffectiveStatus;
  targets: BulkTarget[];
}

type SendBatch = (body: {
  ids: string[];
  expected_status: EffectiveStatus;
}) => Promise<{ data?: ResponseBody<'/company/bulk/revoke', 'post'> }>;

function createBatches(targets: BulkTarget[]): Batch[] {
  const batches: Batch[] = [];
  for (const status of STATUSES) {
    const group = targets.filter((target) => target.effective_status === status);
    for (let start = 0; start < group.length; start += MAX_BATCH_SIZE) {
      batches.push({ status, targets: group.slice(start, start + MAX_BATCH_SIZE) });
    }
  }
  return batches;
}

/** Rejects only when no response has confirmed a change. */
async function sendBatches(allTargets: BulkTarget[], sendBatch: SendBatch): Promise<BulkOutcome> {
  const outcome: BulkOutcome = { updatedCount: 0, skipped: [], failed: [] };
  for (const { status, targets } of createBatches(allTargets)) {
    try {
      const ids = targets.map(({ id }) => id);
      const result = await getChangeResult(sendBatch({ ids, expected_status: status }));
      const skippedIds = new Set(result.skipped_ids);
      outcome.updatedCount += result.updated_count;
      outcome.skipped.push(...targets.filter(({ id }) => skippedIds.has(id)));
    } catch (error) {
      if (outcome.updatedCount === 0) throw error;
      outcome.failed.push(...targets);
    }
  }
  return outcome;
}

export function revokeInBulk(targets: BulkTarget[], reason: string): Promise<BulkOutcome> {
  return sendBatches(targets, (batch) =>
    api.POST('/company/bulk/revoke', { body: { ...batch, reason } }),
  ).finally(invalidateAuthorizations);
}

export function changeExpiryInBulk(
  targets: BulkTarget[],
  change: { expires_at: string | null; extend_only: boolean },
): Promise<BulkOutcome> {
  return sendBatches(targets, (batch) =>
    api.POST('/company/bulk/expiry', { body: { ...batch, ...change } }),
  ).finally(invalidateAuthorizations);
}

export function resendInBulk(targets: BulkTarget[]): Promise<BulkOutcome> {
  return sendBatches(targets, ({ ids }) =>
    api.POST('/company/bulk/resend', { body: { ids } }),
  ).finally(invalidateAuthorizations);
}

export function fetchOpenMatches(
  query: Filters,
): Promise<ResponseBody<'/company/authorization-ids'>> {
  return getData(api.GET('/company/authorization-ids', { params: { query } }));
}
