import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useRef, type ReactElement } from 'react';

import { ConfirmEmailScreen } from '@/app/auth/ConfirmEmailScreen';
import { ForgotPasswordScreen } from '@/app/auth/ForgotPasswordScreen';
import { ProfileSetupScreen } from '@/app/auth/ProfileSetupScreen';
import { ResetPasswordScreen } from '@/app/auth/ResetPasswordScreen';
import { SignInCodeScreen } from '@/app/auth/SignInCodeScreen';
import { SignInScreen } from '@/app/auth/SignInScreen';
import { SignUpScreen } from '@/app/auth/SignUpScreen';
import { AuthorizationDetailScreen } from '@/app/main/AuthorizationDetailScreen';
import { ChangePasswordScreen } from '@/app/main/ChangePasswordScreen';
import { EditProfileScreen } from '@/app/main/EditProfileScreen';
import { VerificationResultScreen } from '@/app/main/VerificationResultScreen';
import { useCurrentUser } from '@/hooks/account/useCurrentUser';

import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** Navigates when sign-in or Profile Setup completes. A restored session starts on Verify. */
function useOpenAuthorizationsOnSignIn(hasProfile: boolean): void {
  const navigation = useNavigation<NavigationProp<RootStackParamList>>();
  const hadProfileRef = useRef(hasProfile);

  useEffect(() => {
    if (hasProfile && !hadProfileRef.current) {
      navigation.navigate('Tabs', { screen: 'Authorizations' }, { pop: true });
    }
    hadProfileRef.current = hasProfile;
  }, [hasProfile, navigation]);
}

export function RootNavigator(): ReactElement {
  const user = useCurrentUser();
  const hasProfile = Boolean(user?.display_name);
  useOpenAuthorizationsOnSignIn(hasProfile);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false, statusBarStyle: 'light' }}>
      {user && !hasProfile ? (
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      ) : (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="VerificationResult" component={VerificationResultScreen} />
        </>
      )}
      {hasProfile && (
        <>
          <Stack.Screen name="AuthorizationDetail" component={AuthorizationDetailScreen} />
          <Stack.Screen name="EditProfile" component={EditProfileScreen} />
          <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
        </>
      )}
      {!user && (
        <>
          <Stack.Screen name="SignIn" component={SignInScreen} />
          <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
          <Stack.Screen name="SignUp" component={SignUpScreen} />
          <Stack.Screen name="ConfirmEmail" component={ConfirmEmailScreen} />
          <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
          <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
