import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { IdDraft } from '@/components/verification/PublicIdForm';

export type TabParamList = {
  Verify: { draft: IdDraft } | undefined;
  MyCard: undefined;
  Authorizations: undefined;
  Account: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  VerificationResult: { publicId: string };
  AuthorizationDetail: { authorizationId: string };

  SignIn: { email: string } | undefined;
  SignInCode: { email: string };
  SignUp: { email: string } | undefined;
  // The server stores the password only with the code. After a restart it is required again.
  ConfirmEmail: { email: string; password?: string; isPasswordRequired?: boolean };
  ForgotPassword: { email: string };
  ResetPassword: { email: string };
  ProfileSetup: undefined;
  EditProfile: undefined;
  ChangePassword: { email: string };
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  NativeStackScreenProps<RootStackParamList>
>;
