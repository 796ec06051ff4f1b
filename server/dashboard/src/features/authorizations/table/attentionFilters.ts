import type { IconType } from 'react-icons';
import {
  IoFlagOutline,
  IoHourglassOutline,
  IoImageOutline,
  IoMailUnreadOutline,
  IoPersonOutline,
} from 'react-icons/io5';
import type { StatusCounts } from '../../../api/types';

export type AttentionFilter = keyof StatusCounts['filters'];

interface AttentionFilterOption {
  value: AttentionFilter;
  label: string;
  icon: IconType;
  description: string;
}

export const ATTENTION_FILTERS: AttentionFilterOption[] = [
  {
    value: 'reported',
    label: 'Reported',
    icon: IoFlagOutline,
    description: 'Reported, or checked after it ended, in the last 30 days.',
  },
  {
    value: 'photo_pending_review',
    label: 'Photo to review',
    icon: IoImageOutline,
    description: 'People who check don’t see a changed photo until you approve it.',
  },
  {
    value: 'expiring_soon',
    label: 'Expiring soon',
    icon: IoHourglassOutline,
    description: 'Ending within 14 days. To renew, select them and change the expiry.',
  },
  {
    value: 'email_failed',
    label: 'Email failed',
    icon: IoMailUnreadOutline,
    description: 'We couldn’t deliver their email. Check the address, then resend it.',
  },
  {
    value: 'no_photo',
    label: 'No photo',
    icon: IoPersonOutline,
    description: 'People who check see only initials. A photo is added in the app.',
  },
];
