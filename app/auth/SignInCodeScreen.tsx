import type { ReactElement } from 'react';

import { restartAuthFlow } from '@/app/navigation/restartAuthFlow';
import type { RootScreenProps } from '@/app/navigation/types';
import { CodeForm } from '@/components/auth/CodeForm';
import { CodeScreen } from '@/components/auth/CodeScreen';
import { useRedeemCode } from '@/hooks/auth/useRedeemCode';
import { useDependencies } from '@/hooks/common/useDependencies';
import { requestCode, signInWithCode } from '@/services/authApi';

export function SignInCodeScreen({
  navigation,
  route,
}: RootScreenProps<'SignInCode'>): ReactElement {
  const { publicApi } = useDependencies();
  const redeemCode = useRedeemCode(signInWithCode);
  const { email } = route.params;

  return (
    <CodeScreen
      email={email}
      fallback="SignUp"
      onFallback={() => restartAuthFlow(navigation, 'SignUp', email)}
      onBack={navigation.goBack}
    >
      <CodeForm
        submitLabel="Sign in"
        onSubmit={(code) => redeemCode({ email, code })}
        onResend={() => requestCode(publicApi, email)}
      />
    </CodeScreen>
  );
}
