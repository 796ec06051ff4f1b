import { Flex, Text, Textarea, type TextareaProps } from '@mantine/core';
import type { ReactNode } from 'react';

interface CountedTextareaProps extends TextareaProps {
  value?: string;
  /** Shown but not enforced, so that pasted text is never truncated. */
  characterLimit: number;
}

export function CountedTextarea({
  value = '',
  characterLimit,
  description,
  ...props
}: CountedTextareaProps): ReactNode {
  return (
    <Textarea
      {...props}
      value={value}
      dir="auto"
      autosize
      minRows={3}
      description={
        <Flex component="span" justify="space-between" gap="md">
          <span>{description}</span>
          <Text span inherit flex="none" c={value.length > characterLimit ? 'danger' : undefined}>
            {value.length} / {characterLimit}
          </Text>
        </Flex>
      }
    />
  );
}
