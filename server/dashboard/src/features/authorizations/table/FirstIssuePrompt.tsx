import { Button, Divider } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoAdd, IoIdCardOutline } from 'react-icons/io5';
import { Card } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { StepList } from '../../../components/StepList';
import { useCompany } from '../../../hooks/useCompany';
import { usePageDialogs } from '../pageDialogs';

const STEPS = [
  {
    title: 'You issue it',
    content: 'Enter their name, work email and role. We email them what to do.',
  },
  {
    title: 'They accept it',
    content: 'They sign up in the Sentby app and get a card with a QR code.',
  },
  {
    title: 'Anyone can check',
    content: 'A scan shows that you sent them, until you revoke it or it expires.',
  },
];

export function FirstIssuePrompt(): ReactNode {
  const company = useCompany();
  const { openIssueDialog } = usePageDialogs();
  return (
    <Card>
      <EmptyState
        icon={IoIdCardOutline}
        title="No authorizations yet"
        description={`Start with someone who visits customers for ${company.name}.`}
      >
        {!company.suspension && (
          <Button leftSection={<IoAdd />} onClick={() => openIssueDialog()}>
            Issue your first authorization
          </Button>
        )}
      </EmptyState>
      <Divider mb="lg" />
      <StepList steps={STEPS} direction="row" />
    </Card>
  );
}
