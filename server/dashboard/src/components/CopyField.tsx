import { ActionIcon, Text, VisuallyHidden } from '@mantine/core';
import { useClipboard } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { IoCheckmark, IoCopyOutline } from 'react-icons/io5';
import classes from './CopyField.module.css';

interface CopyFieldProps {
  label: string;
  value: string;
  /** `id` is large, spaced type with no visible label. */
  variant?: 'text' | 'id';
}

export function CopyField({ label, value, variant = 'text' }: CopyFieldProps): ReactNode {
  const { copy, copied, error } = useClipboard();
  return (
    <div>
      {variant === 'text' && (
        <Text fw={600} mb={6} aria-hidden>
          {label}
        </Text>
      )}
      <div role="group" aria-label={label} className={classes.field} data-variant={variant}>
        <span className={classes.value}>{value}</span>
        <ActionIcon aria-label={`Copy ${label}`} radius="md" onClick={() => copy(value)}>
          {copied ? <IoCheckmark /> : <IoCopyOutline />}
        </ActionIcon>
      </div>
      <VisuallyHidden aria-live="polite">{copied && 'Copied'}</VisuallyHidden>
      {error && (
        <Text role="alert" size="xs" c="danger" mt={6}>
          Your browser blocked copying. Select the text and copy it.
        </Text>
      )}
    </div>
  );
}
