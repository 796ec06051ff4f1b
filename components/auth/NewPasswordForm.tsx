import type { ReactElement } from 'react';

import { useRedeemCode } from '@/hooks/auth/useRedeemCode';
import { useDependencies } from '@/hooks/common/useDependencies';
import { showToast } from '@/lib/common/toast';
import { requestCode, resetPassword } from '@/services/authApi';

import { CodeAndPasswordForm, type CodeAndPassword } from './CodeAndPasswordForm';

type NewPasswordFormProps = { email: string; onSaved?: () => void };

/** Sets the password of `email`, which ends its sessions and starts a new one on this phone. */
export function NewPasswordForm({ email, onSaved }: NewPasswordFormProps): ReactElement {
  const { publicApi } = useDependencies();
  const redeemCode = useRedeemCode(resetPassword);

  async function savePassword(values: CodeAndPassword): Promise<void> {
    await redeemCode({ email, ...values });
    showToast('Password saved. Your other devices were signed out.');
    onSaved?.();
  }

  return (
    <CodeAndPasswordForm
      passwordLabel="New password"
      submitLabel="Save password"
      onSubmit={savePassword}
      onResend={() => requestCode(publicApi, email)}
    />
  );
}
