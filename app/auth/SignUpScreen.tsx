import type { ReactElement } from 'react';

import { restartAuthFlow } from '@/app/navigation/restartAuthFlow';
import type { RootScreenProps } from '@/app/navigation/types';
import { CredentialsForm } from '@/components/auth/CredentialsForm';
import { TextLink } from '@/components/auth/TextLink';
import { FormScreen } from '@/components/form/FormScreen';
import { useOpenPrivacyPolicy } from '@/hooks/account/useOpenPrivacyPolicy';
import { useCredentialsForm } from '@/hooks/auth/useCredentialsForm';
import { useDependencies } from '@/hooks/common/useDependencies';
import { signUpSchema } from '@/lib/forms/schemas';
import { signUp, type SignUpInput } from '@/services/authApi';

export function SignUpScreen({ navigation, route }: RootScreenProps<'SignUp'>): ReactElement {
  const { publicApi } = useDependencies();
  const openPrivacyPolicy = useOpenPrivacyPolicy();

  async function requestConfirmation(input: SignUpInput): Promise<void> {
    await signUp(publicApi, input);
    navigation.navigate('ConfirmEmail', input);
  }

  const form = useCredentialsForm({
    schema: signUpSchema,
    initialEmail: route.params?.email,
    onSubmitPassword: requestConfirmation,
    onRequestCode: (email) => requestConfirmation({ email }),
  });

  return (
    <FormScreen
      title="Create an account"
      subtitle="Use the email your company has for you."
      onBack={navigation.goBack}
      footer={
        <>
          <TextLink
            prompt="Already have an account?"
            label="Sign in"
            onPress={() => restartAuthFlow(navigation, 'SignIn', form.getEmail())}
          />
          <TextLink
            prompt="How we use your data:"
            label="Privacy policy"
            onPress={openPrivacyPolicy}
          />
        </>
      }
    >
      <CredentialsForm
        form={form}
        submitLabel="Create account"
        codeLabel="Sign up with a code"
        isNewPassword
      />
    </FormScreen>
  );
}
