import type { IconType } from 'react-icons';
import { IoBan, IoCalendar, IoCheckmarkCircle, IoCloseCircle, IoTime } from 'react-icons/io5';
import type { Authorization, EffectiveStatus } from '../../api/types';
import type { Tone } from '../../theme/colors';

export const STATUSES: EffectiveStatus[] = ['active', 'pending', 'expired', 'revoked', 'rejected'];

/** Only an open authorization can be edited or revoked. */
export const OPEN_STATUSES: EffectiveStatus[] = ['active', 'pending'];

export const STATUS_STYLES: Record<EffectiveStatus, { label: string; tone: Tone; icon: IconType }> =
  {
    active: { label: 'Active', tone: 'success', icon: IoCheckmarkCircle },
    pending: { label: 'Pending', tone: 'warning', icon: IoTime },
    expired: { label: 'Expired', tone: 'danger', icon: IoCalendar },
    revoked: { label: 'Revoked', tone: 'danger', icon: IoBan },
    rejected: { label: 'Rejected', tone: 'danger', icon: IoCloseCircle },
  };

export function isOpenAuthorization(authorization: Authorization): boolean {
  return OPEN_STATUSES.includes(authorization.effective_status);
}
