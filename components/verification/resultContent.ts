import type { IconName } from '@/components/common/Icon';
import type { NoticeProps } from '@/components/common/Notice';
import type { GradientName } from '@/constants/colors';
import type { EffectiveStatus, VerifyResult } from '@/lib/api/types';
import { formatDate } from '@/lib/common/formatDate';

type StatusHeadline = { gradient: GradientName; icon: IconName; summary: string };

export function getStatusHeadline(result: VerifyResult): StatusHeadline {
  switch (result.effective_status) {
    case 'active':
      return {
        gradient: 'green',
        icon: 'checkmark-sharp',
        summary: `Authorized by ${result.company_name}`,
      };
    case 'pending':
      return { gradient: 'amber', icon: 'time-outline', summary: 'Not authorized yet' };
    case 'revoked':
      return { gradient: 'red', icon: 'ban', summary: 'No longer authorized' };
    case 'rejected':
      return { gradient: 'red', icon: 'close', summary: 'This authorization was declined' };
    case 'expired':
      return {
        gradient: 'red',
        icon: 'calendar',
        summary: result.expires_at ? `Ended on ${formatDate(result.expires_at)}` : 'Ended',
      };
  }
}

export function getAdvice(status: EffectiveStatus, hasPhoto: boolean): NoticeProps {
  if (status === 'active' && hasPhoto) {
    return {
      icon: 'eye-outline',
      message: 'Check that this photo matches the person in front of you.',
    };
  }
  if (status === 'active') {
    return {
      icon: 'id-card-outline',
      message: "There's no photo. Ask for photo ID and compare the name.",
    };
  }
  if (status === 'pending') {
    return {
      tone: 'warning',
      message: "They haven't accepted this authorization. Ask them to, then check again.",
    };
  }
  return {
    tone: 'danger',
    icon: 'hand-left-outline',
    message: "Don't let them in or pay. Call the company on a number you already have.",
  };
}
