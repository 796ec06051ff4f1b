import type { IconType } from 'react-icons';
import { IoBan, IoCalendar, IoCheckmarkCircle, IoCloseCircle, IoTime } from 'react-icons/io5';
import { STATUS_LABELS } from '../../../../shared/resultWording';
import type { Authorization, EffectiveStatus } from '../../api/types';
import type { Tone } from '../../theme/colors';

export const STATUSES: EffectiveStatus[] = ['active', 'pending', 'expired', 'revoked', 'rejected'];

/** Only an open authorization can be edited or revoked. */
export const OPEN_STATUSES: EffectiveStatus[] = ['active', 'pending'];

export const STATUS_STYLES: Record<EffectiveStatus, { label: string; tone: Tone; icon: IconType }> =
  {
    active: { label: STATUS_LABELS.active, tone: 'success', icon: IoCheckmarkCircle },
    pending: { label: STATUS_LABELS.pending, tone: 'warning', icon: IoTime },
    expired: { label: STATUS_LABELS.expired, tone: 'danger', icon: IoCalendar },
    revoked: { label: STATUS_LABELS.revoked, tone: 'danger', icon: IoBan },
    rejected: { label: STATUS_LABELS.rejected, tone: 'danger', icon: IoCloseCircle },
  };

export function isOpenAuthorization(authorization: Authorization): boolean {
  return OPEN_STATUSES.includes(authorization.effective_status);
}
