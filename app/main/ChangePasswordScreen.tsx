import type { ReactElement } from 'react';

import type { RootScreenProps } from '@/app/navigation/types';
import { NewPasswordForm } from '@/components/auth/NewPasswordForm';
import { FormScreen } from '@/components/form/FormScreen';

export function ChangePasswordScreen({
  navigation,
  route,
}: RootScreenProps<'ChangePassword'>): ReactElement {
  const { email } = route.params;

  return (
    <FormScreen
      title="Choose a password"
      subtitle={`First enter the 6-digit code we sent to ${email}.`}
      onBack={navigation.goBack}
    >
      <NewPasswordForm email={email} onSaved={() => navigation.popTo('Tabs')} />
    </FormScreen>
  );
}
