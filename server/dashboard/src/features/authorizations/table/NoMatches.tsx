import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoFileTrayOutline, IoSearchOutline } from 'react-icons/io5';
import { EmptyState } from '../../../components/EmptyState';
import { useFilters } from '../useFilters';

export function NoMatches(): ReactNode {
  const [{ status, search }, setFilters] = useFilters();
  const subject = status ? `${status} authorizations` : 'authorizations';
  return (
    <EmptyState
      icon={search ? IoSearchOutline : IoFileTrayOutline}
      title={search ? 'No matches' : `No ${subject}`}
      description={
        search
          ? `No ${subject} have “${search}” in the name, email or ID.`
          : 'When there are some, you’ll find them here.'
      }
    >
      <Button variant="default" onClick={() => setFilters({})}>
        Show all authorizations
      </Button>
    </EmptyState>
  );
}
