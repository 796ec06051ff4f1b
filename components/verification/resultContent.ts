import type { IconName } from '@/components/common/Icon';
import type { NoticeProps } from '@/components/common/Notice';
import type { GradientName } from '@/constants/colors';
import type { ImageStatus } from '@/hooks/common/useImageLoad';
import type { EffectiveStatus, VerifyResult } from '@/lib/api/types';
import type { DomainStatus } from '@/lib/common/companyDomain';
import { formatDate } from '@/lib/common/formatDate';

type StatusHeadline = { gradient: GradientName; icon: IconName; summary: string };

export type Advice = NoticeProps & { retryLabel?: string };

/** Names the company only once it is confirmed, because anyone can register `companyName`. */
function getCompanySummary(companyName: string, domainStatus: DomainStatus): string {
  switch (domainStatus) {
    case 'confirmed':
      return `Authorized by ${companyName}`;
    case 'unconfirmed':
      return 'Company not confirmed';
    case 'checking':
      return 'Checking company…';
    case 'unavailable':
      return "Company couldn't be checked";
  }
}

export function getStatusHeadline(
  result: VerifyResult,
  domainStatus: DomainStatus,
): StatusHeadline {
  switch (result.effective_status) {
    case 'active':
      return {
        gradient: 'green',
        icon: 'checkmark-sharp',
        summary: getCompanySummary(result.company_name, domainStatus),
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

export const COMPANY_ADVICE: Partial<Record<DomainStatus, Advice>> = {
  unconfirmed: {
    tone: 'warning',
    message:
      'Anyone could have registered this company name. Call them on a number you already have.',
  },
  unavailable: {
    tone: 'warning',
    message: 'Check again, or call them on a number you already have.',
    retryLabel: 'Check again',
  },
};

const COMPARISON_ADVICE: Advice = {
  icon: 'eye-outline',
  message: "Compare this photo with their face. If it's not them, don't let them in.",
};

export const PHOTO_ADVICE: Record<ImageStatus, Advice> = {
  loading: COMPARISON_ADVICE,
  loaded: COMPARISON_ADVICE,
  missing: {
    icon: 'id-card-outline',
    message: "There's no photo. Ask for photo ID and compare the name.",
  },
  failed: {
    tone: 'warning',
    icon: 'image-outline',
    message: "The photo didn't load. Try again, or ask for photo ID.",
    retryLabel: 'Try again',
  },
};

const REFUSAL_ADVICE: Advice = {
  tone: 'danger',
  icon: 'hand-left-outline',
  message: "Don't let them in or pay. Call the company on a number you already have.",
};

export const STATUS_ADVICE: Record<Exclude<EffectiveStatus, 'active'>, Advice> = {
  pending: {
    tone: 'warning',
    message: "They haven't accepted this authorization. Ask them to, then check again.",
    retryLabel: 'Check again',
  },
  revoked: REFUSAL_ADVICE,
  rejected: REFUSAL_ADVICE,
  expired: REFUSAL_ADVICE,
};

export const EXPIRY_LABELS: Record<EffectiveStatus, string> = {
  active: 'Expires',
  pending: 'Expires',
  revoked: 'Was due to end',
  rejected: 'Was due to end',
  expired: 'Ended',
};
