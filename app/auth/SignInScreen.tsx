import type { ReactElement } from 'react';

import { restartAuthFlow } from '@/app/navigation/restartAuthFlow';
import type { RootScreenProps } from '@/app/navigation/types';
import { CredentialsForm } from '@/components/auth/CredentialsForm';
import { TextLink } from '@/components/auth/TextLink';
import { FormScreen } from '@/components/form/FormScreen';
import { useCredentialsForm } from '@/hooks/auth/useCredentialsForm';
import { useDependencies } from '@/hooks/common/useDependencies';
import { getPasswordErrorMessage } from '@/lib/api/errorMessages';
import { signInSchema } from '@/lib/forms/schemas';
import { requestCode, signInWithPassword } from '@/services/authApi';

export function SignInScreen({ navigation, route }: RootScreenProps<'SignIn'>): ReactElement {
  const { publicApi, session } = useDependencies();
  const form = useCredentialsForm({
    schema: signInSchema,
    initialEmail: route.params?.email,
    onSubmitPassword: async (credentials) => {
      session.start(await signInWithPassword(publicApi, credentials));
    },
    onRequestCode: async (email) => {
      await requestCode(publicApi, email);
      navigation.navigate('SignInCode', { email });
    },
    describePasswordError: getPasswordErrorMessage,
  });

  return (
    <FormScreen
      title="Welcome back"
      subtitle="Sign in with your work email."
      onBack={navigation.goBack}
      footer={
        <TextLink
          prompt="New here?"
          label="Create an account"
          onPress={() => restartAuthFlow(navigation, 'SignUp', form.getEmail())}
        />
      }
    >
      <CredentialsForm
        form={form}
        submitLabel="Sign in"
        codeLabel="Email me a code"
        onForgotPassword={() => navigation.navigate('ForgotPassword', { email: form.getEmail() })}
      />
    </FormScreen>
  );
}
