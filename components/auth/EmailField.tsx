import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import type { TextFieldProps } from '@/components/common/TextField';
import { FormField, type FieldBinding } from '@/components/form/FormField';

export function EmailField<Values extends FieldValues>(
  props: FieldBinding<Values> & Omit<TextFieldProps, 'label'>,
): ReactElement {
  return (
    <FormField
      label="Work email"
      icon="mail-outline"
      placeholder="name@company.com"
      inputMode="email"
      autoComplete="email"
      // iOS offers a saved password only when the field before it is a username.
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      {...props}
    />
  );
}
