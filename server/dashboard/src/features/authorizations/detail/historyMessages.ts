import { upperFirst } from '@mantine/hooks';
import { describeReportReason } from '../../../../../shared/reportReasons';
import type { HistoryItem } from '../../../api/types';
import { formatCount } from '../../../lib/counts';
import { formatDateTime, formatDay, formatTime } from '../../../lib/dates';

const EVENT_LABELS = {
  issued: 'Issued',
  claimed: 'Claimed',
  accepted: 'Accepted',
  rejected: 'Rejected',
  revoked: 'Revoked',
  photo_added: 'Photo added',
  photo_changed: 'Photo changed',
  photo_approved: 'Photo approved',
  photo_declined: 'Photo declined',
  photo_removed: 'Photo removed',
};

export function describeEvent(event: HistoryItem): string {
  const { kind, count, expires_at, old_value, new_value, report_reason } = event;
  switch (kind) {
    case 'viewed_by_verifier': {
      const checks = `Checked ${count === 1 ? 'once' : formatCount(count, 'time')}`;
      return event.is_after_end ? `${checks} after it ended` : checks;
    }
    case 'expiry_changed':
      return expires_at ? `Expiry changed to ${formatDateTime(expires_at)}` : 'Expiry removed';
    case 'name_changed':
      return `Name changed from “${old_value}” to “${new_value}”`;
    case 'role_changed':
      return `Role changed from “${old_value}” to “${new_value}”`;
    case 'reported':
      return report_reason ? `Reported: “${describeReportReason(report_reason)}”` : 'Reported';
    default:
      return EVENT_LABELS[kind];
  }
}

export function describeActor({ actor_email, is_actor_deleted }: HistoryItem): string | null {
  if (is_actor_deleted) return 'by a deleted account';
  return actor_email && `by ${actor_email}`;
}

export function describeEventTime({ at, count }: HistoryItem): string {
  return `${upperFirst(formatDay(at))}, ${count > 1 ? 'last at ' : ''}${formatTime(at)}`;
}
