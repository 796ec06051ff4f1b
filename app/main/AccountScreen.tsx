import type { ReactElement } from 'react';

import type { TabScreenProps } from '@/app/navigation/types';
import { SignedInAccount } from '@/components/account/SignedInAccount';
import { SignedOutAccount } from '@/components/account/SignedOutAccount';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';

export function AccountScreen({ navigation }: TabScreenProps<'Account'>): ReactElement {
  const user = useCurrentUser();

  return user ? (
    <SignedInAccount
      user={user}
      onEditProfile={() => navigation.navigate('EditProfile')}
      onPasswordCodeSent={() => navigation.navigate('ChangePassword', { email: user.email })}
    />
  ) : (
    <SignedOutAccount
      onSignIn={() => navigation.navigate('SignIn')}
      onSignUp={() => navigation.navigate('SignUp')}
    />
  );
}
