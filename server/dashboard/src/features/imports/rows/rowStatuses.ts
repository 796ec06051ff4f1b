import type { IconType } from 'react-icons';
import {
  IoAlertCircle,
  IoBan,
  IoCheckmarkCircle,
  IoCopy,
  IoExit,
  IoHelpCircle,
  IoLayers,
  IoSwapHorizontal,
  IoTime,
} from 'react-icons/io5';
import type { Tone } from '../../../theme/colors';
import type { RowStatus } from './reviewRows';

export const ROW_STATUS_STYLES: Record<RowStatus, { label: string; tone: Tone; icon: IconType }> = {
  valid: { label: 'Valid', tone: 'success', icon: IoCheckmarkCircle },
  issued: { label: 'Issued', tone: 'success', icon: IoCheckmarkCircle },
  invalid: { label: 'Invalid', tone: 'danger', icon: IoAlertCircle },
  changed: { label: 'Changed', tone: 'primary', icon: IoSwapHorizontal },
  duplicate: { label: 'Duplicate', tone: 'primary', icon: IoCopy },
  inactive_employee: { label: 'Has left', tone: 'warning', icon: IoExit },
  unknown_status: { label: 'Status unknown', tone: 'warning', icon: IoHelpCircle },
  previously_revoked: { label: 'Previously revoked', tone: 'warning', icon: IoBan },
  authorization_limit: { label: 'Too many roles', tone: 'warning', icon: IoLayers },
  over_daily_limit: { label: 'Over today’s limit', tone: 'warning', icon: IoTime },
};
