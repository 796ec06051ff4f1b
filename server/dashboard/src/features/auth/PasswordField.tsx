import { PasswordInput, type PasswordInputProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoEyeOffOutline, IoEyeOutline, IoLockClosedOutline } from 'react-icons/io5';

export const NEW_PASSWORD_FIELD = {
  label: 'New password',
  description: 'At least 8 characters. You’ll be signed out everywhere else.',
};

function VisibilityIcon({ reveal }: { reveal: boolean }): ReactNode {
  return reveal ? <IoEyeOffOutline /> : <IoEyeOutline />;
}

export function PasswordField(props: PasswordInputProps): ReactNode {
  return (
    <PasswordInput
      autoComplete="new-password"
      leftSection={<IoLockClosedOutline />}
      visibilityToggleIcon={VisibilityIcon}
      visibilityToggleButtonProps={{ 'aria-label': 'Show password' }}
      visibilityToggleFocusable
      {...props}
    />
  );
}
