import { TextInput } from '@mantine/core';
import type { ReactNode } from 'react';

const MAX_ROLE_LENGTH = 60;

interface DefaultRoleFieldProps {
  role: string;
  onChange: (role: string) => void;
}

export function DefaultRoleField({ role, onChange }: DefaultRoleFieldProps): ReactNode {
  return (
    <TextInput
      radius="md"
      aria-label="Role for everyone"
      placeholder="Type the role"
      maxLength={MAX_ROLE_LENGTH}
      defaultValue={role}
      onChange={(event) => onChange(event.currentTarget.value.trim())}
    />
  );
}
