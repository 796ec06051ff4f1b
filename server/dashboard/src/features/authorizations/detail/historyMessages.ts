import type { HistoryItem } from '../../../api/types';
import { formatCount } from '../../../lib/counts';
import { formatDateTime, formatDay, formatTime } from '../../../lib/dates';

export function describeEvent({ kind, count, actor_email, expires_at }: HistoryItem): string {
  if (kind === 'viewed_by_verifier')
    return `Checked ${count === 1 ? 'once' : formatCount(count, 'time')}`;

  const action = {
    issued: 'Issued',
    claimed: 'Claimed',
    accepted: 'Accepted',
    rejected: 'Rejected',
    revoked: 'Revoked',
    expiry_changed: expires_at
      ? `Expiry changed to ${formatDateTime(expires_at)}`
      : 'Expiry removed',
  }[kind];
  return actor_email ? `${action} by ${actor_email}` : action;
}

export function describeEventTime({ at, count }: HistoryItem): string {
  return `${formatDay(at)}, ${count > 1 ? 'last at ' : ''}${formatTime(at)}`;
}
