import type { IconType } from 'react-icons';
import { IoBan, IoCalendar, IoCheckmarkCircle, IoCloseCircle, IoTime } from 'react-icons/io5';
import type { Authorization, EffectiveStatus } from '../../api/types';
import type { Tone } from '../../theme/colors';

export const STATUSES: EffectiveStatus[] = ['active', 'pending', 'expired', 'revoked', 'rejected'];

/** The statuses that allow revoking and changing the expiry. The others are final. */
export const EDITABLE_STATUSES: EffectiveStatus[] = ['active', 'pending'];

export const STATUS_STYLES: Record<EffectiveStatus, { label: string; tone: Tone; icon: IconType }> =
  {
    active: { label: 'Active', tone: 'success', icon: IoCheckmarkCircle },
    pending: { label: 'Pending', tone: 'warning', icon: IoTime },
    expired: { label: 'Expired', tone: 'danger', icon: IoCalendar },
    revoked: { label: 'Revoked', tone: 'danger', icon: IoBan },
    rejected: { label: 'Rejected', tone: 'danger', icon: IoCloseCircle },
  };

export function isEditable(authorization: Authorization): boolean {
  return EDITABLE_STATUSES.includes(authorization.effective_status);
}
