import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/common/Button';
import { Notice } from '@/components/common/Notice';
import { FormScreen } from '@/components/form/FormScreen';
import { spacing } from '@/constants/spacing';

// The server does not reveal whether an account exists, so the app names the likely cause.
const MISSING_CODE_HELP = {
  SignUp: {
    message: 'No code? Check your spam folder. New to Sentby? Sign up first.',
    label: 'Create an account',
  },
  SignIn: {
    message: 'No code? Check your spam folder. If this email already has an account, sign in.',
    label: 'Sign in instead',
  },
};

type CodeScreenProps = PropsWithChildren<{
  email: string;
  /** The screen to open when no code is received. */
  fallback: keyof typeof MISSING_CODE_HELP;
  onFallback: () => void;
  onBack: () => void;
}>;

export function CodeScreen({
  email,
  fallback,
  onFallback,
  onBack,
  children,
}: CodeScreenProps): ReactElement {
  const { message, label } = MISSING_CODE_HELP[fallback];

  return (
    <FormScreen
      title="Check your email"
      subtitle={`Enter the 6-digit code we sent to ${email}.`}
      onBack={onBack}
    >
      {children}
      <Notice icon="help-circle-outline" message={message}>
        <Button
          label={label}
          variant="secondary"
          isCompact
          onPress={onFallback}
          style={styles.button}
        />
      </Notice>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
