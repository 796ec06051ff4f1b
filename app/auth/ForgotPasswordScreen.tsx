import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import type { RootScreenProps } from '@/app/navigation/types';
import { EmailField } from '@/components/auth/EmailField';
import { Button } from '@/components/common/Button';
import { FormError } from '@/components/form/FormError';
import { FormScreen } from '@/components/form/FormScreen';
import { useDependencies } from '@/hooks/common/useDependencies';
import { useFormMutation } from '@/hooks/form/useFormMutation';
import { createResolver, emailSchema } from '@/lib/forms/schemas';
import { requestCode } from '@/services/authApi';

export function ForgotPasswordScreen({
  navigation,
  route,
}: RootScreenProps<'ForgotPassword'>): ReactElement {
  const { publicApi } = useDependencies();
  const form = useForm({ resolver: createResolver(emailSchema), defaultValues: route.params });
  const codeRequest = useFormMutation(form, async ({ email }) => {
    await requestCode(publicApi, email);
    navigation.navigate('ResetPassword', { email });
  });
  const submitForm = form.handleSubmit(codeRequest.mutate);

  return (
    <FormScreen
      title="Reset password"
      subtitle="We’ll email you a code, and then you can choose a new password."
      onBack={navigation.goBack}
    >
      <EmailField
        control={form.control}
        name="email"
        enterKeyHint="send"
        onSubmitEditing={submitForm}
      />
      <FormError control={form.control} />
      <Button label="Send code" isLoading={codeRequest.isPending} onPress={submitForm} />
    </FormScreen>
  );
}
