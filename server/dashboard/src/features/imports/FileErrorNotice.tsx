import { Anchor, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Notice } from '../../components/Notice';
import { getErrorMessage } from '../../lib/errorMessages';
import { describeFileProblem } from './fileMessages';

interface FileErrorNoticeProps {
  fileName: string;
  error: Error | null;
  /** Offered when the file is not the cause. */
  onRetry: () => void;
}

export function FileErrorNotice({ fileName, error, onRetry }: FileErrorNoticeProps): ReactNode {
  if (!error) return null;

  const problem = describeFileProblem(error);
  if (!problem) {
    return (
      <Notice tone="danger" role="alert">
        {getErrorMessage(error)}{' '}
        <Anchor component="button" c="inherit" underline="always" onClick={onRetry}>
          Send the same file
        </Anchor>
      </Notice>
    );
  }
  return (
    <Notice tone="danger" role="alert">
      <Text fw={600}>
        <bdi>{fileName}</bdi> {problem.title}
      </Text>
      <Text mt={2}>{problem.advice}</Text>
    </Notice>
  );
}
