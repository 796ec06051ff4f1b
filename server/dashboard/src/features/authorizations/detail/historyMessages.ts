import type { HistoryItem } from '../../../api/types';
import { formatCount } from '../../../lib/counts';
import { formatDateTime, formatDay, formatTime } from '../../../lib/dates';

export function describeEvent({ kind, count, expires_at }: HistoryItem): string {
  if (kind === 'viewed_by_verifier')
    return `Checked ${count === 1 ? 'once' : formatCount(count, 'time')}`;

  return {
    issued: 'Issued',
    claimed: 'Claimed',
    accepted: 'Accepted',
    rejected: 'Rejected',
    revoked: 'Revoked',
    expiry_changed: expires_at
      ? `Expiry changed to ${formatDateTime(expires_at)}`
      : 'Expiry removed',
  }[kind];
}

export function describeEventTime({ at, count }: HistoryItem): string {
  return `${formatDay(at)}, ${count > 1 ? 'last at ' : ''}${formatTime(at)}`;
}
