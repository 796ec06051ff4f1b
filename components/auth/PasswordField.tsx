import { useState, type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { IconButton } from '@/components/common/IconButton';
import { FormField, type FieldBinding } from '@/components/form/FormField';

type PasswordFieldProps<Values extends FieldValues> = FieldBinding<Values> & {
  label?: string;
  isNewPassword?: boolean;
  hint?: string;
  onChange?: () => void;
  onSubmitEditing: () => void;
};

export function PasswordField<Values extends FieldValues>({
  label = 'Password',
  isNewPassword = false,
  hint = isNewPassword ? 'At least 8 characters.' : undefined,
  ...fieldProps
}: PasswordFieldProps<Values>): ReactElement {
  const [isVisible, setIsVisible] = useState(false);

  return (
    <FormField
      label={label}
      icon="lock-closed-outline"
      hint={hint}
      secureTextEntry={!isVisible}
      autoComplete={isNewPassword ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      accessory={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide password' : 'Show password'}
          color="textSecondary"
          background="transparent"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
