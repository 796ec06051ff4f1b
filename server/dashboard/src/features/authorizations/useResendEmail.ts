import { useMutation } from '@tanstack/react-query';
import type { Authorization } from '../../api/types';
import { showErrorToast, showSuccessToast } from '../../lib/toasts';
import { resendEmail } from './authorizationService';

export function useResendEmail(authorization: Authorization): {
  resend: () => void;
  isPending: boolean;
} {
  const { mutate, isPending } = useMutation({
    mutationFn: resendEmail,
    onSuccess: () => showSuccessToast(`Sending the email to ${authorization.rep_email} again`),
    onError: showErrorToast,
  });
  return { resend: () => mutate(authorization.id), isPending };
}
