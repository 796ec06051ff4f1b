import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { restartAuthFlow } from '@/app/navigation/restartAuthFlow';
import type { RootScreenProps } from '@/app/navigation/types';
import { CodeField } from '@/components/auth/CodeField';
import { CodeScreen } from '@/components/auth/CodeScreen';
import { PasswordField } from '@/components/auth/PasswordField';
import { ResendCode } from '@/components/auth/ResendCode';
import { Button } from '@/components/common/Button';
import { FormError } from '@/components/form/FormError';
import { useDependencies } from '@/hooks/common/useDependencies';
import { useFormMutation } from '@/hooks/form/useFormMutation';
import { showToast } from '@/lib/common/toast';
import { createResolver, resetPasswordSchema } from '@/lib/forms/schemas';
import { requestCode, resetPassword } from '@/services/authApi';

export function ResetPasswordScreen({
  navigation,
  route,
}: RootScreenProps<'ResetPassword'>): ReactElement {
  const { publicApi, session } = useDependencies();
  const { email } = route.params;
  const form = useForm({
    resolver: createResolver(resetPasswordSchema),
    defaultValues: { code: '', password: '' },
  });
  const reset = useFormMutation(form, async (values) => {
    session.start(await resetPassword(publicApi, { email, ...values }));
    showToast('Password changed. Your other devices were signed out.');
  });
  const submitForm = form.handleSubmit(reset.mutate);

  async function resendCode(): Promise<void> {
    await requestCode(publicApi, email);
    form.resetField('code');
  }

  return (
    <CodeScreen
      email={email}
      fallback="SignUp"
      onFallback={() => restartAuthFlow(navigation, 'SignUp', email)}
      onBack={navigation.goBack}
    >
      <CodeField control={form.control} name="code" onComplete={() => form.setFocus('password')} />
      <PasswordField
        control={form.control}
        name="password"
        label="New password"
        isNewPassword
        onSubmitEditing={submitForm}
      />
      <FormError control={form.control} />
      <Button label="Change password" isLoading={reset.isPending} onPress={submitForm} />
      <ResendCode onResend={resendCode} />
    </CodeScreen>
  );
}
