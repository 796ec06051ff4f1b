import { Button } from '@mantine/core';
import type { ReactNode } from 'react';
import { IoFileTrayOutline, IoSearchOutline } from 'react-icons/io5';
import { EmptyState } from '../../../components/EmptyState';
import { useTableView } from './useTableView';

export function NoMatches(): ReactNode {
  const [{ filters }, changeView] = useTableView();
  const { status, filter, search } = filters;
  const subject = [status, 'authorizations', filter && 'in this filter'].filter(Boolean).join(' ');
  return (
    <EmptyState
      icon={search ? IoSearchOutline : IoFileTrayOutline}
      title={search ? 'No matches' : `No ${subject}`}
      description={
        search
          ? `No ${subject} have “${search}” in the name, email, role or ID.`
          : 'When there are some, you’ll find them here.'
      }
    >
      <Button variant="default" onClick={() => changeView({ filters: {} })}>
        Show all authorizations
      </Button>
    </EmptyState>
  );
}
