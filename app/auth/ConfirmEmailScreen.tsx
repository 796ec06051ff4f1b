import type { ReactElement } from 'react';

import { restartAuthFlow } from '@/app/navigation/restartAuthFlow';
import type { RootScreenProps } from '@/app/navigation/types';
import { CodeAndPasswordForm } from '@/components/auth/CodeAndPasswordForm';
import { CodeForm } from '@/components/auth/CodeForm';
import { CodeScreen } from '@/components/auth/CodeScreen';
import { useRedeemCode } from '@/hooks/auth/useRedeemCode';
import { useDependencies } from '@/hooks/common/useDependencies';
import { confirmEmail, signUp } from '@/services/authApi';

export function ConfirmEmailScreen({
  navigation,
  route,
}: RootScreenProps<'ConfirmEmail'>): ReactElement {
  const { publicApi } = useDependencies();
  const redeemCode = useRedeemCode(confirmEmail);
  const { email, password, isPasswordRequired } = route.params;

  function resendCode(): Promise<void> {
    return signUp(publicApi, { email });
  }

  return (
    <CodeScreen
      email={email}
      fallback="SignIn"
      onFallback={() => restartAuthFlow(navigation, 'SignIn', email)}
      onBack={navigation.goBack}
    >
      {isPasswordRequired ? (
        <CodeAndPasswordForm
          passwordLabel="Enter your password again"
          passwordHint="The app restarted, and it never keeps your password on this phone."
          submitLabel="Confirm email"
          onSubmit={(values) => redeemCode({ email, ...values })}
          onResend={resendCode}
        />
      ) : (
        <CodeForm
          submitLabel="Confirm email"
          onSubmit={(code) => redeemCode({ email, code, password })}
          onResend={resendCode}
        />
      )}
    </CodeScreen>
  );
}
