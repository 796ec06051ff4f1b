import type { ReactElement } from 'react';
import { Controller, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { TextField, type TextFieldProps } from '@/components/common/TextField';

export type FieldBinding<Values extends FieldValues> = {
  control: Control<Values>;
  name: FieldPath<Values>;
};

export function FormField<Values extends FieldValues>({
  control,
  name,
  ...textFieldProps
}: FieldBinding<Values> & TextFieldProps): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field: { ref, value, onChange, onBlur }, fieldState }) => (
        <TextField
          ref={ref}
          value={value}
          error={fieldState.error?.message}
          onChangeText={onChange}
          onBlur={onBlur}
          {...textFieldProps}
        />
      )}
    />
  );
}
