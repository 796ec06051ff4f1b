import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/common/Button';
import { FormError } from '@/components/form/FormError';
import { spacing } from '@/constants/spacing';
import type { CredentialsFormState } from '@/hooks/auth/useCredentialsForm';

import { EmailField } from './EmailField';
import { OrDivider } from './OrDivider';
import { PasswordField } from './PasswordField';
import { TextLink } from './TextLink';

type CredentialsFormProps = {
  form: CredentialsFormState;
  submitLabel: string;
  codeLabel: string;
  isNewPassword?: boolean;
  onForgotPassword?: () => void;
};

export function CredentialsForm({
  form,
  submitLabel,
  codeLabel,
  isNewPassword,
  onForgotPassword,
}: CredentialsFormProps): ReactElement {
  const { control, isSubmittingPassword, isRequestingCode, submitPassword } = form;

  return (
    <>
      <EmailField
        control={control}
        name="email"
        onChange={form.clearEmailError}
        onSubmitEditing={form.focusPassword}
      />
      <View>
        <PasswordField
          control={control}
          name="password"
          isNewPassword={isNewPassword}
          onSubmitEditing={submitPassword}
        />
        {onForgotPassword && (
          <TextLink label="Forgot password?" onPress={onForgotPassword} style={styles.link} />
        )}
      </View>
      <FormError control={control} />
      <Button
        label={submitLabel}
        isLoading={isSubmittingPassword}
        isDisabled={isRequestingCode}
        onPress={submitPassword}
      />
      <OrDivider />
      <Button
        label={codeLabel}
        variant="secondary"
        icon="keypad-outline"
        isLoading={isRequestingCode}
        isDisabled={isSubmittingPassword}
        onPress={form.requestCode}
      />
    </>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'flex-end', marginBottom: -spacing.sm },
});
