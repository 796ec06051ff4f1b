import type { ReactElement } from 'react';

import { restartAuthFlow } from '@/app/navigation/restartAuthFlow';
import type { RootScreenProps } from '@/app/navigation/types';
import { CodeForm } from '@/components/auth/CodeForm';
import { CodeScreen } from '@/components/auth/CodeScreen';
import { useDependencies } from '@/hooks/common/useDependencies';
import { confirmEmail, signUp } from '@/services/authApi';

export function ConfirmEmailScreen({
  navigation,
  route: { params },
}: RootScreenProps<'ConfirmEmail'>): ReactElement {
  const { publicApi, session } = useDependencies();

  return (
    <CodeScreen
      email={params.email}
      fallback="SignIn"
      onFallback={() => restartAuthFlow(navigation, 'SignIn', params.email)}
      onBack={navigation.goBack}
    >
      <CodeForm
        submitLabel="Confirm email"
        onSubmit={async (code) => session.start(await confirmEmail(publicApi, { ...params, code }))}
        onResend={() => signUp(publicApi, params)}
      />
    </CodeScreen>
  );
}
