import { Anchor, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { hasErrorCode } from '../../api/apiError';
import { Notice } from '../../components/Notice';
import { useCompany } from '../../hooks/useCompany';
import { getErrorMessage } from '../../lib/errorMessages';
import { describeFileProblem } from './fileMessages';

interface FileErrorNoticeProps {
  fileName: string;
  error: Error;
  /** Shown when the file is not the cause. */
  retryHint: ReactNode;
}

export function FileErrorNotice({ fileName, error, retryHint }: FileErrorNoticeProps): ReactNode {
  const company = useCompany();
  const problem = describeFileProblem(error);

  if (!problem) {
    return (
      <Notice tone="danger" role="alert">
        {getErrorMessage(error)} {retryHint}
      </Notice>
    );
  }
  return (
    <Notice tone="danger" role="alert">
      <Text fw={600}>
        <bdi>{fileName}</bdi> {problem.title}
      </Text>
      <Text mt={2}>
        {problem.advice}{' '}
        {hasErrorCode(error, 'daily_email_limit') && !company.verified_domain && (
          <Anchor component={Link} to="/company" c="inherit" underline="always">
            Confirm your website for a higher limit
          </Anchor>
        )}
      </Text>
    </Notice>
  );
}
