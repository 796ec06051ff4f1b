import { TextInput, type TextInputProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoMailOutline } from 'react-icons/io5';

export function EmailField(props: TextInputProps): ReactNode {
  return (
    <TextInput
      label="Work email"
      placeholder="name@company.com"
      inputMode="email"
      autoComplete="off"
      autoCapitalize="none"
      spellCheck={false}
      leftSection={<IoMailOutline />}
      {...props}
    />
  );
}
