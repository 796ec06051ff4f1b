import type { IconType } from 'react-icons';
import { IoAlertCircle, IoBan, IoCheckmarkCircle, IoCopy } from 'react-icons/io5';
import type { ImportRow } from '../../../api/types';
import type { Tone } from '../../../theme/colors';

export type RowStatus = ImportRow['row_status'];

export const ROW_STATUS_STYLES: Record<RowStatus, { label: string; tone: Tone; icon: IconType }> = {
  valid: { label: 'Valid', tone: 'success', icon: IoCheckmarkCircle },
  issued: { label: 'Issued', tone: 'success', icon: IoCheckmarkCircle },
  duplicate: { label: 'Duplicate', tone: 'primary', icon: IoCopy },
  previously_revoked: { label: 'Previously revoked', tone: 'warning', icon: IoBan },
  invalid: { label: 'Invalid', tone: 'danger', icon: IoAlertCircle },
};

export function isSkipped({ row_status }: ImportRow, includesRevoked: boolean): boolean {
  if (row_status === 'previously_revoked') return !includesRevoked;
  return row_status === 'invalid' || row_status === 'duplicate';
}
