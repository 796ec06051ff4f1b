import type { IconName } from '@/components/common/Icon';
import type { VerificationFailure } from '@/hooks/verification/useVerification';
import { isPossiblyIncomplete } from '@/lib/verification/publicId';

type FailureContent = { icon: IconName; title: string; message: string; actionLabel: string };

const FAILURE_CONTENTS: Record<VerificationFailure, FailureContent> = {
  not_found: {
    icon: 'search-outline',
    title: 'No authorization found with this ID',
    message: 'Check each character. If it’s right, treat this person as not authorized.',
    actionLabel: 'Edit ID',
  },
  offline: {
    icon: 'cloud-offline-outline',
    title: 'Verification needs a connection',
    message: 'This person hasn’t been checked. Connect to Wi-Fi or mobile data, then try again.',
    actionLabel: 'Try again',
  },
  timeout: {
    icon: 'cloud-offline-outline',
    title: 'Verification needs a connection',
    message:
      'No answer came in time, so this person hasn’t been checked. Find a better signal, then try again.',
    actionLabel: 'Try again',
  },
  rate_limited: {
    icon: 'hourglass-outline',
    title: 'Too many checks, try again shortly',
    message: 'This person hasn’t been checked. Ask them to wait a minute, then try again.',
    actionLabel: 'Try again',
  },
  out_of_date: {
    icon: 'timer-outline',
    title: 'This check is out of date',
    message: 'An authorization can change at any time. Check again for its latest status.',
    actionLabel: 'Check again',
  },
  unexpected: {
    icon: 'alert-circle-outline',
    title: 'The check didn’t work',
    message:
      'This person hasn’t been checked. Try again, and if you’re on public Wi-Fi, switch to mobile data.',
    actionLabel: 'Try again',
  },
};

export function getFailureContent(failure: VerificationFailure, publicId: string): FailureContent {
  const content = FAILURE_CONTENTS[failure];
  return failure === 'not_found' && isPossiblyIncomplete(publicId)
    ? { ...content, message: `Two characters may be missing. ${content.message}` }
    : content;
}
