import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoCompassOutline } from 'react-icons/io5';
import { Link } from 'react-router';
import { Card } from '../components/Card';
import { EmptyState } from '../components/EmptyState';
import { Page } from '../components/Page';

export function NotFoundPage(): ReactNode {
  return (
    <Page title="Page not found" subtitle="This address isn’t part of the dashboard" width="narrow">
      <Card>
        <EmptyState
          icon={IoCompassOutline}
          title="There’s nothing here"
          description="The link may be incomplete or out of date."
        >
          <Button component={Link} to="/">
            Go to the dashboard
          </Button>
        </EmptyState>
      </Card>
    </Page>
  );
}
