import { Button, Group, Title } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoCopyOutline, IoPaperPlaneOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { formatCount } from '../../lib/counts';
import { ComparisonCard } from './comparison/ComparisonCard';
import { hasDifferences } from './comparison/differences';
import { FileErrorNotice } from './FileErrorNotice';
import type { ReviewRow } from './rows/reviewRows';
import { RowTable } from './rows/RowTable';
import { SkippedRowsButton } from './rows/SkippedRowsButton';
import type { ReviewState } from './useReview';

interface ImportSummaryProps {
  state: ReviewState;
  rows: ReviewRow[];
  onRestart: () => void;
}

export function ImportSummary({ state, rows, onRestart }: ImportSummaryProps): ReactNode {
  const { fileName } = state.review;
  const skippedRows = rows.filter((row) => row.status !== 'issued');
  const issuedCount = rows.length - skippedRows.length;
  return (
    <>
      <Card p={0}>
        <EmptyState
          role="alert"
          icon={issuedCount > 0 ? IoPaperPlaneOutline : IoCopyOutline}
          title={`${formatCount(issuedCount, 'authorization')} issued`}
          description={
            issuedCount > 0
              ? 'We’re emailing everyone what to do next. They stay pending until they accept in the Sentby app.'
              : 'These rows changed after you reviewed them. An earlier attempt or another admin may have issued them already.'
          }
        >
          <Button component={Link} to="/authorizations">
            View authorizations
          </Button>
          <Button variant="default" onClick={onRestart}>
            Import another file
          </Button>
        </EmptyState>
      </Card>
      <FileErrorNotice fileName={fileName} error={state.updateError} onRetry={state.retryUpdate} />
      {hasDifferences(state.review) && <ComparisonCard {...state} />}
      {skippedRows.length > 0 && (
        <Card p={0}>
          <Group p="md" gap="sm" justify="space-between">
            <Title order={2}>{formatCount(skippedRows.length, 'row')} skipped</Title>
            <SkippedRowsButton fileName={fileName} rows={skippedRows} />
          </Group>
          <RowTable label="Skipped rows" rows={skippedRows} />
        </Card>
      )}
    </>
  );
}
