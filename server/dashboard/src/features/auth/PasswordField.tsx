import { PasswordInput, type PasswordInputProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoEyeOffOutline, IoEyeOutline, IoLockClosedOutline } from 'react-icons/io5';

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
