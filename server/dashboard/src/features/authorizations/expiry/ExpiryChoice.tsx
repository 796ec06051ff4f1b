import { Checkbox } from '@mantine/core';
import type { ReactNode } from 'react';
import { EMPTY_EXPIRY, type ExpiryValue } from './expiry';
import { ExpiryInput, type ExpiryInputProps } from './ExpiryInput';

interface ExpiryChoiceProps extends Pick<ExpiryInputProps, 'error' | 'data-path'> {
  /** Null means no end date. */
  value?: ExpiryValue | null;
  onChange: (value: ExpiryValue | null) => void;
}

/** Having no expiry takes a checkbox, so that an empty date cannot choose it by accident. */
export function ExpiryChoice({ value, onChange, ...props }: ExpiryChoiceProps): ReactNode {
  return (
    <>
      {value && <ExpiryInput {...props} label="Expiry date" value={value} onChange={onChange} />}
      <Checkbox
        label="No end date"
        checked={!value}
        onChange={() => onChange(value ? null : EMPTY_EXPIRY)}
      />
    </>
  );
}
