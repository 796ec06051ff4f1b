import type { ReactElement } from 'react';

import type { TabScreenProps } from '@/app/navigation/types';
import { SignedOutAccount } from '@/components/account/SignedOutAccount';

export function AccountScreen({ navigation }: TabScreenProps<'Account'>): ReactElement {
  return (
    <SignedOutAccount
      onSignIn={() => navigation.navigate('SignIn')}
      onSignUp={() => navigation.navigate('SignUp')}
    />
  );
}
