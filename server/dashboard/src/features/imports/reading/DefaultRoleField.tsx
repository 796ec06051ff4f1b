import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import type { ReactNode } from 'react';

const TYPING_DELAY_MS = 600;
const MAX_ROLE_LENGTH = 60;

interface DefaultRoleFieldProps {
  role: string;
  onChange: (role: string) => void;
}

export function DefaultRoleField({ role, onChange }: DefaultRoleFieldProps): ReactNode {
  const reportChange = useDebouncedCallback(onChange, TYPING_DELAY_MS);
  return (
    <TextInput
      radius="md"
      aria-label="Role for everyone"
      placeholder="Type the role"
      maxLength={MAX_ROLE_LENGTH}
      defaultValue={role}
      onChange={(event) => reportChange(event.currentTarget.value.trim())}
      onBlur={() => reportChange.flush()}
    />
  );
}
