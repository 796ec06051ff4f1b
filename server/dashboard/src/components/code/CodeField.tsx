import { TextInput } from '@mantine/core';
import type { ReactNode } from 'react';
import classes from './CodeField.module.css';
import { CODE_LENGTH, type CodeForm } from './useCodeForm';

export function CodeField({ codeForm }: { codeForm: CodeForm }): ReactNode {
  return (
    <TextInput
      label="Code"
      description="The code works for 10 minutes."
      placeholder={'•'.repeat(CODE_LENGTH)}
      inputMode="numeric"
      autoComplete="one-time-code"
      autoFocus
      data-autofocus
      classNames={{ input: classes.codeInput }}
      {...codeForm.form.getInputProps('code')}
      onChange={(event) => codeForm.changeCode(event.currentTarget.value)}
    />
  );
}
