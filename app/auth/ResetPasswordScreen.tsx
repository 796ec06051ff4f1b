import type { ReactElement } from 'react';

import { restartAuthFlow } from '@/app/navigation/restartAuthFlow';
import type { RootScreenProps } from '@/app/navigation/types';
import { CodeScreen } from '@/components/auth/CodeScreen';
import { NewPasswordForm } from '@/components/auth/NewPasswordForm';

export function ResetPasswordScreen({
  navigation,
  route,
}: RootScreenProps<'ResetPassword'>): ReactElement {
  const { email } = route.params;

  return (
    <CodeScreen
      email={email}
      fallback="SignUp"
      onFallback={() => restartAuthFlow(navigation, 'SignUp', email)}
      onBack={navigation.goBack}
    >
      <NewPasswordForm email={email} />
    </CodeScreen>
  );
}
